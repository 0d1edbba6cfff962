import type { Signature, SignatureInput } from '@job-scouting/contract/signatures';
import { isBlank } from '@job-scouting/contract/text';
import { and, eq, notExists, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../db/accounts';
import { messages, scouts } from '../db/scouts';
import { signatures } from '../db/signatures';
import type { Context, Transaction } from '../platform/context';
import { jsonRow } from '../platform/database/json';
import { invalid } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';

const inUseBy = (userId: SQLWrapper | string) =>
  sql`${signatures.userId} = ${userId} and ${signatures.inUse}`;

/** The id of the signature that a recruiter now writes under. */
export const signatureInUse = (userId: SQLWrapper | string) =>
  sql<string | null>`(select ${signatures.id} from ${signatures} where ${inUseBy(userId)})`;

export const signatureOf = (id: SQLWrapper) =>
  jsonRow({ name: signatures.name, title: signatures.title }, signatures, eq(signatures.id, id));

/** The name that a recruiter gave their colleagues. Select it for the company alone. */
export const authorOf = (userId: SQLWrapper) =>
  jsonRow({ id: users.id, name: users.recruiterName }, users, eq(users.id, userId));

export async function readSignature({ db }: Context, userId: string): Promise<Signature> {
  const [row] = await db.select().from(signatures).where(inUseBy(userId));
  return row ?? { name: '', title: '' };
}

/** It stays on what was sent with it, and is forgotten if nothing was. */
export async function retireSignature({ db }: Transaction, userId: string): Promise<void> {
  const unused = [scouts, messages].map((signed) =>
    notExists(db.select({ id: signed.id }).from(signed).where(eq(signed.signatureId, signatures.id))),
  );
  await db.delete(signatures).where(and(inUseBy(userId), ...unused));
  await db.update(signatures).set({ inUse: false }).where(inUseBy(userId));
}

export async function saveSignature(
  tx: Transaction,
  userId: string,
  input: SignatureInput,
): Promise<Signature> {
  await tx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const before = await readSignature(tx, userId);
  const { name = before.name, title = before.title } = input;
  if (name === before.name && title === before.title) return before;
  if (isBlank(name) && !isBlank(title)) throw invalid({ name: 'A title needs a name to go with it' });
  await retireSignature(tx, userId);
  if (!isBlank(name)) await tx.db.insert(signatures).values({ userId, name, title });
  tx.announce(changed(rooms.user(userId), 'signature'));
  return readSignature(tx, userId);
}
