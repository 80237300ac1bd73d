import { distanceM, type Position, wrapLon } from '@pumpfoil/core/geo';
import { useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Position as MapPosition } from '../../../map/bounds.ts';
import { MapMarker } from '../../../map/engine';
import { MapView } from '../../../map/map-view';
import { frameAround, onMap, SPOT_VIEW_M, WHOLE_WORLD } from '../map/frames.ts';
import { LocateButton } from '../map/locate-button';
import { Pin } from '../map/pin';
import { t } from '../strings.ts';

const MAP_SHARE = 0.38;
/** Each tap on a wide map also comes this much closer, so that taps alone lead to a dock. */
const ZOOM_PER_TAP = 5;

/** `radiusM` is how much the map should show around it. */
export interface Focus extends Position {
  radiusM: number;
}

export const closeOn = (position: Position): Focus => ({ ...position, radiusM: SPOT_VIEW_M });

interface Props {
  pin: Position | undefined;
  focus: Focus | undefined;
  onPin(position: Position): void;
  onFocus(focus: Focus): void;
}

export function PinMap({ pin, focus, onPin, onFocus }: Props) {
  const height = Math.round(useWindowDimensions().height * MAP_SHARE);
  const bounds = useMemo(() => (focus ? frameAround(focus, focus.radiusM) : WHOLE_WORLD), [focus]);
  const shownRadiusM = useRef(0);

  function tap([lon, lat]: MapPosition) {
    const position = { lat, lon: wrapLon(lon) };
    const radiusM = shownRadiusM.current / ZOOM_PER_TAP;
    onPin(position);
    if (radiusM > SPOT_VIEW_M) onFocus({ ...position, radiusM });
  }

  function locate(position: Position) {
    onPin(position);
    onFocus(closeOn(position));
  }

  return (
    <View>
      <MapView
        label={t('pinMap')}
        height={height}
        bounds={bounds}
        onPress={tap}
        onViewportChange={({ bounds: { south, north } }) => {
          shownRadiusM.current = distanceM({ lat: south, lon: 0 }, { lat: north, lon: 0 }) / 2;
        }}
      >
        {pin && (
          <MapMarker position={onMap(pin)} anchor="bottom">
            <Pin color="accent" />
          </MapMarker>
        )}
      </MapView>
      <LocateButton onLocated={locate} />
    </View>
  );
}
