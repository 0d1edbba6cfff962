import { descriptorRules } from './descriptors';
import { agreed, likenessIndex } from './likeness';
import { spellingOf } from './spelling';
import type { Listing, Skill } from './vocabulary';
import { ordersOf, wordingOf } from './wording';

const BETWEEN_WORDS = /\s[-–—]\s|[\s/／・()（）]+/;
/** What follows may be a level or another skill. */
const SECOND_SKILL = /[/／(（]|・(?![一-鿿])/;
const MINOR_WORD = /^(?:and|of|the|for|in)$/;
const PLURAL_ABBREVIATION = /^([A-Z]{3,})s$/;
/** No name has more, and the rules try each place to cut. */
const MOST_WORDS = 12;

const initialsOf = (words: string[]) => words.map((word) => (MINOR_WORD.test(word) ? '' : word[0])).join('');

const halvesOf = (words: string[]) =>
  words.slice(1).map((_, at) => [words.slice(0, at + 1).join(''), words.slice(at + 1).join('')]);

/**
 * Returns a look-up for a whole label, such as a tag. Its rules would misread the words in a row of an intro or of
 * the search box, where "jest testing" asks for two things.
 */
export function labelRules(listing: Listing) {
  const { names, listed, lookUp } = listing;
  const wordedLike = likenessIndex(names, ({ words }) => wordingOf(words));
  const lessDescriptors = descriptorRules(listing);

  const withInitials = likenessIndex(
    names,
    ({ words, skill }) => words[1] && `${initialsOf(words)} ${skill.key}`,
  );
  const abbreviates = (short: string, long: string) =>
    /^[a-z]{2,6}$/.test(short) && !listed.has(short) && withInitials(`${short} ${lookUp(long)?.key ?? ''}`);

  /** As in "Machine learning (ML)" or "PT 理学療法士". */
  function namedTwice([first = '', second = '']: string[]): Skill | undefined {
    if (abbreviates(second, first)) return lookUp(first);
    return lookUp(first) === lookUp(second) || abbreviates(first, second) ? lookUp(second) : undefined;
  }

  return (label: string): Skill | undefined => {
    const words = label.replaceAll('&', ' & ').split(BETWEEN_WORDS).filter(Boolean).map(spellingOf);
    if (words.length > MOST_WORDS) return undefined;
    return (
      listed.get(spellingOf(label.trim().replace(PLURAL_ABBREVIATION, '$1'))) ??
      agreed(ordersOf(words).map((order) => wordedLike(wordingOf(order)))) ??
      agreed(halvesOf(words).map(namedTwice)) ??
      (SECOND_SKILL.test(label) ? undefined : lessDescriptors(words))
    );
  };
}
