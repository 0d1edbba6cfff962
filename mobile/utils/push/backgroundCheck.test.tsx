import { ALLOWED, centre, pressNotification } from '@/testing/notifee';
import { DAY, shift } from '@job-scouting/contract/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openStore } from '@/store/persistence';
import { notificationDetailsChosen } from '@/store/preferences';
import { signedIn } from '@/store/session';
import { signOut } from '@/store/signOut';
import { registered, runBackgroundTasks } from '@/testing/backgroundTask';
import { refuse } from '@/testing/fakeServer';
import { notice, reminder } from '@/testing/notices';
import { renderApp, USERS } from '@/testing/render';
import '@/index';

const NOW = new Date().toISOString();
const SCOUT = notice({
  type: 'scoutSent',
  title: 'Kumo sent you a scout',
  target: 'scout',
  targetId: 'scout-1',
});
const bodies = (notifications) => [...notifications.values()].map(({ body }) => body);

async function signIn() {
  centre.permission = ALLOWED;
  const store = await openStore();
  store.dispatch(signedIn({ token: 'secret', user: USERS.seeker }));
  const app = await renderApp({ store, replies: { 'GET /push/notices': { items: [SCOUT], since: NOW } } });
  await waitFor(() => expect([...registered.values()]).toEqual([{ minimumInterval: 15 }]));
  return app;
}

test('a closed app shows each notice once, discreetly, and a press opens its screen', async () => {
  const { server, transport } = await signIn();
  const message = notice({ id: 'message', type: 'newMessage', title: 'New message from Kumo' });
  await transport.emit('inbox:new', message);
  screen.unmount();

  server.replies['GET /push/notices'].items = [message, SCOUT];
  expect(await runBackgroundTasks()).toEqual(['success']);
  await runBackgroundTasks();
  expect(centre.alerts).toEqual(['You have a new message', 'You have a new notice']);
  expect(server.callsTo('GET /push/notices').at(-1)).toMatchObject({
    params: { since: NOW },
    headers: { Authorization: 'Bearer secret' },
  });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Kumo');

  server.replies['GET /push/notices'].items = [{ ...message, createdAt: NOW }];
  await runBackgroundTasks();
  expect(centre.alerts).toHaveLength(3);

  await pressNotification(centre.shown.get(SCOUT.id));
  const reopened = await renderApp({ store: await openStore() });
  await waitFor(() => expect(reopened.server.callsTo('GET /scouts/scout-1')).not.toHaveLength(0));
});

test('it brings the reminders up to date, with details once they are turned on, and survives an outage', async () => {
  const { server, store } = await signIn();
  await act(async () => store.dispatch(notificationDetailsChosen(true)));
  screen.unmount();
  server.replies['GET /push/reminders'] = {
    items: [reminder('scoutExpiring', shift(NOW, DAY), { title: 'The scout from Kumo expires' })],
  };
  await runBackgroundTasks();
  server.down = true;
  expect(await runBackgroundTasks()).toEqual(['failed']);
  expect(centre.alerts).toEqual([SCOUT.title]);
  expect(bodies(centre.scheduled)).toEqual([
    expect.stringMatching(/^The scout from Kumo expires \(\w{3} \d/),
  ]);

  server.down = false;
  server.replies['GET /push/reminders'] = { items: [] };
  await runBackgroundTasks();
  expect(centre.scheduled.size).toBe(0);
});

test('signing out stops it, also in the middle of a check', async () => {
  const { server, store } = await signIn();
  server.replies['GET /push/notices'] = async () => {
    await act(async () => store.dispatch(signOut()));
    return { items: [SCOUT], since: NOW };
  };
  await runBackgroundTasks();
  await waitFor(() => expect(registered.size).toBe(0));
  expect(centre.alerts).toEqual([]);
});

test('a sign-out from another device stops it, and clears the phone', async () => {
  const { server } = await signIn();
  screen.unmount();
  server.replies['GET /push/reminders'] = { items: [reminder('interviewInADay', shift(NOW, DAY))] };
  await runBackgroundTasks();
  expect([centre.shown.size, centre.scheduled.size]).toEqual([1, 1]);
  server.replies['GET /push/notices'] = refuse(401, 'UNAUTHENTICATED');
  await runBackgroundTasks();
  expect([centre.shown.size, centre.scheduled.size, registered.size]).toEqual([0, 0, 0]);
});
