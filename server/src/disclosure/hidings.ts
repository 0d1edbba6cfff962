import { companyKey, namesCompany } from '@job-scouting/contract/company-names';
import type { HidingReason } from '@job-scouting/contract/privacy';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { isOneOf } from '../db/columns';
import { checkedNames, hidings, hidingTexts } from '../db/hiding';
import { blocks, frozenCards, type ProfileRow } from '../db/profiles';
import type { Transaction } from '../platform/context';
import { givenRows } from '../platform/database/json';
import { isInList, param, prepared } from '../platform/database/queries';
import { only } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';
import { thawCards } from './frozen-cards';
import { mayMatch } from './name-index';

type Hiding = typeof hidings.$inferSelect;
type TextReason = typeof hidingTexts.$inferSelect.because;

const NAMES_LOCK = sql`hashtext('checked names')`;

/** A seeker's new text and a company's new checked name must not each miss the other, still uncommitted. */
export const namesLock = {
  forSeeker: sql`pg_advisory_xact_lock_shared(${NAMES_LOCK})`,
  forVerification: sql`pg_advisory_xact_lock(${NAMES_LOCK})`,
};

/** The text by which a profile hides from its employer, or none. */
export function employerOf(profile: Pick<ProfileRow, 'hideFromEmployer' | 'schoolOrEmployer'>): string {
  return profile.hideFromEmployer ? profile.schoolOrEmployer : '';
}

export async function addHidings({ db }: Transaction, rows: Hiding[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insert(hidings)
    .select(sql`select * from ${givenRows(JSON.stringify(rows), getTableColumns(hidings))}`)
    .onConflictDoNothing();
}

const textsWithCandidates = prepared((db, reason: TextReason) => {
  const candidates = sql`select distinct ${checkedNames.name} from ${checkedNames} where ${mayMatch(checkedNames, hidingTexts)}`;
  const { seekerId, because, text } = hidingTexts;
  return db
    .select({ seekerId, because, text, candidates: sql<string[]>`array(${candidates})` })
    .from(hidingTexts)
    .where(and(isInList(seekerId, 'seekerIds'), isOneOf(because, [reason])));
});

export async function hidingsOfTexts(
  { db }: Transaction,
  seekerIds: string[],
  because: TextReason,
): Promise<Hiding[]> {
  const rows = await textsWithCandidates(db, because).execute({ seekerIds });
  return rows.flatMap(({ text, candidates, ...row }) => {
    const named = candidates.filter((name) => namesCompany(text, name));
    return (row.because === 'name' ? [text, ...named] : named).map((name) => ({
      ...row,
      nameKey: companyKey(name),
    }));
  });
}

/** A block covers the name that the seeker saw, and every name that the company has had checked. */
export async function hidingsOfBlocks({ db }: Transaction, which: SQL | undefined): Promise<Hiding[]> {
  const checked = sql`select ${checkedNames.nameKey} from ${checkedNames} where ${checkedNames.companyId} = ${blocks.companyId}`;
  const rows = await db
    .select({
      seekerId: blocks.seekerId,
      seen: blocks.companyName,
      checked: sql<string[]>`array(${checked})`,
    })
    .from(blocks)
    .where(which);
  return rows.flatMap(({ seekerId, seen, checked }) =>
    [companyKey(seen), ...checked].map((nameKey): Hiding => ({ seekerId, nameKey, because: 'namesake' })),
  );
}

/** One round trip, since every change of employer makes it. */
const dropHidingsAndLock = prepared((db) => {
  const dropped = db.$with('dropped').as(
    db
      .delete(hidings)
      .where(and(isInList(hidings.seekerId, 'seekerIds'), eq(hidings.because, param('because'))))
      .returning(),
  );
  return db
    .with(dropped)
    .select({ frozen: db.$count(frozenCards, isInList(frozenCards.seekerId, 'seekerIds')) })
    .from(namesLock.forSeeker);
});

/** After a change to these seekers' texts or blocks of this kind. The caller holds their profiles' locks. */
export async function rebuildHidings(tx: Transaction, seekerIds: string[], because: HidingReason) {
  const { frozen } = only(await dropHidingsAndLock(tx.db).execute({ seekerIds, because }));
  const rows = await (because === 'namesake'
    ? hidingsOfBlocks(tx, inArray(blocks.seekerId, seekerIds))
    : hidingsOfTexts(tx, seekerIds, because));
  await addHidings(tx, rows);
  if (frozen > 0) await thawCards(tx, inArray(frozenCards.seekerId, seekerIds));
  tx.announce(changed(seekerIds.map(rooms.user), 'hiddenFrom', 'favorites'));
}
