import { fireEvent, screen } from '@testing-library/react-native';
import { page } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';

const company = { id: 'acme', name: 'Acme', logoUrl: null };
const press = async (label) => fireEvent.press(await screen.findByLabelText(label));

test('a company found by name is blocked, then unblocked', async () => {
  let blocked = false;
  const replies = {
    'GET /me/blocks': () => page(blocked ? [{ company }] : []),
    'GET /companies': ({ params }) => page(params.q === 'acme' ? [{ ...company, blocked }] : []),
    'PUT /me/blocks/acme': () => void (blocked = true),
    'DELETE /me/blocks/acme': () => void (blocked = false),
  };
  await renderApp({ user: USERS.seeker, link: 'profile/blocks', replies });
  fireEvent.changeText(await screen.findByLabelText('Search for a company to block'), ' acme ');
  await press('Block Acme');
  await press('Block');
  await screen.findByLabelText('Unblock Acme');
  expect(blocked).toBe(true);

  await press('Unblock Acme');
  await press('Unblock');
  await screen.findByLabelText('Block Acme');
  expect(blocked).toBe(false);
});

test('a disclosure shows when the name was shared, exported and withdrawn', async () => {
  const disclosure = {
    company,
    revealedAt: '2027-03-01T12:00:00Z',
    exportedAt: '2027-03-03T12:00:00Z',
    revokedAt: '2027-03-05T12:00:00Z',
    revokeReason: 'block',
  };
  await renderApp({
    user: USERS.seeker,
    link: 'profile/disclosures',
    replies: { 'GET /me/disclosures': page([disclosure]) },
  });
  expect(await screen.findByText('Shared on 1 Mar 2027')).toBeOnTheScreen();
  expect(screen.getByText(/Exported to a file on 3 Mar 2027/)).toBeOnTheScreen();
  expect(screen.getByText(/Withdrawn on 5 Mar 2027, when you blocked it/)).toBeOnTheScreen();
});
