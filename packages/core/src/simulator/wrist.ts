import type { AccelBlock } from '../recording/recording.ts';
import { type Activity, type Motion, momentAt, STEP_MS } from './motion.ts';
import type { Random } from './random.ts';
import type { Rider } from './rider.ts';

const BLOCK_S = 10;
/** Real accelerometers run this much off their nominal rate. */
const CLOCK_ERROR = 0.004;
const JUMP_G = 5;
const SWIM_STROKE_HZ = 0.55;
const BALANCING_HZ = 0.8;

const NOISE_G: Record<Activity, number> = {
  rest: 0.015,
  jump: 0.3,
  pump: 0.06,
  glide: 0.03,
  touchdown: 0.25,
  fall: 0.5,
  swim: 0.08,
};

/** The wrist's acceleration, seen by a watch that sits at an angle and rolls slowly. */
export function measureWrist(random: Random, motion: Motion, rider: Rider, durationS: number, rateHz: number) {
  const blocks: AccelBlock[] = [];
  const sampleMs = (1000 / rateHz) * (1 + CLOCK_ERROR);
  const sampleCount = Math.floor((durationS * 1000) / sampleMs);
  const strokeAt = strokeReader(motion, rider);
  const tiltRad = random.between(0, Math.PI);
  const [sinTilt, cosTilt] = [Math.sin(tiltRad), Math.cos(tiltRad)];
  for (let first = 0; first < sampleCount; first += BLOCK_S * rateHz) {
    const samplesMg = new Int16Array(3 * Math.min(BLOCK_S * rateHz, sampleCount - first));
    for (let i = 0; i < samplesMg.length; i += 3) {
      const t = (first + i / 3) * sampleMs;
      const { activity } = momentAt(motion, t);
      const noiseG = NOISE_G[activity];
      let upG = 1 + strokeAt(t) + random.noise(noiseG);
      let sideG = random.noise(noiseG);
      if (activity === 'swim') upG += 0.35 * wave(SWIM_STROKE_HZ, t);
      else if (activity === 'pump' || activity === 'glide') sideG += 0.25 * rider.strokeG * wave(BALANCING_HZ, t);
      else if (activity === 'jump' && momentAt(motion, t - STEP_MS).activity === 'rest') upG += JUMP_G;
      const rollRad = tiltRad + 0.4 * wave(0.03, t);
      const sinRoll = Math.sin(rollRad);
      const cosRoll = Math.cos(rollRad);
      const acrossG = upG * sinRoll + sideG * cosRoll;
      const aheadG = random.noise(noiseG);
      samplesMg[i] = 1000 * (acrossG * cosTilt - aheadG * sinTilt);
      samplesMg[i + 1] = 1000 * (acrossG * sinTilt + aheadG * cosTilt);
      samplesMg[i + 2] = 1000 * (upG * cosRoll - sideG * sinRoll);
    }
    blocks.push({ tStart: Math.round(first * sampleMs), rateHz, samplesMg });
  }
  return blocks;
}

const wave = (hz: number, t: number) => Math.sin((2 * Math.PI * hz * t) / 1000);

/** The strokes' vertical acceleration in g, for times that only go forward. */
function strokeReader({ strokes }: Motion, { harmonic }: Rider): (t: number) => number {
  let next = 0;
  return (t) => {
    while (next < strokes.length && strokes[next].endT <= t) next++;
    const stroke = strokes[next];
    if (!stroke || t < stroke.startT) return 0;
    const phase = 2 * Math.PI * ((t - stroke.startT) / (stroke.endT - stroke.startT) - 0.5);
    return stroke.peakG * (Math.cos(phase) + harmonic * Math.cos(2 * phase + 1));
  };
}
