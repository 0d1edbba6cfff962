import type { RootState } from './index';
import { keptPreferences, keptSession } from './persistence';

/** A recruiter's notices name people only by code, and their own job is no secret. */
export function selectDiscreet({ session, preferences }: Partial<RootState>): boolean {
  return session?.user.role !== 'recruiter' && !preferences?.notificationDetails;
}

/** For the background task, which reads what the store left behind. */
export async function readPushAccount() {
  const [session, preferences] = await Promise.all([keptSession.read(), keptPreferences.read()]);
  return session && { token: session.token, discreet: selectDiscreet({ session, preferences }) };
}
