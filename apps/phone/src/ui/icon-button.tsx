import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { RADIUS } from './theme';
import { Touchable } from './touchable';

interface Props {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  disabled: { opacity: 0.3 },
});
