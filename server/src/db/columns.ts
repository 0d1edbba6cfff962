import type { Instant } from '@job-scouting/contract/time';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { bigserial, customType, uuid } from 'drizzle-orm/pg-core';

/** From `2027-04-01 09:00:00.5+00`. A time in UTC is only respelled, since parsing takes a tenth of a list's time. */
function toInstant(stored: string): Instant {
  if (!stored.endsWith('+00')) return new Date(stored).toISOString();
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, '0')}Z`;
}

/** No time column has a default: every rule reads the server's clock, not the database's. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toInstant,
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
