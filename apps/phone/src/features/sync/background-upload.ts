import { defineBackgroundTask } from '../../platform/background-task';
import { connectivity } from '../../platform/connectivity';
import { auth } from '../auth/auth';
import { syncOf } from './account-sync';

export const allowBackgroundUploads = defineBackgroundTask('upload-sessions', async () => {
  const account = auth.current();
  if (!account) return;
  await connectivity.check();
  const sync = syncOf(account);
  const release = sync.hold();
  await sync.catchUp();
  release();
});
