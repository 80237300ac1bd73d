import { patchSession } from '@pumpfoil/core/api/sessions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../../i18n/errors.ts';
import { Button } from '../../../ui/button';
import { FormFailure, useForm } from '../../../ui/form';
import { TextField } from '../../../ui/text-field';
import { space } from '../../../ui/theme';
import { useToast } from '../../../ui/toast';
import type { OpenedSession } from '../../sessions/listed-session.ts';
import { usePatchSession } from '../../sessions/mutations';
import { t } from '../strings.ts';
import { useNoteDraft } from './use-note-draft';

const noteSchema = patchSession.body.pick({ note: true });

/** Every keystroke is kept on the device until the server has the note, so leaving the screen loses nothing. */
export function Note({ session }: { session: OpenedSession }) {
  const toast = useToast();
  const patch = usePatchSession(session.id);
  const draft = useNoteDraft(session.id);
  const form = useForm({
    schema: noteSchema,
    initialValues: { note: draft.get() ?? session.note },
    async onSubmit(change) {
      await patch.mutateAsync(change);
      if (draft.get()?.trim() === change.note) draft.remove();
      toast({ text: t('noteSaved') });
    },
  });

  // Until the rider types, the field follows the server's note, which may be newer than the local copy's.
  const [edited, setEdited] = useState(draft.get() !== undefined);
  const field = form.field('note');
  const text = edited ? field.value : session.note;
  const unsaved = text.trim() !== session.note;

  function type(typed: string) {
    setEdited(true);
    field.onChangeText(typed);
    try {
      if (typed === session.note) draft.remove();
      else draft.set(typed);
    } catch (error) {
      toast({ text: errorText(error) });
    }
  }

  return (
    <View style={styles.note}>
      <TextField
        {...field}
        multiline
        label={t('note')}
        placeholder={t('notePlaceholder')}
        hint={unsaved ? t('noteDraft') : undefined}
        value={text}
        onChangeText={type}
      />
      <FormFailure form={form} />
      {unsaved && <Button label={t('noteSave')} onPress={form.submit} busy={form.isSubmitting} />}
    </View>
  );
}

const styles = StyleSheet.create({ note: { gap: space.sm } });
