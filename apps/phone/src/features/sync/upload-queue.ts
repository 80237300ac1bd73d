import type { Tabs } from '../../platform/tabs.ts';
import { FIRST_DELAY_MS } from './backoff.ts';
import { type Arrival, type QueuedFile, UNTRIED } from './queued-file.ts';
import { Sender, type SenderParts } from './sender.ts';

export interface QueueState {
  loaded: boolean;
  files: QueuedFile[];
  /** The ids of deleted sessions that the server may still list. */
  deleting: string[];
  renamed: Sender['renamed'];
}

interface QueueParts extends SenderParts {
  tabs: Tabs;
}

/**
 * Takes one account's recordings to the server, one at a time: recorded → uploading → analyzing, or failed. A file
 * stays until `release`, so that the phone can show the session up to the moment when the server's result is there.
 */
export class UploadQueue {
  readonly #parts: QueueParts;
  readonly #sender: Sender;
  readonly #listeners = new Set<() => void>();
  /** Present between `start` and `stop`. */
  #active: AbortController | undefined;
  #state: QueueState = { loaded: false, files: [], deleting: [], renamed: {} };
  #running: Promise<void> = Promise.resolve();
  #nextRound: Promise<void> | undefined;
  #cancelTimer = () => {};

  constructor(parts: QueueParts) {
    this.#parts = parts;
    this.#sender = new Sender(parts, () => this.#announce());
  }

  readonly getState = () => this.#state;

  readonly subscribe = (listener: () => void) => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  start(): Promise<void> {
    this.#active ??= new AbortController();
    return this.reload();
  }

  /** Ends all sending. The files stay for the rider's next sign-in. */
  stop(): Promise<void> {
    this.#active?.abort();
    this.#active = undefined;
    this.#cancelTimer();
    return this.#running;
  }

  /** Shows what is in storage at once, even while another tab is the one that sends. Never rejects. */
  async reload() {
    await this.#load().catch(() => {});
    await this.wake();
  }

  /** Resolves once the file is durable, and rejects when storage is full. */
  async add(arrival: Arrival, { restore }: { restore: boolean }) {
    if (!this.#state.loaded) await this.#load();
    await this.#change(this.#parts.outbox.add(arrival, restore));
    void this.wake();
  }

  /** Gives failed or waiting sessions a fresh set of attempts. */
  async retry(ids: string[]) {
    const { outbox } = this.#parts;
    const unsent = ids
      .flatMap((id) => outbox.namesOf(id))
      .filter((name) => outbox.entries.get(name)?.status !== 'analyzing');
    await this.#change(Promise.all(unsent.map((name) => outbox.update(name, UNTRIED))));
    void this.wake();
  }

  /** Deletes a session here at once, and on the server as soon as it can: an upload may have arrived unanswered. */
  async discard(id: string) {
    await this.#change(this.#parts.outbox.discard(id));
    void this.wake();
  }

  /** Lets go of an uploaded file. */
  async release(name: string) {
    const { outbox } = this.#parts;
    if (outbox.entries.get(name)?.status === 'analyzing') await this.#change(outbox.remove(name));
  }

  read(name: string) {
    return this.#parts.outbox.read(name);
  }

  /** Sends whatever is due, and resolves when that is done. Never rejects. */
  wake(): Promise<void> {
    this.#nextRound ??= this.#running.then(() => {
      this.#nextRound = undefined;
      return this.#round();
    });
    this.#running = this.#nextRound;
    return this.#nextRound;
  }

  async #load() {
    try {
      await this.#parts.outbox.reconcile(this.#parts.clock.now());
    } finally {
      this.#publish();
    }
  }

  async #round() {
    const { tabs, clock } = this.#parts;
    const signal = this.#active?.signal;
    this.#cancelTimer();
    if (signal && this.#sender.canSend()) {
      const sending = tabs.exclusively(async () => {
        await this.#load();
        await this.#sender.sendDue(signal);
      });
      // If storage fails, nothing is lost: a later round carries on from what is stored.
      await sending.catch(() => this.#sender.rest(FIRST_DELAY_MS));
    }
    // Offline there is no timer: the return of the connection wakes the queue.
    const delayMs = this.#sender.nextDelayMs();
    if (this.#active && delayMs !== undefined) this.#cancelTimer = clock.after(delayMs, () => void this.wake());
  }

  #change(work: Promise<unknown>) {
    return work.finally(() => this.#announce());
  }

  #announce() {
    this.#publish();
    this.#parts.tabs.announceChange();
  }

  #publish() {
    const { entries, deleting } = this.#parts.outbox;
    const files = [...entries].map(
      ([name, entry]): QueuedFile => ({
        ...entry,
        name,
        status: name === this.#sender.uploading ? 'uploading' : entry.status,
      }),
    );
    this.#state = { loaded: true, files, deleting, renamed: this.#sender.renamed };
    for (const listener of this.#listeners) listener();
  }
}
