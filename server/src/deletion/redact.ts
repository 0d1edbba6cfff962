import { findIdentifyingText, type Finding } from '@job-scouting/contract/identifying-text';
import type { Identity } from '@job-scouting/contract/profiles';
import { fold, matchKey } from '@job-scouting/contract/text';

const REDACTED = '[deleted]';

/** A phone number is known by its last digits, whatever prefix it was written with. */
function keyOf({ kind, text }: Pick<Finding, 'kind' | 'text'>): string {
  return kind === 'phone' ? fold(text).replace(/\D/g, '').slice(-7) : matchKey(text);
}

/** The scan passes over a lone name in lower case, and a purge must not. Every position stays as it was. */
function capitals(text: string): string {
  return text.replace(/\p{Ll}/gu, (letter) =>
    letter.toUpperCase().length === letter.length ? letter.toUpperCase() : letter,
  );
}

/** Takes the person's name, contacts and code out of what others wrote, and leaves the writer's own. */
export function redactorFor(
  { fullName, email, phone, publicCode }: Identity & { publicCode: string },
  ownTexts: string[],
) {
  const theirs = new Set([
    keyOf({ kind: 'email', text: email }),
    keyOf({ kind: 'phone', text: phone ?? '' }),
    ...ownTexts.flatMap((text) => findIdentifyingText(text, fullName)).map(keyOf),
  ]);
  const nameParts = fullName
    .split(/\s+/)
    .map(matchKey)
    .filter((part) => part.length >= 3);
  const isTheirs = (finding: Finding) =>
    finding.kind === 'name' ||
    theirs.has(keyOf(finding)) ||
    nameParts.some((part) => keyOf(finding).includes(part));

  return (text: string): string => {
    const plain = [email, phone, publicCode].reduce<string>(
      (rest, contact) => (contact ? rest.replaceAll(contact, REDACTED) : rest),
      text,
    );
    return findIdentifyingText(capitals(plain), fullName)
      .filter(isTheirs)
      .reduceRight((rest, { start, end }) => rest.slice(0, start) + REDACTED + rest.slice(end), plain);
  };
}
