import type { AnalysedSession } from '@pumpfoil/core/analysis/schema';
import { useMemo } from 'react';
import { Screen } from '../../ui/screen';
import { SessionCommunity } from '../community/session/session-community';
import { CompareRunRow } from '../compare/compare-run-row';
import { SessionFoil } from '../foils/session-foil';
import { HeldRecords } from '../records/held-records';
import type { OpenedSession } from '../sessions/listed-session.ts';
import { DeleteSession } from './actions/delete-session';
import { Note } from './actions/note';
import { TakeAway } from './actions/take-away';
import { useVerdicts } from './actions/use-verdicts';
import type { Ride } from './ride/ride.ts';
import { RideView } from './ride/ride-view';
import { SessionCaption } from './session-caption';
import { SessionProgress } from './session-progress';

interface OwnSessionProps {
  session: OpenedSession;
  /** The phone's own analysis, until the server's is there. */
  preview: AnalysedSession | undefined;
}

/** A session as its rider sees it, with all that they can do to it. */
export function OwnSession({ session, preview }: OwnSessionProps) {
  const verdicts = useVerdicts(session);
  const analysis = session.analysis ?? preview?.analysis;
  const track = session.track ?? preview?.track;
  const ride = useMemo((): Ride | undefined => {
    if (!analysis || !track) return undefined;
    const { runs, rejected, phases, pumpTimes } = analysis;
    return { stats: analysis, runs, rejected, phases, pumpTimes, track };
  }, [analysis, track]);

  const status = session.status !== 'analyzed' && (
    <SessionProgress session={session} previewed={preview !== undefined} />
  );
  const caption = <SessionCaption session={session} />;
  const actions = (
    <>
      {!session.onPhone && <Note session={session} />}
      {!session.onPhone && <SessionCommunity session={session} />}
      <TakeAway session={session} ride={ride} />
      <DeleteSession id={session.id} />
    </>
  );

  if (!ride) {
    return (
      <Screen>
        {status}
        {caption}
        {actions}
      </Screen>
    );
  }
  return (
    <RideView
      ride={ride}
      underHeadline={<HeldRecords sessionId={session.id} />}
      runActions={(run) => <CompareRunRow sessionId={session.id} run={run} />}
      underEffort={!session.onPhone && <SessionFoil session={session} />}
      status={status}
      caption={caption}
      verdicts={session.analysis ? verdicts : undefined}
    >
      {actions}
    </RideView>
  );
}
