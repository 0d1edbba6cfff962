import { LIMITS } from '@job-scouting/contract/limits';
import { and, desc, eq } from 'drizzle-orm';
import { positions } from '../db/positions';
import { jsonRows } from '../platform/database/json';
import type { Value } from './gate';

/** A column of what a company hires for, newest first. Its letters stay its own. */
export function listedPositions(companyId: Value, limit: number = LIMITS.positions) {
  const { id, title, terms } = positions;
  const where = and(eq(positions.companyId, companyId), positions.listed);
  return jsonRows({ id, title, terms }, positions, { where, order: desc(positions.ordinal), limit });
}
