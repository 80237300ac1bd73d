import { useMemo } from 'react';
import { Section } from '../../ui/section';
import { useFormat } from '../auth/account';
import { quantityOf, RUN_FIGURES } from '../session-detail/figures/figures.ts';
import { t as figureLabel } from '../session-detail/figures/strings.ts';
import { PairHeadings, PairRow } from './pair-row';
import { RunsChart } from './runs-chart';
import { t } from './strings.ts';
import { useChosenRun } from './use-chosen-run.ts';

/** Shows nothing until both runs are there: their rows say what is missing. */
export function RunComparison({ a, b }: { a: string; b: string }) {
  const format = useFormat();
  const first = useChosenRun(a).chosen;
  const second = useChosenRun(b).chosen;
  const runs = useMemo(() => first && second && [first, second], [first, second]);
  if (!runs) return null;
  return (
    <>
      <RunsChart runs={runs} />
      <Section title={t('figures')} action={<PairHeadings />}>
        {RUN_FIGURES.filter((name) => runs.some(({ run }) => quantityOf(format, run, name))).map((name) => (
          <PairRow
            key={name}
            label={figureLabel(name)}
            quantities={runs.map(({ run }) => quantityOf(format, run, name))}
          />
        ))}
      </Section>
    </>
  );
}
