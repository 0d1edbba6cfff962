import { isMarkedAsName, signsOff, type Mention, type Reading } from './mention';
import { HAN } from './name-parts';
import { EVERYDAY_WORDS } from './name-words';

/** A change of script is the nearest thing to a space. */
const SCRIPTS = {
  han: new RegExp(`[${HAN}]`, 'u'),
  hiragana: /[ぁ-ゖ]/,
  katakana: /[ァ-ヶーｦ-ﾟ]/,
  hangul: /[가-힣\u1100-\u11ff]/,
  thai: /[\u0e01-\u0eff]/,
};
type Script = keyof typeof SCRIPTS;

const scriptOf = (letter = '') =>
  (Object.keys(SCRIPTS) as Script[]).find((script) => SCRIPTS[script].test(letter));
const firstScript = (text: string) => scriptOf(Array.from(text.slice(0, 2))[0]);
const lastScript = (text: string) => scriptOf(Array.from(text.slice(-2)).at(-1));

const WORD_BEFORE = /(?:[はのて私僕叫姓]|名前|氏名|姓名|担当|我是|叫我[小老]?|[저나]는|ชื่อ|คุณ)$/;
const ENDING =
  /^(?:[はがのをにともへ]|です|より|[은는이가을를의와과도야아요]|입니|예요|라고|에게|한테|께|ครับ|ค่ะ)/;
const HONORIFIC =
  /^(?:さ[んま]|くん|ちゃん|[様君殿氏宛拝님씨]|先[生輩]|女士|小姐|同[学學]|老[师師]|[你您]好|선생|드림|올림)/;
/** They end as if in an honorific. */
const LOOKALIKE = /^(?:たくさん|みなさ[んま])/;

/** Chinese has no kana to part its words. */
const isChinese = (around: string) =>
  /[我你您是请請们們这這谢]/.test(around) && !SCRIPTS.hiragana.test(around);

function isWholeWord({ before, after, written }: Mention, length: number): boolean {
  const script = firstScript(written.text);
  if (script === 'thai' && length > 3) return true;
  if (script === 'han' && isChinese(before + after) && (length > 1 || HONORIFIC.test(after))) return true;
  // 本日佐藤様 holds 佐藤, but 小林様 does not hold 林.
  const starts =
    lastScript(written.before) !== script || WORD_BEFORE.test(before) || (script === 'han' && length > 1);
  const ends =
    firstScript(written.after) !== lastScript(written.text) || ENDING.test(after) || HONORIFIC.test(after);
  return starts && ends;
}

/** Null when the letters are only part of a longer word, as 林 is of 農林 and 千葉 of 千葉大学. */
export function readUnspaced(mention: Mention): Reading | null {
  const { text, part, written } = mention;
  const { length } = Array.from(part.text.replaceAll(' ', ''));
  const isKana = /^[ぁ-ゖー]+$/.test(text);
  if (part.isWhole && length > (isKana ? 3 : 2)) return 'name';
  if (!isWholeWord(mention, length)) return null;
  if (LOOKALIKE.test(written.text + written.after)) return 'maybe';
  if (isMarkedAsName(mention) || signsOff(mention)) return 'name';
  if (length === 1 || EVERYDAY_WORDS.has(text)) return 'word';
  return isKana && firstScript(written.text) === 'hiragana' && length < 4 ? 'maybe' : 'name';
}
