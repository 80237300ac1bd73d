import { defineStrings } from '../i18n/define-strings.ts';

export const t = defineStrings('map', {
  en: {
    unavailable: 'Map unavailable',
    twoFingers: 'Use two fingers to move the map',
    scrollToZoom: 'Hold {{key}} and scroll to zoom',
    controlKey: 'Ctrl',
    attribution: 'Map credits',
  },
  de: {
    unavailable: 'Karte nicht verfügbar',
    twoFingers: 'Bewege die Karte mit zwei Fingern',
    scrollToZoom: 'Zum Zoomen {{key}} halten und scrollen',
    controlKey: 'Strg',
    attribution: 'Kartenquellen',
  },
  fr: {
    unavailable: 'Carte indisponible',
    twoFingers: 'Déplace la carte avec deux doigts',
    scrollToZoom: 'Maintiens {{key}} et fais défiler pour zoomer',
    controlKey: 'Ctrl',
    attribution: 'Crédits de la carte',
  },
});
