import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '../ui/error-boundary';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { makeStyles, space } from '../ui/theme';
import type { MapProps } from './description.ts';
import { MapEngine } from './engine';
import { t } from './strings.ts';

interface MapViewProps extends MapProps {
  height: number;
  /** The map could not start, so its controls have nothing to do. */
  onUnavailable?: () => void;
}

/** Mapbox on the phone and MapLibre in browsers. Without tiles it draws on plain water. */
export function MapView({ height, onUnavailable, ...map }: MapViewProps) {
  return (
    <View style={[useStyles().frame, { height }]}>
      <ErrorBoundary fallback={<Unavailable onShow={onUnavailable} />}>
        <MapEngine {...map} />
      </ErrorBoundary>
    </View>
  );
}

function Unavailable({ onShow }: { onShow?: () => void }) {
  useEffect(() => onShow?.(), [onShow]);
  return (
    <View style={useStyles().unavailable}>
      <Icon icon={MapPinOff} color="muted" />
      <Text variant="caption" color="muted">
        {t('unavailable')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { backgroundColor: colors.water, overflow: 'hidden' },
  unavailable: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
}));
