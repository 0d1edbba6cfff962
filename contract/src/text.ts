import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Hermes has no `Intl.Segmenter`, so both ends count with the same library. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Latin, Greek and Cyrillic accents only: kana voicing and Indic vowel marks change the word.
const ACCENTS = /[\u0300-\u036f]/g;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

/** Drops differences of case, width and accent, and keeps spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(ACCENTS, '')
    .replace(/[ßøđłæœıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Two skills or names are the same when their keys are. */
export function matchKey(text: string): string {
  return fold(text).replace(/\s+/g, '').normalize('NFC');
}

/** Keeps the first spelling of each. */
export function withoutRepeats(labels: readonly string[]): string[] {
  const keys = labels.map(matchKey);
  return labels.filter((label, index) => keys.indexOf(matchKey(label)) === index);
}

export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE, '').trim() === '';
}
