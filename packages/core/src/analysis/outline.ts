import { type Offset, offsetFrom } from '../geo.ts';
import type { Span } from '../recording/recording.ts';
import { firstIndex } from './numbers.ts';
import type { Track } from './schema.ts';

const BOX = 100;
/** About 1 kB of path data. */
const MAX_POINTS = 180;
/** More lines than this are a blot at the size of a list row, so only the longest are drawn. */
const MAX_LINES = 16;

/** SVG path data of the runs (or, without any, of the whole track), centred in a 100 by 100 box with north up. */
export function outlineOf(track: Pick<Track, 't' | 'lat' | 'lon'>, runs: Span[]): string {
  const spans = runs.length > 0 ? runs : [{ startT: -Infinity, endT: Infinity }];
  const ranges = [...spans]
    .sort((a, b) => b.endT - b.startT - (a.endT - a.startT))
    .slice(0, MAX_LINES)
    .map(({ startT, endT }) => [firstIndex(track.t, (t) => t >= startT), firstIndex(track.t, (t) => t > endT) - 1])
    .filter(([first, last]) => last > first);
  const fixCount = ranges.reduce((sum, [first, last]) => sum + last - first, 0);
  const at = (i: number) => ({ lat: track.lat[i], lon: track.lon[i] });
  const lines = ranges.map(([first, last]) => {
    const steps = Math.min(last - first, Math.ceil((MAX_POINTS * (last - first)) / fixCount));
    return Array.from({ length: steps + 1 }, (_, step) =>
      offsetFrom(at(ranges[0][0]), at(first + Math.round((step * (last - first)) / steps))),
    );
  });
  const place = fitToBox(lines.flat());
  return lines.map((line) => `M${line.map(place).join('L')}`).join('');
}

function fitToBox(offsets: Offset[]): (offset: Offset) => string {
  const [east, north] = [offsets.map((at) => at.eastM), offsets.map((at) => at.northM)].map((values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, size: high - low };
  });
  const scale = BOX / Math.max(east.size, north.size, 1);
  return ({ eastM, northM }) =>
    `${Math.round(BOX / 2 + (eastM - east.middle) * scale)} ${Math.round(BOX / 2 - (northM - north.middle) * scale)}`;
}
