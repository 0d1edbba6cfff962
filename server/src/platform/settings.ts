import { isTimeZone } from '@job-scouting/contract/time';
import * as z from 'zod';
import { StartupError } from './errors';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(4000),
  PUBLIC_URL: webAddress
    .pipe(z.string().refine((url) => new URL(url).pathname === '/', 'must have no path'))
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  RATE_LIMITS: z.stringbool('must be on or off').default(true),
  TIME_ZONE: z.string().refine(isTimeZone, 'must be a time zone such as Asia/Tokyo').default('UTC'),
  CATALOG_FILE: z.string().optional(),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Settings = z.output<typeof settings>;
export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settings.safeParse(Object.fromEntries(given.map(([name, value]) => [name, value?.trim()])));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('; '),
  );
}
