import { createInstance } from 'i18next';
import { currentLocale, LANGUAGES, type Language } from './locale.ts';

type Strings = Record<string, string>;
type PluralSuffix = '_one' | '_other';
type Key<S> = keyof S extends infer K ? (K extends `${infer Stem}${PluralSuffix}` ? Stem : K & string) : never;
type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholders<Rest> : never;
type ValueNames<S, K extends string> =
  Placeholders<S[keyof S & (K | `${K}${PluralSuffix}`)]> | (`${K}_other` extends keyof S ? 'count' : never);
type Values<Names extends string> = [Names] extends [never]
  ? []
  : [values: { [Name in Names]: Name extends 'count' ? number : string | number }];

export interface Translate<S> {
  <K extends Key<S>>(key: K, ...values: Values<ValueNames<S, K>>): string;
  has(key: string): key is Key<S>;
  translations: Record<Language, Strings>;
}

const i18next = createInstance();
// React escapes what it shows, and a rider's text is never read as a placeholder.
i18next.init({
  resources: {},
  fallbackLng: 'en',
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false },
});

/** A feature's strings, kept in its `strings.ts`. The English ones type the keys and their placeholders. */
export function defineStrings<const S extends Strings>(
  namespace: string,
  translations: { en: S } & Record<Exclude<Language, 'en'>, NoInfer<Record<keyof S, string>>>,
): Translate<S> {
  for (const language of LANGUAGES) i18next.addResourceBundle(language, namespace, translations[language]);

  const translate = (key: string, values?: Record<string, string | number>) =>
    i18next.t(key, { ns: namespace, lng: currentLocale().language, count: countOf(values), replace: values });
  const has = (key: string): key is Key<S> => Object.hasOwn(translations.en, key);
  return Object.assign(translate, { has, translations });
}

const countOf = (values?: Record<string, string | number>) =>
  typeof values?.count === 'number' ? values.count : undefined;
