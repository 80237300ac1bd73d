import { accountStorage } from '../../platform/storage';
import { localCopies } from '../sessions/local-copies';
import { eraseAccountData, openOutbox, recordSignIn } from './account-data';
import { entrySchema, readArrival } from './queued-file.ts';
import { riderAt } from './riders.ts';
import { sessionFile } from './testing/faulty-server.ts';

const mockFolders = {};
jest.mock('../../platform/file-store', () => ({
  openFileStore(folder) {
    mockFolders[folder] ??= new Map();
    return require('./testing/memory-storage.ts').memoryFiles(mockFolders[folder]);
  },
}));

/** Leaves a queued recording and a local copy on the phone, and gives a look at what remains of them. */
async function leaveTraces(accountId) {
  recordSignIn(accountId);
  const outbox = openOutbox(accountId);
  await outbox.add(readArrival(sessionFile(crypto.randomUUID(), 0), 0), false);
  await localCopies(accountId).writeList([]);
  const [name] = outbox.entries.keys();
  return () => ({
    files: Object.entries(mockFolders).flatMap(([folder, files]) => (folder.includes(accountId) ? [...files] : []))
      .length,
    indexed: accountStorage(accountId).item(`upload:${name}`, entrySchema).get() !== undefined,
  });
}

test("erasing an account removes its recordings, copies and claim on the watch's files, and nobody else's", async () => {
  const [first, second] = [await leaveTraces('first'), await leaveTraces('second')];
  await eraseAccountData('first');
  expect(first()).toEqual({ files: 0, indexed: false });
  expect(second()).toEqual({ files: 2, indexed: true });
  expect(riderAt(recordSignIn('second'), 0)).toBeNull();
});
