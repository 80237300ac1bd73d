import { defineStrings } from '../../i18n/define-strings.ts';

export const t = defineStrings('home', {
  en: { latest: 'Latest session', sync: 'Sync' },
  de: { latest: 'Letzte Session', sync: 'Synchronisierung' },
  fr: { latest: 'Dernière session', sync: 'Synchronisation' },
});
