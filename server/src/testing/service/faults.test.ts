import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as rest } from 'node:timers/promises';
import { promisify } from 'node:util';
import { TOPICS } from '@job-scouting/contract/changes';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { CALLS_AT_ONCE } from '../../platform/access/concurrency';
import { createDatabase, queryAt, readTables } from '../database';
import { PROFILE } from '../server';
import { openSocket } from '../socket';
import { startPostgres } from '../throwaway-postgres';
import { ADMIN_URL, clusterOn, eventually } from './cluster';
import { conversationAt, readThread } from './scenes';

const NO_ANSWER = { status: 0 };
const qrCode = (source) => ({ source, url: 'https://example.com', expiresAt: '2999-01-01T00:00:00Z' });

/** Writers that keep adding rows with names of their own, and note every answer. */
function keepWriting(clients) {
  const statuses = new Set();
  const acknowledged = [];
  let running = true;
  async function write(client) {
    while (running) {
      const source = crypto.randomUUID();
      // One is a single statement, and the other a transaction.
      const replies = await Promise.all([
        client.call('POST', '/operator/qr-codes', qrCode(source)).catch(() => NO_ANSWER),
        client.call('POST', `/operator/companies/${source}/verify`).catch(() => NO_ANSWER),
      ]);
      for (const { status } of replies) statuses.add(status);
      if (replies[0].status === 200) acknowledged.push(source);
      else await rest(20);
    }
  }
  const writers = [...clients, ...clients, ...clients].map(write);
  async function stop() {
    running = false;
    await Promise.all(writers);
    return { acknowledged, statuses: [...statuses].sort() };
  }
  onTestFinished(stop);
  return {
    stop,
    progress: (from = acknowledged.length) =>
      eventually(() => acknowledged.length).toBeGreaterThan(from + 30),
  };
}

describe.skipIf(!ADMIN_URL)('faults', () => {
  let postgres, databaseUrl, cluster, one, two, operator;

  beforeAll(async () => {
    // One of its own, since it gets stopped. It syncs to disk, as a real one does.
    postgres = await startPostgres();
    databaseUrl = await createDatabase(postgres.url);
    cluster = clusterOn(databaseUrl, { RATE_LIMITS: 'off' });
    [one, two] = await Promise.all([cluster.start(), cluster.start()]);
    operator = await one.operator();
  });
  afterAll(async () => {
    await cluster.close();
    postgres.remove();
  });

  async function expectStored(sources) {
    const stored = await cluster.query('select source from qr_codes where source = any($1)', [sources]);
    expect(stored.map(({ source }) => source).sort()).toEqual(sources.sort());
  }

  async function expectChatAcross(sender, receiver) {
    const { seeker, company, conversationId } = await conversationAt(sender);
    // Clients are dropped once more if the processes find that they missed something.
    await eventually(async () => {
      const [mine, theirs] = [await openSocket(sender.url, seeker), await openSocket(receiver.url, company)];
      await theirs.succeed('conversation:join', { conversationId });
      await mine.succeed('message:send', { conversationId, text: 'Hello' });
      return Promise.race([theirs.waitFor('message:new'), rest(1000)]);
    }).toMatchObject({ text: 'Hello' });
  }

  async function expectResync(socket) {
    await socket.waitFor('changed', ({ changes }) => changes.length === TOPICS.length);
    expect(socket.raw.connected).toBe(true);
  }

  test.each(['fast', 'immediate'])('PostgreSQL stops (%s) under load, and starts again', async (mode) => {
    const load = keepWriting([operator, two.as(operator)]);
    const { seeker, conversationId } = await conversationAt(one);
    const socket = await openSocket(one.url, seeker);
    await load.progress();
    await postgres.stop(mode);

    expect(await one.health()).toBe(503);
    const refused = await fetch(`${two.url}/me/counts`, {
      headers: { authorization: `Bearer ${seeker.token}` },
    });
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '2']);
    const sending = socket.call('message:send', { conversationId, text: 'Hi' });
    // Or dropped: the processes may still be settling the previous outage.
    expect(await sending.catch(() => ({ code: 'UNAVAILABLE' }))).toMatchObject({ code: 'UNAVAILABLE' });
    await expect(openSocket(two.url, seeker)).rejects.toThrow('UNAVAILABLE');

    await postgres.start();
    await load.progress();
    const { acknowledged, statuses } = await load.stop();
    expect(statuses).toEqual([200, 404, 503]);
    await expectStored(acknowledged);
    await expectChatAcross(one, two);
  });

  test('connections that are cut again and again are all replaced', async () => {
    const load = keepWriting([operator, two.as(operator)]);
    for (let round = 0; round < 25; round++) {
      await cluster.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      );
      await load.progress();
    }
    const { acknowledged, statuses } = await load.stop();
    expect(statuses).toEqual([200, 404, 503]);
    await expectStored(acknowledged);
    await expectChatAcross(two, one);
    // A connection that was never given back would keep it from stopping.
    expect(await two.stop('SIGTERM')).toBe(0);
    two = await cluster.start();
  });

  test('a database that stops answering gives 503, and the write that timed out stays undone', async () => {
    const impatient = await cluster.start({ DATABASE_URL: `${databaseUrl}?query_timeout=6000` });
    const seeker = await one.seeker();
    const profile = await seeker.get('/me/profile');
    const gate = await cluster.hold(`select from profiles where user_id = '${seeker.id}' for update`);
    const reply = await impatient.as(seeker).call('PUT', '/me/profile', { ...profile, intro: 'Too late' });
    expect(reply.status).toBe(503);
    expect(await cluster.query(`select from pg_stat_activity where wait_event_type = 'Lock'`)).toEqual([]);
    await gate.release();
    await impatient.as(seeker).put('/me/notifications', { events: false });
    expect(await impatient.stop('SIGTERM')).toBe(0);
    expect(await seeker.get('/me/profile')).toEqual(profile);
    expect((await seeker.get('/me/notifications')).events).toBe(false);
  });

  test('a process that is paused while it holds a lock loses it, and the other carries on', async () => {
    const [seeker, company] = [await one.seeker(), await one.recruiter()];
    const gate = await cluster.hold('lock table favorites in share mode');
    const frozen = two.as(company).call('PUT', `/favorites/${seeker.publicCode}`);
    await gate.untilWaiting(1);
    two.signal('SIGSTOP');
    await gate.release();

    const saving = seeker.call('PUT', '/me/profile', { ...PROFILE, intro: 'Saved meanwhile' });
    expect((await saving.finally(() => two.signal('SIGCONT'))).status).toBe(200);
    expect((await frozen).status).toBe(503);
    expect((await two.as(seeker).get('/me/favorited-by')).items).toEqual([]);
  });

  test("one account's flood takes a few connections, and the rest serve everyone else", async () => {
    const [flooder, bystander] = [await one.seeker(), await one.seeker()];
    const gate = await cluster.hold(`select from profiles where user_id = '${flooder.id}' for update`);
    const flood = Array.from({ length: 50 }, () => flooder.call('PUT', '/me/profile', PROFILE));
    await gate.untilWaiting(1);
    await bystander.put('/me/profile', PROFILE);
    const waiting = () => cluster.query(`select from pg_stat_activity where wait_event_type = 'Lock'`);
    await eventually(waiting).toHaveLength(CALLS_AT_ONCE);

    // Those that still wait must not outlive the session.
    await two.as(flooder).post('/auth/sign-out');
    await rest(600);
    await gate.release();
    const statuses = (await Promise.all(flood)).map(({ status }) => status);
    expect(statuses.sort()).toEqual(statuses.map((_, index) => (index < CALLS_AT_ONCE ? 200 : 401)));
  });

  test('SIGTERM answers the request in flight, and the other process hears of it', async () => {
    const [seeker, company] = [await one.seeker(), await one.recruiter()];
    const leaving = await cluster.start();
    const [near, far] = [await openSocket(leaving.url, seeker), await openSocket(one.url, seeker)];
    const gate = await cluster.hold('lock table favorites');
    const reply = leaving.as(company).call('PUT', `/favorites/${seeker.publicCode}`);
    await gate.untilWaiting(1);
    const exited = leaving.stop('SIGTERM');
    await eventually(() => leaving.health().catch(() => 'refused')).toBe('refused');
    await gate.release();

    expect((await reply).status).toBe(204);
    expect(await exited).toBe(0);
    expect(await near.dropped).toBe('transport close');
    expect(await far.waitFor('inbox:new')).toMatchObject({ kind: 'favorite' });
  });

  test('a process that missed announcements drops revoked sockets, and has the others catch up', async () => {
    const seeker = await one.seeker();
    const socket = await openSocket(two.url, seeker);
    const bystander = await openSocket(two.url, await one.seeker());
    const listeners = `from pg_stat_activity where query like 'LISTEN%'`;
    await eventually(() => cluster.query(`select ${listeners}`)).toHaveLength(2);
    // No new connection is let in, so the gap lasts until the sign-out is over. The pools keep theirs.
    const allow = (allowed) =>
      queryAt(
        postgres.url,
        `alter database ${new URL(databaseUrl).pathname.slice(1)} allow_connections ${allowed}`,
      );
    await allow(false);
    await queryAt(postgres.url, `select pg_terminate_backend(pid, 10000) ${listeners}`);
    await seeker.post('/auth/sign-out').finally(() => allow(true));

    // The sweep of revoked sockets may get to the first one sooner, but leaves the bystander alone.
    await socket.dropped;
    await expectResync(bystander);
    await expect(openSocket(two.url, seeker)).rejects.toThrow('UNAUTHENTICATED');
  });

  test('kill -9 under load loses nothing acknowledged, and leaves no half-done write or lock', async () => {
    const [seeker, company] = [await one.seeker(), await one.recruiter()];
    const load = keepWriting([two.as(operator)]);
    await load.progress();
    // The favorite is written, and its notice is not yet.
    const gate = await cluster.hold('lock table inbox_messages in share mode');
    const path = `/favorites/${seeker.publicCode}`;
    const reply = two
      .as(company)
      .call('PUT', path)
      .catch(() => NO_ANSWER);
    await gate.untilWaiting(1);
    const bystander = await openSocket(one.url, seeker);
    await two.stop('SIGKILL');
    await gate.release();

    expect(await reply).toBe(NO_ANSWER);
    await expectStored((await load.stop()).acknowledged);
    expect((await seeker.get('/me/favorited-by')).items).toEqual([]);
    two = await cluster.start();
    await two.as(company).put(path);
    expect((await seeker.get('/inbox')).items).toMatchObject([{ kind: 'favorite' }]);
    // The dead process may have committed something that it never announced.
    await expectResync(bystander);
  });

  test('a backup taken under load restores whole, and the service runs on it', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'job-scouting-backup-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const run = (program, ...args) =>
      promisify(execFile)(join(postgres.programs, program), args, { cwd: folder });
    const { seeker, company, conversationId } = await conversationAt(one);
    const send = async (server, text) =>
      (await openSocket(server.url, company)).succeed('message:send', { conversationId, text });
    await send(one, 'Before the backup');
    await eventually(async () => (await seeker.get('/inbox')).items[0].target).toBe('chat');
    const before = await readTables(cluster.query);

    const load = keepWriting([operator]);
    await load.progress();
    await run('pg_dump', '--format=custom', '--file=backup.dump', databaseUrl);
    await load.stop();
    const restoredUrl = await createDatabase(postgres.url);
    await run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${restoredUrl}`, 'backup.dump');

    const restored = clusterOn(restoredUrl);
    onTestFinished(restored.close);
    const after = await readTables(restored.query);
    const changing = {
      qr_codes: expect.any(Array),
      operator_log: expect.any(Array),
      socket_io_attachments: expect.any(Array),
    };
    expect(after).toEqual({ ...before, ...changing });
    expect(after.qr_codes.length).toBeGreaterThan(before.qr_codes.length);
    const server = await restored.start();
    await send(server, 'After the restore');
    expect(await readThread(server.as(seeker), conversationId)).toMatchObject([
      { seq: 1, text: 'Before the backup' },
      { seq: 2, text: 'After the restore' },
    ]);
    await server.as(operator).post('/operator/qr-codes', qrCode('New'));
  });

  test('none of this was logged as a failed call, or with a token or the database password', () => {
    expect(cluster.failures()).toEqual([]);
    const secrets = [operator.token, new URL(databaseUrl).password];
    expect(cluster.log.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
  });
});
