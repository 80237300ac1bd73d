import {
  Camera,
  CircleLayer,
  LineLayer,
  type MapState,
  MapView,
  MarkerView,
  ShapeSource,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  FIT_DURATION_MS,
  FIT_PADDING,
  MAX_ZOOM,
  type MapLayer,
  type MapMarkerProps,
  type MapProps,
  type Viewport,
} from './description.ts';
import { useBaseStyle } from './use-base-style';

const PADDING = {
  paddingTop: FIT_PADDING.top,
  paddingRight: FIT_PADDING.right,
  paddingBottom: FIT_PADDING.bottom,
  paddingLeft: FIT_PADDING.left,
};

export function MapEngine({ label, bounds, sources = [], embedded, onPress, onViewportChange, children }: MapProps) {
  const started = useMapbox();
  const style = useBaseStyle();
  const styleJson = useMemo(() => JSON.stringify(style), [style]);
  const fit = useMemo(
    () => ({ bounds: { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] }, padding: PADDING }),
    [bounds],
  );
  const [opening] = useState(fit);
  const atOnce = useReducedMotion() || fit === opening;
  if (!started) return null;

  return (
    <MapView
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!embedded}
      requestDisallowInterceptTouchEvent={!embedded}
      scaleBarPosition={{ top: 8, left: 8 }}
      onPress={({ geometry }) => onPress?.([geometry.coordinates[0], geometry.coordinates[1]])}
      onMapIdle={(state) => onViewportChange?.(viewportOf(state))}
    >
      <Camera
        {...fit}
        defaultSettings={opening}
        maxZoomLevel={MAX_ZOOM}
        animationDuration={atOnce ? 0 : FIT_DURATION_MS}
      />
      {sources.map(({ id, data, layers }) => (
        <ShapeSource key={id} id={id} shape={data} tolerance={0}>
          {layers.map(layerElement)}
        </ShapeSource>
      ))}
      {children}
    </MapView>
  );
}

/** On the phone, the map's code is part of the app. */
export const PreloadMap = () => null;

export function MapMarker({ position, anchor, children }: MapMarkerProps) {
  return (
    <MarkerView coordinate={position} anchor={{ x: 0.5, y: anchor === 'bottom' ? 1 : 0.5 }} allowOverlap>
      {children}
    </MarkerView>
  );
}

/** Mapbox must have its token before the first map is made. A failure goes to the error boundary. */
function useMapbox(): boolean {
  const [state, setState] = useState<'starting' | 'started' | 'failed'>('starting');
  useEffect(() => {
    startMapbox().then(
      () => setState('started'),
      () => setState('failed'),
    );
  }, []);
  if (state === 'failed') throw new Error('Mapbox could not start.');
  return state === 'started';
}

async function startMapbox(): Promise<void> {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) throw new Error('This build has no EXPO_PUBLIC_MAPBOX_TOKEN.');
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

function layerElement(layer: MapLayer) {
  return layer.type === 'line' ? (
    <LineLayer
      key={layer.id}
      id={layer.id}
      style={{
        lineColor: layer.color,
        lineWidth: layer.width,
        lineOpacity: layer.opacity ?? 1,
        lineCap: 'round',
        lineJoin: 'round',
      }}
    />
  ) : (
    <CircleLayer
      key={layer.id}
      id={layer.id}
      style={{
        circleColor: layer.color,
        circleRadius: layer.radius,
        circleStrokeColor: layer.strokeColor,
        circleStrokeWidth: layer.strokeWidth,
      }}
    />
  );
}

function viewportOf({ properties: { bounds, zoom } }: MapState): Viewport {
  const [west, south] = bounds.sw;
  const [east, north] = bounds.ne;
  return { bounds: { west, south, east, north }, zoom };
}
