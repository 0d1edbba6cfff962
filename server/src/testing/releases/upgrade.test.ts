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

const DERIVED_TABLE = /^search_|^backfills$/;
const DERIVED = [
  'profiles.ordinal',
  'profiles.skill_keys',
  'companies.name_key',
  'hiding_texts.ordinal',
  ...['hiding_texts', 'checked_names'].flatMap((table) => [`${table}.id`, `${table}.head`, `${table}.runs`]),
];
/** For a thread whose company had gone, and the reveals of a seeker who was leaving. */
const FILLED_IN = ['scouts.closed_at', 'disclosures.revoked_at'];

const ENGINES = process.env.TEST_DATABASE_URL ? ['PGlite', 'PostgreSQL'] : ['PGlite'];
const UPGRADES = ['0.1.0', '0.2.0', '9b24d68'].flatMap((release) =>
  ENGINES.map((engine) => [release, engine]),
);

describe.each(UPGRADES)('a database made by %s, on %s', (release, engine) => {
  let server, recorded, before, after;
  const as = (who) => clientFor(server.url, recorded.tokens[who]);

  beforeAll(async () => {
    const { query, open } = await loadFixture(release, engine);
    before = await readTables(query);
    server = await startTestServer({ open });
    after = await readTables(query);
    // A poster's link has since gained a parameter.
    const answers = read(release, 'answers.json').replace(
      /PUBLIC_URL\/app\/qr\/\w+(?=")/g,
      `$&?${LEAVE_LINE}`,
    );
    recorded = JSON.parse(answers.replaceAll('PUBLIC_URL', server.url));
    server.clock.set(recorded.at);
  });
  afterAll(() => server.close());

  test('a sign-in that began before the upgrade ends after it, in the same account', async () => {
    const { user } = await server.stranger.post('/auth/social', recorded.signIn);
    expect(user).toMatchObject(recorded.answers.seeker['/me']);
  });

  test('the upgrade keeps every value of every table, but for what is derived from others', () => {
    expect(before.messages).not.toEqual([]);
    for (const [table, rows] of Object.entries(before).filter(([name]) => !DERIVED_TABLE.test(name))) {
      // A thread that it closes makes a notice.
      if (table !== 'inbox_messages') expect(after[table], table).toHaveLength(rows.length);
      for (const row of rows) {
        const stored = Object.entries(row).filter(
          ([column, value]) =>
            !DERIVED.includes(`${table}.${column}`) &&
            !(value === null && FILLED_IN.includes(`${table}.${column}`)),
        );
        expect(after[table], table).toContainEqual(expect.objectContaining(Object.fromEntries(stored)));
      }
    }
  });

  test.runIf(release === '0.2.0')('the new rules reach the old rows', async () => {
    const found = async (who, query) => (await as(who).get(`/seekers?${query}`)).items.length;
    expect([await found('recruiter', 'skill=Haskell'), await found('employer', 'skill=Haskell')]).toEqual([
      1, 0,
    ]);
    expect((await as('employer').get('/favorites')).items).toEqual([]);
    expect(await found('recruiter', 'skill=Go&q=設計')).toBe(1);
    expect((await as('seeker').get('/companies?q=odwyer')).items).toHaveLength(1);
    const { items } = await as('employee').get('/scouts?status=accepted');
    expect(items).toMatchObject([{ closeReason: 'companyGone' }]);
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
