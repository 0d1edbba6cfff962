import type { Condition } from '../vocabulary/conditions';
import { twoOfOnePile } from '../vocabulary/skill-pairs';
import type { Plan } from './plan';

const DEALS = [0, 1, 2, 3];

/** Each deal puts other items together. */
function dealInto<Item>(piles: number, items: Item[], deal: number): Item[][] {
  const pileOf = (at: number) => (at + deal * Math.floor(at / piles)) % piles;
  return Array.from({ length: piles }, (_, pile) => items.filter((_, at) => pileOf(at) === pile));
}

/** With fewer piles than it has of the skills, a card has two from one pile. */
const mayHaveSkills = (count: number, skills: string[], deal: number): Condition[] =>
  count < 2 ? [] : [twoOfOnePile(dealInto(count - 1, skills, deal))];

/** With more piles than it lacks of the words, a card has one pile whole. */
const mayHaveWords = (count: number, words: Condition[], deal: number): Condition[] =>
  count < 1 ? [] : [{ any: dealInto(words.length - count + 1, words, deal).map((all) => ({ all })) }];

/**
 * Conditions that hold for every match with `count` of these merits, and for few others. The exact condition
 * names each merit many times, and the index would read all who have it as often.
 */
export function shortlistOf(count: number, { skills, words }: Plan['merits']): Condition[] {
  // Every match has one of the skills.
  if (count <= Math.min(1, skills.length)) return [];
  const wordCounts = Array.from(
    { length: Math.min(count, words.length) + 1 },
    (_, inWords) => inWords,
  ).filter((inWords) => count - inWords <= skills.length);
  return DEALS.map((deal) => ({
    any: wordCounts.map((inWords) => ({
      all: [...mayHaveSkills(count - inWords, skills, deal), ...mayHaveWords(inWords, words, deal)],
    })),
  }));
}
