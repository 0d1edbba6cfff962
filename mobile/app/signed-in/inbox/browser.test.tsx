import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import nativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import { page } from '@/testing/fakeServer';
import { notice } from '@/testing/notices';
import { pressAndroidBack, renderApp, USERS } from '@/testing/render';

// The library's own code runs, over a stand-in for its native half.
jest.mock('react-native-webview', () => ({ WebView: require('react-native-webview/lib/WebView').default }));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('react-native').View,
  Commands: { reload: jest.fn(), goBack: jest.fn() },
}));

const GUIDE = 'https://fair.example/guide';

async function openLink(url) {
  const replies = { 'GET /inbox': page([notice({ kind: 'qrLink', url })]) };
  await renderApp({ user: USERS.seeker, link: 'inbox', replies });
  fireEvent.press(await screen.findByText('A notice'));
}

const view = () => screen.getByTestId('web-page');
const send = (name, nativeEvent) =>
  fireEvent(view(), name, { nativeEvent, persist() {}, isDefaultPrevented: () => false });

function mayLoad(url, frame = {}) {
  send('shouldStartLoadWithRequest', { url, lockIdentifier: 1, ...frame });
  return nativeModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

test('a link opens in private, under the name of whichever site is showing', async () => {
  await openLink(GUIDE);
  expect(await screen.findByRole('heading', { name: 'fair.example' })).toBeOnTheScreen();
  expect(view().props).toMatchObject({ incognito: true, messagingEnabled: false, allowFileAccess: false });
  expect(view().props.newSource.uri).toBe(GUIDE);
  send('loadingStart', { url: 'https://fair.example@other.example/' });
  expect(await screen.findByRole('heading', { name: 'other.example' })).toBeOnTheScreen();
});

test('a page can lead only to secure pages, and never to another app', async () => {
  await openLink(GUIDE);
  await screen.findByTestId('web-page');
  expect(mayLoad('about:blank', { isTopFrame: false })).toBe(true);
  expect(mayLoad('http://ads.example/', { isTopFrame: false })).toBe(false);
  expect(screen.queryByText(/^Only secure links/)).toBeNull();

  const urls = [
    'https://other.example/',
    'http://other.example/',
    'app.jobscouting://settings',
    'tel:1',
    '?',
  ];
  expect(urls.filter((url) => mayLoad(url))).toEqual(['https://other.example/']);
  expect(await screen.findByText(/^Only secure links/)).toBeOnTheScreen();
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a page that fails says so, and can be tried again', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await openLink(GUIDE);
  await screen.findByTestId('web-page');
  send('loadingError', { url: GUIDE, code: -2, description: 'No such host' });
  expect(screen.getByText('This page did not load')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(Commands.reload).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('This page did not load')).toBeNull();
});

test('an insecure link is never loaded', async () => {
  await openLink('http://fair.example/guide');
  expect(await screen.findByText('This link cannot be opened')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-page')).toBeNull();
});

test("Android's back button goes back a page before it leaves", async () => {
  await openLink(GUIDE);
  await screen.findByTestId('web-page');
  send('loadingStart', { url: `${GUIDE}/map`, canGoBack: true });
  await pressAndroidBack();
  expect(Commands.goBack).toHaveBeenCalledTimes(1);

  send('loadingStart', { url: GUIDE, canGoBack: false });
  await pressAndroidBack();
  expect(screen.queryByTestId('web-page')).toBeNull();
});
