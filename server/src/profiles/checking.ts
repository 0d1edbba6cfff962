import { companyWords, namesCompany } from '@job-scouting/contract/company-names';
import { findInProfile } from '@job-scouting/contract/identifying-text';
import { LIMITS } from '@job-scouting/contract/limits';
import type { ProfileCheck, ProfileCheckInput } from '@job-scouting/contract/privacy';
import { and, desc, eq, notExists, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { checkedNames, hidings } from '../db/hiding';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import { mayMatch, nameIndexParams } from '../disclosure/name-index';
import type { Context } from '../platform/context';
import { isListedAndVerified, MOST_LISTED } from './hidden-from';

const MOST_OFFERED = 5;
/** A longer name is not looked for in an intro. */
const MOST_NAME_WORDS = 16;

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
  // Folding can turn one character into many words.
  const words = companyWords(intro).slice(0, LIMITS.intro);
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

export async function checkProfile(
  context: Context,
  seekerId: string,
  draft: ProfileCheckInput,
): Promise<ProfileCheck> {
  const employers = await namedByEmployer(context, draft.schoolOrEmployer);
  const inIntro = await namedInIntro(context, seekerId, draft.intro);
  return {
    employers: employers.map((company) => withLogoUrl(context.publicUrl, company)),
    namedInIntro: inIntro.map((company) => withLogoUrl(context.publicUrl, company)),
    findings: findInProfile(draft),
  };
}
