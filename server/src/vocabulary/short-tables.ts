/** A table in few lines: "a:1 b:2" pairs "a" with "1" and "b" with "2". */
export const pairsIn = (...lines: string[]) =>
  lines
    .flatMap((line) => line.split(' '))
    .map((pair): [string, string] => {
      const [key = '', value = ''] = pair.split(':');
      return [key, value];
    });

/** Returns a function that replaces each key of such a table by its value, the earlier keys first. */
export function replacerOf(...lines: string[]): (text: string) => string {
  const table = new Map(pairsIn(...lines));
  const anyKey = new RegExp([...table.keys()].join('|'), 'g');
  return (text) => text.replace(anyKey, (key) => table.get(key) ?? key);
}
