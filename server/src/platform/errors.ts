import { FAULT_STATUS, REFUSALS, type ErrorBody, type RefusalCode } from '@job-scouting/contract/errors';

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

export function refusal(code: RefusalCode, details?: Partial<Omit<ErrorBody, 'code'>>) {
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

/** The system's or the database's code for an error. Drizzle keeps it on the cause. */
export function errorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : errorCode(error.cause);
}

/** The network, or a database that is stopping, starting, out of time or resources, or no longer the primary. */
const DOWN_CODES =
  /^(E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|08|53|57|25006|25P03|55P03)/;
/** The driver gives these no code. */
const DOWN_MESSAGES =
  /^(Connection terminated|Client .* not queryable|timeout exceeded|Query read timeout|Cannot use a pool)/;

export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    DOWN_CODES.test(errorCode(error) ?? '') ||
    DOWN_MESSAGES.test(error.message) ||
    isDatabaseDown(error.cause)
  );
}

/** Messages are left out, because the database's quote the values in a query. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return { type: error.constructor.name, code: errorCode(error), stack: frames?.trim() };
}
