import type { Instant } from '@job-scouting/contract/time';
import { format } from 'date-fns/format';

export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** America/New York (GMT-4). The offset is left out when the clocks change between the times. */
export function formatZone(times: Instant[]): string {
  const name = deviceZone().replace(/_/g, ' ');
  const [offset, ...others] = new Set(times.map((time) => format(time, 'O')));
  return offset && others.length === 0 ? `${name} (${offset})` : name;
}
