import type { Period, PeriodTotals } from '@pumpfoil/core/api/progress';
import { max } from 'd3-array';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { HAIRLINE, HEAVY_RULE, makeStyles, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormat } from '../auth/account';
import { amountOf, type Metric, metricLabel, metricQuantity } from './metrics.ts';
import { periodName, tickName } from './period-names.ts';
import { valueAxis } from './value-axis.ts';

interface Props {
  period: Period;
  periods: PeriodTotals[];
  metric: Metric;
  selected: PeriodTotals;
  onSelect(totals: PeriodTotals): void;
}

const HEIGHT = 168;
const AXIS_WIDTH = 38;
const LABEL_HEIGHT = 20;
const TICK_NAME_WIDTH = 56;
const AXIS_TEXT = { variant: 'caption', color: 'muted', maxFontSizeMultiplier: 1.15 } as const;

/** A bar for each period. Each is a choice, as tall as the chart, and speaks its own figure. */
export function BarChart({ period, periods, metric, selected, onSelect }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const axis = valueAxis(metric, max(periods, (totals) => amountOf(totals, metric)) ?? 0);
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.grid}>
        <Text {...AXIS_TEXT} style={styles.unit}>
          {axis.unit}
        </Text>
        {axis.ticks.map(({ value, share }) => (
          <View key={value} style={[styles.gridLine, { bottom: share * HEIGHT }]}>
            <Text {...AXIS_TEXT} style={styles.tick}>
              {format.number(value)}
            </Text>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={metricLabel(metric)} style={styles.bars}>
        {periods.map((totals) => {
          const isSelected = totals === selected;
          const height = axis.shareOf(amountOf(totals, metric) ?? 0) * HEIGHT;
          return (
            <Touchable
              key={totals.firstDay}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${periodName(period, totals)}: ${format.text(metricQuantity(format, totals, metric))}`}
              onPress={() => onSelect(totals)}
              style={styles.slot}
            >
              <View style={[styles.bar, isSelected && styles.selected, { height: Math.max(height, HEAVY_RULE) }]} />
              <Text {...AXIS_TEXT} align="center" style={styles.tickName}>
                {tickName(period, totals)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { marginTop: LABEL_HEIGHT + space.sm, marginBottom: LABEL_HEIGHT + space.xs, paddingLeft: AXIS_WIDTH },
  grid: { position: 'absolute', top: 0, left: AXIS_WIDTH, right: 0, height: HEIGHT },
  gridLine: { position: 'absolute', left: 0, right: 0, height: HAIRLINE, backgroundColor: colors.rule },
  tick: { position: 'absolute', left: -AXIS_WIDTH, width: 2 * AXIS_WIDTH, top: -LABEL_HEIGHT / 2 },
  unit: { position: 'absolute', left: -AXIS_WIDTH, top: -LABEL_HEIGHT - space.sm },
  bars: { flexDirection: 'row', height: HEIGHT },
  slot: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '72%', backgroundColor: colors.ink },
  selected: { backgroundColor: colors.accent },
  tickName: { position: 'absolute', top: HEIGHT + space.xs, width: TICK_NAME_WIDTH, pointerEvents: 'none' },
}));
