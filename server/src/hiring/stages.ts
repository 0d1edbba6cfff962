import { one } from '@job-scouting/contract/changes';
import type { HiringInput } from '@job-scouting/contract/hiring';
import { eq } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { candidates } from '../db/hiring';
import type { Recruiter } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import { invalid, refusal } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';
import { canOwn, changeOwner } from '../scouts/candidates';
import { notifyParty } from '../scouts/notices';
import { lockOwnScout } from '../scouts/ownership';
import { readScout } from '../scouts/reading';

/** Only the company hears of it, and the scout keeps its place in the seeker's list. */
export async function setHiring(
  tx: Transaction,
  actor: Recruiter,
  id: string,
  { stage, ownerId }: HiringInput,
) {
  const { companyId } = actor;
  await lockCompany(tx.db, companyId);
  const scout = await lockOwnScout(tx, actor, id);
  const ofScout = eq(candidates.scoutId, id);
  const [candidate] = await tx.db.select().from(candidates).where(ofScout);
  if (!candidate) throw refusal('SCOUT_NOT_ACCEPTED');

  if (ownerId !== undefined && ownerId !== candidate.ownerId) {
    if (ownerId && !(await canOwn(tx, companyId, ownerId)))
      throw invalid({ ownerId: 'Choose a recruiter of your company who is not leaving it' });
    await changeOwner(tx, ofScout, ownerId);
    if (ownerId && ownerId !== actor.userId && !scout.ending)
      await notifyParty(tx, [scout], 'company', 'candidateAssigned', { toOwner: true, subject: 'owner' });
  }
  if (stage) {
    const interviewed = stage === 'notHired' ? candidate.interviewed : stage !== 'talking';
    await tx.db.update(candidates).set({ stage, interviewed }).where(ofScout);
  }
  tx.announce(changed(rooms.company(companyId), one('hiring', id)));
  return readScout(tx, actor, id);
}
