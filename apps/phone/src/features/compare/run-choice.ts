import type { Span } from '@pumpfoil/core/recording/recording';
import type { RideRun, RideTrack } from '../session-detail/ride/ride.ts';

/** A run as an address holds it: its session and a time within it, which outlives a new analysis. */
export const choiceOf = (sessionId: string, { startT, endT }: Span): string =>
  `${sessionId}_${Math.round((startT + endT) / 2)}`;

/** A session's id alone stands for its best run. */
export function parseChoice(choice: string): { sessionId: string; t: number | undefined } {
  const [sessionId, t] = choice.split('_');
  return { sessionId, t: t === undefined ? undefined : Number(t) };
}

export interface ChosenRun {
  run: RideRun;
  track: RideTrack;
}

/** How the two runs are told apart, by letter and by colour. */
export const SIDES = [
  { param: 'a', letter: 'A', color: 'accent' },
  { param: 'b', letter: 'B', color: 'ink' },
] as const;
export type Side = (typeof SIDES)[number];
