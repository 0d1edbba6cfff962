import { LIMITS } from '@job-scouting/contract/limits';
import { DAY } from '@job-scouting/contract/time';
import { eq, sql } from 'drizzle-orm';
import { rateWindows } from '../db/shared-state';
import type { Client } from './client';
import { eventAt, publishEvent } from './events';
import type { TestServer } from './server';

export async function createInvite(recruiter: Client): Promise<string> {
  const reply: Record<string, string> = await recruiter.post('/company/invites');
  return String(reply.invite);
}

/** Another recruiter of the same company, who joined by an invite. */
export async function addColleague(server: TestServer, recruiter: Client, name = 'Ren') {
  const client = await server.account();
  const invite = await createInvite(recruiter);
  const { id, companyId } = await client.post('/me/role', { role: 'recruiter', name, invite });
  return { ...client, id, companyId };
}

/** An event `inDays` from the real time. */
export async function hostEvent(recruiter: Client, { title = 'Open day', inDays = 7, publish = true } = {}) {
  const input = { ...eventAt(new Date().toISOString(), inDays * DAY), title };
  return publish ? publishEvent(recruiter, input) : recruiter.post('/events', input);
}

/** Companies named "Admirer 1" and up, which favorite the seeker in that order. */
export async function seedAdmirers({ db }: TestServer, seekerId: string, count: number) {
  await db.execute(sql`
    with made as (
      insert into companies (name, name_key, industry, area, verified, created_at)
      select 'Admirer ' || n, 'admirer' || n, 'software', 'tokyo', true, now() from generate_series(1, ${count}::int) n
      returning id, ordinal)
    insert into favorites (company_id, seeker_id, created_at)
    select id, ${seekerId}::uuid, now() from made order by ordinal`);
}

/** Visible seekers, all of them the company's favorites. */
export async function seedFavorites({ db }: TestServer, companyId: string, count: number) {
  await db.execute(sql`
    with made as (
      insert into users (auth_id, role, created_at)
      select 'seed:' || gen_random_uuid(), 'seeker', now() from generate_series(1, ${count}::int)
      returning id, ordinal),
    shown as (
      insert into profiles (user_id, public_code, visible, updated_at)
      select id, lpad(ordinal::text, 8, '0'), true, now() from made)
    insert into favorites (company_id, seeker_id, created_at)
    select ${companyId}::uuid, id, now() from made order by ordinal`);
}

/** Brings a company that has made a favorite today this close to the daily limit. */
export async function leaveFavorites({ db }: TestServer, companyId: string, left: number) {
  await db
    .update(rateWindows)
    .set({ used: LIMITS.favoritesPerDay - left })
    .where(eq(rateWindows.key, `favorites:${companyId}`));
}
