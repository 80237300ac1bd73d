import { RecordsScreen } from './records-screen';
import { t } from './strings.ts';

export const recordsScreens = {
  Records: { screen: RecordsScreen, linking: 'records', options: () => ({ title: t('title') }) },
};
