import { describe, expect, test } from 'vitest';
import { contactKeysIn } from './contacts';
import { redactorFor } from './redact';

/** Each case marks what must go with ⟦ ⟧. All people are fictional. */
function expectRedacted(identity, marked) {
  const redact = redactorFor({
    identities: [{ email: 'zv@example.com', phone: '090-1234-5678', ...identity }],
    publicCode: 'K7M2Q9XA',
    contacts: new Set(contactKeysIn('Use other@example.org or 080-5550-6789, and see github.com/neko-dev')),
  });
  expect(redact(marked.replace(/[⟦⟧]/g, ''))).toBe(marked.replace(/⟦.*?⟧/g, '[deleted]'));
}

const CASES = {
  'Zoë Vexley': [
    ...[
      'Dear ⟦Zoë Vexley⟧,',
      'hi ⟦zoe⟧! is ⟦vexley⟧ right?',
      'Straße 5, ⟦ＶＥＸＬＥＹ⟧ 🎉',
      "⟦Zoe\u0308⟧'s CV",
    ],
    ...['Is ⟦ZV@Example.com⟧ right?', 'Sent to ⟦other@example.org⟧', '⟦zv@example.com⟧に送りました'],
    ...[
      'We rang ⟦+81 (0)90 1234 5678⟧.',
      'We rang ⟦1234-5678⟧ and ⟦+81 80 5550 6789⟧',
      '⟦090-1234-5678⟧ / 03-9876-5432',
    ],
    ...['Hello ⟦K7M2Q9XA⟧, or ⟦k7m2q9xa⟧, or ⟦Ｋ７Ｍ２－Ｑ９ＸＡ⟧様', '⟦https://ats.example/c/k7m2q9xa⟧'],
    ...['We saw ⟦https://code.example/zoe_vexley⟧', 'We saw ⟦https://www.GitHub.com/neko-dev/⟧'],
    ...['Write to jobs@kumo.example or call 03-9876-5432', 'Ours are mzv@example.com and 03-9234-5678'],
  ],
  'Ren Ono': [
    ...['https://kumo.example/parents and /economy-guide', 'honor@kumo.example, current@kumo.example'],
    ...['⟦https://kumo.example/offers/ren-ono⟧ and ⟦r.ono@mail.example⟧', 'Karen will meet ⟦Ono⟧-san'],
  ],
  'Will May': [
    ...[
      'Dear ⟦Will⟧, we will call in May. Will you be free on May 3?',
      '⟦Will⟧, you may start',
      'hi ⟦will⟧!',
    ],
    ...['We told the team that ⟦Will⟧ is coming', 'Thank you, Mr ⟦May⟧. May we call?'],
  ],
  'Ai Kondo': ['Hello ⟦Ai⟧, our AI team is at https://kumo.example/ai-lab'],
  高橋直子: [
    ...[
      '⟦高橋⟧様、⟦直子⟧さん、⟦高橋　直子⟧殿',
      '本日⟦高橋⟧様宛に送りました',
      '高橋工業の件、お子様も歓迎です',
    ],
    '⟦https://kumo.example/%E9%AB%98%E6%A9%8B⟧',
  ],
  '林 健': ['⟦林⟧様、⟦健⟧さん', '担当の小林さんは農林水産省の健康診断です'],
  박서연: ['⟦서연⟧님, ⟦박⟧ 선생님께'],
};

describe.each(Object.entries(CASES))('for %s', (fullName, cases) => {
  test.each(cases)('%j', (marked) => expectRedacted({ fullName }, marked));
});

test('a person who gave no name or contacts changes nothing', () => {
  expectRedacted({ fullName: '', email: '', phone: null }, 'Call 03-9876-5432');
});
