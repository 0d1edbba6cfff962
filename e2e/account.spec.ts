import { readFile } from 'node:fs/promises';
import { createInvite } from '../server/src/testing/companies';
import { expect, expectAccessible, test } from './harness';
import { button, text } from './harness/controls';
import { SMALL_PHONE } from './harness/windows';

const LINKS = {
  TERMS_URL: 'https://service.example/terms',
  PRIVACY_URL: 'https://service.example/privacy',
  CONTACT_EMAIL: 'help@service.example',
};
test.use({ environment: LINKS });

async function expectOpens(page, label, url) {
  await page.context().route(url, (route) => route.fulfill({ body: label }));
  const [tab] = await Promise.all([page.context().waitForEvent('page'), button(page, label).click()]);
  await expect(tab).toHaveURL(url);
  await tab.close();
}

test('Welcome offers each provider and the terms, on a small phone too', async ({ phone }) => {
  const names = ['Google', 'Apple', 'LINE', 'LinkedIn'];
  const items = names.map((name) => ({ id: name.toLowerCase(), name }));
  const page = await phone(undefined, { viewport: SMALL_PHONE });
  await page.route('**/auth/providers', (route) => route.fulfill({ json: { items, nextCursor: null } }));
  await page.reload();
  await expect(button(page, /^Continue with/)).toHaveText(names.map((name) => new RegExp(name)));
  await expect(button(page, 'Continue with LinkedIn')).toBeInViewport();
  await expect(page.getByText('Don’t use a work account')).toBeInViewport();
  await expectAccessible(page);
  await expectOpens(page, 'Terms', LINKS.TERMS_URL);
  const [start] = await Promise.all([
    page.waitForRequest('**/start?*'),
    button(page, 'Continue with LINE').click(),
  ]);
  expect(new URL(start.url()).pathname).toBe('/auth/line/start');
});

test('Settings keeps its toggles and theme, and opens the operator’s links', async ({ server, phone }) => {
  const seeker = await server.seeker();
  const page = await phone(seeker, { path: 'settings' });
  const favorites = page.getByRole('switch', { name: 'Favorites A company favorites you' });
  await favorites.click();
  await expect.poll(() => seeker.get('/me/notifications')).toMatchObject({ favorites: false, scouts: true });
  await expectAccessible(page);

  const ink = () => page.getByText('Privacy policy').evaluate((text) => getComputedStyle(text).color);
  const lightInk = await ink();
  await page.getByRole('tab', { name: 'Dark' }).click();
  await expect.poll(ink).not.toBe(lightInk);
  await page.reload();
  await expect(favorites).not.toBeChecked();
  expect(await ink()).not.toBe(lightInk);

  await expectOpens(page, 'Privacy policy', LINKS.PRIVACY_URL);
  await expect(page.getByText(LINKS.CONTACT_EMAIL)).toBeVisible();
});

test('a new recruiter creates a company, and stays signed in until signing out', async ({ phone }) => {
  const page = await phone('new-recruiter');
  await page.getByRole('radio', { name: 'Recruiter' }).click();
  await page.getByLabel('Your name').fill('Ren Sato');
  await page.getByLabel('Company name').fill('Example Works');
  await page.getByLabel('Industry').selectOption({ index: 1 });
  await page.getByLabel('Area').selectOption({ index: 1 });
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('This choice is permanent')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await page.reload();
  await button(page, 'Account menu').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Scan QR')).toBeVisible();
  const stored = await page.evaluate(() => Object.keys(localStorage));
  expect(stored.filter((key) => key !== 'preferences')).toEqual(['pushToken']);
  await expectAccessible(page);
});

test('a second recruiter of a company is pointed to an invite, and later signs out everywhere', async ({
  server,
  phone,
}) => {
  const colleague = await server.recruiter({ name: 'Lark & Finch' });
  const page = await phone('second-recruiter');
  await page.getByRole('radio', { name: 'Recruiter' }).click();
  await page.getByLabel('Your name').fill('Ren Sato');
  await page.getByLabel('Company name').fill('lark and finch inc.');
  await page.getByLabel('Industry').selectOption({ index: 1 });
  await page.getByLabel('Area').selectOption({ index: 1 });
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog', { name: 'This company is already here' })).toContainText(
    'Lark & Finch',
  );
  await expectAccessible(page);
  await button(page, 'Join with an invite').click();
  await page.getByLabel('Invite code').fill(await createInvite(colleague));
  await button(page, 'Continue').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  expect((await colleague.get('/company/members')).items).toHaveLength(2);

  const otherDevice = await phone('second-recruiter', { path: 'settings' });
  await button(otherDevice, /^Sign out everywhere/).click();
  await button(otherDevice.getByRole('dialog'), 'Sign out everywhere').click();
  await expect(otherDevice.getByText('You are signed out on every device')).toBeVisible();
  await expect(button(page, 'Scan QR')).toBeVisible();
});

test(
  'a seeker who requests deletion no longer appears in search',
  { tag: '@check-12' },
  async ({ server, phone }) => {
    const account = await server.seeker();
    const staying = await server.seeker();
    const recruiter = await phone(await server.recruiter(), { path: 'search' });
    await expect(recruiter.getByText(account.publicCode)).toBeVisible();

    const seeker = await phone(account, { path: 'settings' });
    await button(seeker, 'Request data deletion').click();
    await expectAccessible(seeker);
    await button(seeker, 'Delete my data').click();
    await expect(text(seeker, 'Deletion pending')).toBeInViewport();
    await seeker.reload();
    await expect(text(seeker, /Your data will be erased by/)).toBeVisible();
    await expect(seeker.getByRole('switch')).toHaveCount(0);
    await expectAccessible(seeker);
    const [download] = await Promise.all([
      seeker.waitForEvent('download'),
      button(seeker, /^Download my data/).click(),
    ]);
    const file = JSON.parse(await readFile(await download.path(), 'utf8'));
    expect(file.profile.publicCode).toBe(account.publicCode);
    await seeker.goto('/app/');
    await expect(text(seeker, 'Deletion pending')).toBeInViewport();

    await recruiter.reload();
    await expect(recruiter.getByText(staying.publicCode)).toBeVisible();
    await expect(recruiter.getByText(account.publicCode)).toBeHidden();
  },
);
