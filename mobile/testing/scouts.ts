import { DAY } from '@job-scouting/contract/time';

export const ANONYMOUS_SEEKER = {
  publicCode: 'K7M2QX4P',
  photoUrl: null,
  gradYear: 2024,
  jobTypes: ['engineering'],
  areas: ['tokyo'],
  skills: ['Go'],
  intro: '',
  schoolOrEmployer: '',
};

export const scoutOf = (changes = {}) => ({
  id: 'scout-1',
  status: 'read',
  position: 'Backend engineer',
  message: 'We liked your profile.',
  conversationId: 'conversation',
  createdAt: new Date().toISOString(),
  expiresAt: new Date(Date.now() + 14 * DAY).toISOString(),
  respondedAt: null,
  terms: null,
  sender: null,
  declineReason: null,
  closeReason: null,
  closedAt: null,
  closedBy: null,
  formerNames: [],
  unreadCount: 0,
  lastMessage: null,
  company: {
    id: 'company-1',
    name: 'Example Works',
    industry: 'software',
    area: 'tokyo',
    logoUrl: null,
    verified: true,
  },
  seeker: ANONYMOUS_SEEKER,
  ...changes,
});
