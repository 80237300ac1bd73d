import { bisectRight } from 'd3-array';
import type { Position } from '../../../map/bounds.ts';
import type { RideTrack } from './ride.ts';

/** Where the rider was at one time, and what the watch measured there. */
export interface Moment {
  position: Position;
  speedMs: number;
  hr: number | null;
  pumpHz: number | null;
}

/** Between two fixes, position and speed glide from one to the next. In a gap of the track there is no moment. */
export function momentAt(track: RideTrack, t: number): Moment | null {
  const before = bisectRight(track.t, t) - 1;
  if (before < 0) return null;
  const after = track.t[before] === t ? before : before + 1;
  if (after === track.t.length || (after > before && track.breaks.includes(after))) return null;

  const share = after === before ? 0 : (t - track.t[before]) / (track.t[after] - track.t[before]);
  const between = (column: number[]) => column[before] + share * (column[after] - column[before]);
  const nearest = share < 0.5 ? before : after;
  return {
    position: [between(track.lon), between(track.lat)],
    speedMs: between(track.speedMs),
    hr: track.hr?.[nearest] ?? null,
    pumpHz: track.pumpHz[nearest],
  };
}
