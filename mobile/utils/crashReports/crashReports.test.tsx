import { addBreadcrumb, close, setUser } from '@sentry/react-native';
import { act, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { scoutsApi } from '@/store/api/scouts';
import { searchApi } from '@/store/api/search';
import { refuse } from '@/testing/fakeServer';
import { renderPart, USERS } from '@/testing/render';
import { reportCrash, startCrashReports } from './index';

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

test('reports start with a DSN, and hold nothing that was typed or shown', async () => {
  const replies = {
    'GET /seekers': refuse(500, 'INTERNAL', 'No row for Aki Mori'),
    'POST /scouts': refuse(409, 'SCOUT_OPEN'),
  };
  const { store } = await renderPart(null, { user: USERS.recruiter, replies });
  reportCrash(new SyntaxError('Before any DSN'));

  startCrashReports(`http://key@127.0.0.1:${sentry.address().port}/1`);
  await act(async () => {
    await store.dispatch(scoutsApi.endpoints.sendScout.initiate({ message: 'Dear Aki Mori' }));
    setUser({ email: 'aki@example.com' });
    addBreadcrumb({ message: 'Pressed Aki Mori' });
    await store.dispatch(searchApi.endpoints.seekers.initiate({ skill: ['welding'] }));
  });
  ErrorUtils.getGlobalHandler()(new RangeError('Aki Mori, 090-1234-5678, Bearer token'), false);

  await waitFor(() => expect(arrived).toHaveLength(2));
  const events = arrived.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  expect(events).toContainEqual(expect.objectContaining({ message: 'seekers failed: INTERNAL' }));
  const [crash] = events.find((event) => event.exception).exception.values;
  expect(crash).toMatchObject({ type: 'RangeError', value: '[scrubbed]' });
  expect(crash.stacktrace.frames.at(-1)).toMatchObject({ lineno: expect.any(Number) });
  expect(arrived.join()).not.toMatch(/Aki Mori|aki@|1234-5678|Bearer|welding/);
});
