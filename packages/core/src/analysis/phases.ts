import type { Span } from '../recording/recording.ts';
import type { Stretch } from './runs/stretch.ts';
import type { Phase } from './schema.ts';

/** The session from start to end, with no hole and no overlap. */
export function tilePhases(session: Span, runs: Stretch[]): Phase[] {
  const phases: Phase[] = [];
  const fillUntil = (endT: number, type: Phase['type']) => {
    const startT = phases.at(-1)?.endT ?? session.startT;
    if (endT > startT) phases.push({ startT, endT, type });
  };
  for (const run of runs) {
    fillUntil(run.startT, 'off');
    for (const glide of run.strokes?.glides ?? []) {
      fillUntil(glide.startT, 'foiling');
      fillUntil(glide.endT, 'glide');
    }
    fillUntil(run.endT, 'foiling');
  }
  fillUntil(session.endT, 'off');
  return phases;
}
