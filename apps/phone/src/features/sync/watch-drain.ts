import { namedSessionId } from '@pumpfoil/core/import/session-id';
import type { WatchInbox } from '../../../modules/watch-link/watch-link.ts';
import type { Clock } from './clock.ts';
import { fingerprintOf, readArrival } from './queued-file.ts';
import { type Riders, riderAt } from './riders.ts';
import type { UploadQueue } from './upload-queue.ts';

interface DrainParts {
  inbox: WatchInbox;
  queue: UploadQueue;
  accountId: string;
  riders: Riders;
  clock: Clock;
}

/**
 * Moves the signed-in rider's files from the watch's inbox into the queue. A file leaves the inbox only once the queue
 * holds it durably. An earlier rider's files stay there for their return.
 */
export class WatchDrain {
  readonly #parts: DrainParts;
  readonly #listeners = new Set<() => void>();
  #stranded = 0;
  #running: Promise<void> = Promise.resolve();

  constructor(parts: DrainParts) {
    this.#parts = parts;
  }

  /** How many files the last run had to leave in the inbox for want of storage. */
  readonly getStranded = () => this.#stranded;

  readonly subscribe = (listener: () => void) => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  /** Never rejects: what it could not move waits for the next run. */
  run(): Promise<void> {
    this.#running = this.#running.then(() => this.#drain()).catch(() => {});
    return this.#running;
  }

  async #drain() {
    let stranded = 0;
    for (const name of await this.#parts.inbox.list()) {
      await this.#take(name).catch(() => stranded++);
    }
    this.#stranded = stranded;
    for (const listener of this.#listeners) listener();
  }

  async #take(name: string) {
    const { inbox, queue, accountId, riders, clock } = this.#parts;
    const bytes = await inbox.read(name);
    const arrival = readArrival(bytes, clock.now(), () => namedSessionId(accountId, fingerprintOf(bytes)));
    const owner = riderAt(riders, Date.parse(arrival.facts.startedAt));
    if (owner === accountId) await queue.add(arrival, { restore: false });
    if (owner === accountId || owner === null) await inbox.remove(name);
  }
}
