import { defineStrings } from '../../i18n/define-strings.ts';

export const t = defineStrings('privacy', {
  en: {
    title: 'Privacy',
    open: 'More on privacy',
    promise: 'No ads, no analytics, no tracking. Nothing about you is sold.',
    stored: 'What is stored',
    account: 'Your account',
    accountText:
      'Display name, units, weight, badge, the date you joined and your sign-ins. Apple’s identifier for you and a token to end that link, or the handle of your sign-in link. No email address.',
    sessions: 'Your sessions',
    sessionsText:
      'Each recording in full: times, time zone, GPS track, heart rate and acceleration. Its analysis, note, foil and spot. Of a deleted session, only its id.',
    contributions: 'What you add',
    contributionsText:
      'Foils, spots, chat messages, feedback, reports, the riders you block, when you accepted the community rules, and any ban.',
    traffic: 'Your requests',
    trafficText:
      'Short-lived counts that limit abuse, under a hash of your account or, after a failed sign-in, of your IP address. Your position is sent to find nearby spots, and is not kept.',
    device: 'On your devices',
    deviceText:
      'Recordings until they are uploaded, unsent text, watch settings and copies for use offline. They stay when you sign out. The watch also saves each workout to Apple Health.',
    seen: 'Who sees it',
    riders: 'Other riders',
    ridersText:
      'Your name and badge with your messages and shared sessions. Without your name, the spots you add and the foils you share. Of a shared session: its date and time, its spot, and the track and figures of its detected runs, also on leaderboards. Never heart rate, weight, power, notes or the way to the water.',
    staff: 'The people who run this server',
    staffText:
      'They read feedback and reports, with your name. They hold the database, and so can reach everything in it.',
    maps: 'The map provider',
    mapsText:
      'Maps are loaded from {{host}}. It sees your IP address and the areas you look at, which include where you ride. It gets neither your tracks nor your name.',
    noMapsText: 'None: this server has maps without tiles.',
    mapbox: 'Mapbox',
    mapboxText: 'Its library draws the maps, with telemetry switched off. It still counts the devices that use it.',
    apple: 'Apple',
    appleText: 'If you sign in with Apple, it knows that you use this app. This server sends it none of your sessions.',
    choices: 'What you can do',
    export: 'Export',
    exportText: 'Profile gives you what your account holds as one JSON file.',
    delete: 'Delete',
    deleteText:
      'Deleting your account in Profile erases it at once, on the server and on that device. Your messages stay as empty lines from a “deleted user”, and your spots and shared foils stay without an owner. Earlier backups last until the server’s operator removes them. If the app is still listed under Sign in with Apple in your Apple Account, remove it there.',
    contact: 'Ask',
    contactText: 'Write to {{email}}.',
    noContactText: 'Use the feedback form in Profile.',
  },
  de: {
    title: 'Datenschutz',
    open: 'Mehr zum Datenschutz',
    promise: 'Keine Werbung, keine Analysedienste, kein Tracking. Nichts über dich wird verkauft.',
    stored: 'Was gespeichert wird',
    account: 'Dein Konto',
    accountText:
      'Anzeigename, Einheiten, Gewicht, Abzeichen, Beitrittsdatum und deine Anmeldungen. Apples Kennung für dich und ein Token zum Lösen dieser Verbindung, oder der Kontoname deines Anmeldelinks. Keine E-Mail-Adresse.',
    sessions: 'Deine Sessions',
    sessionsText:
      'Jede Aufzeichnung vollständig: Zeiten, Zeitzone, GPS-Track, Puls und Beschleunigung. Dazu Analyse, Notiz, Foil und Spot. Von einer gelöschten Session nur ihre ID.',
    contributions: 'Was du hinzufügst',
    contributionsText:
      'Foils, Spots, Chat-Nachrichten, Feedback, Meldungen, wen du blockierst, wann du die Community-Regeln akzeptiert hast und eine etwaige Sperre.',
    traffic: 'Deine Anfragen',
    trafficText:
      'Kurzlebige Zähler gegen Missbrauch, unter einem Hash deines Kontos oder, nach einer gescheiterten Anmeldung, deiner IP-Adresse. Dein Standort wird gesendet, um Spots in der Nähe zu finden, und nicht gespeichert.',
    device: 'Auf deinen Geräten',
    deviceText:
      'Aufzeichnungen bis zum Hochladen, ungesendete Texte, Uhr-Einstellungen und Offline-Kopien. Sie bleiben, wenn du dich abmeldest. Die Uhr speichert jedes Training auch in Apple Health.',
    seen: 'Wer es sieht',
    riders: 'Andere Rider',
    ridersText:
      'Name und Abzeichen bei deinen Nachrichten und geteilten Sessions. Ohne deinen Namen deine Spots und geteilten Foils. Von einer geteilten Session: Datum und Uhrzeit, den Spot sowie Track und Werte der erkannten Runs, auch in Bestenlisten. Nie Puls, Gewicht, Leistung, Notizen oder den Weg ans Wasser.',
    staff: 'Wer diesen Server betreibt',
    staffText: 'Liest Feedback und Meldungen, mit deinem Namen, und hat mit der Datenbank Zugriff auf alles darin.',
    maps: 'Der Kartenanbieter',
    mapsText:
      'Karten werden von {{host}} geladen. Der Anbieter sieht deine IP-Adresse und welche Gegenden du ansiehst, also auch, wo du fährst. Deine Tracks und deinen Namen erhält er nicht.',
    noMapsText: 'Keiner: Dieser Server zeigt Karten ohne Kartenbilder.',
    mapbox: 'Mapbox',
    mapboxText:
      'Die Bibliothek von Mapbox zeichnet die Karten, ohne Telemetrie. Sie zählt trotzdem die Geräte, die sie nutzen.',
    apple: 'Apple',
    appleText:
      'Meldest du dich mit Apple an, weiß Apple, dass du diese App nutzt. Dieser Server sendet keine Sessions an Apple.',
    choices: 'Was du tun kannst',
    export: 'Exportieren',
    exportText: 'Im Profil bekommst du den Inhalt deines Kontos als eine JSON-Datei.',
    delete: 'Löschen',
    deleteText:
      'Löschst du dein Konto im Profil, ist es sofort weg, auf dem Server und auf diesem Gerät. Deine Nachrichten bleiben als leere Zeilen eines gelöschten Kontos, deine Spots und geteilten Foils bleiben ohne Besitzer. Frühere Backups bestehen, bis der Betreiber sie entfernt. Steht die App in deinem Apple Account noch unter „Mit Apple anmelden“, entferne sie dort.',
    contact: 'Fragen',
    contactText: 'Schreib an {{email}}.',
    noContactText: 'Nutze das Feedback-Formular im Profil.',
  },
  fr: {
    title: 'Confidentialité',
    open: 'Plus sur la confidentialité',
    promise: 'Ni publicité, ni mesure d’audience, ni pistage. Rien sur toi n’est vendu.',
    stored: 'Ce qui est enregistré',
    account: 'Ton compte',
    accountText:
      'Nom affiché, unités, poids, badge, date d’inscription et connexions. L’identifiant qu’Apple te donne et un jeton pour rompre ce lien, ou l’identifiant de ton lien de connexion. Pas d’adresse e-mail.',
    sessions: 'Tes sessions',
    sessionsText:
      'Chaque enregistrement en entier : heures, fuseau horaire, trace GPS, fréquence cardiaque et accélération. Son analyse, sa note, son foil et son spot. D’une session supprimée, seul l’identifiant.',
    contributions: 'Ce que tu ajoutes',
    contributionsText:
      'Foils, spots, messages, avis, signalements, personnes bloquées, date d’acceptation des règles de la communauté et exclusion éventuelle.',
    traffic: 'Tes requêtes',
    trafficText:
      'Des compteurs éphémères contre les abus, sous une empreinte de ton compte ou, après un échec de connexion, de ton adresse IP. Ta position est envoyée pour trouver les spots proches, sans être conservée.',
    device: 'Sur tes appareils',
    deviceText:
      'Les enregistrements jusqu’à leur envoi, les textes non envoyés, les réglages de la montre et des copies hors ligne. Ils restent après la déconnexion. La montre enregistre aussi chaque exercice dans Apple Santé.',
    seen: 'Qui le voit',
    riders: 'Les autres riders',
    ridersText:
      'Ton nom et ton badge avec tes messages et tes sessions partagées. Sans ton nom, tes spots et tes foils partagés. D’une session partagée : la date et l’heure, le spot, la trace et les chiffres des runs détectés, y compris dans les classements. Jamais la fréquence cardiaque, le poids, la puissance, les notes ni le trajet jusqu’à l’eau.',
    staff: 'Les personnes qui gèrent ce serveur',
    staffText:
      'Elles lisent les avis et les signalements, avec ton nom. Elles détiennent la base de données, et ont donc accès à tout son contenu.',
    maps: 'Le fournisseur de cartes',
    mapsText:
      'Les cartes viennent de {{host}}. Il voit ton adresse IP et les zones que tu regardes, donc celles où tu navigues. Il ne reçoit ni tes traces ni ton nom.',
    noMapsText: 'Aucun : ce serveur affiche les cartes sans fond.',
    mapbox: 'Mapbox',
    mapboxText:
      'Sa bibliothèque dessine les cartes, sans télémétrie. Elle compte tout de même les appareils qui l’utilisent.',
    apple: 'Apple',
    appleText:
      'Si tu te connectes avec Apple, Apple sait que tu utilises cette app. Ce serveur ne lui envoie aucune session.',
    choices: 'Ce que tu peux faire',
    export: 'Exporter',
    exportText: 'Le profil te donne le contenu de ton compte en un fichier JSON.',
    delete: 'Supprimer',
    deleteText:
      'Supprimer ton compte dans le profil l’efface aussitôt, du serveur et de cet appareil. Tes messages restent sous forme de lignes vides d’un compte supprimé, tes spots et tes foils partagés restent sans propriétaire. Les sauvegardes antérieures durent jusqu’à ce que le gestionnaire du serveur les efface. Si l’app figure encore sous « Se connecter avec Apple » dans ton compte Apple, retire-la.',
    contact: 'Poser une question',
    contactText: 'Écris à {{email}}.',
    noContactText: 'Utilise le formulaire d’avis du profil.',
  },
});
