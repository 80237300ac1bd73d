import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore } from 'react';
import { auth } from '../features/auth/auth';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { t } from '../features/auth/strings.ts';
import { useOpenedLink } from '../features/auth/use-opened-link';
import { addressBar } from '../platform/address-bar';
import { FONT_FILES } from '../ui/fonts';
import { UiProvider } from '../ui/provider';
import { LoadingState } from '../ui/states';
import { useDeviceEvents } from './device-events';
import { SignedIn } from './signed-in';

export function App() {
  useDeviceEvents();
  return (
    <UiProvider>
      <StatusBar style="auto" />
      <SignedInOrNot />
    </UiProvider>
  );
}

function SignedInOrNot() {
  const [fontsLoaded, fontsFailed] = useFonts(FONT_FILES);
  const account = useSyncExternalStore(auth.subscribe, auth.current);
  const link = useOpenedLink();

  // The next rider starts on Home, not where the last one left.
  useEffect(() => auth.subscribe(() => auth.current() || addressBar.showHome()), []);

  if (!fontsLoaded && !fontsFailed) return null;
  if (link.signingIn) return <LoadingState label={t('signingIn')} />;
  return account ? <SignedIn key={account.id} account={account} /> : <SignInScreen linkFailure={link.failure} />;
}
