import { crc32 } from 'node:zlib';
import { LIMITS } from '@job-scouting/contract/limits';
import type { Condition } from './conditions';
import { TOKEN } from './tokens';

const PAIR_NUMBERS = 36 ** 3;

function pairsOf(skills: string[]): string[] {
  const hashes = skills.map((skill) => crc32(skill));
  const pairs: string[] = [];
  hashes.forEach((first, at) => {
    for (const second of hashes.slice(at + 1)) pairs.push(TOKEN.twoSkills((first + second) % PAIR_NUMBERS));
  });
  return pairs;
}

/** Two common skills are rare together, so a token for each pair spares a search the cards that have only one. */
export const pairTokensOf = (skills: string[]) =>
  skills.length > LIMITS.skills ? [TOKEN.tooManyToPair] : pairsOf(skills);

/** Holds for every card with two skills of the same pile, and for a few others. */
export const twoOfOnePile = (piles: string[][]): Condition => ({
  any: [TOKEN.tooManyToPair, ...piles.flatMap(pairsOf)],
});
