import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import { updateCompany } from '../companies/company';
import { deleteFavorites } from '../companies/delete-favorites';
import { invites, sessions, users } from '../db/accounts';
import { companies, lockCompany } from '../db/companies';
import { favorites } from '../db/favorites';
import { inboxMessages } from '../db/inbox';
import { cancelCompanyEvents } from '../events/cancelling';
import type { Recruiter } from '../platform/access/actors';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { readableCode, sha256 } from '../platform/access/secrets';
import { revokeSessions, unauthenticated } from '../platform/access/sessions';
import { releaseScouts } from '../scouts/candidates';
import { closeCompanyThreads } from '../scouts/endings';
import { retireSignature } from '../scouts/senders';
import { hasActiveMember } from './members';

/** For so long, a used or expired invite is told apart from a mistyped one. */
const SPENT_INVITES_KEPT = 90 * DAY;

const memberOf = (companyId: string, userId: string) =>
  and(eq(users.id, userId), eq(users.companyId, companyId));

/** Refuses a recruiter who was removed or suspended while their request was on its way. */
async function lockAsMember(tx: Transaction, { companyId, userId }: Recruiter): Promise<void> {
  const { suspendedAt } = only(await lockCompany(tx.db, companyId));
  if (!(await tx.db.$count(users, memberOf(companyId, userId)))) throw unauthenticated();
  if (suspendedAt) throw refusal('SUSPENDED');
}

export async function createInvite(tx: Transaction, actor: Recruiter) {
  const { companyId, userId } = actor;
  await lockAsMember(tx, actor);
  const ofCompany = eq(invites.companyId, companyId);
  if ((await tx.db.$count(invites, and(ofCompany, gt(invites.expiresAt, tx.now())))) >= LIMITS.openInvites)
    throw refusal('INVITE_LIMIT');
  await tx.db
    .delete(invites)
    .where(and(ofCompany, lt(invites.expiresAt, shift(tx.now(), -SPENT_INVITES_KEPT))));
  const invite = readableCode(12);
  const expiresAt = shift(tx.now(), LIMITS.inviteDays * DAY);
  await tx.db.insert(invites).values({ codeHash: sha256(invite), companyId, createdBy: userId, expiresAt });
  return { invite, expiresAt };
}

function spendInvites(tx: Transaction, which: SQL) {
  return (
    tx.db
      .update(invites)
      // In the past, so that it is also spent by the clock of a call that began a moment earlier.
      .set({ expiresAt: shift(tx.now(), -DAY) })
      .where(and(which, gt(invites.expiresAt, tx.now())))
      .returning()
  );
}

/** Uses up the invite, and returns its company's id. */
export async function takeInvite(tx: Transaction, invite: string): Promise<string> {
  const hasCode = eq(invites.codeHash, sha256(invite));
  const [row] = await spendInvites(tx, hasCode);
  if (row && only(await lockCompany(tx.db, row.companyId)).listed) return row.companyId;
  if (await tx.db.$count(invites, hasCode)) throw refusal('INVITE_INVALID');
  throw refusal('INVITE_INVALID', { message: 'No invite has this code. Check it for a typing mistake.' });
}

/** After a recruiter leaves or asks for deletion: their invites go, and so does a company with nobody left. */
export async function afterDeparture(tx: Transaction, companyId: string, userId: string): Promise<void> {
  await lockCompany(tx.db, companyId);
  await spendInvites(tx, eq(invites.createdBy, userId));
  await releaseScouts(tx, companyId, userId);
  tx.announce(changed(rooms.company(companyId), 'members'));
  if (await hasActiveMember(tx, companyId)) return;
  await closeCompanyThreads(tx, companyId);
  await cancelCompanyEvents(tx, companyId);
  await deleteFavorites(tx, eq(favorites.companyId, companyId));
  await updateCompany(tx, companyId, { listed: false });
}

/** A work e-mail is often the recruiter's own, and a company with nobody left has no one to change it. */
export async function dropOrphanedWorkEmail({ db }: Transaction, companyId: string): Promise<void> {
  await db
    .update(companies)
    .set({ workEmail: '' })
    .where(and(eq(companies.id, companyId), eq(companies.listed, false)));
}

export async function removeMember(tx: Transaction, actor: Recruiter, userId: string): Promise<void> {
  const { companyId } = actor;
  await lockAsMember(tx, actor);
  const [removed] = await tx.db
    .update(users)
    .set({ companyId: null })
    .where(memberOf(companyId, userId))
    .returning();
  // Signing them out also clears what their devices have cached.
  await revokeSessions(tx, eq(sessions.userId, found(removed).id));
  await tx.db.delete(inboxMessages).where(eq(inboxMessages.userId, userId));
  await retireSignature(tx, userId);
  await afterDeparture(tx, companyId, userId);
  // Now, since a later purge would no longer know that this was their company.
  await dropOrphanedWorkEmail(tx, companyId);
}
