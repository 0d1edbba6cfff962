import { expect, expectAccessible, test } from './harness';
import { button, field, messages, say, text } from './harness/conversation';
import { HANA, OFFER, scouted } from './harness/scouted';

async function bothInChat(server, phone) {
  const { chat, ...accounts } = await scouted(server);
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, chat);
  await expect(recruiter.getByTestId('pinned-scout')).toContainText('Read');
  return { seeker, recruiter };
}

test('a message is read only once its thread is on screen, and the unread counts agree', async ({
  server,
  phone,
}) => {
  const { chat, ...accounts } = await scouted(server);
  const seeker = await phone(accounts.seeker, chat);
  const recruiter = await phone(accounts.recruiter, { path: 'scouts' });
  await expect(button(recruiter, /Read 14 days left/)).toBeVisible();
  await say(seeker, 'Is it remote?');
  await say(seeker, 'And the hours?');

  await expect(button(recruiter, /2 unread/)).toContainText('And the hours?');
  await expect(recruiter.getByLabel('Scouts, 2 new')).toBeVisible();
  await expect(messages(seeker)).toContainText(['· Sent', '· Sent']);

  await button(recruiter, /2 unread/).click();
  await expect(messages(seeker)).toContainText(['· Read', '· Read']);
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
  await button(recruiter, 'Report seeker').click();
  for (const page of [seeker, recruiter]) {
    await field(page, 'What is wrong?').fill('This looks wrong');
    await button(page, 'Send report').click();
    await expect(page.getByRole('alert')).toContainText('Report sent');
  }

  const { items } = await (await server.operator()).get('/operator/reports');
  expect(items.map(({ target }) => target).sort()).toEqual(['message', 'seeker']);
});
