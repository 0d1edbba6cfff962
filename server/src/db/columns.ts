import type { Instant } from '@job-scouting/contract/time';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { bigserial, customType, uuid } from 'drizzle-orm/pg-core';

/** No time column has a default: every rule reads the server's clock, not the database's. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const randomId = () => uuid('id').primaryKey().defaultRandom();

/** Orders a list and pages it. Unlike a time it never ties, and unlike an id it names nobody. */
export const ordinal = () => bigserial('ordinal', { mode: 'number' }).notNull();

/** Moves a row to the top of its list. */
export const NEXT_ORDINAL = sql`default`;

/** With the values inline, as a constraint or a partial index needs them. */
export function isOneOf(column: SQLWrapper, values: readonly string[]) {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
