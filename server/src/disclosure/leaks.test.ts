import { idParams } from '@job-scouting/contract/fields';
import { DAY } from '@job-scouting/contract/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { chatCalls } from '../chat/calls';
import { identities } from '../db/identity';
import { scouts } from '../db/scouts';
import { featureRoutes } from '../features';
import { emit, rooms } from '../platform/realtime/announcements';
import { found } from '../platform/errors';
import { route } from '../platform/http/routes';
import { addColleague } from '../testing/companies';
import { eventAt, publishEvent } from '../testing/events';
import { plainPicture } from '../testing/pictures';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { pathOf, validRequests } from '../testing/valid-requests';

const IDENTITY = { fullName: 'Zephyrine Quoddle', email: 'zq-planted@example.com', phone: '070-5252-7711' };
/** Any part of a secret counts, however it is cased or punctuated. */
const TRACES = { fullName: /zephyrine|quoddle/i, email: /zq.?planted/i, phone: /070\D{0,3}5252\D{0,3}7711/ };

const start = () => startTestServer({ environment: { RATE_LIMITS: 'off' } });

/** A seeker who has left every kind of trace with one company, and the people who might look for her. */
async function setScene(server) {
  const seeker = await server.seeker(IDENTITY);
  const [company, operator] = [await server.recruiter(), await server.operator()];
  const viewers = {
    otherCompany: await server.recruiter(),
    unverified: await server.recruiter({ verified: false }),
    otherSeeker: await server.seeker(),
    stranger: server.stranger,
    // Last, because its writes end the state that the others should meet.
    company,
  };
  const colleague = await addColleague(server, company);

  const { publicCode } = seeker;
  const picture = await plainPicture().jpeg().toBuffer();
  const signed = plainPicture().withExif({ IFD0: { Artist: IDENTITY.fullName } });
  await seeker.put('/me/photo', await signed.jpeg().toBuffer());
  const { logoUrl } = await company.put('/company/logo', picture);
  await company.put(`/favorites/${publicCode}`);

  const scout = await sendScout(company, seeker);
  const event = await publishEvent(company, eventAt(server.now(), DAY / 2));
  const booking = await seeker.post(`/events/${event.id}/book`);
  const qr = await operator.post('/operator/qr-codes', {
    source: 'Fair',
    url: 'https://example.com/',
    expiresAt: scout.expiresAt,
  });
  const notice = await seeker.post(`/qr/${qr.code}/redeem`);
  await seeker.post('/reports', { target: 'company', targetId: company.companyId, reason: 'Spam' });
  const [report] = (await operator.get('/operator/reports')).items;

  const sockets = {};
  for (const [name, client] of Object.entries({ ...viewers, colleague, seeker })) {
    if (client.token) sockets[name] = await openSocket(server.url, client);
    await sockets[name]?.call('conversation:join', { conversationId: scout.conversationId });
  }
  const { message } = await sockets.company.succeed('message:send', { ...scout, text: 'Are you free?' });

  const ids = {
    scouts: [scout.id],
    conversations: [scout.conversationId],
    companies: [company.companyId],
    blocks: [viewers.otherCompany.companyId],
    members: [seeker.id, colleague.id],
    deletions: [seeker.id],
    events: [event.id],
    bookings: [booking.id],
    inbox: [notice.id],
    reports: [report.id],
    logos: [logoUrl.split('/').at(-1)],
  };
  const fields = {
    publicCode: [publicCode],
    targetId: [publicCode, company.companyId, message.id],
    companyId: [company.companyId],
    code: [qr.code],
    redirectUri: [`${server.url}/app/signed-in`],
  };
  return { server, seeker, company, operator, viewers, sockets, scout, samples: { ids, fields, picture } };
}

const seekerPosts = (path) => (scene) => scene.seeker.post(path.replace(':id', scene.scout.id));
const [read, accept, decline] = ['read', 'accept', 'decline'].map((move) =>
  seekerPosts(`/scouts/:id/${move}`),
);
const requestDeletion = seekerPosts('/me/deletion');
const reply = ({ sockets, scout }) =>
  sockets.seeker.succeed('message:send', { ...scout, text: 'Tell me more' });
const hide = ({ seeker }) => seeker.put('/me/profile', { ...PROFILE, ...IDENTITY, visible: false });
const block = ({ seeker, company }) => seeker.put(`/me/blocks/${company.companyId}`);
const unblock = ({ seeker, company }) => seeker.delete(`/me/blocks/${company.companyId}`);
const withdraw = ({ company, scout }) => company.post(`/scouts/${scout.id}/withdraw`);
const purge = ({ operator, seeker }) => operator.post(`/operator/deletions/${seeker.id}/purge`);
const expire = ({ server }) => server.clock.advance(14 * DAY);

const STATES = {
  sent: [],
  read: [read, reply],
  accepted: [read, reply, accept],
  declined: [read, reply, decline],
  withdrawn: [read, reply, withdraw],
  expired: [read, reply, expire],
  hidden: [read, reply, hide],
  'hidden after declining': [read, reply, decline, hide],
  blocked: [read, reply, accept, block],
  unblocked: [read, reply, accept, block, unblock],
  deleted: [read, reply, accept, requestDeletion],
  purged: [read, reply, accept, requestDeletion, purge],
};

/** Writes that undo something wait for the others, and those that end the account's access go last. */
function turnOf(line) {
  if (line.startsWith('GET ')) return 'read';
  if (line.includes('/me/deletion')) return 'delete';
  if (line.includes('sign-out')) return 'leave';
  return /^DELETE |withdraw|decline|cancel|unverify|deactivate/.test(line) ? 'undo' : 'write';
}

/** These take a one-time code from a provider, so a made-up one is refused. */
const NEED_A_PROVIDER = [
  'GET /auth/{provider}/callback',
  'POST /auth/{provider}/callback',
  'POST /auth/social',
];

/** Everything that a client gets, headers included. */
async function fetchAs({ token }, url, request) {
  const { method, body } = request;
  const response = await fetch(url + pathOf(request), {
    method,
    redirect: 'manual',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  return { status: response.status, text: `${[...response.headers]} ${await response.text()}` };
}

/** Takes the scene to a state, then makes every call as everyone. Returns who got which secret, and how. */
async function searchForLeaks(server, steps) {
  const scene = await setScene(server);
  const { seeker, operator, viewers, sockets, scout, samples } = scene;
  const traces = Object.entries({ ...TRACES, userId: new RegExp(seeker.id) });
  const leaks = {};
  const reached = new Set(NEED_A_PROVIDER);
  function inspect(who, where, text) {
    for (const [secret] of traces.filter(([, trace]) => who !== 'seeker' && trace.test(text)))
      leaks[`${who} ${secret}`] = [...new Set(leaks[`${who} ${secret}`]).add(where)];
  }
  for (const [who, { raw }] of Object.entries(sockets).filter(([name]) => name !== 'seeker'))
    raw.onAny((event, payload) => inspect(`${who}'s socket`, event, JSON.stringify(payload)));

  const { paths } = await server.stranger.get('/openapi.json');
  async function callRoutes(who, client, turns, fields = {}) {
    const routes = validRequests(paths, { ...samples, fields: { ...samples.fields, ...fields } });
    for (const { line, requests } of turns.flatMap((turn) =>
      routes.filter((one) => turnOf(one.line) === turn),
    )) {
      for (const request of requests) {
        const { status, text } = await fetchAs(client, server.url, request);
        inspect(who, line, text);
        expect(status, `${line} as ${who}`).toBeLessThan(500);
        if (status < 400 || status === 409) reached.add(line);
        if (status === 401 || status === 403) break;
      }
    }
  }
  const asEveryViewer = async (turns) => {
    for (const [who, client] of Object.entries(viewers)) await callRoutes(who, client, turns);
  };

  for (const step of steps) await step(scene);
  await server.runJobs();
  await asEveryViewer(['read']);
  for (const [who, socket] of Object.entries(sockets).filter(([name]) => name in viewers)) {
    for (const { name } of chatCalls) {
      const answer = await socket.call(name, { conversationId: scout.conversationId, text: 'Hi' });
      expect(answer.code, name).not.toBe('VALIDATION');
      inspect(who, name, JSON.stringify(answer));
    }
  }
  await asEveryViewer(['write', 'undo']);
  await asEveryViewer(['read', 'delete', 'leave']);
  // Her own calls carry the secrets past the log, and set off events for whoever still listens.
  const own = Object.fromEntries(Object.entries(IDENTITY).map(([name, value]) => [name, [value]]));
  await callRoutes('seeker', seeker, ['read', 'write', 'undo', 'delete', 'leave'], own);
  await callRoutes('operator', operator, ['read', 'write', 'undo']);

  // An operator purges by user id, and sees it nowhere else.
  if (String(leaks['operator userId']) === 'GET /operator/deletions') delete leaks['operator userId'];

  for (const socket of Object.values(sockets)) socket.close();
  for (const line of server.log.splice(0)) inspect('log', JSON.parse(line).msg, line);
  const unreached = validRequests(paths, samples).filter(({ line }) => !reached.has(line));
  return { leaks, unreached: unreached.map(({ line }) => line) };
}

const ON_CARDS = expect.arrayContaining(['GET /seekers/{publicCode}', 'GET /scouts/{id}']);
const REVEALED = { 'company fullName': ON_CARDS, 'company email': ON_CARDS, 'company phone': ON_CARDS };

let server;
beforeAll(async () => void (server = await start()));
afterAll(() => server.close());

// Both databases run the same statements, so PostgreSQL repeats only the states that differ most.
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const states = onPostgres ? ['read', 'accepted', 'blocked', 'purged'] : Object.keys(STATES);

test.each(states)('%s: only an accepted company gets the identity', async (state) => {
  const { leaks, unreached } = await searchForLeaks(server, STATES[state]);
  expect(leaks).toEqual(state === 'accepted' ? REVEALED : {});
  if (state === 'read') expect(unreached, 'Give these a valid value or a real id in setScene').toEqual([]);
});

test('a new route that leaks by reply, header, socket and log is caught with no change to the search', async () => {
  const interview = z.object({
    startsAt: z.iso.datetime(),
    by: z.enum(['phone', 'video']),
    rooms: z.array(z.int()),
  });
  const leaky = route(
    'POST /scouts/:id/interviews',
    {
      summary: 'Leak',
      access: 'recruiter',
      params: idParams,
      body: interview,
      reply: z.object({ title: z.string() }),
    },
    async ({ context, actor, params, body, response }) => {
      const [row] = await context.db
        .select()
        .from(scouts)
        .innerJoin(identities, eq(identities.userId, scouts.seekerId))
        .where(eq(scouts.id, params.id));
      const { fullName, email, phone, userId } = found(
        row?.scouts.companyId === actor.companyId ? row : null,
      ).identities;
      response.header('content-disposition', `attachment; filename=${userId}.ics`);
      context.log.info({ email }, 'invited');
      context.announce(emit([rooms.user(actor.userId)], 'inbox:new', { title: phone.replaceAll('-', '') }));
      return { title: body.by === 'video' ? `Interview with ${fullName.split(' ')[1].toUpperCase()}` : '' };
    },
  );
  featureRoutes.push(leaky);
  const leakyServer = await start().finally(() => featureRoutes.pop());
  onTestFinished(leakyServer.close);

  expect((await searchForLeaks(leakyServer, STATES.read)).leaks).toEqual({
    'company fullName': ['POST /scouts/{id}/interviews'],
    'company userId': ['POST /scouts/{id}/interviews'],
    "company's socket phone": ['inbox:new'],
    'log email': ['invited'],
  });
});
