import { StyleSheet, Text, View } from 'react-native';
import { fonts, space } from '../../ui/theme';
import type { Readout } from './example-readout.ts';

/** The watch's own colours, which follow no theme. */
export const FACE = { ground: '#000000', ink: '#FFFFFF', label: '#C3CCD5', rule: '#3A444F', width: 192, height: 208 };

/** One page, laid out as in targets/watch/Views/PageView.swift. */
export function WatchFace({ readouts }: { readouts: Readout[] }) {
  const inFirstRow = readouts.length > 3 ? 2 : 1;
  return (
    <View style={styles.page}>
      <FaceRow readouts={readouts.slice(0, inFirstRow)} />
      {readouts.length > inFirstRow && (
        <>
          <View style={styles.rule} />
          <FaceRow readouts={readouts.slice(inFirstRow)} />
        </>
      )}
    </View>
  );
}

function FaceRow({ readouts }: { readouts: Readout[] }) {
  const size = readouts.length === 1 ? styles.large : styles.small;
  return (
    <View style={styles.row}>
      {readouts.map(({ label, unit, value, color = FACE.ink }) => (
        <View key={label + unit} style={styles.cell}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {`${label.toUpperCase()} ${unit}`.trim()}
          </Text>
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.value, size, { color }]}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: FACE.width, height: FACE.height, paddingHorizontal: space.md, paddingTop: space.md },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  rule: { height: 1, backgroundColor: FACE.rule },
  cell: { flex: 1 },
  label: { fontFamily: fonts.condensed, fontSize: 12, lineHeight: 14, color: FACE.label },
  value: { fontFamily: fonts.condensedBold, fontVariant: ['tabular-nums'] },
  large: { fontSize: 72, lineHeight: 74 },
  small: { fontSize: 33, lineHeight: 40 },
});
