import { MINUTE } from '@job-scouting/contract/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { candidateOf } from '../testing/hiring';
import { noticesOf, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => (server = await startTestServer({ environment: { RATE_LIMITS: 'off' } })));
afterAll(() => server.close());

async function team() {
  const recruiter = await server.recruiter();
  return { recruiter, colleague: await addColleague(server, recruiter, 'Noor') };
}

async function say(client, { conversationId }, text = 'Hello') {
  const socket = await openSocket(server.url, client);
  await socket.succeed('message:send', { conversationId, text });
  socket.close();
}

async function chatAlerts(...clients) {
  server.clock.advance(5 * MINUTE);
  await server.runJobs();
  const inboxes = await Promise.all(clients.map(noticesOf));
  return inboxes.map((notices) => notices.filter(({ type }) => type === 'newMessage').length);
}

const listed = async (client, query) =>
  (await client.get(`/scouts?${new URLSearchParams(query)}`)).items.map(({ id }) => id);

describe('stage and owner', () => {
  test('start as Talking and the sender, and each keeps its value when left out', async () => {
    const { recruiter, colleague } = await team();
    const { path } = await candidateOf(server, colleague);
    expect((await recruiter.get(path)).hiring).toEqual({
      stage: 'talking',
      ownerId: colleague.id,
      ownerName: 'Noor',
    });
    const set = async (body) => (await colleague.put(`${path}/hiring`, body)).hiring;
    expect(await set({ stage: 'offer' })).toMatchObject({ stage: 'offer', ownerId: colleague.id });
    expect(await set({ ownerId: recruiter.id })).toMatchObject({ stage: 'offer', ownerId: recruiter.id });
    expect((await noticesOf(recruiter)).at(-1).title).toMatch(/^A colleague made you the owner of \w{8}$/);
    expect(await set({ ownerId: null })).toEqual({ stage: 'offer', ownerId: null, ownerName: null });
  });

  test('need an accepted scout of the caller’s company, and an owner from it', async () => {
    const [recruiter, outsider] = [await server.recruiter(), await server.recruiter()];
    const open = await sendScout(recruiter, await server.seeker());
    const { path, seeker } = await candidateOf(server, recruiter);
    const codeOf = async (client, at, body) => (await client.call('PUT', `${at}/hiring`, body)).body.code;
    expect(open.hiring).toBeNull();
    expect(await codeOf(recruiter, `/scouts/${open.id}`, { stage: 'offer' })).toBe('SCOUT_NOT_ACCEPTED');
    expect(await codeOf(outsider, path, { stage: 'offer' })).toBe('NOT_FOUND');
    expect(await codeOf(seeker, path, { stage: 'hired' })).toBe('FORBIDDEN');
    for (const ownerId of [outsider.id, seeker.id])
      expect(await codeOf(recruiter, path, { stage: 'hired', ownerId })).toBe('VALIDATION');
    expect((await recruiter.get(path)).hiring.stage).toBe('talking');
  });

  test('reach the seeker by no field, filter, order or event', async () => {
    const { recruiter, colleague } = await team();
    const { seeker, path } = await candidateOf(server, recruiter);
    await sendScout(await server.recruiter(), seeker);
    const socket = await openSocket(server.url, seeker);
    const before = await seeker.call('GET', '/scouts');
    await recruiter.put(`${path}/hiring`, { stage: 'notHired', ownerId: colleague.id });

    const filters = [
      '',
      'stage=notHired',
      'stage=hired',
      `ownerId=${colleague.id}`,
      `ownerId=${recruiter.id}`,
      'mine=true',
      'waiting=true',
      'q=nobody',
    ];
    for (const filter of filters)
      expect((await seeker.call('GET', `/scouts?${filter}`)).text).toBe(before.text);
    expect(before.text + (await seeker.call('GET', path)).text).not.toMatch(/hiring|stage|owner/i);
    expect(await socket.heard('changed')).toEqual([]);
  });
});

describe('chat alerts', () => {
  test('go to the owner, and to everyone when there is none', async () => {
    const { recruiter, colleague } = await team();
    const { seeker, scout, path } = await candidateOf(server, recruiter);
    await say(seeker, scout);
    expect(await chatAlerts(recruiter, colleague)).toEqual([1, 0]);
    await recruiter.put(`${path}/hiring`, { ownerId: null });
    await say(seeker, scout);
    expect(await chatAlerts(recruiter, colleague)).toEqual([1, 1]);
  });

  test.each([
    ['leaves', (colleague) => colleague.delete(`/company/members/${colleague.id}`)],
    ['asks for deletion', (colleague) => colleague.post('/me/deletion')],
  ])('a colleague who %s gives up their scouts and unread chats', async (_, depart) => {
    const { recruiter, colleague } = await team();
    const { seeker, scout, path } = await candidateOf(server, colleague);
    const undecided = await server.seeker();
    const open = await sendScout(colleague, undecided);
    await say(seeker, scout);
    expect(await chatAlerts(recruiter)).toEqual([0]);

    await depart(colleague);
    await undecided.post(`/scouts/${open.id}/accept`);
    expect((await recruiter.get('/scouts')).items.map(({ hiring }) => hiring.ownerId)).toEqual([null, null]);
    expect(await chatAlerts(recruiter)).toEqual([1]);
    expect((await recruiter.call('PUT', `${path}/hiring`, { ownerId: colleague.id })).status).toBe(400);
  });
});

describe('the company’s list', () => {
  test('filters by stage, owner and Mine', async () => {
    const { recruiter, colleague } = await team();
    const [mine, theirs] = [await candidateOf(server, recruiter), await candidateOf(server, colleague)];
    const open = await sendScout(recruiter, await server.seeker());
    await recruiter.put(`${theirs.path}/hiring`, { stage: 'offer' });
    expect(await listed(recruiter, { stage: 'offer' })).toEqual([theirs.scout.id]);
    expect(await listed(recruiter, 'stage=offer&stage=talking')).toEqual([theirs.scout.id, mine.scout.id]);
    expect(await listed(recruiter, { ownerId: recruiter.id })).toEqual([mine.scout.id]);
    expect(await listed(recruiter, { mine: true })).toEqual([open.id, mine.scout.id]);
    expect(await listed(recruiter, { mine: true, stage: 'offer' })).toEqual([]);
  });

  test('waits for a reply after an acceptance or a message, until the company writes or the thread closes', async () => {
    const recruiter = await server.recruiter();
    await sendScout(recruiter, await server.seeker());
    const { seeker, scout, path } = await candidateOf(server, recruiter);
    const waiting = () => listed(recruiter, { waiting: true });
    expect(await waiting()).toEqual([scout.id]);
    await say(recruiter, scout);
    expect(await waiting()).toEqual([]);
    await say(seeker, scout);
    expect(await waiting()).toEqual([scout.id]);
    await seeker.post(`${path}/end`, {});
    expect(await waiting()).toEqual([]);
  });

  test('finds a person by code, or by a name as typed while its reveal stands', async () => {
    const recruiter = await server.recruiter();
    const zoe = await candidateOf(server, recruiter, { fullName: 'Zoë O’Dwyer' });
    const hanako = await candidateOf(server, recruiter, { fullName: '佐藤 花子' });
    const unrevealed = await server.seeker({ fullName: 'Zoe Marsh' });
    const open = await sendScout(recruiter, unrevealed);
    const find = (q) => listed(recruiter, { q });

    for (const typed of ['zoe', ' odwyer　ＺＯＥ ']) expect(await find(typed)).toEqual([zoe.scout.id]);
    expect(await find('佐藤花子')).toEqual([hanako.scout.id]);
    expect(await find(unrevealed.publicCode.toLowerCase().slice(0, 6))).toEqual([open.id]);
    for (const typed of ['Marsh', '%', '_', "'"]) expect(await find(typed)).toEqual([]);

    await zoe.seeker.post(`${zoe.path}/end`, { hideName: true });
    expect([await find('zoe'), await find(zoe.seeker.publicCode)]).toEqual([[], [zoe.scout.id]]);
    await hanako.seeker.put(`/me/blocks/${recruiter.companyId}`);
    expect([await find('佐藤'), await find(hanako.seeker.publicCode)]).toEqual([[], []]);
  });
});
