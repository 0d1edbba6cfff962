import { sql } from 'drizzle-orm';
import type { TestServer } from './server';

/** The tables that hold `pattern`, in any column and any case. */
export async function tablesWith({ db }: TestServer, pattern: string): Promise<string[]> {
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`);
  const holding = [];
  for (const { name } of tables) {
    if (await db.$count(sql`${sql.identifier(name)} as entry`, sql`entry::text ~* ${pattern}`))
      holding.push(name);
  }
  return holding.sort();
}
