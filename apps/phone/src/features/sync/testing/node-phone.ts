import type { WatchInbox } from '../../../../modules/watch-link/watch-link.ts';
import type { ApiClient } from '../../../api/client.ts';
import type { FileStore, UploadFile } from '../../../platform/file-store-types.ts';
import { joinTabs, type Tabs } from '../../../platform/tabs.ts';
import { type Clock, systemClock } from '../clock.ts';
import { type EntryIndex, Outbox } from '../outbox.ts';
import type { Riders } from '../riders.ts';
import { createTransport } from '../transport.ts';
import { UploadQueue } from '../upload-queue.ts';
import { WatchDrain } from '../watch-drain.ts';
import { memoryFiles, memoryIndex } from './memory-storage.ts';

interface PhoneOptions {
  accountId: string;
  api: ApiClient;
  inbox: WatchInbox;
  files?: FileStore;
  index?: EntryIndex;
  riders?: Riders;
  clock?: Clock;
  tabs?: Tabs;
  isOnline?(): boolean;
  isInBackground?(): boolean;
  uploadFile?: UploadFile;
}

const uploadByFetch =
  (files: FileStore): UploadFile =>
  async ({ name, url, headers, signal }) => {
    const body = new FormData();
    body.append('file', new Blob([(await files.read(name)) ?? '']), name);
    const answer = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: answer.status, header: (header) => answer.headers.get(header), text: await answer.text() };
  };

/** A launch of the app's sync in Node, with the real queue and transport. By default it uploads over HTTP. */
export function launchPhone(options: PhoneOptions) {
  const { accountId, api, inbox, files = memoryFiles(), index = memoryIndex(), clock = systemClock } = options;
  const { riders = [{ accountId, since: 0 }], tabs = joinTabs(accountId), isOnline = () => true } = options;
  const transport = createTransport({
    api,
    clock,
    folder: accountId,
    uploadFile: options.uploadFile ?? uploadByFetch(files),
    isInBackground: options.isInBackground ?? (() => false),
    connectivity: { isOnline, check: async () => {} },
  });
  const queue = new UploadQueue({ accountId, outbox: new Outbox(files, index), transport, clock, tabs });
  const watchDrain = new WatchDrain({ inbox, queue, accountId, riders, clock });
  void queue.start();

  return {
    queue,
    watchDrain,
    /** Resolves when the inbox is drained and everything that is due has been sent. */
    async catchUp() {
      await watchDrain.run();
      await queue.wake();
    },
  };
}
