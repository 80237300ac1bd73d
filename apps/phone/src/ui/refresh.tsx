import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { ActivityIndicator, Platform, RefreshControl, StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { t } from './strings.ts';
import { TARGET, useTheme } from './theme';

type Refresh = () => Promise<unknown>;

function useRefreshing(onRefresh?: Refresh) {
  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    // The screen shows a failure through its own query.
    const stop = () => setRefreshing(false);
    onRefresh?.().then(stop, stop);
  }
  return { refreshing, refresh };
}

/** Pull to refresh, for a scroll view's `refreshControl`. */
export function useRefreshControl(onRefresh?: Refresh) {
  const { colors } = useTheme();
  const { refreshing, refresh } = useRefreshing(onRefresh);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />;
}

/** Takes the place of pulling, which browsers lack. */
export function RefreshButton({ onRefresh }: { onRefresh: Refresh }) {
  const { colors } = useTheme();
  const { refreshing, refresh } = useRefreshing(onRefresh);
  if (Platform.OS !== 'web') return null;
  if (refreshing) return <ActivityIndicator aria-label={t('refresh')} color={colors.ink} style={styles.spinner} />;
  return <IconButton icon={RefreshCw} label={t('refresh')} onPress={refresh} />;
}

const styles = StyleSheet.create({ spinner: { width: TARGET, height: TARGET } });
