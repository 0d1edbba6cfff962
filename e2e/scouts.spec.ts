import { DAY } from '@job-scouting/contract/time';
import { expect, expectAccessible, screenshot, test } from './harness';
import { button, field, heading, inSheet, tab, text, toast } from './harness/controls';
import { messages, say } from './harness/conversation';
import { COMPANY, HANA, OFFER, pair, scouted } from './harness/scouted';

async function sendScout(page, { position, message }) {
  await field(page, 'Position').fill(position);
  await field(page, 'Message').fill(message);
  await button(page, 'Send scout').click();
}

async function expectClosed(page, reason) {
  await expect(field(page, 'Conversation closed')).toBeDisabled();
  await expect(text(page, reason)).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
}

test(
  'a scout arrives as a push and an Inbox item, and opening it makes it read',
  { tag: '@check-5' },
  async ({ server, phone }) => {
    const accounts = await pair(server);
    const seeker = await phone(accounts.seeker, { path: 'inbox' });
    const recruiter = await phone(accounts.recruiter, {
      path: `seekers/${accounts.seeker.publicCode}/scout`,
    });
    await expect(text(recruiter, '50 of 50 scouts left this month')).toBeVisible();
    await expectAccessible(recruiter);

    await Promise.all([
      expect(seeker.getByRole('alert')).toContainText(COMPANY),
      sendScout(recruiter, OFFER),
    ]);
    await tab(recruiter, /Scouts/).click();
    await text(recruiter, OFFER.position).click();
    await expect(recruiter.getByTestId('pinned-scout')).toContainText('Sent');

    await button(seeker, new RegExp(COMPANY)).click();
    await expect(heading(seeker, OFFER.position)).toBeVisible();
    await expect(text(seeker, OFFER.message)).toBeVisible();
    await expect(text(seeker, '14 days left')).toBeVisible();
    await expect(recruiter.getByTestId('pinned-scout')).toContainText('Read');
    await expectAccessible(seeker);
  },
);

test(
  'accepting shows what will be shared, then names the seeker in the list, detail and chat',
  { tag: '@check-6' },
  async ({ server, phone }) => {
    const { detail, chat, ...accounts } = await scouted(server);
    const seeker = await phone(accounts.seeker, detail);
    const list = await phone(accounts.recruiter, { path: 'scouts' });
    const scoutView = await phone(accounts.recruiter, detail);
    const chatView = await phone(accounts.recruiter, chat);
    for (const page of [list, scoutView, chatView]) {
      await expect(text(page, accounts.seeker.publicCode)).toBeVisible();
      await expect(page.locator('body')).not.toContainText(/Hana|hana\.mori|1234/);
    }

    await button(seeker, 'Accept').click();
    for (const shared of [COMPANY, ...Object.values(HANA)])
      await expect(seeker.getByRole('dialog')).toContainText(shared);
    await expectAccessible(seeker);
    await button(seeker, 'Accept and reveal').click();

    await expect(text(seeker, `${COMPANY} can see your name and contacts.`)).toBeVisible();
    await expect(text(list, HANA.fullName)).toBeVisible();
    await expect(text(scoutView, HANA.fullName)).toBeVisible();
    await expect(heading(chatView, HANA.fullName)).toBeVisible();
    for (const page of [scoutView, chatView]) {
      await expect(text(page, HANA.email)).toBeVisible();
      await expect(text(page, HANA.phone)).toBeVisible();
    }
  },
);

test('accepting asks for a missing name and e-mail', async ({ server, phone }) => {
  const { detail, ...accounts } = await scouted(server, { fullName: '', email: '', phone: null });
  const seeker = await phone(accounts.seeker, detail);
  const recruiter = await phone(accounts.recruiter, detail);
  await button(seeker, 'Accept').click();
  await button(seeker, 'Accept and reveal').click();
  await expect(text(seeker, 'This is required')).toHaveCount(2);

  await field(seeker, 'Full name').fill(' Ren Sato ');
  await field(seeker, 'E-mail').fill('ｒｅｎ＠example.com');
  await button(seeker, 'Accept and reveal').click();
  await expect(text(recruiter, 'Ren Sato')).toBeVisible();
  await expect(text(recruiter, 'ren@example.com')).toBeVisible();
});

test(
  'declining closes the conversation for both, and the history stays',
  { tag: '@check-7' },
  async ({ server, phone }) => {
    const { chat, ...accounts } = await scouted(server);
    const seeker = await phone(accounts.seeker, chat);
    const recruiter = await phone(accounts.recruiter, chat);
    await say(recruiter, 'Any questions?');
    await button(seeker, /Respond/).click();
    await button(seeker, 'Decline').click();
    await seeker.getByRole('checkbox', { name: 'Pay' }).click();
    await expectAccessible(seeker);
    await button(seeker, 'Decline scout').click();
    await button(seeker, /^Chat/).click();

    await expectClosed(seeker, 'You declined the scout.');
    await expectClosed(recruiter, 'The seeker declined the scout.');
    for (const page of [seeker, recruiter]) {
      await expect(text(page, 'Reason: Pay').last()).toBeVisible();
      await expect(messages(page)).toContainText(['Any questions?']);
    }
    await expectAccessible(seeker);
  },
);

test('withdrawing closes both open chats at once, and keeps what was being typed', async ({
  server,
  phone,
}) => {
  const { chat, detail, ...accounts } = await scouted(server);
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, chat);
  const otherDevice = await phone(accounts.recruiter, detail);
  await field(seeker, 'Message').fill('I was about to ask');
  await expectAccessible(otherDevice);
  await button(otherDevice, 'Withdraw').click();
  await button(otherDevice, 'Withdraw scout').click();

  await expectClosed(seeker, 'The company withdrew the scout.');
  await expectClosed(recruiter, 'Your company withdrew the scout.');
  await expect(field(seeker, 'Conversation closed')).toHaveValue('I was about to ask');
  await seeker.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(seeker, 'Copy draft').click();
  await expect.poll(() => seeker.evaluate(() => navigator.clipboard.readText())).toBe('I was about to ask');
  await button(seeker, 'Discard draft').click();
  await expect(field(seeker, 'Conversation closed')).toHaveValue('');
});

test('a rename shows in the thread, the seeker ends it and takes their name back, and can be scouted again', async ({
  server,
  phone,
}) => {
  const { chat, scout, ...accounts } = await scouted(server);
  await accounts.seeker.post(`/scouts/${scout.id}/accept`);
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, chat);
  await say(recruiter, 'Welcome!');
  await accounts.recruiter.put('/company', {
    ...(await accounts.recruiter.get('/company')),
    name: 'Famous Bank',
  });
  await expect(text(seeker, `“${COMPANY}” changed its name to “Famous Bank”`)).toBeVisible();
  await expect(text(seeker, 'Not verified')).toBeVisible();
  await screenshot(seeker, 'renamed');

  await button(seeker, 'Chat options').click();
  await button(seeker, 'End conversation').click();
  await seeker.getByRole('switch', { name: 'Also take my name back' }).click();
  await expectAccessible(seeker);
  await inSheet(seeker, 'End conversation').click();
  await expectClosed(seeker, 'You ended the conversation.');
  await expectClosed(recruiter, 'The seeker ended the conversation.');
  await expect(recruiter.locator('body')).not.toContainText(/Hana|hana\.mori/);

  await button(recruiter, 'Chat options').click();
  await button(recruiter, 'View profile').click();
  await expect(button(recruiter, 'Send scout')).toBeVisible();
});

test('a device whose clock runs a month fast can still answer, and block as it declines', async ({
  server,
  phone,
}) => {
  const { detail, ...accounts } = await scouted(server);
  const seeker = await phone(accounts.seeker, detail);
  await seeker.clock.setSystemTime(Date.now() + 30 * DAY);
  await seeker.reload();
  await expect(text(seeker, '14 days left')).toBeVisible();
  await expect(button(seeker, 'Accept')).toBeEnabled();

  await button(seeker, 'Decline').click();
  await seeker.getByRole('switch', { name: /^Also block this company/ }).click();
  await Promise.all([toast(seeker, 'company blocked').waitFor(), button(seeker, 'Decline scout').click()]);
  expect((await accounts.seeker.get('/me/blocks')).items).toMatchObject([{ company: { name: COMPANY } }]);
});

test(
  'a second scout is refused while one is open, and its text is kept',
  { tag: '@check-9' },
  async ({ server, phone }) => {
    const accounts = await scouted(server);
    const seeker = await phone(accounts.seeker, { path: 'inbox' });
    const recruiter = await phone(accounts.recruiter, {
      path: `seekers/${accounts.seeker.publicCode}/scout`,
    });
    const second = { position: 'Team lead', message: 'One more idea.' };
    await sendScout(recruiter, second);

    await expect(text(recruiter, 'A scout is already open')).toBeVisible();
    await expect(field(recruiter, 'Message')).toHaveValue(second.message);
    await expect(text(recruiter, '49 of 50 scouts left this month')).toBeVisible();
    await expect(button(seeker, new RegExp(COMPANY))).toHaveCount(1);
  },
);

test(
  'after 14 days the expiry job ends the scout, and its chat is read-only',
  { tag: '@check-10' },
  async ({ server, phone }) => {
    const { chat, ...accounts } = await scouted(server);
    const seeker = await phone(accounts.seeker, chat);
    const recruiter = await phone(accounts.recruiter, chat);
    await expect(recruiter.getByTestId('pinned-scout')).toContainText('Read');

    server.clock.advance(14 * DAY);
    await server.runJobs();
    for (const page of [seeker, recruiter]) {
      await expectClosed(page, 'The scout expired without an answer.');
      await expect(page.getByTestId('pinned-scout')).toContainText('Expired');
    }
  },
);

test('with the quota used up, the form says until when and cannot send', async ({ server, phone }) => {
  const { seeker, recruiter } = await pair(server);
  const other = await server.seeker();
  const spendOne = async () => {
    const { id } = await recruiter.post('/scouts', { publicCode: other.publicCode, ...OFFER });
    await recruiter.post(`/scouts/${id}/withdraw`);
  };
  for (let spent = 0; spent < 49; spent++) await spendOne();
  const page = await phone(recruiter, { path: `seekers/${seeker.publicCode}/scout` });
  await expect(text(page, '1 of 50 scouts left this month')).toBeVisible();
  await field(page, 'Message').fill(OFFER.message);

  await spendOne();
  await expect(text(page, '0 of 50 scouts left this month')).toBeVisible();
  await expect(text(page, /used up\. You can send more from 1 \w{3} \d{4}/)).toBeVisible();
  await expect(button(page, 'Send scout')).toBeDisabled();
  await expect(field(page, 'Message')).toHaveValue(OFFER.message);
  await expectAccessible(page);
});

test('both scouts lists filter by state', async ({ server, phone }) => {
  const { seeker, recruiter } = await scouted(server);
  const myArea = await phone(seeker, { path: 'my-area' });
  await myArea.getByRole('tab', { name: /^Scouts/ }).click();
  const scouts = await phone(recruiter, { path: 'scouts?status=mistyped' });
  for (const [page, unopened, choose] of [
    [myArea, 'New', (name) => myArea.getByRole('checkbox', { name }).click()],
    [scouts, 'Sent', (name) => scouts.getByRole('combobox', { name: 'Status' }).selectOption(name)],
  ]) {
    await expect(text(page, OFFER.position)).toBeVisible();
    await expectAccessible(page);
    await choose('Accepted');
    await expect(text(page, 'No scouts match')).toBeVisible();
    await choose(unopened);
    await expect(text(page, OFFER.position)).toBeVisible();
  }
});
