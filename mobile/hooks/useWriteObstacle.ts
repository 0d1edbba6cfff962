import { commonTexts } from '@/constants/texts/common';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';

/** As on an endpoint's declaration: what works while a deletion is pending also works while suspended. */
export type WriteException = 'whileDeleting' | 'whileSuspended';

/** Why this account may not make a write, in words for its owner. */
function selectRestriction({ session }: RootState, allowed?: WriteException): string | undefined {
  if (!session || allowed === 'whileDeleting') return undefined;
  if (session.user.deletionRequestedAt) return commonTexts.restrictions.deleting;
  return session.user.suspended && !allowed ? commonTexts.restrictions.suspended : undefined;
}

export const useRestriction = () => useAppSelector(selectRestriction);

/** Why a write cannot be made now, if it cannot. */
export function useWriteObstacle(allowed?: WriteException): string | undefined {
  return useAppSelector(
    (state) =>
      selectRestriction(state, allowed) ?? (state.connection.online ? undefined : commonTexts.offlineAction),
  );
}
