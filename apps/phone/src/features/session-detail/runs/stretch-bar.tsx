import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { Pennant } from '../../../ui/pennant';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import { bestRunOf, isRun, type RideRun, type Stretch } from '../ride/ride.ts';
import { t } from './strings.ts';

interface StretchBarProps {
  runs: RideRun[];
  stretch: Stretch;
  onSelect: (run: RideRun) => void;
  onClose: () => void;
}

/** Names the stretch that map and chart are zoomed to, and steps from run to run. */
export function StretchBar({ runs, stretch, onSelect, onClose }: StretchBarProps) {
  const format = useFormat();
  const previous = runs.findLast((run) => run.startT < stretch.startT);
  const next = runs.find((run) => run.startT > stretch.startT);
  const distance = format.text(format.distance(stretch.distM));
  const duration = format.text(format.duration((stretch.endT - stretch.startT) / 1000));

  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="title" heading aria-live="polite">
            {isRun(stretch) ? t('runOf', { number: runs.indexOf(stretch) + 1, total: runs.length }) : t('notCounted')}
          </Text>
          {stretch === bestRunOf(runs) && <Pennant label={t('best')} />}
        </View>
        <Text variant="caption" color="muted">
          {distance} · {duration}
        </Text>
      </View>
      <IconButton
        icon={ChevronLeft}
        label={t('previous')}
        disabled={!previous}
        onPress={() => previous && onSelect(previous)}
      />
      <IconButton icon={ChevronRight} label={t('next')} disabled={!next} onPress={() => next && onSelect(next)} />
      <IconButton icon={X} label={t('wholeSession')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  text: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
