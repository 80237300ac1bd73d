import type { Span } from '@pumpfoil/core/recording/recording';
import { extent, nice, range, sum, ticks } from 'd3-array';
import type { Sample } from './samples.ts';

/** Lines that share a vertical axis. A chart stacks its lanes over one time axis. */
export interface Lane {
  height: number;
  fromZero?: boolean;
  lines: { samples: Sample[]; color: string; width: number; filled?: boolean }[];
  dots?: { samples: Sample[]; color: string };
}

/** Spans that are shaded through all lanes. */
export interface Band {
  spans: Span[];
  color: string;
}

/** Both count from 0 to 1, from the top left corner of the plot. */
export type PlotPoint = { x: number; y: number | null };

/** What a plot draws. */
interface Shapes {
  bands: { from: number; to: number; color: string }[];
  /** A line with a `floor` is filled down to it. */
  lines: { points: PlotPoint[]; color: string; width: number; floor: number | null }[];
  dots: { points: PlotPoint[]; color: string }[];
}

export interface PlotProps {
  shapes: Shapes;
  width: number;
  height: number;
  /** The colour behind the plot. */
  ground: string;
}

export const FILL_OPACITY = 0.16;

/** Crowded dots shrink, to stay apart. */
export const dotRadiusFor = (count: number, width: number): number =>
  Math.min(2.2, Math.max(0.8, (0.38 * width) / count));

interface Tick {
  value: number;
  /** From 0 to 1 along the axis. */
  at: number;
}

export interface ChartLayout {
  height: number;
  shapes: Shapes;
  valueTicks: Tick[];
  /** In seconds since the start of the span. */
  timeTicks: Tick[];
}

/** Above each lane: room for its top label, and between it and the lane before. */
const LANE_GAP = 20;
const POINTS_PER_VALUE_TICK = 36;
const MAX_TIME_TICKS = 5;
const TIME_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800];
const LONGEST_TIME_STEP_S = 21_600;

export const shareOf = ({ startT, endT }: Span, t: number): number => (t - startT) / (endT - startT || 1);

function valueAxis({ lines, fromZero, height }: Lane) {
  const [lowest = 0, highest = 0] = extent(
    lines.flatMap((line) => line.samples),
    ({ value }) => value,
  );
  const count = Math.max(2, Math.round(height / POINTS_PER_VALUE_TICK));
  const from = fromZero ? 0 : lowest;
  const [min, max] = nice(from, Math.max(highest, from + count), count * 2);
  return { min, max, values: ticks(min, max, count) };
}

function timeTicks({ startT, endT }: Span): Tick[] {
  const durationS = (endT - startT) / 1000;
  const stepS = TIME_STEPS_S.find((step) => durationS / step <= MAX_TIME_TICKS) ?? LONGEST_TIME_STEP_S;
  return range(0, durationS, stepS).map((value) => ({ value, at: value / durationS }));
}

const shadesOf = (span: Span, { spans, color }: Band): Shapes['bands'] =>
  spans
    .map(({ startT, endT }) => ({ from: shareOf(span, startT), to: shareOf(span, endT), color }))
    .filter(({ from, to }) => to > 0 && from < 1);

export function layOutChart(span: Span, lanes: Lane[], band?: Band): ChartLayout {
  const height = sum(lanes, (lane) => LANE_GAP + lane.height);
  const shapes: Shapes = { bands: band ? shadesOf(span, band) : [], lines: [], dots: [] };
  const valueTicks: Tick[] = [];

  let bottom = 0;
  for (const lane of lanes) {
    bottom += LANE_GAP + lane.height;
    const { min, max, values } = valueAxis(lane);
    const yOf = (value: number) => (bottom - (lane.height * (value - min)) / (max - min)) / height;
    const pointOf = ({ t, value }: Sample) => ({ x: shareOf(span, t), y: value === null ? null : yOf(value) });

    valueTicks.push(...values.map((value) => ({ value, at: yOf(value) })));
    for (const { samples, color, width, filled } of lane.lines) {
      shapes.lines.push({ points: samples.map(pointOf), color, width, floor: filled ? yOf(min) : null });
    }
    if (lane.dots) shapes.dots.push({ points: lane.dots.samples.map(pointOf), color: lane.dots.color });
  }
  return { height, shapes, valueTicks, timeTicks: timeTicks(span) };
}
