import { fold } from '../text';

export interface Span {
  start: number;
  end: number;
}

const DIGIT = /\p{Nd}/u;
/** What turns a digit into its emoji. */
const KEYCAP = /\ufe0f|\u20e3/;

/** Unicode encodes every script's digits in order, from zero. */
function digitValue(point: number): number {
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
  return before % 10;
}

function foldCharacter(character: string): string {
  if (character <= '~') return character.toLowerCase();
  if (DIGIT.test(character)) return String(digitValue(character.codePointAt(0) ?? 0));
  if (KEYCAP.test(character)) return '';
  // Katakana to hiragana: a name is the same in both.
  return fold(character).replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));
}

/** Folding changes lengths, so it keeps the way back to the text that the person wrote. */
export function foldWithPositions(text: string) {
  let folded = '';
  let start = 0;
  const origins: Span[] = [];
  for (const character of text) {
    const origin = { start, end: start + character.length };
    folded += foldCharacter(character);
    while (origins.length < folded.length) origins.push(origin);
    start = origin.end;
  }
  const toOriginal = (span: Span): Span => ({
    start: origins[span.start]?.start ?? 0,
    end: origins[span.end - 1]?.end ?? text.length,
  });
  return { folded, toOriginal };
}

export function spansOf(text: string, pattern: RegExp): Span[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
