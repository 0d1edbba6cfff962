import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { frozenCards, profiles, type ProfileRow } from '../db/profiles';
import { scouts } from '../db/scouts';
import { dropFrozenCards, freezingCards } from '../disclosure/frozen-cards';
import { CARD_FIELDS, mayFind } from '../disclosure/gate';
import { employerOf } from '../disclosure/hidings';
import { lockProfile, revoke } from '../disclosure/seekers';
import type { Transaction } from '../platform/context';
import { givenRows } from '../platform/database/json';
import { isInList, param, prepared } from '../platform/database/queries';
import { changed, rooms } from '../platform/realtime/announcements';
import { hideFromEmployers } from './hiding';
import { indexWhile, isShown } from './search-entry';

export function differ<Row>(before: Row, after: NoInfer<Row>, fields: readonly (keyof Row)[]): boolean {
  return fields.some((field) => !isDeepStrictEqual(before[field], after[field]));
}

/** A company that has this seeker in a list drops or regains the card at once. One that they hide from hears nothing. */
async function announceVisibility(tx: Transaction, userId: string): Promise<void> {
  const following = (table: typeof favorites | typeof scouts) =>
    tx.db
      .select({ id: table.companyId })
      .from(table)
      .where(and(eq(table.seekerId, userId), mayFind(userId, table.companyId)));
  const told = await following(favorites).union(following(scouts));
  const companyRooms = told.map(({ id }) => rooms.company(id));
  tx.announce(changed(companyRooms, 'favorites', 'seekers', 'scouts'));
}

const writeProfiles = prepared((db) => {
  const { userId, publicCode: _, ...editable } = getTableColumns(profiles);
  const values = Object.keys(editable).map((name) => [name, sql`given.${sql.identifier(name)}`] as const);
  const hasNewCard = isInList(userId, 'withNewCard');
  return db
    .with(freezingCards(db, hasNewCard, param('now')))
    .update(profiles)
    .set(Object.fromEntries(values))
    .from(givenRows(param('rows'), { userId, ...editable }))
    .where(eq(userId, sql`given."userId"`));
});

/** `before` is the profile's locked row. */
interface Edit {
  before: ProfileRow;
  after: ProfileRow;
}

const comesOrGoes = ({ before, after }: Edit) => isShown(before) !== isShown(after);

export function editOf<Row extends ProfileRow>(tx: Transaction, before: Row, changes: Partial<Row>) {
  return { before, after: { ...before, ...changes, updatedAt: tx.now() } };
}

async function store(tx: Transaction, edits: Edit[], withNewCard: string[]): Promise<void> {
  // First, so that the company that this very edit hides from keeps the card from before it.
  await hideFromEmployers(
    tx,
    edits
      .filter(({ before, after }) => employerOf(before) !== employerOf(after))
      .map(({ after }) => ({ seekerId: after.userId, text: employerOf(after) })),
  );
  const rows = JSON.stringify(edits.map(({ after }) => after));
  await writeProfiles(tx.db).execute({ rows, withNewCard, now: tx.now() });
}

/** Every change to a profile goes through here. */
export async function updateProfiles(tx: Transaction, edits: Edit[]): Promise<void> {
  const withNewCard = edits
    .filter(({ before, after }) => differ(before, after, CARD_FIELDS))
    .map(({ after }) => after.userId);
  const toIndex = edits
    .filter((edit) => withNewCard.includes(edit.after.userId) || comesOrGoes(edit))
    .map(({ after }) => after);
  await indexWhile(tx, toIndex, () => store(tx, edits, withNewCard));
  // A deletion must send a company just what a block does.
  for (const { after } of edits.filter(comesOrGoes))
    if (!after.deletionRequested) await announceVisibility(tx, after.userId);
  const seekerRooms = edits.map(({ after }) => rooms.user(after.userId));
  tx.announce(changed(seekerRooms, 'profile'));
}

export async function updateProfile(tx: Transaction, before: ProfileRow, changes: Partial<ProfileRow>) {
  const edit = editOf(tx, before, changes);
  await updateProfiles(tx, [edit]);
  return edit.after;
}

/** For a deletion request. */
export async function withdrawProfile(tx: Transaction, profile: ProfileRow): Promise<void> {
  const { userId } = profile;
  await updateProfile(tx, profile, { visible: false, deletionRequested: true });
  await revoke(tx, { seekerId: userId }, 'deletion');
  await dropFrozenCards(tx, eq(frozenCards.seekerId, userId));
}

/** A suspended seeker is hidden as by their own switch, which keeps its value. */
export async function setSeekerSuspended(tx: Transaction, userId: string, suspended: boolean): Promise<void> {
  await updateProfile(tx, await lockProfile(tx, userId), { suspended });
}
