import type { Recording } from '../recording/recording.ts';
import { displayTrack } from './display-track.ts';
import { cleanTrack, gpsCoverage } from './gps/clean-track.ts';
import { cleanPulse, heartRateIn } from './heart-rate.ts';
import { isLandSport } from './land-sports.ts';
import { outlineOf } from './outline.ts';
import { tilePhases } from './phases.ts';
import { pumpHzAt } from './pump-frequency.ts';
import { findFailedStarts } from './runs/failed-starts.ts';
import { findStretches } from './runs/find-stretches.ts';
import { applyOverrides } from './runs/overrides.ts';
import type { AnalysedSession, Analysis, Override } from './schema.ts';
import { lengthMs, sessionSpan } from './spans.ts';
import { measureStretch, summariseRun, summariseRuns, summariseStrokes } from './summarise.ts';
import { THRESHOLDS, type Thresholds } from './thresholds.ts';
import { orderWrist } from './wrist/wrist.ts';

/** Raised whenever a recording's result changes, so that stored analyses are recomputed. */
export const ANALYSIS_VERSION = 1;

/** Cleans the track, finds the runs with their pumps and glides, and sums them up. The method is in docs/analysis.md. */
export function analyse(
  recording: Recording,
  { overrides = [], thresholds = THRESHOLDS }: { overrides?: Override[]; thresholds?: Thresholds } = {},
): AnalysedSession {
  const session = sessionSpan(recording);
  const track = cleanTrack(recording, thresholds);
  const wrist = orderWrist(recording.accel, session);
  const pulse = cleanPulse(recording, session);
  const onLand = isLandSport(recording.sport) && wrist.covered.length === 0;
  const evidence = { session, track, wrist, onLand, thresholds };

  const stretches = applyOverrides(findStretches(evidence), overrides);
  const counted = stretches.filter(({ rejection }) => rejection === null);
  const failedStartTimes = findFailedStarts(evidence, stretches);

  const runs = counted.map((run) => summariseRun(track, pulse, run));
  const figures = summariseRuns(runs);
  const strokesMeasured = counted.length > 0 ? counted.some((run) => run.strokes) : wrist.covered.length > 0;
  const analysis: Analysis = {
    version: ANALYSIS_VERSION,
    // The wrist can carry runs through gaps, across which the track knows only the straight line.
    totalDistM: Math.max(track.lengthM, figures.foilDistM),
    totalTimeS: lengthMs(session) / 1000,
    ...figures,
    ...summariseStrokes(track, counted, strokesMeasured),
    ...heartRateIn(pulse, session),
    powerW: null,
    startAttempts: runs.length + failedStartTimes.length,
    startSuccesses: runs.length,
    gpsCoverage: gpsCoverage(track, session),
    phases: tilePhases(session, counted),
    runs,
    rejected: stretches.flatMap((stretch) => {
      const { startT, endT, rejection: reason } = stretch;
      return reason ? { startT, endT, reason, ...measureStretch(track, stretch) } : [];
    }),
    failedStartTimes,
    pumpTimes: counted.flatMap(({ strokes }) => strokes?.pumpTimes ?? []),
    pointPumpHz: recording.points.map(({ t }) => pumpHzAt(counted, t)),
  };
  const display = displayTrack(track, counted, pulse);
  return { rawDistanceM: track.lengthM, analysis, track: display, outline: outlineOf(display, runs) };
}
