import { FAULT_STATUS, REFUSALS, type ErrorBody, type RefusalCode } from '@job-scouting/contract/errors';
import type * as z from 'zod';
import { sqlState } from './database';

/** A fault in the set-up, told to whoever started the server in one line. */
export class StartupError extends Error {}

/** An answer for the caller. Its body is sent as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.code);
  }
}

export function fault(code: keyof typeof FAULT_STATUS, message: string, retryAfterSeconds?: number) {
  return new ApiError(FAULT_STATUS[code], { code, message }, retryAfterSeconds);
}

export function refusal(code: RefusalCode, details?: Pick<ErrorBody, 'findings'>) {
  return new ApiError(409, { code, message: REFUSALS[code], ...details });
}

export function invalid(fields: Record<string, string>) {
  const message = Object.entries(fields)
    .slice(0, 3)
    .map(([name, problem]) => `${name}: ${problem}`)
    .join('; ');
  return new ApiError(400, { code: 'VALIDATION', message, fields });
}

/** One answer for what does not exist and for what the caller may not know about. */
export function notFound() {
  return fault('NOT_FOUND', 'This is not available. It may have been removed.');
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}

/** For a statement that always yields a row. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A statement returned no row');
  return row;
}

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

/** The network, or a database that is stopping, starting, out of resources or no longer the primary. */
const DOWN_CODES = /^(E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|08|53|57|25006|25P03)/;
/** The driver gives these no code. */
const DOWN_MESSAGES =
  /^(Connection terminated|Client .* not queryable|timeout exceeded|Query read timeout|Cannot use a pool)/;

export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    DOWN_CODES.test(sqlState(error) ?? '') || DOWN_MESSAGES.test(error.message) || isDatabaseDown(error.cause)
  );
}

/** Messages are left out, because the database's quote the values in a query. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return { type: error.constructor.name, code: sqlState(error), stack: frames?.trim() };
}
