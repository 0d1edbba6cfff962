import { createContext, use, useState } from 'react';
import { setPassed } from '@/store/api/search';
import { useAppDispatch } from '@/store/hooks';

/** The list around a pass button, which shows the change at once and holds the row in its place. */
export const PassListener = createContext<((publicCode: string, marks: { passed: boolean }) => void) | null>(
  null,
);

/** Busy until the server has answered, since an undo must not overtake its pass. */
export function usePassing(publicCode: string, passed: boolean) {
  const dispatch = useAppDispatch();
  const show = use(PassListener);
  const [busy, setBusy] = useState(false);

  async function toggle() {
    setBusy(true);
    show?.(publicCode, { passed: !passed });
    if (!(await dispatch(setPassed(publicCode, !passed)))) show?.(publicCode, { passed });
    setBusy(false);
  }
  return { busy, toggle };
}
