import { listSessions } from '@pumpfoil/core/api/sessions';
import type { ApiClient } from '../../api/client.ts';
import type { Facts } from '../sync/queued-file.ts';

type Known = Pick<Facts, 'id' | 'startedAt' | 'endedAt'>;

interface LocalKnowledge {
  onPhone: Known[];
  lastSeenOnServer: Known[];
  /** The ids of deleted sessions that the server may still list. */
  deleting: string[];
}

const PAGE_SIZE = 200;
/** On a weak signal the import goes on with what the phone knows. The server counts a repeat once anyway. */
const PATIENCE_MS = 3000;

/** The sessions that a rider already has. It reads the server's list only as far back as it is asked. */
export class KnownSessions {
  readonly #api: ApiClient;
  readonly #onPhone: Map<string, Known>;
  readonly #onServer = new Map<string, Known>();
  readonly #lastSeenOnServer: Known[];
  readonly #deleting: string[];
  /** Null once there is no more to read. */
  #cursor: string | null | undefined;
  #readBackTo: string | undefined;

  constructor(api: ApiClient, { onPhone, lastSeenOnServer, deleting }: LocalKnowledge) {
    this.#api = api;
    this.#onPhone = new Map(onPhone.map((session) => [session.id, session]));
    this.#lastSeenOnServer = lastSeenOnServer;
    this.#deleting = deleting;
  }

  add(session: Known) {
    this.#onPhone.set(session.id, session);
  }

  /** The one of `ids` under which the rider has all of this recording. A longer one than they have is news. */
  async find(ids: string[], { startedAt, endedAt }: Known): Promise<string | undefined> {
    while (this.#cursor !== null && (this.#readBackTo ?? startedAt) >= startedAt) await this.#readPage();
    const covers = (known: Known | undefined) => known !== undefined && known.endedAt >= endedAt;
    return ids.find((id) => covers(this.#onPhone.get(id)) || covers(this.#onServer.get(id)));
  }

  async #readPage() {
    const query = { cursor: this.#cursor ?? undefined, limit: PAGE_SIZE };
    const { items, nextCursor } = await this.#api
      .call(listSessions, { query, signal: AbortSignal.timeout(PATIENCE_MS) })
      .catch(() => ({ items: this.#lastSeenOnServer, nextCursor: null }));
    for (const session of items) this.#onServer.set(session.id, session);
    for (const id of this.#deleting) this.#onServer.delete(id);
    this.#readBackTo = items.at(-1)?.startedAt;
    this.#cursor = nextCursor;
  }
}
