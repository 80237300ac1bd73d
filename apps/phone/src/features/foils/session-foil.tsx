import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormFailure } from '../../ui/form';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { useRider } from '../auth/account';
import type { OpenedSession } from '../sessions/listed-session.ts';
import { usePatchSession } from '../sessions/mutations';
import { FoilIcon } from './foil-icon';
import { FoilRow } from './foil-row';
import { WeightPrompt } from './power/weight-prompt';
import { useFoils } from './queries.ts';
import { t } from './strings.ts';

/** Under a session's power: its foil, or what is still missing for a figure. */
export function SessionFoil({ session }: { session: OpenedSession }) {
  const navigation = useNavigation();
  const { riderWeightKg } = useRider();
  const foils = useFoils().data;
  const [picking, setPicking] = useState(false);
  const { foilId } = session;
  const pick = () => setPicking(true);

  function add() {
    setPicking(false);
    navigation.navigate('AddFoil', { session: session.id });
  }

  const fix = foils?.length === 0 ? { label: t('addYours'), onPress: add } : { label: t('choose'), onPress: pick };
  return (
    <>
      {(!foilId || riderWeightKg === null) && (
        <View style={styles.prompt}>
          {foilId ? (
            <WeightPrompt />
          ) : (
            <Banner text={t(riderWeightKg === null ? 'needsBoth' : 'needsFoil')} action={fix} />
          )}
        </View>
      )}
      {foilId && (
        <>
          <Row icon={FoilIcon} title={t('foil')} value={foils?.find(({ id }) => id === foilId)?.name} onPress={pick} />
          <Row icon={ChartSpline} title={t('openFoil')} onPress={() => navigation.navigate('Foil', { id: foilId })} />
        </>
      )}
      {picking && <FoilPicker session={session} onAdd={add} onClose={() => setPicking(false)} />}
    </>
  );
}

function FoilPicker({ session, onAdd, onClose }: { session: OpenedSession; onAdd(): void; onClose(): void }) {
  const query = useFoils();
  const patch = usePatchSession(session.id);
  const choice = (foilId: string | null) => ({
    selected: foilId === session.foilId,
    disabled: patch.isPending,
    onPress: () => patch.mutate({ foilId }, { onSuccess: onClose }),
  });
  return (
    <Sheet
      visible
      title={t('choose')}
      onClose={onClose}
      footer={
        <>
          <FormFailure form={{ failure: patch.error }} />
          <Button icon={Plus} label={t('add')} onPress={onAdd} />
        </>
      }
    >
      <Loaded query={query}>
        {(foils) => (
          <View role="radiogroup" aria-label={t('foil')}>
            {foils.map((foil) => (
              <FoilRow key={foil.id} foil={foil} {...choice(foil.id)} />
            ))}
            <Row title={t('noFoil')} {...choice(null)} />
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ prompt: { paddingTop: space.md } });
