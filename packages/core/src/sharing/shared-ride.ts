import { firstIndex, largest, ratio, sum } from '../analysis/numbers.ts';
import { outlineOf } from '../analysis/outline.ts';
import type { AnalysedSession, Run, Track } from '../analysis/schema.ts';
import { holds } from '../analysis/spans.ts';
import { summariseRuns } from '../analysis/summarise.ts';
import { type SharedRide, sharedRideSchema } from '../api/sharing.ts';
import type { Position } from '../geo.ts';

type Analysed = Pick<AnalysedSession, 'analysis' | 'track'>;

/** A stretch that counts only on the rider's word may be the drive home, which leads to a front door. */
const detectedRuns = (runs: Run[]) => runs.filter((run) => !run.forced);

/** What other riders may see of a ride. Every part follows from the detected runs and from nothing else. */
export function sharedRideOf({ analysis, track }: Analysed): SharedRide {
  const runs = detectedRuns(analysis.runs);
  const runTrack = trackWithin(track, runs);
  return sharedRideSchema.parse({
    stats: { ...summariseRuns(runs), ...combineStrokes(runs) },
    outline: outlineOf(runTrack, runs),
    runs,
    phases: analysis.phases.filter((phase) => holds(runs, phase)),
    pumpTimes: analysis.pumpTimes.filter((t) => holds(runs, { startT: t, endT: t })),
    track: runTrack,
  });
}

/** Where a session was ridden: at the start of its first detected run, else at its first fix. */
export function placeOf({ analysis, track }: Analysed): Position | undefined {
  const startT = detectedRuns(analysis.runs).at(0)?.startT ?? 0;
  const index = firstIndex(track.t, (t) => t >= startT);
  return index < track.t.length ? { lat: track.lat[index], lon: track.lon[index] } : undefined;
}

function trackWithin(track: Track, runs: Run[]): SharedRide['track'] {
  const gapEnds = new Set(track.breaks);
  const kept: number[] = [];
  const breaks: number[] = [];
  for (const { startT, endT } of runs) {
    const first = firstIndex(track.t, (t) => t >= startT);
    for (let i = first; track.t[i] <= endT; i++) {
      if (i === kept.at(-1)) continue;
      if (kept.length > 0 && (i === first || gapEnds.has(i))) breaks.push(kept.length);
      kept.push(i);
    }
  }
  const keep = <Value>(column: Value[]) => kept.map((i) => column[i]);
  const { t, lat, lon, speedMs, pumpHz } = track;
  return { t: keep(t), lat: keep(lat), lon: keep(lon), speedMs: keep(speedMs), pumpHz: keep(pumpHz), breaks };
}

/** The session's own pump and glide figures include forced stretches, so these are put together from the runs'. */
function combineStrokes(runs: Run[]) {
  const measured = (figure: 'pumpCount' | 'glideCount' | 'longestGlideS') => runs.flatMap((run) => run[figure] ?? []);
  const total = (values: number[]) => (values.length > 0 ? sum(values) : null);
  const meanPerPump = (valueIn: (run: Run) => number | null) => {
    const known = runs.filter((run) => valueIn(run) !== null);
    const pumpsIn = (run: Run) => run.pumpCount ?? 0;
    return ratio(sum(known.map((run) => pumpsIn(run) * (valueIn(run) ?? 0))), sum(known.map(pumpsIn)));
  };
  const strokeS = meanPerPump((run) => ratio(1, run.avgPumpHz ?? 0));
  return {
    pumpCount: total(measured('pumpCount')),
    avgPumpHz: ratio(1, strokeS ?? 0),
    distPerPumpM: meanPerPump((run) => run.distPerPumpM),
    glideCount: total(measured('glideCount')),
    longestGlideS: largest(measured('longestGlideS')),
  };
}
