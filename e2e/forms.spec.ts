import { expect, test } from './harness';
import { button, field, heading, toast } from './harness/controls';
import { holdReply, loseReplies } from './harness/faults';

const intro = (page) => field(page, 'Self-introduction');

test('hiding takes effect though the rest is refused, and Back waits and then stays', async ({
  server,
  phone,
}) => {
  const seeker = await server.seeker();
  const page = await phone(seeker, { path: 'profile' });
  await page.getByRole('switch', { name: /^Visible/ }).click();
  await intro(page).fill('See https://portfolio.example/me');
  const answer = await holdReply(page, `${server.url}/me/profile`);
  await button(page, /^Save/).click();
  await button(page, 'Back').click();
  await expect(toast(page, 'Saving first')).toBeVisible();
  answer();
  await expect(page.getByText('You are hidden now. The rest is not saved yet.').first()).toBeVisible();
  await expect.poll(async () => (await seeker.get('/me/profile')).visible).toBe(false);
  await expect(page.getByRole('dialog')).toContainText('portfolio.example');
  await expect(page.getByLabel('Self-introduction', { exact: true })).toHaveValue(/portfolio/);
});

test('what is typed during a save stays, also through a restart, and only encrypted', async ({
  server,
  phone,
}) => {
  const seeker = await server.seeker();
  const page = await phone(seeker, { path: 'profile' });
  await intro(page).fill('I build queues');
  const answer = await holdReply(page, `${server.url}/me/profile`);
  await button(page, /^Save/).click();
  await intro(page).fill('I build queues and compilers');
  answer();
  await expect(toast(page, 'What you typed since is not saved yet')).toBeVisible();
  expect((await seeker.get('/me/profile')).intro).toBe('I build queues');
  await expect(intro(page)).toHaveValue('I build queues and compilers');

  page.on('dialog', (question) => question.accept());
  await page.reload();
  await expect(intro(page)).toHaveValue('I build queues and compilers');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('compilers');
});

test('a lost reply to Publish makes one event, whether the app or the person repeats it', async ({
  server,
  phone,
}) => {
  const recruiter = await server.recruiter();
  const page = await phone(recruiter, { path: 'company/events' });
  async function publish(title) {
    await button(page, 'New event').click();
    await field(page, 'Title').fill(title);
    await field(page, 'Place').fill('Hall A');
    await field(page, 'Capacity').fill('12');
    await button(page, 'Publish').click();
  }
  await loseReplies(page, `${server.url}/events`, 1);
  await loseReplies(page, '**/publish', 1);
  await publish('Open day');
  await expect(heading(page, 'New event')).toBeHidden();

  await loseReplies(page, `${server.url}/events`, 2);
  await publish('Workshp');
  await expect(toast(page, 'cannot be reached')).toBeVisible();
  await field(page, 'Title').fill('Workshop');
  await button(page, 'Publish').click();
  await expect(heading(page, 'New event')).toBeHidden();
  const { items } = await recruiter.get('/company/events');
  expect(items.map(({ title, status }) => `${title}: ${status}`).sort()).toEqual([
    'Open day: published',
    'Workshop: published',
  ]);
});
