import { tz } from '@date-fns/tz';
import { LIMITS } from '@job-scouting/contract/limits';
import type { ScoutInput, ScoutQuota } from '@job-scouting/contract/scouts';
import { DAY, shift } from '@job-scouting/contract/time';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, eq, gte } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { scouts } from '../db/scouts';
import { lockSeeker } from '../disclosure/seekers';
import { requireStaffed, type Recruiter } from '../platform/access/actors';
import type { Context, Transaction } from '../platform/context';
import { notFound, only, refusal } from '../platform/errors';
import { applyMove, lockScouts } from './moves';
import { announceScouts, notifyParty } from './notices';
import { isOpenAt, readScout, storedOpen } from './reading';

export async function readQuota(context: Context, companyId: string): Promise<ScoutQuota> {
  const month = startOfMonth(context.now(), { in: tz(context.settings.TIME_ZONE) });
  const inUtc = (time: Date) => new Date(time.getTime()).toISOString();
  const sent = await context.db.$count(
    scouts,
    and(eq(scouts.companyId, companyId), gte(scouts.createdAt, inUtc(month))),
  );
  const limit = LIMITS.scoutsPerMonth;
  return { limit, left: Math.max(0, limit - sent), resetsAt: inUtc(addMonths(month, 1)) };
}

export async function sendScout(tx: Transaction, actor: Recruiter, { publicCode, ...text }: ScoutInput) {
  const { companyId } = actor;
  const company = only(await lockCompany(tx.db, companyId));
  requireStaffed(company);
  if (!company.verified) throw refusal('COMPANY_UNVERIFIED');
  const { seekerId, visible } = await lockSeeker(tx, companyId, publicCode);
  const now = tx.now();

  const [earlier] = await lockScouts(
    tx,
    and(eq(scouts.companyId, companyId), eq(scouts.seekerId, seekerId), storedOpen),
  );
  if (earlier && isOpenAt(earlier, now)) throw refusal('SCOUT_OPEN');
  if (!visible) throw notFound();
  if ((await readQuota(tx, companyId)).left === 0) throw refusal('SCOUT_QUOTA');
  if (earlier) await applyMove(tx, [earlier], 'expire');

  const times = { createdAt: now, expiresAt: shift(now, LIMITS.scoutDays * DAY) };
  const scout = only(
    await tx.db
      .insert(scouts)
      .values({ ...text, ...times, companyId, seekerId, recruiterId: actor.userId })
      .returning(),
  );
  announceScouts(tx, [scout], null);
  await notifyParty(tx, [scout], 'seeker', 'scoutSent');
  return readScout(tx, actor, scout.id);
}
