import { ProfileButton } from '../profile/profile-button';
import { HomeScreen } from './home-screen';

export const homeScreens = {
  Home: { screen: HomeScreen, linking: '', options: { title: 'Pumpfoil', headerRight: () => <ProfileButton /> } },
};
