import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { identities, identityColumns } from '../db/identity';
import { disclosures } from '../db/profiles';
import type { Transaction } from '../platform/context';

/** A purge scans every message for each one. */
const MOST_KEPT = 20;

/** Before a name or contact changes: a company that was given it may have written it down. */
export async function rememberIfRevealed({ db }: Transaction, userId: string): Promise<void> {
  const [row] = await db
    .select({ current: identityColumns, former: identities.former })
    .from(identities)
    .innerJoin(disclosures, eq(disclosures.seekerId, identities.userId))
    .where(eq(identities.userId, userId))
    .limit(1);
  if (!row) return;
  const others = row.former.filter((identity) => !isDeepStrictEqual(identity, row.current));
  await db
    .update(identities)
    .set({ former: [...others, row.current].slice(-MOST_KEPT) })
    .where(eq(identities.userId, userId));
}
