import { statusAt } from '@job-scouting/contract/scout-states';
import type { ScoutSummary } from '@job-scouting/contract/scouts';
import { and, desc, eq, type SQLWrapper } from 'drizzle-orm';
import { scouts } from '../db/scouts';
import type { Db } from '../platform/database/queries';

/** The pair's latest scout, for a lateral join. */
export function latestScout(db: Db, companyId: SQLWrapper | string, seekerId: SQLWrapper) {
  const table = db
    .select({ id: scouts.id, status: scouts.status, position: scouts.position, expiresAt: scouts.expiresAt })
    .from(scouts)
    .where(and(eq(scouts.companyId, companyId), eq(scouts.seekerId, seekerId)))
    .orderBy(desc(scouts.createdAt))
    .limit(1)
    .as('latest_scout');
  return {
    table,
    columns: { id: table.id, status: table.status, position: table.position, expiresAt: table.expiresAt },
  };
}

export function presentScoutSummary(scout: ScoutSummary | null, now: string): ScoutSummary | null {
  return scout && { ...scout, status: statusAt(scout, now) };
}
