import { defineStrings } from '../../i18n/define-strings.ts';

export const t = defineStrings('history', {
  en: {
    title: 'History',
    empty: 'Record your first session on the watch.',
    emptyText:
      'It shows up here by itself. Until then, look around with a demo, or bring a recording from another watch.',
    offline: 'You are offline. These are the sessions kept on this device.',
    simulated: 'Simulated demo',
    runs_one: '{{count}} run',
    runs_other: '{{count}} runs',
    pumps_one: '{{shown}} pump',
    pumps_other: '{{shown}} pumps',
    inTotal: 'in total',
  },
  de: {
    title: 'Verlauf',
    empty: 'Zeichne deine erste Session mit der Uhr auf.',
    emptyText:
      'Sie erscheint hier von selbst. Sieh dich bis dahin mit einer Demo um oder importiere die Aufzeichnung einer anderen Uhr.',
    offline: 'Du bist offline. Das sind die Sessions auf diesem Gerät.',
    simulated: 'Simulierte Demo',
    runs_one: '{{count}} Run',
    runs_other: '{{count}} Runs',
    pumps_one: '{{shown}} Pump',
    pumps_other: '{{shown}} Pumps',
    inTotal: 'insgesamt',
  },
  fr: {
    title: 'Historique',
    empty: 'Enregistre ta première session avec la montre.',
    emptyText:
      'Elle apparaîtra ici toute seule. En attendant, explore une démo ou importe l’enregistrement d’une autre montre.',
    offline: 'Tu es hors ligne. Voici les sessions gardées sur cet appareil.',
    simulated: 'Démo simulée',
    runs_one: '{{count}} run',
    runs_other: '{{count}} runs',
    pumps_one: '{{shown}} pump',
    pumps_other: '{{shown}} pumps',
    inTotal: 'au total',
  },
});
