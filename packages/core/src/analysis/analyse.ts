import type { Recording, Span } from '../recording/recording.ts';
import { outlineOf } from './outline.ts';
import { rawDistanceM } from './raw-distance.ts';
import { findFastStretches } from './run-rule.ts';
import type { AnalysedSession, Override, Phase, Rejected, Run } from './schema.ts';
import { speed3sAt } from './speed-3s.ts';
import { THRESHOLDS, type Thresholds } from './thresholds.ts';

/** Raised whenever a recording's result changes, so that stored analyses are recomputed. */
export const ANALYSIS_VERSION = 1;

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
const max = (values: number[]) => (values.length ? values.reduce((a, b) => Math.max(a, b)) : null);
const mean = (values: number[]) => (values.length ? sum(values) / values.length : null);

export function analyse(
  recording: Recording,
  { overrides = [], thresholds = THRESHOLDS }: { overrides?: Override[]; thresholds?: Thresholds } = {},
): AnalysedSession {
  const points = recording.points.filter((p) => (p.hAccM ?? 0) <= thresholds.maxHAccM && (p.speedMs ?? 0) < 10);
  const series = { t: points.map((p) => p.t), speedMs: points.map((p) => Math.max(0, p.speedMs ?? 0)) };
  const endT = Date.parse(recording.endedAt) - Date.parse(recording.startedAt);
  const peaks: number[] = [];
  for (const { tStart, rateHz, samplesMg: s } of recording.accel) {
    for (let i = 0; i < s.length; i += 3) {
      const t = Math.round(tStart + (i * 1000) / 3 / rateHz);
      if (Math.hypot(s[i], s[i + 1], s[i + 2]) > 1200 && t - (peaks.at(-1) ?? 0) > 480) peaks.push(t);
    }
  }
  const within = (span: Span) => (t: number) => t >= span.startT && t <= span.endT;
  const felt = (value: number) => (recording.accel.length ? value : null);
  const runs: Run[] = [];
  const rejected: Rejected[] = [];
  for (const { first, last } of findFastStretches(series, thresholds)) {
    const span = { startT: series.t[first], endT: series.t[last] };
    const speeds = series.speedMs.slice(first, last + 1);
    const durationS = (span.endT - span.startT) / 1000;
    const avgSpeedMs = mean(speeds) ?? 0;
    const distM = avgSpeedMs * durationS;
    const pumps = peaks.filter(within(span)).length;
    const bpm = recording.hr.filter((r) => within(span)(r.t)).map((r) => r.bpm);
    if (overrides.some((o) => o.verdict === 'exclude' && o.startT < span.endT && o.endT > span.startT)) {
      rejected.push({ ...span, reason: 'excluded', distM, avgSpeedMs });
      continue;
    }
    runs.push({
      ...span,
      durationS,
      distM,
      avgSpeedMs,
      maxSpeedMs: max(speeds) ?? 0,
      max3sSpeedMs: max(speeds.map((_, i) => speed3sAt(series, first + i))) ?? 0,
      pumpCount: felt(pumps),
      avgPumpHz: felt(pumps / durationS),
      distPerPumpM: pumps ? distM / pumps : null,
      glideCount: felt(0),
      longestGlideS: null,
      avgHr: mean(bpm),
      maxHr: max(bpm),
      forced: false,
    });
  }
  const phases: Phase[] = runs.flatMap((run, i): Phase[] => [
    { startT: runs[i - 1]?.endT ?? 0, endT: run.startT, type: 'off' },
    { startT: run.startT, endT: run.endT, type: 'foiling' },
  ]);
  phases.push({ startT: runs.at(-1)?.endT ?? 0, endT, type: 'off' });
  const pumpTimes = peaks.filter((t) => runs.some((run) => within(run)(t)));
  const pumpHzAt = (t: number) => runs.find((run) => within(run)(t))?.avgPumpHz ?? null;
  const track = {
    ...series,
    lat: points.map((p) => p.lat),
    lon: points.map((p) => p.lon),
    hr: points.map((p) => recording.hr.findLast((r) => r.t <= p.t)?.bpm ?? null),
    pumpHz: series.t.map(pumpHzAt),
    breaks: [],
  };
  const foilDistM = sum(runs.map((run) => run.distM));
  const foilTimeS = sum(runs.map((run) => run.durationS));
  const totalDistM = rawDistanceM(recording);
  return {
    rawDistanceM: totalDistM,
    track,
    outline: outlineOf(track, runs),
    analysis: {
      version: ANALYSIS_VERSION,
      totalDistM,
      totalTimeS: endT / 1000,
      foilDistM,
      foilTimeS,
      avgSpeedMs: foilTimeS ? foilDistM / foilTimeS : null,
      maxSpeedMs: max(runs.map((run) => run.maxSpeedMs)),
      max3sSpeedMs: max(runs.map((run) => run.max3sSpeedMs)),
      pumpCount: felt(pumpTimes.length),
      avgPumpHz: foilTimeS ? felt(pumpTimes.length / foilTimeS) : null,
      distPerPumpM: pumpTimes.length ? foilDistM / pumpTimes.length : null,
      glideCount: felt(0),
      longestGlideS: null,
      avgHr: mean(recording.hr.map((r) => r.bpm)),
      maxHr: max(recording.hr.map((r) => r.bpm)),
      powerW: null,
      runCount: runs.length,
      longestRunS: max(runs.map((run) => run.durationS)),
      longestRunM: max(runs.map((run) => run.distM)),
      startAttempts: runs.length,
      startSuccesses: runs.length,
      gpsCoverage: endT ? Math.min(1, (points.length * 1000) / endT) : 0,
      phases,
      runs,
      rejected,
      failedStartTimes: [],
      pumpTimes,
      pointPumpHz: recording.points.map((p) => pumpHzAt(p.t)),
    },
  };
}
