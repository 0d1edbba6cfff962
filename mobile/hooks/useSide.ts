import { useAppSelector } from '@/store/hooks';
import { selectSide } from '@/store/side';

export const useSide = () => useAppSelector(selectSide);
