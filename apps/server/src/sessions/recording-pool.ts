import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { RECORDING_WORKER } from '../locations.ts';
import type * as tasks from './recording-worker.ts';

type Tasks = typeof tasks;
type RunTask = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
) => Promise<ReturnType<Tasks[Name]>>;

/** One core is left to the request thread. With two threads or more, a hung task never stops the others. */
export const POOL_THREADS = Math.min(Math.max(availableParallelism() - 1, 2), 8);
/** The longest recording takes a few seconds. A task that takes this long has hung, and its thread is ended. */
export const TASK_TIMEOUT_S = 45;
/** Keeps threads warm through an import, and gives their memory back afterwards. */
const IDLE_THREAD_MS = 60_000;
/** Several times what the largest file needs. A task that wants more loses its thread, not the server its memory. */
const THREAD_HEAP_MB = 1024;

export interface RecordingPool {
  /**
   * Waits for a free thread and lends it to `work`. Load a recording inside `work`, not before: then memory holds one
   * recording per thread, however many requests are waiting.
   */
  withThread<Result>(work: (run: RunTask) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function startRecordingPool(): RecordingPool {
  const threads = new Piscina({
    filename: RECORDING_WORKER,
    minThreads: 1,
    maxThreads: POOL_THREADS,
    idleTimeout: IDLE_THREAD_MS,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_MB },
  });
  const limit = pLimit(POOL_THREADS);
  const run: RunTask = (name, input) =>
    threads.run(input, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_S * 1000) });
  return { withThread: (work) => limit(work, run), close: () => threads.destroy() };
}
