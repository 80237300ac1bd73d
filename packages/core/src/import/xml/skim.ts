import { tooLong } from '../../recording/file-error.ts';
import { MAX_RECORDING_MS } from '../../recording/recording.ts';
import type { Parsing } from '../activity.ts';
import { parseTime } from './values.ts';

/** A few minutes of a track with a point every second. */
const STRIDE_CHARS = 64 * 1024;
/** Far less than the pause at which a long file is split into outings. */
const MAX_STEP_MS = 3_600_000;
const POINT = /<(?:trkpt|trackpoint)\b/i;
const TIME = /<time>([^<]{1,64})</i;
/** In TCX, the points after these belong to another activity or to a plan. */
const END_OF_ACTIVITY = /<(?:\/activity>|courses\b)/i;

/**
 * Parsing a day of track takes seconds. This looks at one point per stride, and throws if these alone run on for longer
 * than a recording may. Whatever it lets pass, the parser still judges.
 */
export function* skimForLength(xml: string): Parsing<void> {
  let [since, previous] = [Number.NaN, Number.NaN];
  for (let at = 0; at < xml.length; at += STRIDE_CHARS) {
    yield 0;
    const stride = xml.slice(at, at + STRIDE_CHARS);
    // With an overlap, so that a tag on the border is seen.
    if (END_OF_ACTIVITY.test(xml.slice(Math.max(at - 16, 0), at + STRIDE_CHARS))) return;
    const pointAt = stride.search(POINT);
    const time = (pointAt < 0 ? undefined : parseTime(TIME.exec(stride.slice(pointAt))?.[1] ?? '')) ?? Number.NaN;
    if (!(time >= previous && time - previous <= MAX_STEP_MS)) since = time;
    if (time - since > MAX_RECORDING_MS) throw tooLong();
    previous = time;
  }
}
