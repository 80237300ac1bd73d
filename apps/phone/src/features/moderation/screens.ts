import { communityLayout as layout } from '../community/community-gate';
import { BlockedScreen } from './blocked-screen';
import { RulesScreen } from './rules/rules-screen';
import { t as rules } from './rules/strings.ts';
import { t } from './strings.ts';

export const moderationScreens = {
  CommunityRules: { screen: RulesScreen, linking: 'rules', layout, options: () => ({ title: rules('title') }) },
  BlockedRiders: { screen: BlockedScreen, linking: 'blocked', layout, options: () => ({ title: t('blockedRiders') }) },
};
