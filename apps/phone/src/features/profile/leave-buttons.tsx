import { deleteMe } from '@pumpfoil/core/api/account';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { FormFailure } from '../../ui/form';
import { space } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { useAccount } from '../auth/account';
import { eraseAccountData } from '../sync/account-data';
import { usePendingUploads } from '../sync/use-queue';
import { t } from './strings.ts';

/** Sign out, and delete the account. */
export function LeaveButtons() {
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const pending = usePendingUploads();
  const deletion = useMutation({
    async mutationFn() {
      await account.api.call(deleteMe);
      account.signOut();
      toast({ text: t('deleted') });
      await eraseAccountData(account.id);
    },
  });

  async function signOut() {
    const message = pending > 0 ? t('signOutPending', { count: pending }) : t('signOutText');
    if (await confirm({ title: t('signOutTitle'), message, confirmLabel: t('signOut') })) account.signOut();
  }

  async function askAndDelete() {
    const question = { title: t('deleteTitle'), message: t('deleteText'), confirmLabel: t('deleteForGood') };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  return (
    <View style={styles.buttons}>
      <Button icon={LogOut} label={t('signOut')} onPress={signOut} />
      <FormFailure form={{ failure: deletion.error }} />
      <Button variant="danger" icon={Trash2} label={t('delete')} busy={deletion.isPending} onPress={askAndDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.md } });
