import type { User } from '@pumpfoil/core/api/user';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccountProvider } from '../features/auth/account';
import { auth } from '../features/auth/auth';
import { UiProvider } from '../ui/provider';

const Stack = createNativeStackNavigator();

export const newRider = (details: Partial<User> = {}): User => ({
  id: crypto.randomUUID(),
  displayName: 'Rider A',
  units: 'kmh',
  riderWeightKg: null,
  badgeLevel: 0,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...details,
});

/** Renders a component as the only screen of a new rider's app. */
export async function renderSignedIn(element: ReactElement, rider: Partial<User> = {}) {
  const account = auth.signIn({ token: 'test-token', user: newRider(rider) });
  await render(
    <UiProvider>
      <AccountProvider account={account}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AccountProvider>
    </UiProvider>,
  );
  return account;
}
