import { typedCode } from '@job-scouting/contract/fields';
import { foldWithPositions } from '@job-scouting/contract/identifying/spans';
import { inArray, sql } from 'drizzle-orm';
import { frozenCards, profiles } from '../db/profiles';
import type { Context } from '../platform/context';

const frozenPhoto = sql`select ${frozenCards.photoId} from ${frozenCards}
  where ${frozenCards.seekerId} = ${profiles.userId} and ${frozenCards.photoId} is not null limit 1`;

/** What operators judge: the present photo, or else one that a company still has on a frozen card. */
export const photoOnShow = sql<string | null>`coalesce(${profiles.photoId}, (${frozenPhoto}))`;

/** Eight letters or digits, whole or in halves. It looks ahead, since in "from abcd 2345" two of them overlap. */
const LIKE_A_CODE = /(?<![a-z0-9])(?=([a-z0-9]{4}[ -]?[a-z0-9]{4})(?![a-z0-9]))/g;

/** An operator's reason goes to companies, and into the log, which no purge can change. So it names no seeker. */
export async function withoutPublicCodes({ db }: Context, reason: string): Promise<string> {
  const { folded, toOriginal } = foldWithPositions(reason);
  const candidates = Array.from(folded.matchAll(LIKE_A_CODE), ({ 1: typed = '', index }) => ({
    code: typedCode.parse(typed),
    ...toOriginal({ start: index, end: index + typed.length }),
  }));
  const known = await db
    .select({ code: profiles.publicCode })
    .from(profiles)
    .where(
      inArray(
        profiles.publicCode,
        candidates.map(({ code }) => code),
      ),
    );
  return candidates
    .filter(({ code }) => known.some((profile) => profile.code === code))
    .reduceRight((text, { start, end }) => `${text.slice(0, start)}[a seeker]${text.slice(end)}`, reason);
}
