import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { page, refuse } from '@/testing/fakeServer';
import { choose, renderApp, USERS } from '@/testing/render';

const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

function becomes(role) {
  let user = USERS.newcomer;
  return { 'GET /me': () => user, 'POST /me/role': () => (user = { ...USERS[role], id: user.id }) };
}

test('a seeker confirms that the role is permanent, and starts in the Profile editor', async () => {
  const { server } = await renderApp({ user: USERS.newcomer, replies: becomes('seeker') });
  await press('Seeker');
  await press('Continue');
  expect(await screen.findByText(/This choice is permanent/)).toBeOnTheScreen();
  expect(server.callsTo('POST /me/role')).toEqual([]);

  await press('Confirm');
  expect(await screen.findByLabelText('Back')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Profile' })).not.toHaveLength(0);
  expect(server.callsTo('POST /me/role')[0].body).toEqual({ role: 'seeker' });
});

test('a recruiter fills in every field of a new company before being asked to confirm', async () => {
  const { server } = await renderApp({ user: USERS.newcomer, replies: becomes('recruiter') });
  await press('Recruiter');
  await press('Continue');
  expect(await screen.findAllByText('This is required')).toHaveLength(4);

  type('Your name', ' Ren Sato ');
  type('Company name', 'Kumo Works');
  choose('Industry', 'software');
  choose('Area', 'osaka');
  await press('Continue');
  await press('Confirm');
  expect(await screen.findByLabelText('Search')).toBeOnTheScreen();
  expect(server.callsTo('POST /me/role')[0].body).toEqual({
    role: 'recruiter',
    name: 'Ren Sato',
    company: { name: 'Kumo Works', industry: 'software', area: 'osaka' },
  });
});

test('a recruiter with no company joins by invite, and a refusal keeps what was typed', async () => {
  const { server } = await renderApp({
    user: { ...USERS.recruiter, companyId: null },
    replies: { 'POST /me/role': refuse(409, 'INVITE_INVALID', 'This invite is used') },
  });
  expect(screen.queryByLabelText('Seeker')).toBeNull();
  type('Your name', 'Ren');
  fireEvent.press(screen.getByText('I have an invite'));
  type('Invite code', 'ａｂ12-cd');
  await press('Continue');
  expect(await screen.findByText('This invite is used')).toBeOnTheScreen();
  expect(server.callsTo('POST /me/role')[0].body).toEqual({
    role: 'recruiter',
    name: 'Ren',
    invite: 'AB12CD',
  });
  expect(screen.getByDisplayValue('ａｂ12-cd')).toBeOnTheScreen();

  server.replies['POST /me/role'] = refuse(400, 'VALIDATION', 'Check', { fields: { name: 'Too short' } });
  await waitFor(() => expect(screen.getByLabelText('Continue')).toBeEnabled());
  await press('Continue');
  expect(await screen.findByText('Too short')).toBeOnTheScreen();
});

test('an operator is pointed to the back office', async () => {
  await renderApp({ user: USERS.operator });
  expect(screen.getByLabelText('Open the back office')).toBeOnTheScreen();
});

test('a true namesake goes on from "already here" to the confirmation', async () => {
  const namesake = {
    id: 'other',
    name: 'Kumo Works Inc.',
    industry: 'software',
    area: 'tokyo',
    verified: true,
  };
  const replies = { ...becomes('recruiter'), 'GET /namesakes': page([namesake]) };
  await renderApp({ user: USERS.newcomer, replies });
  await press('Recruiter');
  type('Your name', 'Ren');
  type('Company name', 'Kumo Works');
  choose('Industry', 'software');
  choose('Area', 'osaka');
  await press('Continue');
  expect(await screen.findByText('Kumo Works Inc.')).toBeOnTheScreen();
  await press('Mine is a different company');
  await press('Confirm');
  expect(await screen.findByLabelText('Search')).toBeOnTheScreen();
});
