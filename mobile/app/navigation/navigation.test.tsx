import { describeChanges } from '@job-scouting/contract/changes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import { signedIn, signedOut } from '@/store/session';
import { refuse } from '@/testing/fakeServer';
import { COUNTS, openLink, pressAndroidBack, renderApp, USERS } from '@/testing/render';

test.each([
  ['seeker', ['Home', 'Companies', 'Events', 'My area', 'Inbox'], 'Search'],
  ['recruiter', ['Dashboard', 'Search', 'Favorites', 'Scouts', 'Inbox'], 'My area'],
])('a %s gets the tabs of that role', async (role, tabs, foreignTab) => {
  await renderApp({ user: USERS[role] });
  for (const tab of tabs) expect(screen.getAllByLabelText(tab)).not.toHaveLength(0);
  expect(screen.queryByLabelText(foreignTab)).toBeNull();
});

test('a badge follows the server, also after a lost connection', async () => {
  const { server, transport } = await renderApp({ user: USERS.seeker });
  server.replies['GET /me/counts'] = { ...COUNTS, unreadInbox: 2 };
  await transport.emit('changed', describeChanges('inbox'));
  expect(await screen.findByLabelText('Inbox, 2 new')).toBeOnTheScreen();

  server.replies['GET /me/counts'] = { ...COUNTS, newFavorites: 1 };
  await transport.emit('connection', { connected: true });
  expect(await screen.findByLabelText('My area, 1 new')).toBeOnTheScreen();
});

test('a link opens its screen, and Back returns to the tabs', async () => {
  await renderApp({ user: USERS.seeker, link: 'settings' });
  fireEvent.press(await screen.findByLabelText('Back'));
  expect(await screen.findByLabelText('My area')).toBeOnTheScreen();
});

test('a refused token ends the session and its socket', async () => {
  const { server, store, transport } = await renderApp({ user: USERS.seeker });
  server.replies['GET /me'] = refuse(401, 'UNAUTHENTICATED');
  await transport.emit('unauthenticated');
  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(store.getState().session).toBeNull();
  expect(transport.close).toHaveBeenCalled();
});

test('a launch link opens once, and a later launch opens its own', async () => {
  Linking.getInitialURL.mockResolvedValue('app.jobscouting://settings');
  const { store } = await renderApp({ user: USERS.seeker });
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  await act(async () => store.dispatch(signedOut()));
  await act(async () => store.dispatch(signedIn({ token: 'token', user: USERS.seeker })));
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();

  screen.unmount();
  Linking.getInitialURL.mockResolvedValue('app.jobscouting://profile/blocks');
  await renderApp({ user: USERS.seeker });
  expect(await screen.findByRole('heading', { name: 'Blocked companies' })).toBeOnTheScreen();
  Linking.getInitialURL.mockResolvedValue(null);
});

test('a link opened while signed out opens after sign-in, once', async () => {
  const { store } = await renderApp({ link: 'profile/blocks' });
  const signIn = () => act(async () => store.dispatch(signedIn({ token: 'token', user: USERS.seeker })));
  await signIn();
  expect(await screen.findByRole('heading', { name: 'Blocked companies' })).toBeOnTheScreen();
  await act(async () => store.dispatch(signedOut()));
  await signIn();
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test("Android's back button leaves a screen, then a tab, then the app", async () => {
  await renderApp({ user: USERS.seeker, link: 'inbox' });
  await openLink('settings');
  expect(await pressAndroidBack()).toBe(true);
  expect(screen.getByLabelText('Inbox')).toBeSelected();
  expect(await pressAndroidBack()).toBe(true);
  expect(screen.getByLabelText('Home')).toBeSelected();
  expect(await pressAndroidBack()).toBe(false);
});

test('a sheet does not stay over the screen that a link opens', async () => {
  await renderApp({ user: USERS.seeker });
  fireEvent.press(screen.getByLabelText('Account menu'));
  expect(screen.getByLabelText('Sign out')).toBeOnTheScreen();
  await openLink('profile/blocks');
  expect(screen.queryByLabelText('Sign out', { includeHiddenElements: true })).toBeNull();
});

test('coming back to the app reconnects and catches up', async () => {
  const { server, transport } = await renderApp({ user: USERS.seeker });
  transport.reconnectNow.mockClear();
  server.replies['GET /me/counts'] = { ...COUNTS, unreadInbox: 3 };
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByLabelText('Inbox, 3 new')).toBeOnTheScreen();
  expect(transport.reconnectNow).toHaveBeenCalled();
});

test('turning a tablet keeps the open sheet, and shows the tabs only while they have room', async () => {
  const phone = Dimensions.get('screen');
  const resize = (size) => act(async () => Dimensions.set({ window: size, screen: size }));
  const tabs = () => screen.queryByLabelText('My area');
  await resize({ ...phone, width: 820, height: 1180 });
  await renderApp({ user: USERS.seeker, link: 'settings' });
  fireEvent.press(await screen.findByLabelText('Request data deletion'));
  expect(tabs()).toBeNull();

  await resize({ ...phone, width: 1180, height: 820 });
  fireEvent.press(screen.getByLabelText('Keep my account'));
  expect(tabs()).toBeOnTheScreen();
  await resize(phone);
});
