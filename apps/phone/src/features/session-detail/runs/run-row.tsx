import { memo } from 'react';
import { View } from 'react-native';
import { Pennant } from '../../../ui/pennant';
import { Text } from '../../../ui/text';
import { HAIRLINE, makeStyles, space, TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { RideRun, Verdicts } from '../ride/ride.ts';
import type { RunColumn } from './run-columns.ts';
import { t } from './strings.ts';
import { VerdictButton } from './verdict-button';

const CELL = { align: 'right', numberOfLines: 1, maxFontSizeMultiplier: 1.2, style: { flex: 1 } } as const;

/** Screen readers skip it, since each row speaks its own names and units. */
export function RunHeadings({ columns, besideVerdicts }: { columns: RunColumn[]; besideVerdicts: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.headings, besideVerdicts && styles.besideVerdicts]}>
      {columns.map(({ heading }) => (
        <Text key={heading} variant="label" color="muted" {...CELL}>
          {heading}
        </Text>
      ))}
    </View>
  );
}

interface RunRowProps {
  run: RideRun;
  number: number;
  best: RideRun;
  columns: RunColumn[];
  selected: boolean;
  onSelect: (run: RideRun) => void;
  verdicts: Verdicts | undefined;
}

/** Memoised, so that a step from run to run renders two rows of a table of hundreds. */
export const RunRow = memo(function RunRow({ run, number, best, columns, selected, onSelect, verdicts }: RunRowProps) {
  const styles = useStyles();
  const isBest = run === best;
  const spoken = [t('run', { number }), isBest && t('best'), ...columns.map((column) => column.spoken(run))];
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touchable aria-label={spoken.filter(Boolean).join(', ')} style={styles.run} onPress={() => onSelect(run)}>
        <View style={styles.number}>
          <Text variant="value" color={isBest ? 'accent' : 'muted'} maxFontSizeMultiplier={CELL.maxFontSizeMultiplier}>
            {number}
          </Text>
          {isBest && <Pennant />}
        </View>
        {columns.map(({ heading, value }) => (
          <Text key={heading} variant="value" color={isBest ? 'accent' : 'ink'} {...CELL}>
            {value(run)}
          </Text>
        ))}
        <View style={[styles.bar, isBest && styles.bestBar, { width: `${(100 * run.distM) / (best.distM || 1)}%` }]} />
      </Touchable>
      {verdicts && <VerdictButton label={t('exclude', { number })} stretch={run} verdicts={verdicts} />}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: HAIRLINE, borderColor: colors.rule },
  headings: { paddingVertical: space.xs, paddingLeft: TARGET },
  besideVerdicts: { paddingRight: TARGET },
  selected: { backgroundColor: colors.panel },
  run: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  number: { width: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // Under each run, its distance as a share of the best one's.
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.rule },
  bestBar: { backgroundColor: colors.accent },
}));
