import { SessionDetailScreen } from './session-detail-screen';
import { t } from './strings.ts';

export const sessionDetailScreens = {
  SessionDetail: { screen: SessionDetailScreen, linking: 'sessions/:id', options: () => ({ title: t('title') }) },
};
