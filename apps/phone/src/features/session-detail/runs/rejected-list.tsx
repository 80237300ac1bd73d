import type { Rejected } from '@pumpfoil/core/analysis/schema';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { HAIRLINE, makeStyles, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useFormat } from '../../auth/account';
import type { Stretch, Verdicts } from '../ride/ride.ts';
import { t } from './strings.ts';
import { VerdictButton } from './verdict-button';

const FIRST_ROWS = 4;

interface RejectedListProps {
  rejected: Rejected[];
  selected: Stretch | undefined;
  onSelect: (stretch: Rejected) => void;
  verdicts: Verdicts | undefined;
}

/** The stretches that were fast enough for a run and do not count, each with its reason. */
export function RejectedList({ rejected, selected, onSelect, verdicts }: RejectedListProps) {
  const styles = useStyles();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const rows = rejected.filter(({ reason }, index) => showsAll || index < FIRST_ROWS || reason === 'excluded');

  return (
    <Section title={t('notCounted')}>
      {rows.map((stretch) => {
        const time = format.clock(stretch.startT / 1000);
        const figures = [format.distance(stretch.distM), format.speed(stretch.avgSpeedMs)].map(format.text);
        return (
          <View key={stretch.startT} style={[styles.row, stretch === selected && styles.selected]}>
            <Touchable role="button" style={styles.stretch} onPress={() => onSelect(stretch)}>
              <Text variant="strong">{t(stretch.reason)}</Text>
              <Text variant="caption" color="muted">
                {[...figures, t('startsAt', { time })].join(' · ')}
              </Text>
            </Touchable>
            {verdicts && <VerdictButton label={t('countStretch', { time })} stretch={stretch} verdicts={verdicts} />}
          </View>
        );
      })}
      {rows.length < rejected.length && (
        <Button variant="plain" label={t('showAll', { total: rejected.length })} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: HAIRLINE, borderColor: colors.rule },
  selected: { backgroundColor: colors.panel },
  stretch: { flex: 1, paddingVertical: space.sm },
}));
