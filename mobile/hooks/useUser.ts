import type { User } from '@job-scouting/contract/accounts';
import { useAppSelector } from '@/store/hooks';

/** The signed-in account, or null. */
export function useUser(): User | null {
  return useAppSelector((state) => state.session?.user ?? null);
}
