import { eq } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uuid,
  type PgDatabase,
  type PgQueryResultHKT,
} from 'drizzle-orm/pg-core';
import { instant, ordinal, randomId } from './columns';
import { images } from './images';

export const companies = pgTable(
  'companies',
  {
    id: randomId(),
    ordinal: ordinal(),
    name: text('name').notNull(),
    nameKey: text('name_key').notNull(),
    industry: text('industry').notNull(),
    area: text('area').notNull(),
    description: text('description').notNull().default(''),
    culture: text('culture').notNull().default(''),
    website: text('website').notNull().default(''),
    workEmail: text('work_email').notNull().default(''),
    logoId: uuid('logo_id')
      .unique()
      .references(() => images.id, { onDelete: 'set null' }),
    verified: boolean('verified').notNull().default(false),
    /** False once its last recruiter has left. */
    listed: boolean('listed').notNull().default(true),
    suspendedAt: instant('suspended_at'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index().on(table.nameKey, table.ordinal), index().on(table.verified, table.ordinal)],
);

export const companyRef = () =>
  uuid('company_id')
    .notNull()
    .references(() => companies.id);

/** Orders a company's scouts, renames and changes of staff. */
export function lockCompany(db: PgDatabase<PgQueryResultHKT>, id: string) {
  return db.select().from(companies).where(eq(companies.id, id)).for('no key update');
}
