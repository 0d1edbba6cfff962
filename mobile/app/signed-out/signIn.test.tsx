import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { keychain } from 'expo-secure-store';
import { createHash } from 'node:crypto';
import { Image } from 'react-native';
import { openStore } from '@/store/persistence';
import { NO_REPLY, refuse } from '@/testing/fakeServer';
import { openLink, renderApp, USERS } from '@/testing/render';
import { startSignIn, unfinishedQrCode } from '@/utils/signIn';
import { BRANDS } from './brands';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), getInitialURL: async () => null }));

const SIGNED_IN = { token: 'secret-token', user: USERS.newcomer, qrRefused: false };
const replies = { 'POST /auth/social': SIGNED_IN };

const sent = () => Object.fromEntries(new URL(openURL.mock.lastCall[0]).searchParams);

async function storedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('signing in proves the challenge, and keeps the token in the keychain alone', async () => {
  const { server } = await renderApp({ store: await openStore(), replies });
  fireEvent.press(await screen.findByLabelText('Continue with Google'));
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringContaining('/auth/google/start?')));
  expect(sent().redirectUri).toBe('app.jobscouting://signed-in');

  await openLink(`signed-in?code=once&state=${sent().state}`);
  expect(await screen.findByText('How will you use the app?')).toBeOnTheScreen();
  const { code, verifier } = server.callsTo('POST /auth/social')[0].body;
  expect(code).toBe('once');
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(sent().challenge);
  expect(server.callsTo('GET /me')[0].headers.Authorization).toBe('Bearer secret-token');
  expect([...keychain.values()]).toEqual([expect.stringContaining('secret-token')]);
  expect(await storedText()).not.toContain('secret-token');
});

test('a scanned code survives the app being closed at the provider', async () => {
  await startSignIn('google', 'FAIR27');
  const { server } = await renderApp({
    link: `signed-in?code=once&state=${sent().state}`,
    replies: { 'POST /auth/social': { ...SIGNED_IN, qrRefused: true } },
  });
  expect(await screen.findByText('This code is no longer valid')).toBeOnTheScreen();
  expect(server.callsTo('POST /auth/social')[0].body.qrCode).toBe('FAIR27');
});

test('a return that this device did not ask for signs nobody in', async () => {
  await startSignIn('google');
  const { server } = await renderApp({ link: 'signed-in?code=once&state=other', replies });
  expect(await screen.findByText(/did not go through/)).toBeOnTheScreen();
  expect(server.callsTo('POST /auth/social')).toEqual([]);
});

test.each([
  ['error=cancelled', /was cancelled/],
  ['code=used', /did not go through/],
])('after %s, Welcome says so and still holds the scanned code', async (query, text) => {
  await startSignIn('google', 'FAIR27');
  await renderApp({
    link: `signed-in?${query}&state=${sent().state}`,
    replies: {
      'POST /auth/social': refuse(401, 'UNAUTHENTICATED'),
      'GET /qr/FAIR27': { code: 'FAIR27', source: 'Fair' },
    },
  });
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(await screen.findByText(/its link will be in your Inbox/)).toBeOnTheScreen();
});

test('a session that an earlier install left in the keychain is removed', async () => {
  keychain.set('session', JSON.stringify(SIGNED_IN));
  expect((await openStore()).getState().session).toBeNull();
  expect(keychain.size).toBe(0);
});

test("Google's button is black on white, also as the only one", async () => {
  await renderApp();
  expect(await screen.findByLabelText('Continue with Google')).toHaveStyle({ backgroundColor: '#FFFFFF' });
  expect(screen.getByText('Continue with Google')).toHaveStyle({ color: '#000000' });
});

test('artwork in its slot takes the icon’s place', async () => {
  const artwork = { uri: 'google.png' };
  const slot = jest.replaceProperty(BRANDS.google, 'artwork', artwork);
  await renderApp();
  const button = await screen.findByLabelText('Continue with Google');
  expect(button.findByType(Image).props.source).toBe(artwork);
  expect(button.findAllByType('Icon')).toEqual([]);
  slot.restore();
});

test('a code that expired during an unfinished sign-in is not called valid, and is dropped', async () => {
  await startSignIn('google', 'FAIR27');
  await renderApp({ replies: { 'GET /qr/FAIR27': refuse(409, 'QR_INVALID') } });
  expect(await screen.findByText('This code is no longer valid')).toBeOnTheScreen();
  expect(screen.queryByText(/Your code is valid/)).toBeNull();
  await waitFor(async () => expect(await unfinishedQrCode()).toBeUndefined());
});

test('an exchange that is cut off as the app resumes is sent again', async () => {
  await startSignIn('google');
  const answers = [NO_REPLY, SIGNED_IN];
  const { server } = await renderApp({
    link: `signed-in?code=once&state=${sent().state}`,
    replies: { 'POST /auth/social': () => answers.shift() },
  });
  expect(await screen.findByText('How will you use the app?')).toBeOnTheScreen();
  const [cut, repeated] = server.callsTo('POST /auth/social');
  expect(cut.body.clientId).toBeDefined();
  expect(repeated.body).toEqual(cut.body);
});

test('a sign-in after one that never came back, or failed, is marked as a retry', async () => {
  await renderApp({ replies: { 'GET /auth/providers': { items: [{ id: 'line', name: 'LINE' }] } } });
  async function isRetry() {
    openURL.mockClear();
    fireEvent.press(await screen.findByLabelText('Continue with LINE'));
    await waitFor(() => expect(openURL).toHaveBeenCalled());
    return 'retry' in sent();
  }
  expect([await isRetry(), await isRetry()]).toEqual([false, true]);
  await openLink(`signed-in?error=cancelled&state=${sent().state}`);
  await screen.findByText(/was cancelled/);
  expect(await isRetry()).toBe(false);
  await openLink(`signed-in?error=failed&state=${sent().state}`);
  await screen.findByText(/did not go through/);
  expect(await isRetry()).toBe(true);
});
