import { eq } from 'drizzle-orm';
import { companies } from '../db/companies';
import { identities } from '../db/identity';
import { profiles } from '../db/profiles';
import { scouts } from '../db/scouts';
import type { Context } from '../platform/context';
import { messagesIn, rowsOf, scoutsOf } from './batches';
import { contactKeysIn } from './contacts';
import type { Person } from './redact';

/** A contact in a chat belongs to whoever wrote it first, so a company's link that the seeker quoted is not theirs. */
async function contactsGivenInChats(context: Context, userId: string): Promise<Set<string>> {
  const given = new Set<string>();
  for await (const scout of rowsOf(context, scoutsOf(userId))) {
    if (scout.lastSeq === 0) continue;
    const received = new Set(contactKeysIn(scout.message));
    for await (const { from, text } of rowsOf(context, messagesIn(scout))) {
      for (const key of contactKeysIn(text))
        (from === 'seeker' && !received.has(key) ? given : received).add(key);
    }
  }
  return given;
}

async function websitesOfScoutingCompanies({ db }: Context, userId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ website: companies.website })
    .from(scouts)
    .innerJoin(companies, eq(companies.id, scouts.companyId))
    .where(eq(scouts.seekerId, userId));
  return rows.flatMap(({ website }) => contactKeysIn(website));
}

/** All by which others may have named a seeker. Nothing once they have been purged. */
export async function readPerson(context: Context, userId: string): Promise<Person | undefined> {
  const [row] = await context.db
    .select({ profile: profiles, identity: identities })
    .from(profiles)
    .innerJoin(identities, eq(identities.userId, profiles.userId))
    .where(eq(profiles.userId, userId));
  if (!row) return undefined;
  const { publicCode, intro, skills, schoolOrEmployer } = row.profile;
  const sites = await websitesOfScoutingCompanies(context, userId);
  const isOnCompanySite = (key: string) => sites.some((site) => `${key}/`.startsWith(`${site}/`));
  const given = [
    ...[intro, schoolOrEmployer, ...skills].flatMap(contactKeysIn),
    ...(await contactsGivenInChats(context, userId)),
  ];
  return {
    identities: [row.identity, ...row.identity.former],
    publicCode,
    contacts: new Set(given.filter((key) => !isOnCompanySite(key))),
  };
}
