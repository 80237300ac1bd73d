import type { WatchConfig } from '@pumpfoil/core/watch/config';
import type { WatchLink, WatchStatus } from '../../../modules/watch-link/watch-link.ts';
import type { StoredItem } from '../../platform/stored-item.ts';

/** Sends a config under the next version, and remembers it. */
export async function sendConfig(
  draft: WatchConfig,
  link: Pick<WatchLink, 'status' | 'sendConfig'>,
  lastSent: Pick<StoredItem<WatchConfig>, 'get' | 'set'>,
): Promise<void> {
  // The watch is ahead after the app was installed afresh. Its old version must not pass for the new one.
  const version = Math.max(lastSent.get()?.version ?? 0, link.status().configVersion ?? 0) + 1;
  const config = { ...draft, version };
  await link.sendConfig(JSON.stringify(config));
  lastSent.set(config);
}

/** Where the config of this version is now. */
export function deliveryOf(version: number, status: WatchStatus): 'onWatch' | 'underWay' | 'awaitsWatch' {
  if (!status.paired || !status.installed) return 'awaitsWatch';
  return status.configVersion === version ? 'onWatch' : 'underWay';
}
