import type { SharedSummary } from '@pumpfoil/core/api/sharing';
import { Numeral } from '../../ui/figure';
import { Text } from '../../ui/text';
import { TrackOutline } from '../../ui/track-outline';
import { useFormat } from '../auth/account';
import { t as history } from '../history/strings.ts';
import { t as detail } from '../session-detail/strings.ts';
import { RiderRow } from './rider-row';

export function SharedSessionRow({ session }: { session: SharedSummary }) {
  const format = useFormat();
  const { id, rider, stats, outline, simulated } = session;
  const date = format.date(session.startedAt, session.timeZone);
  return (
    <RiderRow
      sessionId={id}
      rider={rider}
      caption={simulated ? `${date} · ${detail('simulated')}` : date}
      leading={<TrackOutline outline={outline} />}
    >
      <Numeral size="value" quantity={format.distance(stats.foilDistM)} />
      <Text variant="caption" color="muted">
        {history('runs', { count: stats.runCount })}
      </Text>
    </RiderRow>
  );
}
