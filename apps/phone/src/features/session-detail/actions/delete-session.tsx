import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { errorText } from '../../../i18n/errors.ts';
import { common } from '../../../i18n/strings.ts';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/confirm';
import { useToast } from '../../../ui/toast';
import { useDeleteSession } from '../../sessions/mutations';
import { t } from '../strings.ts';
import { useNoteDraft } from './use-note-draft';

export function DeleteSession({ id }: { id: string }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useDeleteSession(id);
  const noteDraft = useNoteDraft(id);

  async function askAndDelete() {
    const question = { title: t('deleteTitle'), message: t('deleteText'), confirmLabel: common('delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    try {
      await deletion.mutateAsync();
    } catch (error) {
      toast({ text: errorText(error) });
      return;
    }
    noteDraft.remove();
    toast({ text: t('deleted') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return <Button variant="danger" icon={Trash2} label={t('delete')} busy={deletion.isPending} onPress={askAndDelete} />;
}
