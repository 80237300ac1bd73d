import { type Spot, spotPatchSchema } from '@pumpfoil/core/api/spots';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { common } from '../../../i18n/strings.ts';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/confirm';
import { useConfirmDiscard } from '../../../ui/discard';
import { FormFailure, useForm } from '../../../ui/form';
import { IconButton } from '../../../ui/icon-button';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { useToast } from '../../../ui/toast';
import { useDeleteSpot, useRenameSpot } from '../mutations.ts';
import { t } from '../strings.ts';

/** The creator's way to rename or delete a spot. */
export function EditSpot({ spot }: { spot: Spot }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Pencil} label={t('edit')} onPress={() => setOpen(true)} />
      {open && <EditSheet spot={spot} onClose={() => setOpen(false)} />}
    </>
  );
}

function EditSheet({ spot, onClose }: { spot: Spot; onClose(): void }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const toast = useToast();
  const renaming = useRenameSpot(spot.id);
  const deletion = useDeleteSpot(spot.id);
  const form = useForm({
    schema: spotPatchSchema,
    initialValues: { name: spot.name },
    onSubmit: (change) => renaming.mutateAsync(change).then(onClose),
  });

  async function askAndDelete() {
    const question = { title: t('deleteTitle'), message: t('deleteText'), confirmLabel: common('delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    deletion.mutate(undefined, {
      onSuccess() {
        onClose();
        toast({ text: t('deleted') });
        navigation.goBack();
      },
    });
  }

  return (
    <Sheet
      visible
      title={t('edit')}
      onClose={async () => (!form.dirty || (await confirmDiscard())) && onClose()}
      footer={
        <>
          <FormFailure form={{ failure: form.failure ?? deletion.error }} />
          <Button variant="primary" label={common('save')} busy={form.isSubmitting} onPress={form.submit} />
          <Button variant="danger" icon={Trash2} label={t('delete')} busy={deletion.isPending} onPress={askAndDelete} />
        </>
      }
    >
      <TextField {...form.field('name')} label={t('name')} autoCapitalize="words" onSubmitEditing={form.submit} />
    </Sheet>
  );
}
