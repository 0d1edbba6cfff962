import { describeChanges, one } from '@job-scouting/contract/changes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { page } from '@/testing/fakeServer';
import { openLink, renderApp, renderPart, USERS } from '@/testing/render';
import { Emitter } from '@/utils/realtime/emitter';
import { api } from '../api/base';
import { listenTo } from './listen';

const { useThingQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    thing: build.query({
      query: (id) => ({ method: 'GET', url: `/things/${id}` }),
      providesTags: (_reply, _error, id) => [one('events', id)],
    }),
  }),
});

const Thing = ({ id }) => <Text>{useThingQuery(id).data?.title}</Text>;
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const takeCalls = (server) => server.calls.splice(0).map(({ route }) => route);

afterEach(() => jest.useRealTimers());

test('a change of one thing fetches that thing alone, also if it comes during the first fetch', async () => {
  let answer;
  const replies = {
    'GET /things/a': () => new Promise((resolve) => (answer = resolve)),
    'GET /things/b': {},
  };
  const { server, store, transport } = await renderPart(
    ['a', 'b'].map((id) => <Thing key={id} id={id} />),
    { replies },
  );
  store.dispatch(listenTo(transport));
  await transport.emit('changed', describeChanges(one('events', 'a'), 'scouts'));
  server.replies['GET /things/a'] = { title: 'New' };
  answer({ title: 'Old' });
  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(takeCalls(server)).toEqual(['GET /things/a', 'GET /things/b', 'GET /things/a']);
});

test('a read mark that overtakes a reply is applied to its rows, and has its totals fetched again', async () => {
  const answers = [];
  const late = (reply) => () => new Promise((resolve) => answers.push(() => resolve(reply)));
  const replies = {
    'GET /things/row': late({ id: 'scout-1', unreadCount: 2 }),
    'GET /things/totals': late({ unreadMessages: 2 }),
  };
  const { server, store, transport } = await renderPart(
    ['row', 'totals'].map((id) => <Thing key={id} id={id} />),
    { replies },
  );
  store.dispatch(listenTo(transport));
  takeCalls(server);
  await transport.emit(
    'changed',
    describeChanges({ patch: 'chat', scoutId: 'scout-1', unreadBefore: 2, unreadCount: 0 }),
  );
  server.replies['GET /things/totals'] = { title: 'Counted again' };
  for (const answer of answers) answer();
  await screen.findByText('Counted again');
  expect(api.endpoints.thing.select('row')(store.getState()).data.unreadCount).toBe(0);
  expect(takeCalls(server)).toEqual(['GET /things/totals']);
});

test('the first queries wait for the socket, and so are not fetched again when it connects', async () => {
  const { server, store } = await renderPart(null, { replies: { 'GET /things/a': {} } });
  jest.useFakeTimers();
  const socket = new Emitter();
  store.dispatch(listenTo(socket));
  void store.dispatch(api.endpoints.thing.initiate('a'));
  await pass(200);
  expect(takeCalls(server)).toEqual([]);
  socket.emit('connection', { connected: true });
  await pass(5000);
  expect([takeCalls(server), store.getState().stale]).toEqual([['GET /things/a'], {}]);
});

test('after a reconnect the app waits a random while, then fetches only what is on screen', async () => {
  const replies = { 'GET /events': page([]), 'GET /inbox': page([]) };
  const { server, transport } = await renderApp({ user: USERS.seeker, link: 'events', replies });
  await openLink('inbox');
  await waitFor(() => expect(server.callsTo('GET /inbox')).toHaveLength(1));
  jest.useFakeTimers();
  takeCalls(server);

  const random = jest.spyOn(Math, 'random').mockReturnValue(0.9);
  await transport.emit('connection', { connected: true });
  random.mockRestore();
  await pass(2000);
  expect(takeCalls(server)).toEqual([]);
  await pass(1000);
  await pass(1000);
  expect(takeCalls(server).filter((route) => route in replies)).toEqual(['GET /inbox']);
  await openLink('events');
  await pass(0);
  expect(takeCalls(server)).toEqual(['GET /events']);
});
