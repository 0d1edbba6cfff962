import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findIdentifyingText } from '../identifying-text';

/** Each case marks what must be found with ⟦ ⟧. One without marks must stay quiet. All people are fictional. */
function expectMarked(own, marked) {
  const text = marked.replace(/[⟦⟧]/g, '');
  const found = findIdentifyingText(text, own).reduceRight(
    (rest, { start, end }) => `${rest.slice(0, start)}⟦${rest.slice(start, end)}⟧${rest.slice(end)}`,
    text,
  );
  expect(found).toBe(marked);
}

const NAMES = {
  'Ruby Thornton': [
    ...[
      'My name is ⟦Ruby⟧ and I test games.',
      "I'm ⟦Ruby⟧, a tester",
      'I am ⟦Ruby⟧ from Leeds',
      'Hi! ⟦Ruby⟧ here.',
    ],
    ...[
      'Best regards,\n⟦Ruby⟧',
      'I like tests.\n⟦Ruby⟧ T.',
      'Friends call me "⟦ruby⟧"',
      '初めまして、⟦Ruby⟧です',
    ],
    ...['I am @⟦rubythornton⟧92', 'Ms. ⟦thornton⟧', 'see you\n- ⟦ruby⟧ 🙂'],
    ...['Ruby', 'I write Go and Ruby.', "I'm Ruby certified", 'Languages:\n- Go\n- Ruby', 'Go\nRuby'],
    ...['This is Ruby code', 'Main language - Ruby', '得意な言語はRubyです', 'What I know best: Ruby'],
  ],
  'Mark Young': [
    ...[
      'hello, i’m ⟦mark⟧!',
      'This is ⟦Mark⟧.',
      'Just write to ⟦Mark⟧ any time',
      'NAME: ⟦MARK⟧',
      'Sounds good - ⟦Mark⟧',
      '⟦young, mark⟧',
    ],
    ...['Mark my words', 'I hit the mark.', "I'm young, and I learn fast", 'Won the Young Designer prize'],
  ],
  'May Baker': [
    ...['⟦may baker⟧', "I'm ⟦May⟧.", 'Thanks, ⟦May⟧'],
    ...['I can start in May, and bake like a baker', 'Call me May 5', 'May I ask?', 'Thanks, may I call?'],
  ],
  'Bo Li': ['I am ⟦Bo⟧.', 'my surname is ⟦li⟧', 'cheers ~⟦bo⟧', '⟦Li⟧-san', 'Li-ion cells, SAP BO'],
  'Li Ke': ['⟦Li Ke⟧', 'I like maths'],
  'Ai Kondo': [
    'call me ⟦ai⟧',
    'I am AI engineer',
    'AI',
    'I love AI.',
    'My field? It’s AI.',
    'im ⟦ai⟧ from osaka',
    'Two years of research.\nAI',
  ],
  'Nadia Oyelaran': [
    ...[
      'hey im ⟦nadia⟧ and i like maps',
      '⟦nadia⟧ here',
      'see you then. ⟦nadia⟧',
      '⟦nadia⟧',
      'Talk soon! — ⟦oyelaran⟧',
      "je m'appelle ⟦nadia⟧",
    ],
    ...['A Canadian firm'],
  ],
  'Don Reyes': ["I don't mind. Don't worry"],
  'Dr. Anne-Sophie van der Berg': ['⟦Anne Sophie⟧ speaking', 'Yours, ⟦Sophie⟧', 'I drive a van. Dr Who fan'],
  'Jiho Baek': ['⟦Ji-ho⟧ is fine'],
  NadiaOyelaran: ['I am ⟦Nadia⟧', '⟦Nadia Oyelaran⟧'],
  高橋直子: [
    '⟦高橋⟧と申します',
    'こんにちは、⟦直子⟧です',
    '明日⟦高橋⟧が伺います',
    '高橋工業に勤務',
    'お子さん向けの教材',
  ],
  佐々木蓮: ['⟦佐々木⟧です', '⟦蓮⟧と呼んでください', '蓮の花が好き'],
  長谷川健太郎: ['⟦長谷川⟧より', '⟦健太郎⟧といいます'],
  森さくら: [
    '⟦森⟧と申します',
    '私は⟦さくら⟧です',
    '青森です',
    '森を歩く',
    'さくらんぼ農家',
    'お願いします。\n⟦森⟧',
  ],
  '千葉 未来': ['営業部の⟦千葉⟧です', '名前は⟦未来⟧です', '千葉大学', '千葉県出身です', '未来を作る仕事'],
  '林 健': ['⟦林健⟧です', '⟦林⟧です。', '森林健康調査', '小林さんの紹介です', '健康です'],
  'イトウ アイ': ['⟦イトウ⟧です', '⟦ｲﾄｳ⟧まで', '⟦あい⟧と申します', 'アイデアを出す', 'あいさつが得意'],
  王小雨: ['我叫⟦小雨⟧', '我姓⟦王⟧', '请联系⟦小雨⟧谢谢', '我是王牌销售'],
  박서연: [
    '안녕하세요, ⟦서연⟧이에요',
    '⟦서연⟧이라고 합니다',
    '⟦박 서연⟧ 드림',
    '박사 과정입니다',
    '문서연구를 했습니다',
  ],
  'सुनील जोशी': ['मैं ⟦सुनील⟧ हूँ', 'आपका, ⟦जोशी⟧॥', 'जोशीला स्वभाव'],
  'आशा मेहता': ['मेरा नाम ⟦आशा⟧ है', 'मुझे आशा है'],
  'أمل خوري': ['اسمي ⟦أمل⟧؛ مهندسة', 'هل تعرف ⟦خوري⟧؟', 'عندي أمل كبير'],
  'נועה ברק': ['תודה, ⟦נועה⟧׃'],
  'สมชาย ใจดี': ['ผมชื่อ⟦สมชาย⟧ครับ'],
  'Ольга Лебедева': ['привет, я ⟦ольга⟧', '«⟦Лебедева⟧»'],
};

describe.each(Object.entries(NAMES))('for %s', (fullName, cases) => {
  test.each(cases)('%j', (marked) => expectMarked({ fullName }, marked));
});

const PHONES = {
  '(06) 2019-2023': ['⟦(06) 2019-2023⟧', '⟦06 2019 2023⟧', '⟦+81 6 2019-2023⟧', 'Studied 2019-2023'],
  '+34 655 120 000 x7': [
    '⟦655 120 000⟧',
    '⟦655,120,000⟧',
    '⟦６５５・１２・００・００⟧',
    'Sales of 55 120 000',
  ],
};

describe.each(Object.entries(PHONES))('for the number %s', (phone, cases) => {
  test.each(cases)('%j', (marked) => expectMarked({ fullName: '', phone }, marked));
});

test.each(['⟦212/555-0147⟧', '⟦212/555/0147⟧', '⟦212 / 555 0147⟧', 'Ranked 12/3400 in 2024, on 21/11/2024'])(
  'a slash in %j',
  (marked) => expectMarked({ fullName: '' }, marked),
);

test('the writer’s own number is found in any grouping', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' ', '-', '.', ',', '/', ' – ', '　'), {
    minLength: 9,
    maxLength: 9,
  });
  fc.assert(
    fc.property(fc.integer({ min: 100_000_000, max: 999_999_999 }), gaps, (number, between) => {
      const grouped = Array.from(String(number), (digit, index) => digit + between[index]).join('');
      const findings = findIdentifyingText(`It is ${grouped}`, { fullName: '', phone: `0${number}` });
      expect(findings.map(({ kind }) => kind)).toContain('phone');
    }),
    { seed: 14, numRuns: 200 },
  );
});
