import { errorText } from '../../i18n/errors.ts';
import { Banner } from '../../ui/banner';
import { useToast } from '../../ui/toast';
import type { ListedSession } from './listed-session.ts';
import { useRetrySession } from './mutations';
import { t } from './strings.ts';

/** Why a session is stuck, with the way to try again. Shows nothing while all is well. */
export function SessionFailure({ session: { id, status, failure } }: { session: ListedSession }) {
  const retry = useRetrySession(id);
  const toast = useToast();
  const action = {
    label: t('retry'),
    onPress: () => retry.mutate(undefined, { onError: (error) => toast({ text: errorText(error) }) }),
  };

  if (status === 'recorded' && failure) return <Banner tone="warning" text={t('uploadWaits')} action={action} />;
  if (status !== 'failed') return null;
  const text = failure ? t('uploadFailed', { reason: errorText(failure) }) : t('analysisFailed');
  return <Banner tone="danger" text={text} action={action} />;
}
