import {
  ABBREVIATION,
  endingWith,
  isMarkedAsName,
  LINE_ENDS,
  signsOff,
  type Mention,
  type Reading,
} from './mention';
import { UNSPACED } from './name-parts';
import { ADJECTIVES, CAPITALISED_WORDS, EVERYDAY_WORDS } from './name-words';

/** Arabic and Hebrew join "and", "to" and "with" to the next word. */
const JOINED_PREFIX = /(?:^|\s)[\u0648\u0644\u0628\u05d5\u05dc]$/;
const I_AM = endingWith(
  "i'm|i am|this is|it's|known? (?:me )?as|(?:hello|greetings) from|je suis|c'est|soy|ich bin|hier ist|sono|sou|ik ben|я|это|انا|मैं",
  ' ',
);
const GREETING = endingWith(
  'dear|hi|hello|hey|morning|afternoon|welcome|congratulations|thanks|thank you|hola|hallo|bonjour|ciao',
  ',? ',
);
const CLAUSE_ENDS = /^ ?(?:[^\p{L}\d\s'’/&+-]|- |\n|$)/u;
const GOES_ON_ABOUT_SELF =
  /^ (?:and|but|so|who|from|here|speaking|an?|the|i|nice|by|btw|currently|looking|et|y|und|e)\b/;
const PLAINLY_ABOUT_SELF = /^ (?:and i|from|btw|by the way)\b/;
const SPEAKING = /^ (?:here|speaking)\b/;
const OPENS_CLAUSE = /(?:^|[\n.!?,]|\b(?:hi|hello|hey))\s*$/;
const OPENS_SENTENCE = /(?:^|[\n.!?:•-])\s*$/;
/** As in "Will you", "May I" and "Hope to". */
const FOLLOWS_A_VERB =
  /^ (?:i|we|you|your|it|they|the|this|that|there|to|be|do|all|an?|our|not|send|call|get|let)\b/;
const SENTENCE_BREAK = /[a-z]{2}\.\s/;
const MONTH = /^(?:march|april|may|june|august)$/;
const BEFORE_A_MONTH =
  /(?:\d(?:st|nd|rd|th)?|\b(?:in|of|by|from|until|since|early|mid|late|next|last|this))[ -]$/;

const SET_APART = /(?:^|[.!?] |(?:^|\s)[‐-―~-]+ ?)$/;
const INITIAL = /^ [A-Z]\.(?!\w)/;

/** Less sure than `signsOff`, since an item of a list stands so too. */
const standsApart = ({ before, after }: Mention) => SET_APART.test(before) && LINE_ENDS.test(after);

const continuesWord = (letter = '') => /[\p{L}\p{M}]/u.test(letter) && !UNSPACED.test(letter);

function isWholeWord({ before, text, after }: Mention): boolean {
  const starts = !continuesWord(before.at(-1)) || (text.length > 3 && JOINED_PREFIX.test(before));
  return starts && !continuesWord(after[0]) && !/^['’]t\b/.test(after);
}

/** For a name that is hardly ever anything else. In lower case it still might be, as a baker or a marsh is. */
function readDistinctive(mention: Mention): Reading {
  const { before, written } = mention;
  return !/^\p{Ll}/u.test(written.text) || I_AM.test(before) || standsApart(mention) ? 'name' : 'maybe';
}

/** For a name that is also a word, or is short enough to be an abbreviation. */
function readAmbiguous(mention: Mention): Reading {
  const { before, text, after, written } = mention;
  const endsClause = CLAUSE_ENDS.test(after);
  if (!/^\p{Lu}\P{Lu}/u.test(written.text)) {
    const isIntroduced = I_AM.test(before) && (endsClause || PLAINLY_ABOUT_SELF.test(after));
    if (isIntroduced && !ADJECTIVES.has(text) && !ABBREVIATION.test(written.text)) return 'name';
    return endsClause && GREETING.test(before) ? 'maybe' : 'word';
  }
  if (MONTH.test(text) && (BEFORE_A_MONTH.test(before) || /^ \d/.test(after))) return 'word';
  if (I_AM.test(before) && (endsClause || GOES_ON_ABOUT_SELF.test(after))) return 'name';
  if (INITIAL.test(written.after)) return 'name';
  if (CAPITALISED_WORDS.has(text) && !MONTH.test(text)) return 'maybe';
  if (OPENS_SENTENCE.test(before) && FOLLOWS_A_VERB.test(after)) return 'word';
  const hasLoneCapital = /(?:^|\s)\p{Ll}+ $/u.test(written.before) && !/^ \p{Lu}/u.test(written.after);
  const isSignature = before !== '' && standsApart(mention);
  return (hasLoneCapital || isSignature) && !MONTH.test(text) ? 'name' : 'maybe';
}

/** Null when the letters are only part of a longer word. */
export function readSpaced(mention: Mention): Reading | null {
  const { before, text, after, part } = mention;
  if (!isWholeWord(mention) || SENTENCE_BREAK.test(text)) return null;
  // Run together, a short name such as Li Ke spells a word.
  if (part.isWhole && !/^[a-z]{1,5}$/.test(mention.written.text)) return 'name';
  if (isMarkedAsName(mention) || signsOff(mention)) return 'name';
  if (OPENS_CLAUSE.test(before) && SPEAKING.test(after)) return 'name';
  const isWord = [ADJECTIVES, EVERYDAY_WORDS, CAPITALISED_WORDS].some((words) => words.has(text));
  return isWord || part.isWhole || text.length < 3 ? readAmbiguous(mention) : readDistinctive(mention);
}
