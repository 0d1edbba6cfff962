import type { Stage } from '@job-scouting/contract/hiring';

export const hiringTexts = {
  stage: 'Stage',
  stages: {
    talking: 'Talking',
    interviewing: 'Interviewing',
    offer: 'Offer',
    hired: 'Hired',
    notHired: 'Not hired',
  } satisfies Record<Stage, string>,
  owner: 'Owner',
  noOwner: 'No owner',
  stageNote: 'Stage (only your team sees it)',
  notes: 'Notes',
};
