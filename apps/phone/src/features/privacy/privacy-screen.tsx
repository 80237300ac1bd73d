import { Screen } from '../../ui/screen';
import { PrivacyNotice } from './privacy-notice';

export function PrivacyScreen() {
  return (
    <Screen>
      <PrivacyNotice />
    </Screen>
  );
}
