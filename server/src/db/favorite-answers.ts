import { FAVORITE_ANSWERS } from '@job-scouting/contract/favorite-answers';
import { check, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { instant, isOneOf, ordinal } from './columns';
import { companyRef } from './companies';

/** Apart from `favorites`, because an answer outlasts the heart that it was given to. */
export const favoriteAnswers = pgTable(
  'favorite_answers',
  {
    seekerId: ownerRef('seeker_id'),
    companyId: companyRef(),
    ordinal: ordinal(),
    /** Null once taken back. */
    answer: text('answer', { enum: FAVORITE_ANSWERS }),
    answeredAt: instant('answered_at').notNull(),
    /** When the company last got a notice of this seeker's interest. */
    notifiedAt: instant('notified_at'),
  },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.companyId] }),
    index()
      .on(table.companyId, table.ordinal)
      .where(isOneOf(table.answer, ['interested'])),
    check('favorite_answers_answer', isOneOf(table.answer, FAVORITE_ANSWERS)),
  ],
);
