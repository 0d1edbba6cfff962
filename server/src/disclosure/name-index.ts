import { companyWords, employerWords } from '@job-scouting/contract/company-names';
import { sql, type SQLWrapper } from 'drizzle-orm';

/** Long enough to be rare, and short enough that a text has few of them. */
const RUN_BYTES = 18;

const cut = (run: string) => Buffer.from(run).toString('utf8', 0, RUN_BYTES);

/** Without whatever two spellings of one name may differ in, as "Müller Company" and "Mueller" do. */
const outline = (word: string) => word.replace(/company|[ae]/g, '');

/** The start of `headWords`, and the start of each run of `words`. */
function indexOf(headWords: string[], words: string[]) {
  const outlines = words.map(outline);
  const runs = new Set<string>();
  for (let start = 0; start < outlines.length; start++) {
    let run = '';
    for (let next = start; next < outlines.length && Buffer.byteLength(run) < RUN_BYTES; next++) {
      run += outlines[next];
      runs.add(cut(run));
    }
  }
  return { head: cut(headWords.map(outline).join('')), runs: [...runs] };
}

/** For a text that a seeker typed. */
export const nameIndexOf = (text: string) => indexOf(employerWords(text), companyWords(text));

/** A run also starts after each "at", since "Care at Home" has the head "Home" and names "CareAtHome Services". */
export function checkedNameIndexOf(name: string) {
  const words = companyWords(name);
  return indexOf(
    words,
    words.flatMap((word) => word.split(/(?<=at)/)),
  );
}

interface NameIndex {
  head: SQLWrapper;
  runs: SQLWrapper;
}

export function nameIndexParams(text: string, index = nameIndexOf): NameIndex {
  const { head, runs } = index(text);
  return { head: sql`${head}::text`, runs: sql`${sql.param(runs)}::text[]` };
}

/**
 * When a text names a company, the head of one is a run of the other. Indexes find those few rows, and
 * `namesCompany` then decides.
 */
export function mayMatch(table: NameIndex, other: NameIndex) {
  return sql`(${table.head} = any(${other.runs}) or ${table.runs} @> array[${other.head}])`;
}
