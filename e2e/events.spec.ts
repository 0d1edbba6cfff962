import { eventAt } from '../server/src/testing/events';
import { expect, expectAccessible, test } from './harness';
import { button, field, heading, inSheet, tab, text, toast } from './harness/controls';
import { hostEvent } from './harness/events';
import { failOnce, loseReplies } from './harness/faults';
import { HANA } from './harness/scouted';

const pill = (page, name) => page.getByRole('checkbox', { name, exact: true });
const timeField = (page, name) => page.getByLabel(name, { exact: true });

test(
  'a second seeker who taps Book on the last seat sees Full',
  { tag: '@check-8' },
  async ({ server, phone }) => {
    const host = await server.recruiter();
    const { id } = await hostEvent(host, { capacity: 1 });
    const first = await phone(await server.seeker(), { path: `events/${id}` });
    const second = await phone(await server.seeker(), { path: `events/${id}` });
    await expect(text(second, '1 seat left')).toBeVisible();
    await expect(text(second, '1 seat in all')).toBeVisible();
    await expectAccessible(second);

    await button(first, 'Book').dblclick({ delay: 150 });
    await expect(text(first, /^Your ticket: \w{6}$/)).toBeVisible();
    await expect(toast(first, 'already have a seat').or(first.getByRole('dialog'))).toBeHidden();
    await Promise.all([toast(second, 'Full').waitFor(), button(second, 'Book').click()]);
    await expect(button(second, 'Full')).toBeDisabled();
    expect((await host.get(`/events/${id}/bookings`)).items).toHaveLength(1);

    await button(first, 'Cancel booking').click();
    await expectAccessible(first);
    await button(first, 'Give up seat').click();
    await button(first, 'Book').click();
    await expect(button(first, 'Cancel booking')).toBeEnabled();
  },
);

test('a recruiter drafts, publishes, moves and cancels an event, and its guest hears of it', async ({
  server,
  phone,
}) => {
  const host = await phone(await server.recruiter(), { path: 'company/events' });
  await button(host, 'New event').click();
  await button(host, 'Publish').click();
  for (const problem of ['This is required', 'Say where it is', /^Enter a whole number/])
    await expect(text(host, problem)).toBeVisible();
  await expectAccessible(host);

  await field(host, 'Title').fill('Open day');
  await field(host, 'Place').fill('Hall A');
  await field(host, 'Capacity').fill('１２');
  await tab(host, 'Online').click();
  await field(host, 'Online link').fill('not a link');
  await tab(host, 'In person').click();
  await expect(field(host, 'Place')).toHaveValue('Hall A');

  await failOnce(host, '**/events');
  await Promise.all([toast(host, 'Something went wrong').waitFor(), button(host, 'Save draft').click()]);
  await expect(field(host, 'Title')).toHaveValue('Open day');
  await button(host, 'Save draft').click();
  await expect(button(host, /Open day.*Draft/)).toBeVisible();
  await expectAccessible(host);

  const guest = await phone(await server.seeker(), { path: 'events' });
  await expect(text(guest, 'No upcoming events')).toBeVisible();
  await button(host, 'Edit').click();
  await button(host, 'Publish').click();
  await expect(button(host, /Open day.*Published/)).toBeVisible();
  await guest.reload();
  await button(guest, /Open day.*12 seats left/).click();
  await button(guest, 'Book').click();
  await expect(text(host, '1 of 12 booked')).toBeVisible();

  await button(host, 'Edit').click();
  await tab(host, 'Online').click();
  await field(host, 'Online link').fill('https://meet.example.com/open-day');
  await Promise.all([
    toast(guest, 'The time or place has changed: Open day').waitFor(),
    button(host, 'Save changes').click(),
  ]);
  await expect(button(guest, 'Open the online link')).toBeVisible();

  await button(host, 'Edit').click();
  await button(host, 'Cancel event').click();
  await expectAccessible(host);
  await Promise.all([toast(guest, 'Cancelled: Open day').waitFor(), inSheet(host, 'Cancel event').click()]);
  await expect(button(guest, 'Booking closed')).toBeDisabled();
  await expect(button(host, /Open day.*Cancelled/)).toBeVisible();
  await expect(button(host, 'Edit')).toBeHidden();
});

test('a lost reply to Publish makes one event, which a seeker reports, and a draft is deleted', async ({
  server,
  phone,
}) => {
  const recruiter = await server.recruiter();
  const draft = await recruiter.post('/events', { ...eventAt(server.now()), title: 'Idea' });
  const host = await phone(recruiter, { path: 'company/events' });
  await button(host, /Idea.*Draft/).click();
  await expect(host).toHaveURL(`/app/events/${draft.id}`);
  await button(host, 'Edit').click();
  await field(host, 'Title').fill('Half an idea');
  await button(host, 'Delete draft').click();
  await inSheet(host, 'Delete draft').click();
  await expect(text(host, 'No events yet')).toBeVisible();

  await button(host, 'New event').click();
  for (const [name, value] of Object.entries({ Title: 'Open day', Place: 'Hall A', Capacity: '5' }))
    await field(host, name).fill(value);
  for (const url of [`${server.url}/events`, '**/publish']) await loseReplies(host, url, 1);
  await Promise.all([toast(host, 'The event is published').waitFor(), button(host, 'Publish').click()]);
  const { items } = await recruiter.get('/company/events');
  expect(items).toMatchObject([{ title: 'Open day', status: 'published' }]);

  const guest = await phone(await server.seeker(), { path: `events/${items[0].id}` });
  await button(guest, 'Report event').click();
  await field(guest, 'What is wrong?').fill('They charge a fee.');
  await Promise.all([toast(guest, 'Report sent').waitFor(), button(guest, 'Send report').click()]);
});

test('the host finds a ticket by its code and marks attendance, and never sees who it is', async ({
  server,
  phone,
}) => {
  const recruiter = await server.recruiter();
  const { id, startsAt } = await hostEvent(recruiter);
  const hana = await server.seeker(HANA);
  const { ticketCode } = await hana.post(`/events/${id}/book`);
  await (await server.seeker()).post(`/events/${id}/book`);

  const host = await phone(recruiter, { path: `events/${id}` });
  await button(host, 'Edit').click();
  await field(host, 'Capacity').fill('1');
  await button(host, 'Save changes').click();
  await expect(text(host, '2 seats are already booked')).toBeVisible();
  await button(host, 'Back').click();
  await button(host, 'Discard').click();

  await button(host, 'Attendees').click();
  await expect(button(host, `Mark attended: ${ticketCode}`)).toBeDisabled();
  server.clock.set(startsAt);
  await host.reload();
  await expect(button(host, /^Mark attended/)).toHaveCount(2);
  await expect(host.locator('body')).not.toContainText(new RegExp(`Hana|${hana.publicCode}`));
  await field(host, 'Find a ticket code').fill(ticketCode.toLowerCase());
  await expect(button(host, /^Mark attended/)).toHaveCount(1);
  await button(host, `Mark attended: ${ticketCode}`).click();
  await expect(text(host, 'Attended')).toBeVisible();
  await expectAccessible(host);
  await button(host, `Undo: ${ticketCode}`).click();
  await expect(text(host, 'Booked')).toBeVisible();
});

test('times and the filters hold across time zones and a change of the clocks', async ({ server, phone }) => {
  const recruiter = await server.recruiter();
  // Clocks in the United States go forward at 02:00 on 14 March 2060.
  const host = await phone(recruiter, { path: 'company/event', timezoneId: 'America/New_York' });
  await field(host, 'Title').fill('Night shift');
  await field(host, 'Place').fill('Pier 4');
  await field(host, 'Capacity').fill('5');
  await timeField(host, 'Start').fill('2060-03-14T01:30');
  await expect(timeField(host, 'End')).toHaveValue('2060-03-14T03:30');
  await Promise.all([toast(host, 'The event is published').waitFor(), button(host, 'Publish').click()]);
  expect((await recruiter.get('/company/events')).items).toMatchObject([
    {
      startsAt: '2060-03-14T06:30:00.000Z',
      endsAt: '2060-03-14T07:30:00.000Z',
      timeZone: 'America/New_York',
    },
  ]);

  const online = { mode: 'online', onlineUrl: 'https://meet.example.com', endsAt: '2060-03-16T00:00:00Z' };
  await hostEvent(recruiter, { ...online, title: 'Late talk', startsAt: '2060-03-14T23:30:00-07:00' });
  await hostEvent(recruiter, { ...online, title: 'Monday talk', startsAt: '2060-03-15T00:30:00-07:00' });
  await hostEvent(recruiter, { title: 'This week' });

  const guest = await phone(await server.seeker(), { path: 'events', timezoneId: 'America/Los_Angeles' });
  const cards = button(guest, /seats left/);
  async function chooseDay(day) {
    await button(guest, /^Date/).click();
    await timeField(guest, 'One day').fill(day);
    await expectAccessible(guest);
    await button(guest, /^Show \d+ Mar 2060/).click();
  }
  await expect(cards).toContainText(['This week', 'Night shift', 'Late talk', 'Monday talk']);
  await pill(guest, 'Online').click();
  await expect(cards).toHaveText([/Late talk/, /Monday talk/]);
  await chooseDay('2060-03-14');
  await expect(cards).toHaveText([/Late talk.*Sun 14 Mar 2060, 23:30/]);
  await pill(guest, 'In person').click();
  await button(guest, 'Clear filters').click();
  await button(guest, 'Date').click();
  await pill(guest, 'Next 7 days').click();
  await expect(cards).toHaveText([/This week/]);
  await expectAccessible(guest);

  await chooseDay('2060-03-13');
  await expect(cards).toHaveText([/Night shift.*Sat 13 Mar 2060, 22:30 – 23:30/]);
  await cards.click();
  await expect(heading(guest, 'Night shift')).toBeVisible();
  await expect(text(guest, 'Shown in your time. In America/New York it starts Sun 01:30.')).toBeVisible();
});
