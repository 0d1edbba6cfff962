import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@job-scouting/contract/limits';
import { MINUTE } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PROFILE, startTestServer } from '../server';
import { openSocket } from '../socket';
import { conversationAt } from './scenes';

let server, seeker, company, conversationId;
beforeAll(async () => {
  server = await startTestServer();
  ({ seeker, company, conversationId } = await conversationAt(server));
  server.clock.stop();
});
afterAll(() => server.close());

const many = (length, item) => Array.from({ length }, (_, index) => item(index));
const refusal = (status, limit) => ({ status, body: { message: expect.stringContaining(limit) } });

/** Starts a PUT and never ends it, so an answer shows that the server did not wait for the rest. */
async function answerToUnfinished(path, headers, firstBytes) {
  const put = request(server.url + path, {
    method: 'PUT',
    headers: { authorization: `Bearer ${seeker.token}`, 'content-type': 'application/json', ...headers },
  });
  put.write(firstBytes);
  const [response] = await once(put, 'response');
  put.on('error', () => undefined);
  return { status: response.statusCode, body: await json(response).finally(() => put.destroy()) };
}

test('an oversized body is refused before it has arrived', async () => {
  const announced = (path, bytes) => answerToUnfinished(path, { 'content-length': bytes }, '{');
  expect(await announced('/me/profile', LIMITS.bodyBytes + 1)).toMatchObject(refusal(413, '512 KB'));
  expect(await announced('/me/photo', LIMITS.imageBytes + 1)).toMatchObject(refusal(413, '15 MB'));
  const streamed = await answerToUnfinished('/me/profile', {}, ' '.repeat(LIMITS.bodyBytes + 1));
  expect(streamed).toMatchObject(refusal(413, '512 KB'));
});

test('a long list is refused by its own limit, and a huge one before its items are checked', async () => {
  const save = (skills) => seeker.call('PUT', '/me/profile', { ...PROFILE, skills });
  expect(await save(many(31, String))).toMatchObject(refusal(400, 'skills: Add at most 30'));
  expect(await save(many(200_000, () => 0))).toMatchObject(
    refusal(400, 'skills: A list holds at most 1,000'),
  );
  const search = (query) => company.call('GET', `/seekers?${query}`);
  expect(await search(many(51, (n) => `skill=${n}`).join('&'))).toMatchObject(refusal(400, 'at most 50'));
  expect(await search('limit=51')).toMatchObject(refusal(400, 'from 1 to 50'));
});

test('an address too long to read is refused by name', async () => {
  const skills = many(50, (n) => `skill=${'簿'.repeat(38)}${n}`).join('&');
  expect(await company.call('GET', `/seekers?${skills}`)).toMatchObject(refusal(400, 'limit of 16 KB'));
});

test('a cursor that the list did not give is refused by name', async () => {
  const farOff = Buffer.from(JSON.stringify(['3000-01-01T00:00:00.000Z', seeker.id])).toString('base64url');
  for (const list of ['/events', '/me/bookings', '/inbox', '/scouts'])
    expect(await seeker.call('GET', `${list}?cursor=${farOff}`)).toMatchObject(refusal(400, 'not a cursor'));
});

test('deep nesting is refused, in a body and in a socket event', async () => {
  const brackets = (depth) => '['.repeat(depth) + ']'.repeat(depth);
  const reply = await seeker.call('PUT', '/me/notifications', Buffer.from(`{"a":${brackets(200_000)}}`));
  expect(reply).toMatchObject(refusal(400, 'at most 10 levels'));
  const socket = await openSocket(server.url, seeker);
  const answer = await socket.call('conversation:join', { conversationId, a: JSON.parse(brackets(11)) });
  expect(answer).toMatchObject({ code: 'VALIDATION', message: expect.stringContaining('at most 10 levels') });
});

async function untilRefused(call, isRefusal) {
  for (let allowed = 0; ;) {
    const answers = await Promise.all(many(50, call));
    allowed += answers.filter((answer) => !isRefusal(answer)).length;
    if (answers.some(isRefusal)) return { allowed, answer: answers.find(isRefusal) };
  }
}

test('requests count by account, whatever the token or address, and are allowed again later', async () => {
  const busy = await server.account('busy');
  const { allowed, answer } = await untilRefused(
    () => busy.call('GET', '/me'),
    ({ status }) => status !== 200,
  );
  expect(allowed).toBe(1200);
  expect(answer).toMatchObject(refusal(429, '1,200 requests a minute'));

  const { token } = await server.account('busy');
  const secondDevice = await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${token}` } });
  expect(secondDevice.status).toBe(429);
  expect(Number(secondDevice.headers.get('retry-after'))).toBeGreaterThan(0);
  await seeker.get('/me');
  server.clock.advance(MINUTE);
  await busy.get('/me');
});

test('requests with no token count by address, which holds back no other call', async () => {
  const { allowed, answer } = await untilRefused(
    () => server.stranger.call('GET', '/about'),
    ({ status }) => status !== 200,
  );
  expect(allowed).toBeGreaterThanOrEqual(5900);
  expect(answer).toMatchObject(refusal(429, '6,000 requests a minute'));
  await seeker.get('/me');
  await server.stranger.get('/health');
  await server.account();
  expect((await server.stranger.call('GET', `/logos/${crypto.randomUUID()}`)).status).toBe(404);
  server.clock.advance(MINUTE);
});

test('socket events have a rate and a queue, and a refusal leaves the connection up', async () => {
  const socket = await openSocket(server.url, company);
  const leave = () => socket.call('conversation:leave', { conversationId });
  const { allowed, answer } = await untilRefused(leave, ({ ok }) => !ok);
  expect(allowed).toBe(1200);
  expect(answer).toMatchObject({
    code: 'RATE_LIMITED',
    message: expect.stringContaining('1,200 chat events'),
  });

  server.clock.advance(MINUTE);
  const flood = await Promise.all(many(2000, leave));
  expect(flood.map(({ message }) => message)).toContainEqual(expect.stringContaining('At most 500 events'));
  server.clock.advance(MINUTE);
  expect(await leave()).toEqual({ ok: true });
});
