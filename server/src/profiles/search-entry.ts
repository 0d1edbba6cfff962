import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, sql } from 'drizzle-orm';
import { hidingTexts } from '../db/hiding';
import { profiles } from '../db/profiles';
import { searchEntries } from '../db/search';
import { cardColumnsOf, isSearchable, presentSeeker } from '../disclosure/gate';
import type { Transaction } from '../platform/context';
import type { Backfill } from '../platform/database/backfills';
import { isInList, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';
import { tokensOfCard } from '../vocabulary/card-tokens';
import { digest, TOKEN_RULES_VERSION } from '../vocabulary/tokens';
import { writeEntries, type EntryToWrite } from './search-writing';

type StoredEntry = Pick<
  typeof searchEntries.$inferSelect,
  'verified' | 'era' | 'ordinal' | 'liftedAt' | 'cardDigest'
>;

/** What indexing needs beside the card, from a statement that has `profiles` in it. */
export function columnsToIndex(db: Db) {
  const hiddenNames = db
    .select({ text: hidingTexts.text })
    .from(hidingTexts)
    .where(and(eq(hidingTexts.seekerId, profiles.userId), eq(hidingTexts.because, 'name')));
  // Locked, or an entry could be put back into an era that a merge has just moved it from.
  const entries = sql`select to_json(entry) from (
    select verified, era, ordinal, lifted_at as "liftedAt", card_digest as "cardDigest"
    from ${searchEntries} where ${searchEntries.seekerId} = ${profiles.userId} for no key update) as entry`;
  return {
    seekerId: profiles.userId,
    searchable: sql<boolean>`${isSearchable}`,
    hiddenNames: sql<string[]>`array${hiddenNames}`,
    entries: sql<StoredEntry[]>`to_json(array(${entries}))`,
  };
}

const profilesToIndex = prepared((db) =>
  db
    .select({ ...columnsToIndex(db), publicCode: profiles.publicCode, ...cardColumnsOf(profiles) })
    .from(profiles)
    .where(isInList(profiles.userId, 'ids')),
);

type ProfileToIndex = Awaited<ReturnType<ReturnType<typeof profilesToIndex>['execute']>>[number];

function entryOf(tx: Transaction, profile: ProfileToIndex, verified: boolean): EntryToWrite[] {
  const { seekerId } = profile;
  const stored = profile.entries.find((entry) => entry.verified === verified);
  // A hidden profile keeps its place, so that hiding and showing it again gains nothing.
  if (!profile.searchable)
    return stored ? [{ ...stored, seekerId, tokens: [], rankTokens: [], skills: [] }] : [];

  const stranger = { gone: false, cardOpen: true, frozen: null, identity: null };
  const card = found(presentSeeker('', { ...profile, ...stranger }, verified));
  const { isEmpty, ...content } = tokensOfCard(tx.catalog, card, profile.hiddenNames);
  const entry = { seekerId, verified, cardDigest: digest(JSON.stringify(card)), ...content };
  if (!stored) return [{ ...entry, liftedAt: null }];

  const isEdit = stored.cardDigest !== null && stored.cardDigest !== entry.cardDigest;
  const mayLift = !isEmpty && (stored.liftedAt === null || shift(stored.liftedAt, DAY) <= tx.now());
  return [isEdit && mayLift ? { ...entry, liftedAt: tx.now() } : { ...stored, ...entry }];
}

export async function indexRows(tx: Transaction, rows: ProfileToIndex[]): Promise<void> {
  const entries = rows.flatMap((profile) =>
    [true, false].flatMap((verified) => entryOf(tx, profile, verified)),
  );
  if (entries.length > 0) await writeEntries(tx.db, entries);
}

/** The caller holds these profiles' locks. */
export async function indexProfiles(tx: Transaction, ids: string[]): Promise<void> {
  await indexRows(tx, await profilesToIndex(tx.db).execute({ ids }));
}

const BACKFILL_BATCH = 200;

export const searchIndexBackfill: Backfill = {
  name: 'the search index',
  version: ({ catalog }) => digest(JSON.stringify([TOKEN_RULES_VERSION, catalog.jobTypes, catalog.skills])),
  // In the order of the entries, since those of one era share their pages of the index.
  async step(tx, after) {
    const { seekerId, verified, era, ordinal } = searchEntries;
    const [lastEra, lastOrdinal] = (after ?? '0 0').split(' ');
    const batch = await tx.db
      .select({ seekerId, era, ordinal })
      .from(searchEntries)
      .innerJoin(profiles, eq(profiles.userId, seekerId))
      .where(sql`${verified} = true and (${era}, ${ordinal}) > (${lastEra}::int, ${lastOrdinal}::bigint)`)
      .orderBy(era, ordinal)
      .limit(BACKFILL_BATCH)
      .for('no key update', { of: profiles });
    await indexProfiles(
      tx,
      batch.map((entry) => entry.seekerId),
    );
    return batch.map((entry) => `${entry.era} ${entry.ordinal}`);
  },
};
