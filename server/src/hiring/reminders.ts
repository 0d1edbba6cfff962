import { SIDES } from '@job-scouting/contract/scout-states';
import { DAY, HOUR, shift } from '@job-scouting/contract/time';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import { interviews } from '../db/hiring';
import { scouts } from '../db/scouts';
import { inBatches, type Job } from '../platform/jobs';
import { notifyParty } from '../scouts/notices';

/** How long before an interview each notice goes out. */
export const REMINDER_LEADS = { interviewInADay: DAY, interviewInAnHour: HOUR };

/** Takes whatever is due. After an outage it sends only the later reminder, and none once the interview has begun. */
export const remindOfInterviews: Job = (context) =>
  inBatches(context, async (tx, size) => {
    const now = tx.now();
    const soon = shift(now, REMINDER_LEADS.interviewInAnHour);
    const claimed = await tx.db
      .select({ id: interviews.id, startsAt: interviews.startsAt, scout: scouts })
      .from(interviews)
      .innerJoin(scouts, eq(scouts.id, interviews.scoutId))
      .where(lte(interviews.remindAt, now))
      .limit(size)
      .for('no key update', { of: interviews, skipLocked: true });

    const lastReminder = sql`${interviews.startsAt} - ${REMINDER_LEADS.interviewInAnHour} * interval '1 millisecond'`;
    await tx.db
      .update(interviews)
      .set({ remindAt: sql`case when ${interviews.startsAt} > ${soon} then ${lastReminder} end` })
      .where(
        inArray(
          interviews.id,
          claimed.map(({ id }) => id),
        ),
      );

    const scoutsWhere = (starts: (time: string) => boolean) =>
      claimed.flatMap(({ startsAt, scout }) => (startsAt && starts(startsAt) ? scout : []));
    const inADay = scoutsWhere((time) => time > soon);
    const inAnHour = scoutsWhere((time) => time > now && time <= soon);
    for (const side of SIDES) {
      await notifyParty(tx, inADay, side, 'interviewInADay', { toOwner: true });
      await notifyParty(tx, inAnHour, side, 'interviewInAnHour', { toOwner: true });
    }
    return claimed.length;
  });
