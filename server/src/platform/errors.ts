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

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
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

/** Messages are left out, because the database's quote the values in a query. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return { type: error.constructor.name, code: sqlState(error), stack: frames?.trim() };
}
