import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { ScreenStack } from '@/app/navigation/ScreenStack';
import { Providers } from '@/app/Providers';
import { TransportContext } from '@/hooks/useTransport';
import { createStore } from '@/store';
import { api } from '@/store/api/base';
import { Emitter } from '@/utils/realtime/emitter';
import { createSocketTransport } from '@/utils/realtime/socketTransport';
import { hideToast } from '@/utils/toast';
import { fakeServer, page } from './fakeServer';

const account = (role, companyId = null) => ({
  id: `user-${role}`,
  role,
  companyId,
  deletionRequestedAt: null,
  suspended: false,
});

export const USERS = {
  seeker: account('seeker'),
  recruiter: account('recruiter', 'company-1'),
  operator: account('operator'),
  newcomer: account(null),
};

export const COUNTS = {
  unreadInbox: 0,
  unreadMessages: 0,
  newScouts: 0,
  newFavorites: 0,
  scouts: 0,
  favorites: 0,
  bookings: 0,
};

const EVERYDAY_REPLIES = {
  'GET /health': {},
  'GET /about': { termsUrl: null, privacyUrl: null, contactEmail: null },
  'GET /auth/providers': page([{ id: 'google', name: 'Google' }]),
  'GET /catalog': {
    jobTypes: [
      { id: 'engineering', label: 'Engineering' },
      { id: 'design', label: 'Design' },
    ],
    areas: [
      { id: 'tokyo', label: 'Tokyo' },
      { id: 'osaka', label: 'Osaka' },
    ],
    industries: [{ id: 'software', label: 'Software' }],
  },
  'GET /me/counts': COUNTS,
  'GET /me/notifications': { scouts: true, messages: true, favorites: true, events: true },
  'GET /me/bookings': page([]),
  'GET /me/next-interviews': { items: [] },
  'GET /push/reminders': { items: [] },
  'POST /push-tokens': undefined,
  'POST /auth/sign-out': undefined,
};

const stores = [];

afterEach(async () => {
  await act(async () => hideToast());
  // A cached query holds a timer, which would keep Jest running.
  for (const store of stores.splice(0)) store.dispatch(api.util.resetApiState());
});

/** A socket whose events the test sends with `emit`. */
function fakeTransport() {
  const events = new Emitter();
  return {
    connected: true,
    on: (name, listener) => events.on(name, listener),
    emit: (name, payload) => act(async () => events.emit(name, payload)),
    call: jest.fn(async () => ({ ok: true })),
    reconnectNow: jest.fn(),
    close: jest.fn(),
  };
}

async function mount(
  content,
  {
    user = null,
    replies = {},
    down = false,
    transport = fakeTransport(),
    store = createStore({ session: user && { token: 'token', user } }),
  },
) {
  const server = fakeServer({
    ...EVERYDAY_REPLIES,
    'GET /me': () => store.getState().session?.user,
    ...replies,
  });
  server.down = down;
  createSocketTransport.mockReturnValue(transport);
  stores.push(store);
  render(
    <Providers store={store}>
      <TransportContext value={transport}>{content}</TransportContext>
    </Providers>,
  );
  await act(async () => {});
  return { server, store, transport };
}

/** Opens a link such as `scouts/1/chat` in the running app, as the phone would. */
export async function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  await act(async () => listener({ url: `app.jobscouting://${path}` }));
}

const backListeners = [];
BackHandler.addEventListener = (_, listener) => {
  backListeners.unshift(listener);
  return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
};

/** False when nothing in the app takes the press, so that Android would leave the app. */
export const pressAndroidBack = () => act(async () => backListeners.some((listener) => listener()));

/** Picks an option of a select: from a wheel in a sheet on iOS, and from a menu on Android. */
export function choose(label, id) {
  if (Platform.OS !== 'ios') return fireEvent(screen.getByLabelText(label), 'valueChange', id);
  fireEvent.press(screen.getByLabelText(label));
  fireEvent(screen.getByTestId('wheel'), 'valueChange', id);
  fireEvent.press(screen.getByLabelText('Done'));
}

/** The whole app, signed in as `user` if there is one, and opened at `link`. */
export async function renderApp({ link = undefined, ...options } = {}) {
  const app = await mount(<RootNavigator />, options);
  await (app.store.getState().session
    ? screen.findAllByLabelText('Account menu', { includeHiddenElements: true })
    : screen.findAllByRole('heading'));
  if (link) await openLink(link);
  return app;
}

/** One component, on a screen of its own. */
export function renderPart(element, { user = USERS.seeker, ...options } = {}) {
  const part = (
    <NavigationContainer>
      <ScreenStack screens={{ Tabs: () => element }} />
    </NavigationContainer>
  );
  return mount(part, { user, ...options });
}

// A frame that is still pending when Jest tears down fails the run.
afterAll(() => {
  jest.useRealTimers();
  return new Promise((resolve) => requestAnimationFrame(resolve));
});
