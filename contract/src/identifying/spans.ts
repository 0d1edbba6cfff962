import { fold } from '../text';

export interface Span {
  start: number;
  end: number;
}

/** Folding changes lengths, so it keeps the way back to the text that the person wrote. */
export function foldWithPositions(text: string) {
  let folded = '';
  let start = 0;
  const origins: Span[] = [];
  for (const character of text) {
    const origin = { start, end: start + character.length };
    folded += fold(character).normalize('NFD');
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
