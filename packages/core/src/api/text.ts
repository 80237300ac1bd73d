import { z } from 'zod';

/** Text that a rider typed: trimmed, and without NUL, which the database cannot store. */
export const typedText = () =>
  z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim();
