import { HeaderHeightContext } from '@react-navigation/elements';
import { type ComponentRef, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from './refresh';
import { column, GUTTER, HAIRLINE, makeStyles, space } from './theme';

interface Props {
  children: ReactNode;
  /** False for a screen that holds a `List` or a map: it then fills the space, without a gutter. */
  scroll?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** Starts right under the header, for a screen that opens with a picture. */
  flush?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** The frame of every screen: a readable column that keeps clear of the status bar, the home bar and the keyboard. */
export function Screen({ children, scroll = true, footer, onRefresh, flush, scrollRef }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}
    >
      {headerHeight === 0 && <View style={{ height: insets.top }} />}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a page that has no control on it.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            flush && styles.flush,
            { paddingBottom: space.xxl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={styles.footerRule}>
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Lets a map or a picture run from edge to edge. */
export function Bleed({ children }: { children: ReactNode }) {
  return <View style={useStyles().bleed}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { ...column, flexGrow: 1, gap: space.xl, paddingHorizontal: GUTTER, paddingTop: space.sm },
  flush: { paddingTop: 0 },
  fill: { ...column, flex: 1 },
  footerRule: { borderTopWidth: HAIRLINE, borderColor: colors.rule },
  footer: { ...column, gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.md },
  bleed: { marginHorizontal: -GUTTER },
}));
