import { and, type SQL, sql } from 'drizzle-orm';
import { deburr } from 'es-toolkit/string';
import { spots } from './tables.ts';

/** In a shorter word, one wrong letter makes it match too much. */
const MIN_LETTERS_FOR_TYPO = 5;

/** The words of a name without case or accents. Zürich, Zuerich and Zurich become one. */
const foldedWords = (text: string) =>
  deburr(text.normalize('NFKD').toLowerCase())
    .replace(/([aou])e+/g, '$1')
    .split(/[\s\p{P}\p{C}]+/u)
    .filter(Boolean);

/** Without spaces either, since riders disagree on where they go. */
export const foldName = (name: string) => foldedWords(name).join('');

const hasWord = (word: string) => sql`strpos(${spots.foldedName}, ${word}) > 0`;

/** Also with one letter wrong, missing or too many, or with two swapped. */
function hasWordRoughly(word: string): SQL {
  const letters = [...word];
  if (letters.length < MIN_LETTERS_FOR_TYPO || /\P{L}/u.test(word)) return hasWord(word);
  const variants = letters.flatMap((letter, i) => [
    letters.toSpliced(i, 1, '.?'),
    letters.toSpliced(i, 0, '.'),
    letters.toSpliced(i, 2, letters[i + 1] ?? '', letter),
  ]);
  const pattern = variants.map((variant) => variant.join('')).join('|');
  // One slip leaves the word's start or its end whole, which is many times quicker to look for.
  const middle = letters.length >> 1;
  const [start, end] = [letters.slice(0, middle), letters.slice(middle + 1)].map((part) => hasWord(part.join('')));
  return sql`case when ${start} or ${end} then ${spots.foldedName} ~ ${pattern} else false end`;
}

/** The conditions for the spots that a rider's words mean: as typed, and allowing for slips. */
export function nameConditions(typed: string) {
  const words = foldedWords(typed);
  const hasAll = (has: (word: string) => SQL) => and(...words.map(has)) ?? sql`strpos(${spots.name}, ${typed}) > 0`;
  return { exact: hasAll(hasWord), rough: hasAll(hasWordRoughly) };
}
