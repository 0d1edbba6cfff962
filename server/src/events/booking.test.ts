import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, shift } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sessions, users } from '../db/accounts';
import { profiles } from '../db/profiles';
import { sha256 } from '../platform/access/secrets';
import { clientFor } from '../testing/client';
import { eventAt, publishEvent } from '../testing/events';
import { startTestServer } from '../testing/server';

let server, host;
beforeAll(async () => {
  server = await startTestServer();
  host = await server.recruiter();
});
afterAll(() => server.close());

const publish = (changes = {}) => publishEvent(host, { ...eventAt(server.now()), ...changes });
const outcome = ({ status, body }) => (status === 200 ? body.status : body.code);
const book = async (seeker, event) => outcome(await seeker.call('POST', `/events/${event.id}/book`));
const cancel = async (seeker, event) => outcome(await seeker.call('DELETE', `/events/${event.id}/book`));
const ticketsOf = async (event) => (await host.get(`/events/${event.id}/bookings?limit=50`)).items;
const countOf = (outcomes, wanted) => outcomes.filter((one) => one === wanted).length;

async function crowd(size) {
  const now = server.now();
  const ids = Array.from({ length: size }, () => randomUUID());
  await server.db.insert(users).values(ids.map((id) => ({ id, authId: id, role: 'seeker', createdAt: now })));
  await server.db.insert(profiles).values(ids.map((id) => ({ userId: id, publicCode: id, updatedAt: now })));
  await server.db
    .insert(sessions)
    .values(ids.map((id) => ({ userId: id, tokenHash: sha256(id), lastUsedAt: now })));
  return ids.map((id) => clientFor(server.url, id));
}

test('200 seekers racing for 10 seats get exactly 10', async () => {
  const event = await publish({ capacity: 10 });
  const outcomes = await Promise.all((await crowd(200)).map((seeker) => book(seeker, event)));
  expect([countOf(outcomes, 'booked'), countOf(outcomes, 'FULL')]).toEqual([10, 190]);
  expect(await host.get(`/events/${event.id}`)).toMatchObject({ bookedCount: 10, seatsLeft: 0 });
  expect(await ticketsOf(event)).toHaveLength(10);
});

test('one seeker tapping many times at once holds one seat, and frees one', async () => {
  const [seeker, other] = await crowd(2);
  const event = await publish();
  await book(other, event);
  const outcomes = await Promise.all(Array.from({ length: 8 }, () => book(seeker, event)));
  expect([countOf(outcomes, 'booked'), countOf(outcomes, 'ALREADY_BOOKED')]).toEqual([1, 7]);
  const cancels = await Promise.all(Array.from({ length: 8 }, () => cancel(seeker, event)));
  expect(countOf(cancels, 'cancelled')).toBe(8);
  expect((await host.get(`/events/${event.id}`)).bookedCount).toBe(1);
});

test('bookings that race a cancellation are either refused, or cancelled and told', async () => {
  const seekers = await crowd(30);
  const event = await publish({ capacity: 30 });
  const early = seekers.slice(0, 15).map((seeker) => book(seeker, event));
  await Promise.race(early);
  const cancelled = host.post(`/events/${event.id}/cancel`);
  const outcomes = await Promise.all([...early, ...seekers.slice(15).map((seeker) => book(seeker, event))]);
  await cancelled;
  const told = await Promise.all(seekers.map(async (seeker) => (await seeker.get('/inbox')).items.length));
  expect(outcomes).toEqual(told.map((notices) => (notices === 1 ? 'booked' : 'EVENT_CANCELLED')));
  expect(new Set((await ticketsOf(event)).map(({ status }) => status))).toEqual(new Set(['cancelled']));
  expect((await host.get(`/events/${event.id}`)).bookedCount).toBe(0);
});

test('bookings that race a smaller capacity never pass it', async () => {
  const seekers = await crowd(20);
  const event = await publish({ capacity: 20 });
  const [edit, ...outcomes] = await Promise.all([
    host.call('PUT', `/events/${event.id}`, { ...event, capacity: 5 }),
    ...seekers.map((seeker) => book(seeker, event)),
  ]);
  const seats = { 200: 5, 400: 20 }[edit.status];
  expect(countOf(outcomes, 'booked')).toBe(seats);
  expect(await host.get(`/events/${event.id}`)).toMatchObject({ capacity: seats, bookedCount: seats });
});

test('a full event refuses with "Full", until a seat is given up; the first guest can book again', async () => {
  const [first, second] = await crowd(2);
  const event = await publish({ capacity: 1 });
  const seat = await first.post(`/events/${event.id}/book`);
  expect(seat).toMatchObject({ eventId: event.id, event: { seatsLeft: 0, myTicket: { id: seat.id } } });
  expect(await second.call('POST', `/events/${event.id}/book`)).toMatchObject({
    status: 409,
    body: { code: 'FULL', message: 'Full' },
  });
  expect(await ticketsOf(event)).toHaveLength(1);
  expect(await book(first, event)).toBe('ALREADY_BOOKED');

  expect(await cancel(first, event)).toBe('cancelled');
  expect((await first.get('/me/bookings')).items).toEqual([]);
  expect(await book(second, event)).toBe('booked');
  expect(await book(first, event)).toBe('FULL');
  await cancel(second, event);
  expect(await book(first, event)).toBe('booked');
  expect((await first.get('/me/bookings')).items).toMatchObject([{ ticketCode: seat.ticketCode }]);
});

test('a draft, a cancelled event and a started one cannot be booked, and only seekers book', async () => {
  const [guest, late] = await crowd(2);
  const draft = await host.post('/events', eventAt(server.now()));
  const cancelled = await publish();
  await host.post(`/events/${cancelled.id}/cancel`);
  const soon = await publish(eventAt(server.now(), HOUR));
  expect(await book(guest, draft)).toBe('NOT_FOUND');
  expect(await book(guest, cancelled)).toBe('EVENT_CANCELLED');
  expect(await book(host, soon)).toBe('FORBIDDEN');
  expect(await cancel(guest, soon)).toBe('NOT_FOUND');

  expect(await book(guest, soon)).toBe('booked');
  server.clock.advance(HOUR);
  expect(await book(late, soon)).toBe('EVENT_STARTED');
  expect(await cancel(guest, soon)).toBe('EVENT_STARTED');
});

test('booked events are listed soonest first, page by page, until they end', async () => {
  const [guest, other] = await crowd(2);
  const later = await publish(eventAt(server.now(), 2 * DAY));
  const sooner = await publish(eventAt(server.now(), HOUR));
  await book(guest, later);
  await book(guest, sooner);
  await book(other, await publish());
  const first = await guest.get('/me/bookings?limit=1');
  expect(first.items).toMatchObject([{ eventId: sooner.id, status: 'booked', event: { id: sooner.id } }]);
  expect(await guest.get(`/me/bookings?limit=1&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ eventId: later.id }],
    nextCursor: null,
  });
  server.clock.advance(3 * HOUR + MINUTE);
  expect((await guest.get('/me/bookings')).items).toMatchObject([{ eventId: later.id }]);
});

test('the online link is for the host and for those who hold a seat', async () => {
  const onlineUrl = 'https://meet.example.com/private-room';
  const event = await publish({ mode: 'online', place: null, onlineUrl });
  const [guest, onlooker] = await crowd(2);
  const rival = await server.recruiter();
  const sees = (viewer) =>
    Promise.all(
      [`/events/${event.id}`, '/events?mode=online'].map(async (path) =>
        JSON.stringify(await viewer.get(path)).includes(onlineUrl),
      ),
    );
  expect((await guest.post(`/events/${event.id}/book`)).event.onlineUrl).toBe(onlineUrl);
  for (const viewer of [host, guest]) expect(await sees(viewer)).toEqual([true, true]);
  expect((await guest.delete(`/events/${event.id}/book`)).event.onlineUrl).toBeNull();
  for (const viewer of [guest, onlooker, rival]) expect(await sees(viewer)).toEqual([false, false]);
});

test('the host sees only ticket codes, even of a seeker whose name it knows, and marks attendance', async () => {
  const guest = await server.seeker();
  const scout = await host.post('/scouts', { publicCode: guest.publicCode, position: 'Cook', message: 'Hi' });
  await guest.post(`/scouts/${scout.id}/accept`);
  const [leaver] = await crowd(1);
  const day = shift(server.now(), 3 * DAY).slice(0, 10);
  const event = await publish({
    startsAt: `${day}T15:00:00+09:00`,
    endsAt: `${day}T16:00:00+09:00`,
    timeZone: 'Asia/Tokyo',
  });
  const { id, ticketCode } = await guest.post(`/events/${event.id}/book`);
  const left = await leaver.post(`/events/${event.id}/book`);
  await cancel(leaver, event);

  expect(ticketCode).toMatch(/^[2-9B-Z]{6}$/);
  expect(await ticketsOf(event)).toEqual([
    { id: left.id, ticketCode: left.ticketCode, status: 'cancelled' },
    { id, ticketCode, status: 'booked' },
  ]);
  const typed = encodeURIComponent(` ${ticketCode.slice(1).toLowerCase()} `);
  expect((await host.get(`/events/${event.id}/bookings?q=${typed}`)).items).toMatchObject([{ id }]);

  server.clock.set(shift(`${day}T00:00:00+09:00`, -MINUTE));
  expect(outcome(await host.call('POST', `/bookings/${id}/attend`))).toBe('EVENT_NOT_TODAY');
  server.clock.advance(MINUTE);
  expect(await host.post(`/bookings/${id}/attend`)).toEqual({ id, ticketCode, status: 'attended' });
  expect((await guest.get(`/events/${event.id}`)).myTicket.status).toBe('attended');
  expect(await book(guest, event)).toBe('ALREADY_BOOKED');
  expect((await host.delete(`/bookings/${id}/attend`)).status).toBe('booked');
  for (const method of ['POST', 'DELETE'])
    expect(outcome(await host.call(method, `/bookings/${left.id}/attend`))).toBe('BOOKING_CANCELLED');

  const rival = await server.recruiter();
  expect((await rival.call('GET', `/events/${event.id}/bookings`)).status).toBe(404);
  expect((await rival.call('POST', `/bookings/${id}/attend`)).status).toBe(404);
  expect((await guest.call('GET', `/events/${event.id}/bookings`)).status).toBe(403);
});

test("a seeker's own booking names them and the event", async () => {
  const [seeker, event] = [await server.seeker(), await publish()];
  const booking = await seeker.post(`/events/${event.id}/book`);
  expect(booking).toMatchObject({ seekerId: seeker.id, eventId: event.id, status: 'booked' });
  expect((await seeker.get('/me/bookings')).items).toEqual([booking]);
});
