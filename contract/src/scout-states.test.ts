import { expect, test } from 'vitest';
import { statusAt } from './scout-states';

const expiresAt = '2027-03-15T09:00:00.000Z';

test.each(['sent', 'read'])('a %s scout is expired from the very millisecond', (status) => {
  expect(statusAt({ status, expiresAt }, '2027-03-15T08:59:59.999Z')).toBe(status);
  expect(statusAt({ status, expiresAt }, expiresAt)).toBe('expired');
});

test.each(['accepted', 'declined', 'withdrawn'])('a scout that was %s never expires', (status) => {
  expect(statusAt({ status, expiresAt }, '2030-01-01T00:00:00.000Z')).toBe(status);
});
