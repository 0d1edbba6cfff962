import { ALLOWED, centre, DENIED, pressNotification } from '@/testing/notifee';
import { DAY, HOUR } from '@job-scouting/contract/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signOut } from '@/store/signOut';
import { page } from '@/testing/fakeServer';
import { notice } from '@/testing/notices';
import { renderApp, USERS } from '@/testing/render';
import { notifier } from '@/utils/push/notifier';

const NOW = Date.now();

function booking(id, startsIn) {
  return {
    id,
    status: 'booked',
    event: { id, title: id, status: 'published', startsAt: new Date(NOW + startsIn).toISOString() },
  };
}

const BOOKINGS = [booking('soon', HOUR), booking('fair', 3 * DAY), booking('talk', 5 * DAY)];
const REMINDERS = { 'event-fair': NOW + 2 * DAY, 'event-talk': NOW + 4 * DAY };

const openApp = () => renderApp({ user: USERS.seeker, replies: { 'GET /me/bookings': page(BOOKINGS) } });

function expectReminders(expected) {
  const times = () => [...centre.scheduled].map(([id, { trigger }]) => [id, trigger.timestamp]);
  return waitFor(() => expect(Object.fromEntries(times())).toEqual(expected));
}

async function withReminders() {
  const app = await openApp();
  await expectReminders(REMINDERS);
  return app;
}

async function expectEventOpened(server, id) {
  await waitFor(() => expect(server.callsTo(`GET /events/${id}`)).not.toHaveLength(0));
  expect(screen.getAllByRole('heading', { name: 'Event' })).not.toHaveLength(0);
}

test('the press that starts the app opens its target once the screens exist', async () => {
  centre.permission = ALLOWED;
  await notifier.show(notice({ target: 'event', targetId: 'event-1' }));
  centre.launchedBy = centre.shown.get('notice-1');
  notifier.start();
  await notifier.askPermission();
  if (Platform.OS === 'ios') await pressNotification(centre.launchedBy);

  const { server } = await openApp();
  await expectEventOpened(server, 'event-1');
  expect(server.callsTo('POST /inbox/notice-1/read')).toHaveLength(1);
});

test('the device records its token, and shows only its own account’s pushes', async () => {
  const { server, transport } = await openApp();
  await waitFor(() =>
    expect(server.callsTo('POST /push-tokens')[0].body).toEqual({
      token: expect.any(String),
      platform: Platform.OS,
    }),
  );
  await transport.emit('inbox:new', notice({ id: 'not-mine', userId: 'someone-else' }));
  await transport.emit('inbox:new', notice());
  await waitFor(() => expect([...centre.shown.values()]).toMatchObject([{ body: 'A notice' }]));
  if (Platform.OS === 'android') {
    const { channelId, pressAction } = centre.shown.get('notice-1').android;
    expect(centre.channels.get(channelId)).toMatchObject({ name: 'Notices and reminders' });
    expect(pressAction).toMatchObject({ id: 'default', launchActivity: 'default' });
  }
});

test('a reminder needs no exact alarm, opens its event, and is replaced by the server’s', async () => {
  notifier.start();
  const { server, transport } = await withReminders();
  const reminder = centre.scheduled.get('event-fair');
  expect(reminder.body).toMatch(/^fair starts \w{3} \d/);
  expect(reminder.trigger.alarmManager).toBeUndefined();
  await pressNotification(reminder);
  await expectEventOpened(server, 'fair');

  await transport.emit('inbox:new', notice({ kind: 'eventReminder', target: 'event', targetId: 'fair' }));
  await waitFor(() => expect([...centre.shown.keys()]).toEqual([reminder.id]));
});

test('with notifications denied a push is a toast, and reminders wait until they are allowed', async () => {
  centre.answer = DENIED;
  const { transport } = await openApp();
  await transport.emit('inbox:new', notice());
  expect(await screen.findByText('A notice')).toBeOnTheScreen();
  expect([centre.permission, centre.shown.size, centre.scheduled.size]).toEqual([DENIED, 0, 0]);

  centre.permission = ALLOWED;
  await transport.emit('connection', { connected: true });
  await expectReminders(REMINDERS);
});

test('a cancelled booking drops its reminder, and a moved event moves it', async () => {
  const { server, transport } = await withReminders();
  server.replies['GET /me/bookings'] = page([booking('fair', 8 * DAY)]);
  await transport.emit('changed', { topics: ['events'] });
  await expectReminders({ 'event-fair': NOW + 7 * DAY });
});

test('bookings on later pages get their reminders too', async () => {
  const inPages = ({ params }) =>
    params.cursor ? page(BOOKINGS.slice(2)) : page(BOOKINGS.slice(0, 2), 'more');
  await renderApp({ user: USERS.seeker, replies: { 'GET /me/bookings': inPages } });
  await expectReminders(REMINDERS);
});

test('turning events off drops every reminder', async () => {
  const { server, transport } = await withReminders();
  server.replies['GET /me/notifications'] = { events: false };
  await transport.emit('changed', { topics: ['me'] });
  await expectReminders({});
});

test('signing out drops every reminder and every notice on show', async () => {
  const { store, transport } = await withReminders();
  await transport.emit('inbox:new', notice());
  await waitFor(() => expect(centre.shown.size).toBe(1));
  await act(async () => store.dispatch(signOut()));
  await expectReminders({});
  expect(centre.shown.size).toBe(0);
});
