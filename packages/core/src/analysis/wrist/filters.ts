/** Second-order Butterworth sections, run forward and then backward so that no peak moves in time. */

interface Biquad {
  /** In cycles per sample. */
  cutoff: number;
  b0: number;
  b1: number;
  a1: number;
  a2: number;
}

/** `cutoff` is in cycles per sample. Both of these work in place. */
export const lowPass = (signal: Float32Array, cutoff: number): void => filter(signal, butterworth(cutoff, 'low'));
export const highPass = (signal: Float32Array, cutoff: number): void => filter(signal, butterworth(cutoff, 'high'));

function butterworth(cutoff: number, passes: 'low' | 'high'): Biquad {
  const k = Math.tan(Math.PI * cutoff);
  const scale = 1 / (1 + Math.SQRT2 * k + k * k);
  const b0 = passes === 'low' ? k * k * scale : scale;
  return {
    cutoff,
    b0,
    b1: passes === 'low' ? 2 * b0 : -2 * b0,
    a1: 2 * (k * k - 1) * scale,
    a2: (1 - Math.SQRT2 * k + k * k) * scale,
  };
}

function filter(signal: Float32Array, biquad: Biquad): void {
  pass(signal, biquad, 0, 1);
  pass(signal, biquad, signal.length - 1, -1);
}

/** Starts as if the signal had always been at the mean of its first half cycle, which avoids a swing at the edge. */
function pass(signal: Float32Array, { cutoff, b0, b1, a1, a2 }: Biquad, start: number, step: number): void {
  const settling = Math.min(Math.ceil(0.5 / cutoff), signal.length);
  let level = 0;
  for (let n = 0; n < settling; n++) level += signal[start + n * step] / settling;
  const settled = (level * (2 * b0 + b1)) / (1 + a1 + a2);
  let delayed1 = settled - b0 * level;
  let delayed2 = b0 * level - a2 * settled;
  for (let left = signal.length, i = start; left > 0; left--, i += step) {
    const input = signal[i];
    const output = b0 * input + delayed1;
    delayed1 = b1 * input + delayed2 - a1 * output;
    delayed2 = b0 * input - a2 * output;
    signal[i] = output;
  }
}
