import { one, TOPICS } from '@job-scouting/contract/changes';
import { and, eq } from 'drizzle-orm';
import { hasActiveMember } from '../colleagues/members';
import { setLogo, updateCompany } from '../companies/company';
import { lockCompany } from '../db/companies';
import { events } from '../db/events';
import { withLogoUrl } from '../disclosure/companies';
import { announceToScouted } from '../disclosure/company-threads';
import { revoke } from '../disclosure/seekers';
import { cancelCompanyEvents, cancelEvent } from '../events/cancelling';
import { lockEvents } from '../events/changing';
import { notify } from '../inbox/notify';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { logAction } from '../platform/operator-log';
import { changed, rooms } from '../platform/realtime/announcements';
import { closeCompanyThreads } from '../scouts/endings';
import { explanation, type Decision } from './decision';

/** All that its recruiters see depends on it, and anyone may have the company or its events on screen. */
function announceStanding(tx: Transaction, companyId: string): void {
  tx.announce(
    changed(rooms.company(companyId), ...TOPICS),
    changed(rooms.everyone, one('company', companyId), 'events'),
  );
}

export async function suspendCompany(tx: Transaction, companyId: string, decision: Decision) {
  const company = found((await lockCompany(tx.db, companyId))[0]);
  if (company.suspendedAt) return withLogoUrl(tx.publicUrl, company);

  const suspended = await updateCompany(tx, companyId, { suspendedAt: tx.now(), listed: false });
  await closeCompanyThreads(tx, companyId);
  await revoke(tx, { companyId }, 'suspension');
  await cancelCompanyEvents(tx, companyId);

  announceStanding(tx, companyId);
  await notify(tx, { companyId }, 'companySuspended', { values: explanation(tx, decision) });
  await logAction(tx, 'suspendCompany', { ...decision, companyId, label: company.name });
  return suspended;
}

export async function restoreCompany(tx: Transaction, companyId: string, decision: Decision) {
  const company = found((await lockCompany(tx.db, companyId))[0]);
  if (!company.suspendedAt) return withLogoUrl(tx.publicUrl, company);

  announceStanding(tx, companyId);
  await notify(tx, { companyId }, 'suspensionLifted', { values: explanation(tx, decision) });
  await logAction(tx, 'restoreCompany', { ...decision, companyId, label: company.name });
  return updateCompany(tx, companyId, { suspendedAt: null, listed: await hasActiveMember(tx, companyId) });
}

export async function removeLogo(tx: Transaction, companyId: string, decision: Decision) {
  const company = found((await lockCompany(tx.db, companyId))[0]);
  if (!company.logoId) return withLogoUrl(tx.publicUrl, company);

  tx.announce(changed(rooms.everyone, one('company', companyId), 'events'));
  await announceToScouted(tx, companyId);
  await notify(tx, { companyId }, 'logoRemoved', { values: explanation(tx, decision) });
  await logAction(tx, 'removeLogo', { ...decision, companyId, label: company.name });
  return setLogo(tx, companyId, null);
}

export async function removeEvent(tx: Transaction, eventId: string, decision: Decision) {
  const isThisEvent = and(eq(events.id, eventId), events.wasPublished);
  const event = found((await lockEvents(tx, isThisEvent))[0]);
  if (event.status === 'cancelled') return event;
  if (event.endsAt <= tx.now())
    throw refusal('EVENT_STARTED', { message: 'This event is over, so there is nothing to cancel.' });

  const { companyId, title } = event;
  await cancelEvent(tx, event);
  tx.announce(changed(rooms.everyone, one('events', eventId)));
  await notify(tx, { companyId }, 'eventRemoved', {
    values: { ...explanation(tx, decision), event: title },
    targetId: eventId,
  });
  await logAction(tx, 'cancelEvent', { ...decision, companyId, itemId: eventId, label: title });
  return only(await tx.db.select().from(events).where(isThisEvent));
}
