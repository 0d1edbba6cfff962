import { DAY } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientFor, fetchSignInCode } from '../testing/client';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server, operator;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.operator();
});
afterAll(() => server.close());

const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
const FAIR = { source: 'Spring fair', url: 'https://fair.example/guide', expiresAt: inDays(30) };
const create = (changes = {}) => operator.post('/operator/qr-codes', { ...FAIR, ...changes });
const linksOf = async (account) =>
  (await account.get('/inbox')).items.filter(({ kind }) => kind === 'qrLink');

async function signUpsOf({ code }) {
  return (await operator.get('/operator/qr-codes')).items.find((item) => item.code === code).signUps;
}

async function signInWith(qrCode, name) {
  const grant = await fetchSignInCode(server.url, name);
  const reply = await server.stranger.post('/auth/social', { ...grant, qrCode });
  return { ...clientFor(server.url, reply.token), ...reply };
}

test('a visitor learns a valid code’s source and not its link, however the code is typed', async () => {
  const { code, link } = await create();
  expect(link).toBe(`${server.url}/app/qr/${code}?openExternalBrowser=1`);
  const wide = code.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  for (const typed of [code, ` ${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase(), wide]) {
    expect(await server.stranger.get(`/qr/${encodeURIComponent(typed)}`)).toEqual({
      code,
      source: FAIR.source,
    });
  }
});

test('a sign-up is counted for its code and gets the link, and a registered user only gets the link', async () => {
  const [fair, poster] = [await create(), await create({ url: 'https://poster.example/' })];
  const newcomer = await signInWith(fair.code, 'from-the-fair');
  expect(newcomer.qrRefused).toBe(false);
  await newcomer.post('/me/role', { role: 'seeker' });
  expect(await linksOf(newcomer)).toMatchObject([{ url: FAIR.url, title: 'Your link from Spring fair' }]);

  await signInWith(fair.code, 'from-the-fair');
  await signInWith(poster.code, 'from-the-fair');
  const recruiter = await server.recruiter();
  await recruiter.post(`/qr/${fair.code}/redeem`);

  expect((await linksOf(newcomer)).map(({ url }) => url)).toEqual([poster.url, FAIR.url]);
  expect(await linksOf(recruiter)).toHaveLength(1);
  expect([await signUpsOf(fair), await signUpsOf(poster)]).toEqual([1, 0]);
  expect((await operator.post(`/operator/qr-codes/${fair.code}/deactivate`)).signUps).toBe(1);
});

test('repeated and simultaneous scans leave one message, pushed once', async () => {
  const { code } = await create();
  const seeker = await server.seeker();
  const socket = await openSocket(server.url, seeker);
  const redeem = () => seeker.post(`/qr/${code}/redeem`);
  const replies = [...(await Promise.all(Array.from({ length: 12 }, redeem))), await redeem()];

  const [message, ...others] = await linksOf(seeker);
  expect(others).toEqual([]);
  expect(new Set(replies.map(({ id }) => id))).toEqual(new Set([message.id]));
  expect(await socket.heard('inbox:new')).toHaveLength(1);
});

test('signing up on several devices at once makes one sign-up and one message', async () => {
  const fair = await create();
  const devices = await Promise.all(Array.from({ length: 4 }, () => signInWith(fair.code, 'hurried')));
  expect(await linksOf(devices[0])).toHaveLength(1);
  expect(await signUpsOf(fair)).toBe(1);
});

test('an unknown, a deactivated and an expired code are refused alike, and do not stop a sign-in', async () => {
  const [deactivated, expired] = [await create(), await create({ expiresAt: inDays(1) })];
  await operator.post(`/operator/qr-codes/${deactivated.code}/deactivate`);
  await server.stranger.get(`/qr/${expired.code}`);
  server.clock.advance(DAY);

  const refused = { status: 409, body: { code: 'QR_INVALID', message: 'This code is no longer valid' } };
  for (const code of ['UNKNOWN', deactivated.code, expired.code]) {
    expect(await server.stranger.call('GET', `/qr/${code}`)).toMatchObject(refused);
    const latecomer = await signInWith(code, `late-${code.toLowerCase()}`);
    expect(latecomer.qrRefused).toBe(true);
    expect(await latecomer.call('POST', `/qr/${code}/redeem`)).toMatchObject(refused);
    expect(await linksOf(latecomer)).toEqual([]);
  }
  expect([await signUpsOf(deactivated), await signUpsOf(expired)]).toEqual([0, 0]);
});

test.each([
  ['source', ' '],
  ['url', 'http://fair.example'],
  ['url', 'javascript:alert(1)'],
  ['expiresAt', inDays(-1)],
])('a code with a bad %s is refused by field', async (field, value) => {
  const { body } = await operator.call('POST', '/operator/qr-codes', { ...FAIR, [field]: value });
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('only operators list, create and deactivate codes', async () => {
  const { code } = await create();
  const recruiter = await server.recruiter();
  const replies = await Promise.all([
    recruiter.call('GET', '/operator/qr-codes'),
    recruiter.call('POST', '/operator/qr-codes', FAIR),
    recruiter.call('POST', `/operator/qr-codes/${code}/deactivate`),
    operator.call('POST', '/operator/qr-codes/UNKNOWN/deactivate'),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 404]);
});
