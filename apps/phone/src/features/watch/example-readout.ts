import { speedMsFrom } from '@pumpfoil/core/units';
import { bandColor, type WatchConfig, type WatchField } from '@pumpfoil/core/watch/config';
import { createFormat, type Quantity } from '../../i18n/format.ts';
import { t } from './strings.ts';

/** One figure on the watch face. */
export interface Readout extends Quantity {
  label: string;
  color?: string;
}

/** What a field shows in the middle of a typical run. */
export function exampleReadout(field: WatchField, { units, colorBands }: WatchConfig): Readout {
  const format = createFormat(units);
  const bare = (value: string) => ({ value, unit: '' });
  function speed(kmh: number) {
    const speedMs = speedMsFrom('kmh', kmh);
    return { ...format.speed(speedMs), color: bandColor(colorBands, speedMs) };
  }
  const examples: Record<WatchField, Omit<Readout, 'label'>> = {
    speed: speed(14.6),
    speed3s: speed(14.2),
    avg: speed(11.8),
    max: speed(19.4),
    hr: format.heartRate(152),
    time: bare(format.clock(2537)),
    distance: format.distance(1840),
    clock: bare('10:09'),
    runTime: bare(format.clock(38)),
    lastRunTime: bare(format.clock(72)),
    lastRunDistance: format.distance(264),
    runCount: format.count(9),
  };
  return { label: t(`face_${field}`), ...examples[field] };
}
