import { describeChanges } from '@job-scouting/contract/changes';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, useMediaLibraryPermissions } from 'expo-image-picker';
import { refuse } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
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
  await screen.findByText(/^Profile saved/);
  expect(saves()).toMatchObject([{ gradYear: 2024, skills: ['SQL', 'Go', 'Figma'] }]);
});

test('with photos denied the picker is hidden, and the profile still saves', async () => {
  useMediaLibraryPermissions.mockReturnValue([{ status: 'denied' }]);
  await openEditor();
  expect(screen.getByText(/Photos are off/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add photo')).toBeNull();
  await press('Save profile');
  await screen.findByText(/^Profile saved/);
});

test.each([
  ['saved', 1000, PROFILE, 'Photo saved'],
  ['refused', 1000, refuse(400, 'VALIDATION', 'Not a picture'), 'Not a picture'],
  ['too large to send', 20_000_000, PROFILE, /over 15 MB/],
])('no copy stays on the phone of a photo that is %s', async (_, fileSize, reply, toast) => {
  const copy = new File(Paths.cache, 'picked.jpg');
  copy.write('pixels');
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: copy.uri, fileSize }] });
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (uri) => ({ blob: () => new File(uri).bytes() }));
  const { server } = await openEditor();
  server.replies['PUT /me/photo'] = reply;

  await press('Add photo');
  await screen.findByText(toast);
  expect(copy.exists).toBe(false);
});

test('input survives a failed save', async () => {
  const { server } = await openEditor();
  server.replies['PUT /me/profile'] = refuse(500, 'INTERNAL', 'Not saved');
  type('Self-introduction', 'I build things');
  await press('Save profile');
  await screen.findByText('Not saved');
  expect(screen.getByLabelText('Self-introduction')).toHaveDisplayValue('I build things');
});

test('a change from another device reaches untouched fields and spares typed ones', async () => {
  const { server, transport, saves } = await openEditor();
  type('Self-introduction', 'I build things');
  server.replies['GET /me/profile'] = { ...PROFILE, visible: true };
  await transport.emit('changed', describeChanges('profile'));
  await screen.findByText('Your profile is visible');
  await press('Save profile');
  await screen.findByText(/^Profile saved/);
  expect(saves()).toMatchObject([{ intro: 'I build things', visible: true }]);
});
