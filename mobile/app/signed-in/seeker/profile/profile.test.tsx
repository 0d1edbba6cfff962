import { fireEvent, screen } from '@testing-library/react-native';
import { useMediaLibraryPermissions } from 'expo-image-picker';
import { refuse } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  useMediaLibraryPermissions: jest.fn(),
}));
beforeEach(() => useMediaLibraryPermissions.mockReturnValue([{ status: 'undetermined' }]));

const PROFILE = {
  publicCode: 'S-4K7P',
  photoUrl: null,
  fullName: 'Mina Okafor',
  email: 'mina@example.com',
  phone: null,
  gradYear: null,
  schoolOrEmployer: '',
  jobTypes: [],
  areas: [],
  skills: ['SQL'],
  intro: '',
  visible: false,
};

const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openEditor() {
  const replies = { 'GET /me/profile': PROFILE };
  const app = await renderApp({ user: USERS.seeker, link: 'profile', replies });
  app.server.replies['PUT /me/profile'] = ({ body }) =>
    (app.server.replies['GET /me/profile'] = { ...PROFILE, ...body });
  await screen.findByLabelText('Full name');
  return { ...app, saves: () => app.server.callsTo('PUT /me/profile').map(({ body }) => body) };
}

test('the meter follows the typing, and a save keeps skills that are not yet tags', async () => {
  const { saves } = await openEditor();
  expect(screen.getByText('20%')).toBeOnTheScreen();
  type('Graduation year', '２０２４');
  type('Skills', 'sql, Go、Figma');
  expect(await screen.findByText('40%')).toBeOnTheScreen();
  expect(screen.queryByText(/3 skills/)).toBeNull();

  await press('Save profile');
  await screen.findByText('Profile saved');
  expect(saves()).toMatchObject([{ gradYear: 2024, skills: ['SQL', 'Go', 'Figma'] }]);
});

test('with photos denied the picker is hidden, and the profile still saves', async () => {
  useMediaLibraryPermissions.mockReturnValue([{ status: 'denied' }]);
  await openEditor();
  expect(screen.getByText(/Photos are off/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add photo')).toBeNull();
  await press('Save profile');
  await screen.findByText('Profile saved');
});

test('input survives a failed save', async () => {
  const { server } = await openEditor();
  server.replies['PUT /me/profile'] = refuse(500, 'INTERNAL', 'Not saved');
  type('Intro', 'I build things');
  await press('Save profile');
  await screen.findByText('Not saved');
  expect(screen.getByLabelText('Intro')).toHaveDisplayValue('I build things');
});

test('a change from another device reaches untouched fields and spares typed ones', async () => {
  const { server, transport, saves } = await openEditor();
  type('Intro', 'I build things');
  server.replies['GET /me/profile'] = { ...PROFILE, visible: true };
  await transport.emit('changed', { topics: ['profile'] });
  await screen.findByText('Your profile is visible');
  await press('Save profile');
  await screen.findByText('Profile saved');
  expect(saves()).toMatchObject([{ intro: 'I build things', visible: true }]);
});
