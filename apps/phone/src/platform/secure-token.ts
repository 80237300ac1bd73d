import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// Uploads go on while the phone is locked, and a backup must not sign in another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The sign-in token, in the keychain. */
export const secureToken = {
  get: (): string | undefined => SecureStore.getItem(KEY, OPTIONS) ?? undefined,
  set: (token: string): void => SecureStore.setItem(KEY, token, OPTIONS),
  remove: (): void => void SecureStore.deleteItemAsync(KEY, OPTIONS),
};
