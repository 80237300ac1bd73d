import { signInWithApple, signInWithLink } from '@pumpfoil/core/api/auth';
import { z } from 'zod';
import { publicApi } from '../../api/public-api';
import { deviceStorage } from '../../platform/storage';
import { requestAppleCredential } from './apple';
import { auth } from './auth';

/** Signs in through Apple's sheet. Does nothing if the rider cancels it. */
export async function signInThroughApple(): Promise<void> {
  const credential = await requestAppleCredential();
  if (!credential) return;
  const { appleUserId, ...body } = credential;

  // Apple gives the name only once ever, so it is kept until our server has it.
  const keptName = deviceStorage.item(`apple-name-${appleUserId}`, z.string());
  if (body.name) keptName.set(body.name);
  auth.signIn(await publicApi.call(signInWithApple, { body: { ...body, name: keptName.get() } }));
  keptName.remove();
}

export async function signInThroughLink(code: string): Promise<void> {
  auth.signIn(await publicApi.call(signInWithLink, { body: { code } }));
}
