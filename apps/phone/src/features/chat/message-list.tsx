import type { ChatMessage } from '@pumpfoil/core/api/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { common } from '../../i18n/strings.ts';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { GUTTER, makeStyles, RADIUS, space } from '../../ui/theme';
import { useAccount } from '../auth/account';
import { type Line, toLines } from './lines.ts';
import { MessageLine } from './message-line';
import type { RoomState } from './room.ts';
import { t } from './strings.ts';

/** Within this share of the list's height from its end, the list follows new messages. */
const FOLLOW_SHARE = 0.25;

interface Props {
  messages: ChatMessage[];
  older: RoomState['older'];
  onLoadOlder(): void;
  onPress(message: ChatMessage): void;
}

/** Newest at the bottom. A rider who has scrolled up stays where they are, unless they send something. */
export function MessageList({ messages, older, onLoadOlder, onPress }: Props) {
  const styles = useStyles();
  const riderId = useAccount().id;
  const list = useRef<FlashListRef<Line>>(null);
  const [following, setFollowing] = useState(true);
  const lines = useMemo(() => toLines(messages), [messages]);
  const toNewest = () => list.current?.scrollToEnd({ animated: false });

  const newest = messages.at(-1);
  const showIfOwn = useEffectEvent((message?: ChatMessage) => message?.userId === riderId && toNewest());
  useEffect(() => void showIfOwn(newest), [newest]);

  function trackPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { height } = nativeEvent.layoutMeasurement;
    setFollowing(nativeEvent.contentSize.height - nativeEvent.contentOffset.y - height <= height * FOLLOW_SHARE);
  }

  return (
    // The keyboard, a banner or a longer draft takes height from the list.
    <View role="log" aria-label={t('messages')} style={styles.frame} onLayout={() => following && toNewest()}>
      {older === 'failed' && (
        <Banner tone="warning" text={t('olderFailed')} action={{ label: common('retry'), onPress: onLoadOlder }} />
      )}
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <MessageLine {...item} onPress={onPress} />}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_SHARE,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        onScroll={trackPosition}
        keyboardShouldPersistTaps="handled"
      />
      {!following && (
        <View style={styles.toNewest}>
          <IconButton icon={ArrowDown} label={t('toNewest')} onPress={toNewest} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1 },
  toNewest: {
    position: 'absolute',
    right: GUTTER,
    bottom: space.md,
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
  },
}));
