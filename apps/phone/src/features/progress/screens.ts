import { ProgressScreen } from './progress-screen';
import { t } from './strings.ts';

export const progressScreens = {
  Progress: { screen: ProgressScreen, linking: 'progress', options: () => ({ title: t('title') }) },
};
