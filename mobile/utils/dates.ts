import { DAY, MINUTE, type Instant } from '@job-scouting/contract/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { commonTexts } from '@/constants/texts/common';
import { serverTime } from './serverClock';

/** Shown in the device's time zone. */
type Moment = Instant | Date;

/** By the server's clock, since the device's may be wrong. */
export const now = (): Instant => new Date(serverTime()).toISOString();

/** 6 Jan 2027 */
export const formatDate = (moment: Moment) => format(moment, 'd MMM yyyy');

/** 14:05 */
export const formatTime = (moment: Moment) => format(moment, 'HH:mm');

/** Wed 6 Jan 2027, 14:05 */
export const formatDateTime = (moment: Moment) => format(moment, 'EEE d MMM yyyy, HH:mm');

/** Wed 14:05, on the clocks of a zone or else of the device. Hermes cannot run date-fns's own zones. */
export function formatClock(instant: Instant, timeZone?: string): string {
  return new Date(instant).toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** Today, Yesterday or the date. */
export function formatDay(moment: Moment): string {
  const daysAgo = differenceInCalendarDays(serverTime(), moment);
  return [commonTexts.today, commonTexts.yesterday][daysAgo] ?? formatDate(moment);
}

/** "Just now" or "3 hours ago", and the date after a week. */
export function formatAgo(instant: Instant): string {
  const age = serverTime() - Date.parse(instant);
  if (age < MINUTE) return commonTexts.justNow;
  return age < 7 * DAY
    ? formatDistanceStrict(instant, serverTime(), { addSuffix: true })
    : formatDate(instant);
}
