import type { AccelBlock } from '../../recording/recording.ts';

/** A block's rate is a whole number, so it is kept short enough for the rounding not to add up. */
const MAX_BLOCK_MS = 2000;
/** Slower than 5 Hz shows no pump. */
const MAX_STEP_MS = 200;
/** A step that is off the block's mean by this share is a gap or a change of rate. */
const STEP_TOLERANCE = 0.5;
const MAX_MILLI_G = 0x7fff;

const clamp = (milliG: number) => Math.max(-MAX_MILLI_G, Math.min(MAX_MILLI_G, Math.round(milliG)));

/** Gathers samples, each with a time of its own, into evenly spaced blocks. */
export class AccelBlocks {
  private readonly blocks: AccelBlock[];
  private samplesMg: number[] = [];
  private firstTime = 0;
  private lastTime = 0;

  constructor(into: AccelBlock[]) {
    this.blocks = into;
  }

  add(time: number, xMg: number, yMg: number, zMg: number): void {
    if (!this.continuesAt(time)) {
      this.flush();
      this.firstTime = time;
    }
    this.lastTime = time;
    this.samplesMg.push(clamp(xMg), clamp(yMg), clamp(zMg));
  }

  flush(): void {
    const stepMs = this.meanStepMs();
    if (stepMs !== undefined) {
      const samplesMg = new Int16Array(this.samplesMg);
      this.blocks.push({ tStart: Math.round(this.firstTime), rateHz: Math.round(1000 / stepMs), samplesMg });
    }
    this.samplesMg = [];
  }

  private meanStepMs(): number | undefined {
    const steps = this.samplesMg.length / 3 - 1;
    return steps > 0 ? (this.lastTime - this.firstTime) / steps : undefined;
  }

  private continuesAt(time: number): boolean {
    const stepMs = time - this.lastTime;
    const meanMs = this.meanStepMs() ?? stepMs;
    const isEven = stepMs >= 1 && stepMs <= MAX_STEP_MS && Math.abs(stepMs - meanMs) <= meanMs * STEP_TOLERANCE;
    return isEven && time - this.firstTime < MAX_BLOCK_MS;
  }
}
