import { type CatalogueEntry, type Foil, foilNameSchema } from '@pumpfoil/core/api/foils';
import { dimensionsSchema, optionalWeightSchema } from '@pumpfoil/core/foils/limits';
import { useState } from 'react';
import { z } from 'zod';
import { useForm } from '../../../ui/form';
import { useRider } from '../../auth/account';
import { useConfig } from '../../config/use-config';
import { useRulesGate } from '../../moderation/rules-gate';
import { useUpdateRider } from '../../profile/use-update-rider';
import { weightText } from '../power/weight-field.ts';
import { useSaveFoil } from '../queries.ts';
import { entryDimensions, type FoilTexts, textsOf, textsOfEntry } from './foil-texts.ts';

interface Options {
  /** The foil to change. Without one, a foil is added. */
  foil?: Foil;
  start: FoilTexts;
  onSaved(foil: Foil): Promise<void>;
}

/** One form for a foil and for the rider's weight, which belongs to the account. */
export function useFoilForm({ foil, start, onSaved }: Options) {
  const { foilLimits } = useConfig();
  const rider = useRider();
  const ensureRules = useRulesGate();
  const updateRider = useUpdateRider();
  const saveFoil = useSaveFoil();
  const [picked, setPicked] = useState(start);
  // If a later step of saving fails, the next try must not add the foil again.
  const [id, setId] = useState(foil?.id);

  const [initialValues] = useState({
    name: start.name ?? '',
    wingAreaCm2: start.wingAreaCm2 ?? '',
    spanMm: start.spanMm ?? '',
    mastCm: start.mastCm ?? '',
    riderWeightKg: weightText(rider.riderWeightKg),
    shared: foil?.shared ?? false,
  });
  const measures = dimensionsSchema(foilLimits, [entryDimensions(picked), foil]).extend({
    riderWeightKg: optionalWeightSchema(foilLimits),
  });

  const form = useForm({
    schema: measures.extend({ name: foilNameSchema, shared: z.boolean() }),
    initialValues,
    async onSubmit({ riderWeightKg, ...fields }) {
      if (fields.shared && !(await ensureRules())) return;
      const saved = await saveFoil.mutateAsync({ ...fields, id, catalogueId: picked.catalogueId });
      setId(saved.id);
      if (form.values.riderWeightKg !== initialValues.riderWeightKg) await updateRider.mutateAsync({ riderWeightKg });
      await onSaved(saved);
    },
  });

  function pick(entry: CatalogueEntry) {
    setPicked(textsOfEntry(entry));
    // Not validated at once, which would be against the limits from before the pick.
    void form.setValues({ ...form.values, ...textsOf(entry) }, false);
    form.setErrors({});
  }

  return { form, pick, picked, measures: measures.safeParse(form.values).data };
}
