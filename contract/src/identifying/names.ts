import type { InContext, Reading } from './mention';
import { partsOfName, UNSPACED, type NamePart } from './name-parts';
import { readSpaced } from './spaced-names';
import { spansOf, type FoldedText, type Span } from './spans';
import { readUnspaced } from './unspaced-names';

const SEPARATOR = "[\\s,.・·'’_=‐-]";
const GAP = `${SEPARATOR}{0,3}`;
/** Someone who saved Minsu may write Min-su. */
const JOINER = "['’‐-]?";
const CONTEXT_LENGTH = 32;

const SEPARATORS = new RegExp(SEPARATOR, 'g');
const lettersOf = (text: string) => text.replace(SEPARATORS, '');

/** A part holds only letters, digits and spaces, so nothing in it needs escaping. */
function patternOf({ text, isWhole }: NamePart): RegExp {
  // Someone who saved 佐藤美香 may write 佐藤 美香.
  const betweenLetters = UNSPACED.test(text) ? (isWhole ? GAP : '') : text.length > 3 ? JOINER : '';
  const words = text.split(' ').map((word) => Array.from(word).join(betweenLetters));
  return new RegExp(words.join(GAP), 'g');
}

function inContext(text: string, { start, end }: Span): InContext {
  return {
    before: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    text: text.slice(start, end),
    after: text.slice(end, end + CONTEXT_LENGTH),
  };
}

export interface NameSpan extends Span {
  reading: Reading;
}

/** Finds each whole word that spells the name or a part of it, longest first, and says what it means there. */
export function nameFinder(fullName: string): (text: FoldedText) => NameSpan[] {
  const parts = partsOfName(fullName).map((part) => ({
    part,
    spelling: lettersOf(part.text),
    pattern: undefined as RegExp | undefined,
  }));
  return ({ original, folded, toOriginal }) => {
    const letters = lettersOf(folded);
    return parts.flatMap((sought) => {
      const { part, spelling } = sought;
      // A pattern is made on its first use, which costs far more than this check.
      if (!letters.includes(spelling)) return [];
      const read = UNSPACED.test(part.text) ? readUnspaced : readSpaced;
      return spansOf(folded, (sought.pattern ??= patternOf(part))).flatMap((span) => {
        const reading = read({
          ...inContext(folded, span),
          part,
          written: inContext(original, toOriginal(span)),
        });
        return reading ? { ...span, reading } : [];
      });
    });
  };
}
