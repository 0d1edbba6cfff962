import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { markChanged } from '@/store/live/stale';
import { useInboxInfiniteQuery } from '@/store/api/inbox';
import { page, refuse } from '@/testing/fakeServer';
import { renderPart } from '@/testing/render';
import { byId, PagedList } from './PagedList';

const drawRow = jest.fn((item) => <Text>{item.title}</Text>);
const row = (id, title = `Row ${id}`) => ({ id, title });

function List() {
  const empty = { icon: 'mail', title: 'Nothing yet', text: 'Come back later' };
  return <PagedList query={useInboxInfiniteQuery()} renderItem={drawRow} keyOf={byId} empty={empty} />;
}

const renderList = (reply) => renderPart(<List />, { replies: { 'GET /inbox': reply } });
const refresh = (store) => act(async () => store.dispatch(markChanged(['inbox'])));

test('a failed list says why, and Retry loads it', async () => {
  const { server } = await renderList(refuse(500, 'INTERNAL', 'The server failed'));
  expect(await screen.findByText('The server failed')).toBeOnTheScreen();
  server.replies['GET /inbox'] = page([]);
  fireEvent.press(screen.getByLabelText('Retry'));
  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test('the next page follows the cursor, and repeats no row', async () => {
  await renderList(({ params }) =>
    params.cursor === 'next' ? page([row('b'), row('c')]) : page([row('a'), row('b')], 'next'),
  );
  fireEvent(await screen.findByText('Row a'), 'endReached');
  await screen.findByText('Row c');
  expect(screen.getAllByText(/^Row/).map((text) => text.props.children)).toEqual(['Row a', 'Row b', 'Row c']);
});

test('an end that is reached during a refresh still brings the next page', async () => {
  const reply = ({ params }) => (params.cursor ? page([row('b')]) : page([row('a')], 'next'));
  const { server, store } = await renderList(reply);
  await screen.findByText('Row a');
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  server.replies['GET /inbox'] = (call) => answered.then(() => reply(call));
  await refresh(store);
  await act(() => new Promise(requestAnimationFrame));
  fireEvent(screen.getByText('Row a'), 'endReached');
  answer();
  expect(await screen.findByText('Row b')).toBeOnTheScreen();
});

test('a refresh draws only the row that changed', async () => {
  const { server, store } = await renderList(page([row('a'), row('b')]));
  await screen.findByText('Row b');
  drawRow.mockClear();
  server.replies['GET /inbox'] = page([row('a'), row('b', 'Changed')]);
  await refresh(store);
  await screen.findByText('Changed');
  expect(drawRow.mock.calls).toEqual([[row('b', 'Changed')]]);
});

test('rows go when the server no longer allows them', async () => {
  const { server, store } = await renderList(page([row('a')]));
  await screen.findByText('Row a');
  server.replies['GET /inbox'] = refuse(403, 'FORBIDDEN');
  await refresh(store);
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Row a')).toBeNull();
});
