import type { Position } from '@pumpfoil/core/geo';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useOnline } from '../../../platform/connectivity';
import { OfflineBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FormFailure } from '../../../ui/form';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import type { OpenedSession } from '../../sessions/listed-session.ts';
import { usePatchSession } from '../../sessions/mutations';
import { SpotRow } from '../spot-row';
import { NoSpots, SearchField } from '../spot-search';
import { t } from '../strings.ts';
import { useSpotSearch } from '../use-spot-search.ts';

interface Props {
  session: OpenedSession;
  place: Position | undefined;
  onAdd(): void;
  onClose(): void;
}

/** The spots nearest to where a session was ridden. Any other is found by name. */
export function SpotPicker({ session, place, onAdd, onClose }: Props) {
  const online = useOnline();
  const search = useSpotSearch(place);
  const patch = usePatchSession(session.id);
  const choice = (spotId: string | null) => ({
    selected: spotId === session.spotId,
    disabled: !online || patch.isPending,
    onPress: () => patch.mutate({ spotId }, { onSuccess: onClose }),
  });

  return (
    <Sheet
      visible
      title={t('choose')}
      onClose={onClose}
      footer={
        <>
          <OfflineBanner text={t('offline')} />
          <FormFailure form={{ failure: patch.error }} />
          <Button icon={Plus} label={t('addHere')} disabled={!online} onPress={onAdd} />
        </>
      }
    >
      <SearchField search={search} />
      <View role="radiogroup" aria-label={t('spot')}>
        <Row title={t('noSpot')} {...choice(null)} />
        {search.items?.map((spot) => (
          <SpotRow key={spot.id} spot={spot} {...choice(spot.id)} />
        ))}
      </View>
      {online && !search.items?.length && <NoSpots search={search} />}
    </Sheet>
  );
}
