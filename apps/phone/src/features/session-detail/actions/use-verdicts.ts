import type { Override } from '@pumpfoil/core/analysis/schema';
import { errorText } from '../../../i18n/errors.ts';
import { common } from '../../../i18n/strings.ts';
import { useToast } from '../../../ui/toast';
import type { OpenedSession } from '../../sessions/listed-session.ts';
import { usePatchSession } from '../../sessions/mutations';
import { isRun, type Verdicts } from '../ride/ride.ts';
import { t } from '../strings.ts';
import { overrule } from './overrule.ts';

export function useVerdicts({ id, overrides }: OpenedSession): Verdicts {
  const toast = useToast();
  const patch = usePatchSession(id);

  // The toast outlives the screen, so its outcome hangs on the promise and not on the mutation's observer.
  const save = (next: Override[], onSaved?: () => void) =>
    patch.mutateAsync({ overrides: next }).then(onSaved, (error: unknown) => toast({ text: errorText(error) }));

  return {
    busy: patch.isPending,
    overrule(stretch) {
      const undo = { label: common('undo'), onPress: () => save(overrides) };
      const text = t(isRun(stretch) ? 'runExcluded' : 'stretchCounted');
      void save(overrule(overrides, stretch), () => toast({ text, action: undo }));
    },
  };
}
