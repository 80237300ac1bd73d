import { HomeScreen } from './home-screen';

export const homeScreens = {
  Home: { screen: HomeScreen, linking: '', options: { title: 'Pumpfoil' } },
};
