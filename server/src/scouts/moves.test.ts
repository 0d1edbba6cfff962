import { DAY, MINUTE } from '@job-scouting/contract/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { noticesOf, OFFER, scoutedPair, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const titlesOf = async (client) => (await noticesOf(client)).map(({ title }) => title);

describe('moves', () => {
  const FINAL = 'SCOUT_FINAL';
  // Written out, and not taken from the contract's table, so that a wrong table fails.
  const OUTCOMES = {
    sent: { read: 'read', accept: 'accepted', decline: 'declined', withdraw: 'withdrawn' },
    read: { read: 'read', accept: 'accepted', decline: 'declined', withdraw: 'withdrawn' },
    accepted: { read: 'accepted', accept: 'accepted', decline: FINAL, withdraw: FINAL },
    declined: { read: 'declined', accept: FINAL, decline: 'declined', withdraw: FINAL },
    withdrawn: { read: 'withdrawn', accept: FINAL, decline: FINAL, withdraw: 'withdrawn' },
    expired: { read: 'expired', accept: FINAL, decline: FINAL, withdraw: FINAL },
  };
  const MOVE_TO = { read: 'read', accepted: 'accept', declined: 'decline', withdrawn: 'withdraw' };

  test.each(Object.keys(OUTCOMES))('each move from %s', async (from) => {
    const recruiter = await server.recruiter();
    for (const [move, outcome] of Object.entries(OUTCOMES[from])) {
      const seeker = await server.seeker();
      const path = `/scouts/${(await sendScout(recruiter, seeker)).id}`;
      const make = (name) => (name === 'withdraw' ? recruiter : seeker).call('POST', `${path}/${name}`);
      if (from === 'expired') server.clock.advance(14 * DAY);
      else if (from !== 'sent') await make(MOVE_TO[from]);
      const everything = () => Promise.all([recruiter.get(path), noticesOf(recruiter), titlesOf(seeker)]);
      const before = await everything();
      expect(before[0].status).toBe(from);

      const { status, body } = await make(move);
      expect([move, status, body.code ?? body.status]).toEqual([
        move,
        outcome === FINAL ? 409 : 200,
        outcome,
      ]);
      if (outcome === FINAL || outcome === from) expect(await everything()).toEqual(before);
      const after = await recruiter.get(path);
      expect(after.status).toBe(outcome === FINAL ? from : outcome);
      expect(after.respondedAt !== null).toBe(['accepted', 'declined'].includes(after.status));
      expect('fullName' in after.seeker).toBe(after.status === 'accepted');
    }
  });

  test('a move belongs to one side of one scout, and a GET changes nothing', async () => {
    const { seeker, recruiter, path } = await scoutedPair(server);
    const others = await scoutedPair(server);
    const statusOf = async (client, move) => (await client.call('POST', `${path}/${move}`)).status;
    for (const move of ['read', 'accept', 'decline']) {
      expect([await statusOf(recruiter, move), await statusOf(others.seeker, move)]).toEqual([403, 404]);
    }
    expect([await statusOf(seeker, 'withdraw'), await statusOf(others.recruiter, 'withdraw')]).toEqual([
      403, 404,
    ]);
    for (const client of [others.seeker, others.recruiter])
      expect((await client.call('GET', path)).status).toBe(404);

    await seeker.get(path);
    expect(await recruiter.get(path)).toMatchObject({ ...OFFER, status: 'sent' });
    const colleague = await addColleague(server, recruiter);
    expect((await colleague.post(`${path}/withdraw`)).status).toBe('withdrawn');
  });

  test('accepting needs a name to share, and a company that is still verified', async () => {
    const recruiter = await server.recruiter();
    const [nameless, seeker] = [await server.seeker({ fullName: '' }), await server.seeker()];
    const [first, second] = [await sendScout(recruiter, nameless), await sendScout(recruiter, seeker)];
    expect((await nameless.call('POST', `/scouts/${first.id}/accept`)).body.code).toBe('IDENTITY_MISSING');
    await (await server.operator()).post(`/operator/companies/${recruiter.companyId}/unverify`);
    expect((await seeker.call('POST', `/scouts/${second.id}/accept`)).body.code).toBe('COMPANY_UNVERIFIED');

    expect((await recruiter.get('/scouts')).items.map(({ status }) => status)).toEqual(['sent', 'sent']);
    expect((await seeker.get('/me/disclosures')).items).toEqual([]);
  });

  test('of a simultaneous accept and withdraw exactly one wins, and the name follows the winner', async () => {
    const recruiter = await server.recruiter();
    for (let round = 0; round < 12; round++) {
      const seeker = await server.seeker();
      const path = `/scouts/${(await sendScout(recruiter, seeker)).id}`;
      const moves = [
        () => seeker.call('POST', `${path}/accept`),
        () => recruiter.call('POST', `${path}/withdraw`),
      ];
      const replies = await Promise.all((round % 2 ? moves : moves.reverse()).map((move) => move()));

      const [won, lost] = replies.sort((a, b) => a.status - b.status);
      expect([won.status, lost.status, lost.body.code]).toEqual([200, 409, 'SCOUT_FINAL']);
      const scout = await recruiter.get(path);
      expect(scout.status).toBe(won.body.status);
      expect('fullName' in scout.seeker).toBe(scout.status === 'accepted');
      expect((await seeker.get('/me/disclosures')).items).toHaveLength(scout.status === 'accepted' ? 1 : 0);
    }
  });
});

describe('expiry', () => {
  test('a scout is expired after 14 days, before any job has run', async () => {
    const { seeker, recruiter, scout, path } = await scoutedPair(server);
    expect(Date.parse(scout.expiresAt) - Date.parse(scout.createdAt)).toBe(14 * DAY);
    server.clock.advance(14 * DAY - 5 * MINUTE);
    expect((await seeker.post(`${path}/read`)).status).toBe('read');

    server.clock.advance(5 * MINUTE);
    for (const client of [seeker, recruiter]) {
      expect(await client.get(path)).toMatchObject({ status: 'expired', closeReason: 'expired' });
      expect((await client.get('/scouts?status=sent&status=read')).items).toEqual([]);
      expect((await client.get('/scouts?status=expired')).items).toMatchObject([{ id: scout.id }]);
    }
    expect((await recruiter.get('/company/dashboard')).scouts).toMatchObject({ read: 0, expired: 1 });

    await sendScout(recruiter, seeker);
    await server.runJobs();
    expect((await seeker.get('/scouts')).items.map(({ status }) => status)).toEqual(['sent', 'expired']);
    expect((await titlesOf(recruiter)).filter((title) => title.endsWith('expired'))).toHaveLength(1);
  });

  test('the job closes the thread and tells both, once, and spares an accepted scout', async () => {
    const { seeker, recruiter, scout } = await scoutedPair(server);
    const hired = await server.seeker();
    const accepted = await hired.post(`/scouts/${(await sendScout(recruiter, hired)).id}/accept`);
    const sockets = [await openSocket(server.url, seeker), await openSocket(server.url, recruiter)];
    server.clock.advance(14 * DAY);
    await server.runJobs();
    await server.runJobs();

    for (const socket of sockets) {
      expect(await socket.heard('conversation:closed')).toEqual([
        { conversationId: scout.conversationId, reason: 'expired' },
      ]);
      expect((await socket.heard('changed')).flatMap(({ topics }) => topics)).toContain('scouts');
    }
    expect(await sockets[1].heard('inbox:new')).toMatchObject([
      { title: `Your scout to ${seeker.publicCode} expired`, target: 'scout', targetId: scout.id },
    ]);
    expect(await titlesOf(seeker)).toEqual([
      'Example Company sent you a scout',
      'The scout from Example Company has expired',
    ]);
    expect(await hired.get(`/scouts/${accepted.id}`)).toMatchObject({
      status: 'accepted',
      closeReason: null,
    });
  });

  test('the seeker is warned once, two days before, and only of an unanswered scout', async () => {
    const { seeker, scout } = await scoutedPair(server);
    const answered = await sendScout(await server.recruiter({ name: 'Answered' }), seeker);
    await seeker.post(`/scouts/${answered.id}/accept`);
    await seeker.post(`/scouts/${scout.id}/read`);
    const socket = await openSocket(server.url, seeker);
    const pushesAfter = async (time) => {
      server.clock.advance(time);
      await server.runJobs();
      return socket.heard('inbox:new');
    };
    const warning = { title: 'The scout from Example Company expires within two days', targetId: scout.id };

    expect(await pushesAfter(12 * DAY - 5 * MINUTE)).toEqual([]);
    expect(await pushesAfter(5 * MINUTE)).toMatchObject([warning]);
    expect(await pushesAfter(DAY)).toMatchObject([warning]);
  });
});

describe('notices', () => {
  test("each side hears of the other's moves, and every colleague by public code alone", async () => {
    const [seeker, recruiter] = [await server.seeker(), await server.recruiter({ name: 'Acme' })];
    const colleague = await addColleague(server, recruiter);
    const sockets = await Promise.all([seeker, colleague].map((client) => openSocket(server.url, client)));
    const ids = [];
    for (const [client, ...moves] of [
      [recruiter, 'withdraw'],
      [seeker, 'decline'],
      [seeker, 'read', 'accept'],
    ]) {
      const { id } = await sendScout(recruiter, seeker);
      for (const move of moves) await client.post(`/scouts/${id}/${move}`);
      ids.push(id);
    }

    const notice = (scout, title) => ({ kind: 'scout', target: 'scout', targetId: ids[scout], title });
    const toSeeker = [
      notice(0, 'Acme sent you a scout'),
      notice(1, 'Acme sent you a scout'),
      notice(2, 'Acme sent you a scout'),
    ];
    const toCompany = [
      notice(1, `${seeker.publicCode} declined your scout`),
      notice(2, `${seeker.publicCode} opened your scout`),
      notice(2, `${seeker.publicCode} accepted your scout`),
    ];
    expect(await sockets[0].heard('inbox:new')).toMatchObject(toSeeker);
    expect(await sockets[1].heard('inbox:new')).toMatchObject(toCompany);
    expect(await noticesOf(seeker)).toMatchObject(toSeeker);
    for (const client of [recruiter, colleague])
      expect((await noticesOf(client)).filter(({ kind }) => kind === 'scout')).toMatchObject(toCompany);
  });

  test('the seeker hears that a scout is withdrawn once they have opened it', async () => {
    const { seeker, recruiter, path } = await scoutedPair(server);
    await seeker.post(`${path}/read`);
    await recruiter.post(`${path}/withdraw`);
    expect((await noticesOf(seeker)).at(-1)).toMatchObject({
      title: 'Example Company withdrew its scout',
      read: false,
    });
  });

  test("opening a scout makes its Inbox item read, and no other scout's", async () => {
    const { seeker, path } = await scoutedPair(server);
    await sendScout(await server.recruiter(), seeker);
    await seeker.post(`${path}/read`);
    expect(await noticesOf(seeker)).toMatchObject([{ read: true }, { read: false }]);
  });
});

test('a name of invisible characters is no name to accept with', async () => {
  const seeker = await server.seeker({ fullName: '\u200b' });
  const { id } = await sendScout(await server.recruiter(), seeker);
  expect((await seeker.call('POST', `/scouts/${id}/accept`)).body.code).toBe('IDENTITY_MISSING');
});
