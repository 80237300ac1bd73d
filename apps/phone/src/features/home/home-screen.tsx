import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { NoSessions } from '../history/no-sessions';
import { useSessions } from '../sessions/use-sessions';
import { SyncStatus } from '../sync/sync-status';
import { WatchStatus } from '../watch/watch-status';
import { LatestSession } from './latest-session';
import { t } from './strings.ts';
import { WaysOnList } from './ways-on-list';

export function HomeScreen() {
  const list = useSessions();
  const latest = list.sessions.at(0);
  return (
    <Screen flush onRefresh={list.refresh}>
      {latest ? <LatestSession session={latest} /> : <NoSessions {...list} />}
      <WaysOnList />
      <Section title={t('sync')}>
        <WatchStatus />
        <SyncStatus />
      </Section>
    </Screen>
  );
}
