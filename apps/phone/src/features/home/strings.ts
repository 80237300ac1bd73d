import { defineStrings } from '../../i18n/define-strings.ts';

export const t = defineStrings('home', {
  en: {
    latest: 'Latest session',
    foilDistance: 'Foiling distance',
    rawDistance: 'Distance',
    longestRun: 'Longest run',
    runs: 'Runs',
    pumps: 'Pumps',
    topSpeed: 'Best 3 s',
    sync: 'Sync',
    waysOn: 'Go to',
  },
  de: {
    latest: 'Letzte Session',
    foilDistance: 'Foil-Distanz',
    rawDistance: 'Distanz',
    longestRun: 'Längster Run',
    runs: 'Runs',
    pumps: 'Pumps',
    topSpeed: 'Beste 3 s',
    sync: 'Synchronisierung',
    waysOn: 'Weiter zu',
  },
  fr: {
    latest: 'Dernière session',
    foilDistance: 'Distance en vol',
    rawDistance: 'Distance',
    longestRun: 'Plus long run',
    runs: 'Runs',
    pumps: 'Pumps',
    topSpeed: 'Meilleures 3 s',
    sync: 'Synchronisation',
    waysOn: 'Aller à',
  },
});
