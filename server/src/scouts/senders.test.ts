import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signatures } from '../db/signatures';
import { addColleague } from '../testing/companies';
import { OFFER, sendScout, TERMS } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const SIGNATURE = { name: 'Aoi', title: 'Head of platform' };
const SIGN_IN_NAME = 'Aoi Kurosawa';

/** A scout and a message, both signed by a colleague, with the seeker in the thread. */
async function signedChat() {
  const [seeker, founder] = [await server.seeker(), await server.recruiter()];
  const writer = await addColleague(server, founder, SIGN_IN_NAME);
  await writer.put('/me/signature', SIGNATURE);
  const { id, conversationId } = await sendScout(writer, seeker);
  const [seekerSocket, founderSocket, writerSocket] = await Promise.all(
    [seeker, founder, writer].map((client) => openSocket(server.url, client)),
  );
  for (const socket of [seekerSocket, founderSocket])
    await socket.succeed('conversation:join', { conversationId });
  const write = () => writerSocket.succeed('message:send', { conversationId, text: 'Hello' });
  await write();
  const history = `/conversations/${conversationId}/messages`;
  const senders = async () =>
    [await seeker.get(`/scouts/${id}`), ...(await seeker.get(history)).items].map(({ sender }) => sender);
  return { seeker, founder, writer, seekerSocket, founderSocket, history, write, senders };
}

test('a scout carries its terms as they were typed, and without any has nulls', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  const send = (terms) =>
    recruiter.call('POST', '/scouts', { ...OFFER, publicCode: seeker.publicCode, terms });
  expect((await send({ payMin: 100, payPeriod: 'hour' })).body).toMatchObject({
    code: 'VALIDATION',
    fields: { 'terms.currency': 'Pay needs a currency' },
  });
  await send({ ...TERMS, payMin: '６，０００，０００', currency: 'jpy' });
  expect((await seeker.get('/scouts')).items.map(({ terms }) => terms)).toEqual([TERMS]);
  expect(await sendScout(recruiter, await server.seeker())).toMatchObject({
    terms: null,
    sender: null,
    declineReason: null,
  });
});

test('sending again with the same clientId gives the same scout, and spends no more of the quota', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  const copies = await Promise.all([1, 2, 3].map(() => sendScout(recruiter, seeker, { clientId: 'once' })));
  expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
  expect((await recruiter.get('/company/scout-quota')).left).toBe(49);
});

test('colleagues see who wrote by name, and the seeker by signature alone', async () => {
  const { seeker, founder, writer, seekerSocket, founderSocket, history } = await signedChat();
  const author = { id: writer.id, name: SIGN_IN_NAME };
  expect((await founder.get(history)).items).toMatchObject([{ author }]);
  expect(await founderSocket.heard('message:new')).toMatchObject([{ author }]);
  expect((await founder.get('/scouts')).items).toMatchObject([{ author, lastMessage: { author } }]);

  const received = [
    (await seeker.get('/scouts')).items,
    (await seeker.get(history)).items,
    await seekerSocket.heard('message:new'),
  ];
  expect(received).toMatchObject(Array(3).fill([{ sender: SIGNATURE }]));
  expect(JSON.stringify(received)).not.toMatch(new RegExp(`Kurosawa|${writer.id}|author`));
});

test('what was sent keeps its signature through a change, and loses it with the purge', async () => {
  const { writer, write, senders } = await signedChat();
  for (const title of ['Never used', 'CTO']) await writer.put('/me/signature', { title });
  await write();
  expect(await writer.put('/me/signature', { name: '', title: '' })).toEqual({ name: '', title: '' });
  await write();
  expect(await senders()).toEqual([SIGNATURE, SIGNATURE, { name: 'Aoi', title: 'CTO' }, null]);
  expect(await server.db.$count(signatures, eq(signatures.userId, writer.id))).toBe(2);

  await writer.post('/me/deletion');
  await (await server.operator()).post(`/operator/deletions/${writer.id}/purge`);
  expect(await senders()).toEqual([null, null, null, null]);
});

test('a recruiter who moves to another company starts there unsigned', async () => {
  const { founder, writer, senders } = await signedChat();
  await founder.delete(`/company/members/${writer.id}`);
  const returning = await server.account(writer.loginHint);
  await returning.post('/me/role', {
    role: 'recruiter',
    company: { name: 'Next Job', industry: 'software', area: 'tokyo' },
  });
  expect(await returning.get('/me/signature')).toEqual({ name: '', title: '' });
  expect(await senders()).toEqual([SIGNATURE, SIGNATURE]);
});
