import { useMemo } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../i18n/intl.ts';
import { type Bounds, boundsAround } from '../../../map/bounds.ts';
import type { Viewport } from '../../../map/description.ts';
import { MapMarker } from '../../../map/engine';
import { Text } from '../../../ui/text';
import { makeStyles, RADIUS, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useSpotGroups } from '../queries.ts';
import { t } from '../strings.ts';
import { clustersOf } from './clusters.ts';
import { Pin } from './pin';

/** With more markers than this, names would hide the map. */
const MAX_NAMED = 12;

interface Props {
  viewport: Viewport | undefined;
  onSpot(id: string): void;
  /** Gets the bounds that part a tapped cluster. */
  onCluster(bounds: Bounds): void;
}

/** The spots in view, for the inside of a `MapView`. */
export function SpotMarkers({ viewport, onSpot, onCluster }: Props) {
  const styles = useStyles();
  const groups = useSpotGroups(viewport?.bounds);
  const zoom = viewport?.zoom ?? 0;
  const clusters = useMemo(() => clustersOf(groups ?? [], zoom), [groups, zoom]);

  return clusters.map(({ spot, count, box, position }) =>
    spot ? (
      <MapMarker key={spot.id} position={position} anchor="bottom">
        <Touchable aria-label={spot.name} onPress={() => onSpot(spot.id)} style={styles.spot} pressedStyle={styles.dim}>
          {clusters.length <= MAX_NAMED && (
            <Text variant="caption" numberOfLines={1} style={styles.name}>
              {spot.name}
            </Text>
          )}
          <Pin />
        </Touchable>
      </MapMarker>
    ) : (
      <MapMarker key={position.join()} position={position}>
        <Touchable
          aria-label={t('cluster', { count })}
          onPress={() =>
            onCluster(
              boundsAround([
                [box.west, box.south],
                [box.east, box.north],
              ]),
            )
          }
          style={styles.cluster}
          pressedStyle={styles.dim}
        >
          <View style={styles.count}>
            <Text variant="label" color="ground" align="center">
              {formatNumber(count)}
            </Text>
          </View>
        </Touchable>
      </MapMarker>
    ),
  );
}

const useStyles = makeStyles((colors) => ({
  spot: { alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  name: { maxWidth: 112, paddingHorizontal: space.xs, borderRadius: RADIUS, backgroundColor: colors.ground },
  cluster: { alignItems: 'center', justifyContent: 'center' },
  count: { minWidth: 32, padding: 6, borderRadius: RADIUS, backgroundColor: colors.ink },
  dim: { opacity: 0.6 },
}));
