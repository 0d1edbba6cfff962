import { fold, matchKey } from '@job-scouting/contract/text';

/** A word, or one character of a script that is written without spaces. */
export interface Unit {
  folded: string;
  /** The word or the run of one script, as it was typed. */
  typed: string;
  /** Where it is in the text. */
  start: number;
  end: number;
  isCharacter: boolean;
  /** What parts it from the unit before: nothing, a change of script, a space or hyphen, or a comma or stop. */
  gap: 'none' | 'script' | 'space' | 'stop';
}

const SILENT = String.raw`\p{M}\p{Default_Ignorable_Code_Point}`;
const UNSPACED_SCRIPTS = [
  String.raw`\p{sc=Han}`,
  String.raw`\p{sc=Katakana}ーｰﾞﾟ`,
  String.raw`\p{sc=Hiragana}ー`,
  String.raw`\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`,
];
const RUN = UNSPACED_SCRIPTS.map((script) => `[${script}][${script}${SILENT}]*`).join('|');
const LETTER = String.raw`(?:(?![${UNSPACED_SCRIPTS.join('')}])[\p{L}\p{N}])`;
const WORDS = [
  // Only for speed: most words need none of the patterns below.
  String.raw`[a-z]+(?=[ ,])`,
  String.raw`\.net(?![a-z])`,
  String.raw`[a-z](?:\+\+|#|\+(?!\p{L}))`,
  String.raw`(?:${LETTER}[${SILENT}]*)+(?:\.js(?![a-z])|\+\+|(?:(?<=\d)\.\d+)+)?`,
  String.raw`&|\p{Extended_Pictographic}`,
];
const PIECE = new RegExp(`(${RUN})|${WORDS.join('|')}`, 'giu');
const STOP = /[\n,;:!?()|、。]|\.\s/;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Unlike normalising, this leaves every character in its place. */
const withPlainSigns = (text: string) =>
  text
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replaceAll('♯', '#');

function addCharacters(units: Unit[], { folded: run, typed, start, end, gap }: Unit): void {
  const keepsPlaces = run.length === typed.length;
  for (const folded of run) {
    if (keepsPlaces) end = start + folded.length;
    units.push({ folded, typed, start, end, isCharacter: true, gap });
    if (keepsPlaces) start = end;
    gap = 'none';
  }
}

export function unitsOf(text: string): Unit[] {
  const plain = withPlainSigns(text);
  const pieces = [...plain.matchAll(PIECE)];
  // In one call, since a Japanese intro has a hundred pieces or more.
  const foldedPieces = fold(pieces.map(([typed]) => typed).join('\n')).split('\n');
  const units: Unit[] = [];
  pieces.forEach(({ 0: typed, 1: run, index: start }, at) => {
    const simple = foldedPieces[at] ?? '';
    const folded = run || /^[a-z\d]+$/.test(simple) ? simple : matchKey(typed);
    if (folded === '') return;
    const between = plain.slice(units.at(-1)?.end, start);
    const gap = units.length === 0 || STOP.test(between) ? 'stop' : between ? 'space' : 'script';
    const unit: Unit = { folded, typed, start, end: start + typed.length, isCharacter: false, gap };
    if (run) addCharacters(units, unit);
    else units.push(unit);
  });
  return units;
}

export const spell = (units: Unit[]) => units.map(({ folded }) => folded).join('');

/** Whether this is a character that directly follows the unit before it. */
export const continues = (unit: Unit) => unit.isCharacter && (unit.gap === 'none' || unit.gap === 'script');
