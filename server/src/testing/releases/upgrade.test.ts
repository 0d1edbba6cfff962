import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { LEAVE_LINE } from '@job-scouting/contract/addresses';
import { DAY } from '@job-scouting/contract/time';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PACKAGE_FILES } from '../../package-files';
import { openPglite } from '../../platform/database/embedded';
import { openPostgres } from '../../platform/database/postgres';
import { clientFor } from '../client';
import { createDatabase, queryAt, readTables } from '../database';
import { startTestServer } from '../server';
import { openSocket } from '../socket';

const read = (release, name) => readFileSync(new URL(`${release}/${name}`, import.meta.url), 'utf8');

/** The fixture as it was left, and the way that a server opens it. */
async function loadFixture(release, engine) {
  const dump = read(release, 'database.sql');
  if (engine === 'PostgreSQL') {
    const url = await createDatabase(process.env.TEST_DATABASE_URL);
    await queryAt(url, dump);
    return { query: (text) => queryAt(url, text), open: () => openPostgres(url, PACKAGE_FILES.migrations) };
  }
  const client = new PGlite();
  await client.exec(dump);
  return {
    query: async (text) => (await client.query(text)).rows,
    open: () => openPglite(client, PACKAGE_FILES.migrations),
  };
}

const ENGINES = process.env.TEST_DATABASE_URL ? ['PGlite', 'PostgreSQL'] : ['PGlite'];
const UPGRADES = ['0.1.0', '0.2.0'].flatMap((release) => ENGINES.map((engine) => [release, engine]));

describe.each(UPGRADES)('a database made by %s, on %s', (release, engine) => {
  let server, recorded, before, after;
  const as = (who) => clientFor(server.url, recorded.tokens[who]);

  beforeAll(async () => {
    const { query, open } = await loadFixture(release, engine);
    before = await readTables(query);
    server = await startTestServer({ open });
    after = await readTables(query);
    // A poster's link has since gained a parameter.
    const answers = read(release, 'answers.json').replace(/PUBLIC_URL\/app\/qr\/\w+/g, `$&?${LEAVE_LINE}`);
    recorded = JSON.parse(answers.replaceAll('PUBLIC_URL', server.url));
    server.clock.set(recorded.at);
  });
  afterAll(() => server.close());

  test('a sign-in that began before the upgrade ends after it, in the same account', async () => {
    const { user } = await server.stranger.post('/auth/social', recorded.signIn);
    expect(user).toMatchObject(recorded.answers.seeker['/me']);
  });

  test('the migrations keep every value of every table, but for the old search index', () => {
    const profiles = before.profiles.map(({ ordinal: _, skill_keys: __, ...kept }) => kept);
    for (const [table, rows] of Object.entries({ ...before, profiles })) {
      if (table.startsWith('search_')) continue;
      expect(rows, table).not.toEqual([]);
      expect(after[table], table).toHaveLength(rows.length);
      for (const row of rows) expect(after[table], table).toContainEqual(expect.objectContaining(row));
    }
  });

  test('the old tokens get the answers that that release gave them', async () => {
    for (const [who, answers] of Object.entries(recorded.answers)) {
      for (const [path, answer] of Object.entries(answers)) {
        expect(await as(who).get(path), `${who} ${path}`).toMatchObject(answer);
      }
    }
    const photo = await fetch((await as('seeker').get('/me/profile')).photoUrl, {
      headers: { authorization: `Bearer ${recorded.tokens.recruiter}` },
    });
    expect(await sharp(await photo.arrayBuffer()).metadata()).toMatchObject({ width: 8, height: 8 });
  });

  test('a scout that was accepted is at Talking, and owned by its sender', async () => {
    const { id: ownerId } = await as('recruiter').get('/me');
    const { items } = await as('recruiter').get('/scouts');
    expect(items.map(({ status }) => status)).toContain('accepted');
    for (const { status, hiring } of items)
      expect(hiring).toEqual(
        status === 'accepted' ? expect.objectContaining({ stage: 'talking', ownerId }) : null,
      );
  });

  test('the work goes on: the thread, an invite and the jobs', async () => {
    const { conversationId, invite } = recorded;
    const socket = await openSocket(server.url, as('seeker'));
    const send = (clientId) => socket.succeed('message:send', { conversationId, text: 'Yes', clientId });
    expect((await send('two')).message.seq).toBe(2);
    expect((await send('new')).message.seq).toBe(4);

    const colleague = await server.account();
    server.clock.advance(-14 * DAY); // To when the invite was new.
    await colleague.post('/me/role', { role: 'recruiter', invite });
    expect((await colleague.get('/scouts')).items[0].lastMessage.text).toBe('Yes');

    server.clock.advance(60 * DAY);
    await server.runJobs();
    expect((await as('operator').get('/operator/deletions')).items).toEqual([]);
    expect(server.log.filter((line) => line.includes('failed'))).toEqual([]);
  });
});
