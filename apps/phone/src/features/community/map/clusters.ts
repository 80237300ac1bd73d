import type { SpotGroup } from '@pumpfoil/core/api/spots';
import Supercluster from 'supercluster';
import type { Position } from '../../../map/bounds.ts';
import { MAX_ZOOM } from '../../../map/description.ts';

/** Markers closer than this would cover each other. */
const RADIUS_PT = 64;

export interface Cluster extends SpotGroup {
  position: Position;
}

function absorb(cluster: SpotGroup, { count, box }: SpotGroup): void {
  cluster.count += count;
  cluster.spot = null;
  cluster.box = {
    west: Math.min(cluster.box.west, box.west),
    south: Math.min(cluster.box.south, box.south),
    east: Math.max(cluster.box.east, box.east),
    north: Math.max(cluster.box.north, box.north),
  };
}

/** Joins the server's groups where their markers would overlap at this zoom. */
export function clustersOf(groups: SpotGroup[], zoom: number): Cluster[] {
  const level = Math.max(0, Math.floor(zoom));
  // At the closest zoom each spot gets its own marker, since zooming in can no longer part them.
  const maxZoom = Math.min(level, MAX_ZOOM - 2);
  const index = new Supercluster<SpotGroup, SpotGroup>({
    // The library knows only whole zoom levels.
    radius: RADIUS_PT * 2 ** (level - zoom),
    minZoom: maxZoom,
    maxZoom,
    reduce: absorb,
  });
  index.load(
    groups.map((group) => {
      const { west, south, east, north } = group.box;
      const coordinates = [(west + east) / 2, (south + north) / 2];
      return { type: 'Feature', properties: group, geometry: { type: 'Point', coordinates } };
    }),
  );
  return index
    .getClusters([-180, -90, 180, 90], level)
    .map(({ properties: { count, box, spot }, geometry: { coordinates } }) => ({
      count,
      box,
      spot,
      position: [coordinates[0], coordinates[1]],
    }));
}
