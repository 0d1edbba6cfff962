import * as z from 'zod';
import { currency } from './terms';

const entries = z.array(z.object({ id: z.string().min(1).max(64), label: z.string().min(1) })).min(1);

export const catalog = z.object({
  jobTypes: entries,
  areas: entries,
  industries: entries,
  /** What the app offers first for pay. */
  currency: currency.default('JPY'),
});
export type Catalog = z.output<typeof catalog>;
export type CatalogEntry = Catalog['areas'][number];

/** Who runs this deployment. Each is null until the operator sets it. */
export const about = z.object({
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
