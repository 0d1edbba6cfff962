import { LIMITS } from '@job-scouting/contract/limits';
import { cameraPicture, plainPicture } from '../server/src/testing/pictures';
import { PROFILE } from '../server/src/testing/server';
import { expect, expectAccessible, screenshot, signIn, test } from './harness';
import { button, field, heading, text } from './harness/controls';
import { COMPANY, HANA, pair, scouted } from './harness/scouted';

const meter = (page) => page.getByRole('progressbar', { name: 'Profile completeness' });
const card = (page, { publicCode }) => page.getByTestId(`seeker-${publicCode}`).filter({ visible: true });
const AVATAR = '168x168';
/** The size of each guarded photo that has been fetched and decoded. */
const photoSizes = (within) =>
  within
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`));

async function choosePhoto(page, name, mimeType, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^(Add|Change) photo/).click(),
  ]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function fromMenu(page, entry) {
  await button(page, 'Account menu').click();
  await page.getByRole('dialog').getByRole('button', { name: entry }).click();
}

async function fromPrivacy(page, entry) {
  await fromMenu(page, 'Privacy');
  await button(page, entry).click();
}

test(
  'a new seeker starts in the Profile editor, at completeness 0',
  { tag: '@check-1' },
  async ({ server, phone }) => {
    const page = await phone('newcomer');
    await page.getByRole('radio', { name: /Seeker/ }).click();
    await button(page, 'Continue').click();
    await button(page, 'Confirm').click();
    await expect(meter(page)).toHaveAttribute('aria-valuenow', '0');
    await expect(meter(page)).toBeInViewport();
    await expect(text(page, 'The employer that you name cannot find you.')).toBeInViewport();
    await screenshot(page, 'profile-new');
    await expect(text(page, 'Private until you accept a scout')).toBeVisible();
    await expectAccessible(page);

    await field(page, 'Full name').fill(HANA.fullName);
    await field(page, 'E-mail').fill('hana@');
    await field(page, 'Skills').fill('SQL, ｓｑｌ、Go, Rust');
    await page.getByRole('combobox', { name: 'Desired areas' }).selectOption('osaka');
    await field(page, 'Self-introduction').fill('I am Hana Mori. Call ０９０－１２３４－５６７８.');
    await expect(text(page, '30% complete')).toBeInViewport();
    await button(page, 'Save profile').click();
    await expect(text(page, /^Enter an e-mail address/)).toBeInViewport();

    await field(page, 'E-mail').fill(HANA.email);
    await button(page, 'Save profile').click();
    await expect(page.getByRole('dialog')).toContainText(/Hana Mori.*０９０－１２３４－５６７８/);
    await expectAccessible(page);
    await button(page, 'Edit').click();
    await expect(field(page, 'Self-introduction')).toBeFocused();
    const findings = text(page, /^This could identify you: /);
    await expect(findings).toHaveText(/Hana Mori, ０９０/);
    await screenshot(page, 'profile-findings');
    await field(page, 'Self-introduction').fill('Call ０９０－１２３４－５６７８.');
    await expect(findings).toHaveText(/you: ０９０/);
    await findings.click();
    const account = await server.account('newcomer');
    expect(await account.get('/me/profile')).toMatchObject({ intro: '' });

    await button(page, 'Save profile').click();
    await button(page, 'Save anyway').click();
    await expect(text(page, 'Profile saved, and hidden from companies')).toBeVisible();
    expect(await account.get('/me/profile')).toMatchObject({
      skills: ['SQL', 'Go', 'Rust'],
      areas: ['osaka'],
      completeness: 40,
    });

    // What was acknowledged does not ask again.
    await page.getByRole('switch', { name: 'Visible to companies' }).click();
    await button(page, 'Save profile').click();
    await page.getByRole('checkbox', { name: 'Nowhere' }).click();
    await button(page, 'Become visible').click();
    await expect(text(page, 'Your profile is visible')).toBeVisible();
  },
);

test(
  'a recruiter gets the code and photo of a complete profile, and no name or contact',
  { tag: '@check-3' },
  async ({ server, phone }) => {
    const { seeker, recruiter } = await pair(server, { intro: 'I build message queues. '.repeat(9) });
    const own = await phone(seeker, { path: 'profile' });
    await choosePhoto(own, 'cv.pdf', 'application/pdf', Buffer.from('%PDF'));
    await expect(text(own, /^That could not be opened/)).toBeVisible();
    await choosePhoto(own, 'fake.png', 'image/png', Buffer.from('not a picture'));
    await expect(text(own, /undamaged JPEG, PNG, WebP or HEIC/)).toBeVisible();
    await choosePhoto(own, 'huge.jpg', 'image/jpeg', Buffer.alloc(LIMITS.imageBytes + 1));
    await expect(text(own, /over 15 MB/)).toBeVisible();
    await choosePhoto(own, 'Hana Mori.jpg', 'image/jpeg', await cameraPicture());
    await expect(meter(own)).toHaveAttribute('aria-valuenow', '100');
    await expect.poll(() => photoSizes(own)).toEqual(['480x640']);
    await button(own, 'What companies see').click();
    await expect.poll(() => photoSizes(card(own, seeker))).toEqual([AVATAR]);
    await expectAccessible(own);

    const page = await phone(recruiter, { path: `seekers/${seeker.publicCode}` });
    await expect(card(page, seeker)).toContainText(seeker.publicCode);
    await expect.poll(() => photoSizes(card(page, seeker))).toEqual([AVATAR]);
    const words = async (window) => (await card(window, seeker).innerText()).match(/\w+/g);
    expect(await words(page)).toEqual(await words(own));
    expect(await page.content()).not.toMatch(/Hana Mori|hana\.mori|090-1234-5678/);
    await expectAccessible(page);

    await button(own, 'Edit profile').click();
    await button(own, 'Remove photo').click();
    await button(own, 'Remove').click();
    await expect(meter(own)).toHaveAttribute('aria-valuenow', '90');
  },
);

test('the open card gains the name on acceptance, and goes when the seeker blocks from the scout', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter, scout } = await scouted(server);
  const path = `seekers/${seeker.publicCode}`;
  const theirs = await phone(recruiter, { path, permissions: ['clipboard-read', 'clipboard-write'] });
  const own = await phone(seeker);
  await fromPrivacy(own, 'Who knows my name');
  await expect(text(own, 'No company knows your name')).toBeVisible();
  await expect(card(theirs, seeker)).toContainText('Name kept private');

  await seeker.post(`/scouts/${scout.id}/accept`);
  await expect(card(theirs, seeker)).toContainText(HANA.fullName);
  await expect(theirs.getByRole('link', { name: `Call ${HANA.phone}` })).toBeVisible();
  await button(theirs, 'Copy e-mail').click();
  await expect.poll(() => theirs.evaluate(() => navigator.clipboard.readText())).toBe(HANA.email);
  await expectAccessible(theirs);
  await expect(own.getByRole('button', { name: new RegExp(`${COMPANY}.*Shared on \\d`) })).toBeVisible();
  await expectAccessible(own);

  await seeker.put('/me/profile', { ...PROFILE, fullName: HANA.fullName, email: '' });
  await expect(text(theirs, /^This person has removed their e-mail and phone/)).toBeVisible();
  await screenshot(theirs, 'card-without-contacts');

  await own.goto(`/app/scouts/${scout.id}`);
  await button(own, 'Block company').click();
  await button(own, 'Block').click();
  await expect(theirs.locator('body')).not.toContainText(/Hana Mori|hana\.mori/);
  await button(own, 'Back').click();
  await fromPrivacy(own, 'Who knows my name');
  await expect(text(own, /^Withdrawn on \d/)).toBeVisible();
});

test('a hidden seeker blocks a company from a search by name, and another from its page', async ({
  server,
  phone,
}) => {
  const seeker = await server.seeker({ visible: false });
  await server.recruiter({ name: 'Café Employer' });
  const rival = await server.recruiter({ name: 'Rival' });
  const page = await phone(seeker, { path: `companies/${rival.companyId}` });
  await button(page, 'More options for Rival').click();
  await button(page, 'Block company').click();
  await expectAccessible(page);
  await button(page, 'Block').click();
  await expect(text(page, 'Rival is blocked')).toBeVisible();

  await button(page, 'Back').click();
  await fromMenu(page, 'Privacy');
  await expect(heading(page, 'Who cannot find me').locator('..')).toContainText(/Rival.*Blocked/);
  await button(page, 'Blocked companies').click();
  const search = page.getByLabel('Search for a company to block');
  await search.fill('nobody');
  await expect(text(page, 'No company by that name')).toBeVisible();
  await search.fill(' ＣＡＦＥ');
  await button(page, 'Block Café Employer').click();
  await button(page, 'Block').click();
  await expect(button(page, 'Unblock Café Employer')).toBeVisible();
  await search.clear();
  await expect(button(page, /^Unblock /)).toHaveCount(2);
  await expectAccessible(page);

  await button(page, 'Unblock Rival').click();
  await expectAccessible(page);
  await button(page, 'Unblock').click();
  await expect(button(page, /^Unblock /)).toHaveCount(1);
  expect((await seeker.get('/me/blocks')).items).toMatchObject([{ company: { name: 'Café Employer' } }]);
});

for (const ending of ['signing out', 'a 401']) {
  test(`${ending} leaves no card, photo or draft for the next account`, async ({ server, phone }) => {
    const { seeker, recruiter } = await pair(server);
    const other = await server.recruiter();
    await seeker.put('/me/photo', await cameraPicture());
    const page = await phone(recruiter, { path: 'search' });
    const storage = () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
    const openScoutForm = async () => {
      await card(page, seeker).click();
      await button(page, 'Send scout').click();
    };
    await expect.poll(() => photoSizes(page)).toEqual([AVATAR]);
    await expect.poll(storage).toContain(seeker.publicCode);
    await openScoutForm();
    await field(page, 'Message').fill('A half-written offer');
    for (const screen of [field(page, 'Message'), text(page, 'Report seeker')]) {
      await expect(screen).toBeVisible();
      await button(page, 'Back').click();
    }

    await (ending === 'a 401'
      ? recruiter.delete(`/company/members/${recruiter.id}`)
      : fromMenu(page, 'Sign out'));
    await expect(button(page, /^Continue with .*demo/)).toBeVisible();
    await expect.poll(storage).not.toMatch(new RegExp(`${seeker.publicCode}|${recruiter.id}|half-written`));
    expect(await photoSizes(page)).toEqual([]);

    await signIn(page, other);
    await page.getByRole('tab', { name: /Search/ }).click();
    await openScoutForm();
    await expect(field(page, 'Message')).toHaveValue('');
  });
}

test("a sideways phone photo over the server's limit is shrunk, and arrives upright", async ({
  server,
  phone,
}) => {
  const page = await phone(await server.seeker(), { path: 'profile' });
  const photo = await plainPicture(9248, 6936).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await choosePhoto(page, 'large.jpg', 'image/jpeg', photo);
  await expect.poll(() => photoSizes(page), { timeout: 120_000 }).toEqual(['480x640']);
});
