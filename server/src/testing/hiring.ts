import type { ProfileInput } from '@job-scouting/contract/profiles';
import { DAY, shift } from '@job-scouting/contract/time';
import type { Client } from './client';
import { sendScout } from './scouts';
import type { TestServer } from './server';

/** A new seeker who has accepted this recruiter's scout. */
export async function candidateOf(
  server: TestServer,
  recruiter: Client,
  profile: Partial<ProfileInput> = {},
  position = 'Backend engineer',
) {
  const seeker = await server.seeker(profile);
  const scout = await sendScout(recruiter, seeker, { position });
  const path = `/scouts/${scout.id}`;
  await seeker.post(`${path}/accept`);
  return { seeker, scout, path };
}

/** Three times, on the third to the fifth day after `now`. */
export function proposalAt(now: string) {
  const slots = [3, 4, 5].map((days) => shift(now, days * DAY));
  return { slots, minutes: 45, place: 'Room 4, Kanda', onlineUrl: 'https://meet.example/room-4' };
}

/** Proposes an interview at that time, and has the seeker choose it. */
export async function agreeOnInterview(
  recruiter: Client,
  { seeker, path }: { seeker: Client; path: string },
  startsAt: string,
) {
  const { id } = await recruiter.post(`${path}/interviews`, { ...proposalAt(startsAt), slots: [startsAt] });
  return seeker.post(`/interviews/${id}/choose`, { startsAt });
}
