import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { keychain } from 'expo-secure-store';
import { page, refuse } from '@/testing/fakeServer';
import { notice } from '@/testing/notices';
import { renderApp, renderPart, USERS } from '@/testing/render';
import { accountApi } from '../api/account';
import { companiesApi } from '../api/companies';
import { eventsApi } from '../api/events';
import { profileApi } from '../api/profile';
import { scoutsApi } from '../api/scouts';
import { searchApi } from '../api/search';
import { draftChanged } from '../drafts';
import { openStore } from '../persistence';
import { signedIn } from '../session';
import { signOut } from '../signOut';

const IDENTITY = { fullName: 'Aki Mori', email: 'aki@example.com', phone: '090-1234-5678' };
const SCOUT = {
  id: 'scout-1',
  position: 'Designer, for Aki Mori',
  terms: { payMin: 500, place: 'Near Aki Mori' },
  addedLater: 'Aki Mori',
  message: 'Dear Aki Mori',
  lastMessage: { text: 'I am Aki Mori' },
  seeker: { publicCode: 'ABCD2345', ...IDENTITY },
};

const onDisk = async () => (await AsyncStorage.getItem('savedLists')) ?? '';

async function signedInStore(user = USERS.seeker) {
  const store = await openStore();
  store.dispatch(signedIn({ token: 'token', user }));
  return store;
}

/** A running app with no screen, and `ask` to run one of its queries. */
async function run(options) {
  const app = await renderPart(null, options);
  const ask = async (endpoint, arg) => {
    let result;
    await act(
      async () => (result = await app.store.dispatch(endpoint.initiate(arg, { forceRefetch: true }))),
    );
    return result;
  };
  return { ...app, ask };
}

const start = async (replies, user = USERS.seeker) => run({ store: await signedInStore(user), replies });

async function restartOffline() {
  screen.unmount();
  return run({ store: await openStore(), down: true });
}

const rows = ({ data }) => data.pages[0].items;

test('after a restart with no server, saved lists show under the banner until Retry works', async () => {
  await renderApp({
    store: await signedInStore(),
    link: 'inbox',
    replies: { 'GET /inbox': page([notice()]) },
  });
  await waitFor(async () => expect(await onDisk()).toContain('A notice'));
  screen.unmount();

  const { server } = await renderApp({ store: await openStore(), link: 'inbox', down: true });
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText('A notice')).toBeOnTheScreen();

  server.down = false;
  server.replies['GET /inbox'] = page([notice({ title: 'A newer notice' })]);
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('A newer notice')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

describe('offline, an event opens with the newest that is known of it', () => {
  const booked = {
    id: 'event-1',
    title: 'Open day',
    status: 'published',
    seatsLeft: 9,
    myTicket: { id: 'booking-1', ticketCode: 'TCKT23', status: 'booked' },
  };
  const booking = (event) => ({ id: 'booking-1', eventId: event.id, event });
  const { event, cancelBooking, bookings, events } = eventsApi.endpoints;

  test.each([
    ['a list', {}, events, {}, booked],
    [
      'its page',
      { 'GET /events/event-1': { ...booked, status: 'cancelled', myTicket: null } },
      event,
      'event-1',
      { status: 'cancelled', myTicket: null },
    ],
    [
      'giving up the seat',
      { 'DELETE /events/event-1/book': booking({ ...booked, myTicket: null }) },
      cancelBooking,
      'event-1',
      { myTicket: null },
    ],
    [
      'the bookings, which lack it',
      { 'GET /me/bookings': page([]) },
      bookings,
      undefined,
      { myTicket: null },
    ],
  ])('from %s', async (_, replies, endpoint, input, known) => {
    const { ask } = await start({ 'GET /events': page([booked]), ...replies });
    await ask(events, {});
    await ask(endpoint, input);
    const restarted = await restartOffline();
    expect((await restarted.ask(event, 'event-1')).data).toMatchObject({ title: 'Open day', ...known });
    expect(rows(await restarted.ask(events, {}))).toMatchObject([known]);
  });
});

test('offline, filters narrow the saved rows', async () => {
  const day = (date) => `2030-03-0${date}T00:00:00.000Z`;
  const card = (publicCode, skills) => ({
    seeker: { publicCode, skills, jobTypes: [], areas: ['tokyo'], intro: '', schoolOrEmployer: '' },
  });
  const [events, companies, scouts, seekers] = [
    eventsApi.endpoints.events,
    companiesApi.endpoints.companies,
    scoutsApi.endpoints.scouts,
    searchApi.endpoints.seekers,
  ];
  const online = await start({
    'GET /events': page([
      { id: 'fair', mode: 'inPerson', startsAt: day(1), endsAt: day(4) },
      { id: 'talk', mode: 'online', startsAt: day(6), endsAt: day(7) },
    ]),
    'GET /companies': page([
      { id: 'a', name: "O'Dwyer", area: 'tokyo' },
      { id: 'b', name: 'Kumo', area: 'osaka' },
    ]),
    'GET /scouts': page([
      { ...SCOUT, status: 'sent' },
      { ...SCOUT, id: 'scout-2', status: 'accepted' },
    ]),
    'GET /seekers': page([card('GO', ['Go', 'SQL']), card('RUST', ['Rust'])]),
  });
  for (const list of [events, companies, scouts, seekers]) await online.ask(list, {});

  const { ask } = await restartOffline();
  for (const [list, filters, ids] of [
    [events, { mode: 'online' }, ['talk']],
    [events, { from: day(2), to: day(3) }, ['fair']],
    [companies, { q: 'ＯＤＷＹＥＲ' }, ['a']],
    [companies, { q: 'odwyer', area: 'osaka' }, []],
    [scouts, { status: ['accepted'] }, ['scout-2']],
    [seekers, { skill: ['sql'], area: ['osaka', 'tokyo'] }, ['GO']],
    [seekers, { notSkill: ['Go'] }, ['RUST']],
  ]) {
    expect(rows(await ask(list, filters)).map((row) => row.id ?? row.seeker.publicCode)).toEqual(ids);
  }
});

test('no name, contact or message reaches the disk', async () => {
  const { ask, store } = await start(
    { 'GET /scouts': page([SCOUT]), 'GET /scouts/scout-1': SCOUT, 'GET /me/profile': IDENTITY },
    USERS.recruiter,
  );
  store.dispatch(draftChanged({ key: 'chat', text: 'Hello Aki' }));
  await ask(scoutsApi.endpoints.scout, 'scout-1');
  await ask(profileApi.endpoints.profile);
  const { data } = await ask(scoutsApi.endpoints.scouts, {});
  expect(data.pages[0].items).toEqual([SCOUT]);
  await waitFor(async () => expect(await onDisk()).toContain('ABCD2345'));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
    /aki[ @]|Hello |1234-5678/i,
  );
});

test('many large searches stay within the bound, and push out no main list', async () => {
  const { ask } = await start({
    'GET /events': page([{ id: 'event-1', title: 'Open day' }]),
    'GET /companies': ({ params }) => page([{ id: params.q, description: 'x'.repeat(30_000) }]),
  });
  await ask(eventsApi.endpoints.events, {});
  for (let count = 1; count <= 50; count++)
    await ask(companiesApi.endpoints.companies, { q: `search-${count}.` });
  await waitFor(async () => expect(await onDisk()).toContain('search-50.'));
  const saved = await onDisk();
  expect(saved.length).toBeLessThan(650_000);
  expect(saved).toContain('Open day');
  expect(saved).not.toContain('search-1.');
});

test.each([
  ['signing out', ({ store }) => act(async () => store.dispatch(signOut()))],
  ['a 401', ({ ask }) => ask(accountApi.endpoints.me)],
])('%s clears the token and every list, draft and image', async (_, leave) => {
  const app = await start({ 'GET /scouts': page([SCOUT]), 'GET /me': refuse(401, 'UNAUTHENTICATED') });
  app.store.dispatch(draftChanged({ key: 'chat', text: 'Hello Aki' }));
  await app.ask(scoutsApi.endpoints.scouts, {});
  await waitFor(async () => expect(await onDisk()).toContain('ABCD2345'));

  await leave(app);
  await waitFor(async () => expect([await onDisk(), keychain.size]).toEqual(['', 0]));
  expect(JSON.stringify(app.store.getState())).not.toMatch(/Aki|ABCD2345/);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test('a reply that comes after a sign-out does not reach the next account', async () => {
  let answer;
  const { store } = await start({ 'GET /scouts': () => new Promise((resolve) => (answer = resolve)) });
  const asking = store.dispatch(scoutsApi.endpoints.scouts.initiate({}));
  await waitFor(() => expect(answer).toBeDefined());
  await act(async () => {
    store.dispatch(signOut());
    store.dispatch(signedIn({ token: 'other', user: USERS.recruiter }));
    answer(page([SCOUT]));
    await asking;
  });
  expect(JSON.stringify(store.getState())).not.toContain('ABCD2345');
});

test("another account's lists, and damaged storage, are not loaded", async () => {
  await signedInStore();
  await waitFor(() => expect(keychain.size).toBe(1));
  await AsyncStorage.setItem('savedLists', JSON.stringify({ accountId: 'someone-else', lists: [] }));
  await AsyncStorage.setItem('preferences', '{"theme');
  expect((await openStore()).getState()).toMatchObject({
    session: { user: USERS.seeker },
    savedLists: null,
    preferences: { theme: 'system' },
  });
  expect(await onDisk()).toBe('');
});
