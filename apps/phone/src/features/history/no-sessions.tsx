import Watch from 'lucide-react-native/icons/watch';
import { useOnline } from '../../platform/connectivity';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { GetStarted } from '../import/get-started';
import type { useSessions } from '../sessions/use-sessions';
import { t } from './strings.ts';

/** What stands in the place of the sessions while there are none to show, on Home and in History. */
export function NoSessions({ isPending, error, refresh }: ReturnType<typeof useSessions>) {
  const online = useOnline();
  if (isPending) return <LoadingState />;
  // Offline, importing and the demo still work, and the screen says elsewhere that the server is out of reach.
  if (error && online) return <ErrorState error={error} onRetry={refresh} />;
  return (
    <EmptyState icon={Watch} title={t('empty')} text={t('emptyText')}>
      <GetStarted />
    </EmptyState>
  );
}
