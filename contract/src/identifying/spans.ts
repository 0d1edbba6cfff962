import { fold } from '../text';

export interface Span {
  start: number;
  end: number;
}

/** Arabic-Indic, Persian, Devanagari, Bengali and Thai digits, which NFKD leaves alone. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function foldCharacter(character: string): string {
  const point = character.charCodeAt(0);
  const zero = ZEROS.find((start) => point >= start && point <= start + 9);
  if (zero !== undefined) return String(point - zero);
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
