import type { SessionSummary } from '@pumpfoil/core/api/sessions';
import { offsetFrom } from '@pumpfoil/core/geo';
import { extent } from 'd3-array';
import type { Format, Quantity } from '../../../i18n/format.ts';
import { headlineOf, quantityOf } from '../figures/figures.ts';
import { t as figureLabel } from '../figures/strings.ts';
import { clipTrack } from '../ride/clip-track.ts';
import { colorScaleOf } from '../ride/color-scale.ts';
import type { Ride } from '../ride/ride.ts';
import { segmentEndsOf } from '../ride/track-geometry.ts';
import { t } from '../strings.ts';

/** Four by five, which feeds show uncropped. */
export const PICTURE_WIDTH = 1080;
export const PICTURE_HEIGHT = 1350;

export type PicturedSession = Pick<SessionSummary, 'startedAt' | 'timeZone' | 'spotName' | 'simulated'>;

/** In metres from the top left corner of the runs. */
type Point = { x: number; y: number };

/** All that a shared picture holds: the shape of the runs and a few figures. No position, and no heart rate. */
export interface PictureContent {
  title: string;
  subtitle: string;
  figures: { label: string; quantity: Quantity }[];
  /** `pace` is the speed's place on the colour scale, from 0 to 1. */
  segments: { from: Point; to: Point; pace: number }[];
  runCount: number;
  widthM: number;
  heightM: number;
}

export function pictureContentOf(
  session: PicturedSession,
  { stats, runs, track }: Ride,
  format: Format,
): PictureContent {
  const onFoil = clipTrack(track, runs);
  const { min, max } = colorScaleOf(onFoil, 'speedMs', true) ?? { min: 0, max: 1 };
  const positions = onFoil.lat.map((lat, index) => ({ lat, lon: onFoil.lon[index] }));
  const offsets = positions.map((position) => offsetFrom(positions[0], position));
  const [west = 0, east = 0] = extent(offsets, ({ eastM }) => eastM);
  const [south = 0, north = 0] = extent(offsets, ({ northM }) => northM);
  const points = offsets.map(({ eastM, northM }) => ({ x: eastM - west, y: north - northM }));

  return {
    title: format.date(session.startedAt, session.timeZone),
    subtitle: session.simulated ? t('simulated') : (session.spotName ?? ''),
    figures: headlineOf(stats).flatMap((name) => {
      const quantity = quantityOf(format, stats, name);
      return quantity ? [{ label: figureLabel(name), quantity }] : [];
    }),
    segments: segmentEndsOf(onFoil).map((index) => ({
      from: points[index - 1],
      to: points[index],
      pace: Math.min(1, Math.max(0, (onFoil.speedMs[index] - min) / (max - min))),
    })),
    runCount: runs.length,
    widthM: east - west,
    heightM: north - south,
  };
}
