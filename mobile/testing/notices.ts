import { USERS } from './render';

export const notice = (fields = {}) => ({
  id: 'notice-1',
  userId: USERS.seeker.id,
  kind: 'system',
  type: null,
  title: 'A notice',
  url: null,
  target: null,
  targetId: null,
  read: false,
  createdAt: '2020-01-02T12:00:00.000Z',
  ...fields,
});

export const reminder = (type, at, fields = {}) => ({
  type,
  at,
  dueAt: at,
  title: 'A reminder',
  target: 'event',
  targetId: 'fair',
  ...fields,
});
