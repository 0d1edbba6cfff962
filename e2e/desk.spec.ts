import { expect, expectAccessible, screenshot, test } from './harness';
import { button, field, heading, tab, text } from './harness/controls';
import { messages } from './harness/conversation';
import { HANA, scouted } from './harness/scouted';
import { DESK, SMALL_PHONE } from './harness/windows';

const openedRow = (page) => page.locator('[aria-current=true]').filter({ visible: true });

test('at a desk, a list is walked by keyboard beside the card that it opens', async ({ server, phone }) => {
  const [third, second, first] = [await server.seeker(), await server.seeker(), await server.seeker()];
  const page = await phone(await server.recruiter(), { viewport: DESK });
  await tab(page, 'Search').click();
  await expect(heading(page, 'Choose a person')).toBeVisible();
  await screenshot(page, 'desk-search');
  await text(page, first.publicCode).click();
  await expect(page).toHaveURL(`/app/seekers/${first.publicCode}`);
  await expect(openedRow(page)).toContainText(first.publicCode);
  const [row, send] = [await openedRow(page).boundingBox(), await button(page, 'Send scout').boundingBox()];
  expect(send.x).toBeGreaterThan(row.x + row.width);
  await expectAccessible(page);
  await screenshot(page, 'desk-card');

  for (const [key, { publicCode }] of [
    ['ArrowDown', second],
    ['End', third],
    ['ArrowUp', second],
  ]) {
    await page.keyboard.press(key);
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL(`/app/seekers/${publicCode}`);
    await expect(openedRow(page)).toContainText(publicCode);
  }

  await page.setViewportSize({ width: 800, height: 900 });
  await expect(tab(page, 'Search')).toBeHidden();
  await expect(button(page, 'Send scout')).toBeVisible();
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(openedRow(page)).toContainText(second.publicCode);
  await page.goBack();
  await expect(heading(page, 'Choose a person')).toBeVisible();
});

test('a link to a chat opens beside the scouts, whose list follows what is sent', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter, scout, chat } = await scouted(server);
  await seeker.post(`/scouts/${scout.id}/accept`);
  const page = await phone(recruiter, { viewport: DESK, ...chat });
  await expect(openedRow(page)).toContainText(HANA.fullName);
  const input = field(page, 'Message');
  await input.fill('こんにちは');
  await input.press('Enter');
  await expect(messages(page)).toHaveCount(1);
  await expect(openedRow(page)).toContainText('こんにちは');
  await expectAccessible(page);
  await screenshot(page, 'desk-chat');

  await page.setViewportSize(SMALL_PHONE);
  await expect(tab(page, 'Scouts')).toBeHidden();
  await expect(heading(page, HANA.fullName)).toBeVisible();
});

test('the rail stays beside an editor, and asks before it leaves unsaved changes', async ({
  server,
  phone,
}) => {
  const page = await phone(await server.recruiter(), { viewport: DESK, path: 'company' });
  await field(page, 'Culture').fill('We pair a lot');
  await tab(page, 'Inbox').click();
  await screenshot(page, 'desk-question');
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/app/inbox');
});
