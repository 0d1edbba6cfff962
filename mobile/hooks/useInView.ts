import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** True for the rail and the list that stay in view beside the focused screen. */
export const BesideContext = createContext(false);

/** Like `useIsFocused`, for a layout that can show two screens at once. */
export function useInView(): boolean {
  const beside = useContext(BesideContext);
  return useIsFocused() || beside;
}
