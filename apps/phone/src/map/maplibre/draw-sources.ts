import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import type { MapLayer, MapSource } from '../description.ts';

/** Our ids must not meet those of the base style. */
const own = (id: string) => `pumpfoil-${id}`;

function addSource(map: MapLibre, { id, data, layers }: MapSource): void {
  const source = own(id);
  // Any tolerance drops the short segments of a track from a map that is zoomed out.
  map.addSource(source, { type: 'geojson', data, tolerance: 0 });
  for (const layer of layers) {
    const placed = { id: own(layer.id), source };
    if (layer.type === 'circle') map.addLayer({ ...placed, type: 'circle' });
    else map.addLayer({ ...placed, type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } });
  }
}

/** MapLibre ignores a value that has not changed. */
function paint(map: MapLibre, layer: MapLayer): void {
  const id = own(layer.id);
  if (layer.type === 'line') {
    map.setPaintProperty(id, 'line-color', layer.color);
    map.setPaintProperty(id, 'line-width', layer.width);
    map.setPaintProperty(id, 'line-opacity', layer.opacity ?? 1);
  } else {
    map.setPaintProperty(id, 'circle-color', layer.color);
    map.setPaintProperty(id, 'circle-radius', layer.radius);
    map.setPaintProperty(id, 'circle-stroke-color', layer.strokeColor);
    map.setPaintProperty(id, 'circle-stroke-width', layer.strokeWidth);
  }
}

/** Brings the map from the sources that it has `drawn` to the new ones, sending only the data that changed. */
export function drawSources(map: MapLibre, sources: MapSource[], drawn: MapSource[]): void {
  sources.forEach((source, index) => {
    const onMap = map.getSource<GeoJSONSource>(own(source.id));
    if (!onMap) addSource(map, source);
    else if (source.data !== drawn[index]?.data) void onMap.setData(source.data);
    for (const layer of source.layers) paint(map, layer);
  });
}
