import { typedCode } from '@job-scouting/contract/fields';
import { matchKey } from '@job-scouting/contract/text';
import { and, eq, isNull, not, or, sql } from 'drizzle-orm';
import { identities } from '../db/identity';
import { disclosures, profiles } from '../db/profiles';
import { scouts } from '../db/scouts';
import type { Context } from '../platform/context';
import { isGone } from './gate';

/** A condition on `scouts`: the text starts its seeker's code, or its words are all in a name that the company has now. */
export async function isKnownAs({ db }: Context, companyId: string, text: string) {
  const revealed = await db
    .select({ id: identities.userId, fullName: identities.fullName })
    .from(disclosures)
    .innerJoin(identities, eq(identities.userId, disclosures.seekerId))
    .where(and(eq(disclosures.companyId, companyId), isNull(disclosures.revokedAt)));
  const words = text.split(/\s+/).map(matchKey).filter(Boolean);
  const hasWords = (name: string) => words.length > 0 && words.every((word) => name.includes(word));
  const named = revealed.filter(({ fullName }) => hasWords(matchKey(fullName))).map(({ id }) => id);
  const code = typedCode.safeParse(text).data;
  const isKnown = and(
    eq(profiles.userId, scouts.seekerId),
    not(isGone(companyId)),
    or(
      sql`${profiles.userId} = any(${sql.param(named)}::uuid[])`,
      code ? sql`starts_with(${profiles.publicCode}, ${code})` : undefined,
    ),
  );
  return sql`exists (select from ${profiles} where ${isKnown})`;
}
