import { defineStrings } from '../../i18n/define-strings.ts';

export const t = defineStrings('sessions', {
  en: {
    recorded: 'Recorded',
    uploading: 'Uploading',
    analyzing: 'Analyzing',
    analyzed: 'Analyzed',
    failed: 'Failed',
    uploadFailed: 'The upload failed. {{reason}}',
    uploadWaits:
      'The upload did not get through. The session is safe on this device, and the next try follows by itself.',
    analysisFailed: 'The server could not analyze this session. The recording is safe.',
    retry: 'Retry',
  },
  de: {
    recorded: 'Aufgezeichnet',
    uploading: 'Upload',
    analyzing: 'Auswertung',
    analyzed: 'Ausgewertet',
    failed: 'Fehlgeschlagen',
    uploadFailed: 'Der Upload ist fehlgeschlagen. {{reason}}',
    uploadWaits:
      'Der Upload kam nicht durch. Die Session ist auf diesem Gerät sicher, der nächste Versuch folgt von selbst.',
    analysisFailed: 'Der Server konnte diese Session nicht auswerten. Die Aufzeichnung ist sicher.',
    retry: 'Wiederholen',
  },
  fr: {
    recorded: 'Enregistrée',
    uploading: 'Envoi',
    analyzing: 'Analyse',
    analyzed: 'Analysée',
    failed: 'Échec',
    uploadFailed: 'L’envoi a échoué. {{reason}}',
    uploadWaits:
      'L’envoi n’a pas abouti. La session est en sécurité sur cet appareil et le prochain essai se fera tout seul.',
    analysisFailed: 'Le serveur n’a pas pu analyser cette session. L’enregistrement est en sécurité.',
    retry: 'Réessayer',
  },
});
