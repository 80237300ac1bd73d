import type { Span } from '../../recording/recording.ts';
import type { Truth } from '../../simulator/simulate-ride.ts';
import { sum } from '../numbers.ts';
import type { Analysis } from '../schema.ts';
import { intersection, lengthMs } from '../spans.ts';

export interface Trial {
  truth: Omit<Truth, 'failedStartTimes'>;
  analysis: Analysis;
}

const PUMP_TOLERANCE_MS = 250;

/** They share at least half of the time that they cover together. */
function isSameSpan(a: Span, b: Span): boolean {
  const sharedMs = lengthMs(intersection(a, b));
  return 2 * sharedMs >= lengthMs(a) + lengthMs(b) - sharedMs;
}

/** Twice the pairs over all items. No found item serves two true ones. */
function f1<Item>(lists: [truth: Item[], found: Item[]][], isSame: (a: Item, b: Item) => boolean): number {
  const pairs = lists.map(([truth, found]) => {
    const partners = truth.map((item) => found.find((other) => isSame(item, other)));
    return new Set(partners.filter((partner) => partner !== undefined)).size;
  });
  return (2 * sum(pairs)) / sum(lists.map(([truth, found]) => truth.length + found.length));
}

const mean = (values: number[]) => sum(values) / values.length;

const pumpCountErrors = ({ truth, analysis }: Trial) =>
  truth.runs.map((run) => {
    const count = truth.pumpTimes.filter((t) => t >= run.startT && t <= run.endT).length;
    return Math.abs((analysis.runs.find((found) => isSameSpan(run, found))?.pumpCount ?? 0) / count - 1);
  });

/** How close analyses come to the truth. Errors are shares, but for that of the speed. */
export const measureAccuracy = (trials: Trial[]) => ({
  runF1: f1<Span>(
    trials.map(({ truth, analysis }) => [truth.runs, analysis.runs]),
    isSameSpan,
  ),
  foilDistError: mean(
    trials.map(({ truth, analysis }) => Math.abs(analysis.foilDistM / sum(truth.runs.map((run) => run.distM)) - 1)),
  ),
  pumpF1: f1(
    trials.map(({ truth, analysis }) => [truth.pumpTimes, analysis.pumpTimes]),
    (a, b) => Math.abs(a - b) <= PUMP_TOLERANCE_MS,
  ),
  pumpCountError: mean(trials.flatMap(pumpCountErrors)),
  glideF1: f1<Span>(
    trials.map(({ truth, analysis }) => [truth.glides, analysis.phases.filter(({ type }) => type === 'glide')]),
    isSameSpan,
  ),
  worstMax3sErrorKmh:
    3.6 * Math.max(...trials.map(({ truth, analysis }) => Math.abs((analysis.max3sSpeedMs ?? 0) - truth.max3sSpeedMs))),
});

/** The names of the targets that the trials miss, with what they reached. */
export function missedTargets(trials: Trial[]): string[] {
  const accuracy = measureAccuracy(trials);
  const met: Record<keyof typeof accuracy, boolean> = {
    runF1: accuracy.runF1 >= 0.993,
    foilDistError: accuracy.foilDistError <= 0.015,
    pumpF1: accuracy.pumpF1 >= 0.98,
    pumpCountError: accuracy.pumpCountError <= 0.04,
    glideF1: accuracy.glideF1 >= 0.95,
    worstMax3sErrorKmh: accuracy.worstMax3sErrorKmh <= 1,
  };
  const missed = Object.entries(met).flatMap(([name, isMet]) => (isMet ? [] : name));
  return Object.entries(accuracy).flatMap(([name, value]) => (missed.includes(name) ? `${name} ${value}` : []));
}
