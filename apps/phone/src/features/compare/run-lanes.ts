import type { Units } from '@pumpfoil/core/api/user';
import { speedIn } from '@pumpfoil/core/units';
import type { Lane } from '../../chart/layout.ts';
import { trackSamples } from '../../chart/samples.ts';
import { clipTrack } from '../session-detail/ride/clip-track.ts';
import type { RideTrack } from '../session-detail/ride/ride.ts';
import type { ChosenRun } from './run-choice.ts';

const SPEED_HEIGHT = 144;
const CADENCE_HEIGHT = 64;

/** Speed, and under it pumps a minute where a run has any. Each run's time counts from its own start. */
export function runLanes(runs: ChosenRun[], colors: string[], units: Units): Lane[] {
  const lane = (height: number, valuesOf: (track: RideTrack) => (number | null)[]): Lane => ({
    height,
    lines: runs.map(({ run, track }, index) => {
      const clipped = clipTrack(track, [run]);
      const samples = trackSamples(clipped, valuesOf(clipped), run);
      return { samples: samples.map(({ t, value }) => ({ t: t - run.startT, value })), color: colors[index], width: 2 };
    }),
  });
  const speed = lane(SPEED_HEIGHT, (track) => track.speedMs.map((speedMs) => speedIn(units, speedMs)));
  const cadence = lane(CADENCE_HEIGHT, (track) => track.pumpHz.map((hz) => hz && hz * 60));
  return runs.some(({ run }) => run.pumpCount) ? [speed, cadence] : [speed];
}
