import { LIMITS } from '@job-scouting/contract/limits';
import type { Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import type { Condition } from '../vocabulary/conditions';
import { TOKEN } from '../vocabulary/tokens';
import type { Plan } from './plan';
import { shortlistOf } from './shortlist';
import { walk, type Band, type Hit } from './walk';

export type Place = Pick<Hit, 'score' | 'ordinal'>;

const NOT_EMPTY: Condition = { not: TOKEN.emptyCard };

const byRank = (a: Hit, b: Hit) => b.score - a.score || b.ordinal - a.ordinal;

/** Orders a plan's matches: a point for not being empty and one for each merit, then the newest first. */
export function rankingOf(
  context: Context,
  actor: Recruiter,
  { conditions, hasAnySkill, merits, exclude }: Plan,
) {
  const points = [NOT_EMPTY, ...merits.skills, ...merits.words];

  function narrowTo({ least, most }: Band): Condition[] {
    if (most === 0) return [TOKEN.emptyCard, ...conditions];
    if (least === 1) return [...conditions, NOT_EMPTY];
    // Merits are skills, so a card that has one is not empty.
    const count = least - 1;
    const isImplied = (condition: Condition) =>
      condition === hasAnySkill && count > Math.max(1, merits.words.length);
    return [...shortlistOf(count, merits), ...conditions.filter((condition) => !isImplied(condition))];
  }

  function newestIn(band: Band, best: number, limit = best) {
    return walk(context, actor, { ...band, conditions: narrowTo(band), points, exclude, limit, best });
  }

  /**
   * Once a page is full, an older card gets on it only by a higher score than its last. So each step goes on
   * where the one before stopped and asks for more, and the index is walked at most once.
   */
  async function bestIn(band: Band, size: number, firstStep = size) {
    let step = await newestIn(band, size, firstStep);
    const { counted } = step;
    let { hits } = step;
    for (let asked = firstStep; step.counted === asked; asked = size) {
      const least = (hits.at(-1)?.score ?? 0) + 1;
      if (least > band.most) break;
      step = await newestIn({ least, most: band.most, before: step.oldest, isSparse: true }, size);
      hits = [...hits, ...step.hits].sort(byRank).slice(0, size);
    }
    return { hits, counted };
  }

  async function firstPage(size: number) {
    const { hits, counted } = await bestIn(
      { least: 0, most: points.length },
      size,
      LIMITS.countedMatches + 1,
    );
    return {
      hits,
      total: Math.min(counted, LIMITS.countedMatches),
      totalCapped: counted > LIMITS.countedMatches,
    };
  }

  async function pageAfter({ score, ordinal }: Place, size: number) {
    const { hits: tied } = await newestIn({ least: score, most: score, before: ordinal }, size);
    if (tied.length === size || score === 0) return { hits: tied };
    const lower = await bestIn({ least: 0, most: score - 1 }, size - tied.length);
    return { hits: [...tied, ...lower.hits] };
  }

  return { firstPage, pageAfter, highestScore: points.length };
}
