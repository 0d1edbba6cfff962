import { about, catalog } from '@job-scouting/contract/catalog';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { route } from './routes';

export const serviceRoutes = [
  route(
    'GET /health',
    { summary: 'Ready to serve', access: 'public', rate: 'none', reply: z.object({ ok: z.boolean() }) },
    async ({ context }) => {
      await context.db.execute(sql`select 1`);
      return { ok: true };
    },
  ),
  route(
    'GET /catalog',
    { summary: 'Job types, areas and industries', access: 'public', reply: catalog },
    ({ context }) => context.catalog,
  ),
  route(
    'GET /about',
    { summary: "The operator's terms, privacy policy and contact address", access: 'public', reply: about },
    ({ context: { settings } }) => ({
      termsUrl: settings.TERMS_URL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
      contactEmail: settings.CONTACT_EMAIL ?? null,
    }),
  ),
];
