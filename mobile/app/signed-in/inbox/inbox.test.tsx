import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { page } from '@/testing/fakeServer';
import { notice } from '@/testing/notices';
import { renderApp, USERS } from '@/testing/render';

function openInbox(message) {
  const replies = {
    'GET /inbox': () => page([message]),
    'POST /inbox/notice-1/read': () => (message = { ...message, read: true }),
  };
  return renderApp({ user: USERS.seeker, link: 'inbox', replies });
}

const pressNotification = async () => fireEvent.press(await screen.findByLabelText('Unread'));

test('a pressed notice becomes read', async () => {
  await openInbox(notice());
  await pressNotification();
  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
  expect(screen.getByText('A notice')).toBeOnTheScreen();
});

test.each([
  ['scout', 'Scout'],
  ['company', 'Company'],
  ['event', 'Event'],
])('a notice about a %s opens it', async (target, heading) => {
  await openInbox(notice({ target, targetId: 'target-1' }));
  await pressNotification();
  expect(await screen.findByLabelText('Back')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: heading })).not.toHaveLength(0);
});

test('without system notifications a push is a toast that opens its notice', async () => {
  const { server, transport } = await renderApp({ user: USERS.seeker });
  await transport.emit('inbox:new', notice({ target: 'event', targetId: 'event-1' }));
  fireEvent.press(await screen.findByText('A notice'));
  expect(await screen.findByLabelText('Back')).toBeOnTheScreen();
  await waitFor(() => expect(server.callsTo('POST /inbox/notice-1/read')).toHaveLength(1));
});
