import { HOUR } from '@job-scouting/contract/time';
import { eventAt } from '../server/src/testing/events';
import { openSocket } from '../server/src/testing/socket';
import { expect, expectAccessible, test } from './harness';
import { button, heading, tab, text } from './harness/controls';
import { messages } from './harness/conversation';
import { hostEvent } from './harness/events';
import { COMPANY, OFFER, scouted } from './harness/scouted';

const LINK = 'https://fair.example/guide';

test('every kind of notice opens what it is about, and is then read', async ({ server, phone }) => {
  const { seeker, recruiter, scout } = await scouted(server);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  const socket = await openSocket(server.url, recruiter);
  await socket.succeed('message:send', { conversationId: scout.conversationId, text: 'Any questions?' });
  const soon = await hostEvent(recruiter, { ...eventAt(new Date().toISOString(), 5 * HOUR), title: 'Tour' });
  const dropped = await hostEvent(recruiter, { title: 'Picnic' });
  for (const { id } of [soon, dropped]) await seeker.post(`/events/${id}/book`);
  await recruiter.post(`/events/${dropped.id}/cancel`);
  await server.runJobs();
  const operator = await server.operator();
  const { code } = await operator.post('/operator/qr-codes', {
    source: 'Fair',
    url: LINK,
    expiresAt: dropped.endsAt,
  });
  await seeker.post(`/qr/${code}/redeem`);

  const page = await phone(seeker, { path: 'inbox' });
  const unread = page.getByRole('img', { name: 'Unread' });
  const destinations = {
    Scout: heading(page, OFFER.position),
    Chat: messages(page).filter({ hasText: 'Any questions?' }),
    Favorite: heading(page, COMPANY),
    Reminder: heading(page, 'Tour'),
    Event: heading(page, 'Picnic'),
    'QR code': heading(page, 'fair.example'),
  };
  await expect(unread).toHaveCount(6);
  await expectAccessible(page);
  for (const [kind, destination] of Object.entries(destinations)) {
    await button(page, new RegExp(`${kind} · `)).click();
    await expect(destination, kind).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(tab(page, /^Inbox$/)).toBeVisible();
  await expect(unread).toHaveCount(0);

  await page.context().route(LINK, (route) => route.fulfill({ contentType: 'text/html', body: 'The guide' }));
  await button(page, /QR code · /).click();
  await expectAccessible(page);
  const [opened] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Open link').click(),
  ]);
  await expect(text(opened, 'The guide')).toBeVisible();
});
