import { companyWords, namesCompany } from '@job-scouting/contract/company-names';
import type {
  HiddenFrom,
  HidingReason,
  NamedCompanies,
  NamedCompaniesInput,
} from '@job-scouting/contract/privacy';
import { and, desc, eq, ne, not, notExists, or, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { checkedNames, hidings } from '../db/hiding';
import { companyColumns, companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import { keepersOf } from '../disclosure/frozen-cards';
import { hasBlocked } from '../disclosure/gate';
import { mayMatch, nameIndexParams } from '../disclosure/name-index';
import type { Context } from '../platform/context';
import { readHiddenNames } from './hiding';

/** A single letter can be the first word of thousands of names. They all stay hidden; only the list is cut. */
const MOST_LISTED = 200;
const MOST_OFFERED = 5;
/** A longer name is not looked for in an intro. */
const MOST_NAME_WORDS = 16;

const isListedAndVerified = and(eq(companies.listed, true), eq(companies.verified, true));

export async function readHiddenFrom(context: Context, seekerId: string): Promise<HiddenFrom> {
  const { db, publicUrl } = context;
  const isOwn = eq(hidings.seekerId, seekerId);
  const isMoreThanBlocked = or(ne(hidings.because, 'namesake'), not(hasBlocked(seekerId, companies.id)));
  const hidden = await db
    // The reasons rank in alphabetical order.
    .select({ company: companyColumns, because: sql<HidingReason>`min(${hidings.because} collate "C")` })
    .from(hidings)
    .innerJoin(checkedNames, eq(checkedNames.nameKey, hidings.nameKey))
    .innerJoin(companies, eq(companies.id, checkedNames.companyId))
    .where(and(isOwn, isListedAndVerified, isMoreThanBlocked))
    .groupBy(companies.id)
    .orderBy(companies.nameKey, companies.ordinal)
    .limit(MOST_LISTED);
  const keepers = await db
    .select(companyColumns)
    .from(companies)
    .where(sql`${companies.id} = any(array(${keepersOf(seekerId, context.now())}))`)
    .orderBy(companies.nameKey, companies.ordinal);
  return {
    names: await readHiddenNames(context, seekerId),
    companies: hidden.map(({ company, because }) => ({ company: withLogoUrl(publicUrl, company), because })),
    everyUnverified: (await db.$count(hidings, isOwn)) > 0,
    keepingCard: keepers.map((company) => withLogoUrl(publicUrl, company)),
  };
}

async function namedByEmployer({ db }: Context, text: string) {
  const candidates = await db
    .select({ company: companySummaryColumns, names: sql<string[]>`array_agg(${checkedNames.name})` })
    .from(checkedNames)
    .innerJoin(companies, eq(companies.id, checkedNames.companyId))
    .where(and(mayMatch(checkedNames, nameIndexParams(text)), isListedAndVerified))
    .groupBy(companies.id)
    .orderBy(companies.nameKey, companies.ordinal);
  return candidates
    .filter(({ names }) => names.some((name) => namesCompany(text, name)))
    .slice(0, MOST_LISTED)
    .map(({ company }) => company);
}

function namedInIntro({ db }: Context, seekerId: string, intro: string) {
  const words = companyWords(intro);
  const runs = words.flatMap((_, start) =>
    words.slice(start, start + MOST_NAME_WORDS).map((_, last, run) => run.slice(0, last + 1).join('')),
  );
  const alreadyHidden = db
    .select()
    .from(hidings)
    .where(and(eq(hidings.seekerId, seekerId), eq(hidings.nameKey, companies.nameKey)));
  return db
    .selectDistinctOn([companies.nameKey], companySummaryColumns)
    .from(companies)
    .where(
      and(
        sql`${companies.nameKey} = any(${sql.param([...new Set(runs)])}::text[])`,
        eq(companies.listed, true),
        notExists(alreadyHidden),
      ),
    )
    .orderBy(companies.nameKey, desc(companies.verified))
    .limit(MOST_OFFERED);
}

export async function readNamedCompanies(
  context: Context,
  seekerId: string,
  texts: NamedCompaniesInput,
): Promise<NamedCompanies> {
  const byEmployer = await namedByEmployer(context, texts.schoolOrEmployer);
  const inIntro = await namedInIntro(context, seekerId, texts.intro);
  return {
    schoolOrEmployer: byEmployer.map((company) => withLogoUrl(context.publicUrl, company)),
    intro: inIntro.map((company) => withLogoUrl(context.publicUrl, company)),
  };
}
