/** A table in few lines: "a:1 b:2" pairs "a" with "1" and "b" with "2". */
export const pairsIn = (...lines: string[]) =>
  lines
    .flatMap((line) => line.split(' '))
    .map((pair): [string, string] => {
      const [key = '', value = ''] = pair.split(':');
      return [key, value];
    });
