import { sum } from '@pumpfoil/core/analysis/numbers';
import type { CatalogueEntry } from '@pumpfoil/core/api/foils';
import { foldedWords, slipPattern } from '../search/words.ts';

/** How well a typed word fits an entry, best first. */
const FIT = { whole: 0, dimension: 1, start: 2, inside: 3, slip: 4 };
const MIN_LETTERS_INSIDE = 3;
const MIN_LETTERS_FOR_SLIP = 4;

/** Letters and digits are words apart, so that "png1300" is "PNG 1300". */
const wordsOf = (text: string) => foldedWords(text).flatMap((word) => word.match(/\p{L}+|\d+/gu) ?? []);

/** Looks for a typed word in words that are joined by spaces, where it may span several: "fone" is "F-One". */
function fitterOf(word: string): (name: string, entry: CatalogueEntry) => number | null {
  const letters = [...word];
  const isNumber = /\d/.test(word);
  const spread = isNumber ? word : letters.join(' ?');
  const whole = new RegExp(`(^| )${spread}( |$)`, 'u');
  const start = new RegExp(`(^| )${spread}`, 'u');
  const inside = !isNumber && letters.length >= MIN_LETTERS_INSIDE;
  const slip =
    !isNumber && letters.length >= MIN_LETTERS_FOR_SLIP ? new RegExp(`(^| )(${slipPattern(letters)})`, 'u') : null;
  return (name, { wingAreaCm2, spanMm }) => {
    if (whole.test(name)) return FIT.whole;
    if (Number(word) === wingAreaCm2 || Number(word) === spanMm) return FIT.dimension;
    if (start.test(name)) return FIT.start;
    if (inside && name.includes(word)) return FIT.inside;
    return slip?.test(name) ? FIT.slip : null;
  };
}

/**
 * The entries that a rider's words mean, best first and otherwise in the given order. Where none has all the words,
 * those with the most will do, if that is at least half: a size that is not listed shows the sizes that are.
 */
export function findEntries(entries: CatalogueEntry[], typed: string): CatalogueEntry[] {
  if (!typed) return entries;
  const fitters = wordsOf(typed).map(fitterOf);
  const scored = entries.map((entry) => {
    const name = wordsOf(entry.name).join(' ');
    return { entry, fits: fitters.flatMap((fit) => fit(name, entry) ?? []) };
  });
  const wordsNeeded = scored.reduce(
    (most, { fits }) => Math.max(most, fits.length),
    Math.ceil(fitters.length / 2) || 1,
  );
  return scored
    .filter(({ fits }) => fits.length === wordsNeeded)
    .sort((one, other) => sum(one.fits) - sum(other.fits))
    .map(({ entry }) => entry);
}
