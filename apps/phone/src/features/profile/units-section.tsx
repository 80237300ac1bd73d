import { StyleSheet, View } from 'react-native';
import { FormFailure } from '../../ui/form';
import { Section } from '../../ui/section';
import { space } from '../../ui/theme';
import { useRider } from '../auth/account';
import { t } from './strings.ts';
import { UnitsChoice } from './units-choice';
import { useUpdateRider } from './use-update-rider';

/** Saves at a tap. A choice that is refused springs back, with the reason. */
export function UnitsSection() {
  const rider = useRider();
  const { mutate, isPending, variables, error } = useUpdateRider();
  return (
    <Section title={t('units')}>
      <View style={styles.choice}>
        <UnitsChoice value={(isPending && variables.units) || rider.units} onChange={(units) => mutate({ units })} />
        <FormFailure form={{ failure: error }} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.md } });
