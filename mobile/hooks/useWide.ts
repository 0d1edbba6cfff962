import { useWindowDimensions } from 'react-native';
import { WIDE } from '@/constants/theme';

/** Whether there is room for a side rail, and for a list beside what it opens. */
export const useWide = () => useWindowDimensions().width >= WIDE.from;
