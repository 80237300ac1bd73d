import { AppState, Platform } from 'react-native';
import { watchLink } from '../../../modules/watch-link';
import { connectivity } from '../../platform/connectivity';
import { joinTabs, type Tabs } from '../../platform/tabs';
import { uploadFile } from '../../platform/upload-file';
import type { Account } from '../auth/auth';
import { invalidateSessions } from '../sessions/keys.ts';
import { openOutbox, outboxFolder, recordSignIn } from './account-data';
import { systemClock as clock } from './clock.ts';
import { createTransport } from './transport.ts';
import { UploadQueue } from './upload-queue.ts';
import { WatchDrain } from './watch-drain.ts';

const isInBackground = () => Platform.OS === 'ios' && AppState.currentState !== 'active';

/** One sign-in's queue, tied to the device: its storage, the watch, the network and other tabs. */
class AccountSync {
  readonly queue: UploadQueue;
  readonly watchDrain: WatchDrain;
  readonly #account: Account;
  readonly #tabs: Tabs;
  #holders = 0;
  #subscriptions: (() => void)[] = [];

  constructor(account: Account) {
    const { id: accountId, api } = account;
    const folder = outboxFolder(accountId);
    const transport = createTransport({ api, folder, uploadFile, connectivity, isInBackground, clock });
    this.#account = account;
    this.#tabs = joinTabs(folder);
    this.queue = new UploadQueue({ accountId, outbox: openOutbox(accountId), transport, clock, tabs: this.#tabs });
    const riders = recordSignIn(accountId);
    this.watchDrain = new WatchDrain({ inbox: watchLink.inbox, queue: this.queue, accountId, riders, clock });
  }

  /** Keeps the sync running until the returned function is called. The screens hold it, and so does a background task. */
  hold(): () => void {
    if (this.#holders++ === 0) this.#start();
    return () => {
      if (--this.#holders > 0) return;
      for (const unsubscribe of this.#subscriptions) unsubscribe();
      void this.queue.stop();
    };
  }

  /** Takes in what the watch has delivered, and sends what is due. */
  readonly catchUp = async () => {
    await this.watchDrain.run();
    await this.queue.wake();
  };

  #start() {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && this.catchUp());
    this.#subscriptions = [
      () => foreground.remove(),
      watchLink.inbox.onFile(this.catchUp),
      connectivity.subscribe(this.catchUp),
      this.#tabs.onChange(() => {
        void invalidateSessions(this.#account.queryClient);
        void this.queue.reload();
      }),
    ];
    void this.queue.start();
    void this.catchUp();
  }
}

const syncs = new WeakMap<Account, AccountSync>();

export function syncOf(account: Account): AccountSync {
  const sync = syncs.get(account) ?? new AccountSync(account);
  syncs.set(account, sync);
  return sync;
}
