import type { ListEndpoint, Reply } from '@job-scouting/contract/calls';
import type { Endpoint } from '@job-scouting/contract/endpoints';
import type { FavoritedBy } from '@job-scouting/contract/favorites';
import { fields, firstPage, keep, keepOr, listOf, orNull, type Rule, type Rules } from './rules';
import * as row from './savedRows';

export type RowOf<E extends ListEndpoint> =
  Reply<E> extends { items: (infer Row extends object)[] } ? Row : never;

const reply = <E extends Endpoint>(rules: Rules<Reply<E>>) => fields(rules as object) as Rule<unknown>;
const list = <E extends ListEndpoint>(rules: Rules<RowOf<E>>) =>
  firstPage(fields(rules as object)) as Rule<unknown>;

/** All that may reach the device's plain storage, by the query's name. */
export const SAVED_REPLIES: Partial<Record<string, Rule<unknown>>> = {
  catalog: reply<'GET /catalog'>({
    jobTypes: row.catalogEntries,
    areas: row.catalogEntries,
    industries: row.catalogEntries,
    currency: keepOr(''),
  }),
  about: reply<'GET /about'>({ termsUrl: keep, privacyUrl: keep, contactEmail: keep }),
  toggles: reply<'GET /me/notifications'>({ scouts: keep, messages: keep, favorites: keep, events: keep }),
  counts: reply<'GET /me/counts'>({
    unreadInbox: keep,
    unreadMessages: keep,
    newScouts: keep,
    newFavorites: keep,
    scouts: keep,
    favorites: keep,
    dismissedFavorites: keepOr(0),
    bookings: keep,
  }),
  inbox: list<'GET /inbox'>({
    id: keep,
    userId: keep,
    kind: keep,
    type: keepOr(null),
    title: keep,
    url: keep,
    target: keep,
    targetId: keep,
    read: keep,
    createdAt: keep,
  }),
  home: reply<'GET /me/home'>({
    newScouts: keep,
    newFavorites: keep,
    upcomingEvents: listOf(row.event),
    featuredCompanies: listOf(row.company),
  }),
  dashboard: reply<'GET /company/dashboard'>({
    scouts: fields({
      sent: keep,
      read: keep,
      accepted: keep,
      declined: keep,
      expired: keep,
      withdrawn: keep,
    }),
    upcomingEvents: listOf(row.event),
    unreadChats: keep,
    unreadMessages: keep,
    quota: fields({ limit: keep, left: keep, resetsAt: keep }),
  }),
  companies: list<'GET /companies'>({ ...row.companyRules, blocked: keepOr(false) }),
  company: reply<'GET /companies/:id'>({
    ...row.companyRules,
    blocked: keep,
    favoritedMe: keep,
    website: keepOr(null),
    positions: listOf(row.listedPosition),
    answer: keepOr(null),
    hidden: keepOr(false),
  }),
  events: list<'GET /events'>(row.eventRules),
  companyEvents: list<'GET /company/events'>(row.eventRules),
  bookings: list<'GET /me/bookings'>({
    ...row.ticketRules,
    eventId: keep,
    seekerId: keep,
    createdAt: keep,
    event: row.event,
  }),
  blocks: list<'GET /me/blocks'>({ company: row.company, createdAt: keep }),
  disclosures: list<'GET /me/disclosures'>({
    company: row.company,
    revealedAt: keep,
    revokedAt: keep,
    revokeReason: keepOr(null),
    exportedAt: keepOr(null),
    scoutId: keepOr(null),
  }),
  seekers: list<'GET /seekers'>({
    seeker: row.seeker,
    scout: row.scoutSummary,
    favorite: keep,
    interested: keepOr(false),
    seen: keepOr(false),
    passed: keepOr(false),
  }),
  favorites: list<'GET /favorites'>({
    seeker: row.seeker,
    scout: row.scoutSummary,
    createdAt: keep,
    favorite: keepOr(true),
    interested: keepOr(false),
  }),
  favoritedBy: list<'GET /me/favorited-by'>({
    company: row.companySummary,
    createdAt: keep,
    isNew: keep,
    answer: keepOr(null),
    hidden: keepOr(false),
    positions: listOf(row.listedPosition),
    scout: row.scoutSummary,
    nextEvent: orNull(fields<NonNullable<FavoritedBy['nextEvent']>>(row.eventSummaryRules)),
  }),
  scouts: list<'GET /scouts'>(row.scoutRules),
};
