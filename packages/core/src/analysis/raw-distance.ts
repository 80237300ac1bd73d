import type { Header } from '../recording/recording.ts';
import { cleanTrack } from './gps/clean-track.ts';
import { THRESHOLDS } from './thresholds.ts';

/** The length of the cleaned track, on and off the foil, without the cost of the full analysis. */
export const rawDistanceM = (recording: Header, thresholds = THRESHOLDS): number =>
  cleanTrack(recording, thresholds).lengthM;
