import type { ChatMessage, MessagePage, MessageQuery } from '@pumpfoil/core/api/chat';
import { ApiError } from '../../api/api-error.ts';
import type { Clock } from '../sync/clock.ts';
import type { ChatTransport, TransportStatus } from './transport.ts';

const PAGE_SIZE = 50;
const CATCH_UP_SIZE = 200;
const RETRY_MS = 3000;

export interface RoomState {
  /** `live` once the line is up and the room has caught up. `closed` when the server has refused the rider. */
  phase: 'connecting' | 'live' | 'reconnecting' | 'closed';
  /** Why it is closed. */
  refusal?: ApiError;
  /** Oldest first. Undefined until the first page has come. */
  messages?: ChatMessage[];
  older: 'none' | 'available' | 'loading' | 'failed';
}

interface Parts {
  transport: ChatTransport;
  read(query: MessageQuery): Promise<MessagePage>;
  remove(messageId: string): Promise<ChatMessage>;
  newId(): string;
  clock: Clock;
}

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && [401, 403, 404].includes(error.status);

/** One spot's chat. Pages, answers and live messages may come in any order: the highest revision of each wins. */
export class Room {
  private readonly parts: Parts;
  private readonly listeners = new Set<() => void>();
  /** With the deleted ones, so that a late copy cannot bring one back. */
  private readonly known = new Map<string, ChatMessage>();
  private readonly hiddenRiders = new Set<string | null>();
  private state: RoomState = { phase: 'connecting', older: 'none' };
  /** Every change up to this revision is known. */
  private revision: number | undefined;
  /** Where the loaded history ends. Changes to messages before it are kept, and shown once it reaches them. */
  private oldest: { position: number; cursor: string } | undefined;
  /** Counts the line's changes, so that a catch-up can tell that it has been overtaken. */
  private epoch = 0;
  private unconfirmed: { id: string; text: string } | undefined;
  private disconnect: (() => void) | undefined;
  private cancelRetry: (() => void) | undefined;

  constructor(parts: Parts) {
    this.parts = parts;
    parts.transport.onStatus((status) => this.follow(status));
    parts.transport.onMessage((message) => {
      if (this.state.phase === 'live') this.revision = message.revision;
      this.take([message]);
    });
  }

  readonly getState = (): RoomState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Also after `close`: the room then catches up from where it was. */
  open(): void {
    this.close();
    this.update({ phase: this.state.messages ? 'reconnecting' : 'connecting', refusal: undefined });
    void this.catchUp(false);
    this.disconnect = this.parts.transport.connect();
  }

  close(): void {
    this.epoch++;
    this.cancelRetry?.();
    this.disconnect?.();
  }

  /** After a failure, the same text goes out under the same id, since only the answer may have been lost. */
  async send(text: string): Promise<void> {
    const message = this.unconfirmed?.text === text ? this.unconfirmed : { id: this.parts.newId(), text };
    this.unconfirmed = message;
    this.take([await this.parts.transport.send(message)]);
    this.unconfirmed = undefined;
  }

  async remove(messageId: string): Promise<void> {
    this.take([await this.parts.remove(messageId)]);
  }

  /** After a block. The server sends no more of this rider's. */
  hide(riderId: string): void {
    this.hiddenRiders.add(riderId);
    this.take([]);
  }

  async loadOlder(): Promise<void> {
    if (!this.oldest || this.state.older === 'loading') return;
    this.update({ older: 'loading' });
    await this.parts.read({ cursor: this.oldest.cursor, limit: PAGE_SIZE }).then(
      (page) => this.takeHistory(page),
      () => this.update({ older: 'failed' }),
    );
  }

  private follow(status: TransportStatus): void {
    this.epoch++;
    this.cancelRetry?.();
    if (status !== 'live') this.update({ phase: 'reconnecting' });
    // A request learns why the line was refused, and leads to Sign-in if that is the reason.
    if (status !== 'reconnecting' || !this.state.messages) void this.catchUp(status === 'live');
  }

  private async catchUp(lineIsUp: boolean): Promise<void> {
    const { epoch } = this;
    // History leaves deleted messages out, so it could not correct what was heard before it.
    if (this.revision === undefined) this.known.clear();
    try {
      for (let more = true; more; ) {
        const after = this.revision;
        const page = await this.parts.read(
          after === undefined ? { limit: PAGE_SIZE } : { after, limit: CATCH_UP_SIZE },
        );
        if (epoch !== this.epoch) return;
        this.revision = Math.max(after ?? 0, ...page.items.map(({ revision }) => revision));
        if (after === undefined) this.takeHistory(page);
        else this.take(page.items);
        more = after !== undefined && page.nextCursor !== null;
      }
      if (lineIsUp) this.update({ phase: 'live' });
    } catch (error) {
      if (epoch !== this.epoch) return;
      if (isRefusal(error)) {
        this.close();
        this.update({ phase: 'closed', refusal: error });
      } else if (lineIsUp) {
        this.update({ phase: 'reconnecting' });
        this.cancelRetry = this.parts.clock.after(RETRY_MS, () => void this.catchUp(true));
      }
    }
  }

  private takeHistory({ items, nextCursor }: MessagePage): void {
    this.oldest = nextCursor ? { position: items[items.length - 1].position, cursor: nextCursor } : undefined;
    this.take(items, { older: nextCursor ? 'available' : 'none' });
  }

  private take(copies: ChatMessage[], change?: Partial<RoomState>): void {
    for (const copy of copies) {
      if (copy.revision >= (this.known.get(copy.id)?.revision ?? 0)) this.known.set(copy.id, copy);
    }
    if (this.revision === undefined) return;
    const from = this.oldest?.position ?? 0;
    const messages = [...this.known.values()]
      .filter(({ position, removed, userId }) => position >= from && !removed && !this.hiddenRiders.has(userId))
      .sort((a, b) => a.position - b.position);
    this.update({ ...change, messages });
  }

  private update(change: Partial<RoomState>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}
