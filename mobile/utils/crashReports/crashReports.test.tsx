import { addBreadcrumb, close, setUser } from '@sentry/react-native';
import { act, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { createStore } from '@/store';
import { scoutsApi } from '@/store/api/scouts';
import { searchApi } from '@/store/api/search';
import { refuse } from '@/testing/fakeServer';
import { renderPart, USERS } from '@/testing/render';
import { reportCrash, startCrashReports } from './index';

// Sentry starts timers at import and at each flush that closing it leaves running, and Jest would wait for them.
jest.mock('@sentry/react-native', () => {
  for (const name of ['setTimeout', 'setInterval']) {
    const schedule = global[name];
    global[name] = (...args) => schedule(...args).unref();
  }
  return jest.requireActual('@sentry/react-native');
});

const arrived = [];
const sentry = createServer(async (incoming, reply) => {
  arrived.push(await text(incoming));
  reply.end('{}');
});

// React Native's fetch needs a phone, so Node carries the same bytes.
async function fetchOverNode(url, { method, body }) {
  const [response] = await once(request(url, { method, agent: false }).end(body), 'response');
  return { status: response.resume().statusCode, headers: new Map() };
}

beforeAll(async () => {
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  global.fetch = fetchOverNode;
  // As in a release build: in development, Sentry first asks Metro about each stack.
  global.__DEV__ = false;
});

afterAll(async () => {
  await close();
  sentry.close();
});

const TOKEN = 'secret-session-token';
const PRIVATE = /Aki|aki[@.]|1234-5678|secret-session|welding|Dear|PUBL1C/;
const REPORT_FIELDS =
  'debug_meta environment event_id exception level logger message platform release sdk tags timestamp';

test('reports start with a DSN, and hold nothing that was typed or shown', async () => {
  const replies = {
    'GET /seekers': refuse(500, 'INTERNAL', 'No row for Aki Mori'),
    'POST /scouts': ({ body }) =>
      body.position ? refuse(500, 'INTERNAL', body.message) : refuse(409, 'SCOUT_OPEN'),
  };
  const store = createStore({ session: { token: TOKEN, user: USERS.recruiter } });
  const { server } = await renderPart(null, { store, replies });
  reportCrash(new SyntaxError('Before any DSN'));

  startCrashReports(`http://key@127.0.0.1:${sentry.address().port}/1`);
  await act(async () => {
    const scout = { publicCode: 'PUBL1C', message: 'Dear Aki Mori' };
    await store.dispatch(scoutsApi.endpoints.sendScout.initiate(scout));
    setUser({ email: 'aki@example.com' });
    addBreadcrumb({ message: 'Pressed Aki Mori' });
    await store.dispatch(scoutsApi.endpoints.sendScout.initiate({ ...scout, position: 'Welder' }));
    await store.dispatch(searchApi.endpoints.seekers.initiate({ skill: ['welding'] }));
  });
  const quoted = `Could not show:\nAki Mori, 090-1234-5678\nAki's CV is at https://aki.example/cv\nBearer ${TOKEN}`;
  ErrorUtils.getGlobalHandler()(new RangeError(quoted), false);
  reportCrash({ fullName: 'Aki Mori', headers: server.callsTo('GET /seekers')[0].headers });

  await waitFor(() => expect(arrived).toHaveLength(4));
  const events = arrived.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  expect(events.flatMap(({ message }) => message ?? []).sort()).toEqual([
    'seekers failed: INTERNAL',
    'sendScout failed: INTERNAL',
  ]);
  const crash = events
    .flatMap((event) => event.exception?.values ?? [])
    .find(({ type }) => type === 'RangeError');
  expect(crash.value).toBe('[scrubbed]');
  expect(crash.stacktrace.frames.at(-1)).toMatchObject({ lineno: expect.any(Number) });
  expect(REPORT_FIELDS.split(' ')).toEqual(expect.arrayContaining(events.flatMap(Object.keys)));
  expect(arrived.join()).not.toMatch(PRIVATE);
});
