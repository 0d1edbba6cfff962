import { searchPage } from '@job-scouting/contract/search';
import { sql } from 'drizzle-orm';
import type { TestServer } from './server';

type Recruiter = Awaited<ReturnType<TestServer['recruiter']>>;
type Query = Record<string, string | number | (string | number)[]>;

export function searchPath(query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value): [string, string] => [name, String(value)]),
  );
  return `/seekers?${new URLSearchParams(pairs)}`;
}

/** The codes on every page of a search, in order. */
export async function codesFound(recruiter: Recruiter, query: Query = {}): Promise<string[]> {
  const { items, nextCursor } = searchPage.parse(await recruiter.get(searchPath(query)));
  const later = nextCursor ? await codesFound(recruiter, { ...query, cursor: nextCursor }) : [];
  return [...items.map(({ seeker }) => seeker.publicCode), ...later];
}

export const codesOf = (...seekers: { publicCode: string }[]) => seekers.map(({ publicCode }) => publicCode);

/** As if this many other profiles had been lifted. */
export async function skipOrdinals({ db }: TestServer, count: number): Promise<void> {
  await db.execute(
    sql`select setval(name, nextval(name) + ${count}) from unnest('{search_ordinals_verified, search_ordinals_unverified}'::regclass[]) as name`,
  );
}
