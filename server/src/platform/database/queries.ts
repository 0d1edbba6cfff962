import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import { batchedWhileBusy } from '../batched';
import { only } from '../errors';

export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** PostgreSQL only: what server processes share. */
  pool?: Pool;
  close: () => Promise<void>;
}

/** A named parameter of a prepared query. */
export function param(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Hidden from the planner by a subquery, for a value that would tempt it to plan every run anew. */
export function opaqueParam(name: string, type: 'int' | 'text[]' | 'uuid[]' | 'timestamptz'): SQL {
  return sql`(select ${param(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

/** Whether the column's value is in the list that this parameter holds. */
export function isInList(column: SQLWrapper, name: string, type: 'text[]' | 'uuid[]' = 'uuid[]'): SQL {
  return sql`${column} = any(${opaqueParam(name, type)})`;
}

/** For `.limit()` in a prepared query. */
export const limitParam = opaqueParam('limit', 'int') as unknown as Placeholder;

/** Something that is made once for each database. */
export function perDatabase<Value>(make: (db: Db) => Value): (db: Db) => Value {
  const made = new WeakMap<Db, Value>();
  return (db) => {
    const value = made.get(db) ?? make(db);
    made.set(db, value);
    return value;
  };
}

let statementCount = 0;

/**
 * Builds a query once for each database and shape. A shape is what changes the SQL text, such as which
 * filters are present, so it must come from a small set.
 */
export function prepared<Query extends object, Shape = void>(
  build: (db: Db, shape: Shape) => { prepare: (name: string) => Query },
) {
  const names = new Map<string, string>();
  const queriesOf = perDatabase(() => new Map<string, Query>());
  return (db: Db, shape: Shape): Query => {
    const key = JSON.stringify(shape ?? null);
    const known = queriesOf(db).get(key);
    if (known) return known;
    const name = names.get(key) ?? `s${++statementCount}`;
    const query = build(db, shape).prepare(name);
    names.set(key, name);
    queriesOf(db).set(key, query);
    return query;
  };
}

/** One query for the keys that are asked about at the same time. It takes `keys` and `now`. */
export function batchedLookUp<Row extends { key: string }>(
  build: (db: Db) => {
    prepare: (name: string) => { execute: (values: { keys: string[]; now: string }) => Promise<Row[]> };
  },
) {
  const query = prepared(build);
  const batchOf = perDatabase((db) =>
    batchedWhileBusy({ longestWait: 100 }, async (asked: { key: string; now: () => string }[]) => {
      const keys = [...new Set(asked.map(({ key }) => key))];
      const rows = await query(db).execute({ keys, now: only(asked).now() });
      return new Map(rows.map((row) => [row.key, row]));
    }),
  );
  return async ({ db, now }: { db: Db; now: () => string }, key: string) =>
    (await batchOf(db)({ key, now })).get(key);
}
