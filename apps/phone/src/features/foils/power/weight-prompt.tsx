import { weightSchema } from '@pumpfoil/core/foils/limits';
import { useState } from 'react';
import { z } from 'zod';
import { common } from '../../../i18n/strings.ts';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FormFailure, useForm } from '../../../ui/form';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { useConfig } from '../../config/use-config';
import { useUpdateRider } from '../../profile/use-update-rider';
import { t } from './strings.ts';
import { weightField } from './weight-field.ts';

/** For a rider without a weight: asks for it on the spot. */
export function WeightPrompt() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Banner text={t('needsWeight')} action={{ label: t('setWeight'), onPress: () => setAsking(true) }} />
      {asking && <WeightSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function WeightSheet({ onClose }: { onClose(): void }) {
  const update = useUpdateRider();
  const form = useForm({
    schema: z.object({ riderWeightKg: weightSchema(useConfig().foilLimits) }),
    initialValues: { riderWeightKg: '' },
    onSubmit: (weight) => update.mutateAsync(weight),
  });
  return (
    <Sheet
      visible
      title={t('setWeight')}
      onClose={onClose}
      footer={
        <>
          <FormFailure form={form} />
          <Button variant="primary" label={common('save')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <TextField {...form.field('riderWeightKg')} {...weightField()} autoFocus onSubmitEditing={form.submit} />
    </Sheet>
  );
}
