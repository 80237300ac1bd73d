import { deburr } from 'es-toolkit/string';

/** The words of a name without case or accents. Zürich, Zuerich and Zurich become one. */
export const foldedWords = (text: string) =>
  deburr(text.normalize('NFKD').toLowerCase())
    .replace(/([aou])e+/g, '$1')
    .split(/[\s\p{P}\p{C}]+/u)
    .filter(Boolean);

/** A regular expression for a word of letters with one of them wrong, missing or too many, or with two swapped. */
export const slipPattern = (letters: string[]) =>
  letters
    .flatMap((letter, i) => [
      letters.toSpliced(i, 1, '.?'),
      letters.toSpliced(i, 0, '.'),
      letters.toSpliced(i, 2, letters[i + 1] ?? '', letter),
    ])
    .map((variant) => variant.join(''))
    .join('|');
