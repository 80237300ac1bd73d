import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import { ErrorBoundary } from '../ui/error-boundary';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { makeStyles, space } from '../ui/theme';
import type { MapProps } from './description.ts';
import { MapEngine } from './engine';
import { t } from './strings.ts';

/** Mapbox on the phone and MapLibre in browsers. Without tiles it draws on plain water. */
export function MapView({ height, ...map }: MapProps & { height: number }) {
  const styles = useStyles();
  const unavailable = (
    <View style={styles.unavailable}>
      <Icon icon={MapPinOff} color="muted" />
      <Text variant="caption" color="muted">
        {t('unavailable')}
      </Text>
    </View>
  );
  return (
    <View style={[styles.frame, { height }]}>
      <ErrorBoundary fallback={unavailable}>
        <MapEngine {...map} />
      </ErrorBoundary>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { backgroundColor: colors.water, overflow: 'hidden' },
  unavailable: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
}));
