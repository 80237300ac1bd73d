import type { Totals } from '@pumpfoil/core/api/progress';
import { View } from 'react-native';
import { Numeral } from '../../ui/figure';
import { Text } from '../../ui/text';
import { HAIRLINE, makeStyles, RADIUS, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormat } from '../auth/account';
import { METRICS, type Metric, metricLabel, metricQuantity } from './metrics.ts';
import { t } from './strings.ts';

interface Props {
  totals: Totals;
  metric: Metric;
  onChange(metric: Metric): void;
}

/** The four figures of a period. Each puts itself in the chart. */
export function MetricChoice({ totals, metric, onChange }: Props) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={t('metric')} style={styles.grid}>
      {METRICS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === metric}
          onPress={() => onChange(option)}
          style={[styles.cell, option === metric && styles.selected]}
        >
          <Text variant="label" color={option === metric ? 'ink' : 'muted'}>
            {metricLabel(option)}
          </Text>
          <Numeral size="value" quantity={metricQuantity(format, totals, option)} placeholder="—" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    padding: space.sm,
    borderWidth: HAIRLINE,
    borderRadius: RADIUS,
    borderColor: colors.rule,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.panel },
}));
