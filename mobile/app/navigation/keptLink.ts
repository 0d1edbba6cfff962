import { HOUR } from '@job-scouting/contract/time';
import { secureStorage } from '@/utils/secureStorage';

const KEY = 'keptLink';

interface Kept {
  path: string;
  until: number;
}

/** Holds a link that needs an account. It is stored, because the app may be closed during sign-in. */
export function keepLink(path: string) {
  return secureStorage.setItem(KEY, JSON.stringify({ path, until: Date.now() + HOUR } satisfies Kept));
}

export async function takeKeptLink(): Promise<string | null> {
  const stored = await secureStorage.getItem(KEY);
  if (!stored) return null;
  await secureStorage.removeItem(KEY);
  const { path, until } = JSON.parse(stored) as Kept;
  return Date.now() < until ? path : null;
}
