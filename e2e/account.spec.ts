import { expect, expectAccessible, test } from './harness';

const button = (page, name) => page.getByRole('button', { name, exact: true });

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
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['pushToken']);
  await expectAccessible(page);
});

test('a seeker who requests deletion no longer appears in search', async ({ server, phone }) => {
  const account = await server.seeker();
  const staying = await server.seeker();
  const recruiter = await phone(await server.recruiter(), { path: 'search' });
  await expect(recruiter.getByText(account.publicCode)).toBeVisible();

  const seeker = await phone(account, { path: 'settings' });
  await button(seeker, 'Request data deletion').click();
  await expectAccessible(seeker);
  await button(seeker, 'Delete my data').click();
  await expect(seeker.getByText('Deletion pending')).toBeVisible();

  await recruiter.reload();
  await expect(recruiter.getByText(staying.publicCode)).toBeVisible();
  await expect(recruiter.getByText(account.publicCode)).toBeHidden();
});
