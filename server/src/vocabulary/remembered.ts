const MOST_REMEMBERED = 20_000;
const LONGEST_REMEMBERED = 100;

/** Most cards repeat the same few thousand words and tags, so each is worked out once. */
export function remembered<Value>(workOut: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, { value: Value }>();
  return (text) => {
    if (text.length > LONGEST_REMEMBERED) return workOut(text);
    let entry = known.get(text);
    if (!entry) {
      if (known.size === MOST_REMEMBERED) known.clear();
      // A word that was cut from an intro would keep all of it in memory.
      const copy = structuredClone(text);
      known.set(copy, (entry = { value: workOut(copy) }));
    }
    return entry.value;
  };
}
