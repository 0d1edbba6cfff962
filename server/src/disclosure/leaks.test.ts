import { DAY } from '@job-scouting/contract/time';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/server';

const IDENTITY = { fullName: 'Zephyrine Quoddle', email: 'zq-planted@example.com', phone: '070-4242-9911' };
const answer =
  (move) =>
  ({ seeker, scout }) =>
    seeker.post(`/scouts/${scout.id}/${move}`);
const afterAccepting = (step) => async (scene) => {
  await answer('accept')(scene);
  await step(scene);
};

const STATES = {
  sent: () => undefined,
  read: answer('read'),
  accepted: answer('accept'),
  declined: answer('decline'),
  withdrawn: ({ company, scout }) => company.post(`/scouts/${scout.id}/withdraw`),
  expired: ({ server }) => {
    server.clock.advance(14 * DAY);
    return server.runJobs();
  },
  hidden: async ({ seeker }) =>
    seeker.put('/me/profile', { ...(await seeker.get('/me/profile')), visible: false }),
  blocked: afterAccepting(({ seeker, company }) => seeker.put(`/me/blocks/${company.companyId}`)),
  deleted: afterAccepting(({ seeker }) => seeker.post('/me/deletion')),
};

/** Every call in the OpenAPI document with every known id, reads first and those that end access last. */
function callsIn(paths, ids, publicCode) {
  const turn = ({ method, path }) =>
    method === 'GET' ? 0 : /sign-out/.test(path) ? 3 : /deletion/.test(path) ? 2 : 1;
  return Object.entries(paths)
    .flatMap(([pattern, methods]) =>
      Object.keys(methods).flatMap((method) =>
        [...new Set(ids.map((id) => pattern.replace('{publicCode}', publicCode).replace(/\{\w+\}/, id)))].map(
          (path) => ({ method: method.toUpperCase(), path }),
        ),
      ),
    )
    .sort((a, b) => turn(a) - turn(b));
}

test.each(Object.keys(STATES))('%s: only an accepted company gets the identity', async (state) => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const seeker = await server.seeker(IDENTITY);
  const company = await server.recruiter();
  const viewers = {
    company,
    otherCompany: await server.recruiter(),
    unverified: await server.recruiter({ verified: false }),
    otherSeeker: await server.seeker(),
    stranger: server.stranger,
  };
  const received = Object.fromEntries(Object.keys(viewers).map((name) => [name, []]));
  const { publicCode } = seeker;
  const offer = { publicCode, position: 'Engineer', message: 'Hello' };
  await company.put(`/favorites/${publicCode}`);
  const scout = await company.post('/scouts', offer);
  const { conversationId } = scout;

  const sockets = Object.entries(viewers)
    .filter(([, { token }]) => token)
    .map(([name, { token }]) => {
      const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
      onTestFinished(() => void socket.close());
      return [name, socket.onAny((...event) => received[name].push(event))];
    });
  await Promise.all(sockets.map(([, socket]) => socket.emitWithAck('conversation:join', { conversationId })));
  await STATES[state]({ server, seeker, company, scout });
  for (const [name, socket] of sockets) {
    for (const event of ['conversation:join', 'message:send', 'message:read', 'conversation:leave']) {
      received[name].push(await socket.emitWithAck(event, { conversationId, text: 'Hi' }));
    }
  }

  const { paths } = await server.stranger.get('/openapi.json');
  const calls = callsIn(paths, [scout.id, conversationId, company.companyId, seeker.id], publicCode);
  const body = { ...offer, target: 'seeker', targetId: publicCode, reason: 'Test' };
  for (const [name, viewer] of Object.entries(viewers)) {
    for (const { method, path } of calls) {
      const { status, text } = await viewer.call(method, path, method === 'GET' ? undefined : body);
      expect(status, `${method} ${path}`).toBeLessThan(500);
      received[name].push(text);
    }
  }

  const planted = { ...IDENTITY, userId: seeker.id };
  const leaked = Object.entries({ ...received, log: server.log }).flatMap(([name, items]) =>
    Object.keys(planted)
      .filter((key) => JSON.stringify(items).includes(planted[key]))
      .map((key) => `${name} ${key}`),
  );
  expect(leaked).toEqual(state === 'accepted' ? ['company fullName', 'company email', 'company phone'] : []);
});
