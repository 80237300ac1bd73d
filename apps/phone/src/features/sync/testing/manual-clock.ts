import type { Clock } from '../clock.ts';

/** Lets everything run that waits only for other promises. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

export function manualClock(startedAt: string) {
  let now = Date.parse(startedAt);
  const timers = new Set<{ at: number; run(): void }>();
  const clock: Clock = {
    now: () => now,
    after(delayMs, run) {
      const timer = { at: now + delayMs, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  /** Runs each timer at its time. */
  async function advance(ms: number) {
    const end = now + ms;
    for (;;) {
      await settle();
      const [next] = [...timers].filter((timer) => timer.at <= end).sort((a, b) => a.at - b.at);
      if (!next) break;
      timers.delete(next);
      now = Math.max(now, next.at);
      next.run();
    }
    now = end;
  }

  /** Moves the time without running timers, as for a suspended app. */
  function jump(ms: number) {
    now += ms;
  }

  return { ...clock, advance, jump };
}
