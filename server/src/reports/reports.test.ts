import { randomUUID } from 'node:crypto';
import { HOUR } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server, operator;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.operator();
});
afterAll(() => server.close());

const listed = async (query = '') => (await operator.get(`/operator/reports?${query}`)).items;
const report = async (account, target, targetId, reason = 'Rude') =>
  (await account.call('POST', '/reports', { target, targetId, reason })).status;

async function conversation() {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter({ name: 'Kumo Works' })];
  const { id, conversationId } = await sendScout(recruiter, seeker, { message: 'A private offer' });
  await seeker.post(`/scouts/${id}/accept`);
  async function say(account, text) {
    const socket = await openSocket(server.url, account);
    return (await socket.succeed('message:send', { conversationId, text })).message;
  }
  return { seeker, recruiter, say };
}

test('an operator sees the reported item, and no other message or identity', async () => {
  const { seeker, recruiter, say } = await conversation();
  const company = { name: 'Kumo Works', industry: 'software', area: 'tokyo', description: 'We pay in gold' };
  await recruiter.put('/company', company);
  await say(seeker, 'A private question');
  const demand = await say(recruiter, 'Send us a fee');
  const insult = await say(seeker, 'You crook');
  await say(recruiter, 'A private answer');
  const inboxes = () => Promise.all([seeker.get('/inbox'), recruiter.get('/inbox')]);

  await report(seeker, 'message', demand.id, 'Asks for money');
  await report(recruiter, 'message', insult.id);
  await report(seeker, 'company', recruiter.companyId);
  await report(recruiter, 'seeker', ` ${seeker.publicCode.toLowerCase()} `);

  const items = await listed();
  expect(items).toMatchObject([
    { target: 'seeker', subject: seeker.publicCode, content: PROFILE.intro, reporterRole: 'recruiter' },
    { target: 'company', subject: 'Kumo Works', content: 'We pay in gold', reporterRole: 'seeker' },
    { target: 'message', subject: seeker.publicCode, content: 'You crook' },
    { target: 'message', subject: 'Kumo Works', content: 'Send us a fee', reason: 'Asks for money' },
  ]);
  for (const secret of ['private', PROFILE.fullName, PROFILE.email, seeker.id])
    expect(JSON.stringify(items)).not.toContain(secret);
  expect(JSON.stringify(await inboxes())).not.toMatch(/report/i);
  expect((await operator.call('GET', `/conversations/${demand.conversationId}/messages`)).status).toBe(403);
});

test('what a person cannot see cannot be reported, and answers as if it did not exist', async () => {
  const { seeker, recruiter, say } = await conversation();
  const message = await say(recruiter, 'Hello');
  const [hidden, outsider] = [await server.seeker({ visible: false }), await server.recruiter()];
  const before = await listed();

  expect([
    await report(outsider, 'message', message.id),
    await report(hidden, 'message', message.id),
    await report(outsider, 'seeker', hidden.publicCode),
    await report(hidden, 'seeker', seeker.publicCode),
    await report(seeker, 'company', randomUUID()),
    await report(seeker, 'message', 'not an id'),
  ]).toEqual([404, 404, 404, 404, 404, 404]);
  expect(await report(seeker, 'message', message.id, ' ')).toBe(400);
  expect(await listed()).toEqual(before);
});

test('after a block a seeker can still report a message, and the company cannot find the seeker', async () => {
  const { seeker, recruiter, say } = await conversation();
  const message = await say(recruiter, 'Answer me');
  await seeker.put(`/me/blocks/${recruiter.companyId}`);
  expect(await report(seeker, 'message', message.id)).toBe(204);
  expect(await report(recruiter, 'seeker', seeker.publicCode)).toBe(404);
});

test('a resolved report moves to the resolved list, and keeps its first time', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  await report(seeker, 'company', recruiter.companyId);
  const [{ id }] = await listed('resolved=false');
  const resolve = `/operator/reports/${id}/resolve`;
  expect((await recruiter.call('POST', resolve)).status).toBe(403);
  expect((await recruiter.call('GET', '/operator/reports')).status).toBe(403);

  await operator.post(resolve);
  const resolved = await listed('resolved=true');
  expect(resolved).toMatchObject([{ id, resolvedAt: expect.any(String) }]);
  expect((await listed('resolved=false')).map((item) => item.id)).not.toContain(id);
  server.clock.advance(HOUR);
  await operator.post(resolve);
  expect(await listed('resolved=true')).toEqual(resolved);
  expect((await operator.call('POST', `/operator/reports/${randomUUID()}/resolve`)).status).toBe(404);
});
