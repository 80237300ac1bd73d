import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import type { ColorScale } from './color-scale.ts';
import type { ColorMode } from './ride.ts';
import { t } from './strings.ts';

const FORMATS = { speedMs: 'speed', hr: 'heartRate', pumpHz: 'cadence' } as const;
const BAR_HEIGHT = 6;

export function ColorLegend({ mode, scale }: { mode: ColorMode; scale: ColorScale | null }) {
  const format = useFormat();
  const gradientId = useId();
  const measure = t(mode);
  if (!scale) {
    return (
      <Text variant="caption" color="muted" align="center">
        {t('noDataFor', { measure })}
      </Text>
    );
  }

  const [min, max] = [scale.min, scale.max].map((value) => format.text(format[FORMATS[mode]](value)));
  return (
    <View accessible role="img" aria-label={t('legend', { measure, min, max })} style={styles.legend}>
      <Text variant="caption" color="muted">
        {min}
      </Text>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {scale.colors.map((color, index) => (
                <Stop key={color} offset={index / (scale.colors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Text variant="caption" color="muted">
        {max}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1 },
});
