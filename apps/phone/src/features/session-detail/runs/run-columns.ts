import type { Format } from '../../../i18n/format.ts';
import { type FigureName, quantityOf } from '../figures/figures.ts';
import { t as figureLabel } from '../figures/strings.ts';
import type { RideRun, RideStats } from '../ride/ride.ts';
import { t } from './strings.ts';

export interface RunColumn {
  heading: string;
  value(run: RideRun): string;
  /** The cell with its name and unit, for screen readers. */
  spoken(run: RideRun): string;
}

/** The four figures of a run that fit a phone's width. A column has one unit, which stands in its heading. */
export function runColumns(format: Format, stats: RideStats): RunColumn[] {
  const column = (name: FigureName, heading: string, value?: RunColumn['value']): RunColumn => ({
    heading,
    value: value ?? ((run) => quantityOf(format, run, name)?.value ?? '—'),
    spoken: (run) => `${figureLabel(name)} ${format.text(quantityOf(format, run, name))}`,
  });
  return [
    column('durationS', t('time'), (run) => format.clock(run.durationS)),
    column('distM', t('metres'), (run) => format.number(run.distM)),
    column('avgSpeedMs', format.speedUnit),
    stats.pumpCount === null ? column('maxSpeedMs', t('maximum')) : column('pumpCount', t('pumps')),
  ];
}
