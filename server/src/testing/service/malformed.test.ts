import { HOUR, shift } from '@job-scouting/contract/time';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { chatCalls } from '../../chat/calls';
import { scouts } from '../../db/scouts';
import { agreeOnInterview, candidateOf, proposalAt } from '../hiring';
import { sendScout } from '../scouts';
import { startTestServer } from '../server';
import { openSocket } from '../socket';
import { pathOf, validRequests } from '../valid-requests';
import { conversationAt } from './scenes';

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const BAD_VALUES = [
  ...['', ' ', 'a\0b', 'a\ud800', '\u200b', `'"\\%_{},$1`, '__proto__', 'constructor'],
  // Short as people count, and long in bytes: too long for an index entry, even compressed.
  Array.from({ length: 40 }, (_, index) => String.fromCodePoint(0x4e00 + index * 331) + '\ufdfa').join(''),
  `e${'\u0301'.repeat(600)}`,
  'x'.repeat(5000),
  ...[null, undefined, true, {}, [], [null], { toString: 1 }, nested(1000)],
  ...[-1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, '9'.repeat(15)],
  ...['0000-01-01T00:00:00Z', '1970-01-01T00:00:00+23:59', '2999-12-31T23:59:59.9999999-23:59'],
  ...['9999-12-31T23:59:59Z', '2027-02-30', '00000000-0000-0000-0000-000000000000'],
  ...fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()), { seed: 8, numRuns: 4 }),
];
const BAD_ESCAPES = ['%', '%ff', '%ED%A0%80'];

/** Copies of a value, each with one part replaced: the whole, a field or an item, at any depth. */
function withOnePart(value, replacement, place = '') {
  const isTree = typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
  const deeper = Object.entries(isTree ? value : {}).flatMap(([key, part]) =>
    withOnePart(part, replacement, `${place}.${key}`).map(([where, copy]) => [
      where,
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: copy }),
    ]),
  );
  return [[place, replacement], ...deeper];
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const escaped = (value) => encodeURIComponent(asText(value).toWellFormed());
const brief = (value) => JSON.stringify(value)?.slice(0, 40);

/** Every way to spoil one part of a route's valid requests. Of requests alike, the first stands for all. */
function spoil(requests) {
  const cases = new Map();
  const add = (name, path, body) => cases.has(name) || cases.set(name, { name, path, body });
  for (const request of requests) {
    for (const part of ['params', 'query']) {
      for (const key of Object.keys(request[part])) {
        const marked = pathOf({ ...request, [part]: { ...request[part], [key]: 'SPOILED' } });
        for (const text of [...BAD_VALUES.map(escaped), ...BAD_ESCAPES, `1&${key}=2`]) {
          add(
            `${key}=${brief(text)}`,
            marked.replace('SPOILED', () => text),
            request.body,
          );
        }
      }
    }
    for (const bad of request.body === undefined ? [] : BAD_VALUES) {
      for (const [place, body] of withOnePart(request.body, bad)) {
        add(`${request.body.target ?? ''} body${place}=${brief(bad)}`, pathOf(request), body);
      }
    }
  }
  return [...cases.values()];
}

let server, callers, routes, chat;

beforeAll(async () => {
  server = await startTestServer({ sampleData: true, environment: { RATE_LIMITS: 'off' } });
  const [seeker, recruiter] = [
    await server.account('sample-seeker-1'),
    await server.account('sample-recruiter-1'),
  ];
  callers = {
    seeker,
    recruiter,
    party: recruiter,
    operator: await server.operator(),
    public: server.stranger,
  };
  chat = await conversationAt(server);
  for (const leaver of [await server.seeker(), await server.seeker()]) await leaver.post('/me/deletion');
  // A company of its own for the operator's calls, which would take the caller's verification away.
  const other = await server.recruiter();
  const scout = await recruiter.get((await candidateOf(server, recruiter)).path);
  const [interviewee, refuser] = [await candidateOf(server, recruiter), await server.seeker()];
  const interview = await agreeOnInterview(recruiter, interviewee, proposalAt(server.now()).slots[0]);
  callers['POST /interviews/{id}/choose'] = interviewee.seeker;
  callers['POST /scouts/{id}/decline'] = refuser;
  const firstOf = async (caller, list) => [(await caller.get(list)).items[0].id];
  const events = (await recruiter.get('/company/events')).items.filter(
    ({ status }) => status === 'published',
  );
  const samples = {
    ids: {
      scouts: [scout.id],
      conversations: [scout.conversationId],
      companies: [other.companyId],
      events: [events[0].id],
      interviews: [interview.id],
      positions: await firstOf(recruiter, '/company/positions'),
      notes: [(await recruiter.post(`/seekers/${scout.seeker.publicCode}/notes`, { text: 'Keen' })).id],
      reports: await firstOf(callers.operator, '/operator/reports'),
    },
    fields: {
      publicCode: [(await server.seeker()).publicCode],
      targetId: [scout.company.id, scout.seeker.publicCode],
      companyId: [scout.company.id],
      capacity: [500],
      currency: ['JPY'],
      ownerId: [(await recruiter.get('/me')).id],
      slots: [interview.startsAt],
      startsAt: [interview.startsAt],
      endsAt: [shift(interview.startsAt, HOUR)],
      clientId: [],
      redirectUri: [`${server.url}/app/signed-in`],
    },
    picture: Buffer.from('A picture cannot be spoiled in part'),
  };
  const { paths } = await server.stranger.get('/openapi.json');
  // Ending the shared scout would leave the calls after it nothing to work on.
  const ownScouts = {
    '/scouts/{id}/decline': await sendScout(recruiter, refuser),
    '/scouts/{id}/end': (await candidateOf(server, recruiter)).scout,
  };
  routes = Object.entries(paths).flatMap(([path, operations]) => {
    const ids = { ...samples.ids, scouts: [(ownScouts[path] ?? scout).id] };
    return validRequests({ [path]: operations }, { ...samples, ids });
  });
});
afterAll(() => server.close());

/** After a success these would refuse the next case early, so they are put back as they were. */
const RESETS = {
  'POST /scouts': ({ id }) => server.db.delete(scouts).where(eq(scouts.id, id)),
  'POST /me/role': async () => (callers['POST /me/role'] = await server.account()),
  'PUT /company': ({ id }) => callers.operator.post(`/operator/companies/${id}/verify`, { namesake: true }),
  'POST /auth/sign-out': async () => (callers['POST /auth/sign-out'] = await server.account()),
};
/** They need a secret or a picture that only a real sign-in or upload has. */
const NEVER_VALID_HERE = /\/callback$|\/auth\/social$|\/photo$|\/logo$/;

function callerOf(line, { access }) {
  return callers[line] ?? callers[access] ?? callers.seeker;
}

test('no route fails on a valid request with one part spoiled', { timeout: 600_000 }, async () => {
  await RESETS['POST /me/role']();
  await RESETS['POST /auth/sign-out']();
  const faults = [];
  let sent = 0;
  for (const { line, requests } of routes) {
    const [{ method }] = requests;
    const takesValues = requests.some(({ query, body }) => body || Object.keys(query).length > 0);
    async function send({ name, path, body }) {
      const reply = await callerOf(line, requests[0]).call(method, path, body);
      sent++;
      if (reply.status >= 500) faults.push(`${line} ${name}: ${reply.status}`);
      if (reply.status < 300) await RESETS[line]?.(reply.body);
      return reply.status;
    }
    if (takesValues && !NEVER_VALID_HERE.test(line)) {
      const statuses = [];
      for (const valid of requests)
        statuses.push(await send({ ...valid, name: 'unspoiled', path: pathOf(valid) }));
      if (!statuses.some((status) => status < 400)) faults.push(`${line} is never valid: ${statuses}`);
    }
    for (const spoiled of spoil(requests)) await send(spoiled);
  }
  expect(faults).toEqual([]);
  expect(sent).toBeGreaterThan(4000);
});

test('no list fails on a cursor with one part spoiled', async () => {
  const { paths } = await server.stranger.get('/openapi.json');
  const faults = [];
  const shapes = new Set();
  for (const { line, requests } of routes) {
    const [request] = requests;
    const parameters = request.method === 'GET' && paths[request.pattern].get.parameters;
    if (!parameters?.some?.(({ name }) => name === 'cursor')) continue;
    const list = (query) => callerOf(line, request).call('GET', pathOf({ ...request, query }));
    const { nextCursor } = (await list({ limit: 1 })).body;
    const key = nextCursor ? JSON.parse(Buffer.from(nextCursor, 'base64url').toString()) : 0;
    shapes.add(
      [key]
        .flat()
        .map((part) => typeof part)
        .join(),
    );
    for (const bad of BAD_VALUES) {
      for (const [place, spoiled] of withOnePart(key, bad)) {
        const { status } = await list({
          cursor: Buffer.from(JSON.stringify(spoiled) ?? '{').toString('base64url'),
        });
        if (status >= 500) faults.push(`${line} cursor${place}=${brief(bad)}: ${status}`);
      }
    }
  }
  expect(faults).toEqual([]);
  expect(shapes.size, 'real cursors of several kinds were spoiled').toBeGreaterThan(2);
});

test('bytes that are not JSON, and odd headers, are refused', async () => {
  const authorization = `Bearer ${callers.seeker.token}`;
  const bodies = ['{', '{"__proto__":{"a":1}}', '{"scouts":1e999}', Buffer.from([0xff, 0xfe, 0]), '\0'];
  for (const type of ['application/json', 'text/plain', 'application/x-www-form-urlencoded', 'a/b', ';']) {
    for (const body of bodies) {
      const headers = { authorization, 'content-type': type };
      const reply = await fetch(`${server.url}/me/profile`, { method: 'PUT', headers, body });
      expect([reply.status, (await reply.json()).code], `${type} ${body}`).toEqual([400, 'VALIDATION']);
    }
  }
  for (const odd of ['Bearer', 'Bearer a b', 'Basic \xff', `Bearer ${'x'.repeat(8000)}`]) {
    expect((await fetch(`${server.url}/me`, { headers: { authorization: odd } })).status).toBe(401);
  }
});

test('no socket event fails, or ends the connection, with one part spoiled', async () => {
  const socket = await openSocket(server.url, chat.seeker);
  const valid = { conversationId: chat.conversationId, text: 'Hello', clientId: 'first', seq: 1 };
  const codes = new Set();
  for (const { name } of chatCalls) {
    await socket.succeed(name, valid);
    for (const [index, bad] of [...BAD_VALUES, Buffer.from('bytes')].entries()) {
      for (const [, payload] of withOnePart({ ...valid, clientId: `try ${index}` }, bad)) {
        codes.add((await socket.call(name, payload)).code);
      }
    }
  }
  for (const name of ['error', 'news', '__proto__', '', 7]) codes.add((await socket.call(name, valid)).code);
  expect([...codes].sort()).toEqual(['NOT_FOUND', 'VALIDATION', undefined]);
});

test('a handshake with a spoiled token is refused as signed out', async () => {
  for (const token of BAD_VALUES) {
    await expect(openSocket(server.url, { token })).rejects.toThrow('UNAUTHENTICATED');
  }
});
