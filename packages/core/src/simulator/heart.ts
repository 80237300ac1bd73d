import type { Recording } from '../recording/recording.ts';
import { type Activity, type Motion, momentAt } from './motion.ts';
import type { Random } from './random.ts';

const READING_INTERVAL_S = 3;
/** The heart rate that each activity would settle at, above the resting rate. */
const EFFORT_BPM: Record<Activity, number> = {
  rest: 8,
  jump: 60,
  pump: 94,
  glide: 70,
  touchdown: 94,
  fall: 60,
  swim: 36,
};
const RISE_S = 24;
const RECOVERY_S = 42;

/** A pulse that follows the effort with a lag, read by a sensor that often fails under water. */
export function measureHeart(random: Random, motion: Motion, restingBpm: number, durationS: number): Recording['hr'] {
  const readings: Recording['hr'] = [];
  let bpm = restingBpm;
  for (let t = 0; t <= durationS * 1000; t += READING_INTERVAL_S * 1000) {
    const { activity } = momentAt(motion, t);
    const towardBpm = restingBpm + EFFORT_BPM[activity];
    bpm += ((towardBpm - bpm) * READING_INTERVAL_S) / (towardBpm > bpm ? RISE_S : RECOVERY_S);
    if (activity !== 'swim' || random.chance(0.7)) readings.push({ t, bpm: Math.round(bpm + random.noise(0.8)) });
  }
  return readings;
}
