import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';
import { batchesOf } from './batches';

/** One key of the exported file. */
export interface Section {
  /** The column by which its rows belong to the account. */
  owner: PgColumn;
  read: (context: Context, userId: string) => AsyncIterable<object[]>;
  /** One object in place of a list. */
  isSingle?: true;
}

/** A section that holds the listed columns of the account's rows, and nothing that is not listed. */
export function listOf<Table extends PgTable>(
  table: Table,
  ownerKey: keyof Table['_']['columns'],
  keys: (keyof Table['_']['columns'])[],
  more: SelectedFields = {},
): Section {
  const columns = getTableColumns(table);
  const owner = columns[ownerKey] as PgColumn;
  const fields = { ...more, ...Object.fromEntries(keys.map((key) => [key, columns[key] as PgColumn])) };
  return {
    owner,
    async *read(context, userId) {
      const where = eq(owner, userId);
      // Every list that can grow long has an ordinal.
      if (columns.ordinal) yield* batchesOf(context, { table, where, order: columns.ordinal }, fields);
      else
        yield await context.db
          .select(fields)
          .from(table as PgTable)
          .where(where);
    },
  };
}

export const single = (section: Section): Section => ({ ...section, isSingle: true });

/** A value from the row that `reference` points to. */
export function lookUp(table: PgTable & { id: PgColumn }, value: PgColumn | SQL, reference: PgColumn) {
  return sql<string | null>`(select ${value} from ${table} where ${eq(table.id, reference)})`;
}
