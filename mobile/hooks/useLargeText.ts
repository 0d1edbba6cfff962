import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.3;

/** Whether the system's text is so large that what stands side by side needs the whole width. */
export const useLargeText = () => useWindowDimensions().fontScale >= LARGE_SCALE;
