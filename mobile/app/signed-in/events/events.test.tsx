import { DAY, HOUR, shift } from '@job-scouting/contract/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';
import { now } from '@/utils/dates';

const startsAt = shift(now(), 3 * DAY);
const EVENT = {
  id: 'event-1',
  title: 'Open day',
  companyId: 'company-1',
  company: { id: 'company-1', name: 'Fictional Works', logoUrl: null },
  kind: 'session',
  mode: 'inPerson',
  description: '',
  startsAt,
  endsAt: shift(startsAt, HOUR),
  timeZone: 'UTC',
  place: 'Hall A',
  onlineUrl: null,
  capacity: 1,
  bookedCount: 0,
  seatsLeft: 1,
  status: 'published',
  myTicket: null,
};
const FULL = { ...EVENT, bookedCount: 1, seatsLeft: 0 };

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function book(eventAfter, reply) {
  const replies = { 'GET /events/event-1': EVENT };
  const { server } = await renderApp({ user: USERS.seeker, link: 'events/event-1', replies });
  await screen.findByText('1 seat left');
  Object.assign(server.replies, { 'GET /events/event-1': eventAfter, 'POST /events/event-1/book': reply });
  await press('Book');
}

test('whoever books the last seat gets a ticket and can still cancel', async () => {
  await book({ ...FULL, myTicket: { id: 'booking-1', ticketCode: 'AB12CD', status: 'booked' } }, {});
  expect(await screen.findByText('Your ticket: AB12CD')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
});

test('losing the last seat turns Book into Full', async () => {
  await book(FULL, refuse(409, 'FULL', 'Full'));
  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();
});

test('publishing again after a refusal reuses the draft', async () => {
  const draft = { ...EVENT, status: 'draft' };
  const replies = {
    'POST /events': draft,
    'PUT /events/event-1': draft,
    'POST /events/event-1/publish': refuse(409, 'EVENT_STARTED', 'Too late'),
  };
  const { server } = await renderApp({ user: USERS.recruiter, link: 'company/event', replies });
  for (const [label, text] of Object.entries({ Title: 'Open day', Place: 'Hall A', Capacity: '１０' })) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await press('Publish');
  await screen.findByText('Too late');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled());
  server.replies['POST /events/event-1/publish'] = EVENT;
  await press('Publish');
  await screen.findByText('The event is published.');
  await waitFor(() => expect(screen.queryByLabelText('Capacity')).toBeNull());
  expect(server.callsTo('POST /events').map(({ body }) => body.capacity)).toEqual([10]);
});
