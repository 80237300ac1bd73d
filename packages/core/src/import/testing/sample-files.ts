import { strToU8 } from 'fflate';
import { FitEncoder } from 'fit-file-parser/encoder';
import type { FileErrorCode } from '../../recording/file-error.ts';
import { decodeSessionFile } from '../../recording/session-file.ts';
import type { Imported } from '../convert-file.ts';
import { type ImportResult, readActivities } from '../read-activities.ts';
import { bytesSource } from '../source.ts';
import type { Field, Message } from './fit-writer.ts';

// One ride in every format: due north from 47°, 9° at 4 m/s and 120 bpm.

const START = Date.UTC(2026, 5, 1, 9);
const DEGREES_PER_SECOND = 0.000036;

export const seconds = (count: number, from = 0, step = 1): number[] =>
  Array.from({ length: count }, (_, i) => from + i * step);
export const isoAt = (second: number): string => new Date(START + second * 1000).toISOString();
export const latAt = (second: number): number => Number((47 + second * DEGREES_PER_SECOND).toFixed(6));
export const fitSecondsAt = (second: number): number => FitEncoder.toFitTimestamp(new Date(START)) + second;

const GPX_EXTENSIONS = `<extensions>
    <x:TrackPointExtension><x:hr>120</x:hr><x:speed>4.0</x:speed></x:TrackPointExtension>
  </extensions>`;

export const gpxPoint = (second: number, { time = isoAt(second), extra = GPX_EXTENSIONS } = {}): string =>
  `<trkpt lat="${latAt(second)}" lon="9.0">\n  <time>${time}</time>\n  ${extra}\n</trkpt>\n`;

export const gpxOf = (segments: string[][], about = ''): string => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Zürichsee" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:x="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
<trk>${about}
${segments.map((points) => `<trkseg>\n${points.join('')}</trkseg>`).join('\n')}
</trk>
</gpx>
`;

export const gpxAt = (...segments: number[][]): string =>
  gpxOf(segments.map((segment) => segment.map((second) => gpxPoint(second))));

const tcxPoint = (second: number) => `<Trackpoint>
  <Time>${isoAt(second)}</Time>
  <Position><LatitudeDegrees>${latAt(second)}</LatitudeDegrees><LongitudeDegrees>9.0</LongitudeDegrees></Position>
  <HeartRateBpm><Value>120</Value></HeartRateBpm>
  <Extensions><x:TPX><x:Speed>4.0</x:Speed></x:TPX></Extensions>
</Trackpoint>
`;

export const tcxLap = (...tracks: number[][]): string => `<Lap>
<AverageHeartRateBpm><Value>99</Value></AverageHeartRateBpm>
${tracks.map((track) => `<Track>\n${track.map(tcxPoint).join('')}</Track>`).join('\n')}
</Lap>`;

export const tcxOf = (activities: string[][], sport = 'Other'): string => `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
  xmlns:x="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities>
${activities.map((laps) => `<Activity Sport="${sport}">\n${laps.join('\n')}\n</Activity>`).join('\n')}
</Activities>
</TrainingCenterDatabase>
`;

export const fitTimestamp = (second: number): Field => [253, 'uint32', fitSecondsAt(second)];
export const fitPosition = (second: number): Field[] =>
  [latAt(second), 9].map((degrees, field) => [field, 'sint32', Math.round((degrees * 2 ** 31) / 180)]);

const FIT_MEASUREMENTS: Field[] = [
  [3, 'uint8', 120],
  [6, 'uint16', 4000],
];

export const fitRecord = (second: number, measurements = FIT_MEASUREMENTS): Message => ({
  type: 20,
  fields: [fitTimestamp(second), ...fitPosition(second), ...measurements],
});
export const fitRecords = (at: number[]): Message[] => at.map((second) => fitRecord(second));

/** Also holds every result to the rule that its session file can be decoded. */
export async function importAll(file: Uint8Array | string, accountId = 'first'): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  const source = bytesSource('file', typeof file === 'string' ? strToU8(file) : file);
  for await (const result of readActivities(source, { accountId })) {
    results.push('error' in result ? result : { ...result, recording: decodeSessionFile(result.sessionFile) });
  }
  return results;
}

export async function importOne(file: Uint8Array | string, accountId?: string): Promise<Imported> {
  const [result, ...more] = await importAll(file, accountId);
  if ('error' in result) throw result.error;
  if (more.length > 0) throw new Error(`Got ${more.length + 1} results`);
  return result;
}

/** The code of each refusal, and `imported` for each activity. */
export async function outcomesOf(file: Uint8Array | string): Promise<(FileErrorCode | 'imported')[]> {
  return (await importAll(file)).map((result) => ('error' in result ? result.error.code : 'imported'));
}
