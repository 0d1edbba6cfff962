import * as fc from 'fast-check';
import { splitAtLinks } from './links';

test.each([
  ['Read https://kumo.example/求人/中途 first', ['https://kumo.example/求人/中途']],
  ['https://kumo.example/équipe?ville=Genève.', ['https://kumo.example/équipe?ville=Genève']],
  ['詳細はhttps://kumo.example/jobsをご覧ください。', ['https://kumo.example/jobs']],
  [
    'https://kumo.example/2027年度を確認、またはwww.kumo.example参照',
    ['https://kumo.example/2027年度', 'https://www.kumo.example'],
  ],
  ['「https://kumo.example/採用」です', ['https://kumo.example/採用']],
  ['HTTPS://kumo.example/A, or WWW.kumo.example!', ['https://kumo.example/A', 'https://WWW.kumo.example']],
  ['(see https://kumo.example/Go_(language)).', ['https://kumo.example/Go_(language)']],
  [
    '<https://kumo.example/a>👍 "https://kumo.example/b"',
    ['https://kumo.example/a', 'https://kumo.example/b'],
  ],
  ['Socket.IO, awww.nice, ren@www.kumo.example, https:// and www...', []],
])('the links in %s', (text, urls) => {
  expect(splitAtLinks(text).flatMap(({ url }) => url ?? [])).toEqual(urls);
});

test('the pieces make up the whole text', () => {
  const part = fc.constantFrom('https://', 'www.', 'a.example', '/', ' ', '(', ')', '.', 'を', '採用', '👍');
  const whole = fc.property(fc.array(part, { maxLength: 20 }), (parts) => {
    const text = parts.join('');
    expect(
      splitAtLinks(text)
        .map((piece) => piece.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(whole, { seed: 16, numRuns: 500 });
});
