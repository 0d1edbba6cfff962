import { MINUTE } from '@job-scouting/contract/time';
import { expect, expectAccessible, screenshot, signIn, test } from './harness';
import { button, field, heading, text } from './harness/controls';
import { messages } from './harness/conversation';
import { hostEvent } from './harness/events';
import { HANA, scouted } from './harness/scouted';
import { DESK, SMALL_PHONE } from './harness/windows';

test('on a small phone, the menu, titles, offline banner and toasts hide nothing', async ({
  server,
  phone,
}) => {
  const seeker = await server.seeker({ intro: 'I build reliable things. '.repeat(20) });
  const page = await phone(seeker, { viewport: SMALL_PHONE, path: 'no/such/screen' });
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(page).toHaveURL('/app/');

  await button(page, 'Account menu').click();
  await expectAccessible(page);
  await button(page, 'Privacy').click();
  await button(page, 'Who knows my name').click();
  const title = heading(page, 'Who knows my name');
  await expect(title).toBeVisible();
  expect(
    await title.evaluate((line) => [
      line.scrollWidth - line.clientWidth,
      line.scrollHeight - line.clientHeight,
    ]),
  ).toEqual([0, 0]);

  await page.goto('/app/profile/card');
  await expect(text(page, 'Name kept private')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/app/companies/mistyped');
  await expect(heading(page, 'No longer available')).toBeVisible();

  await page.goto('/app/profile');
  await button(page, /^Save/).click();
  const toast = page.getByRole('alert');
  await expect(toast).toBeInViewport({ ratio: 1 });
  const [back, shown] = await Promise.all([button(page, 'Back').boundingBox(), toast.boundingBox()]);
  expect(shown.x).toBeGreaterThanOrEqual(back.x + back.width);

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await expectAccessible(page);
});

test('a double tap answers no question, and a resize closes none', async ({ server, phone }) => {
  const { seeker, chat } = await scouted(server);
  const page = await phone(seeker, chat);
  const warning = page.getByRole('dialog', { name: 'This could reveal who you are' });
  await field(page, 'Message').fill(`Call me ${HANA.fullName}`);
  await expect(button(page, 'Send')).toBeEnabled();
  const { x, y } = await button(page, 'Send').boundingBox();

  // The page's clock stands still, so the taps are a quarter of a second apart on any machine.
  await page.clock.pauseAt(Date.now() + MINUTE);
  await page.mouse.click(x + 10, y + 10);
  await warning.waitFor();
  await page.clock.runFor(250);
  await page.mouse.click(x + 10, y + 10);
  await page.clock.resume();
  await expect(warning).toBeVisible();
  await expect(messages(page)).toHaveCount(0);

  await page.setViewportSize(DESK);
  await button(warning, 'Send anyway').click();
  await expect(messages(page)).toHaveCount(1);
});

test('a link waits through sign-up, and a screen left by signing out does not', async ({ server, phone }) => {
  const event = await hostEvent(await server.recruiter());
  const page = await phone(undefined, { path: `events/${event.id}` });
  await signIn(page, 'invited');
  await page.getByRole('radio', { name: /Seeker/ }).click();
  await button(page, 'Continue').click();
  await button(page, 'Confirm').click();
  await expect(heading(page, event.title)).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Profile')).toBeVisible();

  await page.goto('/app/inbox');
  await button(page, 'Account menu').click();
  await button(page, 'Sign out').click();
  await signIn(page, await server.seeker());
  await expect(text(page, 'Upcoming events')).toBeVisible();
  await expect(page).toHaveURL('/app/');
});

test('a screen whose code cannot be fetched says so, and Retry opens it', async ({ server, phone }) => {
  const { recruiter, detail } = await scouted(server);
  const page = await phone(recruiter, detail);
  await page.route('**/chatLibrary-*.js', (route) => route.abort(), { times: 1 });
  await button(page, /^Chat/).click();
  await expect(heading(page, 'This screen stopped')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('scripts come compressed and are cached for good, and pages are not', async ({ server, request }) => {
  for (const surface of ['/app/', '/office/']) {
    const page = await request.get(server.url + surface);
    expect(page.headers()['cache-control']).toContain('max-age=0');
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(await page.text());
    for (const encoding of ['br', 'gzip']) {
      const reply = await request.get(server.url + script, { headers: { 'accept-encoding': encoding } });
      expect(reply.headers()).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        'cache-control': 'public, max-age=31536000, immutable',
        vary: expect.stringMatching(/accept-encoding/i),
      });
    }
  }
});

test('while an account is suspended or being deleted, buttons that write are disabled with the reason', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter, detail } = await scouted(server);
  const page = await phone(seeker, detail);
  await expect(button(page, 'Accept')).toBeEnabled();
  await (await server.operator()).post(`/operator/seekers/${seeker.publicCode}/suspend`, { reason: 'Spam' });
  await expect(button(page, 'Accept')).toBeDisabled();
  await expect(text(page, /^This account is suspended/).first()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'suspended');

  await page.goto('/app/profile');
  await page.getByRole('switch', { name: /^Visible/ }).click();
  await button(page, /^Save/).click();
  await expect.poll(async () => (await seeker.get('/me/profile')).visible).toBe(false);

  const editor = await phone(recruiter, { path: 'company' });
  await expect(button(editor, /^Save/)).toBeEnabled();
  await recruiter.post('/me/deletion');
  await expect(text(editor, /^This account is being deleted/).first()).toBeVisible();
  await expect(button(editor, /^Save/)).toBeDisabled();
});

test('Welcome loads without the schemas and the forms', async ({ phone }) => {
  const page = await phone();
  await expect(button(page, /^Continue with/)).toBeVisible();
  const scripts = await page.evaluate(() =>
    Promise.all([...document.scripts].map(({ src }) => fetch(src).then((reply) => reply.text()))),
  );
  const loaded = ['configureStore', 'ZodError', 'shouldUnregister'].filter((name) =>
    scripts.join().includes(name),
  );
  expect(loaded).toEqual(['configureStore']);
});
