import { setImmediate } from 'node:timers/promises';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import { messages, scouts, type ScoutRow } from '../db/scouts';
import type { Context } from '../platform/context';

const BATCH_SIZE = 100;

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

/** Scanning a long text takes about a millisecond, so other people's calls get a turn before each. */
export async function* oneByOne<Row>(batch: Row[]): AsyncGenerator<Row> {
  for (const row of batch) yield await setImmediate(row);
}

export async function* rowsOf<Table extends PgTable>(context: Context, rows: Rows<Table>) {
  for await (const batch of batchesOf(context, rows)) yield* oneByOne(batch);
}
