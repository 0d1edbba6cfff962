import type { SearchPage, SeekerQuery } from '@job-scouting/contract/search';
import * as z from 'zod';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { ordinalKey, readCursor, rowsToFetch, toPage } from '../platform/http/paging';
import { digest } from '../vocabulary/tokens';
import { vocabularyOf } from '../vocabulary/vocabulary';
import { withCards } from './cards';
import { explainerOf } from './explaining';
import { planSearch, type Plan } from './plan';
import { rankingOf, type Place } from './ranking';

/** A place means something only in its own search, so a cursor that was changed or made elsewhere is refused. */
export function cursorKey({ conditions, merits }: Plan, { score, ordinal }: Place) {
  return { score, ordinal, check: digest(JSON.stringify([conditions, merits, score, ordinal])) };
}

export async function searchSeekers(
  context: Context,
  actor: Recruiter,
  query: SeekerQuery,
): Promise<SearchPage> {
  const vocabulary = vocabularyOf(context.catalog);
  const plan = planSearch(vocabulary, query);
  const { firstPage, pageAfter, highestScore } = rankingOf(context, actor, plan);
  const last =
    query.cursor &&
    readCursor(
      query.cursor,
      z
        .object({ score: z.int().min(0).max(highestScore), ordinal: ordinalKey, check: z.string() })
        .refine((key) => key.check === cursorKey(plan, key).check),
    );

  const size = rowsToFetch(query);
  const { hits, ...count } = await (last ? pageAfter(last, size) : firstPage(size));
  const page = toPage(
    hits,
    query,
    (hit) => cursorKey(plan, hit),
    (hit) => hit,
  );
  const cards = await withCards(context, actor, page.items, 'findable');
  const explain = explainerOf(vocabulary, plan);
  return { ...page, ...count, items: cards.map(({ card }) => ({ ...card, match: explain?.(card.seeker) })) };
}
