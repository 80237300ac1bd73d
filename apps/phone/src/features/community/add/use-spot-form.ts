import { listSpots, type NewSpot, type Spot, spotNameSchema, TWIN_RADIUS_M } from '@pumpfoil/core/api/spots';
import type { Position } from '@pumpfoil/core/geo';
import { useState } from 'react';
import { z } from 'zod';
import { useForm } from '../../../ui/form';
import { useAccount } from '../../auth/account';
import { useRulesGate } from '../../moderation/rules-gate';
import { useCreateSpot } from '../mutations.ts';
import { t } from '../strings.ts';
import { parseCoordinates, writeCoordinates } from './coordinates.ts';
import type { TwinQuestion } from './twin-sheet';

const formSchema = z.object({
  name: spotNameSchema,
  coordinates: z.string().transform((text, { issues }) => {
    const position = parseCoordinates(text);
    if (!position) issues.push({ code: 'custom', input: text, params: { code: 'noPin' } });
    return position ?? z.NEVER;
  }),
});

/** `onSpot` gets the new spot, or the existing one that the rider took in its place. */
export function useSpotForm(pin: Position | undefined, onSpot: (spot: Spot) => Promise<void>) {
  const { api } = useAccount();
  const creation = useCreateSpot();
  const ensureRules = useRulesGate();
  const [question, setQuestion] = useState<TwinQuestion>();

  async function offerTwins({ lat, lon }: NewSpot) {
    const { items: twins } = await api.call(listSpots, { query: { lat, lon, withinM: TWIN_RADIUS_M } });
    if (twins.length === 0) return 'new';
    const choice = await new Promise<Parameters<TwinQuestion['answer']>[0]>((answer) => setQuestion({ twins, answer }));
    setQuestion(undefined);
    return choice;
  }

  const form = useForm({
    schema: formSchema,
    initialValues: { name: '', coordinates: pin ? writeCoordinates(pin) : '' },
    messages: { noPin: t('noPin') },
    async onSubmit({ name, coordinates }) {
      if (!(await ensureRules())) return;
      const wanted = { name, ...coordinates };
      const choice = await offerTwins(wanted);
      if (choice === 'neither') return;
      // Asking for an existing spot by its name and place gives that spot, and fills it in like a new one.
      await onSpot(await creation.mutateAsync(choice === 'new' ? wanted : choice));
    },
  });
  return { form, question };
}
