import * as z from 'zod';
import { about, catalog } from '../catalog';
import type { Declarations } from './declaration';

export const serviceEndpoints = {
  'GET /health': {
    summary: 'Ready to serve',
    access: 'public',
    rate: 'none',
    reply: z.object({ ok: z.boolean() }),
  },
  'GET /catalog': { summary: 'Job types, areas and industries', access: 'public', reply: catalog },
  'GET /about': {
    summary: "The operator's terms, privacy policy and contact address",
    access: 'public',
    reply: about,
  },
} satisfies Declarations;
