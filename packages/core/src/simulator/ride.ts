import type { Offset } from '../geo.ts';
import { planCourse } from './course.ts';
import { type Activity, type Moment, type Motion, STEP_MS, STEP_S } from './motion.ts';
import type { Random } from './random.ts';
import type { Rider } from './rider.ts';

const DOCK: Offset = { eastM: 0, northM: 0 };
/** A foil flies from about this speed. */
const FLYING_SPEED_MS = 2.25;
const TOUCHDOWN_SPEED_MS = 2;
const SWIM_SPEED_MS = 0.8;
const MAX_TURN_RAD_PER_S = 0.55;
/** A rider turns toward the next mark when this close to one. */
const MARK_REACHED_M = 9;
const MIN_RUN_S = 8;
/** The last run ends this long before the recording does. */
const WIND_DOWN_S = 12;

/** Plays one session through, a start at a time: rest, jump, pump a loop or fall, swim back. */
export class Ride {
  readonly #motion: Motion = { moments: [], strokes: [], runs: [], glides: [], failedStartTimes: [] };
  readonly #random: Random;
  readonly #rider: Rider;
  readonly #offshoreRad: number;
  #now: Moment;
  #marks: Offset[] = [];

  constructor(random: Random, rider: Rider, offshoreRad: number) {
    this.#random = random;
    this.#rider = rider;
    this.#offshoreRad = offshoreRad;
    this.#now = { ...DOCK, activity: 'rest', speedMs: 0, headingRad: offshoreRad };
  }

  play(durationS: number): Motion {
    const leftS = () => durationS - WIND_DOWN_S - this.#t / 1000;
    this.#hold('rest', Math.min(this.#random.between(8, 16), durationS / 5), 0, 0.3);
    while (leftS() > MIN_RUN_S) {
      // Every session has a run, so the first start works.
      const works = this.#motion.runs.length === 0 || this.#random.chance(this.#rider.startSuccessRate);
      const runS = Math.max(MIN_RUN_S, this.#rider.typicalRunS * Math.exp(this.#random.noise(0.45)));
      if (works) this.#run(runS, leftS());
      else this.#failStart();
      this.#swimBack();
      this.#hold('rest', this.#random.between(15, 40) + (works ? 0.3 * runS : 0), 0, 0.3);
    }
    this.#hold('rest', leftS() + WIND_DOWN_S + 1, 0, 0.3);
    return this.#motion;
  }

  get #t(): number {
    return this.#motion.moments.length * STEP_MS;
  }

  #jump(speedMs: number): void {
    this.#now = { ...this.#now, headingRad: this.#offshoreRad + this.#random.between(-0.5, 0.5) };
    do this.#step('jump', speedMs, 1.6);
    while (this.#now.speedMs < Math.min(FLYING_SPEED_MS, 0.6 * speedMs));
  }

  #failStart(): void {
    this.#motion.failedStartTimes.push(this.#t);
    this.#marks = [];
    const speedMs = this.#random.between(2.4, 3.4);
    this.#jump(speedMs);
    this.#hold('touchdown', this.#random.between(0.8, 1.8), speedMs, 0.8);
    this.#hold('fall', 3, 0, 0.5);
  }

  #run(plannedS: number, leftS: number): void {
    const { cruiseMs, fallRate } = this.#rider;
    const paceMs = cruiseMs * (1 + this.#random.noise(0.04));
    this.#marks = planCourse(this.#random, plannedS * paceMs, this.#offshoreRad);
    this.#jump(paceMs + 1);
    const startT = this.#t;
    const lastsS = plannedS * (this.#random.chance(fallRate) ? this.#random.between(0.7, 0.95) : 1.3);
    const endT = startT + 1000 * Math.min(leftS, Math.max(MIN_RUN_S, lastsS));
    const goesOn = (forS: number) =>
      this.#t + 1000 * forS < endT && (this.#marks.length > 0 || this.#t < startT + 6000);
    while (goesOn(0)) {
      const untilT = this.#t + 1000 * this.#random.between(6, 26);
      const effortMs = paceMs * (1 + this.#random.noise(0.07));
      while (this.#t < untilT && goesOn(0)) this.#stroke(this.#t < startT + 3000 ? paceMs + 1 : effortMs);
      if (goesOn(8) && this.#marks.length > 2) this.#interrupt();
    }
    do this.#step('fall', 0, 0.7);
    while (this.#now.speedMs >= FLYING_SPEED_MS);
    const flown = this.#motion.moments.slice(startT / STEP_MS);
    this.#motion.runs.push({ startT, endT: this.#t, distM: flown.reduce((sum, at) => sum + at.speedMs * STEP_S, 0) });
    this.#hold('fall', 2.5, 0, 0.6);
  }

  /** Between bouts of pumping a rider may rest in a glide, or brush the water and recover. */
  #interrupt(): void {
    if (this.#random.chance(0.55)) {
      const startT = this.#t;
      this.#hold('glide', this.#random.between(2.4, 4.5), FLYING_SPEED_MS, 6);
      this.#motion.glides.push({ startT, endT: this.#t });
    } else if (this.#random.chance(0.2)) {
      for (let strokes = 0; strokes < 4; strokes++) this.#stroke(TOUCHDOWN_SPEED_MS, 0.6);
    }
  }

  #stroke(towardMs: number, lagS = 2): void {
    const { cadenceHz, strokeG, weakStrokeShare } = this.#rider;
    const previous = this.#motion.strokes.at(-1);
    const startT = previous && this.#t - previous.endT < STEP_MS ? previous.endT : this.#t;
    // Riders pump faster as the foil slows.
    const hz = cadenceHz + 0.08 * (this.#rider.cruiseMs - Math.max(3, this.#now.speedMs)) + this.#random.noise(0.05);
    const strength = this.#random.chance(weakStrokeShare) ? 0.25 : 1 + this.#random.noise(0.15);
    const endT = startT + 1000 / hz;
    this.#motion.strokes.push({ startT, endT, peakG: strokeG * strength });
    while (this.#t < endT) this.#step('pump', towardMs, lagS);
  }

  #swimBack(): void {
    while (Math.hypot(this.#now.eastM, this.#now.northM) > 1.5) {
      this.#marks = [];
      this.#now = { ...this.#now, headingRad: this.#bearingTo(DOCK) + 0.3 * Math.sin(this.#t / 7000) };
      this.#step('swim', SWIM_SPEED_MS, 2);
    }
  }

  #hold(activity: Activity, durationS: number, towardMs: number, lagS: number): void {
    for (let step = 0; step < durationS / STEP_S; step++) this.#step(activity, towardMs, lagS);
  }

  /** Speed closes in on `towardMs` with the time constant `lagS`. */
  #step(activity: Activity, towardMs: number, lagS: number): void {
    const speedMs = this.#now.speedMs + ((towardMs - this.#now.speedMs) * STEP_S) / lagS;
    const headingRad = this.#now.headingRad + (speedMs > TOUCHDOWN_SPEED_MS ? this.#steer() * STEP_S : 0);
    const eastM = this.#now.eastM + speedMs * STEP_S * Math.sin(headingRad);
    const northM = this.#now.northM + speedMs * STEP_S * Math.cos(headingRad);
    this.#now = { activity, speedMs, headingRad, eastM, northM };
    this.#motion.moments.push(this.#now);
  }

  /** The rate of turn toward the next mark. */
  #steer(): number {
    const [mark] = this.#marks;
    if (!mark) return 0;
    if (Math.hypot(mark.eastM - this.#now.eastM, mark.northM - this.#now.northM) < MARK_REACHED_M) this.#marks.shift();
    const offRad = this.#bearingTo(mark) - this.#now.headingRad;
    const turn = 0.7 * Math.atan2(Math.sin(offRad), Math.cos(offRad));
    return Math.max(-MAX_TURN_RAD_PER_S, Math.min(MAX_TURN_RAD_PER_S, turn));
  }

  #bearingTo({ eastM, northM }: Offset): number {
    return Math.atan2(eastM - this.#now.eastM, northM - this.#now.northM);
  }
}
