import { englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { HttpError } from '../http/errors.ts';
import { abusiveWords } from './abusive-words.ts';

const matcher = new RegExpMatcher({ ...abusiveWords.build(), ...englishRecommendedTransformers });

/** The library reads signs as letters, which finds "$hit" but hides the edges of "(shit!)". So both forms are tried. */
export function isAbusive(text: string): boolean {
  const plain = text
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replaceAll('ß', 'ss');
  return matcher.hasMatch(plain) || matcher.hasMatch(plain.replace(/[^\p{Letter}\p{Number}]+/gu, ' '));
}

/** For any text that other riders will read. */
export function requireCivil(text: string): void {
  if (isAbusive(text)) {
    throw new HttpError(400, 'abusive_text', 'This text has a word that the community rules forbid.');
  }
}
