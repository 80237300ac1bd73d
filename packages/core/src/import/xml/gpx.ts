import { Activity, isFix, type Parsing, type Sample } from '../activity.ts';
import { readElements } from './elements.ts';
import { parseNumber, parseTime } from './values.ts';

/** GPX 1.1 leaves these to extensions, and each maker has its own. */
const MEASUREMENTS = new Map<string, keyof Sample>([
  ['speed', 'speedMs'],
  ['hr', 'bpm'],
  ['heartrate', 'bpm'],
  ['hacc', 'hAccM'],
  ['accuracy', 'hAccM'],
]);

/** All tracks of a GPX file make one activity, with a stop after each segment. */
export function* parseGpx(bytes: Uint8Array): Parsing<Activity[]> {
  const activity = new Activity();
  let point: Partial<Sample> | undefined;
  let hasRoute = false;
  const isWhole = yield* readElements(bytes, {
    open(name, { lat, lon }) {
      if (name === 'trkpt') point = { lat: parseNumber(lat), lon: parseNumber(lon) };
      else if (name === 'rtept') hasRoute = true;
    },
    close(name, text, parent) {
      if (!point) {
        if (name === 'trkseg' || name === 'trk') activity.stop();
        else if (name === 'type' && parent === 'trk') activity.sports.add(text);
        else if (name === 'name' && (parent === 'trk' || parent === 'metadata')) activity.titles.add(text);
      } else if (name === 'trkpt') {
        if (!isFix(point)) activity.notices.add('points_skipped');
        activity.add(point);
        point = undefined;
      } else if (name === 'time') point.time = parseTime(text);
      else {
        const key = MEASUREMENTS.get(name);
        if (key) point[key] ??= parseNumber(text);
      }
    },
  });
  if (!isWhole) activity.notices.add('cut_off');
  if (hasRoute && activity.samples.length === 0) activity.hasUntimedFixes = true;
  return [activity];
}
