import type { Position } from '@pumpfoil/core/geo';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Bounds } from '../../../map/bounds.ts';
import type { Viewport } from '../../../map/description.ts';
import { MapView } from '../../../map/map-view';
import { t } from '../strings.ts';
import { frameAround, SPOT_VIEW_M, WHOLE_WORLD } from './frames.ts';
import { LocateButton } from './locate-button';
import { SpotMarkers } from './spot-markers';

/** As far as one drives for an evening's session. */
const REGION_M = 25_000;

interface Props {
  height: number;
  /** Where the rider is. The map starts there. */
  home: Position | undefined;
  /** A spot to show. The map goes there whenever it is another. */
  shown: Position | undefined;
  onViewportChange(viewport: Viewport): void;
  viewport: Viewport | undefined;
}

export function SpotsMap({ height, home, shown, viewport, onViewportChange }: Props) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<{ bounds: Bounds; after: Position | undefined }>();
  const choose = (bounds: Bounds) => setChosen({ bounds, after: shown });
  const suggested = useMemo(() => {
    if (shown) return frameAround(shown, SPOT_VIEW_M);
    return home ? frameAround(home, REGION_M) : WHOLE_WORLD;
  }, [shown, home]);

  return (
    <View>
      <MapView
        label={t('map')}
        height={height}
        bounds={chosen && chosen.after === shown ? chosen.bounds : suggested}
        onViewportChange={onViewportChange}
      >
        <SpotMarkers
          viewport={viewport}
          onSpot={(id) => navigation.navigate('SpotDetail', { id })}
          onCluster={choose}
        />
      </MapView>
      <LocateButton onLocated={(position) => choose(frameAround(position, REGION_M))} />
    </View>
  );
}
