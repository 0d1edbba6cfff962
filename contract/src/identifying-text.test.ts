import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findIdentifyingText, findInProfile } from './identifying-text';

const found = (text, name = 'Rin Kato') => findIdentifyingText(text, name).map((f) => [f.kind, f.text]);

describe('warns and points at the text', () => {
  test.each([
    ['email', 'Write to rin.k+jobs@mail.example.org today', 'rin.k+jobs@mail.example.org'],
    ['email', 'TORA7@EXAMPLE.NET.', 'TORA7@EXAMPLE.NET'],
    ['email', 'メールはtora@example.jpへ', 'tora@example.jp'],
    ['email', '😀 ｔｏｒａ＠ｅｘａｍｐｌｅ．ｎｅｔ', 'ｔｏｒａ＠ｅｘａｍｐｌｅ．ｎｅｔ'],
    ['email', 'tora(at)example(dot)net', 'tora(at)example(dot)net'],
    ['email', 'tora at example dot co dot jp', 'tora at example dot co dot jp'],
    ['email', 'tora @ example.com', 'tora @ example.com'],
    ['email', 'tora★example.com', 'tora★example.com'],
    ['email', 'to\u200bra@example.com', 'to\u200bra@example.com'],
    ['phone', 'Ring 080-2345-6789.', '080-2345-6789'],
    ['phone', '携帯０８０ー２３４５ー６７８９まで', '０８０ー２３４５ー６７８９'],
    ['phone', '我的号码13812345678谢谢', '13812345678'],
    ['phone', '(212) 555-0147', '(212) 555-0147'],
    ['phone', '212.555.0147', '212.555.0147'],
    ['phone', '+44 20 7946 0958', '+44 20 7946 0958'],
    ['phone', '06.39.98.76.54', '06.39.98.76.54'],
    ['phone', '030/23125 678', '030/23125 678'],
    ['phone', '9123 4567', '9123 4567'],
    ['phone', '612 345 678', '612 345 678'],
    ['phone', '010-2019-2020', '010-2019-2020'],
    ['phone', 'phone: 555-0147', '555-0147'],
    ['phone', '٠٥٠١٢٣٤٥٦٧', '٠٥٠١٢٣٤٥٦٧'],
    ['phone', '080-2345-6789 / 03-2345-6789', '080-2345-6789 / 03-2345-6789'],
    ['name', 'I am rin kato.', 'rin kato'],
    ['name', 'KATO, Rin', 'KATO, Rin'],
    ['name', 'Ｒｉｎ　Ｋａｔō here', 'Ｒｉｎ　Ｋａｔō'],
    ['name', '私はRinKatoです', 'RinKato'],
    ['name', 'Ask for Kato', 'Kato'],
    ['link', 'See x.com/tora_dev.', 'x.com/tora_dev'],
    ['link', '作品はhttps://example.com/toraです', 'https://example.com/tora'],
    ['link', 'tora.github.io', 'tora.github.io'],
    ['link', 'LINE ID: tora_77', 'LINE ID: tora_77'],
  ])('%s in %s', (kind, text, part) => {
    expect(found(text)).toEqual([[kind, part]]);
  });

  test.each([
    ['加藤 凛', '初めまして加藤凛です', '加藤凛'],
    ['加藤凛', '加藤　凛と申します', '加藤　凛'],
    ['カトウ リン', 'かとうりんです', 'かとうりん'],
    ['김민준', '저는 김민준입니다', '김민준'],
    ["José María O'Neil", 'Hola, soy Jose ONeil', 'Jose'],
    ['Иван Петров', 'Меня зовут ПЕТРОВ Иван', 'ПЕТРОВ Иван'],
  ])('the name %s in %s', (name, text, part) => {
    expect(found(text, name)[0]).toEqual(['name', part]);
  });
});

test.each([
  '2019-2023, then 2023 – 2026',
  'Cohorts 2021 2022 2023 2024 2025',
  '2024/04 - 2026/03',
  'From 01.04.2027 to 30.09.2027',
  'Free on 2027-05-10 9:30-17:45',
  'Raised 2,500,000 and then 12 000 000',
  'Salary 4000000-6000000',
  '¥12345678 in sales, 23456789 users',
  'GPA 3.85/4.00, TOEIC 880',
  'ISO 9001-2015 and ISBN 978-4-00-310101-8',
  'Next.js/React, ASP.NET/C#, Socket.IO/Redis, typescript@5.4.2',
  'Set up 192.168.100.200',
  'Two years at the dot com firm, then at example.com',
  'Staff engineer at Outlook Partners',
  'Drinking tea in Katowice',
])('stays quiet on %s', (text) => {
  expect(found(text)).toEqual([]);
});

test('a name that is also a word warns only as a whole', () => {
  expect(found('Will start in May, and bake like a baker', 'May Baker')).toEqual([]);
  expect(found('may baker', 'May Baker')).toEqual([['name', 'may baker']]);
});

test('each public field of a profile is scanned', () => {
  const profile = {
    fullName: 'Rin Kato',
    schoolOrEmployer: 'Rin Kato Design',
    skills: ['Go', 'a@b.co'],
    intro: '080-2345-6789',
  };
  expect(findInProfile(profile).map((f) => [f.field, f.kind])).toEqual([
    ['schoolOrEmployer', 'name'],
    ['skills', 'email'],
    ['intro', 'phone'],
  ]);
});

test('an address is found exactly, whatever text and name surround it', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 30 });
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, after, name) => {
      const findings = findIdentifyingText(`${before}\ntora@example.com\n${after}`, name);
      expect(findings).toContainEqual(
        expect.objectContaining({ kind: 'email', start: before.length + 1, text: 'tora@example.com' }),
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
