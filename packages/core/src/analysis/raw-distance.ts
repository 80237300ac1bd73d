import { distanceM } from '../geo.ts';
import type { Recording } from '../recording/recording.ts';

/** The length of the cleaned track, on and off the foil, without the cost of the full analysis. */
export function rawDistanceM({ points }: Recording): number {
  return points.reduce((sum, point, i) => (i ? sum + distanceM(points[i - 1], point) : 0), 0);
}
