import type { Units } from '@pumpfoil/core/api/user';
import type { Span } from '@pumpfoil/core/recording/recording';
import { speedIn } from '@pumpfoil/core/units';
import { max } from 'd3-array';
import type { Lane } from '../../../chart/layout.ts';
import { trackSamples } from '../../../chart/samples.ts';
import { clipTrack } from './clip-track.ts';
import type { DataColors } from './data-colors.ts';
import { momentAt } from './moment.ts';
import { pumpsOf, type Ride, type RideTrack } from './ride.ts';

const SPEED_HEIGHT = 96;
const HEART_RATE_HEIGHT = 44;
/** More dots than this merge into a line on a phone. */
const MAX_PUMP_DOTS = 400;

interface View {
  span: Span;
  /** The span is one stretch, not the whole session. */
  zoomed: boolean;
  units: Units;
  colors: DataColors;
}

function speedSamples(track: RideTrack, { span, units }: View, ceilingMs = Number.POSITIVE_INFINITY) {
  return trackSamples(
    track,
    track.speedMs.map((speedMs) => speedIn(units, Math.min(speedMs, ceilingMs))),
    span,
  );
}

/** As on the map, runs are in colour and the rest is thin and grey. The drive home is cut off, lest it flatten the runs. */
function sessionSpeedLane({ track, runs }: Ride, view: View): Lane {
  const onFoil = runs.length > 0 ? clipTrack(track, runs) : track;
  return {
    height: SPEED_HEIGHT,
    fromZero: true,
    lines: [
      { samples: speedSamples(track, view, max(onFoil.speedMs)), color: view.colors.offFoil, width: 0.75 },
      { samples: speedSamples(onFoil, view), color: view.colors.speed, width: 1.25, filled: true },
    ],
  };
}

function stretchSpeedLane(ride: Ride, view: View): Lane {
  const { span, units, colors } = view;
  const pumps = pumpsOf(ride, span);
  const dots = (pumps.length > MAX_PUMP_DOTS ? [] : pumps).flatMap((t) => {
    const moment = momentAt(ride.track, t);
    return moment ? [{ t, value: speedIn(units, moment.speedMs) }] : [];
  });
  return {
    height: SPEED_HEIGHT,
    lines: [
      { samples: speedSamples(clipTrack(ride.track, [span]), view), color: colors.speed, width: 2, filled: true },
    ],
    dots: { samples: dots, color: colors.pump },
  };
}

/** Speed, and under it heart rate where there is any. */
export function lanesOf(ride: Ride, view: View): Lane[] {
  const { track } = ride;
  const speed = (view.zoomed ? stretchSpeedLane : sessionSpeedLane)(ride, view);
  const samples = track.hr ? trackSamples(track, track.hr, view.span) : [];
  const heartRate = { height: HEART_RATE_HEIGHT, lines: [{ samples, color: view.colors.heartRate, width: 1.25 }] };
  return samples.some(({ value }) => value !== null) ? [speed, heartRate] : [speed];
}
