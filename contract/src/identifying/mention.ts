import type { NamePart } from './name-parts';

/** Some text with what stands on either side of it. */
export interface InContext {
  before: string;
  text: string;
  after: string;
}

/** A place where a text has the letters of a part of the name. */
export interface Mention extends InContext {
  part: NamePart;
  /** The same before folding, with its capitals and its own kind of kana. */
  written: InContext;
}

/** What a whole word means there. Only a `name` warns. A purge, which gets no second chance, also takes a `maybe`. */
export type Reading = 'name' | 'maybe' | 'word';

/** Matches text that ends with one of these words or phrases, and then `tail`. */
export const endingWith = (phrases: string, tail: string) =>
  new RegExp(`(?<![a-zа-я])(?:${phrases.replaceAll("'", "['’]?")})${tail}$`);

const INTRODUCTION = endingWith(
  "(?:sur|nick)?name(?: is|'s| ?:| -)|calls? me|i'm called|i am called|i go by|ask for|(?:mrs?|m[sx]|dr|prof|herr|frau|mme|sra?)\\.?|" +
    "m'appelle|mon (?:pre)?nom est|me llamo|nombre es|heisse|name ist|mi chiamo|me chamo|nome e|ik heet|naam is|jag heter|" +
    'nazywam sie|na imie|nama saya|ten(?: toi)? la|adim|λενε|зовут|имя|фамилия|اسمي|שמי|नाम|' +
    '(?:名前|なまえ|氏名|名字|苗字|姓名?|이름|성함)[は、은是叫:]{0,2}|我[叫姓]|叫我[小老]?|ชื่อ|คุณ',
  `[\\s"“«「'‘]{0,3}`,
);
const AFTER_A_NAME = new RegExp(
  '^(?:-?(?:san|sama|kun|chan)\\b| is my (?:\\w+ )?name| (?:हूँ|हूं|जी))|' +
    '^[ 」]?(?:さん|さま|様(?![々子式])|くん|君|ちゃん|殿|氏(?!名)|宛|先生|先輩|と(?:申|もう)し|と[い言]います|と呼んで|' +
    '女士|小姐|同[学學]|老[师師]|[你您]好|님|씨|선생|드림|올림|이?라고 (?:합|해|불러))',
);

/** "Rubyです" gives a name only where it opens a sentence or follows "I". */
const COPULA = /^ ?(?:です|でございます|だよ|입니다|이에요|예요)/;
const SPEAKER =
  /(?:^|[\n。.!?]|(?:私|わたし|僕|ぼく|俺|自分)[はが、]{0,2}|まして|こんにちは|こんばんは|ます|の|저는|나는|하세요)[、,\s]*$/;

const CLOSING = endingWith(
  'thanks(?: again| a lot)?|thank you|thx|regards|best|wishes|cheers|sincerely|yours|truly|warmly|soon|bye|' +
    'merci|cordialement|gracias|saludos|danke|grusse?|grazie|obrigad[ao]|спасибо|уважением|شكرا|धन्यवाद|ます|谢谢|謝謝|니다',
  '[\\s!,.)‐-―~〜、。،।\\ud800-\\udfff-]{1,8}',
);
/** After a finished sentence, a dash or a line of its own. An item of a list has no such sentence before it. */
const SIGNATURE_LINE =
  /(?:[.!?。।؟)\udc00-\udfff]\s*[\n‐-―~〜-]|(?<!:)\n\n|(?:^|\n)[‐-―~〜]|[ぁ-ゖ] ?-|^[^-]*\n-)[\s‐-―~〜-]*$/;
export const ABBREVIATION = /^[A-Z]{2}$/;
/** At most an initial, punctuation and emoji. */
export const LINE_ENDS = /^(?: \p{L}\.?)?(?:より|拝)?[^\p{L}\d\n]*(?:\n|$)/u;

/** The words around it say that it is a name, however it is spelled. */
export function isMarkedAsName({ before, after }: InContext): boolean {
  const isIntroduced = INTRODUCTION.test(before) && !/^ \d/.test(after);
  return isIntroduced || AFTER_A_NAME.test(after) || (COPULA.test(after) && SPEAKER.test(before));
}

export function signsOff({ before, after, written }: Mention): boolean {
  return (
    !ABBREVIATION.test(written.text) &&
    LINE_ENDS.test(after) &&
    (CLOSING.test(before) || SIGNATURE_LINE.test(before))
  );
}
