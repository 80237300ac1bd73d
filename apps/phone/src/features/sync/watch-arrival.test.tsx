import { act, screen, waitFor } from '@testing-library/react-native';
import { watchLink } from '../../../modules/watch-link';
import { connectivity } from '../../platform/connectivity';
import { uploadFile } from '../../platform/upload-file';
import { renderSignedIn } from '../../testing/render';
import { StatusChip } from '../sessions/status-chip';
import { useSessions } from '../sessions/use-sessions';
import { syncOf } from './account-sync';
import { SyncProvider } from './sync-provider';
import { SyncStatus } from './sync-status';
import { sessionFile } from './testing/faulty-server.ts';

// The native halves: the watch's inbox, the file system, the upload task and the system's scheduler.
jest.mock('../../../modules/watch-link', () => ({
  watchLink: { inbox: require('./testing/memory-storage.ts').memoryInbox() },
}));
jest.mock('../../platform/file-store', () => ({
  openFileStore: () => require('./testing/memory-storage.ts').memoryFiles(),
}));
jest.mock('../../platform/upload-file', () => ({ uploadFile: jest.fn() }));
jest.mock('../../platform/background-task', () => ({ defineBackgroundTask: () => () => {} }));

const PATIENTLY = { timeout: 30_000 };
const id = crypto.randomUUID();
const server = { reachable: false, sessions: [] };

globalThis.fetch = async (url) => {
  if (!server.reachable) throw new TypeError('Network request failed');
  const body = url.endsWith(id) ? server.sessions[0] : { items: server.sessions, nextCursor: null };
  return { status: 200, headers: new Headers(), text: async () => JSON.stringify(body) };
};

uploadFile.mockImplementation(async () => {
  const times = { startedAt: '2026-06-01T09:00:00.000Z', endedAt: '2026-06-01T09:00:05.000Z', timeZone: null };
  const choices = { foilId: null, spotId: null, spotName: null, note: '', shared: false, overrides: [] };
  const results = { status: 'analyzed', rawDistanceM: 18, stats: null, outline: null, analysis: null, track: null };
  server.sessions = [{ id, userId: id, simulated: false, ...times, ...choices, ...results }];
  return { status: 200, header: () => null, text: JSON.stringify({ id, status: 'analyzing' }) };
});

function Statuses() {
  return useSessions().sessions.map((session) => <StatusChip key={session.id} status={session.status} />);
}

test('acceptance 3: a file from the watch link is recorded while offline, then uploaded and analyzed', async () => {
  await connectivity.check();
  const account = await renderSignedIn(
    <SyncProvider>
      <SyncStatus />
      <Statuses />
    </SyncProvider>,
  );
  await screen.findByText('No pending uploads', {}, PATIENTLY);

  await act(async () => watchLink.inbox.deliver(sessionFile(id, Date.parse('2026-06-01T09:00:00Z'))));
  await screen.findByText('Recorded', {}, PATIENTLY);
  await screen.findByText('1 pending upload', {}, PATIENTLY);
  expect(await watchLink.inbox.list()).toEqual([]);
  expect(uploadFile).not.toHaveBeenCalled();

  server.reachable = true;
  await act(() => connectivity.check());
  await screen.findByText('Analyzed', {}, PATIENTLY);
  await waitFor(() => expect(syncOf(account).queue.getState().files).toEqual([]), PATIENTLY);
  await screen.findByText('No pending uploads', {}, PATIENTLY);
  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(uploadFile.mock.calls[0][0].headers.authorization).toBe('Bearer test-token');

  await screen.unmount();
  account.queryClient.clear();
});
