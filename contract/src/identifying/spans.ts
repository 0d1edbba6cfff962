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

export function foldWithPositions(original: string): FoldedText {
  const pieces = Array.from(original.replaceAll(SEAM, ' ').matchAll(PIECE));
  // One call for all the pieces costs a fraction of one for each.
  const plains = fold(pieces.map(([piece]) => piece).join(SEAM)).split(SEAM);
  const folded = plains.join('');
  const [starts, ends] = [new Uint32Array(folded.length), new Uint32Array(folded.length)];
  let at = 0;
  pieces.forEach(({ 0: piece, 1: run, index: start }, place) => {
    const { length } = plains[place] ?? '';
    for (let offset = 0; offset < length; offset++, at++) {
      starts[at] = run ? start + offset : start;
      ends[at] = run ? start + offset + 1 : start + piece.length;
    }
  });
  const toOriginal = ({ start, end }: Span) => ({
    start: starts[start] ?? 0,
    end: ends[end - 1] ?? original.length,
  });
  return { original, folded, toOriginal };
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
