import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from './confirm';
import { t } from './strings.ts';

/** Asks whether typed text may be thrown away, as before closing a sheet. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({ title: t('discardTitle'), message: t('discardMessage'), confirmLabel: t('discard'), destructive: true });
}

/** Asks before the rider leaves a screen with unsaved changes. */
export function useDiscardGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
