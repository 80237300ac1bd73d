import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { Section } from '../../../ui/section';
import { FigureList } from '../figures/figure-list';
import { RUN_FIGURES } from '../figures/figures.ts';
import { isRun, type RideRun, type Stretch } from '../ride/ride.ts';
import { t } from './strings.ts';

interface StretchFiguresProps {
  stretch: Stretch;
  runActions?: (run: RideRun) => ReactNode;
}

/** All figures of a run, or why a stretch is none. */
export function StretchFigures({ stretch, runActions }: StretchFiguresProps) {
  if (!isRun(stretch)) return <Banner tone="info" text={t(`${stretch.reason}Why`)} />;
  return (
    <Section title={t(stretch.forced ? 'forced' : 'thisRun')}>
      <FigureList values={stretch} names={RUN_FIGURES} size="value" />
      {runActions?.(stretch)}
    </Section>
  );
}
