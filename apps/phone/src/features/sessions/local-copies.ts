import { type Session, type SessionSummary, sessionSchema, sessionSummarySchema } from '@pumpfoil/core/api/sessions';
import type { z } from 'zod';
import { openFileStore } from '../../platform/file-store';

const LIST = 'list.json';
const listSchema = sessionSummarySchema.array();

/** The server's answers, kept for use without signal. They can all be fetched again, so no failure here is an error. */
export function localCopies(accountId: string) {
  const files = openFileStore(`accounts/${accountId}/copies`);

  async function read<T>(name: string, schema: z.ZodType<T>): Promise<T | null> {
    try {
      const bytes = await files.read(name);
      return bytes ? schema.parse(JSON.parse(new TextDecoder().decode(bytes))) : null;
    } catch {
      return null;
    }
  }

  const write = (name: string, value: unknown) =>
    files.write(name, new TextEncoder().encode(JSON.stringify(value))).catch(() => {});

  return {
    readList: async () => (await read(LIST, listSchema)) ?? [],
    writeList: (sessions: SessionSummary[]) => write(LIST, sessions),
    readSession: (id: string) => read(`${id}.json`, sessionSchema),
    writeSession: (session: Session) => write(`${session.id}.json`, session),
    removeSession: (id: string) => files.remove(`${id}.json`).catch(() => {}),
    erase: files.clear,
  };
}
