import { one } from '@job-scouting/contract/changes';
import type { PageQuery } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { users } from '../db/accounts';
import { seekerNotes } from '../db/hiring';
import { profiles } from '../db/profiles';
import { hasRevealed, isNoteInReach, type Value } from '../disclosure/gate';
import { findSeeker, lockSeeker } from '../disclosure/seekers';
import type { Recruiter } from '../platform/access/actors';
import type { Context, Transaction } from '../platform/context';
import { limitParam, param, prepared, type Db } from '../platform/database/queries';
import { fault, found, refusal } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { changed, rooms } from '../platform/realtime/announcements';

/** Every read of a note goes through here. */
function selectNotes(db: Db, companyId: Value, now: Value, which: SQL | undefined) {
  const { id, ordinal, text, createdAt, editedAt } = seekerNotes;
  const author = { id: users.id, name: users.recruiterName };
  return db
    .select({ id, ordinal, text, createdAt, editedAt, author, publicCode: profiles.publicCode })
    .from(seekerNotes)
    .innerJoin(profiles, eq(profiles.userId, seekerNotes.seekerId))
    .leftJoin(users, eq(users.id, seekerNotes.authorId))
    .where(
      and(
        which,
        eq(seekerNotes.companyId, companyId),
        isNoteInReach(companyId, now, seekerNotes.duringReveal),
      ),
    );
}

const notesInReach = ({ db, now }: Context, actor: Recruiter, which: SQL) =>
  selectNotes(db, actor.companyId, now(), which);

const notePage = prepared((db) => {
  const onPage = and(eq(seekerNotes.seekerId, param('seekerId')), lt(seekerNotes.ordinal, param('before')));
  return selectNotes(db, param('companyId'), param('now'), onPage)
    .orderBy(desc(seekerNotes.ordinal))
    .limit(limitParam);
});

function announceNotes(context: Context, { companyId }: Recruiter, publicCode: string): void {
  context.announce(changed(rooms.company(companyId), one('notes', publicCode)));
}

async function ownNote(context: Context, actor: Recruiter, id: string) {
  const note = found((await notesInReach(context, actor, eq(seekerNotes.id, id)))[0]);
  if (note.author?.id !== actor.userId) throw fault('FORBIDDEN', 'Only its author can change a note.');
  return note;
}

export async function listNotes(context: Context, actor: Recruiter, publicCode: string, query: PageQuery) {
  const { seekerId } = await findSeeker(context, actor.companyId, publicCode);
  return newestFirst(
    query,
    ({ before, limit }) =>
      notePage(context.db).execute({
        seekerId,
        before,
        limit,
        companyId: actor.companyId,
        now: context.now(),
      }),
    (row) => row,
  );
}

export async function addNote(
  tx: Transaction,
  actor: Recruiter,
  publicCode: string,
  note: { id: string; text: string },
) {
  const { companyId, userId: authorId } = actor;
  const { seekerId, revealed: duringReveal } = await lockSeeker(tx, companyId, publicCode);
  // Notes out of reach do not count, since nobody could delete them to make room.
  const kept = await notesInReach(tx, actor, eq(seekerNotes.seekerId, seekerId));
  if (kept.length >= LIMITS.notesPerSeeker) throw refusal('NOTE_LIMIT');
  await tx.db
    .insert(seekerNotes)
    .values({ ...note, companyId, seekerId, authorId, duringReveal, createdAt: tx.now() });
  announceNotes(tx, actor, publicCode);
  return ownNote(tx, actor, note.id);
}

export async function editNote(context: Context, actor: Recruiter, id: string, text: string) {
  const note = await ownNote(context, actor, id);
  if (note.text === text) return note;
  const change = { text, editedAt: context.now() };
  const duringReveal = sql`${seekerNotes.duringReveal} or ${hasRevealed(seekerNotes.seekerId, actor.companyId)}`;
  await context.db
    .update(seekerNotes)
    .set({ ...change, duringReveal })
    .where(eq(seekerNotes.id, id));
  announceNotes(context, actor, note.publicCode);
  return { ...note, ...change };
}

export async function deleteNote(context: Context, actor: Recruiter, id: string): Promise<void> {
  const { publicCode } = await ownNote(context, actor, id);
  await context.db.delete(seekerNotes).where(eq(seekerNotes.id, id));
  announceNotes(context, actor, publicCode);
}
