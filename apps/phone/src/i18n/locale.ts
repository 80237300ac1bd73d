export const LANGUAGES = ['en', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Locale {
  language: Language;
  /** For dates and numbers, with the rider's region: `de-CH`. */
  tag: string;
}

let current: Locale = { language: 'en', tag: 'en' };

export const currentLocale = (): Locale => current;

/** Takes the first of the device's preferred locales that the app speaks, else English. Called once, at launch. */
export function adoptLocale(preferredTags: string[]): void {
  const spoken = preferredTags.flatMap((tag) =>
    LANGUAGES.filter((language) => tag.split('-')[0] === language).map((language) => ({ language, tag })),
  );
  // Where no language of ours is spoken, day-first dates and a 24-hour clock are the likelier custom.
  current = spoken[0] ?? { language: 'en', tag: 'en-GB' };
}
