import type { Span } from '@pumpfoil/core/recording/recording';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { boundsAround } from '../../../map/bounds.ts';
import { MapMarker } from '../../../map/engine';
import { MapView } from '../../../map/map-view';
import { IconButton } from '../../../ui/icon-button';
import { Bleed } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { makeStyles, space, useTheme } from '../../../ui/theme';
import { clipTrack } from './clip-track.ts';
import { ColorLegend } from './color-legend';
import { colorScaleOf } from './color-scale.ts';
import { useCursor } from './cursor';
import { momentAt } from './moment.ts';
import { COLOR_MODES, type ColorMode, type Ride, type RideTrack } from './ride.ts';
import { t } from './strings.ts';
import { positionsOf } from './track-geometry.ts';
import { useTrackSources } from './use-track-sources.ts';

/** The map leaves room for the chart below it, since a drag on one moves a marker on the other. */
const heightIn = (windowHeight: number) => Math.round(Math.min(400, Math.max(200, windowHeight * 0.36)));
/** The enlarged map takes every touch, so it leaves a strip of the screen to scroll by. */
const ENLARGED_SHARE = 0.7;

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
  const [enlarged, setEnlarged] = useState(false);
  const [available, setAvailable] = useState(true);
  const { track, runs } = ride;

  const colored = useMemo(() => {
    if (selected) return clipTrack(track, [selected]);
    return runs.length > 0 ? clipTrack(track, runs) : track;
  }, [selected, runs, track]);
  const bounds = useMemo(() => boundsAround(positionsOf(colored)), [colored]);
  const scales = useMemo(() => {
    const scaleOf = (column: ColorMode) => colorScaleOf(colored, column, dark);
    return { speedMs: scaleOf('speedMs'), hr: scaleOf('hr'), pumpHz: scaleOf('pumpHz') };
  }, [colored, dark]);
  const sources = useTrackSources({ ride, colored, selected, scales, mode });
  const modes = COLOR_MODES.filter((column) => track[column]).map((value) => ({ value, label: t(value) }));

  return (
    <View style={styles.block}>
      <Bleed>
        <MapView
          key={String(enlarged)}
          embedded={!enlarged}
          label={t('map')}
          height={enlarged ? window.height * ENLARGED_SHARE : heightIn(window.height)}
          bounds={bounds}
          sources={sources}
          onUnavailable={() => setAvailable(false)}
        >
          <CursorMarker track={track} span={charted} />
        </MapView>
        {available && (
          <View style={styles.corner}>
            <IconButton
              icon={enlarged ? Minimize2 : Maximize2}
              label={t(enlarged ? 'shrinkMap' : 'enlargeMap')}
              onPress={() => setEnlarged(!enlarged)}
            />
          </View>
        )}
      </Bleed>
      {available && <ColorLegend mode={mode} scale={scales[mode]} />}
      {available && <Segmented<ColorMode> label={t('colorBy')} options={modes} value={mode} onChange={setMode} />}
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
  corner: { position: 'absolute', top: 0, right: space.xs },
  marker: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 4,
    borderColor: colors.ink,
    backgroundColor: colors.ground,
  },
}));
