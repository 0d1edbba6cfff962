import { spansOf, type Span } from './spans';

const YEAR = '(?:19|20)\\d\\d';
const DAY_OR_MONTH = '(?:0?[1-9]|[12]\\d|3[01])';
const DASH = '[-‐-―−ー~]';
const DATE = `${YEAR}(?:[-./]${DAY_OR_MONTH}){1,2}|(?:${DAY_OR_MONTH}[-./]){1,2}${YEAR}|${YEAR}(?:0[1-9]|1[0-2])[0-3]\\d|${YEAR}`;

/** Runs of digits that are something else from end to end. */
const NOT_A_PHONE = [
  `(?:${DATE})(?:[ ()/]*(?:${DASH} ?)?(?:${DATE}))*(?:[ (]+\\d{1,2})?`,
  `[1-9]\\d{0,2}(?:[ .]\\d{3})*[ .]000(?: ?${DASH} ?[1-9]\\d{0,2}(?:[ .]\\d{3})+)?`,
  `[1-9]\\d*000(?: ?${DASH} ?[1-9]\\d*000)?`,
  `\\d{1,3}(?:\\.\\d{1,3}){3}`,
  `\\d{1,4}\\.\\d+(?: ?[ /(-] ?\\d{1,3}\\.\\d{1,2})*`,
  `97[89](?:-?\\d){10}`,
].map((source) => new RegExp(`^(?:${source})$`));

const DIGIT_RUN = /\(?\+?\d(?:[ ()./‐-―−ー・-]{0,3}\d)*/g;
const PHONE_WORD =
  /(?:\b(?:tel|phone|call|mobile|cell|whatsapp|sms|text me)\b|電話|携帯|电话|手机)[^\d\n]{0,12}$/;
const OTHER_WORD = /(?:[$€£¥]|\b(?:isbn|iso|iec|rfc|jis|cve|patent|version|doi)\b)[ :#-]{0,2}$|\d[,:]$/;
const UNIT = /^(?:[,:]\d| ?(?:[%$€£円人件]|(?:yen|usd|eur|jpy|users|views|rows|downloads)\b))/;
const LONGEST_NUMBER = 15;

/** Numbering plans overlap so much that nearly any digits are valid somewhere, so shape and context decide. */
function looksLikePhone(run: string, before: string, after: string): boolean {
  const digits = run.replace(/\D/g, '');
  if (digits.length < 7) return false;
  if (PHONE_WORD.test(before) && !/^(?:19|20)\d\d[-./]\d\d[-./]\d\d/.test(run)) return true;
  if (OTHER_WORD.test(before) || UNIT.test(after)) return false;
  const bare = run.replace(/^\(?\+?/, '');
  if (digits.length <= 2 * LONGEST_NUMBER && NOT_A_PHONE.some((shape) => shape.test(bare))) return false;
  // A longer run is several numbers side by side, and counts when one starts as a phone number does.
  if (digits.length > LONGEST_NUMBER) return /(?:^|[ /])(?:\(?[+0]\d|\(?\d{3}[-)])/.test(run);
  return digits.length >= 8;
}

export function findPhones(folded: string): Span[] {
  return spansOf(folded, DIGIT_RUN).filter(({ start, end }) =>
    looksLikePhone(
      folded.slice(start, end),
      folded.slice(Math.max(0, start - 24), start),
      folded.slice(end, end + 12),
    ),
  );
}
