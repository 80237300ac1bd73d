import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Numeral } from '../../ui/figure';
import { Loaded } from '../../ui/loaded';
import { Pennant } from '../../ui/pennant';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TrackOutline } from '../../ui/track-outline';
import { useFormat } from '../auth/account';
import { sessionCaption } from '../history/session-caption.ts';
import { t as history } from '../history/strings.ts';
import { t as runText } from '../session-detail/runs/strings.ts';
import { useSessions } from '../sessions/use-sessions';
import { choiceOf } from './run-choice.ts';
import { t } from './strings.ts';
import { useChosenRun } from './use-chosen-run.ts';

/** First a session, then one of its runs. */
export function RunPicker({ onChoose, onClose }: { onChoose(choice: string): void; onClose(): void }) {
  const [sessionId, setSessionId] = useState<string>();
  return (
    <Sheet
      key={sessionId}
      visible
      title={t(sessionId ? 'choose' : 'chooseSession')}
      onClose={onClose}
      footer={sessionId && <Button label={t('otherSession')} onPress={() => setSessionId(undefined)} />}
    >
      {sessionId ? <Runs sessionId={sessionId} onChoose={onChoose} /> : <Sessions onChoose={setSessionId} />}
    </Sheet>
  );
}

function Sessions({ onChoose }: { onChoose(sessionId: string): void }) {
  const format = useFormat();
  const { sessions, isPending, error, refresh, hasMore, loadMore, isLoadingMore } = useSessions();
  const withRuns = sessions.filter(({ stats }) => stats?.runCount);
  return (
    <Loaded query={{ data: isPending ? undefined : withRuns, error, refetch: refresh }}>
      {(listed) => (
        <>
          <View>
            {listed.map((session) => (
              <Row
                key={session.id}
                leading={<TrackOutline outline={session.outline} size={44} />}
                title={format.date(session.startedAt, session.timeZone)}
                subtitle={sessionCaption(format, session)}
                value={history('runs', { count: session.stats?.runCount ?? 0 })}
                onPress={() => onChoose(session.id)}
              />
            ))}
          </View>
          {hasMore && <Button label={t('earlierSessions')} busy={isLoadingMore} onPress={loadMore} />}
          {!hasMore && listed.length === 0 && <Text color="muted">{t('noRuns')}</Text>}
        </>
      )}
    </Loaded>
  );
}

function Runs({ sessionId, onChoose }: { sessionId: string; onChoose(choice: string): void }) {
  const format = useFormat();
  const { runs, chosen: best, error, refetch } = useChosenRun(sessionId);
  return (
    <Loaded query={{ data: runs, error, refetch }}>
      {(listed) => (
        <View>
          {listed.map((run, index) => (
            <Row
              key={run.startT}
              title={runText('run', { number: index + 1 })}
              subtitle={[format.duration(run.durationS), format.speed(run.avgSpeedMs)].map(format.text).join(' · ')}
              onPress={() => onChoose(choiceOf(sessionId, run))}
              trailing={
                <>
                  {run === best?.run && <Pennant label={runText('best')} />}
                  <Numeral size="value" quantity={format.distance(run.distM)} />
                </>
              }
            />
          ))}
        </View>
      )}
    </Loaded>
  );
}
