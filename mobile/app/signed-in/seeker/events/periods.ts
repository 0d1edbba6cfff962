import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

/** `first` and `last` count days from today. */
export const PERIODS = [
  { id: 'today', first: 0, last: 0 },
  { id: 'tomorrow', first: 1, last: 1 },
  { id: 'week', first: 0, last: 7 },
  { id: 'month', first: 0, last: 30 },
] as const;

/** Whole days in the device's time zone, so that the query stays the same all day. */
export function boundsOf(periodId: string | undefined) {
  const period = PERIODS.find(({ id }) => id === periodId);
  return (
    period && {
      from: startOfDay(addDays(Date.now(), period.first)).toISOString(),
      to: endOfDay(addDays(Date.now(), period.last)).toISOString(),
    }
  );
}
