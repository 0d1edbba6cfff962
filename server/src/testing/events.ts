import type { EventInput } from '@job-scouting/contract/events';
import { DAY, HOUR, shift } from '@job-scouting/contract/time';
import type { Client } from './client';

/** A two-hour session that starts `startsIn` milliseconds after `now`. */
export function eventAt(now: string, startsIn = 3 * DAY): EventInput {
  return {
    title: 'Open office',
    kind: 'session',
    mode: 'inPerson',
    startsAt: shift(now, startsIn),
    endsAt: shift(now, startsIn + 2 * HOUR),
    place: 'Shibuya, 5th floor',
    onlineUrl: null,
    capacity: 10,
    description: 'Meet the team.',
  };
}

export async function publishEvent(host: Client, input: EventInput) {
  const { id } = await host.post('/events', input);
  return host.post(`/events/${id}/publish`);
}
