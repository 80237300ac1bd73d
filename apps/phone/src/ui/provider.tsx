import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './confirm';
import { ErrorBoundary } from './error-boundary';
import { GestureRoot } from './gesture-root';
import { makeStyles } from './theme';
import { ToastProvider } from './toast';

/** What the components of the design system need around them. */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <GestureRoot style={useStyles().ground}>
      <SafeAreaProvider>
        <ToastProvider>
          <ConfirmProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
          </ConfirmProvider>
        </ToastProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const useStyles = makeStyles((colors) => ({ ground: { flex: 1, backgroundColor: colors.ground } }));
