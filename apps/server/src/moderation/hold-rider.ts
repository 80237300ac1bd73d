import { eq } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import type { Tx } from '../db/database.ts';
import { notFound } from '../http/errors.ts';

/** Another rider's name. Their account cannot be deleted until the row that refers to it is stored. */
export async function holdRider(tx: Tx, id: string): Promise<string> {
  const [rider] = await tx.select({ name: users.displayName }).from(users).where(eq(users.id, id)).for('key share');
  if (!rider) throw notFound('rider');
  return rider.name;
}
