import { FileError, tooLong } from '../recording/file-error.ts';
import { MAX_RECORDING_MS, type Recording, type Span, type TrackPoint } from '../recording/recording.ts';
import { type Activity, isFix, type Sample } from './activity.ts';
import type { ImportNotice } from './notices.ts';
import { importedSessionId } from './session-id.ts';
import { sportOf } from './sport.ts';

/** Some programs begin a segment with every lap. A stop that leaves no longer gap than this is not a pause. */
const MAX_SEAMLESS_GAP_MS = 3000;
/** A timer that was resumed after this long is on its next outing. */
const MIN_OUTING_GAP_MS = 4 * 3_600_000;
/** At each end of an activity, this many samples may be strays, if they are no more than this share. */
const MAX_STRAYS = 5;
const MAX_STRAY_SHARE = 0.05;

export interface Converted {
  recording: Recording;
  notices: ImportNotice[];
}

/** Samples in order and the pauses between them, all in milliseconds since 1970. */
interface Outing {
  samples: Sample[];
  pauses: Span[];
}

/** Turns a file's activities into recordings, or throws the reason why it holds none. */
export function toRecordings(activities: Activity[], accountId: string): Converted[] {
  const converted = activities.flatMap((activity) => {
    const inOrder = withoutStrays(activity.samples.sort((a, b) => a.time - b.time));
    const outings = outingsOf(inOrder, activity.stops).filter(({ samples }) => samples.some(isFix));
    const notices = new Set(activity.notices);
    if (activity.hasUntimedFixes || inOrder.length < activity.samples.length) notices.add('points_skipped');
    if (outings.length > 1) notices.add('split');
    const sport = sportOf(activity.sports, activity.titles);
    return outings.map((outing) => {
      const content = { ...contentOf(outing, activity), ...(sport && { sport }) };
      return { recording: { sessionId: importedSessionId(content, accountId), ...content }, notices: [...notices] };
    });
  });
  if (converted.length === 0) throw whyEmpty(activities);
  return converted;
}

function whyEmpty(activities: Activity[]): FileError {
  if (activities.some((activity) => activity.hasUntimedFixes)) {
    return new FileError('file_no_times', 'The points have no times: this is a planned route, not a recording.');
  }
  if (activities.some((activity) => activity.notices.has('cut_off'))) {
    return new FileError('file_damaged', 'The file is cut off or damaged before its first position.');
  }
  if (activities.some((activity) => activity.samples.length > 0)) {
    return new FileError('file_no_positions', 'The activity has no GPS positions.');
  }
  return new FileError('file_no_activity', 'The file holds no recorded activity.');
}

/** Drops the odd point that is dated days apart from all the rest, such as a fix cached since the last ride. */
function withoutStrays(samples: Sample[]): Sample[] {
  const strayCount = Math.min(MAX_STRAYS, Math.floor(samples.length * MAX_STRAY_SHARE));
  let [first, end] = [0, samples.length];
  const leapsTo = (i: number) => samples[i].time - samples[i - 1].time > MAX_RECORDING_MS;
  for (let count = 1; count <= strayCount; count++) {
    if (leapsTo(count)) first = count;
    if (leapsTo(samples.length - count)) end = samples.length - count;
  }
  return samples.slice(first, end);
}

/** One outing, unless the activity is too long for one recording and has long pauses to be split at. */
function outingsOf(samples: Sample[], stops: number[]): Outing[] {
  if (samples.length === 0) return [];
  stops.sort((a, b) => a - b);
  const mustSplit = samples[samples.length - 1].time - samples[0].time > MAX_RECORDING_MS;
  let outing: Outing = { samples: [], pauses: [] };
  const outings = [outing];
  let previous = samples[0].time;
  let nextStop = 0;
  for (const sample of samples) {
    while (stops[nextStop] < previous) nextStop++;
    const pauseMs = stops[nextStop] < sample.time ? sample.time - previous : 0;
    if (mustSplit && pauseMs >= MIN_OUTING_GAP_MS) {
      outing = { samples: [], pauses: [] };
      outings.push(outing);
    } else if (pauseMs > MAX_SEAMLESS_GAP_MS) outing.pauses.push({ startT: previous, endT: sample.time });
    outing.samples.push(sample);
    previous = sample.time;
  }
  return outings;
}

function contentOf({ samples, pauses }: Outing, { accel }: Activity): Omit<Recording, 'sessionId'> {
  const start = samples[0].time;
  const end = samples[samples.length - 1].time;
  if (end - start > MAX_RECORDING_MS) throw tooLong();
  const points: TrackPoint[] = [];
  const hr: Recording['hr'] = [];
  for (const sample of samples) {
    const t = sample.time - start;
    const { speedMs = -1, hAccM = null, bpm = 0 } = sample;
    if (isFix(sample) && points.at(-1)?.t !== t) {
      const [lat, lon] = [roundDegrees(sample.lat), roundDegrees(sample.lon)];
      points.push({ t, lat, lon, speedMs: speedMs < 0 ? null : speedMs, hAccM });
    }
    if (bpm > 0 && hr.at(-1)?.t !== t) hr.push({ t, bpm });
  }
  return {
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(end).toISOString(),
    points,
    hr,
    pauses: pauses.map(({ startT, endT }) => ({ startT: startT - start, endT: endT - start })),
    accel: accel
      .filter(({ tStart }) => tStart >= start && tStart <= end)
      .map((block) => ({ ...block, tStart: block.tStart - start }))
      .sort((a, b) => a.tStart - b.tStart),
  };
}

/** To a millimetre. Further digits are noise that would make the session file a third larger. */
const roundDegrees = (degrees: number) => Math.round(degrees * 1e8) / 1e8;
