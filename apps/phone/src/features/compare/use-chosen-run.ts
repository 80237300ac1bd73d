import { useMemo } from 'react';
import { bestRunOf, contains, type RideRun } from '../session-detail/ride/ride.ts';
import { useSession } from '../sessions/use-session';
import { type ChosenRun, parseChoice } from './run-choice.ts';

/** The session that a choice names, its runs, and the chosen one unless that no longer counts. */
export function useChosenRun(choice: string) {
  const { sessionId, t } = parseChoice(choice);
  const { session, preview, error, refetch } = useSession(sessionId);
  const runs: RideRun[] | undefined = (session?.analysis ?? preview?.analysis)?.runs;
  const track = session?.track ?? preview?.track;
  const chosen = useMemo((): ChosenRun | undefined => {
    const run = t === undefined ? bestRunOf(runs ?? []) : runs?.find((span) => contains(span, t));
    return run && track ? { run, track } : undefined;
  }, [runs, track, t]);
  return { session, runs, chosen, error, refetch };
}
