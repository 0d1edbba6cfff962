import { describeChanges } from '@job-scouting/contract/changes';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { page } from '@/testing/fakeServer';
import { COUNTS, renderApp, USERS } from '@/testing/render';
import { scoutOf } from '@/testing/scouts';

const PAGE_SIZE = 2;
const { company } = scoutOf();
const favoriteOf = (changes = {}) => ({
  company,
  createdAt: new Date().toISOString(),
  isNew: true,
  answer: null,
  hidden: false,
  positions: [],
  scout: null,
  nextEvent: null,
  ...changes,
});

async function openMyArea(favorites, link = 'my-area') {
  AppState.currentState = 'active';
  const held = { favorites };
  const app = await renderApp({
    user: USERS.seeker,
    link,
    replies: {
      'GET /scouts': page([]),
      'GET /me/reach': { companiesViewed: 0, favorites: 0, scouts: 0, weeks: [] },
      'GET /me/bookings': page([]),
      'GET /me/favorited-by': ({ params }) =>
        params.cursor
          ? page(held.favorites.slice(PAGE_SIZE))
          : page(held.favorites.slice(0, PAGE_SIZE), held.favorites[PAGE_SIZE] && 'more'),
      'GET /me/counts': () => ({
        ...COUNTS,
        favorites: held.favorites.length,
        newFavorites: held.favorites.filter(({ isNew }) => isNew).length,
      }),
      'POST /me/favorited-by/seen': () => {
        held.favorites = held.favorites.map((favorite) => ({ ...favorite, isNew: false }));
      },
      'PUT /me/blocks/company-1': () => {
        held.favorites = [];
      },
    },
  });
  const change = (next) => {
    held.favorites = next;
    return app.transport.emit('changed', describeChanges('favorites'));
  };
  return { ...app, change };
}

test('a favorite appears and disappears while the tab is open', async () => {
  const { change } = await openMyArea([]);
  await screen.findByText('No favorites yet');
  await change([favoriteOf()]);
  expect(await screen.findByText('Example Works')).toBeOnTheScreen();
  await change([]);
  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

test('seeing the tab clears the badge, and the New mark stays until the seeker leaves', async () => {
  const favorite = favoriteOf();
  const { server } = await openMyArea([favorite], 'my-area?tab=scouts');
  await screen.findByLabelText('My area, 1 new');
  expect(server.callsTo('POST /me/favorited-by/seen')).toHaveLength(0);

  fireEvent.press(screen.getByText('Favorited me'));
  await screen.findByLabelText('My area');
  await waitFor(() => expect(server.callsTo('GET /me/favorited-by')).toHaveLength(2));
  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(server.callsTo('POST /me/favorited-by/seen')).toMatchObject([
    { body: { until: favorite.createdAt } },
  ]);

  fireEvent.press(screen.getByText('Booked events'));
  await screen.findByText('No booked events');
  fireEvent.press(screen.getByText('Favorited me'));
  await screen.findByText('Example Works');
  expect(screen.queryByText('New')).toBeNull();
});

test('a new favorite on a later page keeps its New mark', async () => {
  const favorites = ['A', 'B', 'C', 'Old'].map((id) =>
    favoriteOf({ company: { ...company, id, name: `${id} Works` }, isNew: id !== 'Old' }),
  );
  const { server } = await openMyArea(favorites);
  await waitFor(() => expect(server.callsTo('GET /me/favorited-by')).toHaveLength(2));
  await act(async () => {});
  fireEvent.press(screen.getByLabelText('Show more'));
  await screen.findByText('Old Works');
  expect(screen.getAllByText('New')).toHaveLength(3);
});

test('a favorite that was answered elsewhere is not New, though an older one is', async () => {
  await openMyArea([
    favoriteOf({ company: { ...company, id: 'answered' }, isNew: false, answer: 'interested' }),
    favoriteOf(),
  ]);
  await screen.findByText('New');
  expect(screen.getByTestId('favorited-by-answered')).not.toHaveTextContent(/New/);
});

test('a company is blocked from its card', async () => {
  await openMyArea([favoriteOf({ isNew: false })]);
  for (const label of ['More options for Example Works', 'Block company', 'Block'])
    fireEvent.press(await screen.findByLabelText(label));
  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

test.each([
  ['favorites', 'No favorites yet', 'GET /me/favorited-by'],
  ['bookings', 'No booked events', 'GET /me/bookings'],
  ['scouts', 'No scouts yet', 'GET /scouts'],
])('a pull fetches the %s again', async (tab, empty, route) => {
  const { server } = await openMyArea([], `my-area?tab=${tab}`);
  await screen.findByText(empty);
  const before = server.callsTo(route).length;
  // Home lies underneath, with a control of its own.
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(server.callsTo(route)).toHaveLength(before + 1);
});
