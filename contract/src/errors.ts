import type { ProfileFinding } from './identifying-text';
import { LIMITS } from './limits';

/** Refusals by a rule, answered with 409. The apps show these texts as they are. */
export const REFUSALS = {
  FULL: 'Full',
  SCOUT_OPEN: 'A scout is already open',
  CONVERSATION_CLOSED: 'Conversation closed',
  QR_INVALID: 'This code is no longer valid',
  SCOUT_FINAL: 'This scout has already ended. Open it again to see how.',
  SCOUT_NOT_OPENED: 'You have not opened this scout yet. Read it, then reply.',
  SCOUT_QUOTA: `Your company has sent its ${LIMITS.scoutsPerMonth} scouts for this month. Try again next month.`,
  COMPANY_UNVERIFIED: 'This company is not verified yet. Try again once the operators have checked it.',
  IDENTITY_MISSING: 'Your profile has no name or e-mail to share. Add both, then accept.',
  CONTACT_IN_PROFILE: 'Your public text could show who you are. Edit it, or save it anyway.',
  NOTE_LIMIT: `Your company has ${LIMITS.notesPerSeeker} notes on this person. Delete one, then add yours.`,
  INTERVIEW_LIMIT: `This conversation has had its ${LIMITS.interviewsPerScout} interview proposals. Agree on a time in the chat.`,
  INTERVIEW_CONFIRMED: 'Another time is already confirmed. To change it, cancel and ask for new times.',
  INTERVIEW_CANCELLED: 'This interview was cancelled. Ask for new times in the chat.',
  INTERVIEW_OVER: 'This interview is over, so it can no longer be cancelled.',
  INTERVIEW_UNCONFIRMED: 'This interview has no time yet. Add it to your calendar once one is chosen.',
  ALREADY_BOOKED: 'You already have a seat. Find it in My area.',
  EVENT_CANCELLED: 'This event was cancelled. Choose another one.',
  EVENT_STARTED: 'This event has already started. Choose a later one.',
  EVENT_PUBLISHED: 'This event has been published, so it cannot be deleted. Cancel it instead.',
  EVENT_NOT_TODAY: 'This event’s day has not come yet. Mark its guests when they arrive.',
  BOOKING_CANCELLED: 'This booking was cancelled. Ask the guest for a current ticket.',
  ROLE_CHOSEN: 'This account already has a role. Sign in with another account to use the other one.',
  INVITE_INVALID: 'This invite is used or has expired. Ask your colleague for a new one.',
  SEARCH_LIMIT: `Your company has ${LIMITS.savedSearches} saved searches, which is the most it may. Delete one, then save this.`,
  PASS_LIMIT: `Your company has passed on ${LIMITS.passes} people, which is the most it may. Undo some passes first.`,
  NAME_TAKEN: 'A verified company already has this name. Verify this one only if it is a true namesake.',
  SCOUT_WAIT: 'This person has declined your company twice. Wait before you scout them again.',
  SCOUT_NOT_ACCEPTED: 'This scout has not been accepted. Try again once it is.',
  POSITION_LIMIT: `A company keeps at most ${LIMITS.positions} positions. Delete one first.`,
  INVITE_LIMIT: `Your company has ${LIMITS.openInvites} unused invites. Use one of those, or wait until one expires.`,
  SUSPENDED: 'This account is suspended, so nothing can be changed. Your Inbox says why, and how to appeal.',
  EVENT_LIMIT: 'Your company has as many published events as it may. Cancel one, or wait until one ends.',
  DELETION_PENDING:
    'This account is being deleted, so nothing can be changed. You can still read and sign out.',
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export const FAULT_STATUS = {
  VALIDATION: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = RefusalCode | keyof typeof FAULT_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** With `VALIDATION`: a message for each field at fault. */
  fields?: Record<string, string>;
  /** With `CONTACT_IN_PROFILE`. */
  findings?: ProfileFinding[];
  /** With `SCOUT_WAIT`: when the wait is over. */
  until?: string;
}
