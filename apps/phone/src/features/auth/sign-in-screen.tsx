import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GUTTER, space } from '../../ui/theme';
import { PrivacyButton } from '../privacy/privacy-button';
import { APPLE_SIGN_IN_WORKS_HERE } from './apple';
import { AppleSignIn } from './apple-sign-in';
import { DrawnTrack } from './drawn-track';
import { LinkForm } from './link-form';
import { t } from './strings.ts';

/** `linkFailure` says why the link that opened the app did not sign in. */
export function SignInScreen({ linkFailure }: { linkFailure: unknown }) {
  const [withLink, setWithLink] = useState(!APPLE_SIGN_IN_WORKS_HERE);
  return (
    <Screen flush>
      <View style={styles.picture}>
        <DrawnTrack />
      </View>
      <View style={styles.group}>
        <Text variant="hero" heading={1}>
          Pumpfoil
        </Text>
        <Text>{t('promise')}</Text>
      </View>
      <View style={styles.group}>
        {APPLE_SIGN_IN_WORKS_HERE && <AppleSignIn />}
        {withLink ? (
          <LinkForm failure={linkFailure} />
        ) : (
          <Button variant="plain" label={t('useLink')} onPress={() => setWithLink(true)} />
        )}
      </View>
      <View>
        <View style={styles.privacy}>
          <Icon icon={Lock} color="muted" size={18} />
          <Text variant="caption" color="muted" style={styles.privacyText}>
            {t('privacy')}
          </Text>
        </View>
        <PrivacyButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, maxHeight: 400, marginHorizontal: -GUTTER, marginBottom: -space.md },
  group: { gap: space.sm },
  privacy: { flexDirection: 'row', gap: space.sm },
  privacyText: { flex: 1 },
});
