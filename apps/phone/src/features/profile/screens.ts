import { PrivacyScreen } from '../privacy/privacy-screen';
import { t as privacy } from '../privacy/strings.ts';
import { ProfileScreen } from './profile-screen';
import { t } from './strings.ts';

export const profileScreens = {
  Profile: { screen: ProfileScreen, linking: 'profile', options: () => ({ title: t('title') }) },
  Privacy: { screen: PrivacyScreen, linking: 'privacy', options: () => ({ title: privacy('title') }) },
};
