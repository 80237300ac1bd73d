import { defineStrings } from '../../i18n/define-strings.ts';

export const t = defineStrings('home', {
  en: { latest: 'Latest session', sync: 'Sync', waysOn: 'Go to' },
  de: { latest: 'Letzte Session', sync: 'Synchronisierung', waysOn: 'Weiter zu' },
  fr: { latest: 'Dernière session', sync: 'Synchronisation', waysOn: 'Aller à' },
});
