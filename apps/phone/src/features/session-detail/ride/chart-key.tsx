import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import { useDataColors } from './data-colors.ts';
import { t } from './strings.ts';

/** Explains the marks that are there. Map and chart draw pumps and glides alike. */
export function ChartKey({
  heartRate,
  foiling,
  pumps,
  glides,
}: Record<'heartRate' | 'foiling' | 'pumps' | 'glides', boolean>) {
  const colors = useDataColors();
  const { speedUnit } = useFormat();
  return (
    <View style={styles.key}>
      <Entry mark={styles.line} color={colors.speed} label={speedUnit} />
      {heartRate && <Entry mark={styles.line} color={colors.heartRate} label={t('hr')} />}
      {foiling && <Entry mark={styles.shade} color={colors.foilingShade} label={t('foiling')} />}
      {pumps && <Entry mark={styles.dot} color={colors.pump} label={t('pump')} />}
      {glides && <Entry mark={styles.shade} color={colors.glideShade} label={t('glide')} />}
    </View>
  );
}

function Entry({ mark, color, label }: { mark: ViewStyle; color: string; label: string }) {
  return (
    <View style={styles.entry}>
      <View style={[mark, { backgroundColor: color }]} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginTop: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  line: { width: 12, height: 2 },
  shade: { width: 12, height: 12 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
