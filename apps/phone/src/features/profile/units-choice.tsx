import type { Units } from '@pumpfoil/core/api/user';
import { Segmented } from '../../ui/segmented';
import { t } from './strings.ts';

export function UnitsChoice({ value, onChange }: { value: Units; onChange(units: Units): void }) {
  return (
    <Segmented
      label={t('units')}
      options={[
        { value: 'kmh', label: 'km/h' },
        { value: 'kn', label: t('knots') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
