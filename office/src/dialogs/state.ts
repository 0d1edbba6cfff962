import type { DeletionRequest } from '@job-scouting/contract/accounts';
import type { Report } from '@job-scouting/contract/moderation/reports';
import type {
  ModeratedCompany,
  ModeratedEvent,
  ModeratedSeeker,
  OperatorCompany,
} from '@job-scouting/contract/moderation/subjects';
import type { QrCode } from '@job-scouting/contract/qr';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/session';

/** What each dialog is about, as it was when pressed: a refresh cannot change what is being confirmed. */
interface Subjects {
  verifyCompany: OperatorCompany;
  unverifyCompany: ModeratedCompany;
  suspendCompany: ModeratedCompany;
  restoreCompany: ModeratedCompany;
  removeLogo: ModeratedCompany;
  cancelEvent: ModeratedEvent;
  suspendSeeker: ModeratedSeeker;
  restoreSeeker: ModeratedSeeker;
  removePhoto: ModeratedSeeker;
  resolveReport: Pick<Report, 'id' | 'subject' | 'actedOn' | 'reporterRole'>;
  createQrCode: null;
  showQrCode: QrCode;
  deactivateQrCode: QrCode;
  purgeAccount: DeletionRequest;
}

export type DialogName = keyof Subjects;
export type DialogProps<Name extends DialogName> = { subject: Subjects[Name] };
export type OpenDialog<Name extends DialogName = DialogName> = {
  [Each in Name]: { name: Each } & DialogProps<Each>;
}[Name];

interface State {
  open: OpenDialog | null;
  /** What was typed into the latest dialog. It comes back if that one is dismissed and opened again. */
  typed: Record<string, string>;
  typedInto?: string;
}

/** In session storage, so that a form outlasts a reload and the trip to sign in again. */
export const DIALOG_KEY = 'office.dialog';

const CLOSED: State = { open: null, typed: {} };

/** The open dialog lives here, not in the row that opened it, which a refresh may take away. */
export const dialog = createSlice({
  name: 'dialog',
  initialState: (): State => JSON.parse(sessionStorage.getItem(DIALOG_KEY) ?? 'null') ?? CLOSED,
  reducers: {
    dialogOpened(state, { payload: open }: PayloadAction<OpenDialog>) {
      const typedInto = JSON.stringify(open);
      return { open, typedInto, typed: typedInto === state.typedInto ? state.typed : {} };
    },
    formEdited: (state, { payload: typed }: PayloadAction<State['typed']>) => ({ ...state, typed }),
    formSent: () => CLOSED,
    dialogDismissed: (state) => ({ ...state, open: null }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => CLOSED),
  selectors: { selectDialog: (state) => state.open, selectTyped: (state) => state.typed },
});

export const { dialogOpened, formEdited, formSent, dialogDismissed } = dialog.actions;
export const { selectDialog, selectTyped } = dialog.selectors;
