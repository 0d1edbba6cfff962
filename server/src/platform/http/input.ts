import type * as z from 'zod';
import { invalid } from '../errors';

const MOST_FIELDS = 30;
const DEEPEST_NESTING = 10;
const LONGEST_LIST = 1000;

/** Far beyond any real input, and checked first, since a schema looks at every item before the length. */
function refuseOutsized(value: unknown, field = 'body', depth = 1): void {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return;
  if (depth > DEEPEST_NESTING) throw invalid({ [field]: `Nest at most ${DEEPEST_NESTING} levels` });
  if (Array.isArray(value) && value.length > LONGEST_LIST) {
    throw invalid({ [field]: `A list holds at most ${LONGEST_LIST.toLocaleString('en')} items` });
  }
  for (const [name, part] of Object.entries(value))
    refuseOutsized(part, depth === 1 ? name : field, depth + 1);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  refuseOutsized(input);
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MOST_FIELDS)) {
    // An item's fault belongs to its list, which is the field that a form shows.
    const name = issue.path.filter((step) => typeof step === 'string').join('.');
    fields[name || 'body'] ??= issue.message;
  }
  throw invalid(fields);
}
