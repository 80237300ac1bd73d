import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from '../../ui/figure';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { TrackOutline } from '../../ui/track-outline';
import { useFormat } from '../auth/account';
import type { ListedSession } from '../sessions/listed-session.ts';
import { StatusChip } from '../sessions/status-chip';
import { sessionCaption } from './session-caption.ts';
import { t } from './strings.ts';

export const SessionRow = memo(function SessionRow({ session }: { session: ListedSession }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, stats } = session;
  return (
    <Row
      title={format.day(session.startedAt, session.timeZone)}
      onPress={() => navigation.navigate('SessionDetail', { id })}
      leading={<TrackOutline outline={session.outline} size={72} offFoil={stats?.runCount === 0} />}
      trailing={
        <View style={styles.figures}>
          <Numeral size="value" quantity={format.distance(stats?.foilDistM ?? session.rawDistanceM)} />
          <Text variant="caption" color="muted">
            {stats ? t('runs', { count: stats.runCount }) : t('inTotal')}
          </Text>
          {stats?.pumpCount != null && (
            <Text variant="caption" color="muted">
              {t('pumps', { count: stats.pumpCount, shown: format.number(stats.pumpCount) })}
            </Text>
          )}
        </View>
      }
    >
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.caption}>
        {sessionCaption(format, session)}
      </Text>
      <StatusChip status={session.status} />
    </Row>
  );
});

const styles = StyleSheet.create({
  caption: { marginBottom: space.xs },
  figures: { alignItems: 'flex-end' },
});
