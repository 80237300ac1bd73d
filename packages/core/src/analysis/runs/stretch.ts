import type { Span } from '../../recording/recording.ts';
import type { CleanTrack } from '../gps/clean-track.ts';
import type { FixRange } from '../run-rule.ts';
import type { RejectionReason } from '../schema.ts';
import type { Thresholds } from '../thresholds.ts';
import type { Wrist } from '../wrist/wrist.ts';

/** All that is known about a session, cleaned. */
export interface Evidence {
  session: Span;
  track: CleanTrack;
  wrist: Wrist;
  /** The file declares a land sport, and has no acceleration that could prove it wrong. */
  onLand: boolean;
  thresholds: Thresholds;
}

/** What the wrist did during a stretch. */
export interface Strokes {
  /** The parts of the stretch that have acceleration. */
  covered: Span[];
  /** How hard the wrist moved up and down. */
  rmsG: number;
  /** Null where nobody pumped. */
  periodMs: number | null;
  pumpTimes: number[];
  glides: Span[];
}

/** A part of the session that is fast enough to be a run. Its span reaches a little beyond its fixes. */
export interface Stretch extends Span {
  fixes: FixRange;
  /** Null without acceleration. */
  strokes: Strokes | null;
  /** Null for a run. */
  rejection: RejectionReason | null;
  forced: boolean;
}
