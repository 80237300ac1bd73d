import { z } from 'zod';
import { endpoint } from './endpoint.ts';

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything that is stored about the rider, with tracks, heart rate and acceleration',
  download: 'application/json',
});

export const exportFileName = (date: Date) => `pumpfoil-export-${date.toISOString().slice(0, 10)}.json`;

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Erase the account at once, and end its tokens here and at Apple',
});

export const receiveAppleNotification = endpoint({
  method: 'POST',
  path: '/auth/apple/notifications',
  summary: "Apple's word that a rider has withdrawn their consent or deleted their Apple Account",
  public: true,
  body: z.object({ payload: z.string().min(1).max(8192) }),
  response: z.object({ status: z.literal('ok') }),
});
