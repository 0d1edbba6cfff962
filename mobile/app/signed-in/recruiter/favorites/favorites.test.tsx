import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { page, refuse } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';
import { ANONYMOUS_SEEKER } from '@/testing/scouts';

const CODE = ANONYMOUS_SEEKER.publicCode;
const heart = () => screen.getByLabelText(`Favorite ${CODE}`);

test('a removed favorite keeps its row, and its heart stays empty if the undo is refused', async () => {
  let rows = [
    {
      seeker: ANONYMOUS_SEEKER,
      createdAt: '2026-01-05T12:00:00.000Z',
      favorite: true,
      interested: false,
      scout: null,
    },
  ];
  const { server } = await renderApp({
    user: USERS.recruiter,
    link: 'favorites',
    replies: {
      'GET /favorites': () => page(rows),
      [`DELETE /favorites/${CODE}`]: () => void (rows = []),
      [`PUT /favorites/${CODE}`]: refuse(429, 'RATE_LIMITED', 'Too many'),
    },
  });
  await waitFor(heart);
  const fetches = server.callsTo('GET /favorites').length;
  fireEvent.press(heart());
  await waitFor(() => expect(server.callsTo('GET /favorites')).toHaveLength(fetches + 1));
  expect(heart()).not.toBeChecked();

  fireEvent.press(heart());
  expect(heart()).toBeChecked();
  await screen.findByText('Too many');
  await waitFor(() => expect(heart()).not.toBeChecked());
});
