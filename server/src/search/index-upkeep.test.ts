import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ERA_SIZE, searchEntries, TOKEN_INDEXES } from '../db/search';
import { PACKAGE_FILES } from '../package-files';
import { readCatalog } from '../platform/config/catalog';
import { transact } from '../platform/context';
import { runBackfill } from '../platform/database/backfills';
import { indexProfiles, searchIndexBackfill } from '../profiles/search-entry';
import { noteWritten } from '../profiles/waiting-tokens';
import { codesFound, codesOf, searchPath, skipOrdinals } from '../testing/searching';
import { PROFILE, startTestServer } from '../testing/server';
import { cardThreadOf } from '../vocabulary/card-thread';

async function start(environment) {
  const server = await startTestServer({ environment: { RATE_LIMITS: 'off', ...environment } });
  onTestFinished(server.close);
  return { server, recruiter: await server.recruiter() };
}

test('a catalogue without groups loads, and a change of catalogue indexes everyone again in the same order', async () => {
  const { skills, ...lists } = readCatalog(PACKAGE_FILES.catalog);
  const folder = mkdtempSync(join(tmpdir(), 'catalog-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'catalog.json'), JSON.stringify(lists));
  const { server, recruiter } = await start({ CATALOG_FILE: join(folder, 'catalog.json') });
  const seekers = [];
  for (const skill of ['k8s', 'Kubernetes', 'K8S', 'kube'])
    seekers.unshift(await server.seeker({ skills: [skill] }));
  expect(await codesFound(recruiter, { skill: 'kubernetes' })).toEqual(codesOf(seekers[2]));

  server.context.catalog = { ...lists, skills };
  await runBackfill(server.context, searchIndexBackfill);
  expect(await codesFound(recruiter, { skill: 'kubernetes' })).toEqual(codesOf(...seekers));
  expect(await recruiter.get('/catalog')).toEqual(lists);
});

test('past 1,000 matches the count is capped, and the oldest profile is still ranked and suggested', async () => {
  const { server, recruiter } = await start();
  const best = await server.seeker({ skills: ['Go', 'Rust', 'Haskell'] });
  const second = await server.seeker({ skills: ['Go', 'Rust'] });
  const { rows } = await server.db.execute(sql`with made as (
      insert into users (auth_id, created_at) select 'demo:' || n, now() from generate_series(1, 1000) n returning id, auth_id)
    insert into profiles (user_id, public_code, skills, visible, updated_at) select id, auth_id, '{Go}', true, now() from made returning user_id`);
  await transact(server.context, (tx) =>
    indexProfiles(
      tx,
      rows.map((row) => row.user_id),
    ),
  );

  expect(await recruiter.get(searchPath({ notSkill: 'Rust' }))).toMatchObject({
    total: 1000,
    totalCapped: false,
  });
  const page = await recruiter.get(searchPath({ anySkill: ['Go', 'Rust', 'Haskell'], limit: 2 }));
  expect(page).toMatchObject({ total: 1000, totalCapped: true });
  expect(codesOf(...page.items.map(({ seeker }) => seeker))).toEqual(codesOf(best, second));
  expect(await recruiter.get('/skills?q=hask')).toEqual({ items: ['Haskell'] });
});

test('thin eras are merged, and a cursor from before goes on where it was', async () => {
  const { server, recruiter } = await start();
  const seekers = [];
  while (seekers.length < 4) {
    seekers.unshift(await server.seeker());
    await skipOrdinals(server, 5 * ERA_SIZE);
  }
  const { nextCursor: cursor } = await recruiter.get(searchPath({ q: 'reliable', limit: 2 }));
  for (let run = 0; run < 2; run++) {
    server.clock.advance(MINUTE);
    await server.runJobs();
  }
  const { era } = searchEntries;
  expect(await server.db.selectDistinct({ era }).from(searchEntries).orderBy(era)).toEqual([
    { era: 0 },
    { era: 15 },
  ]);
  expect(await codesFound(recruiter, { q: 'reliable', cursor })).toEqual(codesOf(...seekers.slice(2)));
});

test('new tokens leave the waiting list at the next run, but not during a rush of saves', async () => {
  const { server, recruiter } = await start();
  const indexPagesThatWait = async () =>
    Number(
      (
        await server.db.execute(
          sql`select gin_clean_pending_list(${TOKEN_INDEXES.verified}::regclass) as pages`,
        )
      ).rows[0].pages,
    );
  const seeker = await server.seeker({ skills: ['Zig'] });
  const rush = async (intro) => {
    await seeker.put('/me/profile', { ...PROFILE, skills: ['Zig'], intro });
    noteWritten(1000);
    await server.runJobs();
  };

  await rush('First');
  expect(await indexPagesThatWait()).toBeGreaterThan(0);
  await rush('Second');
  await server.runJobs();
  expect(await indexPagesThatWait()).toBe(0);
  expect(await codesFound(recruiter, { q: 'second zig' })).toEqual(codesOf(seeker));
});

test('a save whose card cannot be read is refused whole, and hiding needs no reading', async () => {
  const { server, recruiter } = await start();
  const seeker = await server.seeker({ skills: ['Zig'] });
  const reading = vi.spyOn(cardThreadOf(server.context), 'run').mockRejectedValue(new Error('Thread ended'));
  onTestFinished(() => reading.mockRestore());

  const failed = await seeker.call('PUT', '/me/profile', { ...PROFILE, skills: ['Elm'] });
  expect(failed.status).toBe(500);
  expect((await seeker.get('/me/profile')).skills).toEqual(['Zig']);
  expect(await codesFound(recruiter, { skill: 'Zig' })).toEqual(codesOf(seeker));
  await seeker.put('/me/profile', { ...PROFILE, visible: false });
  expect(await codesFound(recruiter, {})).toEqual([]);
});

test('a katakana skill that the catalogue lacks is found in English, and suggested as it is written', async () => {
  const { server, recruiter } = await start();
  const seeker = await server.seeker({ skills: ['ドローンレーシング'] });
  expect(await codesFound(recruiter, { skill: 'drone racing' })).toEqual(codesOf(seeker));
  expect(await recruiter.get(`/skills?q=${encodeURIComponent('ドローン')}`)).toEqual({
    items: ['ドローンレーシング'],
  });
});
