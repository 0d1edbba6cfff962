import { createHash, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';

/** Made of the account too, so that nobody can choose an id, or probe for another's. A version 8 UUID. */
function rowId(userId: string, clientId: string): string {
  const hex = createHash('sha256').update(`${userId}:${clientId}`).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

interface Creation<Result> {
  table: PgTable & { id: PgColumn };
  userId: string;
  clientId: string | undefined;
  /** Inserts the row under this id, in a transaction of its own. */
  create: (id: string) => Promise<Result>;
  /** Answers a repeat. Where the row can be edited it applies the input, which may have been corrected since. */
  repeat: (id: string) => Promise<Result>;
}

/** Makes a creating call safe to repeat: the same `clientId` again reaches the row that the first call made. */
export async function createOnce<Result>(
  context: Context,
  { table, userId, clientId, create, repeat }: Creation<Result>,
): Promise<Result> {
  if (!clientId) return create(randomUUID());
  const id = rowId(userId, clientId);
  const exists = async () => (await context.db.$count(table, eq(table.id, id))) > 0;
  if (await exists()) return repeat(id);
  try {
    return await create(id);
  } catch (error) {
    // It ran beside its first copy.
    if (await exists()) return repeat(id);
    throw error;
  }
}
