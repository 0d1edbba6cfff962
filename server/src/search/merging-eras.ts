import { MINUTE } from '@job-scouting/contract/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { ERA_SIZE, eraPrefix, searchEntries } from '../db/search';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/jobs';

/** So that the other jobs do not wait for a whole era. */
const BATCHES_IN_A_RUN = 20;

const { era, ordinal, seekerId, tokens } = searchEntries;

/** The oldest entries go first, so the eras stay in order between batches. */
function moveEntries(context: Context, verified: boolean, from: number, to: number) {
  const inEra = and(eq(searchEntries.verified, verified), eq(era, from));
  const tokenStart = (number: number) => sql`'''' || ${eraPrefix(verified, number)}`;
  let batches = 0;
  return inBatches(context, async ({ db }, size) => {
    if (++batches > BATCHES_IN_A_RUN) return 0;
    const oldest = db.select({ seekerId }).from(searchEntries).where(inEra).orderBy(ordinal).limit(size);
    const moved = await db
      .update(searchEntries)
      .set({
        era: to,
        tokens: sql`replace(${tokens}::text, ${tokenStart(from)}, ${tokenStart(to)})::tsvector`,
      })
      .where(and(inEra, inArray(seekerId, oldest)))
      .returning({ era });
    return moved.length;
  });
}

/** One index look-up for each era, where `distinct` would read every entry. */
async function listErasDownwards({ db }: Context, verified: boolean): Promise<number[]> {
  const ofKind = sql`select era from ${searchEntries} where verified = ${verified}`;
  const rows = await db.select({ era: sql<number>`era` }).from(sql`(with recursive eras as (
      (${ofKind} order by era desc limit 1)
      union all select older.era from eras, lateral (${ofKind} and era < eras.era order by era desc limit 1) as older)
    table eras) as eras`);
  return rows.map((row) => row.era);
}

/**
 * Lifts leave the old eras thin, and a search pays for each era. Every run takes the next two neighbours in turn,
 * and merges them if they fit in one. No ordinal changes, so cursors and saved searches keep their places.
 */
export async function mergeThinEras(context: Context): Promise<void> {
  const turn = Math.floor(Date.parse(context.now()) / MINUTE);
  for (const verified of [true, false]) {
    // The newest is still filling.
    const eras = (await listErasDownwards(context, verified)).slice(1);
    const [newer, older] = eras.slice(turn % (eras.length - 1));
    if (newer === undefined || older === undefined) continue;
    const inBoth = and(eq(searchEntries.verified, verified), inArray(era, [newer, older]));
    if ((await context.db.$count(searchEntries, inBoth)) <= ERA_SIZE)
      await moveEntries(context, verified, newer, older);
  }
}
