import type { Span } from '../../recording/recording.ts';
import { spanOf } from '../gps/clean-track.ts';
import { MAX_BLIND_MS } from '../limits.ts';
import { type FixRange, findFastStretches } from '../run-rule.ts';
import { lengthMs } from '../spans.ts';
import { findPumps } from '../wrist/find-pumps.ts';
import { measureHeave } from '../wrist/heave.ts';
import type { Wrist } from '../wrist/wrist.ts';
import type { Evidence } from './stretch.ts';

/** To carry a run through a gap, pumps fill this share of it and never pause for longer than a glide mostly does. */
const MIN_PUMPED_SHARE = 0.7;
const MAX_REST_MS = 5000;

/** The run rule on each leg of the track. Two of its stretches with no fix between them are one if the rider pumped on. */
export function findFastRanges({ track, wrist, thresholds }: Evidence): FixRange[] {
  return track.legs.flatMap((leg) => {
    const [t, speedMs] = [track.t, track.speedMs].map((column) => column.subarray(leg.first, leg.last + 1));
    const ranges: FixRange[] = [];
    for (const inLeg of findFastStretches({ t, speedMs }, thresholds)) {
      const [first, last] = [leg.first + inLeg.first, leg.first + inLeg.last];
      const before = ranges.at(-1);
      if (before?.last === first - 1 && isPumpedThrough(wrist, spanOf(track, { first: first - 1, last: first }))) {
        before.last = last;
      } else {
        ranges.push({ first, last });
      }
    }
    return ranges;
  });
}

function isPumpedThrough(wrist: Wrist, gap: Span): boolean {
  const pumping = lengthMs(gap) <= MAX_BLIND_MS ? findPumps(measureHeave(wrist, gap), gap) : null;
  if (!pumping) return false;
  const pumpTimes = pumping.pumps.map(({ t }) => t).filter((t) => t > gap.startT && t < gap.endT);
  return (
    pumpTimes.length * pumping.rhythm.periodMs >= MIN_PUMPED_SHARE * lengthMs(gap) &&
    [...pumpTimes, gap.endT].every((t, i) => t - (pumpTimes[i - 1] ?? gap.startT) <= MAX_REST_MS)
  );
}
