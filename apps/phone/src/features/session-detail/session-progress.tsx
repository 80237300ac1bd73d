import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Figure } from '../../ui/figure';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../auth/account';
import type { ListedSession } from '../sessions/listed-session.ts';
import { SessionFailure } from '../sessions/session-failure';
import { StatusChip } from '../sessions/status-chip';
import { t } from './strings.ts';

/** How far a session has come on its way to the server's analysis, and the one figure that needs none. */
export function SessionProgress({ session, previewed }: { session: ListedSession; previewed: boolean }) {
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Figure label={t('rawDistance')} quantity={format.distance(session.rawDistanceM)} />
        {session.status !== 'failed' && <ActivityIndicator aria-label={t('pending')} color={colors.accent} />}
        <View>
          <StatusChip status={session.status} />
        </View>
      </View>
      <SessionFailure session={session} />
      {previewed && <Banner text={t('preview')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
