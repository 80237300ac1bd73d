import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform, StyleSheet } from 'react-native';
import { RADIUS, useTheme } from '../../ui/theme';

export const APPLE_SIGN_IN_WORKS_HERE: boolean = Platform.OS === 'ios';

interface AppleCredential {
  appleUserId: string;
  identityToken: string;
  nonce: string;
  authorizationCode: string | null;
  name: string | null;
}

/** Opens Apple's sheet. Null when the rider cancels. */
export async function requestAppleCredential(): Promise<AppleCredential | null> {
  // Apple signs the hash into the token, and only we know what it is the hash of.
  const nonce = randomUUID();
  try {
    const { user, identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error('Apple gave no identity token.');
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || null;
    return { appleUserId: user, identityToken, nonce, authorizationCode, name };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export function AppleButton({ onPress }: { onPress(): void }) {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useTheme().dark ? WHITE : BLACK}
      cornerRadius={RADIUS}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 52 } });
