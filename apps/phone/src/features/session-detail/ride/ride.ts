import type { Phase, Rejected, Run, Stats, Track } from '@pumpfoil/core/analysis/schema';
import type { Span } from '@pumpfoil/core/recording/recording';
import { greatest } from 'd3-array';

/** What another rider may not see is left out, and then has no place on the screen. Null is shown as "no data". */
type Withholding<Whole, Private extends keyof Whole> = Omit<Whole, Private> & Partial<Pick<Whole, Private>>;

export type RideStats = Withholding<
  Stats,
  'avgHr' | 'maxHr' | 'powerW' | 'totalDistM' | 'totalTimeS' | 'gpsCoverage' | 'startAttempts' | 'startSuccesses'
>;
export type RideRun = Withholding<Run, 'avgHr' | 'maxHr' | 'forced'>;
export type RideTrack = Withholding<Track, 'hr'>;

/** The columns of the track that can colour it. */
export const COLOR_MODES = ['speedMs', 'hr', 'pumpHz'] as const;
export type ColorMode = (typeof COLOR_MODES)[number];

/** All that is shown of an analysed session, whether it is the rider's own, a preview or a shared one. */
export interface Ride {
  stats: RideStats;
  runs: RideRun[];
  rejected: Rejected[];
  phases: Phase[];
  pumpTimes: number[];
  track: RideTrack;
}

/** What the rider can look at closely, and count or exclude. */
export type Stretch = RideRun | Rejected;

export const isRun = (stretch: Stretch): stretch is RideRun => !('reason' in stretch);

/** The longest by distance. */
export const bestRunOf = (runs: RideRun[]): RideRun | undefined => greatest(runs, (run) => run.distM);

export const contains = ({ startT, endT }: Span, t: number): boolean => t >= startT && t <= endT;

export const glidesOf = ({ phases }: Ride, span: Span): Phase[] =>
  phases.filter((phase) => phase.type === 'glide' && contains(span, phase.startT));

export const pumpsOf = ({ pumpTimes }: Ride, span: Span): number[] => pumpTimes.filter((t) => contains(span, t));

export const hasTrack = ({ track }: Ride): boolean => track.t.length > 1;

/** The rider's last word on what counts as a run. */
export interface Verdicts {
  /** Excludes a run, or counts a rejected stretch. */
  overrule(stretch: Stretch): void;
  busy: boolean;
}
