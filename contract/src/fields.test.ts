import { expect, test } from 'vitest';
import { httpsUrl } from './fields';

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
