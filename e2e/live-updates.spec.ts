import { openSocket } from '../server/src/testing/socket';
import { expect, expectAccessible, screenshot, test } from './harness';
import { button, heading, tab, text } from './harness/controls';
import { hostEvent } from './harness/events';
import { isApi } from './harness/faults';
import { scouted } from './harness/scouted';

const TABS = ['Dashboard', 'Search', 'Favorites', 'Scouts', 'Inbox'];

/** Returns a function that lets the app's timers run out, and gives the calls made since it last did. */
function recordCalls(page) {
  const calls = [];
  const open = new Set();
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (isApi(url)) calls.push(`${request.method()} ${url.pathname}`);
    open.add(request);
  });
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => open.delete(request));
  return async () => {
    for (let before; before !== calls.length;) {
      before = calls.length;
      await page.clock.runFor(2500);
      await page.evaluate(() => fetch('/app/').then((reply) => reply.text()));
      await expect.poll(() => open.size).toBe(0);
    }
    return calls.splice(0);
  };
}

test("a chat message and its read mark cost an idle colleague's app at most one request", async ({
  server,
  phone,
}) => {
  const { seeker, recruiter, scout } = await scouted(server);
  await seeker.post(`/scouts/${scout.id}/accept`);
  const thread = { conversationId: scout.conversationId };
  const colleague = await server.account();
  await colleague.post('/me/role', { role: 'recruiter', ...(await recruiter.post('/company/invites')) });
  const [writer, reader] = [await openSocket(server.url, seeker), await openSocket(server.url, colleague)];
  // The idle one owns the scout, and so gets its Inbox notices too.
  await recruiter.post('/inbox/read');
  const page = await phone(recruiter);
  const callsMade = recordCalls(page);
  for (const name of TABS) await tab(page, name).click();
  const scoutsTab = tab(page, 'Scouts');

  for (const name of TABS) {
    await tab(page, name).click();
    await callsMade();
    await writer.succeed('message:send', { ...thread, text: `Hello ${name}` });
    await expect(scoutsTab).toHaveAccessibleName(/1 new/);
    await expect(page).toHaveTitle('(1) Job Scouting');
    const forMessage = await callsMade();
    await reader.succeed('message:read', thread);
    await expect(scoutsTab).toHaveAccessibleName('Scouts');
    await expect(page).toHaveTitle('Job Scouting');
    expect([...forMessage, ...(await callsMade())], name).toEqual(
      { Scouts: ['GET /scouts'], Inbox: ['GET /inbox'] }[name] ?? [],
    );
  }

  await scoutsTab.click();
  await expect(text(page, 'Hello Inbox')).toBeVisible();
  await callsMade();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (let count = 1; count <= 20; count++)
    await writer.succeed('message:send', { ...thread, text: `Line ${count}` });
  await expect(scoutsTab).toHaveAccessibleName(/20 new/);
  await page.clock.resume();
  await expect(text(page, 'Line 20')).toBeVisible();
  expect(await callsMade()).toEqual(['GET /scouts']);
});

test('a tab that is returned to catches up, and says so when it cannot', async ({ server, phone }) => {
  const host = await server.recruiter();
  const { id } = await hostEvent(host, { title: 'Open day' });
  await hostEvent(host, { title: 'Workshop' });
  const page = await phone(await server.seeker());
  await tab(page, 'Events').click();
  await expect(button(page, /Open day/)).toBeVisible();
  await tab(page, 'Companies').click();
  await host.post(`/events/${id}/cancel`);
  await page.clock.setSystemTime(Date.now() + 31_000);

  await tab(page, 'Home').click();
  await expect(button(page, /Workshop/)).toBeVisible();
  await expect(button(page, /Open day/)).toBeHidden();

  const isList = ({ pathname }) => pathname === '/events';
  await page.route(isList, (route) => route.fulfill({ status: 500 }));
  await tab(page, 'Events').click();
  await expect(text(page, 'Could not refresh')).toBeVisible();
  await expect(button(page, /Open day/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'not-refreshed');
  await page.unroute(isList);
  await button(page, 'Retry').click();
  await expect(button(page, /Open day/)).toBeHidden();
  await expect(text(page, 'Could not refresh')).toBeHidden();
});

test('a card that turns out to be gone leaves its list at once', async ({ server, phone }) => {
  const [recruiter, seeker, other] = [await server.recruiter(), await server.seeker(), await server.seeker()];
  const page = await phone(recruiter, { path: 'search' });
  await expect(text(page, seeker.publicCode)).toBeVisible();
  await page.route(
    ({ pathname }) => pathname === '/seekers',
    (route) => route.fulfill({ status: 500 }),
  );
  await seeker.put(`/me/blocks/${recruiter.companyId}`);
  await text(page, seeker.publicCode).click();
  await expect(heading(page, 'No longer available')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, other.publicCode)).toBeVisible();
  await expect(text(page, seeker.publicCode)).toBeHidden();
  await expect.poll(() => page.evaluate(() => localStorage.savedLists)).not.toContain(seeker.publicCode);
});
