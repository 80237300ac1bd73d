import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCursor, TimeChart } from '../../chart/time-chart';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { t as figureLabel } from '../session-detail/figures/strings.ts';
import { momentAt } from '../session-detail/ride/moment.ts';
import { contains } from '../session-detail/ride/ride.ts';
import { PairRow } from './pair-row';
import { type ChosenRun, SIDES } from './run-choice.ts';
import { runLanes } from './run-lanes.ts';
import { t } from './strings.ts';

/** Two runs from a common start, and what both measured at the moment under the finger. */
export function RunsChart({ runs }: { runs: ChosenRun[] }) {
  const format = useFormat();
  const { colors } = useTheme();
  const [cursorT, setCursorT] = useState<number>();
  const span = useMemo(() => ({ startT: 0, endT: Math.max(...runs.map(({ run }) => run.endT - run.startT)) }), [runs]);
  const lanes = useMemo(() => {
    const lineColors = SIDES.map(({ color }) => colors[color]);
    return runLanes(runs, lineColors, format.units);
  }, [runs, colors, format.units]);
  const hasCadence = lanes.length > 1;
  const title = t(hasCadence ? 'chart' : 'speed');
  const units = hasCadence ? `${format.speedUnit}, ${format.cadence(0).unit}` : format.speedUnit;

  return (
    <View>
      <View style={styles.head}>
        <Text variant="label" heading>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {units}
        </Text>
      </View>
      <TimeChart label={title} span={span} lanes={lanes} onScrub={setCursorT}>
        {cursorT !== undefined && <ChartCursor span={span} t={cursorT} />}
      </TimeChart>
      <Text variant="caption" color="muted">
        {cursorT === undefined ? t('dragHint') : t('at', { time: format.clock(cursorT / 1000) })}
      </Text>
      {cursorT !== undefined && <Readout runs={runs} sinceStartMs={cursorT} hasCadence={hasCadence} />}
    </View>
  );
}

function Readout({ runs, sinceStartMs, hasCadence }: { runs: ChosenRun[]; sinceStartMs: number; hasCadence: boolean }) {
  const format = useFormat();
  const moments = runs.map(({ run, track }) => {
    const at = run.startT + sinceStartMs;
    return contains(run, at) ? momentAt(track, at) : null;
  });
  return (
    <>
      <PairRow label={t('speed')} quantities={moments.map((moment) => format.speed(moment?.speedMs))} />
      {hasCadence && (
        <PairRow
          label={figureLabel('avgPumpHz')}
          quantities={moments.map((moment) => format.cadence(moment?.pumpHz))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
