import { REFUSALS, type ErrorCode } from '@job-scouting/contract/errors';

let reporter: Promise<typeof import('./sentry') | undefined> | undefined;

/** Without a DSN, Sentry's code is never even loaded. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  reporter = import('./sentry').then(
    (sentry) => {
      sentry.start(dsn);
      return sentry;
    },
    // Offline, a browser cannot fetch it, and the app goes on without.
    () => undefined,
  );
}

export function reportCrash(error: unknown): void {
  void reporter?.then((sentry) => sentry?.captureException(error));
}

/** A refusal by a rule, an ended session and something that is gone are the product at work. */
export function reportFailedCall(endpoint: string, code: ErrorCode): void {
  if (code in REFUSALS || code === 'UNAUTHENTICATED' || code === 'NOT_FOUND') return;
  void reporter?.then((sentry) => sentry?.captureFailedCall(endpoint, code));
}
