import { analyseFile } from './analyse-file.ts';

const SCREEN_TRANSITION_MS = 400;

/** The analysis is part of the app's bundle, so there is nothing to fetch. */
export function prepareAnalyser() {}

/** Scrolling runs on the UI thread and goes on meanwhile. The screen is left to open first. */
export async function analyseInBackground(...input: Parameters<typeof analyseFile>) {
  await new Promise<void>((resolve) => setTimeout(resolve, SCREEN_TRANSITION_MS));
  return analyseFile(...input);
}
