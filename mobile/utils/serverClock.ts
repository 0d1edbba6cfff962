import { SECOND } from '@job-scouting/contract/time';
import type { AxiosResponse } from 'axios';

/** The `Date` header counts whole seconds. */
const HEADER_STEP = SECOND;

let offset = 0;

/** Milliseconds since 1970 by the server's clock, which decides what has expired or begun. */
export const serverTime = () => Date.now() + offset;

/** Corrects the clock by the `Date` header of the reply to a request that is just leaving. */
export async function settingClock<Reply extends Pick<AxiosResponse, 'headers'>>(request: Promise<Reply>) {
  const askedAt = Date.now();
  const reply = await request;
  const stamped = Date.parse(String(reply.headers.date));
  // It was stamped between the question and the answer, so a slow line alone never moves the clock.
  if (stamped) offset = Math.min(Math.max(offset, stamped - Date.now()), stamped + HEADER_STEP - askedAt);
  return reply;
}
