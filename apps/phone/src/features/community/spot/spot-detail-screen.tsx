import type { Spot } from '@pumpfoil/core/api/spots';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../../ui/list';
import { RefreshButton } from '../../../ui/refresh';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { EmptyState, ErrorState, LoadingState } from '../../../ui/states';
import { space } from '../../../ui/theme';
import { useAccount } from '../../auth/account';
import { ChatButton } from '../../chat/chat-button';
import { ModerationButton } from '../../moderation/moderation-button';
import { isGone } from '../../sessions/session-cache';
import { Leaderboard, useBoardChoice } from '../../sharing/leaderboard';
import { useSpotSessions } from '../../sharing/queries.ts';
import { SharedSessionRow } from '../../sharing/shared-session-row';
import { useRefreshCommunity, useSpot } from '../queries.ts';
import { t } from '../strings.ts';
import { EditSpot } from './edit-spot';
import { SpotHead } from './spot-head';

export function SpotDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const { data, error, refetch } = useSpot(route.params.id);
  const spot = isGone(error) ? undefined : data;

  useLayoutEffect(() => {
    navigation.setOptions({ title: spot?.name ?? t('spot'), headerRight: () => spot && <SpotActions spot={spot} /> });
  }, [navigation, spot]);

  if (spot) return <SpotDetail key={spot.id} spot={spot} />;
  if (!error)
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  return (
    <Screen>
      {isGone(error) ? (
        <EmptyState icon={MapPinOff} title={t('gone')} text={t('goneText')} />
      ) : (
        <ErrorState error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}

function SpotActions({ spot }: { spot: Spot }) {
  const isCreator = spot.creatorId === useAccount().id;
  return (
    <>
      <RefreshButton onRefresh={useRefreshCommunity()} />
      {isCreator ? <EditSpot spot={spot} /> : <ModerationButton content={{ kind: 'spot', id: spot.id }} />}
    </>
  );
}

function SpotDetail({ spot }: { spot: Spot }) {
  const refresh = useRefreshCommunity();
  const board = useBoardChoice();
  const { query, items, loadMore } = useSpotSessions(spot.id);

  function noSessions() {
    if (query.error) return <ErrorState error={query.error} onRetry={() => void refresh()} />;
    return items ? <EmptyState title={t('noSessions')} text={t('noSessionsText')} /> : <LoadingState />;
  }

  return (
    <Screen scroll={false} footer={<ChatButton spotId={spot.id} />}>
      <List
        data={items}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <SharedSessionRow session={item} />}
        onRefresh={refresh}
        onEndReached={loadMore}
        header={
          <View style={styles.header}>
            <SpotHead spot={spot} />
            {Boolean(items?.length) && <Leaderboard spotId={spot.id} {...board} />}
            <Section title={t('sharedSessions')} />
          </View>
        }
        footer={query.isFetchingNextPage ? <LoadingState /> : null}
        empty={noSessions()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.xl } });
