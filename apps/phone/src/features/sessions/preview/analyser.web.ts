import { type Remote, wrap } from 'comlink';
import { analyseFile } from './analyse-file.ts';

let worker: { analyse: Remote<typeof analyseFile>; failed: Promise<unknown> } | undefined;

/** Fetches and starts the worker, which must happen while there is still a network. */
export function prepareAnalyser() {
  if (!worker) {
    const thread = new Worker(new URL('./analyser.worker', window.location.href));
    worker = { analyse: wrap(thread), failed: new Promise((resolve) => thread.addEventListener('error', resolve)) };
  }
  return worker;
}

/** If the network went before the worker had loaded, the page does the work itself. */
export function analyseInBackground(...input: Parameters<typeof analyseFile>) {
  const { analyse, failed } = prepareAnalyser();
  return Promise.race([analyse(...input), failed.then(() => analyseFile(...input))]);
}
