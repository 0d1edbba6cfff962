import { screen } from '@testing-library/react-native';
import { qrTexts } from '@/constants/texts/qr';
import { welcomeTexts } from '@/constants/texts/welcome';
import { page, refuse } from '@/testing/fakeServer';
import { notice } from '@/testing/notices';
import { renderApp, USERS } from '@/testing/render';

const link = 'qr/FAIR27';

test('a valid code leads a visitor to Welcome', async () => {
  await renderApp({ link, replies: { 'GET /qr/FAIR27': { code: 'FAIR27', source: 'Fair' } } });
  expect(await screen.findByText(welcomeTexts.qrPending)).toBeOnTheScreen();
});

test('a member redeems the code once and lands in the Inbox', async () => {
  const message = notice({ kind: 'qrLink', url: 'https://fair.example/guide' });
  const replies = { 'POST /qr/FAIR27/redeem': message, 'GET /inbox': page([message]) };
  const { server } = await renderApp({ user: USERS.seeker, link, replies });
  expect(await screen.findByText('A notice')).toBeOnTheScreen();
  expect(server.callsTo('POST /qr/FAIR27/redeem')).toHaveLength(1);
});

test('a refused code says so', async () => {
  await renderApp({ link, replies: { 'GET /qr/FAIR27': refuse(409, 'QR_INVALID') } });
  expect(await screen.findByText('This code is no longer valid')).toBeOnTheScreen();
  expect(screen.getByLabelText(qrTexts.tryAnother)).toBeOnTheScreen();
});
