import { and, eq, isNotNull } from 'drizzle-orm';
import { scouts } from '../db/scouts';
import type { Context } from '../platform/context';
import { changed, rooms } from '../platform/realtime/announcements';

/** After a company's name or verification has changed, so that the threads on seekers' screens say so. */
export async function announceToScouted(context: Context, companyId: string): Promise<void> {
  const scouted = await context.db
    .selectDistinct({ seekerId: scouts.seekerId })
    .from(scouts)
    .where(and(eq(scouts.companyId, companyId), isNotNull(scouts.seekerId)));
  context.announce(
    changed(
      scouted.flatMap(({ seekerId }) => (seekerId ? rooms.user(seekerId) : [])),
      'scouts',
    ),
  );
}
