import type { Dimensions, Foil } from '@pumpfoil/core/api/foils';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../../ui/discard';
import { SaveFooter } from '../../../ui/save-footer';
import { Screen } from '../../../ui/screen';
import { SwitchRow } from '../../../ui/switch-row';
import { TextField } from '../../../ui/text-field';
import { space } from '../../../ui/theme';
import { useConfig } from '../../config/use-config';
import { PowerSection } from '../power/power-section';
import { weightField } from '../power/weight-field.ts';
import type { FoilTexts } from './foil-texts.ts';
import { t } from './strings.ts';
import { Suggestions } from './suggestions';
import { useFoilForm } from './use-foil-form.ts';

const DIMENSIONS: [name: keyof Dimensions, unit: string][] = [
  ['wingAreaCm2', 'cm²'],
  ['spanMm', 'mm'],
  ['mastCm', 'cm'],
];

interface Props {
  foil?: Foil;
  start: FoilTexts;
  /** The last step of saving. If it fails, the form stays and says why. */
  afterSave?(foil: Foil): Promise<unknown>;
}

/** A whole screen, which goes back once it has saved. */
export function FoilForm({ foil, start, afterSave }: Props) {
  const navigation = useNavigation();
  const { foilLimits, community_enabled: communityEnabled } = useConfig();
  const [done, setDone] = useState(false);
  const { form, pick, picked, measures } = useFoilForm({
    foil,
    start,
    async onSaved(saved) {
      await afterSave?.(saved);
      setDone(true);
    },
  });

  // Leaves only after the render that has lifted the guard.
  useDiscardGuard(form.dirty && !done);
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const { name, wingAreaCm2, shared } = form.values;
  // A rider who has entered an area of their own is not looking for a wing.
  const suggesting = !foil && name.trim() !== '' && name !== picked.name && wingAreaCm2 === (picked.wingAreaCm2 ?? '');

  return (
    <Screen footer={<SaveFooter form={form} offlineText={t('offline')} />}>
      <View style={styles.fields}>
        <TextField
          {...form.field('name')}
          label={t('name')}
          hint={wingAreaCm2 === '' ? t('nameHint') : undefined}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {suggesting && (
          <Suggestions
            name={name}
            onPick={(entry) => {
              pick(entry);
              Keyboard.dismiss();
            }}
          />
        )}
        {DIMENSIONS.map(([dimension, unit]) => (
          <TextField
            key={dimension}
            {...form.field(dimension)}
            label={t(dimension)}
            placeholder={`${foilLimits[dimension].min}–${foilLimits[dimension].max}`}
            unit={unit}
            inputMode="numeric"
            onSubmitEditing={form.submit}
          />
        ))}
        <TextField {...form.field('riderWeightKg')} {...weightField()} onSubmitEditing={form.submit} />
        {(communityEnabled || foil?.shared) && (
          <SwitchRow
            title={t('share')}
            subtitle={t('shareHint')}
            value={shared}
            onChange={(value) => void form.setFieldValue('shared', value)}
          />
        )}
      </View>
      {measures?.riderWeightKg ? <PowerSection foil={measures} riderWeightKg={measures.riderWeightKg} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
