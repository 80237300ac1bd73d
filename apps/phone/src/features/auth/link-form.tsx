import { signInWithLink } from '@pumpfoil/core/api/auth';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useForm } from '../../ui/form';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { signInFailureText } from './failure-text.ts';
import { linkCodeIn } from './link-code.ts';
import { signInThroughLink } from './sign-in';
import { t } from './strings.ts';

/** Takes a whole link or only its code. */
const schema = z.object({
  link: z
    .string()
    .transform((text) => linkCodeIn(text) ?? text)
    .pipe(signInWithLink.body.shape.code),
});

/** `failure` is that of a link opened before the form was shown. */
export function LinkForm({ failure: earlierFailure }: { failure: unknown }) {
  const form = useForm({ schema, initialValues: { link: '' }, onSubmit: ({ link }) => signInThroughLink(link) });
  const failure = form.submitCount > 0 ? form.failure : earlierFailure;
  return (
    <View style={styles.form}>
      <TextField
        label={t('linkLabel')}
        hint={t('linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('link')}
      />
      {failure ? <Banner tone="danger" text={signInFailureText(failure)} /> : null}
      <Button variant="primary" label={t('signIn')} onPress={form.submit} busy={form.isSubmitting} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
