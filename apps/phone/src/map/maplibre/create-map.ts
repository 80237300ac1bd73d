import { type LngLatBoundsLike, Map as MapLibre, ScaleControl } from 'maplibre-gl';
import type { Bounds } from '../bounds.ts';
import { FIT_PADDING, MAX_ZOOM, type MapProps, type Viewport } from '../description.ts';
import { t } from '../strings.ts';

export const cornersOf = ({ west, south, east, north }: Bounds): LngLatBoundsLike => [west, south, east, north];

export function viewportOf(map: MapLibre): Viewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return { bounds: { west, south, east, north }, zoom: map.getZoom() };
}

/** A flat map with north up and no style yet. Throws where there is no WebGL. */
export function createMap(container: HTMLElement, { label, bounds, embedded }: MapProps): MapLibre {
  const map = new MapLibre({
    container,
    bounds: cornersOf(bounds),
    fitBoundsOptions: { padding: FIT_PADDING },
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    cooperativeGestures: embedded === true,
    attributionControl: { compact: false },
    locale: {
      'Map.Title': label,
      'AttributionControl.ToggleAttribution': t('attribution'),
      'CooperativeGesturesHandler.MobileHelpText': t('twoFingers'),
      'CooperativeGesturesHandler.WindowsHelpText': t('scrollToZoom', { key: t('controlKey') }),
      'CooperativeGesturesHandler.MacHelpText': t('scrollToZoom', { key: '⌘' }),
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new ScaleControl({ maxWidth: 80 }), 'top-left');
  return map;
}
