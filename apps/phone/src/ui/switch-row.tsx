import type { LucideIcon } from 'lucide-react-native';
import { Platform, Switch, View } from 'react-native';
import { Row } from './row';
import { makeStyles, RADIUS, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A setting that is on or off. The whole row is the switch. */
export function SwitchRow({ title, subtitle, icon, value, onChange, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={disabled && styles.disabled}
    >
      <Row title={title} subtitle={subtitle} icon={icon} trailing={<Toggle on={value} />} />
    </Touchable>
  );
}

/** Only the picture of the state: the system's own switch on a phone, and a drawn one in browsers. */
function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      {Platform.OS === 'web' ? (
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      ) : (
        <Switch value={on} trackColor={{ true: colors.good }} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disabled: { opacity: 0.4 },
  picture: { pointerEvents: 'none' },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: RADIUS, borderColor: colors.muted },
  trackOn: { alignItems: 'flex-end', borderColor: colors.ink, backgroundColor: colors.ink },
  thumb: { width: 20, height: 20, borderRadius: 1, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.ground },
}));
