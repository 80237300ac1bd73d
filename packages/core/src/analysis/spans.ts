import type { Header, Span } from '../recording/recording.ts';
import { firstIndex, sum } from './numbers.ts';

export const lengthMs = ({ startT, endT }: Span): number => endT - startT;

export const totalMs = (spans: Span[]): number => sum(spans.map(lengthMs));

/** What two spans share. Its length is negative where they are apart. */
export const intersection = (a: Span, b: Span): Span => ({
  startT: Math.max(a.startT, b.startT),
  endT: Math.min(a.endT, b.endT),
});

export const widened = ({ startT, endT }: Span, byMs: number): Span => ({ startT: startT - byMs, endT: endT + byMs });

/** Nothing outside the header's times belongs to the session. */
export const sessionSpan = ({ startedAt, endedAt }: Header): Span => ({
  startT: 0,
  endT: Date.parse(endedAt) - Date.parse(startedAt),
});

/** The same time as spans in order and apart. Those at most `bridgeMs` apart become one. */
export function merged(spans: Span[], bridgeMs = 0): Span[] {
  const result: Span[] = [];
  for (const { startT, endT } of spans.filter((span) => lengthMs(span) > 0).sort((a, b) => a.startT - b.startT)) {
    const last = result.at(-1);
    if (last && startT <= last.endT + bridgeMs) last.endT = Math.max(last.endT, endT);
    else result.push({ startT, endT });
  }
  return result;
}

/** Of spans whose starts and ends both rise, those that reach into `window`. */
export const reachingInto = <Item extends Span>(spans: Item[], window: Span): Item[] =>
  spans.slice(
    firstIndex(spans, (span) => span.endT > window.startT),
    firstIndex(spans, (span) => span.startT >= window.endT),
  );

/** The parts of ordered spans that lie inside `window`. */
export const clipped = (spans: Span[], window: Span): Span[] =>
  reachingInto(spans, window).map((span) => intersection(span, window));

/** Of ordered spans, the one that `t` falls in. It is asked for every point, so its search allocates nothing. */
export function spanAt<Item extends Span>(spans: Item[], t: number): Item | undefined {
  for (let low = 0, high = spans.length; low < high; ) {
    const middle = (low + high) >> 1;
    if (t < spans[middle].startT) high = middle;
    else if (t >= spans[middle].endT) low = middle + 1;
    else return spans[middle];
  }
  return undefined;
}

/** Whether one of the ordered spans holds all of `window`. */
export const holds = (spans: Span[], { startT, endT }: Span): boolean =>
  endT <= (spanAt(spans, startT)?.endT ?? -Infinity);
