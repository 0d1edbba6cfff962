import type { Instant } from '@job-scouting/contract/time';
import { formatDistanceToNowStrict, isPast } from 'date-fns';
import { Status } from '../../components/Status';

export function DueStatus({ dueAt }: { dueAt: Instant }) {
  if (isPast(dueAt)) return <Status tint="red">Overdue</Status>;
  return <Status tint="amber">{`${formatDistanceToNowStrict(dueAt, { unit: 'day' })} left`}</Status>;
}
