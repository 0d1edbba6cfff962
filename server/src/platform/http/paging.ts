import type { Page, PageQuery } from '@job-scouting/contract/fields';
import * as z from 'zod';
import { invalid } from '../errors';

/** A cursor holds the sort key of the last row sent, so a page never repeats or skips a row. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: "This is not a cursor of this list. Use the previous page's nextCursor" });
  }
}

/** One row more than the page tells whether there is another. */
export function rowsToFetch(query: Pick<PageQuery, 'limit'>): number {
  return query.limit + 1;
}

export function toPage<Row, Item>(
  rows: Row[],
  query: Pick<PageQuery, 'limit'>,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map(present),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

export const ordinalKey = z.int().nonnegative();

/** The usual list: highest ordinal first. */
export async function newestFirst<Row extends { ordinal: number }, Item>(
  query: PageQuery,
  fetchRows: (window: { before: number; limit: number }) => Promise<Row[]>,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const before = readCursor(query.cursor, ordinalKey) ?? Number.MAX_SAFE_INTEGER;
  const rows = await fetchRows({ before, limit: rowsToFetch(query) });
  return toPage(rows, query, (row) => row.ordinal, present);
}
