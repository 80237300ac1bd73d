import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { Pennant } from '../../../ui/pennant';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { HAIRLINE, makeStyles, space, TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useFormat } from '../../auth/account';
import { bestRunOf, type RideRun, type RideStats, type Stretch, type Verdicts } from '../ride/ride.ts';
import { runColumns } from './run-columns.ts';
import { t } from './strings.ts';
import { VerdictButton } from './verdict-button';

/** A long table starts with this many runs and the best one, so that the figures below stay within reach. */
const FIRST_ROWS = 12;
const MAX_CELL_SCALE = 1.2;

interface RunTableProps {
  runs: RideRun[];
  stats: RideStats;
  selected: Stretch | undefined;
  onSelect: (run: RideRun) => void;
  verdicts: Verdicts | undefined;
}

export function RunTable({ runs, stats, selected, onSelect, verdicts }: RunTableProps) {
  const styles = useStyles();
  const columns = runColumns(useFormat(), stats);
  const [showsAll, setShowsAll] = useState(false);
  const best = bestRunOf(runs);
  const rows = runs
    .map((run, index) => ({ run, number: index + 1 }))
    .filter(({ run, number }) => showsAll || number <= FIRST_ROWS || run === best || run === selected);
  const cell = { align: 'right', numberOfLines: 1, maxFontSizeMultiplier: MAX_CELL_SCALE, style: styles.cell } as const;

  const starts = t('starts', { successes: stats.startSuccesses, attempts: stats.startAttempts });
  return (
    <Section title={t('runs')} action={stats.startAttempts > 0 && <Text variant="label">{starts}</Text>}>
      <View aria-hidden style={[styles.row, styles.head, verdicts && styles.besideVerdicts]}>
        <View style={styles.number} />
        {columns.map(({ heading }) => (
          <Text key={heading} variant="label" color="muted" {...cell}>
            {heading}
          </Text>
        ))}
      </View>
      {rows.map(({ run, number }) => {
        const spoken = [
          t('run', { number }),
          run === best && t('best'),
          ...columns.map((column) => column.spoken(run)),
        ];
        return (
          <View key={run.startT} style={[styles.row, run === selected && styles.selected]}>
            <Touchable
              role="button"
              aria-label={spoken.filter(Boolean).join(', ')}
              style={styles.run}
              onPress={() => onSelect(run)}
            >
              <View style={styles.number}>
                <Text variant="value" color={run === best ? 'accent' : 'muted'} maxFontSizeMultiplier={MAX_CELL_SCALE}>
                  {number}
                </Text>
                {run === best && <Pennant />}
              </View>
              {columns.map(({ heading, value }) => (
                <Text key={heading} variant="value" color={run === best ? 'accent' : 'ink'} {...cell}>
                  {value(run)}
                </Text>
              ))}
              <View
                style={[
                  styles.bar,
                  run === best && styles.bestBar,
                  { width: `${(100 * run.distM) / (best?.distM || 1)}%` },
                ]}
              />
            </Touchable>
            {verdicts && <VerdictButton label={t('exclude', { number })} stretch={run} verdicts={verdicts} />}
          </View>
        );
      })}
      {rows.length < runs.length && (
        <Button variant="plain" label={t('showAll', { total: runs.length })} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: HAIRLINE, borderColor: colors.rule },
  head: { paddingVertical: space.xs },
  besideVerdicts: { paddingRight: TARGET },
  selected: { backgroundColor: colors.panel },
  run: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TARGET },
  number: { width: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cell: { flex: 1 },
  // Under each run, its distance as a share of the best one's.
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.rule },
  bestBar: { backgroundColor: colors.accent },
}));
