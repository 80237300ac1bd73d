import type { Config } from '@pumpfoil/core/api/config';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import Watch from 'lucide-react-native/icons/watch';
import { t as community } from '../community/strings.ts';
import { FoilIcon } from '../foils/foil-icon';
import { t as foils } from '../foils/strings.ts';
import { t as history } from '../history/strings.ts';
import { t as progress } from '../progress/strings.ts';
import { t as records } from '../records/strings.ts';
import { t as watch } from '../watch/strings.ts';

type Routes = ReactNavigation.RootParamList;

interface WayOn {
  screen: { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];
  title: string;
  icon: LucideIcon;
  /** Hides the entry while the server has this flag off. */
  flag?: keyof Pick<Config, 'community_enabled'>;
}

/** The screens that Home leads to, in order. */
export const WAYS_ON: WayOn[] = [
  { screen: 'History', title: history('title'), icon: History },
  { screen: 'Records', title: records('title'), icon: Trophy },
  { screen: 'Progress', title: progress('title'), icon: ChartColumn },
  { screen: 'Foils', title: foils('title'), icon: FoilIcon },
  { screen: 'WatchSetup', title: watch('title'), icon: Watch },
  { screen: 'Community', title: community('title'), icon: UsersRound, flag: 'community_enabled' },
];
