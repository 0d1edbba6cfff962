import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { page } from '@/testing/fakeServer';
import { renderPart, USERS } from '@/testing/render';
import ColleaguesScreen from './ColleaguesScreen';

test('a colleague is removed only after confirming', async () => {
  let members = [{ id: 'ren', name: 'Ren', joinedAt: '2026-01-05T12:00:00.000Z', isMe: false }];
  const { server } = await renderPart(<ColleaguesScreen />, {
    user: USERS.recruiter,
    replies: {
      'GET /company/members': () => page(members),
      'DELETE /company/members/ren': () => void (members = []),
    },
  });
  fireEvent.press(await screen.findByLabelText('Remove Ren'));
  const confirm = await screen.findByLabelText('Remove colleague');
  expect(server.callsTo('DELETE /company/members/ren')).toHaveLength(0);
  fireEvent.press(confirm);
  await waitFor(() => expect(screen.queryByText('Ren')).toBeNull());
});
