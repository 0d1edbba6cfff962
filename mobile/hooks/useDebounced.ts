import { useEffect, useState } from 'react';

const TYPING_PAUSE = 300;

/** The value once it has stopped changing, so that a search is not sent for every key. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
