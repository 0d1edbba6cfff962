import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { updateCompany } from '../companies/company';
import { invites, sessions, users } from '../db/accounts';
import { companies, lockCompany } from '../db/companies';
import { favorites } from '../db/favorites';
import { inboxMessages } from '../db/inbox';
import { cancelFutureEvents } from '../events/hosting';
import type { Recruiter } from '../platform/actors';
import { changed, rooms } from '../platform/announcements';
import type { Work } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { readableCode, sha256 } from '../platform/secrets';
import { revokeSessions, unauthenticated } from '../platform/sessions';
import { withdrawOpenScouts } from '../scouts/moves';

const memberOf = (companyId: string, userId: string) =>
  and(eq(users.id, userId), eq(users.companyId, companyId));

/** Refuses a recruiter who was removed while their request was on its way. */
async function lockAsMember(work: Work, { companyId, userId }: Recruiter): Promise<void> {
  await lockCompany(work.db, companyId);
  if (!(await work.db.$count(users, memberOf(companyId, userId)))) throw unauthenticated();
}

export async function createInvite(work: Work, actor: Recruiter) {
  const { companyId, userId } = actor;
  await lockAsMember(work, actor);
  const invite = readableCode(12);
  const expiresAt = shift(work.now(), LIMITS.inviteDays * DAY);
  await work.db.insert(invites).values({ codeHash: sha256(invite), companyId, createdBy: userId, expiresAt });
  return { invite, expiresAt };
}

/** Uses up the invite, and returns its company's id. */
export async function takeInvite(work: Work, invite: string): Promise<string> {
  const [row] = await work.db
    .delete(invites)
    .where(and(eq(invites.codeHash, sha256(invite)), gt(invites.expiresAt, work.now())))
    .returning();
  if (!row || !only(await lockCompany(work.db, row.companyId)).listed) throw refusal('INVITE_INVALID');
  return row.companyId;
}

/** After a recruiter leaves or asks for deletion: their invites go, and so does a company with nobody left. */
export async function afterDeparture(work: Work, companyId: string, userId: string): Promise<void> {
  await lockCompany(work.db, companyId);
  await work.db.delete(invites).where(eq(invites.createdBy, userId));
  work.announce(changed(rooms.company(companyId), 'members'));
  if (await work.db.$count(users, and(eq(users.companyId, companyId), isNull(users.deletionRequestedAt))))
    return;
  await withdrawOpenScouts(work, companyId);
  await cancelFutureEvents(work, companyId);
  const admired = await work.db.delete(favorites).where(eq(favorites.companyId, companyId)).returning();
  work.announce(
    changed(
      admired.map(({ seekerId }) => rooms.user(seekerId)),
      'favorites',
    ),
  );
  await updateCompany(work, companyId, { listed: false });
}

/** A work e-mail is often the recruiter's own, and a company with nobody left has no one to change it. */
export async function dropOrphanedWorkEmail({ db }: Work, companyId: string): Promise<void> {
  await db
    .update(companies)
    .set({ workEmail: '' })
    .where(and(eq(companies.id, companyId), eq(companies.listed, false)));
}

export async function removeMember(work: Work, actor: Recruiter, userId: string): Promise<void> {
  const { companyId } = actor;
  await lockAsMember(work, actor);
  const [removed] = await work.db
    .update(users)
    .set({ companyId: null })
    .where(memberOf(companyId, userId))
    .returning();
  // Signing them out also clears what their devices have cached.
  await revokeSessions(work, eq(sessions.userId, found(removed).id));
  await work.db.delete(inboxMessages).where(eq(inboxMessages.userId, userId));
  await afterDeparture(work, companyId, userId);
  // Now, since a later purge would no longer know that this was their company.
  await dropOrphanedWorkEmail(work, companyId);
}
