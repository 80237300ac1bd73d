import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { common } from '../i18n/strings.ts';
import { useOnline } from '../platform/connectivity';
import { useAnnouncement } from './announce';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, space, TARGET } from './theme';

const TONES = {
  info: { color: 'ink', icon: Info },
  warning: { color: 'warning', icon: TriangleAlert },
  danger: { color: 'danger', icon: CircleAlert },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** Something that the rider should know now, and what to do about it. */
export function Banner({ text, tone = 'info', icon, action }: Props) {
  const styles = useStyles();
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.banner}>
      <View style={styles.message}>
        <Icon icon={icon ?? TONES[tone].icon} color={TONES[tone].color} size={20} />
        <Text variant="caption" color={TONES[tone].color} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button variant="plain" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

/** Shows only while the server is out of reach. */
export function OfflineBanner({ text = common('offline') }: { text?: string }) {
  return useOnline() ? null : <Banner tone="warning" icon={CloudOff} text={text} />;
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TARGET,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  message: { flexGrow: 1, flexBasis: 200, flexDirection: 'row', gap: space.sm, padding: space.md },
  text: { flex: 1 },
}));
