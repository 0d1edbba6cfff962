import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SET_UP_LOCK } from '../../demo/set-up';
import { MIGRATION_LOCK } from '../../platform/database/postgres';
import { fetchSignInCode } from '../client';
import { createDatabase } from '../database';
import { plainPicture } from '../pictures';
import { openSocket } from '../socket';
import { ADMIN_URL, clusterOn, eventually } from './cluster';
import { conversationAt } from './scenes';

describe.skipIf(!ADMIN_URL)('several server processes on one PostgreSQL', () => {
  let cluster, one, two;

  beforeAll(async () => {
    cluster = clusterOn(await createDatabase(ADMIN_URL));
    // Both find an empty database, and reach the migrations at the same moment.
    const gate = await cluster.hold(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    const starting = Promise.all([cluster.start(), cluster.start()]);
    await gate.untilWaiting(2);
    await gate.release();
    [one, two] = await starting;
  });
  afterAll(() => cluster.close());

  async function joined(server, account, conversationId) {
    const socket = await openSocket(server.url, account);
    await socket.succeed('conversation:join', { conversationId });
    return socket;
  }

  test('two that start together apply each migration, and add the sample, once', async () => {
    const repeated = (table, column) =>
      cluster.query(`select ${column} from ${table} group by 1 having count(*) > 1`);
    expect(await repeated('drizzle.__drizzle_migrations', 'hash')).toEqual([]);
    expect(await repeated('companies', 'name')).toEqual([]);
  });

  test('one that starts while another adds the sample waits in short queries, which cannot time out', async () => {
    const gate = await cluster.hold(`select pg_advisory_xact_lock(${SET_UP_LOCK})`);
    const starting = cluster.start();
    const asking = `select from pg_stat_activity where datname = current_database()
      and state = 'idle in transaction' and query like '%pg_try_advisory%'`;
    await eventually(() => cluster.query(asking)).toHaveLength(1);
    await gate.release();
    expect(await (await starting).stop('SIGTERM')).toBe(0);
  });

  test('messages, read state and the close reach the other process, long messages too', async () => {
    const { seeker, company, conversationId } = await conversationAt(one);
    const [mine, theirs] = [
      await joined(one, seeker, conversationId),
      await joined(two, company, conversationId),
    ];
    // The last is too long for a NOTIFY.
    const texts = [...Array.from({ length: 20 }, (_, index) => `Message ${index}`), '🙂'.repeat(2000)];
    for (const text of texts) await mine.succeed('message:send', { conversationId, text });
    const heard = async () => (await theirs.heard('message:new')).sort((a, b) => a.seq - b.seq);
    await eventually(async () => (await heard()).map(({ text }) => text)).toEqual(texts);

    await theirs.succeed('message:read', { conversationId });
    expect(await mine.waitFor('message:read')).toEqual({ conversationId, by: 'company', seq: texts.length });
    await one.as(seeker).put(`/me/blocks/${company.companyId}`);
    expect(await theirs.waitFor('conversation:closed')).toEqual({ conversationId, reason: 'ended' });
  });

  test('a thread that is open on the other process makes no notice, and one that was left does', async () => {
    const { seeker, company, conversationId } = await conversationAt(one);
    const other = await conversationAt(one);
    const [mine, theirs] = [await joined(two, seeker, conversationId), await openSocket(one.url, company)];
    const chatNotices = async (account) =>
      (await account.get('/inbox')).items.filter(({ target }) => target === 'chat');

    await theirs.succeed('message:send', { conversationId, text: 'While you look' });
    // Asked later over the same link, so its notice shows that the first question has been answered.
    const later = await openSocket(one.url, other.company);
    await later.succeed('message:send', { conversationId: other.conversationId, text: 'Nobody looks' });
    await eventually(() => chatNotices(other.seeker)).toHaveLength(1);
    expect(await chatNotices(seeker)).toEqual([]);

    await mine.succeed('conversation:leave', { conversationId });
    await theirs.succeed('message:send', { conversationId, text: 'After you left' });
    expect(await mine.waitFor('inbox:new', ({ target }) => target === 'chat')).toMatchObject({ read: false });
  });

  test('signing out on one process ends the token and its socket on the other', async () => {
    const seeker = await one.seeker();
    const socket = await openSocket(two.url, seeker);
    await two.as(seeker).get('/me');
    await seeker.post('/auth/sign-out');
    expect(await socket.dropped).toBe('io server disconnect');
    expect((await two.as(seeker).call('GET', '/me')).status).toBe(401);
  });

  test('a photo put on one process is served by the other, until its owner hides', async () => {
    const [seeker, company] = [await one.seeker(), await one.recruiter()];
    const profile = await seeker.put('/me/photo', await plainPicture().png().toBuffer());
    const fetchPhoto = () => two.as(company).call('GET', profile.photoUrl.replace(one.url, ''));
    expect(await fetchPhoto()).toMatchObject({ status: 200, text: expect.stringContaining('WEBP') });
    await seeker.put('/me/profile', { ...profile, visible: false });
    expect((await fetchPhoto()).status).toBe(404);
  });

  test('a sign-in starts on one process, returns to another and is traded once', async () => {
    const three = await cluster.start({ PUBLIC_URL: one.url });
    const proof = await fetchSignInCode(one.url, 'traveller', three.url);
    const replies = await Promise.all(
      [two, three].map(({ stranger }) => stranger.call('POST', '/auth/social', proof)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    const { body } = replies.find(({ status }) => status === 200);
    expect((await one.as(body).get('/me')).id).toBe(body.user.id);
    expect(await three.stop('SIGTERM')).toBe(0);
  });

  test('a rate limit counts the calls to every process', async () => {
    const { seeker, company } = await conversationAt(one);
    const report = { target: 'company', targetId: company.companyId, reason: 'Test' };
    const replies = await Promise.all(
      Array.from({ length: 34 }, (_, index) =>
        (index % 2 ? one : two).as(seeker).call('POST', '/reports', report),
      ),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(4);
  });

  test('the limit on requests holds on a process that the account has hardly used', async () => {
    const seeker = await one.seeker();
    const burst = () => Promise.all(Array.from({ length: 50 }, () => seeker.call('GET', '/me')));
    while (!(await burst()).some(({ status }) => status === 429));
    const elsewhere = [];
    while (elsewhere.length < 60) elsewhere.push((await two.as(seeker).call('GET', '/me')).status);
    expect(elsewhere.at(-1)).toBe(429);
  });

  test('jobs that run at once on two processes have each effect once', async () => {
    const company = await one.recruiter();
    const { companyId } = company;
    const people = 250;
    await cluster.query(`
      create table crowd as select gen_random_uuid() as id, n from generate_series(1, ${people * 2}) n;
      insert into users (id, auth_id, role, created_at) select id, 'demo:' || id, 'seeker', now() from crowd;
      insert into profiles (user_id, public_code, updated_at) select id, 'CROWD' || n, now() from crowd;
      insert into events (id, company_id, kind, mode, title, description, starts_at, ends_at, time_zone,
          capacity, booked_count, status)
        values ('${companyId}', '${companyId}', 'event', 'inPerson', 'Tour', '', now() + '5 h', now() + '6 h',
          'UTC', 999, ${people * 2}, 'published');`);
    // The two that have run all along would also take a share, on the minute.
    await Promise.all([one.stop('SIGTERM'), two.stop('SIGTERM')]);
    await cluster.query(`
      insert into bookings (event_id, seeker_id, ticket_code, status, created_at)
        select '${companyId}', id, n, 'booked', now() from crowd;
      insert into scouts (company_id, seeker_id, position, message, created_at, expires_at)
        select '${companyId}', id, 'Engineer', 'Hello', now(), now() + (n % 2 * 2 - 1) * interval '1 day' from crowd;`);

    // Every job that writes a notice stops here, with its rows claimed and nothing committed.
    const gate = await cluster.hold('lock table inbox_messages in share mode');
    const running = await Promise.all([cluster.start(), cluster.start()]);
    await gate.untilWaiting(2);
    await gate.release();
    // Stopping waits for the run to end.
    expect(await Promise.all(running.map((server) => server.stop('SIGTERM')))).toEqual([0, 0]);

    const notices = await cluster.query(
      `select count(*)::int as notices, count(distinct (user_id, target_id))::int as subjects
       from inbox_messages where (user_id = $1 and kind = 'scout') or user_id in (select id from crowd)
       group by kind, user_id = $1 order by 1`,
      [company.id],
    );
    expect(notices).toEqual(
      [people, people * 2, people * 2].map((count) => ({ notices: count, subjects: count })),
    );
    expect(cluster.log.filter((line) => /failed|lost/.test(line))).toEqual([]);
  });
});
