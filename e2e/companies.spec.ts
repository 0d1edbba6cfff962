import { plainPicture } from '../server/src/testing/pictures';
import { expect, expectAccessible, test } from './harness';
import { button, field, heading, text, toast } from './harness/controls';
import { hostEvent } from './harness/events';
import { failOnce } from './harness/faults';

const select = (page, name) => page.getByRole('combobox', { name, exact: true });

async function chooseLogo(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose logo').click(),
  ]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('a seeker filters the companies, reads a page and reports it', async ({ server, phone }) => {
  const bakery = await server.recruiter({ name: 'Café Nord', verified: false });
  const about = { description: 'We bake at dawn.', culture: 'Nobody works late.' };
  await bakery.put('/company', { name: 'Café Nord', industry: 'food', area: 'osaka', ...about });
  await hostEvent(bakery, { title: 'Tasting' });
  await hostEvent(await server.recruiter({ name: 'Nordic Code' }), { title: 'Hack day' });
  await server.recruiter({ name: `Zenith ${'とても長い名前'.repeat(8)}` });

  const page = await phone(await server.seeker(), { path: 'companies' });
  const cards = button(page, /View company/);
  await expect(cards).toHaveText([/Café Nord.*Not verified/, /Nordic Code.*Verified/, /Zenith/]);
  await expectAccessible(page);
  await field(page, 'Search by name').fill('ＮＯＲＤ');
  await expect(cards).toHaveCount(2);
  await select(page, 'Industry').selectOption('software');
  await expect(cards).toHaveText([/Nordic Code/]);
  await select(page, 'Area').selectOption('osaka');
  await button(page, 'Clear filters').click();
  await expect(cards).toHaveCount(3);
  await select(page, 'Area').selectOption('osaka');
  await expect(cards).toHaveText([/Café Nord/]);

  await cards.click();
  await expect(heading(page, 'Café Nord')).toBeVisible();
  for (const passage of Object.values(about)) await expect(text(page, passage)).toBeVisible();
  await expect(button(page, /seats left/)).toHaveText([/Tasting.*Company not verified/]);
  await expectAccessible(page);

  await button(page, 'More options for Café Nord').click();
  await button(page, 'Report company').click();
  await field(page, 'What is wrong?').fill('They asked for a fee.');
  await Promise.all([toast(page, 'Report sent').waitFor(), button(page, 'Send report').click()]);
  expect((await (await server.operator()).get('/operator/reports')).items).toMatchObject([
    { target: 'company', reason: 'They asked for a fee.' },
  ]);
});

test('a recruiter edits the page and logo, is warned before a rename, and loses nothing to an error', async ({
  server,
  phone,
}) => {
  const recruiter = await server.recruiter({ name: 'Old Name' });
  const page = await phone(recruiter, { path: 'company' });
  await field(page, 'Description').fill('We make pumps.');
  await field(page, 'Culture').fill('Quiet mornings.');
  await select(page, 'Industry').selectOption('energy');

  const logo = await plainPicture(600, 600).png().toBuffer();
  await chooseLogo(page, logo);
  await expect(text(page, 'The logo changes when you save.')).toBeVisible();
  await field(page, 'Website').fill('pumps.example');
  await field(page, 'Work e-mail').fill('hr@pumps.example');
  await field(page, 'Company name').fill('New Name');
  await expect(text(page, 'Renaming clears verification')).toBeVisible();
  await expectAccessible(page);

  await failOnce(page, `${server.url}/company`);
  await Promise.all([toast(page, 'Something went wrong').waitFor(), button(page, 'Rename and save').click()]);
  await expect(field(page, 'Description')).toHaveValue('We make pumps.');
  await button(page, 'Rename and save').click();
  await expect(text(page, 'Waiting for verification')).toBeVisible();
  await expect(button(page, 'Edit company details')).toBeHidden();

  const seeker = await phone(await server.seeker(), { path: `companies/${recruiter.companyId}` });
  await expect(heading(seeker, 'New Name')).toBeVisible();
  for (const words of ['We make pumps.', 'Quiet mornings.', 'Energy', 'Not verified'])
    await expect(text(seeker, words)).toBeVisible();
  await expect(seeker.locator('img[src*="/logos/"]').first()).toHaveJSProperty('naturalWidth', 256);

  const savedLogo = async () => (await recruiter.get('/company')).logoUrl;
  const kept = await savedLogo();
  await button(page, 'Company page').click();
  await chooseLogo(page, logo);
  await expect(text(page, 'The logo changes when you save.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Company page').click();
  expect(await savedLogo()).toBe(kept);
  await button(page, 'Remove logo').click();
  await button(page, 'Save').click();
  await expect.poll(savedLogo).toBeNull();
});
