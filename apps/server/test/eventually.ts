import { setTimeout } from 'node:timers/promises';

/** Repeats `check` until it stops throwing and gives its result. After `timeoutMs` it fails with the last error. */
export async function eventually<Result>(check: () => Result | Promise<Result>, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(50);
    }
  }
}
