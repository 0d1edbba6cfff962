import { matchKey } from '@job-scouting/contract/text';

const VARIANTS: [RegExp, string][] = [
  [/isation/g, 'ization'],
  [/(optim|visual|organ|local|special|custom|priorit|modern|standard)is(?=e|ing)/g, '$1iz'],
  [/analys(?=e|ing)/g, 'analyz'],
  [/(col|behavi|lab|flav)our/g, '$1or'],
  [/(model|counsel|label|travel)l(?=ing|e[dr]|or)/g, '$1'],
  [/(cent|theat|fib)re/g, '$1er'],
  [/(licen|defen)ce/g, '$1se'],
  [/programme(?![dr])/g, 'program'],
  [/(fulfil|enrol)(?=ment)/g, '$1l'],
  [/mould/g, 'mold'],
  [/paed/g, 'ped'],
  [/mgmt/g, 'management'],
  // A certificate's grade: 二級 and 2級.
  [/一/g, '1'],
  [/二/g, '2'],
  [/三/g, '3'],
  [/四/g, '4'],
  // Katakana, as `fold` leaves it: ヴァ and バ, ウェブ and ウエブ, サーバー and サーバ.
  [/ゔぁ/g, 'ば'],
  [/ゔぃ|ゔ(?=ゅ)/g, 'び'],
  [/ゔぇ/g, 'べ'],
  [/ゔぉ/g, 'ぼ'],
  [/うぃ/g, 'うい'],
  [/うぇ/g, 'うえ'],
  [/ー(?<=[ぁ-ゖー]{4})/g, ''],
];

const ANY_VARIANT = new RegExp(VARIANTS.map(([variant]) => variant.source).join('|'));

/** One spelling for British and American words, a grade, and a loanword's forms in katakana. Takes folded text. */
export function respell(folded: string): string {
  if (!ANY_VARIANT.test(folded)) return folded;
  return VARIANTS.reduce((text, [variant, usual]) => text.replace(variant, usual), folded);
}

export const spellingOf = (name: string) => respell(matchKey(name));

/** A shorter word can change its meaning with an "s": Rails, Teams, pandas. */
const PLURAL = /(?<=.{6})(?:ies|(?<=ss)es|(?<=.{6}[^su])s)$/;

export const singular = (spelling: string) =>
  spelling.endsWith('s') ? spelling.replace(PLURAL, (ending) => (ending === 'ies' ? 'y' : '')) : spelling;

/** Returns a test of whether any of these begins with a text, so that a scan knows when to give up. */
export function beginsAnyOf(spellings: Iterable<string>): (text: string) => boolean {
  // A set of every beginning would take 30 MB for the catalogue.
  const sorted = [...spellings].sort();
  return (text) => {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((sorted[middle] ?? '') < text) low = middle + 1;
      else high = middle;
    }
    return text !== '' && (sorted[low]?.startsWith(text) ?? false);
  };
}
