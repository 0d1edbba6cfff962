import { one } from '@job-scouting/contract/changes';
import type { FavoriteAnswer } from '@job-scouting/contract/favorite-answers';
import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, type SQL } from 'drizzle-orm';
import { NEXT_ORDINAL } from '../db/columns';
import { companies } from '../db/companies';
import { favoriteAnswers } from '../db/favorite-answers';
import { favoriteOf, favorites } from '../db/favorites';
import { profiles } from '../db/profiles';
import { canOpenCard } from '../disclosure/gate';
import { answersFavorite, saysInterested } from '../disclosure/interest';
import { lockOwnProfile } from '../disclosure/seekers';
import { interestSubject } from '../inbox/favorite-notices';
import { notify } from '../inbox/notify';
import type { Transaction } from '../platform/context';
import { found } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';
import { markSeen } from './seen';

/** An interest that is taken back and given again renews its notice only after this long. */
const NOTICE_INTERVAL = 30 * DAY;

const answerOf = (seekerId: string, companyId: string) =>
  and(eq(favoriteAnswers.seekerId, seekerId), eq(favoriteAnswers.companyId, companyId));

export async function hasDismissed({ db }: Transaction, seekerId: string, companyId: string) {
  const dismissal = and(answerOf(seekerId, companyId), eq(favoriteAnswers.answer, 'dismissed'));
  return (await db.$count(favoriteAnswers, dismissal)) > 0;
}

async function readFavorite(tx: Transaction, seekerId: string, companyId: string) {
  const [row] = await tx.db
    .select({
      answer: favoriteAnswers.answer,
      notifiedAt: favoriteAnswers.notifiedAt,
      cardOpen: canOpenCard(companyId, tx.now()),
    })
    .from(favorites)
    .innerJoin(companies, eq(companies.id, favorites.companyId))
    .innerJoin(profiles, eq(profiles.userId, favorites.seekerId))
    .leftJoin(favoriteAnswers, answersFavorite)
    .where(and(favoriteOf(companyId, seekerId), companies.listed));
  return found(row);
}

/** The company hears only of a new interest, and only if it can open the card. Its end, like a dismissal, is silent. */
export async function answerFavorite(
  tx: Transaction,
  seekerId: string,
  companyId: string,
  answer: FavoriteAnswer,
): Promise<void> {
  const { publicCode } = await lockOwnProfile(tx, seekerId);
  const before = await readFavorite(tx, seekerId, companyId);
  const answeredAt = tx.now();
  const isNews = answer === 'interested' && before.answer !== answer && before.cardOpen;
  const notifies = isNews && (!before.notifiedAt || before.notifiedAt <= shift(answeredAt, -NOTICE_INTERVAL));

  const values = { answer, answeredAt, notifiedAt: notifies ? answeredAt : before.notifiedAt };
  await tx.db
    .insert(favoriteAnswers)
    .values({ seekerId, companyId, ...values })
    .onConflictDoUpdate({
      target: [favoriteAnswers.seekerId, favoriteAnswers.companyId],
      set: { ...values, ordinal: NEXT_ORDINAL },
    });
  await markSeen(tx, seekerId, eq(favorites.companyId, companyId));
  tx.announce(changed(rooms.user(seekerId), one('favorites', companyId)));

  if (isNews)
    tx.announce(changed(rooms.company(companyId), one('favorites', publicCode), one('seekers', publicCode)));
  if (notifies)
    await notify(tx, { companyId }, 'seekerInterested', {
      values: { other: publicCode },
      subject: interestSubject(publicCode),
    });
}

/** `which` chooses among the favorites. A dismissal stays. */
export async function dropInterest({ db }: Transaction, which: SQL | undefined): Promise<void> {
  await db
    .update(favoriteAnswers)
    .set({ answer: null })
    .from(favorites)
    .where(and(answersFavorite, saysInterested, which));
}

/** For a block. It also reaches the interest that a removed heart left behind for its undo. */
export async function endInterest({ db }: Transaction, seekerId: string, companyId: string): Promise<void> {
  await db
    .update(favoriteAnswers)
    .set({ answer: null })
    .where(and(answerOf(seekerId, companyId), saysInterested));
}
