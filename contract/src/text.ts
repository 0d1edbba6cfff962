import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Hermes has no `Intl.Segmenter`, so both ends count with the same library. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Direction marks, zero-width spaces and the like, which come along with pasted text. */
function withoutInvisible(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

/** No language stacks more, and normalising takes quadratic time over a longer pile. */
const PILED_MARKS = /([\p{M}\uff9e\uff9f]{8})[\p{M}\uff9e\uff9f]+/gu;

/** For text that is ASCII by nature, as typed on any keyboard or pasted. */
export function narrow(typed: string): string {
  return withoutInvisible(typed).replace(PILED_MARKS, '$1').normalize('NFKC').trim();
}

const DIGIT = /\p{Nd}/u;

/** Unicode encodes every script's digits in order, from zero. */
export function withPlainDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, (digit) => {
    const point = digit.codePointAt(0) ?? 0;
    let before = 0;
    while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
    return String(before % 10);
  });
}

/** All but ASCII and everyday Japanese, with the character before, to which a mark may belong. */
const UNUSUAL = /[^]?[^\0-~、。「」ぁ-ゖァ-ヶ・ー一-鿿]+/g;
const TRADE_MARKS = /[™®©℠]/g;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowels, and keycaps. Kana voicing and Indic vowels change the word. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\u20e3]+|\u0640/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const PLAIN_LETTERS: Record<string, string> = {
  ...{ ß: 'ss', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ł: 'l', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ', '♯': '#' },
  // Arabic: ta marbuta, alef maqsura, and the Persian forms of yeh and kaf.
  ...{ '\u0629': '\u0647', '\u0649': '\u064a', '\u06cc': '\u064a', '\u06a9': '\u0643' },
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const inHiragana = (text: string) =>
  text.replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));

function foldUnusual(text: string): string {
  const letters = withoutInvisible(text)
    .replace(TRADE_MARKS, '')
    .replace(PILED_MARKS, '$1')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(PILED_MARKS, '$1')
    .replace(LETTER_VARIANTS, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return withPlainDigits(inHiragana(letters)).normalize('NFC');
}

/** Drops differences of case, width, accent, kana and digits, and keeps spaces and punctuation. The result is in NFC. */
export function fold(text: string): string {
  return inHiragana(text.replace(UNUSUAL, foldUnusual).toLowerCase());
}

/** Letters and digits, and the signs that tell C from C++ and C#, .NET from a net, and 6.5 from 65. */
const TELLING = /[\p{L}\p{M}\p{N}]+(?:\+\+|#|\+(?!\p{L}))?|^\.(?=[a-z])|(?<=\d)\.(?=\d)/gu;

/** Two skills or names are the same when their keys are: `fold`, less spacing and punctuation, with "&" read as "and". */
export function matchKey(text: string): string {
  const unspaced = fold(text).replace(/\s+/g, '');
  // A name of nothing but signs is still a name.
  return unspaced.replaceAll('&', 'and').match(TELLING)?.join('') ?? unspaced;
}

/** Keeps the first spelling of each. */
export function withoutRepeats(labels: readonly string[]): string[] {
  const keys = labels.map(matchKey);
  return labels.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

export function isBlank(text: string): boolean {
  return withoutInvisible(text).trim() === '';
}
