import type { Position } from '@pumpfoil/core/geo';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Viewport } from '../../map/description.ts';
import { useOnline } from '../../platform/connectivity';
import { OfflineBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { LoadingState } from '../../ui/states';
import { GUTTER, space, useTheme } from '../../ui/theme';
import { useAccount } from '../auth/account';
import { writeCoordinates } from './add/coordinates.ts';
import { pinIn } from './map/frames.ts';
import { SpotsMap } from './map/spots-map';
import { spotKey, useRefreshCommunity } from './queries.ts';
import { SpotRow } from './spot-row';
import { NoSpots, SearchField } from './spot-search';
import { t } from './strings.ts';
import { useSpotSearch } from './use-spot-search.ts';
import { useWhereabouts } from './use-whereabouts.ts';

const MAP_SHARE = 0.34;

/** `show` is the id of a spot that was just added, for the map to go to. */
export function CommunityScreen({ route }: StaticScreenProps<{ show?: string } | undefined>) {
  const navigation = useNavigation();
  const { queryClient } = useAccount();
  const refresh = useRefreshCommunity();
  const online = useOnline();
  const { colors } = useTheme();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_SHARE);
  const { position, isDevice, isPending } = useWhereabouts();
  const search = useSpotSearch(position, { enabled: !isPending });
  const shown = queryClient.getQueryData<Position>(spotKey(route.params?.show ?? ''));
  const [viewport, setViewport] = useState<Viewport>();
  // On a phone, the keyboard and the map together would leave no room for what is found.
  const [typing, setTyping] = useState(false);

  const { query, items: spots, loadMore } = search;
  const order = position ? t(isDevice ? 'nearYou' : 'nearLatest') : t('byName');

  function addSpot() {
    const pin = pinIn(viewport, position);
    navigation.navigate('AddSpot', pin && { pin: writeCoordinates(pin) });
  }

  return (
    <Screen
      scroll={false}
      footer={
        !typing && (
          <>
            <OfflineBanner text={t('offline')} />
            <Button variant="primary" icon={Plus} label={t('add')} disabled={!online} onPress={addSpot} />
          </>
        )
      }
    >
      <View style={typing && styles.folded}>
        {/* A map that started before the rider's place is known would first load the whole world. */}
        {isPending ? (
          <View style={{ height: mapHeight, backgroundColor: colors.water }} />
        ) : (
          <SpotsMap
            height={mapHeight}
            home={position}
            shown={shown}
            viewport={viewport}
            onViewportChange={setViewport}
          />
        )}
      </View>
      <View style={styles.search}>
        <SearchField search={search} onFocus={() => setTyping(Platform.OS !== 'web')} onBlur={() => setTyping(false)} />
      </View>
      <List
        // A new order starts at the top, and screen readers get it too: recycled rows would keep the old one.
        key={spots?.[0]?.id}
        data={spots}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item }) => (
          <SpotRow spot={item} onPress={() => navigation.navigate('SpotDetail', { id: item.id })} />
        )}
        onRefresh={refresh}
        onEndReached={loadMore}
        header={spots?.length ? <Section title={order} /> : null}
        footer={query.isFetchingNextPage ? <LoadingState /> : null}
        empty={<NoSpots search={search} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  folded: { height: 0, overflow: 'hidden' },
  search: { paddingHorizontal: GUTTER, paddingTop: space.md, paddingBottom: space.xl },
});
