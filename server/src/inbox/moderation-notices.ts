import type { ReportOutcome } from '@job-scouting/contract/moderation/reports';
import type { ReportTarget } from '@job-scouting/contract/reports';

/** `contact` is the deployment's address, if it has one. */
type Decision = { reason: string; contact: string | null };
/** `company` is null for a report on a seeker, whose code a purge would otherwise have to find here. */
type Resolution = { target: ReportTarget; company: string | null; outcome: ReportOutcome; reason: string };

const REPORTED: Record<ReportTarget, string> = {
  company: 'the page',
  seeker: 'a profile',
  message: 'a message',
  scout: 'a scout',
  event: 'an event',
};
const OUTCOMES: Record<ReportOutcome, string> = {
  actionTaken: 'have taken action. Thank you.',
  noAction: 'found that it breaks no rule.',
};

/** The first line is the headline. */
const explained = (news: string, reason: string) => (reason ? `${news}\nReason: ${reason}` : news);

const appealable = (news: string, { reason, contact }: Decision) =>
  `${explained(news, reason)}\nTo appeal, write to ${contact ?? 'the people who run this service.'}`;

const system = <Values>(title: (values: Values) => string) => ({ kind: 'system' as const, title });

export const MODERATION_NOTICES = {
  companySuspended: system((decision: Decision) => appealable('Your company is suspended.', decision)),
  seekerSuspended: system((decision: Decision) => appealable('Your account is suspended.', decision)),
  logoRemoved: system((decision: Decision) => appealable('The operators removed your logo.', decision)),
  photoRemoved: system((decision: Decision) => appealable('The operators removed your photo.', decision)),
  eventRemoved: {
    ...system((decision: Decision & { event: string }) =>
      appealable(`The operators cancelled your event “${decision.event}”.`, decision),
    ),
    target: 'event' as const,
  },
  suspensionLifted: system(({ reason }: Decision) => explained('The suspension is over.', reason)),
  reportResolved: system(({ target, company, outcome, reason }: Resolution) => {
    const from = company ? ` ${target === 'company' ? 'of' : 'from'} ${company}` : '';
    return explained(`You reported ${REPORTED[target]}${from}. The operators ${OUTCOMES[outcome]}`, reason);
  }),
};
