import type { PublicRider } from '@pumpfoil/core/api/sharing';
import Ban from 'lucide-react-native/icons/ban';
import { OfflineBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormFailure } from '../../ui/form';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { useToast } from '../../ui/toast';
import { useFormat } from '../auth/account';
import { RiderName } from '../sharing/rider-name';
import { useBlockedRiders, useBlocking } from './queries.ts';
import { t } from './strings.ts';

export function BlockedScreen() {
  const { query, items, loadMore } = useBlockedRiders();

  function noRiders() {
    if (items) return <EmptyState icon={Ban} title={t('noneBlocked')} text={t('noneBlockedText')} />;
    return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <LoadingState />;
  }

  return (
    <Screen scroll={false}>
      <List
        data={items}
        keyExtractor={(rider) => rider.id}
        // The key keeps a recycled row from showing another rider's failure.
        renderItem={({ item }) => <BlockedRow key={item.id} rider={item} />}
        onRefresh={query.refetch}
        onEndReached={loadMore}
        header={items ? <OfflineBanner /> : null}
        footer={query.isFetchingNextPage ? <LoadingState /> : null}
        empty={noRiders()}
      />
    </Screen>
  );
}

function BlockedRow({ rider }: { rider: PublicRider & { blockedAt: string } }) {
  const format = useFormat();
  const toast = useToast();
  const unblocking = useBlocking('unblock', rider.id, () =>
    toast({ text: t('unblocked', { name: rider.displayName }) }),
  );
  return (
    <>
      <Row
        title={<RiderName rider={rider} />}
        subtitle={t('blockedOn', { date: format.date(rider.blockedAt) })}
        trailing={<Button label={t('unblock')} busy={unblocking.isPending} onPress={unblocking.mutate} />}
      />
      <FormFailure form={{ failure: unblocking.error }} />
    </>
  );
}
