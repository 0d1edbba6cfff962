import { SECOND, type Instant } from '@job-scouting/contract/time';
import { useEffect, useState } from 'react';
import { now } from '@/utils/dates';

/** The time, for something on screen that counts in minutes. */
export function useNow(): Instant {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), 30 * SECOND);
    return () => clearInterval(timer);
  }, []);
  return time;
}
