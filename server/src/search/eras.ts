import { sql, type SQL } from 'drizzle-orm';
import { searchEntries } from '../db/search';

export const LAST_ERA = 2 ** 31 - 1;

/** The eras from `first` down to that of the ordinal `after`, as `eras.era`. Each is found only when it is needed. */
export function erasDownwards(
  verified: SQL | boolean,
  first: SQL | number = LAST_ERA,
  after: SQL | number = 0,
) {
  const newestEntry = (era: SQL) => sql`(select era, ordinal from ${searchEntries}
    where verified = ${verified} and ${era} order by era desc, ordinal desc limit 1)`;
  return sql`(with recursive eras as (
      ${newestEntry(sql`era <= ${first}`)}
      union all
      select older.* from eras, lateral ${newestEntry(sql`era < eras.era`)} as older where eras.ordinal > ${after})
    select era from eras where ordinal > ${after}) as eras`;
}
