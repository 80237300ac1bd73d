import { defineStrings } from '../../i18n/define-strings.ts';

export const t = defineStrings('auth', {
  en: {
    promise: 'Every run, pump and glide, from your wrist.',
    privacy:
      'Your tracks and heart rate are stored with your account. Sessions stay private until you share them, and heart rate is never shared. No ads, no tracking, nothing sold.',
    signIn: 'Sign in',
    signingIn: 'Signing in…',
    unavailable: 'Sign-in unavailable, try again',
    useLink: 'Use a sign-in link',
    linkLabel: 'Sign-in link',
    linkHint: 'The server prints a link when it starts. Whoever runs it can make you one with “pumpfoil link NAME”.',
    nowSignedInAs: 'You are now signed in as {{name}}.',
  },
  de: {
    promise: 'Jeder Run, jeder Pump, jede Gleitphase – direkt vom Handgelenk.',
    privacy:
      'Deine Tracks und dein Puls werden mit deinem Konto gespeichert. Sessions bleiben privat, bis du sie teilst, und dein Puls wird nie geteilt. Keine Werbung, kein Tracking, kein Datenverkauf.',
    signIn: 'Anmelden',
    signingIn: 'Anmeldung läuft…',
    unavailable: 'Anmeldung nicht verfügbar, versuch es noch einmal',
    useLink: 'Anmeldelink verwenden',
    linkLabel: 'Anmeldelink',
    linkHint:
      'Der Server zeigt beim Start einen Link an. Wer ihn betreibt, kann dir mit „pumpfoil link NAME“ einen erstellen.',
    nowSignedInAs: 'Du bist jetzt als {{name}} angemeldet.',
  },
  fr: {
    promise: 'Chaque run, chaque pump, chaque glisse, depuis ton poignet.',
    privacy:
      'Tes traces et ta fréquence cardiaque sont enregistrées avec ton compte. Tes sessions restent privées tant que tu ne les partages pas, et ta fréquence cardiaque n’est jamais partagée. Ni publicité, ni pistage, ni revente.',
    signIn: 'Se connecter',
    signingIn: 'Connexion…',
    unavailable: 'Connexion indisponible, réessaie',
    useLink: 'Utiliser un lien de connexion',
    linkLabel: 'Lien de connexion',
    linkHint:
      'Le serveur affiche un lien au démarrage. La personne qui le gère peut t’en créer un avec « pumpfoil link NAME ».',
    nowSignedInAs: 'Tu utilises maintenant le compte de {{name}}.',
  },
});
