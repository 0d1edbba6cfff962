import { expect, test } from 'vitest';
import { httpsUrl, instantInput } from './fields';

test.each([
  ['HTTPS://example.com/a', 'https://example.com/a'],
  [' www.example.com ', 'https://www.example.com'],
  ['ｅｘａｍｐｌｅ．ｃｏ．ｊｐ', 'https://example.co.jp'],
  ['meet.example.com/abc-def?pin=1', 'https://meet.example.com/abc-def?pin=1'],
])('the link "%s" is taken as %s', (typed, link) => {
  expect(httpsUrl.parse(typed)).toBe(link);
});

test.each([
  'http://example.com',
  'javascript:a.bc/',
  'app.jobscouting://signed-in',
  'hr@example.com',
  'ask us',
])('"%s" is refused as a link', (typed) => expect(httpsUrl.safeParse(typed).success).toBe(false));

test("a time's year is judged in UTC, as it is stored", () => {
  expect(instantInput.safeParse('2999-12-31T20:00:00-10:00').success).toBe(false);
  expect(instantInput.parse('3000-01-01T01:00:00+09:00')).toBe('2999-12-31T16:00:00.000Z');
});
