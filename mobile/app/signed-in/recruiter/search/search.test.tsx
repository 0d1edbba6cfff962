import { describeChanges, one } from '@job-scouting/contract/changes';
import { REFUSALS } from '@job-scouting/contract/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { page, refuse } from '@/testing/fakeServer';
import { choose, renderApp, USERS } from '@/testing/render';
import { ANONYMOUS_SEEKER, scoutOf } from '@/testing/scouts';

const CODE = ANONYMOUS_SEEKER.publicCode;
const result = (changes = {}) => ({
  seeker: ANONYMOUS_SEEKER,
  favorite: false,
  scout: null,
  passed: false,
  ...changes,
});
const open = (link, replies) => renderApp({ user: USERS.recruiter, link, replies });
const heart = () => screen.getByLabelText(`Favorite ${CODE}`);

async function openSearch(replies = {}) {
  const app = await open('search', { 'GET /seekers': page([result()]), ...replies });
  await screen.findByText(CODE);
  return app;
}

test('filters reach the server, and a chip removes its own', async () => {
  const { server } = await openSearch({ 'GET /skills': { items: ['Golang'] } });
  const asked = () => server.callsTo('GET /seekers').at(-1).params;
  choose('Area', 'osaka');
  choose('Graduation year', '2024');
  fireEvent.press(screen.getByLabelText('Skills'));
  fireEvent.changeText(await screen.findByLabelText('Search by skill'), 'go');
  fireEvent.press(await screen.findByLabelText('Add skill Golang'));
  await waitFor(() =>
    expect(asked()).toMatchObject({ area: ['osaka'], gradYear: [2024], skill: ['Golang'] }),
  );
  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByLabelText('Remove Osaka'));
  await waitFor(() => expect(asked()).toEqual({ gradYear: [2024], skill: ['Golang'] }));
});

test('a pasted list that is too long is refused with the limit, and stays in the box', async () => {
  await openSearch({ 'GET /skills': { items: [] } });
  const pasted = Array.from({ length: 50 }, (_, number) => `技能${number}`).join('、');
  fireEvent.press(screen.getByLabelText('Skills'));
  fireEvent.changeText(await screen.findByLabelText('Search by skill'), pasted);
  expect(await screen.findByText('Search by at most 30 skills in all')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search by skill')).toHaveDisplayValue(pasted);
});

test('a refused pass brings the card back and says why', async () => {
  await openSearch({ [`PUT /passes/${CODE}`]: refuse(409, 'PASS_LIMIT', REFUSALS.PASS_LIMIT) });
  fireEvent.press(screen.getByLabelText(`Pass on ${CODE}`));
  expect(screen.getByText(`Passed on ${CODE}`)).toBeOnTheScreen();
  await screen.findByText(REFUSALS.PASS_LIMIT);
  expect(await screen.findByLabelText(`Pass on ${CODE}`)).toBeEnabled();
});

test('a refused heart rolls back and says why', async () => {
  await openSearch({ [`PUT /favorites/${CODE}`]: refuse(429, 'RATE_LIMITED', 'Too many favorites today') });
  fireEvent.press(heart());
  expect(heart()).toBeChecked();
  await screen.findByText('Too many favorites today');
  await waitFor(() => expect(heart()).not.toBeChecked());
});

test.each([2, 3, 4])('%i quick taps end in the state of the last', async (taps) => {
  let favorite = false;
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const { server, store } = await openSearch({
    'GET /seekers': () => page([result({ favorite })]),
    [`PUT /favorites/${CODE}`]: () => slow.then(() => void (favorite = true)),
    [`DELETE /favorites/${CODE}`]: () => void (favorite = false),
  });
  for (let tap = 0; tap < taps; tap++) fireEvent.press(heart());
  await act(async () => answer());
  await waitFor(() => expect(store.getState().heartTaps).toEqual({}));
  const wanted = taps % 2 === 1;
  expect(favorite).toBe(wanted);
  expect(heart().props.accessibilityState.checked).toBe(wanted);
  expect(server.callsTo(`PUT /favorites/${CODE}`)).toHaveLength(1);
});

test('an open card gains the name and contacts on acceptance', async () => {
  const route = `GET /seekers/${CODE}`;
  const { server, transport } = await open(`seekers/${CODE}`, { [route]: result({ scout: scoutOf() }) });
  await screen.findByText(CODE);
  server.replies[route] = result({
    seeker: { ...ANONYMOUS_SEEKER, fullName: 'Mio Example', email: 'mio@example.com', phone: null },
    scout: scoutOf({ status: 'accepted' }),
  });
  await transport.emit('changed', describeChanges(one('seekers', CODE)));
  expect(await screen.findByText('Mio Example')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write to mio@example.com')).toBeOnTheScreen();
});
