import { captureEvent, init, type ErrorEvent, type StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

export { captureException } from '@sentry/react-native';

const FAILED_CALL = 'api';

/** A stack opens with the error's message, and Sentry takes a line of it that holds a link for a frame. */
const isCode = ({ lineno, colno }: StackFrame) => lineno !== undefined && colno !== undefined;

/**
 * Keeps only what is listed here. An error's message, an address or a breadcrumb can quote anything that
 * was typed or shown, so a crash is known by its type and stack alone.
 */
function scrub(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    value: '[scrubbed]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames
        ?.filter(isCode)
        .map(({ filename, function: name, lineno, colno, in_app }) => ({
          filename: filename?.replace(/[?#].*/, ''),
          function: name,
          lineno,
          colno,
          in_app,
        })),
    },
  }));
  return {
    ...{ event_id, timestamp, level, platform, release, environment, sdk, debug_meta },
    ...(event.logger === FAILED_CALL && { logger: FAILED_CALL, message: event.message }),
    type: undefined,
    exception: values && { values },
    tags: { os: Platform.OS },
  };
}

export function start(dsn: string): void {
  init({
    dsn,
    // The native SDKs would send reports that never pass through the scrubber.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
}

/** Named by its endpoint, such as `seekers`, since its address holds codes and search terms. */
export function captureFailedCall(endpoint: string, code: string): void {
  captureEvent({ logger: FAILED_CALL, level: 'error', message: `${endpoint} failed: ${code}` });
}
