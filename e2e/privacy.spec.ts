import { cameraPicture } from '../server/src/testing/pictures';
import { expect, expectAccessible, screenshot, test } from './harness';
import { button, field, heading, inSheet, text } from './harness/controls';
import { COMPANY, scouted } from './harness/scouted';

const finds = async (company, { publicCode }) =>
  (await company.call('GET', `/seekers/${publicCode}`)).status === 200;
const toggle = (page, name) => page.getByRole('switch', { name }).click();

test('someone who only fills in the form is hidden from their employer', async ({ server, phone }) => {
  const names = ['Larkfield Robotics, Inc.', 'Wrenmoor Optics', 'Pellam Tools'];
  const companies = await Promise.all(names.map((name) => server.recruiter({ name })));
  const seeker = await server.seeker({ visible: false });
  const page = await phone(seeker, { path: 'profile' });

  await field(page, 'School or last employer').fill('Larkfield Robotics');
  await expect(text(page, /^This hides you from Larkfield Robotics, Inc\./)).toBeVisible();
  await toggle(page, 'Hide me from this employer');
  await expect(text(page, /^This does not hide you from Larkfield/)).toBeVisible();
  await toggle(page, 'Hide me from this employer');
  await screenshot(page, 'profile-employer');

  await field(page, 'Self-introduction').fill('I build test rigs for our client, Wrenmoor Optics.');
  await button(page, 'Hide me from Wrenmoor Optics').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await screenshot(page, 'profile-offer');
  await button(page, 'Hide me from Wrenmoor Optics').click();
  await expect(text(page, /^Your intro names/)).toBeHidden();

  await toggle(page, 'Visible to companies');
  await button(page, 'Save profile').click();
  await expect(page.getByRole('dialog')).toContainText(/Hidden from.*Larkfield.*Wrenmoor.*not verified/s);
  await inSheet(page, 'Become visible').click();
  await expect(text(page, 'Type its name, or choose “Nowhere”')).toBeVisible();
  expect((await seeker.get('/me/profile')).visible).toBe(false);
  await page.getByRole('checkbox', { name: 'Larkfield Robotics' }).click();
  await expectAccessible(page);
  await screenshot(page, 'before-visible');
  await inSheet(page, 'Become visible').dblclick();
  await expect(text(page, 'Your profile is visible')).toBeVisible();
  expect(await Promise.all(companies.map((company) => finds(company, seeker)))).toEqual([false, false, true]);

  await button(page, /^Privacy/).click();
  await expect(text(page, 'Named in “School or last employer”')).toBeVisible();
  await field(page, 'Company name').fill('Tarnwell Holdings');
  await field(page, 'Company name').press('Enter');
  await button(page, 'Remove Wrenmoor Optics').click();
  await inSheet(page, 'Stop hiding').click();
  await expect(button(page, /^Remove /)).toHaveText([/Larkfield Robotics/, /Tarnwell Holdings/]);
  await expect(text(page, 'This is required')).toBeHidden();
  await expectAccessible(page);
  await screenshot(page, 'privacy-names');
  expect(await finds(companies[1], seeker)).toBe(true);
});

test('a seeker who was hired is asked once, sees who keeps their card, and takes their name back', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter, scout } = await scouted(server);
  await seeker.post(`/scouts/${scout.id}/accept`);
  await recruiter.get('/company/candidates.csv');
  const page = await phone(seeker);
  const question = button(page, /Where do you work now/);
  await question.waitFor();
  await screenshot(page, 'workplace-prompt');
  await question.click();
  await field(page, 'Where do you work now?').fill(COMPANY);
  await inSheet(page, 'Save answer').click();
  await expect(text(page, 'Answer saved')).toBeVisible();
  await expect(question).toBeHidden();

  await button(page, 'Account menu').click();
  await inSheet(page, 'Privacy').click();
  await expect(button(page, `Block ${COMPANY}`)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'privacy');

  await button(page, 'Who knows my name').click();
  await expect(text(page, /^Exported to a file on \d/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'who-knows');
  await button(page, 'Take my name back').click();
  await inSheet(page, 'Take it back').click();
  await expect(text(page, /^Withdrawn on .*when you took it back/)).toBeVisible();
  expect(await finds(recruiter, seeker)).toBe(false);

  await button(page, 'Back').click();
  await expect(heading(page, 'Who still has my card')).toBeHidden();
  await button(page, 'Hide my profile').click();
  await expect(heading(page, 'You are hidden from every company')).toBeVisible();
  await button(page, 'Change this in my profile').click();
  await expect(page.getByRole('switch', { name: 'Visible to companies' })).toBeInViewport();
});

test('a photo is withheld by a switch that is not saved yet', async ({ server, phone }) => {
  const seeker = await server.seeker();
  const page = await phone(seeker, { path: 'profile' });

  await toggle(page, 'Show my photo only after I accept');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').click()]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await cameraPicture() });
  await expect(text(page, 'Photo saved')).toBeVisible();
  expect((await seeker.get('/me/card')).seeker.photoUrl).toBeNull();
  await screenshot(page, 'profile-photo');
});
