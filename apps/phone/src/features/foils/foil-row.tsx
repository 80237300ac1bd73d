import type { CatalogueEntry, Foil } from '@pumpfoil/core/api/foils';
import type { ComponentProps } from 'react';
import { Row } from '../../ui/row';
import { WingShape } from './wing-shape';

type Shown = Foil | CatalogueEntry;

/** Riders say "a 1300", so the figures go without a thousands mark. */
export const dimensionsText = ({ wingAreaCm2, spanMm, mastCm }: Shown) =>
  [`${wingAreaCm2}\u00a0cm²`, `${spanMm}\u00a0mm`, mastCm && `${mastCm}\u00a0cm`].filter(Boolean).join(' · ');

export function FoilRow({ foil, ...row }: { foil: Shown } & Omit<ComponentProps<typeof Row>, 'title'>) {
  const { name, wingAreaCm2, spanMm } = foil;
  return (
    <Row
      leading={<WingShape wingAreaCm2={wingAreaCm2} spanMm={spanMm} />}
      title={name}
      subtitle={dimensionsText(foil)}
      {...row}
    />
  );
}
