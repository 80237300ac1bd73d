import { t } from './strings.ts';
import { WatchSetupScreen } from './watch-setup-screen';

export const watchScreens = {
  WatchSetup: { screen: WatchSetupScreen, linking: 'watch', options: () => ({ title: t('title') }) },
};
