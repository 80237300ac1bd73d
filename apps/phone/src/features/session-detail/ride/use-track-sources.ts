import type { Span } from '@pumpfoil/core/recording/recording';
import { useMemo } from 'react';
import { colorBy, type MapSource } from '../../../map/description.ts';
import { clipTrack } from './clip-track.ts';
import type { ColorScale } from './color-scale.ts';
import { useDataColors } from './data-colors.ts';
import { COLOR_MODES, type ColorMode, glidesOf, pumpsOf, type Ride, type RideTrack } from './ride.ts';
import { linesOf, pointsOf, segmentsOf } from './track-geometry.ts';

interface TrackView {
  ride: Ride;
  /** The part of the track that is in colour. */
  colored: RideTrack;
  /** The stretch whose pumps and glides show. */
  selected: Span | undefined;
  scales: Record<ColorMode, ColorScale | null>;
  mode: ColorMode;
}

/** Runs lie on top of each other, so the more there are, the thinner they are drawn. */
const lineWidthFor = (runCount: number) => (runCount > 30 ? 2 : runCount > 8 ? 3 : 4);
const SELECTED_LINE_WIDTH = 8;

export function useTrackSources({ ride, colored, selected, scales, mode }: TrackView): MapSource[] {
  const colors = useDataColors();
  const { track } = ride;
  const whole = useMemo(() => linesOf(track), [track]);
  const casing = useMemo(() => linesOf(colored), [colored]);
  const segments = useMemo(() => segmentsOf(colored), [colored]);
  const glides = useMemo(
    () => linesOf(clipTrack(ride.track, selected ? glidesOf(ride, selected) : [])),
    [ride, selected],
  );
  const pumps = useMemo(() => pointsOf(ride.track, selected ? pumpsOf(ride, selected) : []), [ride, selected]);

  const width = selected ? SELECTED_LINE_WIDTH : lineWidthFor(ride.runs.length);
  return [
    {
      id: 'track',
      data: whole,
      layers: [{ id: 'off-foil', type: 'line', color: colors.offFoil, width: 1, opacity: selected ? 0.4 : 1 }],
    },
    { id: 'glides', data: glides, layers: [{ id: 'glides', type: 'line', color: colors.glideShade, width: 22 }] },
    { id: 'casing', data: casing, layers: [{ id: 'casing', type: 'line', color: colors.casing, width: width + 2 }] },
    {
      id: 'segments',
      data: segments,
      // A layer for each mode, of which one is opaque: a switch then takes one frame, where a new colour expression
      // would have the map build its tiles again.
      layers: COLOR_MODES.map((id) => ({
        id,
        type: 'line',
        color: scales[id] ? colorBy(id, scales[id], colors.withoutValue) : colors.withoutValue,
        width,
        opacity: id === mode ? 1 : 0,
      })),
    },
    {
      id: 'pumps',
      data: pumps,
      layers: [
        { id: 'pumps', type: 'circle', color: colors.pump, radius: 1.7, strokeColor: colors.casing, strokeWidth: 0.7 },
      ],
    },
  ];
}
