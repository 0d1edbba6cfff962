import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { refuse } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';

const press = async (label) => fireEvent.press(await screen.findByLabelText(label));

test('a toggle flips at once, and back again when the server refuses', async () => {
  let answer;
  const replies = { 'PUT /me/notifications': () => new Promise((resolve) => (answer = resolve)) };
  const { server } = await renderApp({ user: USERS.seeker, link: 'settings', replies });
  fireEvent.press(await screen.findByRole('switch', { name: /Favorites/, checked: true }));
  await screen.findByRole('switch', { name: /Favorites/, checked: false });
  await waitFor(() => expect(server.callsTo('PUT /me/notifications')[0].body).toEqual({ favorites: false }));

  answer(refuse(500, 'INTERNAL', 'Not saved'));
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: /Favorites/, checked: true })).toBeOnTheScreen();
});

test.each(['seeker', 'newcomer'])('a %s confirms a deletion, and then sees its due date', async (role) => {
  const pending = { ...USERS[role], deletionRequestedAt: '2027-03-01T12:00:00.000Z' };
  const { server } = await renderApp({
    user: USERS[role],
    link: 'settings',
    replies: { 'POST /me/deletion': pending },
  });
  await press('Request data deletion');
  expect(screen.getByText('Within 30 days')).toBeOnTheScreen();
  expect(server.callsTo('POST /me/deletion')).toEqual([]);

  server.replies['GET /me'] = pending;
  await press('Delete my data');
  expect(await screen.findByText(/erased by 31 Mar 2027/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Request data deletion')).toBeNull();
});

test('only the links that the operator has set are offered', async () => {
  const about = { termsUrl: null, privacyUrl: null, contactEmail: 'help@example.com' };
  Linking.openURL.mockResolvedValue(true);
  await renderApp({ user: USERS.seeker, link: 'settings', replies: { 'GET /about': about } });
  fireEvent.press(await screen.findByText('help@example.com'));
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
  expect(screen.queryByLabelText('Terms')).toBeNull();
});

test('signing out revokes the token and returns to Welcome', async () => {
  const { server } = await renderApp({ user: USERS.seeker, link: 'settings' });
  await press('Sign out');
  expect(await screen.findByLabelText('Continue with Google')).toBeOnTheScreen();
  expect(server.callsTo('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer token');
});

test('signing out everywhere stays signed in until the server has done it', async () => {
  const replies = { 'POST /auth/sign-out': refuse(500, 'INTERNAL', 'Not done') };
  const { server, store } = await renderApp({ user: USERS.seeker, link: 'settings', replies });
  fireEvent.press(await screen.findByText('Sign out everywhere'));
  await press('Sign out everywhere');
  await screen.findByText('Not done');
  expect(store.getState().session).not.toBeNull();

  server.replies['POST /auth/sign-out'] = undefined;
  await waitFor(() => expect(screen.getByLabelText('Sign out everywhere')).toBeEnabled());
  await press('Sign out everywhere');
  expect(await screen.findByLabelText('Continue with Google')).toBeOnTheScreen();
  expect(server.callsTo('POST /auth/sign-out').at(-1).body).toEqual({ everywhere: true });
});
