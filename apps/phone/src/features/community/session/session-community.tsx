import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { useConfig } from '../../config/use-config';
import type { OpenedSession } from '../../sessions/listed-session.ts';
import { SharePreview, ShareSwitch } from '../../sharing/share-switch';
import { writeCoordinates } from '../add/coordinates.ts';
import { t } from '../strings.ts';
import { placeOfSession } from '../use-whereabouts.ts';
import { SpotPicker } from './spot-picker';

/** A session's spot and whether it is shared. While the community is off, all that remains is to stop sharing. */
export function SessionCommunity({ session }: { session: OpenedSession }) {
  const enabled = useConfig().community_enabled;
  if (!enabled && !session.shared) return null;
  return (
    <Section title={t('title')}>
      {enabled && <SessionSpot session={session} />}
      <ShareSwitch session={session} />
      {enabled && session.analysis && <SharePreview id={session.id} />}
    </Section>
  );
}

function SessionSpot({ session }: { session: OpenedSession }) {
  const navigation = useNavigation();
  const [picking, setPicking] = useState(false);
  const place = placeOfSession(session);
  const { spotId, spotName } = session;

  function addSpot() {
    setPicking(false);
    navigation.navigate('AddSpot', { session: session.id, pin: place && writeCoordinates(place) });
  }

  return (
    <>
      <Row icon={MapPin} title={t('spot')} value={spotName ?? t('noSpot')} onPress={() => setPicking(true)} />
      {spotId && (
        <Row icon={Trophy} title={t('openSpot')} onPress={() => navigation.navigate('SpotDetail', { id: spotId })} />
      )}
      {picking && <SpotPicker session={session} place={place} onAdd={addSpot} onClose={() => setPicking(false)} />}
    </>
  );
}
