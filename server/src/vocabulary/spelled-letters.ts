import { pairsIn } from './short-tables';

/** The Japanese names of each letter and digit, as `fold` leaves them and without their long vowels. */
const LETTERS = new Map(
  pairsIn(
    'え:a えい:a び:b し:c でぃ:d い:e えふ:f じ:g えいち:h えっち:h あい:i じぇ:j じぇい:j け:k けい:k',
    'える:l えむ:m えぬ:n お:o ぴ:p きゅ:q ある:r えす:s てぃ:t ゆ:u ぶい:v だぶりゅ:w だぶるゆ:w',
    'えっくす:x わい:y ぜっと:z つ:2 すり:3 ふぉ:4 ふぁいぶ:5',
  ),
);
const LETTER_NAME = new RegExp([...LETTERS.keys()].sort((a, b) => b.length - a.length).join('|'), 'g');

/** An abbreviation that was spelled out in katakana, as ピーエイチピー is PHP. Most letters' names have a long vowel. */
export function inLatinLetters(spelling: string): string | undefined {
  // `respell` has dropped a long vowel after the third kana, so four kana may have had one.
  if (!spelling.includes('ー') && !/^[ぁ-ゖ]{4,}$/.test(spelling)) return undefined;
  const letters = spelling.replaceAll('ー', '').replace(LETTER_NAME, (name) => LETTERS.get(name) ?? name);
  return /^[a-z][a-z\d]+$/.test(letters) ? letters : undefined;
}
