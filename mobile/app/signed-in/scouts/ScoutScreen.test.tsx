import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AppState, Linking } from 'react-native';
import { NO_REPLY, refuse } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';
import { ANONYMOUS_SEEKER, scoutOf } from '@/testing/scouts';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PROFILE = {
  fullName: '',
  email: 'hana@example.com',
  phone: null,
  intro: 'I am Hana Mori',
  visible: true,
};

function openScout(scout, replies = {}) {
  return renderApp({
    user: USERS.seeker,
    link: 'scouts/scout-1',
    replies: { 'GET /scouts/scout-1': scout, 'GET /me/profile': PROFILE, ...replies },
  });
}

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('a scout that a link opens in the background is not marked read', async () => {
  AppState.currentState = 'background';
  const { server } = await openScout(scoutOf({ status: 'sent' }));
  await screen.findByText('We liked your profile.');
  expect(server.callsTo('POST /scouts/scout-1/read')).toEqual([]);
});

test('a scout past its time shows as expired and cannot be answered, whatever the server last said', async () => {
  await openScout(scoutOf({ expiresAt: '2020-01-01T00:00:00.000Z' }));
  await screen.findByText('Expired');
  expect(screen.queryByLabelText('Accept')).toBeNull();
  expect(screen.queryByLabelText('Decline')).toBeNull();
});

test('an unverified company cannot be accepted, and the screen says why', async () => {
  await openScout(scoutOf({ company: { ...scoutOf().company, verified: false } }));
  await screen.findByText('You can accept once the operators have checked this company.');
  expect(screen.getByLabelText('Accept')).toBeDisabled();
});

test('a name added while accepting is not saved silently when the public text holds it', async () => {
  const findings = [{ kind: 'name', field: 'intro', text: 'Hana Mori', start: 5, end: 14 }];
  const { server } = await openScout(scoutOf(), {
    'PUT /me/profile': ({ body }) =>
      body.acknowledged ? body : refuse(409, 'CONTACT_IN_PROFILE', '', { findings }),
    'POST /scouts/scout-1/accept': scoutOf({ status: 'accepted' }),
  });
  await press('Accept');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Hana Mori');
  await press('Accept and reveal');
  await screen.findByText(/Your public profile contains “Hana Mori”/);
  expect(server.callsTo('POST /scouts/scout-1/accept')).toEqual([]);

  await press('Accept anyway');
  await screen.findAllByText('Scout accepted');
  expect(server.callsTo('PUT /me/profile').at(-1).body).toEqual({
    ...PROFILE,
    fullName: 'Hana Mori',
    acknowledged: true,
  });
});

test.each([
  ['went through', scoutOf({ status: 'accepted' }), 'Scout accepted'],
  ['cannot be checked', NO_REPLY, /this may have gone through/],
])('an acceptance that got no answer and %s is reported as that', async (_, afterwards, report) => {
  const { server } = await openScout(scoutOf(), {
    'POST /scouts/scout-1/accept'() {
      server.replies['GET /scouts/scout-1'] = afterwards;
      return NO_REPLY;
    },
  });
  await press('Accept');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ren Sato');
  server.replies['PUT /me/profile'] = ({ body }) => body;
  await press('Accept and reveal');
  expect(await screen.findAllByText(report)).not.toEqual([]);
});

test('a company is blocked from its scout, after a question', async () => {
  const { server } = await openScout(scoutOf(), { 'PUT /me/blocks/company-1': undefined });
  await press('Block company');
  await screen.findByText('Block Example Works?');
  expect(server.callsTo('PUT /me/blocks/company-1')).toEqual([]);

  server.replies['GET /scouts/scout-1'] = scoutOf({ status: 'declined', closeReason: 'ended', seeker: null });
  await press('Block');
  await screen.findByText('This company can no longer see your profile or write to you.');
  expect(server.callsTo('PUT /me/blocks/company-1')).toHaveLength(1);
});

test('revealed contacts open the mail and phone apps, or are copied', async () => {
  const seeker = {
    ...ANONYMOUS_SEEKER,
    fullName: 'Hana Mori',
    email: 'a&b@example.com',
    phone: '+81 (90) 1234-5678',
  };
  await renderApp({
    user: USERS.recruiter,
    link: 'scouts/scout-1',
    replies: { 'GET /scouts/scout-1': scoutOf({ status: 'accepted', seeker }) },
  });
  Linking.openURL.mockResolvedValue(true);
  fireEvent.press(await screen.findByText(seeker.email));
  fireEvent.press(screen.getByText(seeker.phone));
  expect(Linking.openURL.mock.calls).toEqual([['mailto:a%26b@example.com'], ['tel:+819012345678']]);

  await press('Copy e-mail');
  expect(setStringAsync).toHaveBeenCalledWith(seeker.email);
});
