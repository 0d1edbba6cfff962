import { isDeepStrictEqual } from 'node:util';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { transact, type Context } from '../platform/context';
import { batchesOf, oneByOne, type Rows } from './batches';
import type { Redact } from './redact';
import type { Retention } from './retention';

/** Applies a retention to the rows, with one statement for each batch that it changes. */
export async function rewrite<Table extends PgTable & { id: PgColumn }>(
  context: Context,
  rows: Rows<Table>,
  retention: Retention<NoInfer<Table>>,
  redact: Redact = (text) => text,
): Promise<void> {
  const { table, rewrites } = retention as Retention;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in rewrites);
  const newValues = Object.fromEntries(
    columns.map(([key, { name }]) => [key, sql`rewritten.${sql.identifier(name)}`]),
  );

  for await (const batch of batchesOf<PgTable>(context, rows)) {
    const changes: object[] = [];
    for await (const row of oneByOne(batch)) {
      const cells = columns.map(([key, { name }]) => ({
        name,
        old: row[key],
        value: rewrites[key]?.(row[key], redact),
      }));
      if (cells.every(({ old, value }) => isDeepStrictEqual(old, value))) continue;
      changes.push({ id: row.id, ...Object.fromEntries(cells.map(({ name, value }) => [name, value])) });
    }
    if (changes.length === 0) continue;
    await transact(context, ({ db }) =>
      db
        .update(table)
        .set(newValues)
        .from(
          sql`json_populate_recordset(null::${table}, ${JSON.stringify(changes)}::text::json) as rewritten`,
        )
        .where(eq(rows.table.id, sql`rewritten.id`)),
    );
  }
}
