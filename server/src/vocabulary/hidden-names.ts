import { companyKey, companyTerms, spellingsOf } from '@job-scouting/contract/company-names';
import { stem } from 'porter2';
import { remembered } from './remembered';
import { beginningsOf, respell } from './spelling';
import { LINKING_WORDS } from './tokens';
import { unitsOf, type Unit } from './units';
import type { Vocabulary } from './vocabulary';

/** Where the name may start in an entry that says more: "Works for Larkfield Labs", or "現職：元キツネ商事". */
const BEFORE_A_NAME = /\b(?:at|for|with|ex)\b|[@:：,，、/|(（]|(?<!\p{L})元/iu;

/** Each word, or run of one script. */
function wordsOf(text: string): string[] {
  const words: string[] = [];
  for (const { folded, gap } of unitsOf(text))
    words.push(gap === 'none' ? `${words.pop()}${folded}` : folded);
  return words;
}

/** Beyond these, a word is cut by itself only. They bound what 50 long entries cost a save. */
const [MOST_WORDS, MOST_JOINED] = [16, 5];

const keyOfWord = remembered(companyKey);

function runsFromStart(words: string[]): string[] {
  let run = '';
  return words.map((word) => (run += word));
}

/**
 * What could stand for the company in an entry under "Hide me from": its first words, unless they are a field
 * of work, as in "Design Partners", and each other word that is not in the name of one, as "software" is.
 */
function namesIn({ listed, subjectWords }: Vocabulary, entry: string): string[] {
  const isNoSubject = (spelling: string) => listed.get(respell(spelling))?.isTool !== false;
  const firstWords = [...new Set([entry, ...entry.split(BEFORE_A_NAME)])]
    .flatMap((part) => runsFromStart(wordsOf(companyTerms(part).join(' ')).slice(0, MOST_WORDS)))
    .filter(isNoSubject);
  const words = wordsOf(entry);
  const otherWords = words
    .map(keyOfWord)
    .filter((word) => !subjectWords.has(respell(word)) && !/^\d+$/.test(word));
  // As in a web address: "larkfieldlabs".
  const joinedWords = words
    .slice(0, MOST_WORDS)
    .flatMap((_, at) => runsFromStart(words.slice(at, at + MOST_JOINED)).slice(1))
    .filter(isNoSubject);
  const telling = [...firstWords, ...otherWords, ...joinedWords].filter(
    (spelling) => spelling.length > 1 && !LINKING_WORDS.has(spelling),
  );
  return [...telling, companyKey(entry)];
}

/** With "ü" also as "ue", and the other way round. */
export function spellingsOfCompany(vocabulary: Vocabulary, entry: string): string[] {
  const written = new Set([...spellingsOf(entry), entry.replace(/(?<=[aou])e(?=[a-z])/gi, '')]);
  return [...new Set([...written].flatMap((text) => namesIn(vocabulary, text)))];
}

/** Returns a function that takes these spellings out of a text, and leaves a stop in the place of each. */
export function cutterOf(spellings: string[]) {
  const stems = new Set(spellings.map(stem));
  const beginnings = beginningsOf(spellings);

  /** Where the longest name ends that starts at this unit. Spacing, "and" and a word ending make no difference. */
  function endOfName(units: Unit[], from: number): number {
    let [spelled, end] = ['', 0];
    for (let at = from; at < units.length && (at === from || beginnings.has(spelled)); at++) {
      const folded = units[at]?.folded ?? '';
      if (spelled && folded === 'and') continue;
      spelled += folded;
      if (stems.has(stem(spelled))) end = at + 1;
    }
    return end;
  }

  return (units: Unit[]): Unit[] => {
    if (spellings.length === 0) return units;
    let cutUntil = -1;
    return units.flatMap((unit, at): Unit[] => {
      const followsCut = cutUntil === at;
      cutUntil = Math.max(cutUntil, endOfName(units, at));
      return at < cutUntil ? [] : [followsCut ? { ...unit, gap: 'stop' } : unit];
    });
  };
}
