import { findEmails, findLinks } from '@job-scouting/contract/identifying/addresses';
import { findPhones } from '@job-scouting/contract/identifying/phones';
import { withoutOverlaps, type Span } from '@job-scouting/contract/identifying/spans';
import { fold } from '@job-scouting/contract/text';

export interface Contact extends Span {
  kind: 'email' | 'link' | 'phone';
  /** The same however the contact is written. */
  key: string;
}

/** What is left of a number without any country code or home prefix. */
export const TELLING_DIGITS = 9;

const KINDS = [
  { kind: 'email', find: findEmails, keyOf: (email: string) => email },
  {
    kind: 'link',
    find: findLinks,
    keyOf: (link: string) => link.replace(/^(?:https?:\/\/)?(?:www\.)?|\/$/g, ''),
  },
  {
    kind: 'phone',
    find: findPhones,
    keyOf: (phone: string) => phone.replace(/[^\d〇一-鿿]/g, '').slice(-TELLING_DIGITS) || phone,
  },
] as const;

export function findContacts(folded: string): Contact[] {
  const found = KINDS.flatMap(({ kind, find, keyOf }) =>
    find(folded).map((span) => ({ ...span, kind, key: keyOf(folded.slice(span.start, span.end)) })),
  );
  return withoutOverlaps(found, folded.length);
}

export function contactKeysIn(text: string): string[] {
  return findContacts(fold(text)).map(({ key }) => key);
}
