import { withDerivedId } from '@pumpfoil/core/import/session-id';
import { afterFailedAttempt, FIRST_DELAY_MS, LONGEST_DELAY_MS } from './backoff.ts';
import type { Clock } from './clock.ts';
import { type Outbox, restores } from './outbox.ts';
import type { Entry } from './queued-file.ts';
import type { Outcome, Transport } from './transport.ts';

export interface SenderParts {
  accountId: string;
  outbox: Outbox;
  transport: Transport;
  clock: Clock;
}

/** Sends what is due in the outbox, one request at a time, and acts on each answer. */
export class Sender {
  /** The name of the file that is on its way. */
  uploading: string | undefined;
  /** The new ids of sessions whose own id another rider holds. */
  renamed: Readonly<Record<string, string>> = {};

  readonly #parts: SenderParts;
  readonly #onChange: () => void;
  /** Set by the server's Retry-After, or by trouble that belongs to no single file. */
  #restUntil = 0;
  #deleteAfter = 0;

  constructor(parts: SenderParts, onChange: () => void) {
    this.#parts = parts;
    this.#onChange = onChange;
  }

  canSend() {
    return this.#parts.transport.isOnline() && this.#isDue(this.#restUntil);
  }

  rest(forMs: number) {
    this.#restUntil = this.#parts.clock.now() + Math.min(forMs, LONGEST_DELAY_MS);
  }

  /** The time until something is due. Undefined when nothing waits, and offline. */
  nextDelayMs(): number | undefined {
    const { outbox, transport, clock } = this.#parts;
    const times = [...outbox.entries.values()].flatMap((entry) => (entry.status === 'recorded' ? entry.nextTryAt : []));
    if (outbox.deleting.length > 0) times.push(this.#deleteAfter);
    if (times.length === 0 || !transport.isOnline()) return undefined;
    const firstAt = times.reduce((first, time) => Math.min(first, time));
    return Math.min(Math.max(firstAt, this.#restUntil, clock.now()) - clock.now(), LONGEST_DELAY_MS);
  }

  async sendDue(signal: AbortSignal) {
    const { outbox } = this.#parts;
    const mayGoOn = () => !signal.aborted && this.canSend();
    for (const id of outbox.deleting) {
      if (mayGoOn() && this.#isDue(this.#deleteAfter) && outbox.deleting.includes(id)) await this.#delete(id);
    }
    for (const name of [...outbox.entries.keys()]) {
      const entry = outbox.entries.get(name);
      if (mayGoOn() && entry?.status === 'recorded' && this.#isDue(entry.nextTryAt)) {
        await this.#upload(name, entry, signal);
      }
    }
  }

  async #delete(id: string) {
    const { outbox, transport, clock } = this.#parts;
    if (await transport.delete(id)) {
      await outbox.confirmDeleted(id);
      this.#onChange();
    } else {
      this.#deleteAfter = clock.now() + FIRST_DELAY_MS;
    }
  }

  async #upload(name: string, entry: Entry, signal: AbortSignal) {
    this.uploading = name;
    this.#onChange();
    try {
      await this.#apply(await this.#parts.transport.upload(name, { restore: restores(name), signal }), name, entry);
    } finally {
      this.uploading = undefined;
      this.#onChange();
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
        return this.rest(outcome.forMs);
    }
  }

  async #rename(name: string, entry: Entry) {
    const { outbox, accountId, clock } = this.#parts;
    const bytes = await outbox.read(name);
    if (!bytes) return;
    const { sessionId: id, sessionFile } = withDerivedId(bytes, accountId);
    try {
      await outbox.replace(name, { bytes: sessionFile, facts: { ...entry.facts, id }, failure: null });
      this.renamed = { ...this.renamed, [entry.facts.id]: id };
    } catch {
      await outbox.update(name, afterFailedAttempt(entry, { code: 'storage_full' }, clock.now()));
    }
  }

  /** A time too far ahead comes from a clock that has since been set back. */
  #isDue(at: number) {
    const waitMs = at - this.#parts.clock.now();
    return waitMs <= 0 || waitMs > LONGEST_DELAY_MS;
  }
}
