import { addColleague, leaveFavorites } from '../server/src/testing/companies';
import { PROFILE } from '../server/src/testing/server';
import { expect, expectAccessible, test } from './harness';
import { button, field, heading, tab, text } from './harness/controls';
import { COMPANY, HANA, OFFER, pair } from './harness/scouted';

const heart = (page, { publicCode }) => page.getByRole('checkbox', { name: `Favorite ${publicCode}` });
const row = (page, { publicCode }) => page.getByTestId(`seeker-${publicCode}`).filter({ visible: true });
const filter = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** Keeps the heart's writes from the server until the returned function is called. */
async function holdWrites(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/favorites/*', (route) => released.then(() => route.continue()));
  return release;
}

test(
  'a favorite appears under "Favorited me" while it is open, and goes when removed',
  { tag: '@check-4' },
  async ({ server, phone }) => {
    const accounts = await pair(server);
    const seeker = await phone(accounts.seeker);
    const recruiter = await phone(accounts.recruiter, { path: 'search' });
    const card = button(seeker, /Example Works.*Favorited you/);
    await tab(seeker, 'My area').click();
    await expect(text(seeker, 'No favorites yet')).toBeVisible();

    await heart(recruiter, accounts.seeker).click();
    await expect(card).toContainText(/Just now.*New.*Software.*Tokyo.*Verified/);
    await expect(tab(seeker, 'Favorited me')).toHaveText('Favorited me1');
    await expect(text(seeker, /your code, not your name/)).toBeVisible();
    await expectAccessible(seeker);

    await text(recruiter, accounts.seeker.publicCode).click();
    await expect(button(recruiter, 'Send scout')).toBeVisible();
    await heart(recruiter, accounts.seeker).click();
    await expect(card).toBeHidden();
    await expect(text(seeker, 'No favorites yet')).toBeVisible();
    await expect(tab(seeker, 'Favorited me')).toHaveText('Favorited me0');
  },
);

test('the Inbox message leads to the company, also once the favorite is removed', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await pair(server);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  const page = await phone(seeker, { path: 'inbox' });
  const message = button(page, /Example Works favorited you/);
  await message.click();
  await expect(heading(page, COMPANY)).toBeVisible();
  await expect(text(page, 'This company favorited you')).toBeVisible();
  await button(page, 'Back').click();

  await recruiter.delete(`/favorites/${seeker.publicCode}`);
  await message.click();
  await expect(heading(page, COMPANY)).toBeVisible();
  await expect(text(page, 'This company favorited you')).toBeHidden();
});

test('the heart turns at once, ends as last tapped, and rolls back with a toast when refused', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await pair(server);
  const page = await phone(recruiter, { path: 'search' });
  const control = heart(page, seeker);
  const saved = async () => (await recruiter.get(`/seekers/${seeker.publicCode}`)).favorite;

  for (const [taps, wanted] of [
    [5, true],
    [3, false],
  ]) {
    const release = await holdWrites(page);
    for (let tap = 0; tap < taps; tap++) await control.click();
    await expect(control).toBeChecked({ checked: wanted });
    expect(await saved()).toBe(!wanted);
    release();
    await expect.poll(saved).toBe(wanted);
    await expect(control).toBeChecked({ checked: wanted });
  }

  // The first tap is already on its way when the second takes it back.
  let release = await holdWrites(page);
  await control.click({ clickCount: 2 });
  const takenBack = page.waitForResponse((reply) => reply.request().method() === 'DELETE');
  release();
  await takenBack;
  expect(await saved()).toBe(false);
  await expect(control).not.toBeChecked();

  await leaveFavorites(server, recruiter.companyId, 0);
  release = await holdWrites(page);
  await control.click();
  await expect(control).toBeChecked();
  release();
  await expect(page.getByRole('alert')).toContainText('The limit is 1,000 new favorites a day');
  await expect(control).not.toBeChecked();
});

test('colleagues share a live Favorites list, filter it and scout from a row', async ({ server, phone }) => {
  const { seeker, recruiter } = await pair(server);
  const other = await server.seeker();
  const searching = await phone(recruiter, { path: 'search' });
  const listing = await phone(await addColleague(server, recruiter), { path: 'favorites' });
  await expect(text(listing, 'No favorites yet')).toBeVisible();

  await heart(searching, seeker).click();
  await heart(searching, other).click();
  await expect(row(listing, seeker)).toContainText(/Favorited \d+ \w+ \d{4}/);
  await expect(row(listing, other)).toBeVisible();
  await expect(listing.locator('body')).not.toContainText(HANA.fullName);
  await expectAccessible(listing);

  await button(listing, `Send scout to ${seeker.publicCode}`).click();
  await field(listing, 'Position').fill(OFFER.position);
  await field(listing, 'Message').fill(OFFER.message);
  await button(listing, 'Send scout').click();
  await expect(row(searching, seeker)).toContainText('Scout sent');
  await expect(row(listing, seeker)).toContainText('Scout sent');
  const [scout] = (await seeker.get('/scouts')).items;
  await seeker.post(`/scouts/${scout.id}/accept`);
  await expect(row(listing, seeker)).toContainText(/Hana Mori.*Scout accepted/);

  await filter(listing, 'Not yet scouted').click();
  await expect(row(listing, other)).toBeVisible();
  await expect(row(listing, seeker)).toBeHidden();

  await heart(listing, other).click();
  await expect(heart(searching, other)).not.toBeChecked();

  await heart(searching, other).click();
  await expect(heart(listing, other)).toBeChecked();
  await filter(listing, 'All').click();
  await expect(row(listing, seeker)).toBeVisible();
  await other.put('/me/profile', { ...PROFILE, visible: false });
  await expect(row(listing, other)).toBeHidden();
});

test('a removed favorite keeps its place and its answer until the screen is left', async ({
  server,
  phone,
}) => {
  const { seeker: lower, recruiter } = await pair(server);
  const upper = await server.seeker();
  for (const { publicCode } of [lower, upper]) await recruiter.put(`/favorites/${publicCode}`);
  await lower.put(`/me/favorited-by/${recruiter.companyId}`, { answer: 'interested' });
  const page = await phone(recruiter, { path: 'favorites' });
  const rows = page.getByTestId(/^seeker-/).filter({ visible: true });
  const both = [upper.publicCode, lower.publicCode];
  await expect(rows).toContainText(both);

  for (const [seeker, checked] of [
    [lower, false],
    [lower, true],
    [upper, false],
  ]) {
    await Promise.all([page.waitForResponse(`${server.url}/favorites`), heart(page, seeker).click()]);
    await expect(heart(page, seeker)).toBeChecked({ checked });
    await expect(rows).toContainText(both);
  }
  await expect(row(page, upper)).toContainText('Removed. Tap the heart to undo.');

  await tab(page, 'Inbox').click();
  await tab(page, 'Favorites').click();
  await expect(rows).toHaveCount(1);
  await expect(row(page, lower)).toContainText('Interested');
});
