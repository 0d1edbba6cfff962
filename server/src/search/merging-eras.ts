import { MINUTE } from '@job-scouting/contract/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { ERA_SIZE, eraPrefix, searchEntries } from '../db/search';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/jobs';
import { erasDownwards } from './eras';

const { era, ordinal, seekerId, tokens } = searchEntries;

/** The oldest entries go first, so the eras stay in order between batches. */
function moveEntries(context: Context, verified: boolean, from: number, to: number) {
  const inEra = and(eq(searchEntries.verified, verified), eq(era, from));
  const tokenStart = (number: number) => sql`'''' || ${eraPrefix(verified, number)}`;
  return inBatches(context, async ({ db }, size) => {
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

async function listEras({ db }: Context, verified: boolean): Promise<number[]> {
  const rows = await db.select({ era: sql<number>`era` }).from(erasDownwards(verified));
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
    const eras = (await listEras(context, verified)).slice(1);
    const [newer, older] = eras.slice(turn % (eras.length - 1));
    if (newer === undefined || older === undefined) continue;
    const inBoth = and(eq(searchEntries.verified, verified), inArray(era, [newer, older]));
    if ((await context.db.$count(searchEntries, inBoth)) <= ERA_SIZE)
      await moveEntries(context, verified, newer, older);
  }
}
