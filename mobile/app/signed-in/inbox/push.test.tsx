import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { DAY, HOUR } from '@job-scouting/contract/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signOut } from '@/store/signOut';
import { page } from '@/testing/fakeServer';
import { notice } from '@/testing/notices';
import { renderApp, USERS } from '@/testing/render';
import { notifier } from '@/utils/push/notifier';

jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {};
  return require('@notifee/react-native/jest-mock');
});

const scheduled = new Map();

beforeEach(() => {
  scheduled.clear();
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) =>
    scheduled.set(id, timestamp),
  );
  notifee.cancelTriggerNotifications.mockImplementation(async () => scheduled.clear());
  notifee.cancelAllNotifications.mockImplementation(async () => scheduled.clear());
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
});

const NOW = Date.now();

function booking(id, startsIn) {
  return {
    id,
    status: 'booked',
    event: { id, title: id, status: 'published', startsAt: new Date(NOW + startsIn).toISOString() },
  };
}

const BOOKINGS = [booking('soon', HOUR), booking('fair', 3 * DAY), booking('talk', 5 * DAY)];

async function withReminders() {
  const app = await renderApp({ user: USERS.seeker, replies: { 'GET /me/bookings': page(BOOKINGS) } });
  await waitFor(() =>
    expect(Object.fromEntries(scheduled)).toEqual({
      'event-fair': NOW + 2 * DAY,
      'event-talk': NOW + 4 * DAY,
    }),
  );
  return app;
}

test('the device records its token, and shows a push as a notification', async () => {
  const { server, transport } = await renderApp({ user: USERS.seeker });
  await waitFor(() =>
    expect(server.callsTo('POST /push-tokens')[0].body).toEqual({
      token: expect.any(String),
      platform: Platform.OS,
    }),
  );
  await transport.emit('inbox:new', notice());
  await waitFor(() =>
    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body: 'A notice' })),
  );
});

test('with notifications denied, a push is a toast', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  const { transport } = await renderApp({ user: USERS.seeker });
  await transport.emit('inbox:new', notice());
  expect(await screen.findByText('A notice')).toBeOnTheScreen();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the press that starts the app opens its target once the screens exist', async () => {
  await notifier.show(notice({ target: 'event', targetId: 'event-1' }));
  const [notification] = notifee.displayNotification.mock.calls[0];
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  notifier.start();
  await waitFor(() => expect(notifee.onForegroundEvent).toHaveBeenCalled());
  if (Platform.OS === 'ios')
    await notifee.onForegroundEvent.mock.calls[0][0]({ type: EventType.PRESS, detail: { notification } });

  const { server } = await renderApp({ user: USERS.seeker });
  expect(await screen.findByLabelText('Back')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Event' })).not.toHaveLength(0);
  expect(server.callsTo('POST /inbox/notice-1/read')).toHaveLength(1);
});

test('a cancelled booking drops its reminder', async () => {
  const { server, transport } = await withReminders();
  server.replies['GET /me/bookings'] = page(BOOKINGS.slice(0, 2));
  await transport.emit('changed', { topics: ['events'] });
  await waitFor(() => expect([...scheduled.keys()]).toEqual(['event-fair']));
});

test('turning events off drops every reminder', async () => {
  const { server, transport } = await withReminders();
  server.replies['GET /me/notifications'] = { events: false };
  await transport.emit('changed', { topics: ['me'] });
  await waitFor(() => expect(scheduled.size).toBe(0));
});

test('signing out drops every reminder', async () => {
  const { store } = await withReminders();
  await act(async () => store.dispatch(signOut()));
  await waitFor(() => expect(scheduled.size).toBe(0));
});
