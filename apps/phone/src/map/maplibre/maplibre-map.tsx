import 'maplibre-gl/dist/maplibre-gl.css';
import './controls.css';
import { type Map as MapLibre, type MapMouseEvent, Marker, prewarm, setWorkerUrl } from 'maplibre-gl';
import { createContext, use, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { fonts, useTheme } from '../../ui/theme';
import { FIT_DURATION_MS, FIT_PADDING, type MapMarkerProps, type MapProps, type MapSource } from '../description.ts';
import { useBaseStyle } from '../use-base-style';
import { cornersOf, createMap, viewportOf } from './create-map.ts';
import { drawSources } from './draw-sources.ts';

const MapContext = createContext<MapLibre | null>(null);

/** Starts the worker that cuts tracks into tiles, and keeps it from one map to the next. */
export function startWorker(): void {
  setWorkerUrl(`${process.env.EXPO_BASE_URL}/maplibre-gl-worker.mjs`);
  prewarm();
}

export function MapLibreMap(props: MapProps) {
  const { bounds, sources, onPress, onViewportChange, children } = props;
  const { colors } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);

  const create = useEffectEvent((element: HTMLElement) => createMap(element, props));
  const reportViewport = useEffectEvent((moved: MapLibre) => onViewportChange?.(viewportOf(moved)));
  const reportPress = useEffectEvent(({ lngLat, originalEvent, target }: MapMouseEvent) => {
    const onMarker = originalEvent.target !== target.getCanvas();
    if (!onMarker) onPress?.(lngLat.wrap().toArray());
  });

  useEffect(() => {
    if (!container.current) return;
    const created = create(container.current);
    created.on('click', (event) => reportPress(event));
    created.on('moveend', () => reportViewport(created));
    reportViewport(created);
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => {
    map?.fitBounds(cornersOf(bounds), { padding: FIT_PADDING, duration: FIT_DURATION_MS, linear: true });
  }, [map, bounds]);

  useDrawing(map, sources);

  const look = { '--map-text': colors.muted, '--map-ground': colors.ground, '--map-font': fonts.medium };
  return (
    <div ref={container} style={{ ...look, position: 'absolute', inset: 0 }}>
      {map && <MapContext value={map}>{children}</MapContext>}
    </div>
  );
}

/** Keeps the base style and our sources on the map. A new style wipes the sources, so they follow each one. */
function useDrawing(map: MapLibre | null, sources: MapSource[] | undefined): void {
  const style = useBaseStyle();
  const drawn = useRef<MapSource[] | null>(null);

  const draw = useEffectEvent((target: MapLibre) => {
    drawSources(target, sources ?? [], drawn.current ?? []);
    drawn.current = sources ?? [];
  });

  useEffect(() => {
    if (!map) return;
    drawn.current = null;
    const loaded = map.on('style.load', () => draw(map));
    map.setStyle({ ...style, transition: { duration: 0 } }, { diff: false });
    return loaded.unsubscribe;
  }, [map, style]);

  useEffect(() => {
    if (map && sources && drawn.current) draw(map);
  }, [map, sources]);
}

export function MapLibreMarker({ position: [lon, lat], anchor, children }: MapMarkerProps) {
  const map = use(MapContext);
  const marker = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor, subpixelPositioning: true }),
    [anchor],
  );

  useEffect(() => {
    marker.setLngLat([lon, lat]);
  }, [marker, lon, lat]);

  useEffect(() => {
    if (map) marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(children, marker.getElement());
}
