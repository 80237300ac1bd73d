import { openFileStore } from '../../platform/file-store';
import { accountStorage, deviceStorage } from '../../platform/storage';
import { localCopies } from '../sessions/local-copies';
import { Outbox } from './outbox.ts';
import { entrySchema } from './queued-file.ts';
import { afterErasing, afterSignIn, type Riders, ridersSchema } from './riders.ts';

const storedRiders = deviceStorage.item('riders', ridersSchema);

export const outboxFolder = (accountId: string) => `accounts/${accountId}/outbox`;

export function openOutbox(accountId: string): Outbox {
  const line = (name: string) => accountStorage(accountId).item(`upload:${name}`, entrySchema);
  return new Outbox(openFileStore(outboxFolder(accountId)), {
    get: (name) => line(name).get(),
    set: (name, entry) => line(name).set(entry),
    remove: (name) => line(name).remove(),
  });
}

/** Notes that the phone is this rider's from now on. */
export function recordSignIn(accountId: string): Riders {
  const riders = afterSignIn(storedRiders.get() ?? [], accountId, Date.now());
  try {
    storedRiders.set(riders);
  } catch {
    // With the storage full, this launch goes by the list in memory.
  }
  return riders;
}

/** Removes all that the phone holds of a deleted account. Its files still to come from the watch will be dropped. */
export async function eraseAccountData(accountId: string): Promise<void> {
  accountStorage(accountId).clear();
  await Promise.all([openFileStore(outboxFolder(accountId)).clear(), localCopies(accountId).erase()]);
  storedRiders.set(afterErasing(storedRiders.get() ?? [], accountId, Date.now()));
}
