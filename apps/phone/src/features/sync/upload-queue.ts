import { withDerivedId } from '@pumpfoil/core/import/session-id';
import type { Tabs } from '../../platform/tabs.ts';
import { afterFailedAttempt, FIRST_DELAY_MS, LONGEST_DELAY_MS } from './backoff.ts';
import type { Clock } from './clock.ts';
import { type Outbox, restores } from './outbox.ts';
import { type Arrival, type Entry, type QueuedFile, UNTRIED } from './queued-file.ts';
import type { Outcome, Transport } from './transport.ts';

export interface QueueState {
  loaded: boolean;
  files: QueuedFile[];
  /** The ids of deleted sessions that the server may still list. */
  deleting: string[];
  /** The new ids of sessions whose own id another rider holds. */
  renamed: Readonly<Record<string, string>>;
}

interface QueueParts {
  accountId: string;
  outbox: Outbox;
  transport: Transport;
  clock: Clock;
  tabs: Tabs;
}

/**
 * Takes one account's recordings to the server, one at a time: recorded → uploading → analyzing, or failed. A file
 * stays until `release`, so that the phone can show the session up to the moment when the server's result is there.
 */
export class UploadQueue {
  readonly #parts: QueueParts;
  readonly #listeners = new Set<() => void>();
  /** Present between `start` and `stop`. */
  #active: AbortController | undefined;
  #state: QueueState = { loaded: false, files: [], deleting: [], renamed: {} };
  #uploading: string | undefined;
  #renamed: Record<string, string> = {};
  /** Set by the server's Retry-After, or by trouble that belongs to no single file. */
  #restUntil = 0;
  #deleteAfter = 0;
  #running: Promise<void> = Promise.resolve();
  #nextRound: Promise<void> | undefined;
  #cancelTimer = () => {};

  constructor(parts: QueueParts) {
    this.#parts = parts;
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
    if (!signal || !this.#canSend()) return this.#schedule();
    try {
      await tabs.exclusively(async () => {
        await this.#load();
        await this.#sendDeletions();
        await this.#sendFiles(signal);
      });
    } catch {
      // Storage failed. Nothing is lost, and a later round carries on from what is stored.
      this.#restUntil = clock.now() + FIRST_DELAY_MS;
    }
    this.#schedule();
  }

  async #sendDeletions() {
    const { outbox, transport, clock } = this.#parts;
    for (const id of outbox.deleting) {
      if (!this.#canSend() || !this.#isDue(this.#deleteAfter)) return;
      if (await transport.delete(id)) await this.#change(outbox.confirmDeleted(id));
      else this.#deleteAfter = clock.now() + FIRST_DELAY_MS;
    }
  }

  async #sendFiles(signal: AbortSignal) {
    const { outbox, transport } = this.#parts;
    for (const name of [...outbox.entries.keys()]) {
      if (signal.aborted || !this.#canSend()) return;
      const entry = outbox.entries.get(name);
      if (entry?.status !== 'recorded' || !this.#isDue(entry.nextTryAt)) continue;
      this.#uploading = name;
      this.#publish();
      try {
        const outcome = await transport.upload(name, { restore: restores(name), signal });
        await this.#apply(outcome, name, entry);
      } finally {
        this.#uploading = undefined;
        this.#publish();
        this.#parts.tabs.announceChange();
      }
    }
  }

  async #apply(outcome: Outcome, name: string, entry: Entry) {
    const { outbox, clock } = this.#parts;
    switch (outcome.kind) {
      case 'accepted':
        return outbox.update(name, { status: 'analyzing', failure: null });
      case 'deleted':
        return outbox.remove(name);
      case 'id_taken':
        return this.#rename(name, entry);
      case 'refused':
        return outbox.update(name, { status: 'failed', failure: outcome.failure });
      case 'failed':
        return outbox.update(name, afterFailedAttempt(entry, outcome.failure, clock.now()));
      case 'postponed':
        this.#restUntil = clock.now() + Math.min(outcome.forMs, LONGEST_DELAY_MS);
    }
  }

  async #rename(name: string, entry: Entry) {
    const { outbox, accountId, clock } = this.#parts;
    const bytes = await outbox.read(name);
    if (!bytes) return;
    const { sessionId: id, sessionFile } = withDerivedId(bytes, accountId);
    try {
      await outbox.replace(name, { bytes: sessionFile, facts: { ...entry.facts, id }, failure: null });
    } catch {
      return outbox.update(name, afterFailedAttempt(entry, { code: 'storage_full' }, clock.now()));
    }
    this.#renamed = { ...this.#renamed, [entry.facts.id]: id };
    void this.wake();
  }

  #canSend() {
    return this.#active !== undefined && this.#parts.transport.isOnline() && this.#isDue(this.#restUntil);
  }

  /** A time too far ahead comes from a clock that has since been set back. */
  #isDue(at: number) {
    const waitMs = at - this.#parts.clock.now();
    return waitMs <= 0 || waitMs > LONGEST_DELAY_MS;
  }

  /** Offline there is no timer: the return of the connection wakes the queue. */
  #schedule() {
    const { outbox, transport, clock } = this.#parts;
    if (!this.#active || !transport.isOnline()) return;
    let firstAt = outbox.deleting.length > 0 ? this.#deleteAfter : Number.POSITIVE_INFINITY;
    for (const { status, nextTryAt } of outbox.entries.values()) {
      if (status === 'recorded') firstAt = Math.min(firstAt, nextTryAt);
    }
    if (firstAt === Number.POSITIVE_INFINITY) return;
    const delayMs = Math.min(Math.max(firstAt, this.#restUntil) - clock.now(), LONGEST_DELAY_MS);
    this.#cancelTimer = clock.after(Math.max(delayMs, 0), () => void this.wake());
  }

  async #change(work: Promise<unknown>) {
    try {
      await work;
    } finally {
      this.#publish();
      this.#parts.tabs.announceChange();
    }
  }

  #publish() {
    const { entries, deleting } = this.#parts.outbox;
    const files = [...entries].map(
      ([name, entry]): QueuedFile => ({
        ...entry,
        name,
        status: name === this.#uploading ? 'uploading' : entry.status,
      }),
    );
    this.#state = { loaded: true, files, deleting, renamed: this.#renamed };
    for (const listener of this.#listeners) listener();
  }
}
