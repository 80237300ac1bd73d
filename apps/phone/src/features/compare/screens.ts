import { CompareFoilsScreen } from './compare-foils-screen';
import { CompareRunsScreen } from './compare-runs-screen';
import { t } from './strings.ts';

export const compareScreens = {
  CompareRuns: { screen: CompareRunsScreen, linking: 'compare/runs', options: () => ({ title: t('runs') }) },
  CompareFoils: { screen: CompareFoilsScreen, linking: 'compare/foils', options: () => ({ title: t('foils') }) },
};
