import { replacerOf } from './short-tables';

const inPlainSounds = replacerOf(
  'ふぉ:ほ ふぁ:ふあ てぃ:ち とぅ:つ しぇ:せ きゃ:か ぁ:あ ぃ:い ぅ:う ぇ:え ぉ:お',
);
/** Voicing, but not the ring of パ; a doubled consonant; a long vowel. */
const FAINT = /[\u3099っー]|(?<=[えけせてねへめれぇ][\u3099\u309a]?)い/g;
const LONG_LOANWORD = /[ぁ-ゖ]{5}/;

/** The same for テラフォーム and テラホーム, or エンベデッド and エンベデット. A short word has none: バグ is no バック. */
export function roughSoundOf(spelling: string): string | undefined {
  const sound = inPlainSounds(spelling.normalize('NFD').replace(FAINT, ''));
  return LONG_LOANWORD.test(sound.normalize('NFC')) ? sound : undefined;
}
