/** Each letter's Japanese name, as `fold` leaves it and without its long vowels. */
const LETTER_NAMES = new Map(
  Object.entries({
    ...{
      えっくす: 'x',
      だぶりゅ: 'w',
      えいち: 'h',
      えっち: 'h',
      じぇい: 'j',
      ぜっと: 'z',
      でぃ: 'd',
      えふ: 'f',
      あい: 'i',
    },
    ...{
      じぇ: 'j',
      える: 'l',
      えむ: 'm',
      えぬ: 'n',
      きゅ: 'q',
      ある: 'r',
      えす: 's',
      てぃ: 't',
      ぶい: 'v',
      わい: 'y',
    },
    ...{ え: 'a', び: 'b', し: 'c', い: 'e', じ: 'g', け: 'k', お: 'o', ぴ: 'p', ゆ: 'u' },
  }),
);
const LETTER_NAME = new RegExp([...LETTER_NAMES.keys()].join('|'), 'g');

/** An abbreviation that was spelled out in katakana, as ピーエイチピー is PHP. Most letters' names have a long vowel. */
export function inLatinLetters(spelling: string): string | undefined {
  if (!spelling.includes('ー') && !/^[ぁ-ゖ]{5,}$/.test(spelling)) return undefined;
  const letters = spelling
    .replaceAll('ー', '')
    .replace(LETTER_NAME, (name) => LETTER_NAMES.get(name) ?? name);
  return /^[a-z]{2,}$/.test(letters) ? letters : undefined;
}
