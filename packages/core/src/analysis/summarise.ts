import type { CleanTrack } from './gps/clean-track.ts';
import { heartRateIn, type Pulse } from './heart-rate.ts';
import { MAX_FOIL_SPEED_MS } from './limits.ts';
import { largest, ratio, sum } from './numbers.ts';
import { MAX_GAP_MS } from './run-rule.ts';
import { isFoilStep } from './runs/steady-core.ts';
import type { Stretch } from './runs/stretch.ts';
import type { Run } from './schema.ts';
import { lengthMs, totalMs } from './spans.ts';
import { SPEED_WINDOW_MS, speed3sAt } from './speed-3s.ts';

/** Two pumps further apart than this many periods have a rest between them, which is no part of the cadence. */
const MAX_STROKE_PERIODS = 1.6;

/** The track's own distance, but at the speed of the nearest fixes wherever the stretch goes on without any. */
export function measureStretch(
  { t, speedMs, travelledM }: CleanTrack,
  stretch: Stretch,
): { distM: number; avgSpeedMs: number } {
  const { first, last } = stretch.fixes;
  let distM = (speedMs[first] * (t[first] - stretch.startT) + speedMs[last] * (stretch.endT - t[last])) / 1000;
  for (let i = first + 1; i <= last; i++) {
    const stepMs = t[i] - t[i - 1];
    distM += stepMs > MAX_GAP_MS ? ((speedMs[i - 1] + speedMs[i]) * stepMs) / 2000 : travelledM[i] - travelledM[i - 1];
  }
  return { distM, avgSpeedMs: ratio(1000 * distM, lengthMs(stretch)) ?? 0 };
}

export function summariseRun(track: CleanTrack, pulse: Pulse[], run: Stretch): Run {
  const { distM, avgSpeedMs } = measureStretch(track, run);
  const { startT, endT, forced } = run;
  return {
    startT,
    endT,
    durationS: lengthMs(run) / 1000,
    distM,
    avgSpeedMs,
    ...topSpeeds(track, run, avgSpeedMs),
    ...summariseStrokes(track, [run], run.strokes !== null),
    ...heartRateIn(pulse, run),
    forced,
  };
}

/** Doubtful fixes set no record, unless the rider vouches for the run. Neither speed is below the run's average. */
function topSpeeds(track: CleanTrack, { fixes, forced }: Stretch, avgSpeedMs: number) {
  let maxSpeedMs = avgSpeedMs;
  let max3sSpeedMs = avgSpeedMs;
  let trustedAfterT = track.t[fixes.first] - track.intervalMs;
  for (let i = fixes.first; i <= fixes.last; i++) {
    if (forced || (i === fixes.first ? track.speedMs[i] <= MAX_FOIL_SPEED_MS : isFoilStep(track, fixes, i))) {
      maxSpeedMs = Math.max(maxSpeedMs, track.speedMs[i]);
      if (track.t[i] - trustedAfterT >= SPEED_WINDOW_MS) max3sSpeedMs = Math.max(max3sSpeedMs, speed3sAt(track, i));
    } else {
      trustedAfterT = track.t[i];
    }
  }
  return { maxSpeedMs, max3sSpeedMs };
}

/** The pump and glide figures of one run or of all. They are null unless acceleration was `measured`. */
export function summariseStrokes(track: CleanTrack, runs: Stretch[], measured: boolean) {
  const all = runs.flatMap(({ strokes }) => strokes ?? []);
  const pumpCount = sum(all.map(({ pumpTimes }) => pumpTimes.length));
  const strokesMs = all.flatMap(({ pumpTimes, periodMs }) =>
    pumpTimes
      .slice(1)
      .map((t, before) => t - pumpTimes[before])
      .filter((ms) => ms <= MAX_STROKE_PERIODS * (periodMs ?? 0)),
  );
  const glidesS = all.flatMap(({ glides }) => glides.map((glide) => lengthMs(glide) / 1000));
  // Metres ridden without acceleration have pumps that nobody counted.
  const countedM = sum(
    runs.map((run) => (measureStretch(track, run).avgSpeedMs * totalMs(run.strokes?.covered ?? [])) / 1000),
  );
  return {
    pumpCount: measured ? pumpCount : null,
    avgPumpHz: ratio(1000 * strokesMs.length, sum(strokesMs)),
    distPerPumpM: ratio(countedM, pumpCount),
    glideCount: measured ? glidesS.length : null,
    longestGlideS: largest(glidesS),
  };
}

/** The session's figures that follow from its runs' own. */
export function summariseRuns(runs: Run[]) {
  const foilDistM = sum(runs.map((run) => run.distM));
  const foilTimeS = sum(runs.map((run) => run.durationS));
  return {
    foilDistM,
    foilTimeS,
    avgSpeedMs: ratio(foilDistM, foilTimeS),
    maxSpeedMs: largest(runs.map((run) => run.maxSpeedMs)),
    max3sSpeedMs: largest(runs.map((run) => run.max3sSpeedMs)),
    runCount: runs.length,
    longestRunS: largest(runs.map((run) => run.durationS)),
    longestRunM: largest(runs.map((run) => run.distM)),
  };
}
