import { DAY } from '@job-scouting/contract/time';
import { addColleague } from '../server/src/testing/companies';
import { openSocket } from '../server/src/testing/socket';
import { expect, expectAccessible, screenshot, test } from './harness';
import { button, field, text } from './harness/controls';
import { messages, say } from './harness/conversation';
import { COMPANY, HANA, OFFER, scouted } from './harness/scouted';

// The long threads here are all from one side.
test.use({ environment: { RATE_LIMITS: 'off' } });

async function bothInChat(server, phone) {
  const { chat, ...accounts } = await scouted(server);
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, chat);
  await expect(recruiter.getByTestId('pinned-scout')).toContainText('Read');
  return { seeker, recruiter };
}

/** Reloads the page behind a link that can refuse its messages, or hold them back. */
async function unreliableLink(page) {
  const link = { mode: 'pass' };
  await page.routeWebSocket(/socket\.io/, (client) => {
    const upstream = client.connectToServer();
    client.onMessage((frame) => {
      const [, callId] = /^42(\d+)\["message:send"/.exec(frame) ?? [];
      if (!callId || link.mode === 'pass') return upstream.send(frame);
      const refusal = { ok: false, code: 'RATE_LIMITED', message: 'Too many messages' };
      if (link.mode === 'refuse') client.send(`43${callId}${JSON.stringify([refusal])}`);
    });
  });
  await page.reload();
  return link;
}

test('a message is read only once its thread is on screen, and the unread counts agree', async ({
  server,
  phone,
}) => {
  const { chat, ...accounts } = await scouted(server);
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, { path: 'scouts' });
  const secondDevice = await phone(accounts.recruiter);
  const colleague = await phone(await addColleague(server, accounts.recruiter));
  await expect(button(recruiter, /Read 14 days left/)).toBeVisible();
  await say(seeker, 'Is it remote?');
  await say(seeker, 'And the hours?');

  await expect(button(recruiter, /2 unread/)).toContainText('And the hours?');
  for (const page of [recruiter, secondDevice, colleague])
    await expect(page.getByLabel('Scouts, 2 new')).toBeVisible();
  for (const dashboard of [secondDevice, colleague])
    await expect(text(dashboard, '1 chat has unread messages')).toBeVisible();
  await expect(messages(seeker)).toContainText(['· Sent', '· Sent']);

  await button(recruiter, /2 unread/).click();
  await expect(messages(seeker)).toContainText(['· Read', '· Read']);
  for (const dashboard of [secondDevice, colleague]) {
    await expect(text(dashboard, 'You have read every message')).toBeVisible();
    await expect(dashboard.getByLabel(/^Scouts, \d+ new/)).toHaveCount(0);
  }
  await say(recruiter, 'Mostly remote.');
  await expect(messages(recruiter).first()).toContainText(/Mostly remote.*Read/);
  await expectAccessible(recruiter);

  await button(recruiter, 'Back').click();
  await expect(button(recruiter, /Read 14 days left/)).toContainText('You: Mostly remote.');
  await expect(recruiter.getByLabel(/^Scouts, \d+ new/)).toHaveCount(0);
});

test('a dropped connection disables the input, then catches up in order', async ({ server, phone }) => {
  const { seeker, recruiter } = await bothInChat(server, phone);
  await field(seeker, 'Message').fill('Typed before the drop');
  await seeker.context().setOffline(true);
  await expect(field(seeker, 'Message')).toBeDisabled();
  await expect(text(seeker, 'Reconnecting…')).toBeVisible();

  await say(recruiter, 'First');
  await say(recruiter, 'Second');
  await expect(messages(recruiter)).toContainText(['· Sent', '· Sent']);
  await expect(messages(seeker)).toHaveCount(0);

  await seeker.context().setOffline(false);
  await button(seeker, 'Send').click();
  for (const page of [seeker, recruiter]) {
    await expect(messages(page)).toHaveText([/^Typed before the drop/, /^Second/, /^First/]);
  }
});

test('a message that fails says why, and can be deleted or sent again', async ({ server, phone }) => {
  const { seeker, recruiter } = await bothInChat(server, phone);
  const link = await unreliableLink(seeker);
  link.mode = 'refuse';
  for (const words of ['Keep this', 'Drop this']) await say(seeker, words);
  await expect(messages(seeker)).toContainText(['· Not sent', '· Not sent']);
  await expectAccessible(seeker);

  await button(seeker, /^Drop this/).click();
  await expect(seeker.getByRole('dialog')).toContainText('Too many messages');
  await expectAccessible(seeker);
  await button(seeker, 'Delete unsent message').click();
  link.mode = 'pass';
  await button(seeker, 'Retry sending').click();
  await expect(messages(seeker)).toHaveText([/^Keep this.*Read/]);
  await expect(messages(recruiter)).toHaveText([/^Keep this/]);
});

test('an unsent message and a draft outlive the app, and are not stored as plain text', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await bothInChat(server, phone);
  const link = await unreliableLink(recruiter);
  const storedLength = () => recruiter.evaluate(() => localStorage.getItem('drafts')?.length ?? 0);
  link.mode = 'hold';
  await say(recruiter, 'Dear Hana, on its way');
  await expect(messages(recruiter)).toContainText([/Sending|Checking/]);
  const draft = 'Hana さん、'.repeat(100);
  await field(recruiter, 'Message').fill(draft);
  await expect.poll(storedLength).toBeGreaterThan(draft.length);
  expect(await recruiter.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Hana[, ]/);

  const context = recruiter.context();
  await recruiter.close();
  await expect(messages(seeker)).toHaveCount(0);
  const restarted = await context.newPage();
  await restarted.goto('/app/scouts');
  await expect(messages(seeker)).toHaveText([/^Dear Hana, on its way/]);
  await text(restarted, OFFER.position).click();
  await expect(messages(restarted)).toHaveText([/^Dear Hana, on its way.*Read/]);
  await expect(field(restarted, 'Message')).toHaveValue(draft);
});

test('scrolling back loads older messages under their days, down to the scout', async ({ server, phone }) => {
  server.clock.advance(-3 * DAY);
  const { chat, scout, ...accounts } = await scouted(server);
  const company = await openSocket(server.url, accounts.recruiter);
  let written = 0;
  async function write(count) {
    for (const last = written + count; written < last;)
      await company.succeed('message:send', {
        conversationId: scout.conversationId,
        text: `Note ${++written}.`,
      });
  }
  for (const days of [2, 1]) {
    await write(55);
    server.clock.advance(days * DAY);
  }
  await write(3);
  await (
    await openSocket(server.url, accounts.seeker)
  ).succeed('message:read', { conversationId: scout.conversationId });
  // A zone where it is noon now, so that no midnight falls within the test.
  const hours = new Date().getUTCHours() - 12;
  const page = await phone(accounts.seeker, {
    ...chat,
    timezoneId: `Etc/GMT${hours < 0 ? '' : '+'}${hours}`,
  });
  await expect(messages(page).first()).toHaveText(/^Note 113\.1[12]:\d\d/);
  await expect(text(page, 'Today')).toBeInViewport();
  await expect(text(page, 'Note 1.')).toHaveCount(0);

  await messages(page).first().hover();
  async function scrollBackTo(target) {
    await expect(async () => {
      await page.mouse.wheel(0, -350);
      await expect(target).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50] });
  }
  await scrollBackTo(text(page, 'Yesterday'));
  await scrollBackTo(text(page, /^\d+ \w{3} \d{4}$/));
  await scrollBackTo(text(page, OFFER.message));
  await expect(text(page, 'Note 1.')).toBeInViewport();

  await expect(button(page, 'Go to the latest message')).toBeVisible();
  await write(1);
  await button(page, '1 new message').click();
  await expect(text(page, 'Note 114.')).toBeInViewport();
});

test('a chat opens at its first unread message, and only what has been on screen is read', async ({
  server,
  phone,
}) => {
  const {
    chat,
    scout: { conversationId },
    ...accounts
  } = await scouted(server);
  const company = await openSocket(server.url, accounts.recruiter);
  const readSeq = async () =>
    (await accounts.recruiter.get(`/conversations/${conversationId}/messages`)).readSeq.seeker;
  async function write(first, last) {
    for (let note = first; note <= last; note++)
      await company.succeed('message:send', { conversationId, text: `Note ${note}.` });
  }
  await write(1, 60);
  const page = await phone(accounts.seeker, chat);
  const pill = button(page, /^\d+ new messages$/);
  await expect.poll(readSeq).toBeGreaterThan(0);
  for (const words of ['New messages', 'Note 1.', `Note ${await readSeq()}.`])
    await expect(text(page, words)).toBeInViewport();
  await screenshot(page, 'new-messages');
  await pill.click();
  await expect.poll(readSeq).toBe(60);

  await text(page, 'Note 60.').hover();
  await page.mouse.wheel(0, -900);
  await expect(button(page, 'Go to the latest message')).toBeVisible();
  await expect(text(page, 'Note 44.')).toBeInViewport();
  await write(61, 80);
  await expect(pill).toHaveAccessibleName('20 new messages');
  await expectAccessible(page);
  await expect(text(page, 'Note 44.')).toBeInViewport();
  expect(await readSeq()).toBe(60);
  await pill.click();
  await expect.poll(readSeq).toBeGreaterThan(60);
  for (const words of ['New messages', 'Note 61.', `Note ${await readSeq()}.`])
    await expect(text(page, words)).toBeInViewport();
  await text(page, 'Note 61.').hover();
  await page.mouse.wheel(0, 2000);
  await expect.poll(readSeq).toBe(80);
});

test('each message names its writer: to colleagues by name, and to the seeker by signature', async ({
  server,
  phone,
}) => {
  const { chat, scout, ...accounts } = await scouted(server);
  const colleague = await addColleague(server, accounts.recruiter, 'Ren Sato');
  await colleague.put('/me/signature', { name: 'Ren', title: 'Team lead' });
  await (
    await openSocket(server.url, colleague)
  ).succeed('message:send', { conversationId: scout.conversationId, text: 'I lead the team.' });
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, { path: 'scouts' });
  await text(recruiter, 'Ren Sato: I lead the team.').click();
  await say(recruiter, 'And I do the hiring.');

  await expect(messages(recruiter)).toHaveText([/^YouAnd I do/, /^Ren SatoI lead/]);
  await expect(messages(seeker)).toHaveText([new RegExp(`^${COMPANY}And I do`), /^Ren · Team leadI lead/]);
  await screenshot(recruiter, 'writers');
});

test('a draft survives leaving the screen', async ({ server, phone }) => {
  const { chat, ...accounts } = await scouted(server);
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, { path: 'scouts' });
  await text(recruiter, OFFER.position).click();
  await field(recruiter, 'Message').fill('Half a thought');
  await button(recruiter, 'Back').click();
  await say(seeker, 'Hello');

  await button(recruiter, /1 unread/).click();
  await expect(field(recruiter, 'Message')).toHaveValue('Half a thought');
  await expect(messages(seeker)).toHaveText([/^Hello.*Read/]);
});

test('a chat that lies under another screen reads nothing until it is back on top', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await bothInChat(server, phone);
  await button(seeker, /Respond/).click();
  await expect(button(seeker, 'Accept')).toBeVisible();
  await say(recruiter, 'Take your time.');
  await expect(button(seeker, 'Chat (1 unread)')).toBeVisible();
  await expect(messages(recruiter)).toContainText(['· Sent']);

  await button(seeker, 'Chat (1 unread)').click();
  await expect(messages(recruiter)).toContainText(['· Read']);
});

test('an anonymous seeker is asked before sending their own name', async ({ server, phone }) => {
  const { seeker, recruiter } = await bothInChat(server, phone);
  await say(seeker, 'I am hana mori');
  await expect(seeker.getByRole('dialog')).toContainText('Your name');
  await expectAccessible(seeker);
  await button(seeker, 'Edit').click();
  await expect(field(seeker, 'Message')).toHaveValue('I am hana mori');

  await say(seeker, `Write to ${HANA.email}`);
  await expect(seeker.getByRole('dialog')).toContainText('An e-mail address');
  await button(seeker, 'Send anyway').click();
  await expect(messages(recruiter)).toHaveText([/^Write to hana/]);
});

test('Enter sends, but not with Shift or while an IME is composing', async ({ server, phone }) => {
  const { seeker, recruiter } = await bothInChat(server, phone);
  const input = field(recruiter, 'Message');
  await input.fill('こんにちは');
  // As Chrome reports the Enter that confirms a word, and as Safari does.
  await input.dispatchEvent('keydown', { key: 'Enter', keyCode: 13, isComposing: true, bubbles: true });
  await input.dispatchEvent('keydown', { key: 'Enter', keyCode: 229, bubbles: true });
  await input.press('Shift+Enter');
  await input.pressSequentially('<b>Hi</b>');
  await input.press('Enter');

  await expect(messages(seeker)).toHaveText([/^こんにちは\n<b>Hi<\/b>/]);
  await expect(input).toHaveValue('');
  await expect(input).toBeFocused();
});

test('a message and the other party can be reported', async ({ server, phone }) => {
  const { seeker, recruiter } = await bothInChat(server, phone);
  await say(recruiter, 'Send us a deposit');
  await messages(seeker).getByRole('button').click();
  await button(seeker, 'Report message').click();
  await button(recruiter, 'Chat options').click();
  await expectAccessible(recruiter);
  await button(recruiter, 'Report seeker').click();
  for (const page of [seeker, recruiter]) {
    await field(page, 'What is wrong?').fill('This looks wrong');
    await button(page, 'Send report').click();
    await expect(page.getByRole('alert')).toContainText('Report sent');
  }

  const { items } = await (await server.operator()).get('/operator/reports');
  expect(items.map(({ target }) => target).sort()).toEqual(['message', 'seeker']);
});
