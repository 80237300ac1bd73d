import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../i18n/errors.ts';
import { common } from '../../i18n/strings.ts';
import { useOnline } from '../../platform/connectivity';
import { Banner, OfflineBanner } from '../../ui/banner';
import { List } from '../../ui/list';
import { RefreshButton } from '../../ui/refresh';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { LoadingState } from '../../ui/states';
import { space } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { ImportButton } from '../import/import-button';
import type { ListedSession } from '../sessions/listed-session.ts';
import { useSessions } from '../sessions/use-sessions';
import { byMonth, type HistoryLine } from './by-month.ts';
import { NoSessions } from './no-sessions';
import { SessionRow } from './session-row';
import { t } from './strings.ts';

export function HistoryScreen() {
  const format = useFormat();
  const online = useOnline();
  const list = useSessions();
  const { sessions, error, refresh } = list;
  const lines = useMemo(() => byMonth(format, sessions), [format, sessions]);
  const isStale = online && error && sessions.length > 0;
  return (
    <Screen scroll={false}>
      <List
        data={lines}
        renderItem={renderLine}
        keyExtractor={(line) => line.key}
        getItemType={(line) => line.kind}
        onRefresh={refresh}
        onEndReached={list.loadMore}
        header={
          isStale ? (
            <Banner tone="warning" text={errorText(error)} action={{ label: common('retry'), onPress: refresh }} />
          ) : (
            <OfflineBanner text={t('offline')} />
          )
        }
        footer={list.isLoadingMore ? <LoadingState /> : null}
        empty={<NoSessions {...list} />}
      />
    </Screen>
  );
}

function renderLine({ item, index }: { item: HistoryLine<ListedSession>; index: number }) {
  if (item.kind === 'session') return <SessionRow session={item.session} />;
  return (
    <View style={index === 0 ? styles.firstMonth : styles.month}>
      <Section title={item.title} />
    </View>
  );
}

/** The buttons in History's header. */
export function HistoryActions() {
  const { sessions, refresh } = useSessions();
  return (
    <>
      {sessions.length > 0 && <ImportButton compact />}
      <RefreshButton onRefresh={refresh} />
    </>
  );
}

const styles = StyleSheet.create({ firstMonth: { paddingTop: space.sm }, month: { paddingTop: space.xl } });
