import { RefreshButton } from '../../ui/refresh';
import { CommunityMenu } from '../moderation/community-menu';
import { SharedSessionScreen } from '../sharing/shared-session-screen';
import { t as sharing } from '../sharing/strings.ts';
import { AddSpotScreen } from './add/add-spot-screen';
import { communityLayout as layout } from './community-gate';
import { CommunityScreen } from './community-screen';
import { useRefreshCommunity } from './queries.ts';
import { SpotDetailScreen } from './spot/spot-detail-screen';
import { t } from './strings.ts';

const CommunityActions = () => (
  <>
    <RefreshButton onRefresh={useRefreshCommunity()} />
    <CommunityMenu />
  </>
);

export const communityScreens = {
  Community: {
    screen: CommunityScreen,
    linking: 'community',
    layout,
    options: () => ({ title: t('title'), headerRight: () => <CommunityActions /> }),
  },
  AddSpot: { screen: AddSpotScreen, linking: 'add-spot', layout, options: () => ({ title: t('add') }) },
  SpotDetail: { screen: SpotDetailScreen, linking: 'spots/:id', layout, options: () => ({ title: t('spot') }) },
  SharedSession: {
    screen: SharedSessionScreen,
    linking: 'shared/:id',
    layout,
    options: () => ({ title: sharing('title') }),
  },
};
