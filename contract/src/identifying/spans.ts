import { fold } from '../text';

export interface Span {
  start: number;
  end: number;
}

export interface FoldedText {
  original: string;
  folded: string;
  /** Folding changes lengths, so this is the way back to the text that the person wrote. */
  toOriginal: (span: Span) => Span;
}

/** What folds together with the character before it: marks, narrow kana voicing and the rest of a Hangul syllable. */
const ATTACHED = String.raw`[\p{M}\uff9e\uff9f\u1160-\u11ff]`;
/** Most text keeps its length when folded, so it is taken in runs, and only the rest letter by letter. */
const PIECE = new RegExp(`([\\0-~、。ぁ-ゖァ-ヶー一-鿿가-힣！-～]+)(?!${ATTACHED})|[^]${ATTACHED}*`, 'gu');

const SEAM = '\0';

/** For each folded letter, where it came from. */
function originsOf(pieces: RegExpExecArray[], plains: string[]): Span[] {
  return pieces.flatMap(({ 0: piece, 1: run, index: start }, place) =>
    Array.from({ length: plains[place]?.length ?? 0 }, (_, offset) =>
      run ? { start: start + offset, end: start + offset + 1 } : { start, end: start + piece.length },
    ),
  );
}

export function foldWithPositions(original: string): FoldedText {
  const text = original.replaceAll(SEAM, ' ');
  // One call for all the pieces costs a fraction of one for each.
  const plains = fold(text.match(PIECE)?.join(SEAM) ?? '').split(SEAM);
  let origins: Span[] | undefined;
  function toOriginal({ start, end }: Span): Span {
    origins ??= originsOf(Array.from(text.matchAll(PIECE)), plains);
    return { start: origins[start]?.start ?? 0, end: origins[end - 1]?.end ?? original.length };
  }
  return { original, folded: plains.join(''), toOriginal };
}

export function spansOf(text: string, pattern: RegExp): Span[] {
  // Few texts match, and `matchAll` copies the pattern first.
  if (text.search(pattern) < 0) return [];
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** In reading order. Of two that overlap, the one given first stays. */
export function withoutOverlaps<Found extends Span>(spans: Found[], textLength: number): Found[] {
  const taken = new Uint8Array(textLength);
  const kept: Found[] = [];
  for (const span of spans) {
    if (taken.subarray(span.start, span.end).includes(1)) continue;
    taken.fill(1, span.start, span.end);
    kept.push(span);
  }
  return kept.sort((a, b) => a.start - b.start);
}
