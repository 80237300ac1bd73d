import { Figure } from '../../../ui/figure';
import { FigureGrid } from '../../../ui/figure-grid';
import { useFormat } from '../../auth/account';
import { type FigureName, type FigureValues, quantityOf } from './figures.ts';
import { t } from './strings.ts';

interface FigureListProps {
  values: FigureValues;
  names: FigureName[];
  size: 'figure' | 'value';
}

export function FigureList({ values, names, size }: FigureListProps) {
  const format = useFormat();
  return (
    <FigureGrid columns={2}>
      {names
        .filter((name) => values[name] !== undefined)
        .map((name) => (
          <Figure
            key={name}
            label={t(name)}
            size={size}
            quantity={quantityOf(format, values, name)}
            placeholder={name === 'powerW' ? '—' : undefined}
          />
        ))}
    </FigureGrid>
  );
}
