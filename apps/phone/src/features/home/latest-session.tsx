import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../ui/figure';
import { FigureGrid } from '../../ui/figure-grid';
import { Icon } from '../../ui/icon';
import { Bleed } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GUTTER, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TrackOutline } from '../../ui/track-outline';
import { useFormat } from '../auth/account';
import { sessionCaption } from '../history/session-caption.ts';
import { HeldRecords } from '../records/held-records';
import { type FigureName, type FigureValues, quantityOf } from '../session-detail/figures/figures.ts';
import { t as figureLabel } from '../session-detail/figures/strings.ts';
import type { ListedSession } from '../sessions/listed-session.ts';
import { StatusChip } from '../sessions/status-chip';
import { t } from './strings.ts';

/** The first is set large. */
function figuresOf({ stats }: ListedSession): FigureName[] {
  if (!stats) return ['totalDistM'];
  if (stats.runCount === 0) return ['totalDistM', 'totalTimeS'];
  return ['foilDistM', 'foilTimeS', 'longestRunM', stats.pumpCount === null ? 'max3sSpeedMs' : 'pumpCount'];
}

export function LatestSession({ session }: { session: ListedSession }) {
  const navigation = useNavigation();
  const format = useFormat();
  const values: FigureValues = session.stats ?? { totalDistM: session.rawDistanceM };
  const [lead, ...others] = figuresOf(session);
  const figure = (name: FigureName) => ({ label: figureLabel(name), quantity: quantityOf(format, values, name) });
  return (
    <Bleed>
      <Touchable onPress={() => navigation.navigate('SessionDetail', { id: session.id })}>
        <TrackOutline outline={session.outline} height={200} offFoil={session.stats?.runCount === 0} />
        <View style={styles.sheet}>
          <View style={styles.line}>
            <View style={styles.fill}>
              <Text variant="label" color="muted">
                {t('latest')}
              </Text>
              <Text variant="title">{format.date(session.startedAt, session.timeZone)}</Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {sessionCaption(format, session)}
              </Text>
            </View>
            {session.status !== 'analyzed' && <StatusChip status={session.status} />}
            <Icon icon={ChevronRight} color="muted" size={20} />
          </View>
          <FigureGrid>
            <Figure size="hero" {...figure(lead)} />
          </FigureGrid>
          <FigureGrid columns={3}>
            {others.map((name) => (
              <Figure key={name} size="value" {...figure(name)} />
            ))}
          </FigureGrid>
        </View>
      </Touchable>
      <View style={styles.sheet}>
        <HeldRecords sessionId={session.id} />
      </View>
    </Bleed>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingHorizontal: GUTTER },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.md },
  fill: { flex: 1 },
});
