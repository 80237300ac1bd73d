import {
  createPathConfigForStaticNavigation,
  DarkTheme,
  DefaultTheme,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { chatScreens } from '../features/chat/screens';
import { communityScreens } from '../features/community/screens';
import { compareScreens } from '../features/compare/screens';
import { foilScreens } from '../features/foils/screens';
import { historyScreens } from '../features/history/screens';
import { homeScreens } from '../features/home/screens';
import { moderationScreens } from '../features/moderation/screens';
import { profileScreens } from '../features/profile/screens';
import { progressScreens } from '../features/progress/screens';
import { recordsScreens } from '../features/records/screens';
import { sessionDetailScreens } from '../features/session-detail/screens';
import { watchScreens } from '../features/watch/screens';
import { ErrorBoundary } from '../ui/error-boundary';
import { Header } from '../ui/header';
import { useTheme } from '../ui/theme';

/** Each feature's `screens.ts` gives its components, paths and titles. The routes' types follow from them. */
const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { header: (props) => <Header {...props} /> },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: {
    ...homeScreens,
    ...historyScreens,
    ...sessionDetailScreens,
    ...recordsScreens,
    ...progressScreens,
    ...compareScreens,
    ...foilScreens,
    ...watchScreens,
    ...profileScreens,
    ...communityScreens,
    ...chatScreens,
    ...moderationScreens,
  },
});

type RootStackType = typeof RootStack;
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

export const Screens = RootStack.getComponent();

/** `/app` in browsers, and empty on a phone. */
const BASE_PATH = process.env.EXPO_BASE_URL ?? '';
const HOME_PATH = `${BASE_PATH}/`;

const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['pumpfoil://'],
  // With Home beneath every deep link, Back always has somewhere to go.
  config: {
    path: BASE_PATH || undefined,
    initialRouteName: 'Home',
    screens: createPathConfigForStaticNavigation(RootStack) ?? {},
  },
  // The library would drop the last slash of Home's address, which makes a sign-in link reload the page.
  getStateFromPath: (path, config) =>
    path === HOME_PATH ? { routes: [{ name: 'Home' }] } : getStateFromPath(path, config),
  getPathFromState(state, config) {
    const path = getPathFromState(state, config);
    return path === BASE_PATH ? HOME_PATH : path;
  },
};

const documentTitle = {
  formatter: (options?: { title?: string }) => [...new Set([options?.title, 'Pumpfoil'])].filter(Boolean).join(' · '),
};

export function Navigation({ children }: { children: ReactNode }) {
  const { colors, dark } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground, card: colors.ground } };
  }, [colors, dark]);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      {children}
    </NavigationContainer>
  );
}
