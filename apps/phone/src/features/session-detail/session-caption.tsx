import type { SessionSummary } from '@pumpfoil/core/api/sessions';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { t } from './strings.ts';

type Captioned = Pick<SessionSummary, 'startedAt' | 'endedAt' | 'timeZone' | 'spotName' | 'simulated'>;

/** Where and when a session was ridden, and whether it was ridden at all. */
export function SessionCaption({ session }: { session: Captioned }) {
  const format = useFormat();
  const hours = [session.startedAt, session.endedAt].map((instant) => format.time(instant, session.timeZone));
  return (
    <View style={styles.caption}>
      <Text variant="caption" color="muted" numberOfLines={2} style={styles.text}>
        {[session.spotName, hours.join(' – ')].filter(Boolean).join(' · ')}
      </Text>
      {session.simulated && <Chip icon={FlaskConical} label={t('simulated')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
