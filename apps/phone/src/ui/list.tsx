import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from './refresh';
import { GUTTER, space } from './theme';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Pull to refresh. For browsers, put a `RefreshButton` in the header too. */
  onRefresh?(): Promise<unknown>;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
}

/** A list of any length, inside `<Screen scroll={false}>`. Its rows get the gutter. */
export function List<Item>({ onRefresh, header, footer, empty, onScroll, ...list }: Props<Item>) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const flashList = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);
  // In browsers a covered screen has no size, and FlashList would mount every row in trying to fill it. So the list
  // leaves with the focus, and returns to where it was.
  const covered = !useIsFocused() && Platform.OS === 'web';
  if (covered) return null;

  const offsetOnReturn = offset.current;
  return (
    <FlashList
      ref={flashList}
      onLoad={() =>
        offsetOnReturn > 0 && flashList.current?.scrollToOffset({ offset: offsetOnReturn, animated: false })
      }
      onScroll={(event) => {
        const { contentOffset, layoutMeasurement } = event.nativeEvent;
        // A scroll's last event may come after the list is covered, and then reads zero.
        if (layoutMeasurement.height > 0) offset.current = contentOffset.y;
        onScroll?.(event);
      }}
      // A new first row should come into view, not push the list past it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + space.xl }}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      {...list}
    />
  );
}
