import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS, space } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One of two to four choices, all in view. */
export function Segmented<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.parted, selected && styles.selected]}
            pressedStyle={selected ? styles.selected : undefined}
          >
            <Text
              variant="label"
              color={selected ? 'ground' : 'ink'}
              align="center"
              style={option.disabled && styles.disabled}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', borderWidth: 1, borderColor: colors.ink, borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  parted: { borderLeftWidth: 1, borderColor: colors.ink },
  selected: { backgroundColor: colors.ink },
  disabled: { opacity: 0.4 },
}));
