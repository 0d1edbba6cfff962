import { foldWithPositions, spansOf, type Span } from './spans';

/** Scripts written without spaces (or, in Korean, with endings attached), where a name has no word edge. */
const UNSPACED = /[\u0e00-\u0eff\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const SEPARATORS = /[\s,.・·'’_=-]+/;
const GAP = "[\\s,.・·'’_=-]{0,3}";
const WORD_LETTER = /[a-z\u00c0-\u06ff\u0900-\u0dff]/;
/** Name parts that are everyday words too: alone, they name nobody. */
const COMMON_WORDS = new Set(
  'may june april august will can the van von der del mac los ruby julia ada swift spring young long new art'.split(
    ' ',
  ),
);

const escape = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

function pattern(parts: string[]): RegExp {
  // Someone who saved 佐藤美香 may write 佐藤 美香.
  const pieces = parts.flatMap((part) => (UNSPACED.test(part) ? Array.from(part) : [part]));
  return new RegExp(pieces.map(escape).join(GAP), 'g');
}

/** The whole name in either order, and then any one part of it that is written as a name. */
export function findName(folded: string, fullName: string, asWritten: (span: Span) => string): Span[] {
  const parts = foldWithPositions(fullName).folded.split(SEPARATORS).filter(Boolean);
  const [first, last] = [parts[0], parts.at(-1)];
  if (!first || !last || parts.join('').length < 2) return [];

  const standsAlone = ({ start, end }: Span) =>
    UNSPACED.test(folded.slice(start, end)) ||
    !WORD_LETTER.test(folded.charAt(start - 1) + folded.charAt(end));
  const find = (words: string[]) => spansOf(folded, pattern(words)).filter(standsAlone);

  const orders =
    parts.length > 1 ? [parts, [last, ...parts.slice(0, -1)], [first, last], [last, first]] : [parts];
  const singleParts = [...new Set(parts)]
    .filter((part) => part.length >= (UNSPACED.test(part) ? 2 : 3) && !COMMON_WORDS.has(part))
    .flatMap((part) => find([part]))
    .filter((span) => !/^\p{Ll}/u.test(asWritten(span)));
  return [...orders.flatMap(find), ...singleParts];
}
