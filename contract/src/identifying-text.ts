import { findEmails, findLinks } from './identifying/addresses';
import { nameFinder } from './identifying/names';
import { findPhones, ownPhoneFinder } from './identifying/phones';
import { foldWithPositions, withoutOverlaps, type Span } from './identifying/spans';

export type FindingKind = 'email' | 'link' | 'phone' | 'name';

/** `start` and `end` index the text as it was given. */
export interface Finding extends Span {
  kind: FindingKind;
  text: string;
}

export interface ProfileFinding extends Finding {
  field: 'intro' | 'skills' | 'schoolOrEmployer';
}

/** What only the writer's own profile can tell: any e-mail address or link is found without it. */
export interface OwnDetails {
  fullName: string;
  phone?: string | null;
}

function scannerFor({ fullName, phone }: OwnDetails) {
  const [findName, findOwnPhone] = [nameFinder(fullName), ownPhoneFinder(phone ?? '')];
  return (text: string): Finding[] => {
    const scanned = foldWithPositions(text);
    const { folded, toOriginal } = scanned;
    // In this order, so an address that holds a name or digits counts once, as an address.
    const spansByKind: [FindingKind, Span[]][] = [
      ['email', findEmails(folded)],
      ['link', findLinks(folded)],
      ['phone', [...findPhones(folded), ...findOwnPhone(folded)]],
      ['name', findName(scanned).filter(({ reading }) => reading === 'name')],
    ];
    const found = spansByKind.flatMap(([kind, spans]) =>
      spans.map((span) => ({ kind, ...toOriginal(span) })),
    );
    return withoutOverlaps(found, text.length).map((span) => ({
      ...span,
      text: text.slice(span.start, span.end),
    }));
  };
}

/** The parts of `text` that could tell a reader who wrote it, or how to reach them. */
export function findIdentifyingText(text: string, own: OwnDetails): Finding[] {
  return scannerFor(own)(text);
}

export function findInProfile(
  profile: OwnDetails & { intro: string; skills: readonly string[]; schoolOrEmployer: string },
): ProfileFinding[] {
  const find = scannerFor(profile);
  const scan = (field: ProfileFinding['field'], text: string) =>
    find(text).map((finding) => ({ ...finding, field }));
  return [
    ...scan('schoolOrEmployer', profile.schoolOrEmployer),
    ...profile.skills.flatMap((skill) => scan('skills', skill)),
    ...scan('intro', profile.intro),
  ];
}
