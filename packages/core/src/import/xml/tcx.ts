import { Activity, keepActivity, type Parsing, type Sample } from '../activity.ts';
import { readElements } from './elements.ts';
import { parseNumber, parseTime } from './values.ts';

const MEASUREMENTS = new Map<string, keyof Sample>([
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lon'],
  ['speed', 'speedMs'],
]);

/** Every lap opens a track of its own. Only after a gap this long was the recorder stopped between two laps. */
const MIN_LAP_PAUSE_MS = 30_000;

/** Each `Activity` element is one activity. Courses are plans with made-up times, and are passed over. */
export function* parseTcx(bytes: Uint8Array): Parsing<Activity[]> {
  const activities: Activity[] = [];
  let activity: Activity | undefined;
  let point: Partial<Sample> | undefined;
  let isLapStart = false;

  function addPoint(to: Activity, sample: Partial<Sample>) {
    const gapMs = (sample.time ?? 0) - (to.samples.at(-1)?.time ?? 0);
    if (isLapStart && gapMs >= MIN_LAP_PAUSE_MS) to.stop();
    isLapStart = false;
    to.add(sample);
  }

  const isWhole = yield* readElements(bytes, {
    open(name, { sport }) {
      if (name === 'trackpoint') point = {};
      else if (name === 'lap') isLapStart = true;
      else if (name === 'track' && !isLapStart) activity?.stop();
      else if (name === 'activity') {
        activity = new Activity();
        if (sport) activity.sports.add(sport);
      }
    },
    close(name, text, parent) {
      if (!activity) return;
      if (!point) {
        if (name === 'notes') activity.titles.add(text);
        else if (name === 'activity') {
          keepActivity(activities, activity);
          activity = undefined;
        }
      } else if (name === 'trackpoint') {
        addPoint(activity, point);
        point = undefined;
      } else if (name === 'time') point.time = parseTime(text);
      else {
        const key = parent === 'heartratebpm' ? 'bpm' : MEASUREMENTS.get(name);
        if (key) point[key] = parseNumber(text);
      }
    },
  });
  if (isWhole) return activities;
  const unfinished = activity ?? activities.pop() ?? new Activity();
  unfinished.notices.add('cut_off');
  return [...activities, unfinished];
}
