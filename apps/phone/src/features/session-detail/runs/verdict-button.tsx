import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Touchable } from '../../../ui/touchable';
import { isRun, type Stretch, type Verdicts } from '../ride/ride.ts';

interface VerdictButtonProps {
  label: string;
  stretch: Stretch;
  verdicts: Verdicts;
}

/** Excludes a run or counts a stretch. It stands in every row, so it is quieter than an `IconButton`. */
export function VerdictButton({ label, stretch, verdicts }: VerdictButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={verdicts.busy}
      style={[styles.button, verdicts.busy && styles.busy]}
      onPress={() => verdicts.overrule(stretch)}
    >
      <Icon icon={isRun(stretch) ? CircleMinus : CirclePlus} color="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
  busy: { opacity: 0.4 },
});
