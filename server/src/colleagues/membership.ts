import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { updateCompany } from '../companies/company';
import { invites, sessions, users } from '../db/accounts';
import { companies, lockCompany } from '../db/companies';
import { favorites } from '../db/favorites';
import { inboxMessages } from '../db/inbox';
import { cancelFutureEvents } from '../events/hosting';
import type { Recruiter } from '../platform/access/actors';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { readableCode, sha256 } from '../platform/access/secrets';
import { revokeSessions, unauthenticated } from '../platform/access/sessions';
import { withdrawOpenScouts } from '../scouts/moves';

const memberOf = (companyId: string, userId: string) =>
  and(eq(users.id, userId), eq(users.companyId, companyId));

/** Refuses a recruiter who was removed while their request was on its way. */
async function lockAsMember(tx: Transaction, { companyId, userId }: Recruiter): Promise<void> {
  await lockCompany(tx.db, companyId);
  if (!(await tx.db.$count(users, memberOf(companyId, userId)))) throw unauthenticated();
}

export async function createInvite(tx: Transaction, actor: Recruiter) {
  const { companyId, userId } = actor;
  await lockAsMember(tx, actor);
  const invite = readableCode(12);
  const expiresAt = shift(tx.now(), LIMITS.inviteDays * DAY);
  await tx.db.insert(invites).values({ codeHash: sha256(invite), companyId, createdBy: userId, expiresAt });
  return { invite, expiresAt };
}

/** Uses up the invite, and returns its company's id. */
export async function takeInvite(tx: Transaction, invite: string): Promise<string> {
  const [row] = await tx.db
    .delete(invites)
    .where(and(eq(invites.codeHash, sha256(invite)), gt(invites.expiresAt, tx.now())))
    .returning();
  if (!row || !only(await lockCompany(tx.db, row.companyId)).listed) throw refusal('INVITE_INVALID');
  return row.companyId;
}

/** After a recruiter leaves or asks for deletion: their invites go, and so does a company with nobody left. */
export async function afterDeparture(tx: Transaction, companyId: string, userId: string): Promise<void> {
  await lockCompany(tx.db, companyId);
  await tx.db.delete(invites).where(eq(invites.createdBy, userId));
  tx.announce(changed(rooms.company(companyId), 'members'));
  if (await tx.db.$count(users, and(eq(users.companyId, companyId), isNull(users.deletionRequestedAt))))
    return;
  await withdrawOpenScouts(tx, companyId);
  await cancelFutureEvents(tx, companyId);
  const admired = await tx.db.delete(favorites).where(eq(favorites.companyId, companyId)).returning();
  tx.announce(
    changed(
      admired.map(({ seekerId }) => rooms.user(seekerId)),
      'favorites',
    ),
  );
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
  await afterDeparture(tx, companyId, userId);
  // Now, since a later purge would no longer know that this was their company.
  await dropOrphanedWorkEmail(tx, companyId);
}
