import type { SessionSummary } from '@pumpfoil/core/api/sessions';
import { offsetFrom } from '@pumpfoil/core/geo';
import { extent } from 'd3-array';
import type { Format, Quantity } from '../../../i18n/format.ts';
import { headlineOf, quantityOf } from '../figures/figures.ts';
import { t as figureLabel } from '../figures/strings.ts';
import { colorScaleOf } from '../ride/color-scale.ts';
import type { Ride } from '../ride/ride.ts';
import { fixesIn } from '../ride/track-geometry.ts';
import { t } from '../strings.ts';

/** Four by five, which feeds show uncropped. */
export const PICTURE_WIDTH = 1080;
export const PICTURE_HEIGHT = 1350;

export type PicturedSession = Pick<SessionSummary, 'startedAt' | 'timeZone' | 'spotName' | 'simulated'>;

/** All that a shared picture holds: the shape of the runs and a few figures. No position, and no heart rate. */
export interface PictureContent {
  title: string;
  subtitle: string;
  figures: { label: string; quantity: Quantity }[];
  /** In metres from the top left corner of the runs. `pace` is the speed's place on the colour scale, 0 to 1. */
  runs: { x: number; y: number; pace: number }[][];
  widthM: number;
  heightM: number;
}

export function pictureContentOf(
  session: PicturedSession,
  { stats, runs, track }: Ride,
  format: Format,
): PictureContent {
  const { min, max } = colorScaleOf(track, runs, 'speedMs', true) ?? { min: 0, max: 1 };
  const positionAt = (index: number) => ({ lat: track.lat[index], lon: track.lon[index] });
  const fixes = fixesIn(track, runs);
  const offsetAt = (index: number) => offsetFrom(positionAt(fixes[0]), positionAt(index));
  const [west = 0, east = 0] = extent(fixes, (index) => offsetAt(index).eastM);
  const [south = 0, north = 0] = extent(fixes, (index) => offsetAt(index).northM);

  return {
    title: format.date(session.startedAt, session.timeZone),
    subtitle: session.simulated ? t('simulated') : (session.spotName ?? ''),
    figures: headlineOf(stats).flatMap((name) => {
      const quantity = quantityOf(format, stats, name);
      return quantity ? [{ label: figureLabel(name), quantity }] : [];
    }),
    runs: runs.map((run) =>
      fixesIn(track, [run]).map((index) => {
        const { eastM, northM } = offsetAt(index);
        const pace = Math.min(1, Math.max(0, (track.speedMs[index] - min) / (max - min)));
        return { x: eastM - west, y: north - northM, pace };
      }),
    ),
    widthM: east - west,
    heightM: north - south,
  };
}
