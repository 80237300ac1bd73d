import type { Span } from '@pumpfoil/core/recording/recording';
import { StyleSheet, View } from 'react-native';
import { Numeral } from '../../../ui/figure';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import { useCursor } from './cursor';
import { momentAt } from './moment.ts';
import type { RideTrack } from './ride.ts';
import { t } from './strings.ts';

const HEIGHT = 48;

/** What was measured under the cursor. It is as tall as its hint, so that the chart stays put under the finger. */
export function ChartReadout({ title, track, span }: { title: string; track: RideTrack; span: Span }) {
  const format = useFormat();
  const cursor = useCursor(span);
  if (cursor === null) {
    return (
      <View style={styles.hint}>
        <Text variant="label" heading>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {t('dragHint')}
        </Text>
      </View>
    );
  }

  const moment = momentAt(track, cursor);
  const readings = [
    { label: t('time'), quantity: { value: format.clock((cursor - span.startT) / 1000), unit: '' } },
    { label: t('speedMs'), quantity: format.speed(moment?.speedMs ?? null) },
    ...(track.hr ? [{ label: t('hr'), quantity: format.heartRate(moment?.hr ?? null) }] : []),
    { label: t('pumpHzShort'), quantity: format.cadence(moment?.pumpHz ?? null) },
  ];
  return (
    <View testID="chart-readout" style={styles.readout}>
      {readings.map(({ label, quantity }) => (
        <View key={label} style={styles.reading}>
          <Text variant="label" color="muted" numberOfLines={1}>
            {label}
          </Text>
          <Numeral quantity={quantity} size="value" placeholder="—" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', minHeight: HEIGHT },
  readout: { flexDirection: 'row', minHeight: HEIGHT, gap: space.xs },
  reading: { flex: 1 },
});
