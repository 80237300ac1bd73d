import type { Span } from '@pumpfoil/core/recording/recording';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MapMarker } from '../../../map/engine';
import { MapView } from '../../../map/map-view';
import { Bleed } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { makeStyles, space, useTheme } from '../../../ui/theme';
import { ColorLegend } from './color-legend';
import { colorScaleOf } from './color-scale.ts';
import { useCursor } from './cursor';
import { momentAt } from './moment.ts';
import { COLOR_MODES, type ColorMode, type Ride, type RideTrack } from './ride.ts';
import { t } from './strings.ts';
import { boundsOf, wholeSpanOf } from './track-geometry.ts';
import { useTrackSources } from './use-track-sources.ts';

/** The map leaves room for the chart below it, since a drag on one moves a marker on the other. */
const heightIn = (windowHeight: number) => Math.round(Math.min(400, Math.max(200, windowHeight * 0.36)));

interface TrackMapProps {
  ride: Ride;
  selected: Span | undefined;
  /** The span that the chart shows. */
  charted: Span;
}

/** The track, fitted to the runs or to the selected stretch, with its choice of colour and its legend. */
export function TrackMap({ ride, selected, charted }: TrackMapProps) {
  const styles = useStyles();
  const { dark } = useTheme();
  const window = useWindowDimensions();
  const [mode, setMode] = useState<ColorMode>('speedMs');
  const { track, runs } = ride;

  const colored = useMemo(() => {
    if (selected) return [selected];
    return runs.length > 0 ? runs : [wholeSpanOf(track)];
  }, [selected, runs, track]);
  const bounds = useMemo(() => boundsOf(track, colored), [track, colored]);
  const scales = useMemo(() => {
    const scaleOf = (column: ColorMode) => colorScaleOf(track, colored, column, dark);
    return { speedMs: scaleOf('speedMs'), hr: scaleOf('hr'), pumpHz: scaleOf('pumpHz') };
  }, [track, colored, dark]);
  const sources = useTrackSources({ ride, colored, selected, scales, mode });
  const modes = COLOR_MODES.filter((column) => track[column]).map((value) => ({ value, label: t(value) }));

  return (
    <View style={styles.block}>
      <Bleed>
        <MapView embedded label={t('map')} height={heightIn(window.height)} bounds={bounds} sources={sources}>
          <CursorMarker track={track} span={charted} />
        </MapView>
      </Bleed>
      <ColorLegend mode={mode} scale={scales[mode]} />
      <Segmented<ColorMode> label={t('colorBy')} options={modes} value={mode} onChange={setMode} />
    </View>
  );
}

function CursorMarker({ track, span }: { track: RideTrack; span: Span }) {
  const styles = useStyles();
  const cursor = useCursor(span);
  const moment = cursor === null ? null : momentAt(track, cursor);
  return (
    moment && (
      <MapMarker position={moment.position}>
        <View testID="track-marker" style={styles.marker} />
      </MapMarker>
    )
  );
}

const useStyles = makeStyles((colors) => ({
  block: { gap: space.sm },
  marker: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 4,
    borderColor: colors.ink,
    backgroundColor: colors.ground,
  },
}));
