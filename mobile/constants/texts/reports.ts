import type { ReportTarget } from '@job-scouting/contract/reports';

export const reportTexts = {
  titles: {
    company: 'Report company',
    seeker: 'Report seeker',
    message: 'Report message',
  } satisfies Record<ReportTarget, string>,
  privacy: 'Only the operators read your report. The other side is not told.',
  reason: 'What is wrong?',
  send: 'Send report',
  sent: 'Report sent. The operators will look into it.',
};
