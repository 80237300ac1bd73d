import pg from 'pg';
import type { ReportError } from '../database.ts';

const RECONNECT_DELAY_MS = 500;

interface Subscription {
  channel: string;
  onPayload(payload: string): void;
  onReconnect(): void;
  onError: ReportError;
}

/** Listens on a connection of its own and replaces it whenever it drops. Gives a function that stops listening. */
export async function listen(
  config: pg.ClientConfig,
  { channel, onPayload, onReconnect, onError }: Subscription,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let attempt = Promise.resolve();
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', onError);
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (stopped) return;
    retry = setTimeout(() => {
      attempt = connect().then(onReconnect, reconnectSoon).catch(onError);
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await attempt;
    await client.end();
  };
}
