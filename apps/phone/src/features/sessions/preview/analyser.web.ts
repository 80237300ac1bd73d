import { type Remote, wrap } from 'comlink';
import type { analyseFile } from './analyse-file.ts';

let worker: { analyse: Remote<typeof analyseFile>; failed: Promise<never> } | undefined;

/** Fetches and starts the worker, which must happen while there is still a network. */
export function prepareAnalyser() {
  if (worker) return worker;
  const thread = new Worker(new URL('./analyser.worker', window.location.href));
  const failed = new Promise<never>((_, reject) => {
    thread.onerror = () => reject(new Error('The analysis could not be loaded.'));
  });
  failed.catch(() => {
    worker = undefined;
  });
  worker = { analyse: wrap(thread), failed };
  return worker;
}

export function analyseInBackground(...input: Parameters<typeof analyseFile>) {
  const { analyse, failed } = prepareAnalyser();
  return Promise.race([analyse(...input), failed]);
}
