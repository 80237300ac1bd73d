import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { type ColorName, makeStyles, RADIUS, space, TARGET, useTheme } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger';

interface Props {
  label: string;
  onPress(): void;
  /** At most one `primary` a screen. */
  variant?: Variant;
  icon?: LucideIcon;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
  disabled?: boolean;
}

const CONTENT_COLOR: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'ink',
  plain: 'ink',
  danger: 'danger',
};

export function Button({ label, onPress, variant = 'secondary', icon, busy = false, disabled = false }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLOR[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={20} />
      )}
      <Text variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.ink },
  secondary: { borderWidth: 1, borderColor: colors.ink },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: { minHeight: TARGET, paddingHorizontal: space.md },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
