import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, sql } from 'drizzle-orm';
import { hidingTexts } from '../db/hiding';
import { profiles, type ProfileRow } from '../db/profiles';
import { searchEntries } from '../db/search';
import { cardColumnsOf, isSearchable, presentSeeker } from '../disclosure/gate';
import type { Transaction } from '../platform/context';
import type { Backfill } from '../platform/database/backfills';
import { jsonOf } from '../platform/database/json';
import { isInList, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';
import { readCards, type ReadCard } from '../vocabulary/card-thread';
import { digest, TOKEN_RULES_VERSION } from '../vocabulary/tokens';
import { writeEntries, type EntryToWrite } from './search-writing';

type StoredEntry = Pick<
  typeof searchEntries.$inferSelect,
  'verified' | 'era' | 'ordinal' | 'liftedAt' | 'cardDigest'
>;

function columnsBesideCard(db: Db) {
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
    hiddenNames: sql<string[]>`array${hiddenNames}`,
    entries: sql<StoredEntry[]>`to_json(array(${entries}))`,
  };
}

const profilesToIndex = prepared((db) =>
  db
    .select({
      ...columnsBesideCard(db),
      searchable: isSearchable,
      publicCode: profiles.publicCode,
      ...cardColumnsOf(profiles),
    })
    .from(profiles)
    .where(isInList(profiles.userId, 'ids')),
);

const besideCards = prepared((db) =>
  db
    .select({ beside: jsonOf(columnsBesideCard(db)) })
    .from(profiles)
    .where(isInList(profiles.userId, 'ids')),
);

type ProfileToIndex = Awaited<ReturnType<ReturnType<typeof profilesToIndex>['execute']>>[number];

const STRANGER = { gone: false, cardOpen: true, frozen: null, identity: null };

function entryOf(
  tx: Transaction,
  { seekerId, entries }: ProfileToIndex,
  verified: boolean,
  { isEmpty, ...content }: ReadCard,
): EntryToWrite {
  const stored = entries.find((entry) => entry.verified === verified);
  const entry = { seekerId, verified, ...content };
  if (!stored) return { ...entry, liftedAt: null };

  const isEdit = stored.cardDigest !== null && stored.cardDigest !== entry.cardDigest;
  const mayLift = !isEmpty && (stored.liftedAt === null || shift(stored.liftedAt, DAY) <= tx.now());
  return isEdit && mayLift ? { ...entry, liftedAt: tx.now() } : { ...stored, ...entry };
}

async function searchableEntries(tx: Transaction, rows: ProfileToIndex[]): Promise<EntryToWrite[]> {
  const views = rows.flatMap((profile) => [true, false].map((verified) => ({ profile, verified })));
  const cards = await readCards(
    tx,
    views.map(({ profile, verified }) => ({
      card: found(presentSeeker('', { ...profile, ...STRANGER }, verified)),
      hiddenNames: profile.hiddenNames,
    })),
  );
  return views.map(({ profile, verified }, at) => entryOf(tx, profile, verified, found(cards[at])));
}

/** A hidden profile keeps its place, so that hiding and showing it again gains nothing. */
const emptiedEntries = ({ seekerId, entries }: ProfileToIndex): EntryToWrite[] =>
  entries.map((stored) => ({ ...stored, seekerId, tokens: '', rankTokens: '', skills: [] }));

async function entriesOf(tx: Transaction, rows: ProfileToIndex[]): Promise<EntryToWrite[]> {
  const shown = rows.filter(({ searchable }) => searchable);
  const emptied = rows.filter(({ searchable }) => !searchable).flatMap(emptiedEntries);
  // Hiding works even if the thread has failed.
  return shown.length > 0 ? [...emptied, ...(await searchableEntries(tx, shown))] : emptied;
}

/** The caller holds these profiles' locks. */
export async function indexProfiles(tx: Transaction, ids: string[]): Promise<void> {
  await writeEntries(tx.db, await entriesOf(tx, await profilesToIndex(tx.db).execute({ ids })));
}

export const isShown = ({ visible, suspended }: ProfileRow) => visible && !suspended;

/** Indexes locked profiles as they are about to be stored. Their cards are read on the thread while `store` runs. */
export async function indexWhile(tx: Transaction, rows: ProfileRow[], store: () => Promise<void>) {
  if (rows.length === 0) return store();
  const stored = await besideCards(tx.db).execute({ ids: rows.map(({ userId }) => userId) });
  const besideOf = new Map(stored.map(({ beside }) => [beside.seekerId, beside]));
  const entries = entriesOf(
    tx,
    rows.map((row) => ({ ...row, searchable: isShown(row), ...found(besideOf.get(row.userId)) })),
  );
  // Its failure is met below, so that no statement of `store` follows the rollback.
  entries.catch(() => undefined);
  await store();
  await writeEntries(tx.db, await entries);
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
