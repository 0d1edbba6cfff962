import { tz } from '@date-fns/tz';
import { LIMITS } from '@job-scouting/contract/limits';
import type { ScoutInput, ScoutQuota } from '@job-scouting/contract/scouts';
import { DAY, shift } from '@job-scouting/contract/time';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, count, eq, gt, gte, not } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { scouts } from '../db/scouts';
import { latestScout, presentScoutSummary } from '../disclosure/scout-summary';
import { lockSeeker } from '../disclosure/seekers';
import { markInterestNoticesRead } from '../inbox/favorite-notices';
import { requireStaffed, type Recruiter } from '../platform/access/actors';
import type { Context, Transaction } from '../platform/context';
import { notFound, only, refusal } from '../platform/errors';
import { param, prepared } from '../platform/database/queries';
import { applyMove } from './moves';
import { announceScouts, notifyParty, type Parties } from './notices';
import { isOfPair } from './ownership';
import { readScout } from './reading';
import { signatureInUse } from './senders';
import { isOpenAt, lockScouts, storedOpen } from './state';

const PESTERING_WITHDRAWALS = 3;

/** The company keeps withdrawing scouts that this seeker has not opened, so it gets no more pushes for a day. */
export async function isPestering(context: Context, { companyId, seekerId }: Parties): Promise<boolean> {
  if (!seekerId) return false;
  const withdrawnUnopened = and(not(scouts.opened), gt(scouts.withdrawnAt, shift(context.now(), -DAY)));
  return (
    (await context.db.$count(scouts, and(isOfPair(companyId, seekerId), withdrawnUnopened))) >=
    PESTERING_WITHDRAWALS
  );
}

const sentSince = prepared((db) =>
  db
    .select({ sent: count() })
    .from(scouts)
    .where(and(eq(scouts.companyId, param('companyId')), gte(scouts.createdAt, param('since')))),
);

export async function readQuota(context: Context, companyId: string): Promise<ScoutQuota> {
  const month = startOfMonth(context.now(), { in: tz(context.settings.TIME_ZONE) });
  const inUtc = (time: Date) => new Date(time.getTime()).toISOString();
  const { sent } = only(await sentSince(context.db).execute({ companyId, since: inUtc(month) }));
  const limit = LIMITS.scoutsPerMonth;
  return { limit, left: Math.max(0, limit - sent), resetsAt: inUtc(addMonths(month, 1)) };
}

async function requireNoWait(tx: Transaction, companyId: string, seekerId: string): Promise<void> {
  const { table, columns } = latestScout(tx.db, companyId, seekerId);
  const [latest = null] = await tx.db.select(columns).from(table);
  const until = presentScoutSummary(latest, tx.now())?.waitUntil;
  if (!until) return;
  const day = format(until, 'yyyy-MM-dd', { in: tz(tx.settings.TIME_ZONE) });
  const message = `This person has declined your company twice. You can scout them again from ${day}.`;
  throw refusal('SCOUT_WAIT', { until, message });
}

export async function sendScout(
  tx: Transaction,
  actor: Recruiter,
  { publicCode, ...offer }: ScoutInput,
  id?: string,
) {
  const { companyId } = actor;
  const company = only(await lockCompany(tx.db, companyId));
  requireStaffed(company);
  if (!company.verified) throw refusal('COMPANY_UNVERIFIED');
  const { seekerId, visible } = await lockSeeker(tx, companyId, publicCode);
  const now = tx.now();

  const [earlier] = await lockScouts(tx, and(isOfPair(companyId, seekerId), storedOpen));
  if (earlier && isOpenAt(earlier, now)) throw refusal('SCOUT_OPEN');
  if (!visible) throw notFound();
  await requireNoWait(tx, companyId, seekerId);
  if ((await readQuota(tx, companyId)).left === 0) throw refusal('SCOUT_QUOTA');
  if (earlier) await applyMove(tx, [earlier], 'expire');

  const times = { createdAt: now, expiresAt: shift(now, LIMITS.scoutDays * DAY) };
  const scout = only(
    await tx.db
      .insert(scouts)
      .values({
        ...offer,
        ...times,
        id,
        companyId,
        seekerId,
        recruiterId: actor.userId,
        signatureId: signatureInUse(actor.userId),
      })
      .returning(),
  );
  await announceScouts(tx, [scout]);
  await markInterestNoticesRead(tx, companyId, publicCode);
  await notifyParty(tx, [scout], 'seeker', 'scoutSent', { silent: await isPestering(tx, scout) });
  return readScout(tx, actor, scout.id);
}
