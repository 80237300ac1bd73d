import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, space, useTheme } from './theme';

export type Tone = 'muted' | 'good' | 'warning' | 'danger' | 'accent';

/** A state in a word. It is not a control. */
export function Chip({ label, tone = 'muted', icon }: { label: string; tone?: Tone; icon?: LucideIcon }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.chip, { borderColor: colors[tone] }]}>
        {icon && <Icon icon={icon} color={tone} size={13} />}
        <Text variant="label" color={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip as narrow as its word in a column, and lets a row align it.
  line: { flexDirection: 'row' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
