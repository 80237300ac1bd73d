import { useMemo, useState } from 'react';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useFormat } from '../../auth/account';
import { bestRunOf, type RideRun, type RideStats, type Stretch, type Verdicts } from '../ride/ride.ts';
import { runColumns } from './run-columns.ts';
import { RunHeadings, RunRow } from './run-row';
import { t } from './strings.ts';

/** A long table starts with this many runs and the best one, so that the figures below stay within reach. */
const FIRST_ROWS = 12;

interface RunTableProps {
  runs: RideRun[];
  stats: RideStats;
  selected: Stretch | undefined;
  onSelect: (run: RideRun) => void;
  verdicts: Verdicts | undefined;
}

export function RunTable({ runs, stats, selected, onSelect, verdicts }: RunTableProps) {
  const format = useFormat();
  const columns = useMemo(() => runColumns(format, stats), [format, stats]);
  const [showsAll, setShowsAll] = useState(false);
  const best = bestRunOf(runs);
  if (!best) return null;

  const rows = runs
    .map((run, index) => ({ run, number: index + 1, selected: run === selected }))
    .filter((row) => showsAll || row.number <= FIRST_ROWS || row.run === best || row.selected);
  const { startSuccesses: successes = 0, startAttempts: attempts = 0 } = stats;
  const starts = attempts > 0 && <Text variant="label">{t('starts', { successes, attempts })}</Text>;

  return (
    <Section title={t('runs')} action={starts}>
      <RunHeadings columns={columns} besideVerdicts={verdicts !== undefined} />
      {rows.map((row) => (
        <RunRow key={row.run.startT} {...row} best={best} columns={columns} onSelect={onSelect} verdicts={verdicts} />
      ))}
      {rows.length < runs.length && (
        <Button variant="plain" label={t('showAll', { total: runs.length })} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
