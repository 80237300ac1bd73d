import { and, type SQL, sql } from 'drizzle-orm';
import { foldedWords, slipPattern } from '../search/words.ts';
import { spots } from './tables.ts';

/** In a shorter word, one wrong letter makes it match too much. */
const MIN_LETTERS_FOR_TYPO = 5;

/** Without spaces either, since riders disagree on where they go. */
export const foldName = (name: string) => foldedWords(name).join('');

const hasWord = (word: string) => sql`strpos(${spots.foldedName}, ${word}) > 0`;

/** Also with one letter wrong, missing or too many, or with two swapped. */
function hasWordRoughly(word: string): SQL {
  const letters = [...word];
  if (letters.length < MIN_LETTERS_FOR_TYPO || /\P{L}/u.test(word)) return hasWord(word);
  // One slip leaves the word's start or its end whole, which is many times quicker to look for.
  const middle = letters.length >> 1;
  const [start, end] = [letters.slice(0, middle), letters.slice(middle + 1)].map((part) => hasWord(part.join('')));
  return sql`case when ${start} or ${end} then ${spots.foldedName} ~ ${slipPattern(letters)} else false end`;
}

/** The conditions for the spots that a rider's words mean: as typed, and allowing for slips. */
export function nameConditions(typed: string) {
  const words = foldedWords(typed);
  const hasAll = (has: (word: string) => SQL) => and(...words.map(has)) ?? sql`strpos(${spots.name}, ${typed}) > 0`;
  return { exact: hasAll(hasWord), rough: hasAll(hasWordRoughly) };
}
