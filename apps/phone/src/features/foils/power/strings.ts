import { defineStrings } from '../../../i18n/define-strings.ts';

export const t = defineStrings('power', {
  en: {
    powerAt: 'Power at {{weight}} kg',
    efficientSpeed: 'Most efficient speed',
    efficientPower: 'Power at that speed',
    curve: 'Power over speed',
    key: 'At the red dot, each metre costs the least. At the ring you stay up longest: {{power}} at {{speed}}. Below about {{stall}} the wing stalls.',
    how: 'How power is estimated',
    explanation:
      'Your wing lifts you and {{gear}} kg of gear. That lift costs drag, most of all when you are slow or the span is short, and the wing and mast add friction that grows with speed. Drag times speed is the power that keeps you flying, and a session shows its average over your foiling time. Your legs do more than that, since pumping wastes some. Use it to compare foils and sessions, and not as a power meter.',
    weight: 'Rider weight',
    weightHint: 'For your power on every foil. No other rider sees it.',
    needsWeight: 'Power needs your weight.',
    setWeight: 'Set your weight',
  },
  de: {
    powerAt: 'Leistung bei {{weight}} kg',
    efficientSpeed: 'Effizientestes Tempo',
    efficientPower: 'Leistung dabei',
    curve: 'Leistung über dem Tempo',
    key: 'Am roten Punkt kostet jeder Meter am wenigsten. Am Ring bleibst du am längsten oben: {{power}} bei {{speed}}. Unter etwa {{stall}} reißt die Strömung ab.',
    how: 'So wird die Leistung geschätzt',
    explanation:
      'Dein Flügel trägt dich und {{gear}} kg Ausrüstung. Dieser Auftrieb kostet Widerstand, vor allem bei wenig Tempo oder kleiner Spannweite, und Flügel und Mast bringen Reibung dazu, die mit dem Tempo wächst. Widerstand mal Tempo ist die Leistung, die dich oben hält, und eine Session zeigt ihr Mittel über deine Foilzeit. Deine Beine leisten mehr, denn beim Pumpen geht etwas verloren. Der Wert taugt zum Vergleich von Foils und Sessions und ersetzt keine Messung.',
    weight: 'Dein Gewicht',
    weightHint: 'Für deine Leistung auf jedem Foil. Andere sehen es nicht.',
    needsWeight: 'Für die Leistung fehlt dein Gewicht.',
    setWeight: 'Gewicht eintragen',
  },
  fr: {
    powerAt: 'Puissance à {{weight}} kg',
    efficientSpeed: 'Vitesse optimale',
    efficientPower: 'Puissance à cette vitesse',
    curve: 'Puissance selon la vitesse',
    key: 'Au point rouge, chaque mètre coûte le moins. À l’anneau, tu voles le plus longtemps : {{power}} à {{speed}}. Sous {{stall}} environ, l’aile décroche.',
    how: 'Comment la puissance est estimée',
    explanation:
      'Ton aile te porte avec {{gear}} kg de matériel. Cette portance crée de la traînée, surtout à faible vitesse ou avec peu d’envergure, et l’aile et le mât ajoutent un frottement qui croît avec la vitesse. La traînée multipliée par la vitesse donne la puissance qui te maintient en vol, et une session en montre la moyenne sur ton temps de vol. Tes jambes en fournissent davantage, car le pumping en perd une partie. Ce chiffre sert à comparer foils et sessions, et ne remplace pas un capteur.',
    weight: 'Ton poids',
    weightHint: 'Pour ta puissance sur chaque foil. Les autres ne le voient pas.',
    needsWeight: 'Il manque ton poids pour calculer la puissance.',
    setWeight: 'Indiquer ton poids',
  },
});
