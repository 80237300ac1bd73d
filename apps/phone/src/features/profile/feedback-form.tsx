import { MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH, sendFeedback } from '@pumpfoil/core/api/feedback';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { FormFailure, useForm } from '../../ui/form';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { useAccount, useFormat } from '../auth/account';
import { Badge } from './badge';
import { t } from './strings.ts';
import { useDraft } from './use-draft';

const EMPTY = { text: '' };
const LEVELS_TO_EARN = [1, 2, 3];

export function FeedbackForm() {
  const { api } = useAccount();
  const format = useFormat();
  const toast = useToast();
  const draft = useDraft('feedback', EMPTY);
  const form = useForm({
    schema: sendFeedback.body,
    initialValues: { ...EMPTY, ...draft.typed() },
    async onSubmit(body, { resetForm }) {
      await api.call(sendFeedback, { body });
      draft.clear();
      resetForm({ values: EMPTY });
      toast({ text: t('feedbackSent') });
    },
  });

  return (
    <Section title={t('feedback')}>
      <View style={styles.form}>
        <View style={styles.invitation}>
          <Text variant="caption" color="muted" style={styles.words}>
            {t('feedbackInvitation')}
          </Text>
          <View aria-hidden style={styles.badges}>
            {LEVELS_TO_EARN.map((level) => (
              <Badge key={level} level={level} size={28} />
            ))}
          </View>
        </View>
        <TextField
          {...draft.keeping('text', form.field('text'))}
          multiline
          readOnly={form.isSubmitting}
          label={t('feedbackLabel')}
          hint={t('feedbackLength', {
            min: format.number(MIN_FEEDBACK_LENGTH),
            max: format.number(MAX_FEEDBACK_LENGTH),
          })}
        />
        <FormFailure form={form} />
        <Button variant="primary" label={t('sendFeedback')} busy={form.isSubmitting} onPress={form.submit} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  invitation: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  badges: { flexDirection: 'row', gap: space.xs },
});
