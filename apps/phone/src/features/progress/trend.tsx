import type { Period, PeriodTotals } from '@pumpfoil/core/api/progress';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../ui/figure';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { BarChart } from './bar-chart';
import { MetricChoice } from './metric-choice';
import { type Metric, metricLabel, metricQuantity } from './metrics.ts';
import { periodName, rangeName } from './period-names.ts';
import { t } from './strings.ts';

interface Props {
  period: Period;
  periods: PeriodTotals[];
  /** Each is left out where there is nothing to turn to. */
  onEarlier?(): void;
  onLater?(): void;
}

/** One metric over the periods, and all figures of the chosen one. At first that is the last with a session. */
export function Trend({ period, periods, onEarlier, onLater }: Props) {
  const format = useFormat();
  const [metric, setMetric] = useState<Metric>('foilTimeS');
  const [chosen, setChosen] = useState<PeriodTotals>();
  const selected =
    periods.find(({ firstDay, lastDay }) => firstDay === chosen?.firstDay && lastDay === chosen.lastDay) ??
    periods.findLast(({ sessionCount }) => sessionCount > 0) ??
    periods[periods.length - 1];
  const count = selected.sessionCount;

  return (
    <View style={styles.trend}>
      <View style={styles.head}>
        <Figure size="hero" label={metricLabel(metric)} quantity={metricQuantity(format, selected, metric)} />
        <View style={styles.when}>
          <Text variant="value" align="right" heading>
            {periodName(period, selected)}
          </Text>
          <Text variant="caption" color="muted" align="right">
            {count > 0 ? t('sessions', { count }) : t('noSessions')}
          </Text>
        </View>
      </View>
      <BarChart period={period} periods={periods} metric={metric} selected={selected} onSelect={setChosen} />
      <View style={styles.pager}>
        <IconButton icon={ChevronLeft} label={t('earlier')} disabled={!onEarlier} onPress={() => onEarlier?.()} />
        <Text variant="label" align="center" style={styles.range}>
          {rangeName(period, periods)}
        </Text>
        <IconButton icon={ChevronRight} label={t('later')} disabled={!onLater} onPress={() => onLater?.()} />
      </View>
      <MetricChoice totals={selected} metric={metric} onChange={setMetric} />
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  when: { flexShrink: 1, paddingBottom: space.xs },
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});
