import type { RoleChoice, User } from '@job-scouting/contract/accounts';
import { eq } from 'drizzle-orm';
import { takeInvite } from '../colleagues/membership';
import { createCompany } from '../companies/company';
import { users } from '../db/accounts';
import { spend } from '../platform/access/rate-limits';
import { changed, join, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { createProfile } from '../profiles/profile';
import { readUser } from './user';

export async function chooseRole(tx: Transaction, userId: string, choice: RoleChoice): Promise<User> {
  const me = eq(users.id, userId);
  const before = only(await tx.db.select().from(users).where(me).for('no key update'));
  if (before.deletionRequestedAt) throw refusal('DELETION_PENDING');
  const needsCompany = before.role === 'recruiter' && choice.role === 'recruiter' && !before.companyId;
  if (before.role && !needsCompany) throw refusal('ROLE_CHOSEN');
  tx.announce(changed(rooms.user(userId), 'me'));

  if (choice.role === 'seeker') {
    await createProfile(tx, userId);
    await tx.db.update(users).set({ role: 'seeker' }).where(me);
    return readUser(tx, userId);
  }
  if (!choice.invite) await spend(tx, 'foundings', userId);
  const companyId = await (choice.invite
    ? takeInvite(tx, choice.invite)
    : createCompany(tx, found(choice.company)));
  tx.announce(
    join(rooms.user(userId), rooms.company(companyId)),
    changed(rooms.company(companyId), 'members'),
  );
  await tx.db
    .update(users)
    .set({ role: 'recruiter', companyId, recruiterName: choice.name, joinedCompanyAt: tx.now() })
    .where(me);
  return readUser(tx, userId);
}
