interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  oneOf?: Schema[];
  anyOf?: Schema[];
}

interface Operation {
  'x-access': string;
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Samples {
  /** Real ids, by the path segment that comes before them, such as `scouts`. Elsewhere all are tried. */
  ids: Record<string, string[]>;
  /** Values by the name of a field or parameter, such as `publicCode`. An empty list leaves it out. */
  fields: Record<string, unknown[]>;
  picture: Buffer;
}

type Values = Record<string, unknown>;

export interface ValidRequest {
  method: string;
  /** As the document has it: `/scouts/{id}`. */
  pattern: string;
  access: string;
  params: Values;
  query: Values;
  body: unknown;
}

/** Where a schema alone would not give a valid value. */
const FIELDS: Samples['fields'] = {
  ...{ cursor: [], invite: [], loginHint: [], provider: ['demo'], challenge: ['x'.repeat(43)] },
  ...{ email: ['someone@example.com'], workEmail: [''], website: [''], phone: [''], gradYear: [2027] },
  ...{ industry: ['software'], area: ['tokyo'], areas: ['tokyo'], name: ['Example Company'] },
  ...{ jobType: ['engineering'], jobTypes: ['engineering'], skill: ['SQL'], q: ['e'] },
  ...{ verified: [true, false], scouted: [true, false], resolved: [true, false] },
  ...{ from: ['2000-01-01'], to: ['2999-01-01'], timeZone: ['UTC'], minutes: [30] },
};

function combinations(choices: [name: string, values: unknown[]][]): Values[] {
  return choices.reduce<Values[]>(
    (partial, [name, values]) =>
      values.length > 0 ? partial.flatMap((rest) => values.map((v) => ({ ...rest, [name]: v }))) : partial,
    [{}],
  );
}

function valuesOf(schema: Schema, samples: Samples, name = ''): unknown[] {
  if (schema.enum) return schema.enum;
  if (schema.items) return valuesOf(schema.items, samples, name).map((item) => [item]);
  if (schema.oneOf) return schema.oneOf.flatMap((option) => valuesOf(option, samples, name));
  if (schema.anyOf?.[0]) return valuesOf(schema.anyOf[0], samples, name);
  if (schema.properties) {
    const fields = Object.entries(schema.properties);
    return combinations(fields.map(([key, field]) => [key, valuesOf(field, samples, key)]));
  }
  const given = samples.fields[name] ?? FIELDS[name];
  if (given) return given;
  if (schema.type === 'boolean') return [true];
  if (schema.format === 'binary') return [samples.picture];
  if (schema.format === 'uuid') return Object.values(samples.ids).flat();
  if (schema.format === 'date-time') return [`2900-01-0${name.startsWith('end') ? 2 : 1}T00:00:00Z`];
  if (schema.type !== 'string') return [Math.max(1, schema.minimum ?? 1)];
  return /url$/i.test(name) ? ['https://example.com/'] : ['Example'];
}

function requestsFor(method: string, pattern: string, operation: Operation, samples: Samples) {
  const { parameters = [], requestBody, 'x-access': access } = operation;
  const fill = (some: typeof parameters) =>
    combinations(
      some.map(({ name, schema }) => {
        const segment = new RegExp(`([^/]+)/\\{${name}\\}`).exec(pattern)?.[1] ?? '';
        return [name, samples.ids[segment] ?? valuesOf(schema, samples, name)];
      }),
    );
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const extras = inQuery.filter(({ required }) => !required).flatMap((one) => fill([one]));
  const queries = fill(inQuery.filter(({ required }) => required)).flatMap((query) => [
    query,
    ...extras.filter((extra) => Object.keys(extra).length > 0).map((extra) => ({ ...query, ...extra })),
  ]);
  const [content] = Object.values(requestBody?.content ?? {});
  const bodies = content ? valuesOf(content.schema, samples) : [undefined];
  return fill(parameters.filter((parameter) => parameter.in === 'path')).flatMap((params) =>
    queries.flatMap((query) =>
      bodies.map((body): ValidRequest => ({ method, pattern, access, params, query, body })),
    ),
  );
}

/** For each route of an OpenAPI document, requests with each optional parameter and each kind of body. */
export function validRequests(paths: Record<string, Record<string, Operation>>, samples: Samples) {
  return Object.entries(paths).flatMap(([pattern, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { line: `${method} ${pattern}`, requests: requestsFor(method, pattern, operation, samples) };
    }),
  );
}

export function pathOf({ pattern, params, query }: ValidRequest): string {
  const path = pattern.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query).map(([name, value]): [string, string] => [name, String(value)]);
  return `${path}?${new URLSearchParams(pairs)}`;
}
