import { pairsIn } from './short-tables';

const SOUNDS = new Map(
  pairsIn('ふぉ:ほ ふぁ:ふあ てぃ:ち とぅ:つ しぇ:せ きゃ:か ぁ:あ ぃ:い ぅ:う ぇ:え ぉ:お'),
);
const SOUND = new RegExp([...SOUNDS.keys()].join('|'), 'g');
/** Voicing, but not the ring of パ; a doubled consonant; a long vowel. */
const FAINT = /[\u3099っー]|(?<=[えけせてねへめれぇ][\u3099\u309a]?)い/g;
const LONG_LOANWORD = /[ぁ-ゖ]{5}/;

/** The same for テラフォーム and テラホーム, or エンベデッド and エンベデット. A short word has none: バグ is no バック. */
export function roughSoundOf(spelling: string): string | undefined {
  const sound = spelling
    .normalize('NFD')
    .replace(FAINT, '')
    .replace(SOUND, (kana) => SOUNDS.get(kana) ?? kana);
  return LONG_LOANWORD.test(sound.normalize('NFC')) ? sound : undefined;
}
