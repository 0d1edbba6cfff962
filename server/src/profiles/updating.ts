import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { favorites } from '../db/favorites';
import { frozenCards, profiles, type ProfileRow } from '../db/profiles';
import { scouts } from '../db/scouts';
import { dropFrozenCards, freezingCards } from '../disclosure/frozen-cards';
import { CARD_FIELDS, mayFind } from '../disclosure/gate';
import { employerOf } from '../disclosure/hidings';
import { lockProfile, revoke } from '../disclosure/seekers';
import type { Transaction } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { only } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';
import { hideFromEmployer } from './hiding';
import { columnsToIndex, indexRows } from './search-entry';

export function differ<Row>(before: Row, after: NoInfer<Row>, fields: readonly (keyof Row)[]): boolean {
  return fields.some((field) => !isDeepStrictEqual(before[field], after[field]));
}

const isShown = ({ visible, suspended }: ProfileRow) => visible && !suspended;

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

const writeProfile = prepared((db, isPublicChange: boolean) => {
  const { userId, publicCode: _, ...editable } = getTableColumns(profiles);
  const values = Object.fromEntries(Object.keys(editable).map((name) => [name, param(name)]));
  return db
    .with(...(isPublicChange ? [freezingCards(db, param('userId'), param('updatedAt'))] : []))
    .update(profiles)
    .set(values)
    .where(eq(userId, param('userId')))
    .returning(columnsToIndex(db));
});

/** Every change to a profile goes through here. `before` is its locked row. */
export async function updateProfile(tx: Transaction, before: ProfileRow, changes: Partial<ProfileRow>) {
  const { userId } = before;
  const after = { ...before, ...changes, updatedAt: tx.now() };
  const isPublicChange = differ(before, after, CARD_FIELDS);
  const cameOrWent = isShown(before) !== isShown(after);

  // First, so that the company that this very edit hides from keeps the card from before it.
  if (employerOf(before) !== employerOf(after)) await hideFromEmployer(tx, userId, employerOf(after));
  const written = await writeProfile(tx.db, isPublicChange).execute(after);
  if (isPublicChange || cameOrWent) await indexRows(tx, [{ ...after, ...only(written) }]);
  // A deletion must send a company just what a block does.
  if (cameOrWent && !after.deletionRequested) await announceVisibility(tx, userId);
  tx.announce(changed(rooms.user(userId), 'profile'));
  return after;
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
