import { unescape } from 'node:querystring';
import { nationalDigits } from '@job-scouting/contract/contacts';
import { nameFinder } from '@job-scouting/contract/identifying/names';
import { ownPhoneFinder } from '@job-scouting/contract/identifying/phones';
import {
  foldWithPositions,
  spansOf,
  withoutOverlaps,
  type FoldedText,
} from '@job-scouting/contract/identifying/spans';
import type { Identity } from '@job-scouting/contract/profiles';
import { fold } from '@job-scouting/contract/text';
import { findContacts, TELLING_DIGITS, type Contact } from './contacts';

const REDACTED = '[deleted]';

export interface Person {
  /** The present one, and those that companies were given before. */
  identities: Identity[];
  publicCode: string;
  /** The keys of the other addresses, links and numbers that they gave as theirs. */
  contacts: ReadonlySet<string>;
}

export type Redact = (text: string) => string;

const distinct = (values: (string | null)[]) => [...new Set(values)].flatMap((value) => value || []);

function exactEmail(email: string): RegExp {
  const literal = fold(email).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`(?<![a-z0-9][._+-]?)${literal}(?![a-z0-9])`, 'g');
}

function exactCode(publicCode: string): RegExp {
  return new RegExp(`(?<![a-z0-9])${Array.from(fold(publicCode)).join('[ -]?')}(?![a-z0-9])`, 'g');
}

/** Takes the person's name, contacts and code out of what others wrote, and leaves the writer's own. */
export function redactorFor({ identities, publicCode, contacts }: Person): Redact {
  const phones = distinct(identities.map(({ phone }) => phone));
  const [numbers, phoneFinders] = [phones.map(nationalDigits), phones.map(ownPhoneFinder)];
  const nameFinders = distinct(identities.map(({ fullName }) => fullName)).map(nameFinder);
  const patterns = [...distinct(identities.map(({ email }) => email)).map(exactEmail), exactCode(publicCode)];

  const findNames = (text: FoldedText) => nameFinders.flatMap((find) => find(text));
  const findExact = (folded: string) => [
    ...patterns.flatMap((pattern) => spansOf(folded, pattern)),
    ...phoneFinders.flatMap((find) => find(folded)),
  ];

  function isTheirs({ kind, key }: Contact): boolean {
    if (contacts.has(key)) return true;
    // Their number without its area code.
    if (kind === 'phone')
      return key.length < TELLING_DIGITS && numbers.some((digits) => digits?.endsWith(key));
    const address = foldWithPositions(unescape(key));
    // Two letters of a link are more often a language or an ending, such as .ai, than a name.
    const shortest = kind === 'link' ? 3 : 2;
    const holdsName = findNames(address).some(
      ({ start, end, reading }) => reading === 'name' || end - start >= shortest,
    );
    return holdsName || (kind === 'link' && findExact(address.folded).length > 0);
  }

  return (text) => {
    const scanned = foldWithPositions(text);
    const theirs = [
      ...findContacts(scanned.folded).filter(isTheirs),
      ...findExact(scanned.folded),
      ...findNames(scanned).filter(({ reading }) => reading !== 'word'),
    ].sort((a, b) => b.end - b.start - (a.end - a.start));
    const spans = withoutOverlaps(theirs.map(scanned.toOriginal), text.length);
    return [0, ...spans.map(({ end }) => end)]
      .map((from, index) => text.slice(from, spans[index]?.start))
      .join(REDACTED);
  };
}
