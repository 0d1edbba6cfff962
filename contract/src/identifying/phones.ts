import { nationalDigits } from '../contacts';
import { spansOf, type Span } from './spans';

const YEAR = '(?:19|20)\\d\\d';
const DAY_OR_MONTH = '(?:0?[1-9]|[12]\\d|3[01])';
const DASH = '[-‐-―−ー─~〜]';
const DATE = `${YEAR}(?:[-./]${DAY_OR_MONTH}){1,2}|(?:${DAY_OR_MONTH}[-./]){1,2}${YEAR}|${YEAR}(?:0[1-9]|1[0-2])[0-3]\\d|${YEAR}`;
const HOUR = '(?:[01]?\\d|2[0-4])';

const whole = (...shapes: string[]) => new RegExp(`^\\(?(?:${shapes.join('|')})$`);

/** Times, grouped amounts and years, which are blanked so that they join no number beside them. */
const NEIGHBOURS = new RegExp(
  [
    `(?<!\\d)${HOUR}(?::[0-5]\\d){1,2}(?!\\d)`,
    `(?<![\\d-])[1-9]\\d{0,2}(?:,\\d{2,3}){1,6}(?![\\d-])`,
    `(?<![\\d./-])${YEAR} ?(?:${DASH}|/) ?${YEAR}(?![\\d./-]?\\d)`,
    `\\(${YEAR}\\)(?! ?\\d)`,
  ].join('|'),
  'g',
);

const DATES = whole(
  `(?:${DATE})(?:[ ()/]*(?:${DASH} ?)?(?:${DATE}))*(?:[ (]+\\d{1,2})?`,
  `[01]\\d/\\d\\d ?${DASH} ?[01]\\d/\\d\\d`,
  `${HOUR}[03]0 ?${DASH} ?${HOUR}[03]0`,
);

const OTHER_FIGURES = whole(
  `[1-9]\\d{0,2}(?:[ .]\\d{3})*[ .]000(?: ?${DASH} ?[1-9]\\d{0,2}(?:[ .]\\d{3})+)?`,
  `[1-9]\\d{0,5}000|[1-9]\\d*00000|[1-9]\\d*00 ?${DASH} ?[1-9]\\d*00`,
  `\\d{1,3}(?:\\.\\d{1,3}){3}`,
  `(?!\\d{3}\\.\\d{7}$)\\d{1,4}\\.\\d+(?: ?[ /(-] ?\\d{1,3}\\.\\d{1,2})*`,
  `97[89](?:-?\\d){10}`,
  // Scores and lists, such as 905/990. A phone number with a slash starts with 0 or +.
  `[1-9][\\d (-]{0,12}/.*`,
);

const DIGIT_RUN = /\(?\+?\d(?:[ ()./‐-―−ー─・-]{0,3}\d)*/g;
/** A national number with anything at all between its groups, as people write it to get past a filter. */
const DISGUISED = /(?<!\d)0\d{1,3}([^\d /.-]{1,3})\d{3,4}\1\d{4}(?!\d)/g;
const SPELLED_OUT =
  /\b(?:(?:zero|oh|one|two|three|four|five|six|seven|eight|nine)\b[ ,-]{0,2}){7,}(?<=[a-z])/g;
const KANJI_DIGITS = '〇一二三四五六七八九';

const NORTH_AMERICAN = /(?<!\d)[2-9]\d\d(?:[-. ]| ?\/ ?|\) ?)[2-9]\d\d(?:[-. ]|\/(?!\d\d00))\d{4}(?!\d)/;
/** Less whatever ends like a round figure or a year. */
const SEVEN_DIGITS = /^[2-9]\d\d[ -](?!19|20)\d{4}(?<![05]0)$/;
const PHONE_LABEL = /\b(?:tel|(?:tele)?phone)[ .:]{1,3}$/;
const PHONE_WORD =
  /(?:\b(?:tel|(?:tele)?phone|telefono?|call|mobile|cell|whatsapp|sms|(?:text|reach|ring|contact) me)\b|電話|携帯|电话|手机|전화|тел)[^\d\n]{0,12}$/;
const OTHER_WORD =
  /(?:[$€£¥₹〒]|\b(?:isbn|iso|iec|ieee|nist|rfc|jis|cve|patent|version|v|build|doi|zip|scores?|grades?|usd|eur|jpy))[ :#-]{0,2}$/;
const UNIT =
  /^ ?(?:[%$€£円人件万億]|(?:yen|usd|eur|jpy|users|views|rows|downloads|followers|customers|people)\b)/;
const LONGEST_NUMBER = 15;

/** Numbering plans overlap so much that nearly any digits are valid somewhere, so shape and context decide. */
function looksLikePhone(run: string, before: string, after: string): boolean {
  const digits = run.replace(/\D/g, '').length;
  if (digits < 7) return digits === 6 && PHONE_LABEL.test(before);
  if (digits <= 2 * LONGEST_NUMBER && DATES.test(run)) return false;
  if (OTHER_WORD.test(before)) return false;
  if (NORTH_AMERICAN.test(run) || (/^\(?0/.test(run) && digits >= 9)) return true;
  if (UNIT.test(after)) return false;
  if (PHONE_WORD.test(before)) return true;
  if (/^\(?\+/.test(run)) return !run.endsWith('000') || digits > 7;
  if (digits === 7) return SEVEN_DIGITS.test(run);
  // A longer run is several numbers side by side, and counts when one starts as a phone number does.
  if (digits > LONGEST_NUMBER) return /[ /]\(?0\d{1,4}[- )]|\d{8}/.test(run);
  return !OTHER_FIGURES.test(run);
}

/** Keeps the length, and so every position. */
function withoutKanjiDigits(folded: string): string {
  return folded.replace(/[零〇一二三四五六七八九]{2,}/g, (run) =>
    Array.from(run, (kanji) => Math.max(0, KANJI_DIGITS.indexOf(kanji))).join(''),
  );
}

const ANY_GROUPING = `(?:[\\s()*,./_'’|·・、。の]|${DASH}){0,3}`;
const DIALLING_PREFIX = `\\(?(?:(?:\\+|00)\\d{1,3}${ANY_GROUPING}|\\d{1,3})?(?:0${ANY_GROUPING})?`;

/** Finds one known number however it is grouped, also where it looks like years or an amount. */
export function ownPhoneFinder(phone: string): (folded: string) => Span[] {
  const digits = nationalDigits(phone);
  if (!digits) return () => [];
  return (folded) => {
    const text = withoutKanjiDigits(folded);
    // Making the pattern costs far more than this check.
    if (!text.replace(/\D+/g, '').includes(digits)) return [];
    const grouped = Array.from(digits).join(ANY_GROUPING);
    return spansOf(text, new RegExp(`(?<!\\d)${DIALLING_PREFIX}${grouped}(?!\\d)`, 'g'));
  };
}

export function findPhones(folded: string): Span[] {
  const text = withoutKanjiDigits(folded).replace(NEIGHBOURS, (figure) => '#'.repeat(figure.length));
  const runs = spansOf(text, DIGIT_RUN).filter(({ start, end }) =>
    looksLikePhone(
      text.slice(start, end),
      text.slice(Math.max(0, start - 24), start),
      text.slice(end, end + 12),
    ),
  );
  return [...spansOf(text, DISGUISED), ...runs, ...spansOf(text, SPELLED_OUT)];
}
