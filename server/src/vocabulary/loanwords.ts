import { fold } from '@job-scouting/contract/text';
import { pairsIn } from './short-tables';
import { respell, spellingOf } from './spelling';

const LETTERS_AND_DIGITS = pairsIn(
  'a:エー b:ビー c:シー d:ディー d:デー e:イー f:エフ g:ジー h:エイチ h:エッチ i:アイ j:ジェー k:ケー l:エル m:エム',
  'n:エヌ o:オー p:ピー q:キュー r:アール s:エス t:ティー u:ユー v:ブイ w:ダブリュー w:ダブルユー x:エックス y:ワイ',
  'z:ゼット z:ズィー 0:ゼロ 1:ワン 2:ツー 3:スリー 4:フォー 5:ファイブ 6:シックス 7:セブン 8:エイト 9:ナイン',
  '10:テン 11:イレブン #:シャープ ++:プラスプラス ++:プラプラ :ドット .:ドット',
);
const PLURAL = ['s', 'ズ'];

const KANA = /[ぁ-ゖー]/;
const LONG_E = /(?<=[えけせてねへめれげぜでべぺぇ])[ーい]/g;
/** A short word changes its meaning without it: バッグ is no バグ. */
const DOUBLING_IN_A_LONG_WORD = /(?<=.{3})っ/g;
/** Three kana are too often a Japanese word: けいび is no "KB". */
const TOO_SHORT = /^[ぁ-ゖ]{1,3}$/;
const LONGEST_WORD = 16;
const LONGEST_SPELLING = 60;
const MOST_READINGS = 12;

/** メール and メイル, マトリックス and マトリクス. */
const formsOf = (kana: string) =>
  [
    kana,
    kana.replace(LONG_E, 'ー'),
    kana.replace(LONG_E, 'い'),
    kana.replace(DOUBLING_IN_A_LONG_WORD, ''),
  ].map(respell);

/** From katakana to words, at the start of a run of kana and further on, where `respell` has left no long vowel. */
function dictionaryOf(groups: string[][]) {
  const [atStart, further] = [new Map<string, string[]>(), new Map<string, string[]>()];
  const add = (words: typeof atStart, kana: string, word: string) =>
    words.set(kana, [...new Set(words.get(kana)).add(word)]);
  for (const [word = '', ...inKatakana] of groups)
    for (const form of new Set(inKatakana.map(fold).flatMap(formsOf))) {
      add(atStart, form, spellingOf(word));
      add(further, form.replaceAll('ー', ''), spellingOf(word));
    }
  return { atStart, further };
}

/** Those with the longest words first. */
function readingsOf(spelling: string, { atStart, further }: ReturnType<typeof dictionaryOf>): string[] {
  const fromEach: string[][] = [];
  fromEach[spelling.length] = [''];
  for (let from = spelling.length - 1; from >= 0; from--) {
    const readings: string[] = [];
    const readAs = (word: string, to: number) => fromEach[to]?.forEach((rest) => readings.push(word + rest));
    const words = KANA.test(spelling.charAt(from - 1)) ? further : atStart;
    if (!KANA.test(spelling.charAt(from))) readAs(spelling.charAt(from), from + 1);
    else
      for (let to = Math.min(spelling.length, from + LONGEST_WORD); to > from; to--)
        if (fromEach[to]?.length)
          for (const word of words.get(spelling.slice(from, to)) ?? []) readAs(word, to);
    fromEach[from] = readings.slice(0, MOST_READINGS);
  }
  return fromEach[0] ?? [];
}

/** Returns the ways to read a spelling's katakana as English words and letters. */
export function loanwordReader(loanwords: string[][]) {
  const letters = dictionaryOf(LETTERS_AND_DIGITS);
  const words = dictionaryOf([...LETTERS_AND_DIGITS, PLURAL, ...loanwords]);
  return (spelling: string): string[] => {
    if (!KANA.test(spelling) || TOO_SHORT.test(spelling) || spelling.length > LONGEST_SPELLING) return [];
    // Alone, リード may be "lead" or "LEED".
    const alone = words.atStart.get(spelling);
    if (alone) return alone.length === 1 ? alone : [];
    // ビーエム is BM, and not "be em".
    const spelledOut = readingsOf(spelling, letters);
    return spelledOut.length > 0 ? spelledOut : readingsOf(spelling, words);
  };
}
