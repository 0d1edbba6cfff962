import type { ListedPosition } from '@job-scouting/contract/positions';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { positions } from '../db/positions';

/** A column of what a company hires for, newest first, or of the `most` newest. Its letters stay its own. */
export function listedPositions(companyId: SQLWrapper | string, most?: number) {
  const { id, title, terms, ordinal } = positions;
  const listed = sql`select ${id}, ${title}, ${terms} from ${positions}
    where ${positions.companyId} = ${companyId} and ${positions.listed}
    order by ${ordinal} desc limit ${sql.raw(String(most ?? 'all'))}`;
  return sql<
    ListedPosition[]
  >`(select coalesce(json_agg(listed_position), '[]') from (${listed}) as listed_position)`;
}
