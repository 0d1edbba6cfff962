import { fold } from '../text';

export const HAN = String.raw`々\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}`;
/** Scripts written without spaces (or, in Korean, with endings attached), where a name has no word edge. */
export const UNSPACED = new RegExp(`[\u0e01-\u0eff\u3041-\u3096\u30a1-\u30faー${HAN}가-힣]`, 'u');

export interface NamePart {
  /** Folded. Its words are parted by spaces. */
  text: string;
  /** The family name and a given name together. */
  isWhole: boolean;
}

const WORD = /[\p{L}\p{M}\d]+(?:['’‐-][\p{L}\p{M}]+)*/gu;
const MOST_WORDS = 12;
const TITLE = /^(?:mrs?|ms|dr|prof|[js]r|iii|phd|mba)$/;
const PARTICLE = /^(?:v[ao]n|de[lnrs]?|d[aiu]|d[ao]s|l[aeo]s?|[ae]l|bin|binti|ibn|the|ter|zu)$/;

const KANJI_THEN_KANA = new RegExp(`^(.*?[${HAN}])([ぁ-ゖー]{2}.*)$`, 'u');
const KANA_THEN_KANJI = new RegExp(`^([ぁ-ゖー]{2,})([${HAN}]+)$`, 'u');
/** Four kanji are nearly always two and two. These family names are the usual exceptions. */
const UNEVEN_FAMILY_NAME =
  /^(?:.[々のゖつ].|長谷[川部]|五十嵐|久保田|大久保|小笠原|佐久間|宇佐美|小野寺|[林森原関岡東南西辻堀谷星])/u;
const LONGEST_UNSPACED_NAME = 10;

/** Nothing marks where the family name of 佐藤美香 ends, so this gives both sides of each likely cut. */
function splitUnspaced(name: string): string[] {
  const byScript = KANJI_THEN_KANA.exec(name) ?? KANA_THEN_KANJI.exec(name);
  if (byScript) return byScript.slice(1);
  const letters = Array.from(name);
  const { length } = letters;
  if (length > LONGEST_UNSPACED_NAME || /[\u0e01-\u0eff]/.test(name)) return [];
  const uneven = length === 4 ? (UNEVEN_FAMILY_NAME.exec(name)?.[0].length ?? []) : [];
  const evenCuts = [2, 3, 4].filter((cut) => length - cut >= 2);
  const cuts = length > 3 ? evenCuts.concat(uneven) : /[가-힣]/.test(name) ? [1] : [1, 2];
  const sides = cuts.flatMap((cut) => [letters.slice(0, cut).join(''), letters.slice(cut).join('')]);
  // 子 ends many given names, and is never one itself.
  return sides.filter((side) => side !== '子');
}

function wordsOf(fullName: string): string[] {
  const spaced = /\s/.test(fullName) ? fullName : fullName.replace(/(\p{Ll}{2})(\p{Lu}\p{Ll})/gu, '$1 $2');
  return (fold(spaced).match(WORD) ?? []).filter((word) => !TITLE.test(word)).slice(0, MOST_WORDS);
}

/** Everything by which a text can name the person, longest first. The warning and the purge both go by this. */
export function partsOfName(fullName: string): NamePart[] {
  const words = wordsOf(fullName);
  const [first = '', last = ''] = [words[0], words.at(-1)];
  const orders = words.length > 1 ? [words, [last, ...words.slice(0, -1)], [first, last], [last, first]] : [];
  const unspaced = words.filter((word) => UNSPACED.test(word));
  // Such as 佐藤美香, alone or before its reading.
  const runTogether = unspaced.filter((word) => unspaced.length === 1 || /^[^ぁ-ゖー]{4}/u.test(word));
  const singles = [
    ...words.filter((word) => word === first || word === last || !PARTICLE.test(word)),
    ...words.flatMap((word) => word.split(/[‐-]/)).filter((piece) => !PARTICLE.test(piece)),
    ...runTogether.flatMap(splitUnspaced),
  ].filter((single) => UNSPACED.test(single) || /\p{L}./u.test(single));

  const wholes = new Set([...orders.map((order) => order.join(' ')), ...runTogether]);
  return [...new Set([...wholes, ...singles])]
    .map((text) => ({ text: text.replace(/['’‐-]/g, ' '), isWhole: wholes.has(text) }))
    .sort((a, b) => b.text.length - a.text.length);
}
