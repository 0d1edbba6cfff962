import { Column, is, SQL, sql, type SQLWrapper, type Table } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

// Each function here gives one column that holds JSON. A wide row is read fastest so, since the driver and
// Drizzle spend far longer on each column than `JSON.parse` does on each key.

type Field = Column | SQL | SQL.Aliased;
type Fields = Record<string, Field>;

/** JSON passes through no column's decoder, so a time is written as an `Instant` here. */
function valueOf(field: Field): SQLWrapper {
  if (is(field, SQL.Aliased)) return field.sql;
  return is(field, Column) && field.getSQLType().startsWith('timestamp')
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;
}

function selectObjects(fields: Fields, source?: SQL): SQL {
  const named = Object.entries(fields).map(
    ([key, field]) => sql`${valueOf(field)} as ${sql.identifier(key)}`,
  );
  return sql`select row_to_json(selected) from (select ${sql.join(named, sql`, `)} ${source}) as selected`;
}

/** Fields of the query's own row. */
export function jsonOf<Selected extends Fields>(fields: Selected) {
  return sql<SelectResultFields<Selected>>`(${selectObjects(fields)})`;
}

/** Fields of the one matching row of another table, or null. */
export function jsonRow<Selected extends Fields>(fields: Selected, table: Table, where: SQL | undefined) {
  const source = sql`from ${table} where ${where}`;
  return sql<SelectResultFields<Selected> | null>`(${selectObjects(fields, source)})`;
}

/** Fields of the first matching rows of another table. */
export function jsonRows<Selected extends Fields>(
  fields: Selected,
  table: Table,
  { where, order, limit }: { where: SQL | undefined; order: SQLWrapper; limit: number },
) {
  const source = sql`from ${table} where ${where} order by ${order} limit ${sql.raw(String(limit))}`;
  return sql<SelectResultFields<Selected>[]>`to_json(array(${selectObjects(fields, source)}))`;
}

/** The other way: a table named `given`, from a JSON array of objects whose fields have these columns' types. */
export function givenRows(json: SQLWrapper | string, columns: Record<string, Column>): SQL {
  const typed = Object.entries(columns).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${json}::text::json) as given (${sql.join(typed, sql`, `)})`;
}
