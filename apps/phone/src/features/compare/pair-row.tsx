import { View } from 'react-native';
import type { Quantity } from '../../i18n/format.ts';
import { Numeral } from '../../ui/figure';
import { Text } from '../../ui/text';
import { HAIRLINE, makeStyles, space } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { SIDES } from './run-choice.ts';

/** One figure of both runs, each in its run's colour. */
export function PairRow({ label, quantities }: { label: string; quantities: (Quantity | null)[] }) {
  const styles = useStyles();
  const format = useFormat();
  const spoken = SIDES.map(({ letter }, index) => `${letter} ${format.text(quantities[index])}`);
  return (
    <View accessible role="group" aria-label={[label, ...spoken].join(', ')} style={styles.row}>
      <Text variant="label" color="muted" style={styles.label}>
        {label}
      </Text>
      {SIDES.map(({ letter, color }, index) => (
        <View key={letter} style={styles.cell}>
          <Numeral size="value" color={color} quantity={quantities[index]} placeholder="—" />
        </View>
      ))}
    </View>
  );
}

/** The letters above the columns. Each row speaks them itself. */
export function PairHeadings() {
  const styles = useStyles();
  return SIDES.map(({ letter, color }) => (
    <View key={letter} aria-hidden style={styles.cell}>
      <Text variant="label" color={color}>
        {letter}
      </Text>
    </View>
  ));
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.rule,
  },
  label: { flex: 1 },
  cell: { width: '26%', alignItems: 'flex-end' },
}));
