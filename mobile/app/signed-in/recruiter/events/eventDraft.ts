import { eventInput, type CompanyEvent, type EventInput } from '@job-scouting/contract/events';
import { HOUR, shift } from '@job-scouting/contract/time';
import { addWeeks } from 'date-fns/addWeeks';
import * as z from 'zod';
import { now } from '@/utils/dates';
import { deviceZone } from '@/utils/timeZone';

/** The other mode's field keeps its text while it is hidden, but is neither checked nor sent. */
export const eventForm = z
  .transform((draft: EventInput): EventInput => ({
    ...draft,
    [draft.mode === 'online' ? 'place' : 'onlineUrl']: null,
  }))
  .pipe(eventInput);

/** What the editor opens with. A new event lasts an hour, on the afternoon a week from now. */
export function draftOf(event: CompanyEvent | undefined): EventInput {
  if (event)
    return {
      ...event,
      place: event.place ?? '',
      onlineUrl: event.onlineUrl ?? '',
      capacity: String(event.capacity),
    };
  const startsAt = new Date(addWeeks(now(), 1).setHours(14, 0, 0, 0)).toISOString();
  return {
    title: '',
    kind: 'session',
    mode: 'inPerson',
    startsAt,
    endsAt: shift(startsAt, HOUR),
    place: '',
    onlineUrl: '',
    capacity: '',
    description: '',
    timeZone: deviceZone(),
  };
}
