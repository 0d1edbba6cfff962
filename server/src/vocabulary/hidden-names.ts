import { companyKey, companyTerms, spellingsOf } from '@job-scouting/contract/company-names';
import { matchKey } from '@job-scouting/contract/text';
import { hasJapanese } from './japanese';
import { remembered } from './remembered';
import { respell } from './spelling';
import { LINKING_WORDS } from './tokens';
import { unitsOf } from './units';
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

/** Beyond these, a word is cut by itself only. */
const [MOST_FIRST_WORDS, MOST_JOINED] = [16, 5];

const keyOfWord = remembered(companyKey);

function firstWordsOf(entry: string): string[] {
  return [...new Set([entry, ...entry.split(BEFORE_A_NAME)])].flatMap((part) => {
    let run = '';
    return wordsOf(companyTerms(part).join(' '))
      .slice(0, MOST_FIRST_WORDS)
      .map((word) => (run += word));
  });
}

/** As in a web address: "larkfieldlabs". Only what the card's letters could hold, which bounds the cost of long entries. */
function joinedWordsOf(words: string[], letters: string): string[] {
  const runs: string[] = [];
  words.forEach((run, at) => {
    for (const word of words.slice(at + 1, at + MOST_JOINED)) {
      if (!letters.includes(run + word.charAt(0))) break;
      runs.push((run += word));
    }
  });
  return runs;
}

/** With "ü" also as "ue", and the other way round. */
const waysToWrite = (entry: string) => [...spellingsOf(entry), entry.replace(/(?<=[aou])e(?=[a-z])/gi, '')];

const isTelling = (spelling: string) => spelling.length > 1 && !LINKING_WORDS.has(spelling);

/** Many a company is named like its product, and a search for "Oracle" also finds オラクル. */
function inOtherScript(listed: Vocabulary['listed'], spelling: string): string[] {
  const skill = listed.get(respell(spelling));
  const names = skill?.isTool ? skill.names.map(matchKey) : [];
  return names.filter((name) => hasJapanese(name) !== hasJapanese(spelling));
}

/**
 * What could stand for the companies under "Hide me from" on a card with these letters: an entry's first words, its
 * words run together, and each word alone. A field of work, or a word of one such as "software", is `doubtful`.
 */
export function namesToCut({ listed, subjectWords }: Vocabulary, hiddenNames: string[], letters: string) {
  const entries = [...new Set(hiddenNames.flatMap(waysToWrite))];
  const wordsOfEach = entries.map(wordsOf);
  const runs = [
    ...entries.flatMap(firstWordsOf),
    ...wordsOfEach.flatMap((own) => joinedWordsOf(own, letters)),
  ];
  const words = wordsOfEach.flat().map(keyOfWord);
  const names = { sure: entries.map(companyKey), doubtful: [] as string[] };
  const add = (spelling: string, isField: boolean) =>
    isTelling(spelling) && names[isField ? 'doubtful' : 'sure'].push(spelling);
  for (const run of new Set(runs)) add(run, listed.get(respell(run))?.isTool === false);
  for (const word of new Set(words)) if (!/^\d+$/.test(word)) add(word, subjectWords.has(respell(word)));
  for (const name of new Set([...runs, ...words])) names.sure.push(...inOtherScript(listed, name));
  return names;
}
