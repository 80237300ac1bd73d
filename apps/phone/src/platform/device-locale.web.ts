import { adoptLocale, currentLocale } from '../i18n/locale.ts';

// A browser on Linux may report a variant that Intl refuses, as in `en-US@posix`.
adoptLocale(navigator.languages.map((tag) => tag.split('@')[0]));
document.documentElement.lang = currentLocale().language;
