// Hermes lacks the plural rules that i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { adoptLocale } from '../i18n/locale.ts';

adoptLocale(getLocales().map((locale) => locale.languageTag));
