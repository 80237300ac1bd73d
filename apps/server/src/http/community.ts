import type { Settings } from '../settings.ts';
import { HttpError } from './errors.ts';

export function requireCommunity({ communityEnabled }: Pick<Settings, 'communityEnabled'>): void {
  if (!communityEnabled)
    throw new HttpError(403, 'community_disabled', 'The community is switched off on this server.');
}
