import sharp from 'sharp';
import { hostEvent, seedAdmirers } from '../server/src/testing/companies';
import { sendScout } from '../server/src/testing/scouts';
import { expect, expectAccessible, test } from './harness';
import { button, heading, tab, text } from './harness/controls';
import { COMPANY, pair } from './harness/scouted';

const card = (page, company) => button(page, new RegExp(`${company} Favorited you`));

/** The tab badge and the count on Home, of a device that is on Home. */
async function expectNew(page, count) {
  await expect(button(page, /New favorites/)).toContainText(`${count}New favorites`);
  await expect(tab(page, 'My area')).toHaveAccessibleName(count ? `My area, ${count} new` : 'My area');
}

test('New marks, the badge and Home agree on two devices, and catch up after a lost connection', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await pair(server);
  const [second, third] = [
    await server.recruiter({ name: 'Second' }),
    await server.recruiter({ name: 'Third' }),
  ];
  const favorite = `/favorites/${seeker.publicCode}`;
  const [pocket, tablet] = [await phone(seeker), await phone(seeker)];
  const both = (count) => Promise.all([pocket, tablet].map((device) => expectNew(device, count)));
  await both(0);
  await recruiter.put(favorite);
  await second.put(favorite);
  await both(2);
  await second.delete(favorite);
  await both(1);

  await button(pocket, /New favorites/).click();
  await expect(card(pocket, COMPANY)).toContainText('New');
  await expectNew(tablet, 0);
  await tab(tablet, 'My area').click();
  await expect(card(tablet, COMPANY)).not.toContainText('New');
  await tab(pocket, 'Home').click();
  await expectNew(pocket, 0);

  for (const device of [pocket, tablet]) {
    await device.context().setOffline(true);
    await expect(text(device, 'Offline')).toBeVisible();
  }
  await recruiter.delete(favorite);
  await second.put(favorite);
  await third.put(favorite);
  await expect(card(tablet, COMPANY)).toBeVisible();
  await pocket.context().setOffline(false);
  await expectNew(pocket, 2);

  await tablet.context().setOffline(false);
  for (const company of ['Second', 'Third']) await expect(card(tablet, company)).toContainText('New');
  await expect(card(tablet, COMPANY)).toBeHidden();
  await expectNew(pocket, 0);
});

test("a company's card leads to the company, its scout and its next event, and blocks it", async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await pair(server);
  const logo = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  await recruiter.put('/company/logo', await logo.png().toBuffer());
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  const event = await hostEvent(recruiter);
  const page = await phone(seeker, { path: 'my-area' });
  await expect(card(page, COMPANY).locator('img')).toHaveJSProperty('naturalWidth', 64);
  const scout = await sendScout(recruiter, seeker);

  for (const [lead, path] of [
    [card(page, COMPANY), `companies/${recruiter.companyId}`],
    [button(page, /Next event: Open day/), `events/${event.id}`],
    [button(page, /Scout: Backend engineer New/), `scouts/${scout.id}`],
  ]) {
    await lead.click();
    await expect(page).toHaveURL(`/app/${path}`);
    await expect(button(page, /^(More options for .*|Book|Accept)$/).first()).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(button(page, /Scout: Backend engineer Opened/)).toBeVisible();
  await expectAccessible(page);

  await button(page, `More options for ${COMPANY}`).click();
  await button(page, 'Block company').click();
  await expectAccessible(page);
  await button(page, 'Block').click();
  await expect(text(page, 'No favorites yet')).toBeVisible();
  expect((await recruiter.get('/favorites')).items).toEqual([]);
  await tab(page, 'Companies').click();
  await expect(button(page, /View company/)).toContainText('Blocked');
});

test('each tab says what to do while empty, then counts its rows and pages to the last', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await pair(server);
  const page = await phone(seeker, { path: 'my-area' });
  const tabs = [
    { name: 'Favorited me', next: /Best next step/, count: 45, last: 'Admirer 1' },
    { name: 'Booked events', next: 'Find events', count: 21, last: 'Event 21' },
    { name: 'Scouts', next: 'Edit profile', count: 21, last: 'Position 1' },
  ];
  for (const { name, next } of tabs) {
    await tab(page, name).click();
    await expect(tab(page, name)).toHaveText(`${name}0`);
    await expect(button(page, next)).toBeVisible();
  }

  await page.goto('about:blank');
  await seedAdmirers(server, seeker.id, 45);
  for (let number = 1; number <= 21; number++) {
    const event = await hostEvent(recruiter, { title: `Event ${number}`, inDays: number });
    await seeker.post(`/events/${event.id}/book`);
    const scout = await recruiter.post('/scouts', {
      publicCode: seeker.publicCode,
      position: `Position ${number}`,
      message: 'Hello',
    });
    await recruiter.post(`/scouts/${scout.id}/withdraw`);
  }
  await page.goto('/app/my-area');
  for (const { name, count, last } of tabs) {
    await tab(page, name).click();
    await expect(tab(page, name)).toHaveText(`${name}${count}`);
    await page.mouse.move(195, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      expect(await text(page, last).count()).toBe(1);
    }).toPass({ intervals: [20], timeout: 60_000 });
    await expect(button(page, 'Show more')).toBeHidden();
  }
});

test('Home leads to an upcoming event, a featured company and the new scouts', async ({ server, phone }) => {
  const { seeker, recruiter } = await pair(server);
  await hostEvent(recruiter);
  const later = await hostEvent(recruiter, { title: 'Evening tour', inDays: 9 });
  await sendScout(recruiter, seeker);
  const page = await phone(seeker);
  await expect(text(page, 'Companies can find your anonymous card')).toBeVisible();
  await expect(button(page, /Open day/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /Evening tour/).click();
  await expect(page).toHaveURL(`/app/events/${later.id}`);
  await button(page, 'Back').click();
  await button(page, /View company/).click();
  await expect(heading(page, COMPANY)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /1 New scouts/).click();
  await expect(button(page, /Backend engineer/)).toBeVisible();
  await expectAccessible(page);
});
