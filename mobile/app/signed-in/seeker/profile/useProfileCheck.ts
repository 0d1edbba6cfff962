import type { ProfileCheck, ProfileCheckInput } from '@job-scouting/contract/privacy';
import { useWatch } from 'react-hook-form';
import { useDebounced } from '@/hooks/useDebounced';
import { useProfileCheckQuery } from '@/store/api/hiding';
import type { ProfileControl, ProfileDraft } from './profileForm';

/** What the server makes of a part of the draft, as it is typed. The last answer stays until the next. */
export function useProfileCheck(
  control: ProfileControl,
  part: (draft: ProfileDraft) => Partial<ProfileCheckInput>,
): Partial<ProfileCheck> {
  const typed = useDebounced(useWatch({ control, compute: part }));
  return useProfileCheckQuery(typed).data ?? {};
}
