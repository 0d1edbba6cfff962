import { useId, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A modal that is unmounted reports no dismissal, so its time is waited out. */
const DISMISSAL = 300;

const openSheets = new Set<string>();

/** False while a sheet that this one replaces is going: iOS drops a modal that is presented during a dismissal. */
export function useSheetTurn(): boolean {
  const id = useId();
  const [earlier] = useState(() => (Platform.OS === 'ios' ? [...openSheets] : []));
  const [ready, setReady] = useState(earlier.length === 0);
  useLayoutEffect(() => {
    openSheets.add(id);
    const replaces = earlier.some((other) => !openSheets.has(other));
    const timer = setTimeout(() => setReady(true), replaces ? DISMISSAL : 0);
    return () => {
      openSheets.delete(id);
      clearTimeout(timer);
    };
  }, [earlier, id]);
  return ready;
}
