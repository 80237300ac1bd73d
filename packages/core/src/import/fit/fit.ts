import { getFitSportName } from 'fit-file-parser/profile';
import { FileError } from '../../recording/file-error.ts';
import { Activity, keepActivity, type Parsing, type Sample } from '../activity.ts';
import { AccelBlocks } from './accel-blocks.ts';
import { addAccelerometerData, addFoilMotionData } from './acceleration.ts';
import { developerFieldKey, type FitMessage } from './message.ts';
import { isFit, readMessages } from './messages.ts';

// Message and field numbers of the FIT profile.
const MESSAGE = { fileId: 0, sport: 12, session: 18, record: 20, event: 21, accelerometer: 165, description: 206 };
const FILE_ID = { type: 0 };
const SPORT = { sport: 0, name: 3 };
const SESSION = { sport: 5, profileName: 110 };
const RECORD = { lat: 0, lon: 1, heartRate: 3, speed: 6, gpsAccuracy: 31, enhancedSpeed: 73 };
const EVENT = { event: 0, type: 1 };
const DESCRIPTION = { developer: 0, field: 1, name: 3 };

const COURSE_FILE = 6;
const TIMER_EVENT = 0;
const TIMER_START = 0;
const TIMER_STOPS = new Set<number | undefined>([1, 4, 8, 9]);
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

/** Each of the files that are chained in `bytes` is one activity. */
export function* parseFit(bytes: Uint8Array): Parsing<Activity[]> {
  const activities: Activity[] = [];
  for (let start = 0; isFit(bytes.subarray(start)); ) {
    const activity = new Activity();
    const blocks = new AccelBlocks(activity.accel);
    const { end, fault } = yield* readMessages(bytes, start, messageReader(activity, blocks));
    blocks.flush();
    if (fault) activity.notices.add(fault);
    keepActivity(activities, activity);
    start = end;
    yield start / bytes.length;
  }
  return activities;
}

function messageReader(activity: Activity, blocks: AccelBlocks): (message: FitMessage) => void {
  const developerFields = new Map<string, number>();
  return (message) => {
    switch (message.type) {
      case MESSAGE.record:
        activity.add(sampleOf(message));
        return addFoilMotionData(message, developerFields, blocks);
      case MESSAGE.accelerometer:
        return addAccelerometerData(message, blocks);
      case MESSAGE.event:
        return addTimerEvent(message, activity);
      case MESSAGE.sport:
        return addSport(message.number(SPORT.sport), message.text(SPORT.name), activity);
      case MESSAGE.session:
        return addSport(message.number(SESSION.sport), message.text(SESSION.profileName), activity);
      case MESSAGE.description:
        return addDeveloperField(message, developerFields);
      case MESSAGE.fileId:
        if (message.number(FILE_ID.type) !== COURSE_FILE) return;
        throw new FileError('file_no_activity', 'The file is a planned course, not a recording.');
    }
  };
}

const divided = (value: number | undefined, by: number) => (value === undefined ? undefined : value / by);

const sampleOf = (record: FitMessage): Partial<Sample> => ({
  time: record.time,
  lat: divided(record.number(RECORD.lat), SEMICIRCLES_PER_DEGREE),
  lon: divided(record.number(RECORD.lon), SEMICIRCLES_PER_DEGREE),
  speedMs: divided(record.number(RECORD.enhancedSpeed) ?? record.number(RECORD.speed), 1000),
  hAccM: record.number(RECORD.gpsAccuracy),
  bpm: record.number(RECORD.heartRate),
});

function addTimerEvent(event: FitMessage, activity: Activity): void {
  if (event.number(EVENT.event) !== TIMER_EVENT || event.time === undefined) return;
  const type = event.number(EVENT.type);
  if (TIMER_STOPS.has(type)) activity.stop(event.time);
  // Some watches write one more record after the stop, so the moment before the start marks the pause as well.
  else if (type === TIMER_START) activity.stop(event.time - 1);
}

function addSport(sport: number | undefined, profileName: string, activity: Activity): void {
  const name = getFitSportName(sport);
  if (name) activity.sports.add(name);
  activity.titles.add(profileName);
}

function addDeveloperField(description: FitMessage, keysByName: Map<string, number>): void {
  const [developer, field] = [description.number(DESCRIPTION.developer), description.number(DESCRIPTION.field)];
  if (developer === undefined || field === undefined) return;
  keysByName.set(description.text(DESCRIPTION.name), developerFieldKey(developer, field));
}
