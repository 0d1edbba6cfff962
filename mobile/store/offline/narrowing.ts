import type { Input, ListEndpoint } from '@job-scouting/contract/calls';
import type { Page } from '@job-scouting/contract/fields';
import { fold, matchKey } from '@job-scouting/contract/text';
import type { RowOf } from './savedReplies';

type Test = (row: never, filters: never, userId: string) => boolean;

const test = <E extends ListEndpoint>(
  passes: (row: RowOf<E>, filters: Extract<Input<E>, object>, userId: string) => boolean,
): Test => passes;

const is = <Value>(wanted: Value | undefined, value: Value) => wanted === undefined || wanted === value;
const anyOf = <Value>(wanted: Value[] | undefined, values: Value[]) =>
  !wanted?.length || wanted.some((each) => values.includes(each));
const hasWords = (typed: string | undefined, ...texts: string[]) =>
  fold(typed ?? '')
    .split(/\s+/)
    .every((word) => matchKey(texts.join(' ')).includes(matchKey(word)));

/** Plainer than the server's filters: these know no other names for a skill, and no word endings. */
const TESTS: Partial<Record<string, Test>> = {
  events: test<'GET /events'>(
    (event, { mode, companyId, from, to }) =>
      is(mode, event.mode) &&
      is(companyId, event.companyId) &&
      (!from || event.endsAt > from) &&
      (!to || event.startsAt <= to),
  ),
  companies: test<'GET /companies'>(
    (company, { q, industry, area }) =>
      is(industry, company.industry) && is(area, company.area) && hasWords(q, company.name),
  ),
  favoritedBy: test<'GET /me/favorited-by'>(
    ({ answer }, { dismissed = false }) => dismissed === (answer === 'dismissed'),
  ),
  favorites: test<'GET /favorites'>(
    (row, { scouted, interested, waiting }) =>
      is(scouted, !!row.scout) &&
      is(interested, row.interested) &&
      (!waiting || (row.interested && !row.scout)),
  ),
  scouts: test<'GET /scouts'>(
    ({ status, hiring, seeker, lastMessage, closeReason }, filters, userId) =>
      anyOf(filters.status, [status]) &&
      anyOf(filters.stage, [hiring?.stage]) &&
      is(filters.mine ? userId : filters.ownerId, hiring?.ownerId) &&
      (!filters.waiting ||
        (!closeReason && (lastMessage ? lastMessage.from === 'seeker' : status === 'accepted'))) &&
      hasWords(filters.q, seeker?.publicCode ?? ''),
  ),
  seekers: test<'GET /seekers'>(({ seeker, scout, favorite, seen }, filters) => {
    const { skill = [], anySkill = [], notSkill = [], exclude = [] } = filters;
    const hasSkill = (name: string) => seeker.skills.map(matchKey).includes(matchKey(name));
    return (
      anyOf(filters.jobType, seeker.jobTypes) &&
      anyOf(filters.area, seeker.areas) &&
      anyOf(filters.gradYear, [seeker.gradYear]) &&
      skill.every(hasSkill) &&
      (anySkill.length === 0 || anySkill.some(hasSkill)) &&
      !notSkill.some(hasSkill) &&
      !exclude.some((mark) => ({ scouted: scout, favorited: favorite, seen })[mark]) &&
      hasWords(
        filters.q,
        seeker.publicCode,
        seeker.intro,
        seeker.schoolOrEmployer,
        ...seeker.skills,
        ...seeker.jobTypes,
      )
    );
  }),
};

/** A list under filters that it was never fetched with, made of the rows that were saved under others. */
export function narrowedList(endpoint: string, filters: unknown, copies: () => unknown[], userId: string) {
  const passes = TESTS[endpoint];
  const lists = passes ? (copies() as { pages: Page<never>[] }[]) : [];
  if (!passes || lists.length === 0) return undefined;
  const rows = lists.flatMap(({ pages }) => pages.flatMap(({ items }) => items));
  const distinct = new Map(rows.map((row) => [JSON.stringify(row), row]));
  const items = [...distinct.values()].filter((row) => passes(row, (filters ?? {}) as never, userId));
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}
