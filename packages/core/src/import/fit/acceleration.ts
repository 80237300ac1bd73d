import type { AccelBlocks } from './accel-blocks.ts';
import type { FitMessage } from './message.ts';

// Fields of accelerometer_data. Those for y and z follow the one for x.
const TIMESTAMP_MS = 0;
const SAMPLE_TIME_OFFSET = 1;
const CALIBRATED_X = 5;
const COMPRESSED_CALIBRATED_X = 8;

/** The profile says that calibrated values are in g, yet Garmin's watches write milli-g. No wrist reaches 50 g. */
const MAX_MEAN_G = 50;

const FOILMOTION_MG_PER_COUNT = 64;

function triplesOf(message: FitMessage, xField: number): number[][] {
  const triples = [];
  for (let i = 0; ; i++) {
    const x = message.number(xField, i);
    const y = message.number(xField + 1, i);
    const z = message.number(xField + 2, i);
    if (x === undefined || y === undefined || z === undefined) return triples;
    triples.push([x, y, z]);
  }
}

/** Reads FIT's standard message, whose samples follow its timestamp. */
export function addAccelerometerData(message: FitMessage, blocks: AccelBlocks): void {
  if (message.time === undefined) return;
  const start = message.time + (message.number(TIMESTAMP_MS) ?? 0);
  const calibrated = triplesOf(message, CALIBRATED_X);
  const triples = calibrated.length > 0 ? calibrated : triplesOf(message, COMPRESSED_CALIBRATED_X);
  const total = calibrated.reduce((sum, [x, y, z]) => sum + Math.hypot(x, y, z), 0);
  const toMg = total < MAX_MEAN_G * calibrated.length ? 1000 : 1;
  triples.forEach(([x, y, z], i) => {
    const offsetMs = message.number(SAMPLE_TIME_OFFSET, i) ?? (i * 1000) / triples.length;
    blocks.add(start + offsetMs, x * toMg, y * toMg, z * toMg);
  });
}

/**
 * Reads what the FoilMotion app adds to each record: the second before it as `sample_count` signed triples in
 * `accel_xyz`, padded with zeros. The count is the rate, which the app lowers off the foil.
 */
export function addFoilMotionData(record: FitMessage, developerFields: Map<string, number>, blocks: AccelBlocks): void {
  const [samplesKey, countKey] = [developerFields.get('accel_xyz'), developerFields.get('sample_count')];
  const { time } = record;
  if (samplesKey === undefined || countKey === undefined || time === undefined) return;
  const counts = new Int8Array(record.bytes(samplesKey));
  const [sampleCount = 0] = record.bytes(countKey);
  if (sampleCount * 3 > counts.length) return;
  const mg = (i: number) => counts[i] * FOILMOTION_MG_PER_COUNT;
  for (let i = 0; i < sampleCount; i++) {
    blocks.add(time - 1000 + (i * 1000) / sampleCount, mg(3 * i), mg(3 * i + 1), mg(3 * i + 2));
  }
}
