import { readFileSync } from 'node:fs';
import { isTimeZone } from '@job-scouting/contract/time';
import * as z from 'zod';
import { errorCode, StartupError } from '../errors';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const origin = webAddress
  .pipe(z.string().refine((url) => new URL(url).pathname === '/', 'must have no path'))
  .transform((url) => new URL(url).origin);

const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()].map((kind) => kind.refine((range) => !range.endsWith('/0'))),
  'must be IP addresses or ranges, such as 10.0.0.0/8, and not the whole internet',
);

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const optionalText = z.string().optional();

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number up to 65535').int().min(0).max(65535).default(4000),
  PUBLIC_URL: origin.optional(),
  TLS_CERT_FILE: optionalText,
  TLS_KEY_FILE: optionalText,
  TRUSTED_PROXIES: listOf(network),
  CORS_ORIGINS: listOf(origin),
  EXPO_PUBLIC_SENTRY_DSN: webAddress.optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must be a postgres:// address, with its password percent-encoded',
    })
    .optional(),
  RATE_LIMITS: z.stringbool('must be on or off').default(true),
  TIME_ZONE: z.string().refine(isTimeZone, 'must be a time zone such as Asia/Tokyo').default('UTC'),
  CATALOG_FILE: optionalText,
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  GOOGLE_CLIENT_ID: optionalText,
  GOOGLE_CLIENT_SECRET: optionalText,
  APPLE_CLIENT_ID: optionalText,
  APPLE_TEAM_ID: optionalText,
  APPLE_KEY_ID: optionalText,
  APPLE_KEY_FILE: optionalText,
  LINE_CLIENT_ID: optionalText,
  LINE_CLIENT_SECRET: optionalText,
  LINKEDIN_CLIENT_ID: optionalText,
  LINKEDIN_CLIENT_SECRET: optionalText,
  ENCRYPTION_KEY: z.string().min(32, 'must be at least 32 random characters').optional(),
});

export type Settings = z.output<typeof settings>;
export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settings.safeParse(Object.fromEntries(given.map(([name, value]) => [name, value?.trim()])));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('; '),
  );
}

/** Settings that work only together: all of their values, or nothing when none is set. */
export function settingGroup<Name extends keyof Settings>(given: Settings, ...names: Name[]) {
  const present = names.find((name) => given[name]);
  if (!present) return undefined;
  const missing = names.filter((name) => !given[name]);
  if (missing.length > 0) throw new StartupError(`${missing.join(', ')}: must be set along with ${present}`);
  return given as Record<Name, string>;
}

/** The text of the file that a setting names. */
export function readSettingFile<Name extends string>(group: Record<Name, string>, name: Name): string {
  try {
    return readFileSync(group[name], 'utf8');
  } catch (error) {
    throw new StartupError(`${name}: cannot read ${group[name]} (${errorCode(error)})`);
  }
}
