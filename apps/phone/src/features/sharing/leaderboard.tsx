import { LEADERBOARD_METRICS, type LeaderboardMetric, type Standing } from '@pumpfoil/core/api/sharing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from '../../ui/figure';
import { Pennant } from '../../ui/pennant';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useAccount, useFormat } from '../auth/account';
import { t as figureLabel } from '../session-detail/figures/strings.ts';
import { useLeaderboard } from './queries.ts';
import { RiderRow } from './rider-row';
import { t } from './strings.ts';

const PERIODS = ['allTime', 'thisYear'] as const;

/** Held by the screen, since a list's header does not outlive a visit to another screen. */
export function useBoardChoice() {
  const [metric, setMetric] = useState<LeaderboardMetric>('longestRunM');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('allTime');
  return { metric, setMetric, period, setPeriod };
}

type Props = { spotId: string } & ReturnType<typeof useBoardChoice>;

export function Leaderboard({ spotId, metric, setMetric, period, setPeriod }: Props) {
  const year = period === 'thisYear' ? new Date().getFullYear() : undefined;
  const { data, error, refetch } = useLeaderboard(spotId, { metric, year });

  function standings() {
    if (!data) return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />;
    if (data.items.length === 0) return <EmptyState title={t('noStandings')} text={t('noStandingsText')} />;
    return data.items.map((standing) => <StandingRow key={standing.rider.id} metric={data.metric} {...standing} />);
  }

  return (
    <Section title={t('leaderboard')}>
      <View style={styles.choices}>
        <Segmented<LeaderboardMetric>
          label={t('metric')}
          options={LEADERBOARD_METRICS.map((value) => ({ value, label: figureLabel(value) }))}
          value={metric}
          onChange={setMetric}
        />
        <Segmented
          label={t('period')}
          options={PERIODS.map((value) => ({ value, label: t(value) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <View role="group" aria-label={t('leaderboard')}>
        {standings()}
      </View>
    </Section>
  );
}

function StandingRow({ metric, rank, rider, value, sessionId, ...when }: Standing & { metric: LeaderboardMetric }) {
  const format = useFormat();
  const isOwn = rider.id === useAccount().id;
  const date = format.date(when.startedAt, when.timeZone);
  return (
    <RiderRow
      sessionId={sessionId}
      rider={rider}
      caption={isOwn ? `${t('you')} · ${date}` : date}
      leading={
        <Text variant="value" color={isOwn ? 'accent' : 'muted'} align="right" style={styles.rank}>
          {format.number(rank)}
        </Text>
      }
    >
      <View style={styles.value}>
        {rank === 1 && <Pennant label={t('record')} />}
        <Numeral size="value" quantity={metric === 'longestRunM' ? format.distance(value) : format.speed(value)} />
      </View>
    </RiderRow>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm, paddingBottom: space.sm },
  rank: { minWidth: 20 },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
