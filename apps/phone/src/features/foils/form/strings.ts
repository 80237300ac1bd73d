import { defineStrings } from '../../../i18n/define-strings.ts';

export const t = defineStrings('foilForm', {
  en: {
    name: 'Name',
    nameHint: 'Type a brand or model to find it in the catalogue.',
    suggestions: 'Wings from the catalogue',
    wingAreaCm2: 'Front wing area',
    spanMm: 'Span',
    mastCm: 'Mast length',
    share: 'Share in the catalogue',
    shareHint: 'Others see its name and dimensions, and nothing of you. It stays there if you delete your account.',
    offline: 'You are offline. You can save once you are connected.',
  },
  de: {
    name: 'Name',
    nameHint: 'Tipp Marke oder Modell ein, um es im Katalog zu finden.',
    suggestions: 'Flügel aus dem Katalog',
    wingAreaCm2: 'Fläche des Frontflügels',
    spanMm: 'Spannweite',
    mastCm: 'Mastlänge',
    share: 'Im Katalog teilen',
    shareHint: 'Andere sehen Name und Maße, aber nichts von dir. Es bleibt dort, wenn du dein Konto löschst.',
    offline: 'Du bist offline. Sobald du verbunden bist, kannst du speichern.',
  },
  fr: {
    name: 'Nom',
    nameHint: 'Tape une marque ou un modèle pour le trouver dans le catalogue.',
    suggestions: 'Ailes du catalogue',
    wingAreaCm2: 'Surface de l’aile avant',
    spanMm: 'Envergure',
    mastCm: 'Longueur du mât',
    share: 'Partager dans le catalogue',
    shareHint: 'Les autres voient son nom et ses dimensions, rien de toi. Il y reste si tu supprimes ton compte.',
    offline: 'Tu es hors ligne. Tu pourras enregistrer une fois la connexion revenue.',
  },
});
