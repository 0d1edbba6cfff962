import { DAY } from '@job-scouting/contract/time';
import { expect, expectAccessible, signIn } from './harness';
import { test } from './harness/camera';
import { button } from './harness/controls';
import { createQrCode, FAIR } from './harness/qr-codes';

const WITH_CAMERA = { permissions: ['camera'] };
const VALID = 'Your code is valid';
const INVALID = 'This code is no longer valid';

async function downloadPicture(backOffice) {
  const [download] = await Promise.all([
    backOffice.waitForEvent('download'),
    button(backOffice, 'Download').click(),
  ]);
  await button(backOffice, 'Close').click();
  return download.path();
}

async function becomeSeekerAndOpenInbox(page) {
  await page.getByRole('radio', { name: 'Seeker' }).click();
  await button(page, 'Continue').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Profile', exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Inbox' }).click();
}

test(
  'a visitor scans the back office’s picture and signs up, and the Inbox holds its link once',
  { tag: '@check-2' },
  async ({ server, phone, office, holdUp }) => {
    const backOffice = await office('operator', { path: '#qr-codes' });
    await button(backOffice, 'New QR code').click();
    await backOffice.getByLabel('Source').fill(FAIR.source);
    await backOffice.getByLabel('Link').fill(FAIR.url);
    await button(backOffice, 'Create').click();
    await holdUp(await downloadPicture(backOffice));

    const page = await phone(undefined, WITH_CAMERA);
    await button(page, 'Scan QR').waitFor();
    const decoders = () =>
      page.evaluate(() =>
        performance
          .getEntriesByType('resource')
          .map(({ name }) => name)
          .filter((name) => /QrScanScreen|\.wasm$/.test(name)),
      );
    expect(await decoders()).toEqual([]);
    await button(page, 'Scan QR').click();
    await expect(page.getByText(VALID)).toBeVisible();
    expect(await decoders()).toContainEqual(expect.stringMatching(`^${server.url}/app/.*zxing_reader`));
    await signIn(page, 'visitor');
    await becomeSeekerAndOpenInbox(page);
    await expect(page.getByText('Your link from Spring fair')).toHaveCount(1);

    await button(page, 'Account menu').click();
    await button(page, /^Scan/).click();
    await expect(page.getByText('The link is in your Inbox.')).toBeVisible();
    await expect(page.getByText('Your link from Spring fair')).toHaveCount(1);
    await expect(page.locator('video')).toHaveCount(0);
    const { items } = await (await server.account('visitor')).get('/inbox');
    expect(items).toMatchObject([{ kind: 'qrLink', url: FAIR.url }]);

    await backOffice.reload();
    await expect(backOffice.getByRole('cell', { name: '1', exact: true })).toBeVisible();
    await button(backOffice, 'Deactivate Spring fair').click();
    await button(backOffice, 'Deactivate').click();
    await expect(backOffice.getByRole('cell', { name: 'Deactivated' })).toBeVisible();
    await button(page, 'Account menu').click();
    await button(page, /^Scan/).click();
    await expect(page.getByText(INVALID)).toBeVisible();
    await expectAccessible(page);
  },
);

test('with the camera denied the screen explains, and a typed code works', async ({ server, phone }) => {
  const { code } = await createQrCode(server);
  const page = await phone(undefined, { path: 'scan', permissions: [] });
  await expect(page.getByText('Allow it in the site settings')).toBeVisible();
  const field = page.getByLabel('Or type the code');
  await field.fill('https://elsewhere.example/menu');
  await field.press('Enter');
  await expect(page.getByText('Enter the code’s letters and digits')).toBeVisible();
  await expectAccessible(page);

  await field.fill(`${code}X`);
  await button(page, 'Continue').click();
  await expect(page.getByText(INVALID)).toBeVisible();
  await button(page, 'Try another code').click();
  await expect(field).toHaveValue(`${code}X`);
  await field.fill(` ${code.slice(0, 5)} ${code.slice(5)} `.toLowerCase());
  await button(page, 'Continue').click();
  await expect(page.getByText(VALID)).toBeVisible();
});

test('the picture’s link leads to sign-up, through a cancelled sign-in and a closed app', async ({
  server,
  phone,
}) => {
  const { link } = await createQrCode(server);
  const first = await phone();
  await first.goto(link);
  await button(first, /^Continue with/).click();
  await first.getByRole('link', { name: 'Cancel' }).click();
  await expect(first.getByText('Sign-in was cancelled')).toBeVisible();
  await expect(first.getByText(VALID)).toBeVisible();
  await button(first, /^Continue with/).click();
  await first.getByRole('link', { name: 'New account' }).waitFor();

  const page = await first.context().newPage();
  await first.close();
  await page.goto('/app/');
  await expect(page.getByText(VALID)).toBeVisible();
  await signIn(page, 'visitor');
  await becomeSeekerAndOpenInbox(page);
  await expect(page.getByText(FAIR.url)).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('The link is in your Inbox.')).toBeVisible();
  await expect(page.getByText('Your link from Spring fair')).toHaveCount(1);
});

test('inside LINE, a bare link asks once for the real browser; a code that lapses is then not called valid', async ({
  server,
  phone,
}) => {
  const { code, link } = await createQrCode(server);
  const page = await phone(undefined, { userAgent: 'Mozilla/5.0 (iPhone) Mobile/15E148 Safari Line/15.1.0' });
  const loaded: string[] = [];
  page.on('request', (request) => request.isNavigationRequest() && loaded.push(request.url()));
  await page.goto(`/app/qr/${code}`);
  await expect.poll(() => loaded).toContain(link);
  await expect(page.getByText(VALID)).toBeVisible();
  await button(page, /^Continue with/).click();
  await page.getByRole('link', { name: 'New account' }).waitFor();
  expect(loaded.filter((url) => url === link)).toHaveLength(1);

  server.clock.advance(8 * DAY);
  await page.goto('/app/');
  await expect(page.getByText(INVALID)).toBeVisible();
  await expect(page.getByText(VALID)).toBeHidden();
});
