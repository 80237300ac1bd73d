import { z } from 'zod';
import { deviceStorage } from './storage';

/** Browsers have no keychain. The token is kept where only this origin can read it. */
export const secureToken = deviceStorage.item('token', z.string());
