import { z } from 'zod';

/** Text that a rider typed: trimmed, and without NUL, which the database cannot store. */
export const typedText = () =>
  z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim();

/** One line that is not empty. Characters that draw nothing do not make a name. */
export const typedName = () =>
  typedText()
    .overwrite((name) => (/[^\s\p{C}\p{DI}]/u.test(name) ? name.replace(/[\s\p{Cc}]+/gu, ' ').trim() : ''))
    .min(1);
