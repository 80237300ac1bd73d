import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { typedText } from './text.ts';

export const createSignInLink = endpoint({
  method: 'POST',
  path: '/staff/links',
  summary: 'Make a sign-in link for a handle; a new handle creates an account',
  staff: true,
  body: z.object({ handle: typedText().normalize().min(1).max(100) }),
  response: z.object({ url: z.string(), code: z.string() }),
});
