import { FileError, tooLarge, tooLong } from '../recording/file-error.ts';
import { type AccelBlock, MAX_RECORDING_MS } from '../recording/recording.ts';
import type { ImportNotice } from './notices.ts';

/** What a file says about one moment. `time` is in milliseconds since 1970. */
export interface Sample {
  time: number;
  lat?: number;
  lon?: number;
  speedMs?: number;
  hAccM?: number;
  bpm?: number;
}
export type Fix = Sample & { lat: number; lon: number };

/** A parser's work in slices: it yields the share of the file that it has read, and returns what it found. */
export type Parsing<Result> = Generator<number, Result>;

/** A clock that was never set counts from 1970, or in FIT from 1989. */
const EARLIEST_TIME = Date.UTC(2000, 0);
const LATEST_TIME = Date.UTC(2100, 0);
/** More fixes than this cannot fit into a session file. */
const MAX_SAMPLES = 1_000_000;
const MAX_ACTIVITIES = 1000;

/** Receivers without a fix write no position, or 0, 0. */
export const isFix = (sample: Partial<Sample>): sample is Fix =>
  Math.abs(sample.lat ?? Number.NaN) <= 90 &&
  Math.abs(sample.lon ?? Number.NaN) <= 180 &&
  (sample.lat !== 0 || sample.lon !== 0);

const isTimed = (sample: Partial<Sample>): sample is Sample =>
  sample.time !== undefined && sample.time >= EARLIEST_TIME && sample.time < LATEST_TIME;

/** One activity as a parser finds it, in the file's own order. */
export class Activity {
  readonly samples: Sample[] = [];
  /** With `tStart` in milliseconds since 1970. */
  readonly accel: AccelBlock[] = [];
  /** Moments at which the recorder stood still. */
  readonly stops: number[] = [];
  readonly sports = new Set<string>();
  /** Names that the rider gave to the activity or to the watch's profile. */
  readonly titles = new Set<string>();
  readonly notices = new Set<ImportNotice>();
  hasUntimedFixes = false;
  private runningSince: number | undefined;

  /** Throws as soon as a limit is passed, so that the rest of the file is not read. */
  add(sample: Partial<Sample>): void {
    if (!isTimed(sample)) {
      if (isFix(sample)) this.hasUntimedFixes = true;
      return;
    }
    // A leap of over a day may be a stray point, which only the whole file can tell.
    const leapMs = Math.abs(sample.time - (this.samples.at(-1)?.time ?? 0));
    if (this.runningSince === undefined || leapMs > MAX_RECORDING_MS) this.runningSince = sample.time;
    if (sample.time - this.runningSince > MAX_RECORDING_MS) throw tooLong();
    if (this.samples.push(sample) > MAX_SAMPLES) throw tooLarge('The recording');
  }

  /** Notes that the recorder stood still at a moment, by default that of the latest sample. */
  stop(time = this.samples.at(-1)?.time): void {
    if (time !== undefined && this.stops.push(time) > MAX_SAMPLES) throw tooLarge('The recording');
    this.runningSince = undefined;
  }
}

/** Adds to the activities of one file. All of them stay in memory until its end, so they share the limit. */
export function keepActivity(activities: Activity[], activity: Activity): void {
  activities.push(activity);
  const sampleCount = activities.reduce((sum, { samples }) => sum + samples.length, 0);
  if (activities.length > MAX_ACTIVITIES || sampleCount > MAX_SAMPLES) {
    throw new FileError('file_too_large', 'The file holds too many activities. Export them as files of their own.');
  }
}
