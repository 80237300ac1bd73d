import type { ChatMessage, MessagePage, MessageQuery } from '@pumpfoil/core/api/chat';
import type { ChatTransport, TransportStatus } from '../transport.ts';

const AUTHOR = { id: 'rider', displayName: 'Rider A', badgeLevel: 0 };

/** A room held in memory, with a `ChatTransport` whose line the test takes up and down. */
export function createMemoryChat() {
  const stored = new Map<string, ChatMessage>();
  let revision = 0;
  let connected = false;
  let live = false;
  let onMessage: (message: ChatMessage) => void;
  let onStatus: (status: TransportStatus) => void;

  function store(message: Omit<ChatMessage, 'revision'>): ChatMessage {
    const changed = { ...message, revision: ++revision };
    stored.set(changed.id, changed);
    if (live) onMessage(changed);
    return changed;
  }

  const post = (id: string, text = id) =>
    stored.get(id) ??
    store({
      id,
      text,
      spotId: 'spot',
      userId: AUTHOR.id,
      author: AUTHOR,
      sentAt: new Date().toISOString(),
      position: revision + 1,
      removed: false,
    });

  const shown = () => [...stored.values()].filter(({ removed }) => !removed);

  function read({ after, cursor, limit }: MessageQuery): MessagePage {
    const found =
      after === undefined
        ? shown()
            .filter(({ position }) => !cursor || position < Number(cursor))
            .reverse()
        : [...stored.values()].filter(({ revision }) => revision > after).sort((a, b) => a.revision - b.revision);
    const items = found.slice(0, limit);
    const key = after === undefined ? 'position' : 'revision';
    return { items, nextCursor: found.length > limit ? String(items[limit - 1][key]) : null };
  }

  const transport: ChatTransport = {
    connect() {
      connected = true;
      return () => {
        connected = live = false;
      };
    },
    send: async ({ id, text }) => post(id, text),
    onMessage(listener) {
      onMessage = listener;
    },
    onStatus(listener) {
      onStatus = listener;
    },
  };

  return {
    transport,
    post,
    read,
    shown,
    remove: (message: ChatMessage) => store({ ...message, text: '', removed: true }),
    isConnected: () => connected,
    setStatus(status: TransportStatus): void {
      live = status === 'live';
      onStatus(status);
    },
  };
}
