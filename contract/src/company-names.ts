import { fold } from './text';

/** Scripts that do not part a name from its neighbours with a space. Each of their letters counts as a word. */
const UNSPACED = String.raw`[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]`;
const LETTER = String.raw`[\p{L}\p{N}]`;
const SPACED_WORD = String.raw`[a-z][+#]+(?!${LETTER})|(?:(?!${UNSPACED})${LETTER}\p{M}*)+`;
const UNSPACED_LETTER = String.raw`(?=${LETTER})${UNSPACED}\p{M}*`;
const WORD = new RegExp(`${SPACED_WORD}|${UNSPACED_LETTER}`, 'gu');
const TERM = new RegExp(`${SPACED_WORD}|(?:${UNSPACED_LETTER})+`, 'gu');
const ALL_UNSPACED = new RegExp(`^${UNSPACED}{2,}$`, 'u');

const UNSPACED_FORMS =
  /(?:株式|有限|合同|合資|合名|相互)[会會]社|(?:(?:一般|公益)?(?:社団|財団)|特定非営利活動|npo|医療|学校|社会福祉|独立行政)法人|(?:股份)?有限(?:[责責]任)?公司|주식회사|유한회사|\( ?[株有同資名社財주] ?\)/g;
/** Each form whole, or letter by letter, as "K.K." reads once its dots have become spaces. The longest goes first. */
const anyOf = (forms: string) =>
  forms
    .split(/,\s+/)
    .flatMap((form) => [form, [...form].join(' ')])
    .sort((a, b) => b.length - a.length)
    .join('|');

const FORMS_ANYWHERE =
  anyOf(`and company, and, inc, incorporated, ltd, company ltd, company limited, llc, pllc, llp, plc,
  corp, corporation, pty, pte, pvt, gmbh, kgaa, sarl, srl, s p a, ltda, sa de cv, s a de c v, oyj, sro, sp z o o, kft, sdn,
  bhd, tbk, kabushiki kaisha, kabushiki gaisha, godo kaisha, yugen kaisha, ооо, оао, зао, пао, ао`);
/** These are also words or initials, as in "AB Testing", so they count only at the end of a name. */
const FORMS_AT_END = anyOf(
  'co, limited, lp, kk, gk, ag, kg, ug, ev, se, sa, sas, sl, bv, nv, ab, as, asa, aps, oy',
);

const SPACED_FORMS = [
  new RegExp(` (?:${FORMS_ANYWHERE})(?= )`, 'g'),
  new RegExp(`(?: (?:${FORMS_AT_END})){1,3}(?= $)`),
  /^ (?:the|k k|pt)(?= )/,
  // After a single word it is half of the name: "The Software Company" is not "Software".
  /(?<=\S \S+) company(?= $)/,
];

/** Folding can make a name many times longer, and its key must fit an index entry and a cursor. */
const LONGEST_KEY = 400;

/** What a search for a company looks for in `companyKey`: each word as typed, legal forms and "and" aside. */
export function companyTerms(text: string): string[] {
  const folded = fold(text);
  const spaced = ` ${folded.replace(UNSPACED_FORMS, ' ').replaceAll('&', ' and ').match(TERM)?.join(' ') ?? ''} `;
  const bare = SPACED_FORMS.reduce((rest, forms) => rest.replace(forms, ''), spaced);
  // A name may be nothing but a legal form, or nothing but symbols.
  return bare.match(TERM) ?? folded.match(TERM) ?? folded.match(/\S+/g) ?? [];
}

export function companyWords(text: string): string[] {
  return companyTerms(text).flatMap((term) => term.match(WORD) ?? term);
}

/** Two companies have the same name when their keys are the same. */
export function companyKey(name: string): string {
  return Array.from(companyTerms(name).join('')).slice(0, LONGEST_KEY).join('');
}

/** Whether some words, from `start` on, spell the key. Spacing is free: "Heron Wick" spells "heronwick". */
function spell(key: string, words: string[], start: number): boolean {
  let spelled = 0;
  for (let index = start; index < words.length; index++) {
    const word = words[index] ?? '';
    if (!key.startsWith(word, spelled)) break;
    spelled += word.length;
    if (spelled === key.length) return true;
  }
  return false;
}

const holds = (words: string[], key: string) => words.some((_, start) => spell(key, words, start));

/** In a script without spaces, any part of the name will do. */
function begins(nameWords: string[], words: string[]): boolean {
  const key = words.join('');
  return ALL_UNSPACED.test(key) ? holds(nameWords, key) : spell(key, nameWords, 0);
}

const BEFORE_AN_EMPLOYER = /\s(?:at\s|@)|(?:^|\s)ex-/;
const BETWEEN_PHRASES = /[,;:()/|、]|\s[-–—]\s|\s(?:as|in|from|since|until|\d{4})\b/;

/** Those of "Kumo" in "Engineer at Kumo since 2020". A text without such an "at" gives all of its words. */
export function employerWords(text: string): string[] {
  const [, afterRole = ''] = fold(text).split(BEFORE_AN_EMPLOYER);
  const words = companyWords(afterRole.split(BETWEEN_PHRASES)[0] ?? '');
  return words.length > 0 ? words : companyWords(text);
}

/** "Kumo" stands for "Kumo Company" only by itself, as in "Sales, Kumo". "Kumo University" is someone else. */
function leavesOutCompany(text: string, nameKey: string): boolean {
  const phrases = nameKey.endsWith('company') ? fold(text).split(BETWEEN_PHRASES) : [];
  return phrases.map(companyKey).some((key) => key !== '' && `${key}company` === nameKey);
}

function namesAsSpelled(text: string, name: string): boolean {
  const [textWords, nameWords] = [companyWords(text), companyWords(name)];
  const nameKey = nameWords.join('');
  return (
    holds(textWords, nameKey) ||
    begins(nameWords, textWords) ||
    begins(nameWords, employerWords(text)) ||
    leavesOutCompany(text, nameKey)
  );
}

/** "Müller" is also written "Mueller", where dropping the accent gives only "Muller". */
export function spellingsOf(text: string): string[] {
  return [...new Set([text, text.replace(/[äöüø]|[aou]\u0308/gi, '$&e').replace(/å|a\u030a/gi, '$&a')])];
}

/** Whether the text holds the name as whole words, or is its first words, perhaps after a role. */
export function namesCompany(text: string, name: string): boolean {
  return spellingsOf(text).some((typed) => spellingsOf(name).some((known) => namesAsSpelled(typed, known)));
}

/** Keeps the first spelling of each. */
export function distinctNames(names: readonly string[]): string[] {
  const keys = names.map(companyKey);
  return names.filter((name, index) => keys.indexOf(companyKey(name)) === index);
}
