import { ENDPOINTS } from '@job-scouting/contract/endpoints';
import { idParams } from '@job-scouting/contract/fields';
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
import { everyRoute } from '../testing/disclosure/every-route';
import { IDENTITY, setScene, STEPS, TRACES } from '../testing/disclosure/scene';
import { startTestServer } from '../testing/server';

const start = () => startTestServer({ environment: { RATE_LIMITS: 'off' } });

const STATES = {
  sent: '',
  read: 'read reply',
  accepted: 'read reply accept assess',
  declined: 'read reply decline',
  withdrawn: 'read reply withdraw',
  expired: 'read reply expire',
  'hidden after declining': 'read reply decline hide',
  'name taken back': 'read reply accept assess takeNameBack',
  'company suspended': 'read reply accept assess suspend',
  'company restored': 'read reply accept assess suspend restore',
  blocked: 'read reply accept assess block',
  unblocked: 'read reply accept assess block unblock',
  deleted: 'read reply accept assess requestDeletion',
  purged: 'read reply accept assess requestDeletion purge',
};

async function take(scene, steps) {
  for (const step of steps.match(/\w+/g) ?? []) await STEPS[step](scene);
}

/** These take a one-time code from a provider, so a made-up one is refused. */
const NEED_A_PROVIDER = [
  'GET /auth/{provider}/callback',
  'POST /auth/{provider}/callback',
  'POST /auth/social',
];

/** The states that differ most for someone outside the scout. In the others, only its two sides make the calls. */
const WITH_OUTSIDERS = ['read', 'accepted', 'blocked', 'purged'];
const OUTSIDERS = ['otherCompany', 'employer', 'unverified', 'otherSeeker', 'stranger'];

/** Takes the scene to a state, then makes every call. Returns who got which secret, and how. */
async function searchForLeaks(server, state, outsiders = WITH_OUTSIDERS.includes(state) ? OUTSIDERS : []) {
  const scene = await setScene(server);
  const { viewers, sockets, seeker, colleague, scout, samples } = scene;
  const traces = Object.entries({
    ...TRACES,
    userId: { trace: new RegExp(seeker.id), knownTo: ['seeker'] },
    ownerId: { trace: new RegExp(colleague.id), knownTo: ['company', 'colleague', 'operator'] },
  });
  const leaks = {};
  function inspect(who, where, text) {
    for (const [secret, { trace, knownTo }] of traces) {
      if (!knownTo.includes(who) && trace.test(text))
        leaks[`${who} ${secret}`] = [...new Set(leaks[`${who} ${secret}`]).add(where)];
    }
  }
  for (const [who, { raw }] of Object.entries(sockets))
    raw.onAny((event, payload) => inspect(who, event, JSON.stringify(payload)));
  await take(scene, STATES[state]);
  await server.runJobs();

  const routes = everyRoute(server.url, (await server.stranger.get('/openapi.json')).paths, samples, {
    refusals: state === 'accepted',
  });
  const reached = new Set(NEED_A_PROVIDER);
  async function callAs(names, turns) {
    for (const who of names) {
      const [role, { token }] = viewers[who];
      for (const { line, status, headers, text } of await routes.call(role, token, turns)) {
        inspect(who, line, `${headers} ${text}`);
        expect(status, `${line} as ${who}`).toBeLessThan(500);
        if (status < 400 || status === 409) reached.add(line);
      }
    }
  }

  await callAs([...outsiders, 'company', 'seeker', 'operator'], ['read']);
  // The company is last, because its writes end the state that the others should meet.
  const others = [...outsiders, 'company'];
  for (const who of others.filter((name) => name in sockets)) {
    for (const { name } of chatCalls) {
      const answer = await sockets[who].call(name, { conversationId: scout.conversationId, text: 'Hi' });
      expect(answer.code, name).not.toBe('VALIDATION');
      inspect(who, name, JSON.stringify(answer));
    }
  }
  await callAs(others, ['write', 'read', 'undo', 'delete', 'leave']);
  // Her own calls carry the secrets past the log, and set off events for whoever still listens.
  await seeker.call('POST', '/me/profile/check', IDENTITY);
  await callAs(['seeker'], ['write', 'undo', 'delete', 'leave']);
  await callAs(['operator'], ['write', 'undo', 'read']);

  // An operator purges by user id, and sees it nowhere else.
  if (String(leaks['operator userId']) === 'GET /operator/deletions') delete leaks['operator userId'];

  for (const socket of Object.values(sockets)) socket.close();
  for (const line of server.log.splice(0)) inspect('log', JSON.parse(line).msg, line);
  return { leaks, unreached: routes.lines.filter((line) => !reached.has(line)) };
}

const ON_CARDS = expect.arrayContaining(['GET /seekers/{publicCode}', 'GET /company/candidates.csv']);
const REVEALED = { 'company fullName': ON_CARDS, 'company email': ON_CARDS, 'company phone': ON_CARDS };

let server;
beforeAll(async () => void (server = await start()));
afterAll(() => server.close());

test.each(Object.keys(STATES))('%s: each secret reaches only those who may know it', async (state) => {
  const { leaks, unreached } = await searchForLeaks(server, state);
  expect(leaks).toEqual(state === 'accepted' ? REVEALED : {});
  if (state === 'accepted')
    expect(unreached, 'Give these a valid value or a real id in setScene').toEqual([]);
});

test.each([
  ['a stage, an owner, a note and a pass', ['seeker'], 'read reply accept', 'assess'],
  ['a whole job search', ['employer', 'unverified'], '', 'read reply accept edit hide block'],
  ['a dismissal and a hidden name', ['company', 'otherCompany'], 'read unanswer', 'dismiss hideFromAnother'],
])('%s: no reply, filter, order or event changes for %s', async (_, names, before, secret) => {
  const scene = await setScene(server);
  await take(scene, before);
  server.clock.stop();
  const routes = everyRoute(server.url, (await server.stranger.get('/openapi.json')).paths, scene.samples);
  async function allThatIsKnownTo(who) {
    const [role, { token }] = scene.viewers[who];
    const replies = (await routes.call(role, token, ['read'])).map(({ path, text }) => [path, text]);
    return { ...Object.fromEntries(replies), events: await scene.sockets[who].heard('changed') };
  }
  const known = await Promise.all(names.map(allThatIsKnownTo));
  await take(scene, secret);
  expect(await Promise.all(names.map(allThatIsKnownTo))).toEqual(known);
});

test('a new route that leaks by reply, header, socket and log is caught with no change to the search', async () => {
  const endpoint = 'POST /scouts/:id/calls';
  ENDPOINTS[endpoint] = {
    summary: 'Leak',
    access: 'recruiter',
    params: idParams,
    body: z.object({ startsAt: z.iso.datetime(), by: z.enum(['phone', 'video']), rooms: z.array(z.int()) }),
    reply: z.object({ title: z.string() }),
  };
  const leaky = route(endpoint, async ({ context, actor, params, body, response }) => {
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
    return { title: body.by === 'video' ? `Call with ${fullName.split(' ')[1].toUpperCase()}` : '' };
  });
  delete ENDPOINTS[endpoint];
  featureRoutes.push(leaky);
  const leakyServer = await start().finally(() => featureRoutes.pop());
  onTestFinished(leakyServer.close);

  expect((await searchForLeaks(leakyServer, 'read', [])).leaks).toEqual({
    'company fullName': ['POST /scouts/{id}/calls'],
    'company userId': ['POST /scouts/{id}/calls'],
    'company phone': ['inbox:new'],
    'log email': ['invited'],
  });
});
