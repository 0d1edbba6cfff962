import { setImmediate, setTimeout as rest } from 'node:timers/promises';

/** The keys asked about during `wait` share one lookup, which starts after all of them have come, or `most` have. */
export function batched<Key, Found>(
  wait: () => Promise<unknown>,
  lookUp: (keys: Key[]) => Promise<Found>,
  most = Infinity,
) {
  let open: { keys: Key[]; found: Promise<Found>; start: () => void } | undefined;

  function openBatch() {
    const keys: Key[] = [];
    let start = () => {};
    const found = new Promise<void>((resolve) => (start = resolve)).then(() => {
      if (open?.keys === keys) open = undefined;
      return lookUp(keys);
    });
    void wait().then(start);
    return { keys, found, start };
  }

  return (key: Key): Promise<Found> => {
    const { keys, found, start } = (open ??= openBatch());
    if (keys.push(key) === most) {
      open = undefined;
      start();
    }
    return found;
  };
}

/**
 * Keys share a lookup when they arrive together, or while the last one runs, so the busier the server, the less each
 * costs. `longestWait` keeps a lookup that hangs from holding up the next.
 */
export function batchedWhileBusy<Key, Found>(
  { longestWait, most }: { longestWait: number; most?: number },
  lookUp: (keys: Key[]) => Promise<Found>,
) {
  let ended: Promise<unknown> = Promise.resolve();
  function start(keys: Key[]) {
    const found = lookUp(keys);
    ended = Promise.allSettled([found]);
    return found;
  }
  return batched(() => Promise.race([ended, rest(longestWait)]).then(setImmediate), start, most);
}
