import { useCallback } from 'react';
import { draftChanged } from '@/store/drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Text that outlives its screen and a restart, until it is set to "" or the account signs out. */
export function useDraft(key: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.drafts.texts[key] ?? '');
  return [draft, useCallback((text) => dispatch(draftChanged({ key, text })), [dispatch, key])];
}
