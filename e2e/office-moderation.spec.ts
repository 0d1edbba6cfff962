import { hostEvent } from '../server/src/testing/companies';
import { plainPicture } from '../server/src/testing/pictures';
import { expect, expectAccessible, screenshot, test } from './harness';
import { chatted } from './harness/chatted';
import { button, heading, inSheet, tab, text } from './harness/controls';
import { COMPANY, HANA } from './harness/scouted';
import { SMALL_PHONE } from './harness/windows';

test.use({ environment: { CONTACT_EMAIL: 'appeals@example.com' } });

const SCAM = 'Pay 50000 yen to be hired';

async function report(app, what, reason) {
  await button(app, `Report ${what}`).click();
  await app.getByLabel('What is wrong?').fill(reason);
  await expectAccessible(app);
  await screenshot(app, `report-${what}`);
  await button(app, 'Send report').click();
  await expect(app.getByText('Report sent')).toBeVisible();
}

async function decide(page, verb, on, reason) {
  await button(page, `${verb} ${on}`).first().click();
  await page.getByLabel('Reason').fill(reason);
  await expectAccessible(page);
  await screenshot(page, `office-${verb}`);
  await inSheet(page, verb).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a reported scam is cancelled and its company suspended, on every open screen', async ({
  server,
  office,
  phone,
}) => {
  const { seeker, recruiter, chat, say } = await chatted(server);
  const event = await hostEvent(recruiter, { title: SCAM });
  await say(seeker, 'A private question');
  const { id } = await say(recruiter, 'Send us a <b>fee</b>');
  await seeker.post('/reports', { target: 'message', targetId: id, reason: 'Asks for money' });
  const app = await phone(seeker, { path: `events/${event.id}` });
  await report(app, 'event', 'A scam');
  await app.goto(`/app/${chat.path}`);
  await button(app, 'Chat options').click();
  await report(app, 'scout', 'Not a real job');
  await recruiter.put(`/events/${event.id}`, { ...event, title: 'Open day' });
  const [company, bystander] = [await phone(recruiter, chat), await phone(await server.seeker())];
  await expect(text(company, HANA.fullName).first()).toBeVisible();
  await expect(text(bystander, 'Open day')).toBeVisible();

  const page = await office('operator');
  await expectAccessible(page);
  await page.getByRole('link', { name: '3 Open reports' }).click();
  const reports = page.getByRole('article');
  await expect(reports).toHaveText([
    /Scout.*Not a real job/s,
    new RegExp(SCAM),
    /<b>fee<.b>.*Asks for money/,
  ]);
  await expect(page.getByText(/private question|Hana/)).toHaveCount(0);
  await button(page, '1 earlier report').click();
  await expect(reports.nth(1).getByRole('table')).toContainText('Asks for money');
  await expectAccessible(page);

  await decide(page, 'Cancel event', 'Open day', 'Applicants never pay');
  await expect(text(bystander, 'Open day')).toHaveCount(0);
  await decide(page, 'Suspend', COMPANY, 'Asks applicants for a fee');
  await expect(text(bystander, COMPANY)).toHaveCount(0);
  await expect(app.getByText('Conversation closed').first()).toBeVisible();
  await expect(text(company, /^This account is suspended/)).toBeVisible();
  await expect(company.getByText(HANA.fullName)).toHaveCount(0);
  await screenshot(company, 'suspended-company');
  await screenshot(app, 'suspended-company-seeker');

  await decide(page, 'Resolve', `the report on ${COMPANY}`, '');
  await expect(reports).toHaveCount(2);
  await app.goto('/app/inbox');
  await expect(
    app.getByText(`You reported a scout from ${COMPANY}. The operators have taken action.`),
  ).toBeVisible();

  await page.getByRole('link', { name: COMPANY }).first().click();
  await expect(page.getByRole('region', { name: 'Events' })).toContainText('Cancelled');
  await decide(page, 'Restore', COMPANY, 'The appeal was upheld');
  await expect(page.getByRole('region', { name: 'Log' }).locator('tbody tr')).toHaveText([
    /Restored.*appeal was upheld.*\(you\)/,
    /Resolved/,
    /Suspended/,
    /Cancelled an event/,
    /Verified/,
  ]);
  await expect(text(company, /^This account is suspended/)).toHaveCount(0);
  await page.setViewportSize(SMALL_PHONE);
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('a seeker is looked up by code, loses a photo, is suspended, and reads why', async ({
  server,
  office,
  phone,
}) => {
  const seeker = await server.seeker(HANA);
  const { publicCode } = seeker;
  await seeker.put('/me/photo', await plainPicture().png().toBuffer());
  const event = await hostEvent(await server.recruiter());
  const app = await phone(seeker, { path: `events/${event.id}` });
  await expect(button(app, 'Book')).toBeEnabled();

  const page = await office('operator', { path: '#seekers' });
  await page.getByLabel('Public code').fill('nobody');
  await button(page, 'Look up').click();
  await expect(page.getByText('No seeker has this code')).toBeVisible();
  await page.getByLabel('Public code').fill(` ${publicCode.toLowerCase()}`);
  await button(page, 'Look up').click();
  await expect(heading(page, publicCode)).toBeVisible();
  const photo = page.getByRole('img', { name: `Photo of ${publicCode}` });
  await expect(photo).toHaveJSProperty('naturalWidth', 8);
  await expect(page.getByText(/Hana|1234/i)).toHaveCount(0);
  await expectAccessible(page);

  await decide(page, 'Remove photo', `of ${publicCode}`, 'It is an advertisement');
  await expect(photo).toHaveCount(0);
  await decide(
    page,
    'Suspend',
    publicCode,
    'You sent the same advertisement to several companies, after a warning.',
  );

  await expect(button(app, 'Book')).toBeDisabled();
  await screenshot(app, 'suspended-seeker');
  await button(app, 'Back').click();
  await tab(app, /Inbox/).click();
  await expect(app.getByText(/It is an advertisement.*appeals@example.com/s)).toBeVisible();
  await screenshot(app, 'suspended-seeker-inbox');
});
