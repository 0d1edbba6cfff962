import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Unsent } from '@/utils/chat/outbox';
import { signedOut, type Session } from './session';

interface FormDraft {
  edits: Record<string, unknown>;
  /** Kept with the edits, so that a save is safe to repeat after a restart too. */
  clientId?: string;
}

export interface Drafts {
  /** What is being typed, by the field's key. */
  texts: Record<string, string>;
  /** Unsaved forms, by their names. */
  forms: Partial<Record<string, FormDraft>>;
  /** Messages that the server has not acknowledged, by conversation. */
  unsent: Record<string, Unsent[]>;
}

/** The form that was left longest ago makes room, so that the stored value stays within Android's limit. */
const MOST_FORMS = 100;

const NONE: Drafts = { texts: {}, forms: {}, unsent: {} };

/** Text that has not reached the server. It can hold a name, so it reaches the disk only encrypted. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: NONE,
  reducers: {
    draftChanged({ texts }, { payload: { key, text } }: PayloadAction<{ key: string; text: string }>) {
      if (text) texts[key] = text;
      else delete texts[key];
    },
    formEdited(drafts, { payload: { name, ...draft } }: PayloadAction<FormDraft & { name: string }>) {
      const others = Object.entries(drafts.forms).filter(([other]) => other !== name);
      const edited = Object.keys(draft.edits).length > 0 ? [[name, draft] as const] : [];
      drafts.forms = Object.fromEntries([...others, ...edited].slice(-MOST_FORMS));
    },
    unsentChanged(
      { unsent },
      { payload }: PayloadAction<{ conversationId: string; messages: readonly Unsent[] }>,
    ) {
      if (payload.messages.length > 0) unsent[payload.conversationId] = [...payload.messages];
      else delete unsent[payload.conversationId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => NONE),
});

export const { draftChanged, formEdited, unsentChanged } = draftsSlice.actions;

/** What to keep between runs, and whose it is. */
export const selectDraftsToKeep = createSelector(
  (state: { session: Session | null }) => state.session?.user.id,
  (state: { drafts: Drafts }) => state.drafts,
  (accountId, drafts) =>
    Object.keys({ ...drafts.texts, ...drafts.forms, ...drafts.unsent }).length > 0
      ? { accountId, drafts }
      : null,
);
