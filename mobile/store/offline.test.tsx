import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { keychain } from 'expo-secure-store';
import { NO_REPLY, page, refuse } from '@/testing/fakeServer';
import { notice } from '@/testing/notices';
import { renderApp, renderPart, USERS } from '@/testing/render';
import { accountApi } from './api/account';
import { companiesApi } from './api/companies';
import { eventsApi } from './api/events';
import { profileApi } from './api/profile';
import { scoutsApi } from './api/scouts';
import { draftChanged } from './drafts';
import { openStore } from './persistence';
import { signedIn } from './session';
import { signOut } from './signOut';

const IDENTITY = { fullName: 'Aki Mori', email: 'aki@example.com', phone: '090-1234-5678' };
const SCOUT = {
  id: 'scout-1',
  position: 'Designer',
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
async function start(replies, user = USERS.seeker) {
  const app = await renderPart(null, { store: await signedInStore(user), replies });
  const ask = async (endpoint, arg) => {
    let result;
    await act(
      async () => (result = await app.store.dispatch(endpoint.initiate(arg, { forceRefetch: true }))),
    );
    return result;
  };
  return { ...app, ask };
}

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

test('offline, an event that was only seen in a list can still be opened', async () => {
  const event = { id: 'event-1', title: 'Open day', capacity: 10 };
  const { ask } = await start({ 'GET /events': page([event]), 'GET /events/event-1': NO_REPLY });
  await ask(eventsApi.endpoints.events, {});
  expect((await ask(eventsApi.endpoints.event, 'event-1')).data).toEqual(event);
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
  await waitFor(async () => expect(await onDisk()).toContain('Designer'));

  await leave(app);
  await waitFor(async () => expect([await onDisk(), keychain.size]).toEqual(['', 0]));
  expect(JSON.stringify(app.store.getState())).not.toMatch(/Aki|Designer/);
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
  expect(JSON.stringify(store.getState())).not.toContain('Designer');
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
