import { sql } from 'drizzle-orm';
import { route } from './routes';

export const serviceRoutes = [
  route('GET /health', async ({ context }) => {
    await context.db.execute(sql`select 1`);
    return { ok: true };
  }),
  route('GET /catalog', ({ context }) => context.catalog),
  route('GET /about', ({ context: { settings } }) => ({
    termsUrl: settings.TERMS_URL ?? null,
    privacyUrl: settings.PRIVACY_URL ?? null,
    contactEmail: settings.CONTACT_EMAIL ?? null,
  })),
];
