import { selectOnline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

/** False while the device has no network, or the server is slow or unreachable. */
export function useOnline(): boolean {
  return useAppSelector(selectOnline);
}
