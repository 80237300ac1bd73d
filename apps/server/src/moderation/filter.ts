import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { HttpError } from '../http/errors.ts';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

export const isAbusive = (text: string): boolean => matcher.hasMatch(text);

/** For any text that other riders will read. */
export function requireCivil(text: string): void {
  if (isAbusive(text))
    throw new HttpError(400, 'abusive_text', 'This text has a word that the community rules forbid.');
}
