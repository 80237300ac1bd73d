import type { Units } from '@pumpfoil/core/api/user';
import { DEFAULT_WATCH_CONFIG, MAX_LIMIT_MS, watchConfigSchema } from '@pumpfoil/core/watch/config';
import { useMemo } from 'react';
import { watchLink } from '../../../modules/watch-link';
import { createFormat } from '../../i18n/format.ts';
import { useStored } from '../../platform/storage';
import { useForm } from '../../ui/form';
import { useAccount, useRider } from '../auth/account';
import { useUpdateRider } from '../profile/use-update-rider';
import { sendConfig } from './config-sender.ts';
import { inUnits, setupSchema, speedText, valuesOf } from './setup-form.ts';
import { t } from './strings.ts';

/** Watch Setup's values, from the config that was last sent. Submitting sends them. */
export function useSetupForm() {
  const { storage } = useAccount();
  const rider = useRider();
  const updateRider = useUpdateRider();
  const lastSent = useMemo(() => storage.item('watch-config', watchConfigSchema), [storage]);
  const sent = useStored(lastSent);

  const form = useForm({
    schema: setupSchema,
    initialValues: valuesOf(sent ?? DEFAULT_WATCH_CONFIG, rider.units),
    messages: {
      out_of_range: t('outOfRange', { kmh: speedText('kmh', MAX_LIMIT_MS), kn: speedText('kn', MAX_LIMIT_MS) }),
      low_not_below_high: t('lowNotBelowHigh'),
      not_below_next: t('notBelowNext'),
    },
    async onSubmit(draft, { resetForm }) {
      await sendConfig(draft, watchLink, lastSent);
      resetForm({ values: valuesOf(draft, draft.units) });
      // The watch does not wait for the server, which a dock may be out of reach of.
      if (draft.units !== rider.units) updateRider.mutate({ units: draft.units });
    },
  });

  const { units } = form.values;
  return {
    ...form,
    speedUnit: createFormat(units).speedUnit,
    changeUnits: (chosen: Units) => void form.setValues(inUnits(form.values, chosen)),
    sentVersion: sent?.version,
    /** The units may also have been changed elsewhere since the last send. */
    hasUnsent: form.dirty || units !== (sent ?? DEFAULT_WATCH_CONFIG).units,
    unitsNotSaved: updateRider.isError && units !== rider.units,
  };
}

export type SetupForm = ReturnType<typeof useSetupForm>;
