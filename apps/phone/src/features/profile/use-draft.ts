import { useMemo } from 'react';
import { z } from 'zod';
import { errorText } from '../../i18n/errors.ts';
import { useToast } from '../../ui/toast';
import { useAccount } from '../auth/account';

const draftSchema = z.record(z.string(), z.string());

/**
 * Keeps what is typed into a form on the device until the server has it, so that neither leaving the screen nor
 * being signed out loses it. `saved` holds the fields as the server has them.
 */
export function useDraft<Field extends string>(name: string, saved: Record<Field, string>) {
  const { storage } = useAccount();
  const toast = useToast();
  const stored = useMemo(() => storage.item(`${name}-draft`, draftSchema), [storage, name]);

  return {
    /** The fields that differ from `saved`. */
    typed: () => stored.get(),
    clear: () => stored.remove(),
    /** Adds the keeping to a form's field. */
    keeping: <Props extends { onChangeText(text: string): void }>(field: Field, props: Props): Props => ({
      ...props,
      onChangeText(text: string) {
        props.onChangeText(text);
        const { [field]: _earlier, ...others } = stored.get() ?? {};
        try {
          stored.set(text === saved[field] ? others : { ...others, [field]: text });
        } catch (error) {
          toast({ text: errorText(error) });
        }
      },
    }),
  };
}
