import type { ReportTarget } from '@job-scouting/contract/reports';

export const reportTexts = {
  titles: {
    company: 'Report company',
    seeker: 'Report seeker',
    message: 'Report message',
    scout: 'Report scout',
    event: 'Report event',
  } satisfies Record<ReportTarget, string>,
  privacy:
    'Only the operators read your report, with a copy of the text as it is now. The other side is not told.',
  reason: 'What is wrong?',
  send: 'Send report',
  sent: 'Report sent. The outcome will come to your Inbox.',
};
