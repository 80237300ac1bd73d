import { ratio } from '@pumpfoil/core/analysis/numbers';
import type { Totals } from '@pumpfoil/core/api/progress';
import type { Format, Quantity } from '../../i18n/format.ts';
import { quantityOf } from '../session-detail/figures/figures.ts';
import { t as figureLabel } from '../session-detail/figures/strings.ts';
import { t } from './strings.ts';

export const METRICS = ['foilTimeS', 'longestRunM', 'startSuccess', 'distPerPumpM'] as const;
export type Metric = (typeof METRICS)[number];

export const metricLabel = (metric: Metric): string => (metric === 'startSuccess' ? t(metric) : figureLabel(metric));

export const amountOf = (totals: Totals, metric: Metric): number | null =>
  metric === 'startSuccess' ? ratio(totals.startSuccesses, totals.startAttempts) : totals[metric];

export const metricQuantity = (format: Format, totals: Totals, metric: Metric): Quantity | null =>
  metric === 'startSuccess' ? format.percent(amountOf(totals, metric)) : quantityOf(format, totals, metric);
