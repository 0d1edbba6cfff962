import { DAY, MINUTE, shift } from '@job-scouting/contract/time';
import ICAL from 'ical.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventAt, publishEvent } from '../testing/events';
import { agreeOnInterview, candidateOf, proposalAt } from '../testing/hiring';
import { startTestServer } from '../testing/server';

const NOW = '2031-03-01T00:00:00.000Z';
const START = shift(NOW, 3 * DAY);

let server, recruiter, candidate, seeker;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(NOW);
  recruiter = await server.recruiter({ name: 'Heronwick' });
  candidate = await candidateOf(server, recruiter);
  ({ seeker } = candidate);
});
afterAll(() => server.close());

async function entryAt(client, path) {
  const { text } = await client.call('GET', path);
  const [event, ...others] = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  expect(others).toEqual([]);
  const valueOf = (value) => value.toJSDate?.().toISOString() ?? value;
  return {
    text,
    fields: Object.fromEntries(
      event.getAllProperties().map((each) => [each.name, valueOf(each.getFirstValue())]),
    ),
  };
}

function expectDiscreet({ text, fields }, id, dtstart, dtend) {
  const [uid, dtstamp] = [expect.any(String), expect.any(String)];
  expect(fields).toEqual({
    uid,
    dtstamp,
    sequence: expect.any(Number),
    dtstart,
    dtend,
    summary: 'Appointment',
    class: 'PRIVATE',
    status: 'CONFIRMED',
  });
  expect(text.replace(fields.uid, '')).not.toMatch(/scout|job|127\.0\.0\.1/i);
  expect(text).not.toContain(id);
}

test('a seeker’s interview is a private appointment, unless they ask for details', async () => {
  const { id } = await agreeOnInterview(recruiter, candidate, START);
  const path = `/interviews/${id}/calendar`;
  const first = await entryAt(seeker, path);
  expectDiscreet(first, id, START, shift(START, 45 * MINUTE));
  const where = { location: 'Room 4, Kanda', url: 'https://meet.example/room-4' };
  expect((await entryAt(seeker, `${path}?details=true`)).fields).toMatchObject({
    ...where,
    summary: 'Interview with Heronwick',
    class: 'PRIVATE',
  });

  const companys = await entryAt(recruiter, path);
  expect(companys.fields).toMatchObject({ ...where, summary: `Interview with ${seeker.publicCode}` });
  expect(companys.text).not.toMatch(/Test Seeker|seeker@example/);
  expect(companys.fields.uid).not.toBe(first.fields.uid);

  await recruiter.post(`/interviews/${id}/cancel`);
  expect((await entryAt(seeker, path)).fields).toMatchObject({
    uid: first.fields.uid,
    sequence: first.fields.sequence + 1,
    status: 'CANCELLED',
  });
});

test('a proposal has no entry, and a place cannot add lines to the file', async () => {
  const place = '神田; 4F,\r\nEND:VEVENT\rBEGIN:VEVENT\nORGANIZER:mailto:a@example.com';
  const onlineUrl = 'https://meet.example/a,b;c\r\nORGANIZER:x';
  const { id } = await recruiter.post(`${candidate.path}/interviews`, {
    ...proposalAt(NOW),
    place,
    onlineUrl,
  });
  expect((await seeker.call('GET', `/interviews/${id}/calendar`)).body.code).toBe('INTERVIEW_UNCONFIRMED');
  await seeker.post(`/interviews/${id}/choose`, { startsAt: START });
  const { fields, text } = await entryAt(recruiter, `/interviews/${id}/calendar`);
  expect(fields.location).toBe(place.replace(/\r\n?/g, '\n'));
  expect(text).not.toMatch(/^ORGANIZER/m);
});

test('a booked event is a private appointment, which a later file moves or cancels', async () => {
  const input = eventAt(NOW);
  const { id } = await publishEvent(recruiter, input);
  const path = `/events/${id}/calendar`;
  for (const stranger of [seeker, await server.recruiter()])
    expect((await stranger.call('GET', path)).status).toBe(404);
  expect((await entryAt(recruiter, path)).fields).toMatchObject({
    summary: input.title,
    location: input.place,
  });

  await seeker.post(`/events/${id}/book`);
  const booked = await entryAt(seeker, path);
  expectDiscreet(booked, id, input.startsAt, input.endsAt);
  await recruiter.put(`/events/${id}`, eventAt(NOW, 5 * DAY));
  const moved = (await entryAt(seeker, path)).fields;
  await recruiter.post(`/events/${id}/cancel`);
  const cancelled = (await entryAt(seeker, path)).fields;

  const { uid, sequence } = booked.fields;
  expect([moved, cancelled]).toMatchObject([
    { uid, dtstart: shift(NOW, 5 * DAY) },
    { uid, status: 'CANCELLED' },
  ]);
  expect(moved.sequence).toBeGreaterThan(sequence);
  expect(cancelled.sequence).toBeGreaterThan(moved.sequence);
});

test('a seat that is booked again is a new entry, and not the cancelled one', async () => {
  const { id } = await publishEvent(recruiter, eventAt(NOW));
  const entry = async () => (await entryAt(seeker, `/events/${id}/calendar`)).fields;
  await seeker.post(`/events/${id}/book`);
  await seeker.delete(`/events/${id}/book`);
  const { uid } = await entry();
  server.clock.advance(1000);
  await seeker.post(`/events/${id}/book`);
  expect(await entry()).toMatchObject({ status: 'CONFIRMED', uid: expect.not.stringContaining(uid) });
});
