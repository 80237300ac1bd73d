import type { GeoJSON } from 'geojson';
import type { ReactElement, ReactNode } from 'react';
import type { Bounds, Position } from './bounds.ts';

type Ramp = ['interpolate', ['linear'], ['get', string], ...(number | string)[]];

/** A plain colour, or a style expression that Mapbox and MapLibre read alike. */
export type Paint = string | ['case', ['has', string], Ramp, string];

export type MapLayer =
  | { id: string; type: 'line'; color: Paint; width: number; opacity?: number }
  | { id: string; type: 'circle'; color: string; radius: number; strokeColor: string; strokeWidth: number };

/** Later sources and layers draw on top. A map keeps the same ones for life: empty a source to hide it. */
export interface MapSource {
  id: string;
  /** Sent to the map again only when it is another object. */
  data: GeoJSON;
  layers: MapLayer[];
}

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

export interface MapProps {
  /** What the map shows, for screen readers. */
  label: string;
  /** The camera fits these at the start, and again whenever they are another object. */
  bounds: Bounds;
  sources?: MapSource[];
  /** Leaves one finger and the mouse wheel to the screen that scrolls around the map. */
  embedded?: boolean;
  onPress?: (position: Position) => void;
  onViewportChange?: (viewport: Viewport) => void;
  /** Markers. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Position;
  /** The point of the marker that lies on the position. */
  anchor?: 'center' | 'bottom';
  children: ReactElement;
}

/** Room around the fitted bounds, which keeps them clear of the scale bar and the attribution. */
export const FIT_PADDING = { top: 28, right: 28, bottom: 40, left: 28 };
export const FIT_DURATION_MS = 450;
export const MAX_ZOOM = 20;

/** Colours a feature by one of its properties, with the colours spread evenly from `min` to `max`. */
export function colorBy(
  property: string,
  { min, max, colors }: { min: number; max: number; colors: readonly string[] },
  withoutValue: string,
): Paint {
  const stops = colors.flatMap((color, index) => [min + ((max - min) * index) / (colors.length - 1), color]);
  return ['case', ['has', property], ['interpolate', ['linear'], ['get', property], ...stops], withoutValue];
}
