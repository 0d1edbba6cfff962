import { useWindowDimensions } from 'react-native';

const NARROW = 360;

/** Whether this is one of the smallest phones. */
export const useNarrow = () => useWindowDimensions().width < NARROW;
