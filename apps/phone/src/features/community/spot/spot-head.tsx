import type { Spot } from '@pumpfoil/core/api/spots';
import { positionAt } from '@pumpfoil/core/geo';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MapMarker } from '../../../map/engine';
import { MapView } from '../../../map/map-view';
import { Banner, OfflineBanner } from '../../../ui/banner';
import { Bleed } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { MAX_CONTENT_WIDTH, space, TARGET, typeStyles } from '../../../ui/theme';
import { writeCoordinates } from '../add/coordinates.ts';
import { frameAround, onMap, SPOT_VIEW_M } from '../map/frames.ts';
import { Pin } from '../map/pin';
import { t } from '../strings.ts';

const MAP_HEIGHT = 140;
/** The pin stands on its spot, so a map that is centred a little to the north has the pin in its middle. */
const PIN_MIDDLE = { eastM: 0, northM: 0.6 * SPOT_VIEW_M };
/** Back and two actions. */
const HEADER_BUTTONS_WIDTH = 3 * (TARGET + space.sm);
/** On the wide side of the title's average, so that in doubt the name is repeated. */
const TITLE_LETTER_WIDTH = 0.45 * typeStyles.title.fontSize;

function useFitsHeader(title: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  return title.length * TITLE_LETTER_WIDTH * fontScale <= Math.min(width, MAX_CONTENT_WIDTH) - HEADER_BUTTONS_WIDTH;
}

/** Where a spot is, with its full name if the header cuts it. */
export function SpotHead({ spot }: { spot: Spot }) {
  const { lat, lon } = spot;
  const bounds = useMemo(() => frameAround(positionAt({ lat, lon }, PIN_MIDDLE), SPOT_VIEW_M), [lat, lon]);
  const fitsHeader = useFitsHeader(spot.name);
  const coordinates = writeCoordinates(spot);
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
        {fitsHeader ? coordinates : `${spot.name} · ${coordinates}`}
      </Text>
      {spot.retired && <Banner text={t('retired')} />}
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({ head: { gap: space.sm } });
