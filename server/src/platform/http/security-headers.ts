import { APP_PATH, OFFICE_PATH } from '@job-scouting/contract/addresses';
import type { Settings } from '../config/settings';

export const NOTHING_ALLOWED = "default-src 'none'; frame-ancestors 'none'";

/** Both surfaces make style rules as they run, and pictures from bytes that they hold. */
const PAGE_POLICY = [
  NOTHING_ALLOWED,
  "base-uri 'none'",
  "form-action 'self'",
  "font-src 'self' data:",
  "manifest-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
];

function appPolicy(publicUrl: string, sentryDsn: string | undefined): string[] {
  const hosts = [publicUrl.replace(/^http/, 'ws'), ...(sentryDsn ? [new URL(sentryDsn).origin] : [])];
  return [
    // The QR reader is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    "worker-src 'self' blob:",
    `connect-src 'self' blob: data: ${hosts.join(' ')}`,
  ];
}

/** Returns the headers for an address. Each set is made once, since every reply carries one. */
export function securityHeaders({ EXPO_PUBLIC_SENTRY_DSN }: Settings, publicUrl: string) {
  const common = {
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
    }),
  };
  const page = (policy: string[], camera: string) =>
    Object.entries({
      ...common,
      'content-security-policy': [...PAGE_POLICY, ...policy].join('; '),
      'permissions-policy': `camera=(${camera}), microphone=(), geolocation=()`,
      // Even the origin would tell a company's site that its visitor is looking for a job.
      'referrer-policy': 'no-referrer',
    });
  const api = Object.entries({ ...common, 'content-security-policy': NOTHING_ALLOWED });
  const app = page(appPolicy(publicUrl, EXPO_PUBLIC_SENTRY_DSN), 'self');
  const office = page(["script-src 'self'", "connect-src 'self'"], '');
  return (url: string) => (url.startsWith(APP_PATH) ? app : url.startsWith(OFFICE_PATH) ? office : api);
}
