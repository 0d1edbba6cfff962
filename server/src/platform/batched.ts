/** The keys asked about during `wait` share one lookup, which starts only after all of them have come. */
export function batched<Key, Found>(wait: () => Promise<unknown>, lookUp: (keys: Key[]) => Promise<Found>) {
  const keys: Key[] = [];
  let next: Promise<Found> | undefined;
  return (key: Key): Promise<Found> => {
    keys.push(key);
    return (next ??= wait().then(() => {
      next = undefined;
      return lookUp(keys.splice(0));
    }));
  };
}
