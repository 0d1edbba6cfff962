import { ALLOWED, centre, DENIED, pressNotification } from '@/testing/notifee';
import { describeChanges } from '@job-scouting/contract/changes';
import { DAY, MINUTE, shift } from '@job-scouting/contract/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signOut } from '@/store/signOut';
import { notice, reminder } from '@/testing/notices';
import { openLink, renderApp, USERS } from '@/testing/render';
import { notifier } from '@/utils/push/notifier';

const NOW = new Date().toISOString();

const REMINDERS = [
  reminder('eventReminder', shift(NOW, DAY), { title: 'Within 24 hours: Kumo fair' }),
  reminder('interviewInAnHour', shift(NOW, 2 * DAY), { title: 'Within an hour: interview with Kumo' }),
  reminder('scoutExpiring', shift(NOW, 3 * DAY), { title: 'The scout from Kumo expires within two days' }),
];

const openApp = (user = USERS.seeker) =>
  renderApp({ user, replies: { 'GET /push/reminders': { items: REMINDERS } } });

const scheduled = () => [...centre.scheduled.values()];

function expectReminders(expected) {
  const times = expected.map(({ at }) => Date.parse(at));
  return waitFor(() => expect(scheduled().map(({ trigger }) => trigger.timestamp)).toEqual(times));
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
  await notifier.show(notice({ target: 'event', targetId: 'event-1' }), { discreet: true });
  centre.launchedBy = centre.shown.get('notice-1');
  notifier.start();
  await notifier.askPermission();
  if (Platform.OS === 'ios') await pressNotification(centre.launchedBy);

  const { server } = await openApp();
  await expectEventOpened(server, 'event-1');
  expect(server.callsTo('POST /inbox/notice-1/read')).toHaveLength(1);
});

test('the device records its token, and shows only its own account’s pushes, with a sound', async () => {
  centre.channels.set('notices', { id: 'notices' });
  const { server, transport } = await withReminders();
  await waitFor(() =>
    expect(server.callsTo('POST /push-tokens')[0].body).toEqual({
      token: expect.any(String),
      platform: Platform.OS,
    }),
  );
  await transport.emit('inbox:new', notice({ id: 'not-mine', userId: 'someone-else' }));
  await transport.emit('inbox:new', notice());
  await waitFor(() => expect([...centre.shown.keys()]).toEqual(['notice-1']));

  const android = { channelId: 'alerts', pressAction: { id: 'default', launchActivity: 'default' } };
  for (const notification of [...centre.shown.values(), ...scheduled()])
    expect(notification).toMatchObject(Platform.OS === 'ios' ? { ios: { sound: 'default' } } : { android });
  if (Platform.OS === 'android')
    expect([...centre.channels.values()]).toMatchObject([
      { id: 'alerts', name: 'Notices and reminders', sound: 'default' },
    ]);
});

test('a seeker’s notifications name no company, until Settings turns details on', async () => {
  const { store, transport } = await withReminders();
  const title = 'Kumo sent you a scout';
  await transport.emit('inbox:new', notice({ type: 'scoutSent', title }));
  await waitFor(() => expect(centre.alerts).toEqual(['You have a new notice']));
  expect(JSON.stringify([...centre.shown, ...centre.scheduled])).not.toContain('Kumo');

  await openLink('settings');
  fireEvent.press(await screen.findByText('Show details'));
  await transport.emit('inbox:new', notice({ id: 'second', type: 'scoutSent', title }));
  await waitFor(() => expect(centre.alerts.at(-1)).toBe(title));
  expect(scheduled().map(({ body }) => body)).toEqual(
    REMINDERS.map((each) => expect.stringContaining(each.title)),
  );

  await act(async () => store.dispatch(signOut()));
  expect(store.getState().preferences.notificationDetails).toBe(false);
});

test('a recruiter’s notifications have their details, as plain text', async () => {
  const { transport } = await openApp(USERS.recruiter);
  await transport.emit('inbox:new', notice({ userId: USERS.recruiter.id, title: '<b>R&D' }));
  await waitFor(() => expect(centre.alerts).toEqual([Platform.OS === 'ios' ? '<b>R&D' : '&lt;b>R&amp;D']));
});

test('a reminder fires while the phone dozes, without an exact alarm, and opens its screen', async () => {
  notifier.start();
  const { server } = await withReminders();
  const { AlarmType } = await import('@notifee/react-native');
  expect(scheduled()[0].trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  await pressNotification(scheduled()[0]);
  await expectEventOpened(server, 'fair');
});

test('of a reminder and the server’s copy, only the first to come is shown', async () => {
  const { transport } = await withReminders();
  const copyOf = ({ at, ...fields }) => notice({ ...fields, id: fields.type, createdAt: shift(at, MINUTE) });
  const [fired, late, last] = REMINDERS;
  centre.scheduled.delete(scheduled()[0].id);
  await transport.emit('inbox:new', copyOf(fired));
  await transport.emit('inbox:new', copyOf(late));
  await waitFor(() => expect(centre.alerts).toEqual(['You have an appointment within an hour']));
  await expectReminders([last]);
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

test('reminders follow a change to a booking, a scout, an interview or a toggle', async () => {
  const { server, transport } = await withReminders();
  for (const [index, topic] of ['events', 'scouts', 'interviews', 'me'].entries()) {
    const items = [reminder('eventReminder', shift(NOW, (10 + index) * DAY))];
    server.replies['GET /push/reminders'] = { items };
    await transport.emit('changed', describeChanges(topic));
    await expectReminders(items);
  }
});

test('signing out drops every reminder and every notice on show', async () => {
  const { store, transport } = await withReminders();
  await transport.emit('inbox:new', notice());
  await waitFor(() => expect(centre.shown.size).toBe(1));
  await act(async () => store.dispatch(signOut()));
  await expectReminders([]);
  expect(centre.shown.size).toBe(0);
});
