import { patchMe, type User } from '@pumpfoil/core/api/user';
import { optionalWeightSchema } from '@pumpfoil/core/foils/limits';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { FormFailure, useForm } from '../../ui/form';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { useRider } from '../auth/account';
import { useConfig } from '../config/use-config';
import { weightText } from '../foils/power/weight-field.ts';
import { t } from './strings.ts';
import { useDraft } from './use-draft';
import { useUpdateRider } from './use-update-rider';

const textsOf = ({ displayName, riderWeightKg }: User) => ({
  displayName,
  riderWeightKg: weightText(riderWeightKg),
});

export function DetailsForm() {
  const rider = useRider();
  const toast = useToast();
  const update = useUpdateRider();
  const { foilLimits } = useConfig();
  const saved = textsOf(rider);
  const draft = useDraft('profile', saved);
  const form = useForm({
    schema: z.object({
      displayName: patchMe.body.shape.displayName,
      riderWeightKg: optionalWeightSchema(foilLimits),
    }),
    initialValues: { ...saved, ...draft.typed() },
    async onSubmit({ displayName, riderWeightKg }, { resetForm }) {
      // The field shows the weight rounded, which must not replace it unasked.
      const weightChanged = form.values.riderWeightKg !== saved.riderWeightKg;
      const updated = await update.mutateAsync({ displayName, ...(weightChanged && { riderWeightKg }) });
      draft.clear();
      resetForm({ values: textsOf(updated) });
      toast({ text: t('saved') });
    },
  });
  const unsaved = form.values.displayName !== saved.displayName || form.values.riderWeightKg !== saved.riderWeightKg;

  // A field that the rider has not typed in follows a change made elsewhere.
  const follow = useEffectEvent((changed: User) => form.setValues({ ...textsOf(changed), ...draft.typed() }));
  useEffect(() => void follow(rider), [rider]);

  return (
    <Section title={t('details')}>
      <View style={styles.form}>
        <TextField
          {...draft.keeping('displayName', form.field('displayName'))}
          label={t('displayName')}
          hint={t('displayNameHint')}
          autoCapitalize="words"
          autoComplete="nickname"
          readOnly={form.isSubmitting}
          onSubmitEditing={form.submit}
        />
        <TextField
          {...draft.keeping('riderWeightKg', form.field('riderWeightKg'))}
          label={t('weight')}
          hint={t('weightHint')}
          unit="kg"
          inputMode="decimal"
          readOnly={form.isSubmitting}
          onSubmitEditing={form.submit}
        />
        {unsaved && <FormFailure form={form} />}
        {unsaved && <Button label={t('saveChanges')} busy={form.isSubmitting} onPress={form.submit} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
