import type { FileStore } from '../../platform/file-store-types.ts';
import { type Arrival, type Entry, fingerprintOf, firstEntry, readArrival } from './queued-file.ts';

/** Small values by file name. `set` throws when storage is full. */
export interface EntryIndex {
  get(name: string): Entry | undefined;
  set(name: string, entry: Entry): void;
  remove(name: string): void;
}

const RECORDING = '.pfs';
const RESTORING = `.restore${RECORDING}`;
/** Empty files that mark a session as deleted: the first until the server knows, the second for good. */
const DELETING = '.deleting';
const DELETED = '.deleted';

const idOf = (name: string) => name.slice(0, name.indexOf('.'));

/** Whether the rider imported the file on purpose, so that it brings a deleted session back. */
export const restores = (name: string) => name.endsWith(RESTORING);

/** Other bytes get another name, so no file is ever overwritten. Of two with one id, the server keeps the longer. */
const nameOf = ({ bytes, facts }: Arrival, restore: boolean) =>
  `${facts.id}.${fingerprintOf(bytes)}${restore ? RESTORING : RECORDING}`;

/**
 * One account's recordings on the phone. Whatever must not be lost is a file or part of a file's name, so every change
 * that matters is one atomic step, and the app may die between any two.
 */
export class Outbox {
  readonly #files: FileStore;
  readonly #index: EntryIndex;
  #entries = new Map<string, Entry>();
  #markers = new Set<string>();
  #turn: Promise<unknown> = Promise.resolve();

  constructor(files: FileStore, index: EntryIndex) {
    this.#files = files;
    this.#index = index;
  }

  get entries(): ReadonlyMap<string, Entry> {
    return this.#entries;
  }

  /** The ids of deleted sessions that the server may still hold. */
  get deleting(): string[] {
    return [...this.#markers].filter((marker) => marker.endsWith(DELETING)).map(idOf);
  }

  namesOf(id: string): string[] {
    return [...this.#entries.keys()].filter((name) => idOf(name) === id);
  }

  read(name: string) {
    return this.#files.read(name);
  }

  /** Takes over what is in storage, after a launch or a change by another tab. */
  reconcile(now: number) {
    return this.#inTurn(async () => {
      const names = await this.#files.list();
      const entries = new Map<string, Entry>();
      for (const name of names.filter((each) => each.endsWith(RECORDING))) {
        const entry = this.#index.get(name) ?? this.#entries.get(name) ?? (await this.#rebuild(name, now));
        if (entry) entries.set(name, entry);
      }
      this.#entries = entries;
      this.#markers = new Set(names.filter((name) => !name.endsWith(RECORDING)));
    });
  }

  /** Drops the file of a deleted session, unless it is to restore that. */
  add(arrival: Arrival, restore: boolean) {
    return this.#inTurn(() => this.#add(arrival, restore));
  }

  /** Puts `arrival` in the place of the file `name`, if that is still there. */
  replace(name: string, arrival: Arrival) {
    return this.#inTurn(async () => {
      if (!this.#entries.has(name)) return;
      await this.#add(arrival, restores(name));
      await this.#remove(name);
    });
  }

  update(name: string, change: Partial<Entry>) {
    return this.#inTurn(async () => {
      const entry = this.#entries.get(name);
      if (entry) this.#entries.set(name, this.#save(name, { ...entry, ...change }));
    });
  }

  remove(name: string) {
    return this.#inTurn(() => this.#remove(name));
  }

  /** The files go first, which makes room for the marker in a full storage. */
  discard(id: string) {
    return this.#inTurn(async () => {
      for (const name of this.namesOf(id)) await this.#remove(name);
      await this.#mark(id + DELETING);
    });
  }

  confirmDeleted(id: string) {
    return this.#inTurn(async () => {
      if (!this.#markers.has(id + DELETING)) return;
      await this.#mark(id + DELETED);
      await this.#unmark(id + DELETING);
    });
  }

  async #add(arrival: Arrival, restore: boolean) {
    const markers = [DELETING, DELETED].map((kind) => arrival.facts.id + kind).filter((m) => this.#markers.has(m));
    if (markers.length > 0 && !restore) return;
    for (const marker of markers) await this.#unmark(marker);
    const name = nameOf(arrival, restore);
    if (this.#entries.has(name) && !restore) return;
    await this.#files.write(name, arrival.bytes);
    this.#entries.set(name, this.#save(name, firstEntry(arrival)));
  }

  async #rebuild(name: string, now: number) {
    const bytes = await this.#files.read(name);
    return bytes && this.#save(name, firstEntry(readArrival(bytes, now, () => idOf(name))));
  }

  #save(name: string, entry: Entry) {
    try {
      this.#index.set(name, entry);
    } catch {
      // Storage is full. The entry lives on in memory, where no older line may overrule it.
      this.#index.remove(name);
    }
    return entry;
  }

  async #remove(name: string) {
    this.#index.remove(name);
    await this.#files.remove(name);
    this.#entries.delete(name);
  }

  async #mark(marker: string) {
    await this.#files.write(marker, new Uint8Array());
    this.#markers.add(marker);
  }

  async #unmark(marker: string) {
    await this.#files.remove(marker);
    this.#markers.delete(marker);
  }

  #inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.#turn.then(work);
    this.#turn = done.catch(() => {});
    return done;
  }
}
