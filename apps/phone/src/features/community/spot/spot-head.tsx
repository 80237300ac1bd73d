import type { Spot } from '@pumpfoil/core/api/spots';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapMarker } from '../../../map/engine';
import { MapView } from '../../../map/map-view';
import { Banner, OfflineBanner } from '../../../ui/banner';
import { Bleed } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { writeCoordinates } from '../add/coordinates.ts';
import { frameAround, onMap, SPOT_VIEW_M } from '../map/frames.ts';
import { Pin } from '../map/pin';
import { t } from '../strings.ts';

const MAP_HEIGHT = 140;

/** Where a spot is. Its name is repeated in full, since the header cuts a long one. */
export function SpotHead({ spot }: { spot: Spot }) {
  const { lat, lon } = spot;
  const bounds = useMemo(() => frameAround({ lat, lon }, SPOT_VIEW_M), [lat, lon]);
  return (
    <View style={styles.head}>
      <Bleed>
        <MapView embedded label={t('spotMap')} height={MAP_HEIGHT} bounds={bounds}>
          <MapMarker position={onMap(spot)} anchor="bottom">
            <Pin />
          </MapMarker>
        </MapView>
      </Bleed>
      <Text variant="caption" color="muted" selectable>
        {`${spot.name} · ${writeCoordinates(spot)}`}
      </Text>
      {spot.retired && <Banner text={t('retired')} />}
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({ head: { gap: space.sm } });
