import type { CatalogEntry } from '@job-scouting/contract/catalog';
import type { Company, CompanySummary } from '@job-scouting/contract/companies';
import type { CompanyEvent, Ticket } from '@job-scouting/contract/events';
import type { Hiring } from '@job-scouting/contract/hiring';
import type { ListedPosition } from '@job-scouting/contract/positions';
import type { Seeker } from '@job-scouting/contract/profiles';
import type { Scout, ScoutSummary } from '@job-scouting/contract/scouts';
import type { Terms } from '@job-scouting/contract/terms';
import { fields, instead, keep, keepOr, listOf, orNull, type Rules } from './rules';

export const catalogEntries = listOf(fields<CatalogEntry>({ id: keep, label: keep }));

const summaryRules = {
  id: keep,
  name: keep,
  industry: keep,
  area: keep,
  logoUrl: keep,
  verified: keep,
  gone: keepOr<boolean>(false),
};
export const companyRules = { ...summaryRules, description: keep, culture: keep };
export const companySummary = fields<CompanySummary>(summaryRules);
export const company = fields<Company>(companyRules);

export const ticketRules = { id: keep, ticketCode: keep, status: keep };
export const eventSummaryRules = { id: keep, title: keep, startsAt: keep, timeZone: keep };

export const eventRules: Rules<CompanyEvent> = {
  ...eventSummaryRules,
  companyId: keep,
  company: companySummary,
  kind: keep,
  mode: keep,
  description: keep,
  endsAt: keep,
  place: keep,
  onlineUrl: keep,
  capacity: keep,
  bookedCount: keep,
  seatsLeft: keep,
  status: keep,
  myTicket: orNull(fields<Ticket>(ticketRules)),
};
export const event = fields<CompanyEvent>(eventRules);

export const seeker = fields<Seeker>({
  publicCode: keep,
  photoUrl: keep,
  gradYear: keep,
  jobTypes: keep,
  areas: keep,
  skills: keep,
  intro: keep,
  schoolOrEmployer: keep,
  // Only that it was revealed, so that the card does not claim it is private.
  fullName: (name) => (name === undefined ? undefined : ''),
});

const terms = orNull(
  fields<Terms>({
    payMin: keep,
    payMax: keep,
    currency: keep,
    payPeriod: keep,
    employment: keep,
    workStyle: keep,
  }),
);

export const listedPosition = fields<ListedPosition>({ id: keep, title: keep, terms });

// Whatever a company typed for one seeker can hold that seeker's name.
const scoutStateRules = {
  id: keep,
  status: keep,
  expiresAt: keep,
  closeReason: keepOr<Scout['closeReason']>(null),
  position: instead<string>(''),
};

export const scoutSummary = orNull(fields<ScoutSummary>({ ...scoutStateRules, waitUntil: keepOr(null) }));

export const scoutRules: Rules<Scout> = {
  ...scoutStateRules,
  message: instead(''),
  terms,
  sender: instead(null),
  author: instead(null),
  conversationId: keep,
  createdAt: keep,
  respondedAt: keep,
  declineReason: keepOr(null),
  closedAt: keepOr(null),
  closedBy: keepOr(null),
  unreadCount: keep,
  lastMessage: orNull(
    fields<NonNullable<Scout['lastMessage']>>({
      seq: keep,
      from: keep,
      createdAt: keep,
      text: instead(''),
      author: instead(null),
    }),
  ),
  company: companySummary,
  formerNames: instead([]),
  seeker: orNull(seeker),
  hiring: orNull(fields<Hiring>({ stage: keep, ownerId: keep, ownerName: instead(null) })),
};
