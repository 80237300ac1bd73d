import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { GUTTER, HAIRLINE, makeStyles, space } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string | ReactElement;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** In place of an icon. */
  leading?: ReactNode;
  /** The present setting, at the end of the row. */
  value?: string;
  /** In place of the chevron. A row with `onPress` must hold no other control. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes the row one of several choices, ticked when true. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Goes under the title and subtitle. */
  children?: ReactNode;
}

/** One ruled line of a list. */
export function Row(props: Props) {
  const { title, subtitle, icon, leading, value, trailing, onPress, selected, destructive, disabled, children } = props;
  const styles = useStyles();
  const color = destructive ? 'danger' : 'ink';
  const isChoice = selected !== undefined;
  const leadsOn = onPress && !isChoice && !destructive;

  const content = (
    <View style={styles.row}>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.words}>
        {typeof title === 'string' ? (
          <Text variant="strong" color={color} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text color="muted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (leadsOn && <Icon icon={ChevronRight} color="muted" size={20} />)}
      {selected && <Icon icon={Check} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.pressable, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  // The pressed shade reaches across the gutter.
  pressable: { marginHorizontal: -GUTTER, paddingHorizontal: GUTTER },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%' },
  disabled: { opacity: 0.4 },
}));
