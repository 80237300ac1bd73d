import type { Span } from '../../recording/recording.ts';
import type { FixRange } from '../run-rule.ts';
import type { RejectionReason } from '../schema.ts';

/** What the wrist did during a stretch. */
export interface Strokes {
  /** The parts of the stretch that have acceleration. */
  covered: Span[];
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
