import type { CustomFetch } from 'openid-client';
import { claimDatabase } from './accounts/database-purpose';
import { providerConfigsIn } from './accounts/provider-configs';
import { openIdProvider } from './accounts/provider';
import { StartupError } from './platform/errors';
import type { Settings } from './platform/config/settings';
import type { ServerOptions } from './server';

/** Throws, naming every setting that real accounts cannot do without. `send` is how providers are reached. */
export function setUpProduction(settings: Settings, send: typeof fetch): ServerOptions['setUp'] {
  const { DATABASE_URL, PUBLIC_URL, TLS_CERT_FILE, TRUSTED_PROXIES, ENCRYPTION_KEY } = settings;
  const providerConfigs = providerConfigsIn(settings, send);
  const problems = [
    !DATABASE_URL && 'DATABASE_URL: must be the postgres:// address of a PostgreSQL database',
    !PUBLIC_URL?.startsWith('https:') && 'PUBLIC_URL: must be the https address that people use',
    !TLS_CERT_FILE &&
      TRUSTED_PROXIES.length === 0 &&
      'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES: must say where https ends, here or at a proxy',
    providerConfigs.length === 0 &&
      'GOOGLE_CLIENT_ID, APPLE_CLIENT_ID, LINE_CLIENT_ID or LINKEDIN_CLIENT_ID: must turn on a sign-in provider',
    !ENCRYPTION_KEY &&
      providerConfigs.some(({ revoke }) => revoke) &&
      "ENCRYPTION_KEY: must be set to store Apple's and LINE's tokens (openssl rand -base64 32)",
  ].filter(Boolean);
  if (problems.length > 0) {
    throw new StartupError(['Cannot serve real accounts with these settings:', ...problems].join('\n  '));
  }
  return async (_app, { db, publicUrl }) => {
    await claimDatabase(db, 'production');
    return providerConfigs.map((providerConfig) =>
      openIdProvider(publicUrl, providerConfig, send as CustomFetch),
    );
  };
}
