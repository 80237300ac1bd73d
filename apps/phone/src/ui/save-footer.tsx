import { common } from '../i18n/strings.ts';
import { useOnline } from '../platform/connectivity';
import { OfflineBanner } from './banner';
import { Button } from './button';
import { FormFailure } from './form';

interface Props {
  form: { failure: unknown; isSubmitting: boolean; submit(): void };
  offlineText: string;
}

/** The foot of a form that needs the server: Save, and why it failed or has to wait. */
export function SaveFooter({ form, offlineText }: Props) {
  const online = useOnline();
  return (
    <>
      <OfflineBanner text={offlineText} />
      {online && <FormFailure form={form} />}
      <Button
        variant="primary"
        label={common('save')}
        disabled={!online}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
