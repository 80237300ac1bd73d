import { HistoryActions, HistoryScreen } from './history-screen';
import { t } from './strings.ts';

export const historyScreens = {
  History: {
    screen: HistoryScreen,
    linking: 'history',
    options: () => ({ title: t('title'), headerRight: () => <HistoryActions /> }),
  },
};
