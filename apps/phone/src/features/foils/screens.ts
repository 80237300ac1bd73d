import { FoilScreen } from './foil-screen';
import { FoilsScreen } from './foils-screen';
import { AddFoilScreen, EditFoilScreen } from './form/form-screens';
import { t } from './strings.ts';

export const foilScreens = {
  Foils: { screen: FoilsScreen, linking: 'foils', options: () => ({ title: t('title') }) },
  Foil: { screen: FoilScreen, linking: 'foils/:id', options: () => ({ title: t('foil') }) },
  AddFoil: { screen: AddFoilScreen, linking: 'add-foil', options: () => ({ title: t('add') }) },
  EditFoil: { screen: EditFoilScreen, linking: 'foils/:id/edit', options: () => ({ title: t('edit') }) },
};
