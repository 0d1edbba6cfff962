import { companyWords } from '@job-scouting/contract/company-names';
import { sql, type SQLWrapper } from 'drizzle-orm';

/** Long enough to be rare, and short enough that a text has few of them. */
const RUN_BYTES = 18;

const cut = (run: string) => Buffer.from(run).toString('utf8', 0, RUN_BYTES);

/** The start of a whole text, and the start of each run of its words. */
export function nameIndexOf(text: string) {
  const words = companyWords(text);
  const runs = new Set<string>();
  for (let start = 0; start < words.length; start++) {
    let run = '';
    for (let next = start; next < words.length && Buffer.byteLength(run) < RUN_BYTES; next++) {
      run += words[next];
      runs.add(cut(run));
    }
  }
  return { head: cut(words.join('')), runs: [...runs] };
}

interface NameIndex {
  head: SQLWrapper;
  runs: SQLWrapper;
}

export function nameIndexParams(text: string): NameIndex {
  const { head, runs } = nameIndexOf(text);
  return { head: sql`${head}::text`, runs: sql`${sql.param(runs)}::text[]` };
}

/**
 * When a text names a company, one is a run of the other's words. Indexes find those few rows, and
 * `namesCompany` then decides.
 */
export function mayMatch(table: NameIndex, other: NameIndex) {
  return sql`(${table.head} = any(${other.runs}) or ${table.runs} @> array[${other.head}])`;
}
