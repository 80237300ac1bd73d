import type { Offset } from '../geo.ts';
import type { Random } from './random.ts';

/** Riders stay within a swim of the dock, and ride longer runs as laps. */
const MAX_LAP_M = 420;
const MARKS_PER_LAP = 12;

/** The marks that a rider steers by, for about `lengthM` in loops that leave the dock and come back to it. */
export function planCourse(random: Random, lengthM: number, offshoreRad: number): Offset[] {
  const laps = Math.ceil(lengthM / MAX_LAP_M);
  const side = random.chance(0.7) ? 1 : -1;
  return Array.from({ length: laps }, () => planLap(random, lengthM / laps, offshoreRad, side)).flat();
}

/** A teardrop with its tip at the dock. */
function planLap(random: Random, lengthM: number, offshoreRad: number, side: number): Offset[] {
  const axisRad = offshoreRad + random.between(-0.6, 0.6);
  const width = random.between(0.22, 0.42);
  const bend = random.between(-0.25, 0.25);
  const reachM = lengthM / (1.85 + 2.6 * width);
  return Array.from({ length: MARKS_PER_LAP }, (_, mark) => {
    const turn = (2 * Math.PI * (mark + 1)) / MARKS_PER_LAP;
    const out = (1 - Math.cos(turn)) / 2;
    const across = side * width * Math.sin(turn) * (0.55 + 0.75 * out) + bend * out * out;
    return {
      eastM: reachM * (out * Math.sin(axisRad) + across * Math.cos(axisRad)),
      northM: reachM * (out * Math.cos(axisRad) - across * Math.sin(axisRad)),
    };
  });
}
