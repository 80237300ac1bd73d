import { type PersonalRecord, RECORD_FIGURES, type RecordMetric } from '@pumpfoil/core/api/records';
import type { Format } from '../../i18n/format.ts';
import { quantityOf } from '../session-detail/figures/figures.ts';
import { t as figureLabel } from '../session-detail/figures/strings.ts';
import { t } from './strings.ts';

/** A record is named and written like the figure in its session. */
export function recordLabel(metric: RecordMetric): string {
  const figure = RECORD_FIGURES[metric];
  return figure === 'mostRunPumps' ? t(figure) : figureLabel(figure);
}

export function recordQuantity(format: Format, { metric, value }: PersonalRecord) {
  const figure = RECORD_FIGURES[metric];
  return figure === 'mostRunPumps' ? format.count(value) : quantityOf(format, { [figure]: value }, figure);
}
