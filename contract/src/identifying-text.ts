import { findEmails, findLinks } from './identifying/addresses';
import { findName } from './identifying/names';
import { findPhones } from './identifying/phones';
import { foldWithPositions, type Span } from './identifying/spans';

export type FindingKind = 'email' | 'link' | 'phone' | 'name';

/** `start` and `end` index the text as it was given. */
export interface Finding extends Span {
  kind: FindingKind;
  text: string;
}

export interface ProfileFinding extends Finding {
  field: 'intro' | 'skills' | 'schoolOrEmployer';
}

/** The parts of `text` that could tell a reader who `fullName` is, or how to reach them. */
export function findIdentifyingText(text: string, fullName: string): Finding[] {
  const { folded, toOriginal } = foldWithPositions(text);
  // In this order, so an address that holds a name or digits counts once, as an address.
  const spansByKind: [FindingKind, Span[]][] = [
    ['email', findEmails(folded)],
    ['link', findLinks(folded)],
    ['phone', findPhones(folded)],
    ['name', findName(folded, fullName, (span) => text.slice(toOriginal(span).start, toOriginal(span).end))],
  ];
  const findings: Finding[] = [];
  const taken = new Uint8Array(text.length);
  for (const [kind, spans] of spansByKind) {
    for (const { start, end } of spans.map(toOriginal)) {
      if (taken.subarray(start, end).includes(1)) continue;
      taken.fill(1, start, end);
      findings.push({ kind, start, end, text: text.slice(start, end) });
    }
  }
  return findings.sort((a, b) => a.start - b.start);
}

export function findInProfile(profile: {
  fullName: string;
  intro: string;
  skills: readonly string[];
  schoolOrEmployer: string;
}): ProfileFinding[] {
  const scan = (field: ProfileFinding['field'], text: string) =>
    findIdentifyingText(text, profile.fullName).map((finding) => ({ ...finding, field }));
  return [
    ...scan('schoolOrEmployer', profile.schoolOrEmployer),
    ...profile.skills.flatMap((skill) => scan('skills', skill)),
    ...scan('intro', profile.intro),
  ];
}
