import { fireEvent, screen } from '@testing-library/react-native';
import { refuse } from '@/testing/fakeServer';
import { COUNTS, renderApp, USERS } from '@/testing/render';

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
  await transport.emit('changed', { topics: ['inbox'] });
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
