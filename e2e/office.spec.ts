import { DAY } from '@job-scouting/contract/time';
import { grantOperator } from '../server/src/accounts/operators';
import { expect, expectAccessible, screenshot, signIn, test } from './harness';
import { chatted } from './harness/chatted';
import { button } from './harness/controls';
import { createQrCode, FAIR } from './harness/qr-codes';
import { COMPANY, HANA } from './harness/scouted';
import { SMALL_PHONE } from './harness/windows';

const rows = (page) => page.locator('tbody tr');

test('an operator searches, verifies and unverifies companies, waiting ones first', async ({
  server,
  office,
}) => {
  await server.recruiter({ name: 'Aoba Foods' });
  const waiting = await server.recruiter({ name: 'Café Kumo', verified: false });
  const company = { name: 'Café Kumo', industry: 'software', area: 'tokyo' };
  await waiting.put('/company', {
    ...company,
    website: 'https://kumo.example',
    workEmail: 'hr@kumo.example',
  });
  const page = await office('operator', { path: '#companies' });
  await expect(rows(page)).toHaveText([
    /Café Kumo.*https:..kumo.example.*hr@kumo.example.*Waiting/,
    /Aoba.*Verified/,
  ]);
  await expectAccessible(page);

  await page.getByLabel('Search by name').fill(' ＣＡＦＥ ');
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Verify Café Kumo').click();
  await expectAccessible(page);
  await waiting.put('/company', { ...company, name: 'Aoba Foods Inc.' });
  await button(page, 'Verify').click();
  await expect(rows(page)).toHaveCount(0);
  await expect(page.getByRole('alert')).toContainText('has been renamed');
  await button(page, 'Cancel').click();

  await page.getByLabel('Search by name').clear();
  await button(page, 'Verify Aoba Foods Inc.').click();
  await button(page, 'Verify').click();
  await expect(page.getByRole('alert')).toContainText('already has this name');
  await page.getByLabel('a different company with the same name').check();
  await expectAccessible(page);
  await screenshot(page, 'office-namesake');
  await button(page, 'Verify').click();
  await expect(page.getByRole('status')).toHaveText('Aoba Foods Inc. is verified.');
  expect((await waiting.get('/company')).verified).toBe(true);

  await page.route('**/operator/companies?verified=false*', (route) => route.abort(), { times: 1 });
  await button(page, 'Waiting').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'No companies' })).toBeVisible();
  await button(page, 'Verified').click();
  await page.getByRole('link', { name: 'Aoba Foods Inc.' }).click();
  await button(page, /^Suspend Aoba/).click();
  await page.getByLabel('Reason').fill('A first thought');
  await page.keyboard.press('Escape');
  await button(page, /^Suspend Aoba/).click();
  await expect(page.getByLabel('Reason')).toHaveValue('A first thought');
  await page.goBack();
  await expect(button(page, 'Verified')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Unverify Aoba Foods').click();
  await button(page, 'Unverify').click();
  await expect(rows(page)).toHaveText([/Aoba Foods Inc/]);
});

test('a QR code’s form keeps its input through faults and an ended session, and its picture prints alone', async ({
  server,
  office,
}) => {
  for (let made = 0; made < 19; made++) await createQrCode(server, { source: `Poster ${made}` });
  const { code } = await createQrCode(server, { source: 'Flyer', url: `${FAIR.url}?${'x'.repeat(1900)}` });
  const page = await office('operator', { path: '#qr-codes' });
  await expect(rows(page).first()).toContainText(code);
  expect((await rows(page).first().boundingBox()).height).toBeLessThan(120);
  await button(page, 'New QR code').click();
  await page.getByLabel('Link').fill('http://fair.example');
  await page.getByLabel('Last day').fill('2020-01-01');
  await button(page, 'Create').click();
  for (const fault of ['This is required', 'starts with https://', 'Choose today or a later day'])
    await expect(page.getByText(fault)).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Source').fill(FAIR.source);
  await page.getByLabel('Link').fill(FAIR.url);
  await page.getByLabel('Last day').fill('2099-04-30');
  await page.route('**/operator/qr-codes', (route) => route.abort(), { times: 1 });
  await button(page, 'Create').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await (await server.operator()).post('/auth/sign-out', { everywhere: true });
  await button(page, 'Create').click();
  await expect(page.getByRole('alert')).toHaveText('Your session has ended. Sign in again.');
  await screenshot(page, 'office-session-ended');
  await signIn(page, 'operator');
  await button(page, 'Create').click();
  const picture = page.getByRole('img', { name: 'QR code for Spring fair' });
  await expect(picture).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Valid until 30 Apr 2099, 23:59');
  await expectAccessible(page);

  await page.evaluate(() => addEventListener('beforeprint', () => (document.title = 'Printing')));
  await button(page, 'Print').click();
  await expect(page).toHaveTitle('Printing');
  await page.emulateMedia({ media: 'print' });
  await expect(picture).toBeVisible();
  await expect(page.locator('nav, table, button').filter({ visible: true })).toHaveCount(0);
  await page.emulateMedia({ media: 'screen' });

  await button(page, 'Close').click();
  await button(page, 'Show more').click();
  await expect(rows(page)).toHaveCount(21);
  await page.clock.setFixedTime(Date.now() + 8 * DAY);
  await page.reload();
  await expect(rows(page).first()).toContainText('Active');
  await expect(rows(page).last()).toContainText('Expired');
});

test('a purge asks first, and the company’s chat then shows a deleted user', async ({
  server,
  office,
  phone,
}) => {
  const { seeker, recruiter, chat, say } = await chatted(server);
  await say(seeker, 'I work at a bakery now');
  await say(recruiter, 'Thank you, Hana Mori');
  const { deletionRequestedAt } = await seeker.post('/me/deletion');
  const company = await phone(recruiter, chat);
  await expect(company.getByText('I work at a bakery now')).toBeVisible();

  const page = await office('operator', { path: '#deletions' });
  await expect(rows(page)).toHaveText([/Job seeker.*30 days left/]);
  const due = new Date(Date.parse(deletionRequestedAt) + 30 * DAY).toISOString();
  await expect(page.locator('time').last()).toHaveAttribute('datetime', due);
  await button(page, /^Purge account/).click();
  await expectAccessible(page);
  // The second half of a double click.
  await button(page, 'Purge').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, 'Cancel').click();
  expect((await seeker.get('/me/profile')).fullName).toBe(HANA.fullName);
  await button(page, /^Purge account/).click();
  await button(page, 'Purge').click();
  await expect(page.getByRole('heading', { name: 'No deletion requests' })).toBeVisible();

  await expect(company.getByText('Thank you, [deleted]')).toBeVisible();
  await expect(company.getByText('Deleted user').filter({ visible: true }).first()).toBeVisible();
  await expect(company.getByText(/Hana|bakery/)).toHaveCount(0);
  const returning = await phone(seeker);
  await expect(returning.getByText('How will you use the app?')).toBeVisible();
});

test('every page works by keyboard alone, from sign-in to sign-out', async ({ server, office }) => {
  const { companyId } = await server.recruiter({ name: COMPANY, verified: false });
  await (await server.seeker()).post('/reports', { target: 'company', targetId: companyId, reason: 'Spam' });
  await (await server.seeker()).post('/me/deletion');
  const page = await office();
  const link = (name) => page.getByRole('link', { name: new RegExp(`^${name}`) });
  async function press(control) {
    await control.waitFor();
    for (let tabs = 0; tabs < 30; tabs++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await expect(control).not.toHaveCSS('outline-style', 'none');
    await page.keyboard.press('Enter');
  }
  async function confirm(verb, result) {
    await press(button(page, new RegExp(`^${verb} `)));
    await expect(button(page, verb)).toBeVisible();
    await expect(button(page, verb)).not.toBeFocused();
    await press(button(page, verb));
    await expect(page.getByRole('status')).toContainText(result);
  }

  await press(button(page, /^Continue with/));
  await press(link('Operator'));
  await link('Overview').waitFor();
  await page.goBack();
  await press(link('Open the back office'));
  await press(button(page, `Verify ${COMPANY}`));
  await page.keyboard.press('Escape');
  await expect(button(page, `Verify ${COMPANY}`)).toBeFocused();
  await confirm('Verify', 'is verified');

  await press(link('QR codes'));
  await press(button(page, 'New QR code'));
  await expect(page.getByLabel('Source')).toBeFocused();
  await page.keyboard.type(FAIR.source);
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${FAIR.url}\n`);
  await press(button(page, 'Close'));
  await confirm('Deactivate', 'is deactivated');

  await press(link('Deletions'));
  await confirm('Purge', 'is purged');
  await press(link('Reports'));
  await confirm('Resolve', 'is resolved');
  await press(button(page, 'Sign out'));
  await expect(page.getByText('Sign in with your operator account')).toBeVisible();
  await page.setViewportSize(SMALL_PHONE);
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(SMALL_PHONE.width);
});

test('only a granted operator gets in, and an operator in the app is pointed here', async ({
  server,
  office,
  phone,
}) => {
  const outsider = await office(await server.seeker());
  await expect(outsider.getByRole('heading', { name: 'This account is not an operator' })).toBeVisible();
  await expect(outsider.getByRole('navigation')).toHaveCount(0);
  await button(outsider, 'Sign out').click();

  await signIn(outsider, 'new-staff');
  await expectAccessible(outsider);
  const command = await outsider.getByText('job-scouting operator grant').innerText();
  await grantOperator(server.db, command.split(' ').at(-1));
  await outsider.reload();
  await expect(outsider.getByRole('heading', { name: 'Overview' })).toBeVisible();

  const app = await phone('operator');
  await expectAccessible(app);
  const [backOffice] = await Promise.all([
    app.context().waitForEvent('page'),
    button(app, 'Open the back office').click(),
  ]);
  await expect(backOffice.getByRole('heading', { name: 'Back office' })).toBeVisible();
});
