import type { Instant } from '@job-scouting/contract/time';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { eventTexts } from '@/constants/texts/events';
import { formatDate, now } from '@/utils/dates';

/** `first` and `last` count days from `day`, or else from today. */
export interface Period {
  label: string;
  first: number;
  last: number;
  day?: Instant;
}

export const PRESETS: Period[] = [
  { label: eventTexts.periods.today, first: 0, last: 0 },
  { label: eventTexts.periods.tomorrow, first: 1, last: 1 },
  { label: eventTexts.periods.week, first: 0, last: 7 },
  { label: eventTexts.periods.month, first: 0, last: 30 },
];

export const oneDay = (day: Instant): Period => ({ label: formatDate(day), first: 0, last: 0, day });

/** Whole days in the device's time zone, so that the query stays the same all day. */
export function boundsOf({ first, last, day }: Period) {
  const origin = day ?? now();
  return {
    from: startOfDay(addDays(origin, first)).toISOString(),
    to: endOfDay(addDays(origin, last)).toISOString(),
  };
}
