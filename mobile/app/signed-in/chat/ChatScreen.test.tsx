import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { refuse } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';
import { ANONYMOUS_SEEKER, scoutOf } from '@/testing/scouts';
import { Device, Network } from '@/utils/chat/testing/network';
import { deliverAll } from '@/utils/chat/testing/party';
import { formatTime } from '@/utils/dates';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  // Unlike the real one, the mock's value is new on every render, which would rebuild every row.
  useSharedValue: (value) => require('react').useState({ value })[0],
}));
require('react-native-gesture-handler/jestSetup');
// Every row formats its own time once as it draws, so these calls count the rows that were drawn.
jest.mock('@/utils/dates', () => {
  const dates = jest.requireActual('@/utils/dates');
  return { ...dates, formatTime: jest.fn(dates.formatTime) };
});

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

/** Nothing is laid out under Jest, so the list is told that all of it is on screen. */
function showAllRows() {
  const list = screen.UNSAFE_getByType(FlatList);
  fireEvent(list, 'viewableItemsChanged', { viewableItems: list.props.data.map((item) => ({ item })) });
}

async function openChat(earlier = [], replies = {}) {
  AppState.currentState = 'active';
  const network = new Network();
  for (const text of earlier) network.store('company', text);
  const device = new Device(network, 'seeker');
  const { server } = await renderApp({
    user: USERS.seeker,
    transport: device,
    link: 'scouts/scout-1/chat',
    replies: {
      'GET /scouts/scout-1': scoutOf(),
      'GET /me/profile': { fullName: 'Hana Mori', email: '', phone: null },
      'GET /conversations/conversation/messages': ({ params }) => network.page(params),
      ...replies,
    },
  });
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  const until = (check) =>
    waitFor(async () => {
      await deliverAll(network);
      showAllRows();
      check();
    });
  await until(() => expect(screen.getByText('We liked your profile.')).toBeTruthy());
  return { server, network, device, until };
}

function send(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
}

test('in the background the room is left and nothing is read, until the app returns', async () => {
  const { network, device, until } = await openChat();
  await setAppState('background');
  await until(() => expect(device.inRoom).toBe(false));
  network.store('company', 'Are you there?');
  await act(() => deliverAll(network));
  expect(network.readSeq.seeker).toBe(0);

  await setAppState('active');
  await until(() => expect(network.readSeq.seeker).toBe(1));
  expect(screen.getByText('Are you there?')).toBeTruthy();
});

test('a keystroke draws no row again, and a new message draws only its own', async () => {
  const { network, until } = await openChat(['One', 'Two', 'Three']);
  await until(() => expect(network.readSeq.seeker).toBe(3));
  formatTime.mockClear();

  fireEvent.changeText(screen.getByLabelText('Message'), 'H');
  expect(formatTime).not.toHaveBeenCalled();

  const { createdAt } = network.store('company', 'Four');
  await until(() => expect(network.readSeq.seeker).toBe(4));
  expect(formatTime.mock.calls).toEqual([[createdAt]]);
});

test('the Return key starts a new line, and only the button sends', async () => {
  const { network, until } = await openChat();
  const input = screen.getByLabelText('Message');
  fireEvent.changeText(input, 'First line');
  fireEvent(input, 'keyPress', { nativeEvent: { key: 'Enter' } });
  fireEvent(input, 'submitEditing');
  send('First line\nSecond line');
  await until(() => expect(network.messages.map(({ text }) => text)).toEqual(['First line\nSecond line']));
});

test('a refused message shows as not sent, with its cause, and goes on a retry', async () => {
  const { network, until } = await openChat();
  jest
    .spyOn(network.handlers, 'message:send')
    .mockReturnValueOnce({ ok: false, code: 'RATE_LIMITED', message: 'Too many messages' });
  send('Hello');
  await until(() => expect(screen.getByText(/Not sent/)).toBeTruthy());
  fireEvent.press(screen.getByText('Hello'));
  expect(screen.getByText('Too many messages')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Close'));

  fireEvent.press(screen.getByLabelText('Retry sending'));
  await until(() => expect(screen.getByText(/· Sent/)).toBeTruthy());
  expect(network.messages).toHaveLength(1);
});

test.each([
  ['marking the scout read', 'POST /scouts/scout-1/read', 'sent', scoutOf()],
  ['loading the profile', 'GET /me/profile', 'read', { fullName: 'Hana Mori', email: '', phone: null }],
])(
  'after a failure of %s, the chat offers Retry and tries again by itself',
  async (_, route, status, reply) => {
    const { server, until } = await openChat([], {
      'GET /scouts/scout-1': scoutOf({ status }),
      [route]: refuse(500, 'INTERNAL'),
    });
    await screen.findByText('The chat could not be opened. Trying again…');
    expect(screen.getByLabelText('Message')).toBeDisabled();
    const tries = server.callsTo(route).length;
    await act(async () => fireEvent.press(screen.getByLabelText('Retry connecting')));
    expect(server.callsTo(route)).toHaveLength(tries + 1);

    Object.assign(server.replies, { [route]: reply, 'GET /scouts/scout-1': scoutOf() });
    await until(() => expect(screen.getByLabelText('Message')).toBeEnabled());
  },
);

test('the limit counts characters as people see them, and a longer text is kept but not sent', async () => {
  await openChat();
  fireEvent.changeText(screen.getByLabelText('Message'), '👩‍💻'.repeat(2000));
  expect(screen.getByLabelText('Send')).toBeEnabled();
  fireEvent.changeText(screen.getByLabelText('Message'), '👩‍💻'.repeat(2001));
  expect(screen.getByText('Too long: 2001 / 2000')).toBeTruthy();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test.each([true, false])('revealed contacts make room while the keyboard is up: %s', async (isVisible) => {
  useKeyboardState.mockImplementation((select) => select({ isVisible }));
  const seeker = { ...ANONYMOUS_SEEKER, fullName: 'Hana Mori', email: 'hana@example.com', phone: null };
  await renderApp({
    user: USERS.recruiter,
    transport: new Device(new Network(), 'company'),
    link: 'scouts/scout-1/chat',
    replies: { 'GET /scouts/scout-1': scoutOf({ status: 'accepted', seeker }) },
  });
  await screen.findByTestId('pinned-scout');
  expect(screen.queryAllByText(seeker.email)).toHaveLength(isVisible ? 0 : 1);
});
