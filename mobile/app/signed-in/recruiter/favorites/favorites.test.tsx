import { fireEvent, screen } from '@testing-library/react-native';
import { page } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';
import { ANONYMOUS_SEEKER } from '@/testing/scouts';

const CODE = ANONYMOUS_SEEKER.publicCode;

test('a favorite removed from the list comes back with a tap on the toast', async () => {
  const row = { seeker: ANONYMOUS_SEEKER, createdAt: '2026-01-05T12:00:00.000Z', scout: null };
  let rows = [row];
  await renderApp({
    user: USERS.recruiter,
    link: 'favorites',
    replies: {
      'GET /favorites': () => page(rows),
      [`DELETE /favorites/${CODE}`]: () => void (rows = []),
      [`PUT /favorites/${CODE}`]: () => void (rows = [row]),
    },
  });
  fireEvent.press(await screen.findByLabelText(`Favorite ${CODE}`));
  const toast = screen.getByText(`Removed ${CODE}. Tap to undo.`);
  await screen.findByText('No favorites yet');
  fireEvent.press(toast);
  expect(await screen.findByLabelText(`Favorite ${CODE}`)).toBeChecked();
});
