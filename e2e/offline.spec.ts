import { expect, expectAccessible, screenshot, test } from './harness';
import { button, field, tab, text } from './harness/controls';
import { hostEvent } from './harness/events';
import { isApi } from './harness/faults';
import { COMPANY, HANA, OFFER, scouted } from './harness/scouted';

const banner = (page) => text(page, 'Offline');
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** As on a phone: the app's own files are there, and the server is not. */
async function restartWithoutServer(page) {
  await page.route(isApi, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(banner(page)).toBeVisible();
}

async function expectNeedsConnection(page, control) {
  await expect(control).toBeDisabled();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, 'Retry').first()).toBeVisible();
}

test(
  'offline, saved events show under a banner and Book is disabled',
  { tag: '@check-11' },
  async ({ server, phone }) => {
    await hostEvent(await server.recruiter(), { title: 'Open day' });
    const page = await phone(await server.seeker(), { path: 'events' });
    await expect(button(page, /Open day/)).toBeVisible();
    await tab(page, 'Companies').click();

    await page.context().setOffline(true);
    await tab(page, 'Events').click();
    await expect(banner(page)).toBeVisible();
    await button(page, /Open day/).click();
    await expectNeedsConnection(page, button(page, 'Book'));
    await expectAccessible(page);

    await page.context().setOffline(false);
    await button(page, 'Book').click();
    await expect(text(page, /^Your ticket/)).toBeVisible();
    await expect(banner(page)).toBeHidden();

    await page.context().setOffline(true);
    await expectNeedsConnection(page, button(page, 'Cancel booking'));
    await expect(text(page, 'This needs a connection.')).toBeHidden();
  },
);

test('with the server unreachable, every visited list is there after a restart', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await scouted(server);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await hostEvent(recruiter, { title: 'Open day' });
  const page = await phone(seeker);
  const lists = {
    Home: /Open day/,
    Companies: /View company/,
    'My area': new RegExp(COMPANY),
    Inbox: /favorited you/,
    Events: /Open day/,
  };
  async function visitLists() {
    for (const [name, row] of Object.entries(lists)) {
      await tab(page, name).click();
      await expect(button(page, row).first(), name).toBeVisible();
    }
  }
  await visitLists();
  await restartWithoutServer(page);
  await visitLists();
  await button(page, 'Account menu').click();
  await button(page, 'Settings').click();
  await expect(text(page, 'New chat messages')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'settings-offline');
  await button(page, 'Back').click();
  await button(page, /Open day/).click();
  await expectNeedsConnection(page, button(page, 'Book'));

  await page.unroute(isApi);
  await expect(button(page, 'Book')).toBeEnabled();
});

test('a server that is slow to answer counts as offline until it does', async ({ server, phone }) => {
  await hostEvent(await server.recruiter(), { title: 'Open day' });
  const page = await phone(await server.seeker(), { path: 'events' });
  await expect(button(page, /Open day/)).toBeVisible();

  let answer;
  const answering = new Promise((resolve) => (answer = resolve));
  await page.route(isApi, (route) => answering.then(() => route.fallback()));
  await page.reload();
  await expect(button(page, /Open day/)).toBeVisible();
  await expect(banner(page)).toBeVisible();
  answer();
  await expect(banner(page)).toBeHidden();
});

test('offline, scouting, accepting and chat wait for a connection and keep what was typed', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter, detail, chat } = await scouted(server);
  const other = await server.seeker();
  const form = await phone(recruiter, { path: `seekers/${other.publicCode}/scout` });
  await field(form, 'Position').fill(OFFER.position);
  const offer = await phone(seeker, detail);
  const thread = await phone(seeker, chat);
  const controls = new Map([
    [form, button(form, 'Send scout')],
    [offer, button(offer, 'Accept')],
    [thread, field(thread, 'Message')],
  ]);
  for (const [page, control] of controls) {
    await expect(control).toBeEnabled();
    await page.context().setOffline(true);
    await expectNeedsConnection(page, control);
    await page.context().setOffline(false);
    await expect(control).toBeEnabled();
  }
  await expect(field(form, 'Position')).toHaveValue(OFFER.position);
});

test('saved lists hold no revealed name, and go at sign-out', async ({ server, phone }) => {
  const { seeker, recruiter, scout } = await scouted(server);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await seeker.post(`/scouts/${scout.id}/accept`);
  const page = await phone(recruiter);
  for (const name of ['Search', 'Favorites', 'Scouts']) {
    await tab(page, name).click();
    await expect(text(page, HANA.fullName).first()).toBeVisible();
  }
  await expect.poll(() => stored(page)).toContain(scout.conversationId);
  expect(await stored(page)).not.toContain(OFFER.position);
  expect(await stored(page)).not.toMatch(/Hana|hana\.mori|090-1234/);

  await restartWithoutServer(page);
  await expect(text(page, seeker.publicCode)).toBeVisible();
  await expect(page.getByText('Message removed')).toBeHidden();
  await tab(page, 'Favorites').click();
  await expect(text(page, seeker.publicCode)).toBeVisible();
  await expect(text(page, 'Name kept private')).toBeHidden();
  await button(page, 'Account menu').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => stored(page)).not.toContain('savedLists');
  expect(await stored(page)).not.toContain(seeker.publicCode);
});
