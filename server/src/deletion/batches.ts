import { setTimeout as rest } from 'node:timers/promises';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import { messages, scouts, type ScoutRow } from '../db/scouts';
import type { Context } from '../platform/context';

/** Small, since one message can be 100 kB. */
const BATCH_SIZE = 25;
/** In milliseconds. Scanning a long text takes about one. */
const LONGEST_TURN = 1;

/** Some rows of a table. `order` is a number that no two of them share. */
export interface Rows<Table extends PgTable = PgTable> {
  table: Table;
  where: SQL | undefined;
  order: PgColumn;
}

export const scoutsOf = (userId: string) => ({
  table: scouts,
  where: eq(scouts.seekerId, userId),
  order: scouts.ordinal,
});

export const messagesIn = ({ conversationId }: ScoutRow, which?: SQL) => ({
  table: messages,
  where: and(eq(messages.conversationId, conversationId), which),
  order: messages.seq,
});

/** Reads any number of rows with short queries, and holds no connection between them. */
export async function* batchesOf<Table extends PgTable, Row = Table['$inferSelect']>(
  { db }: Context,
  { table, where, order }: Rows<Table>,
  fields: SelectedFields = getTableColumns(table),
): AsyncGenerator<Row[]> {
  for (let after: SQL | undefined; ;) {
    const batch = await db
      .select({ ...fields, placeInOrder: order })
      .from(table as PgTable)
      .where(and(where, after))
      .orderBy(order)
      .limit(BATCH_SIZE);
    yield batch.map(({ placeInOrder, ...row }) => row as Row);
    if (batch.length < BATCH_SIZE) return;
    after = gt(order, batch.at(-1)?.placeInOrder);
  }
}

/** Rests after each turn for as long as it took, so that other people's calls hardly wait. */
export async function* oneByOne<Row>(batch: Row[]): AsyncGenerator<Row> {
  let start = performance.now();
  for (const row of batch) {
    yield row;
    const worked = performance.now() - start;
    if (worked < LONGEST_TURN) continue;
    await rest(worked);
    start = performance.now();
  }
}

export async function* rowsOf<Table extends PgTable>(context: Context, rows: Rows<Table>) {
  for await (const batch of batchesOf(context, rows)) yield* oneByOne(batch);
}
