import { Column, getTableName, is, SQL, type DriverValueDecoder } from 'drizzle-orm';

type Decoder = DriverValueDecoder<unknown, unknown>;
type Field = Column | SQL | SQL.Aliased;
interface Selected {
  path: string[];
  field: Field;
  index: number;
}

/** The parts of Drizzle's prepared query that its types keep private. */
interface Internals {
  fields?: Omit<Selected, 'index'>[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown[];
}

function decoderOf(field: Field): Decoder {
  if (is(field, Column)) return field;
  return ((is(field, SQL) ? field : field.sql) as SQL & { decoder: Decoder }).decoder;
}

/** The source of an object literal. As in Drizzle, a left join's object is null when its first column is. */
function literal(selected: Selected[], depth: number, alwaysJoined: Record<string, boolean>): string {
  const entries = [...new Set(selected.map(({ path }) => path[depth]))].map((key) => {
    const members = selected.filter(({ path }) => path[depth] === key);
    const [{ path, field, index }] = members as [Selected];
    const isLeaf = path.length === depth + 1;
    const value = isLeaf
      ? `decoders[${index}].mapFromDriverValue(row[${index}])`
      : literal(members, depth + 1, alwaysJoined);
    const nullable = isLeaf || (is(field, Column) && !alwaysJoined[getTableName(field.table)]);
    return `${JSON.stringify(key)}: ${nullable ? `row[${index}] === null ? null : ` : ''}${value}`;
  });
  return `{${entries.join()}}`;
}

/**
 * Drizzle works out each cell's type and place anew for every row, which takes longer than the query.
 * This writes the query's own reader once, from the selection's keys alone.
 */
export function compileRowReader(preparedQuery: object): void {
  const query: Internals = preparedQuery;
  if (!query.fields) return;
  const selected = query.fields.map((entry, index) => ({ ...entry, index }));
  const source = `return (row) => (${literal(selected, 0, query.joinsNotNullableMap ?? {})})`;
  const make = new Function('decoders', source) as (decoders: Decoder[]) => (row: unknown[]) => unknown;
  const read = make(selected.map(({ field }) => decoderOf(field)));
  query.customResultMapper = (rows) => rows.map(read);
}
