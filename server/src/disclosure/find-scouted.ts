import { typedCode } from '@job-scouting/contract/fields';
import { matchKey } from '@job-scouting/contract/text';
import { and, eq, isNull, not, or, sql } from 'drizzle-orm';
import { identities } from '../db/identity';
import { disclosures, profiles } from '../db/profiles';
import type { Context } from '../platform/context';
import { isGone } from './gate';

/** A condition on `profiles`: the text starts its code, or its words are all in a name that the company has now. */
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
  return and(
    not(isGone(companyId)),
    or(
      sql`${profiles.userId} = any(${sql.param(named)}::uuid[])`,
      code ? sql`starts_with(${profiles.publicCode}, ${code})` : undefined,
    ),
  );
}
