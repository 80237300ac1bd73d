import { communityLayout } from '../community/community-gate';
import { ChatScreen } from './chat-screen';
import { t } from './strings.ts';

export const chatScreens = {
  Chat: {
    screen: ChatScreen,
    linking: 'spots/:id/chat',
    layout: communityLayout,
    options: () => ({ title: t('title') }),
  },
};
