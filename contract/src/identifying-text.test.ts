import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findIdentifyingText, findInProfile } from './identifying-text';

const found = (text, fullName = 'Rin Kato') =>
  findIdentifyingText(text, { fullName }).map((f) => [f.kind, f.text]);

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
    ['phone', 'Class of 2027,090-1234-5678', '090-1234-5678'],
    ['phone', '2021-2025 415 555 0132', '415 555 0132'],
    ['phone', '090-1234-5678 10:00-18:00', '090-1234-5678'],
    ['phone', '090-1234-5678 人事まで', '090-1234-5678'],
    ['phone', '전화 123-4567', '123-4567'],
    ['email', 'иван@почта.рф', 'иван@почта.рф'],
    ['email', 'tora_at_example_dot_com', 'tora_at_example_dot_com'],
    ['email', 'tora@ example .com', 'tora@ example .com'],
    ['link', 'CV: hh.ru/resume/1', 'hh.ru/resume/1'],
    ['link', 'Twitter: tora_dev', 'Twitter: tora_dev'],
    ['link', "I'm @tora on Instagram", '@tora on Instagram'],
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
    ...['+81(0)90 1234 5678', '03(1234)5678', '+82 10-1234-5678', '+852 2019 2020', '13812345000'],
    ...['98765-43210', '0812-3456-7890', '+61 412 345 000', '+221 77 123 45 67', '+971 50 123 4567'],
    ...['+49 (0) 171 / 123 45 67', '+7 (912) 345-67-89', '+34.612.345.678', '347.1234567', '20 12 34 56'],
    ...['+14155552000', '1-800-555-0199', '(11) 91234-5678', '+54 9 11 2345-6789', '0044 7700 900123'],
    ...['۰۹۱۲۳۴۵۶۷۸۹', '०९८७६५४३२१०', '๐๘๑๒๓๔๕๖๗๘', '၀၉၁၂၃၄၅၆၇၈၉', '〇九〇-一二三四-五六七八', '⓪⑨⓪①②③④⑤⑥⑦⑧'],
    ...['090_1234_5678', '090の1234の5678', '090、1234、5678', '090\n1234\n5678', '0 9 0 1 2 3 4 5 6 7 8'],
    ...['611 1234', '555-0147', '+683 4002'],
    'zero nine zero one two three four five six seven eight',
  ])('the number %s', (number) => {
    expect(found(`Hello ${number} thanks`)).toEqual([['phone', number]]);
  });

  test.each([
    ['加藤 凛', '初めまして加藤凛です', '加藤凛'],
    ['加藤凛', '加藤　凛と申します', '加藤　凛'],
    ['カトウ リン', 'かとうりんです', 'かとうりん'],
    ['김민준', '저는 김민준입니다', '김민준'],
    ["José María O'Neil", 'Hola, soy Jose ONeil', 'Jose ONeil'],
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
  'Call center 2019-2023, mobile apps with 1000000 downloads',
  '携帯ショップ 2019-2022、電話対応 2019.4-2021.3、売上12345678万',
  '二〇二一年から二〇二五年',
  'TOEIC 905/990 (2023), SAT 1450/1600, GRE 325 (165/160), GPA 3.8 (2021-2025)',
  'IEEE 802.11-2020, NIST 800-53/800-171, AZ-900/104/305, CVE-2021-44228, arXiv 2301.12345',
  'Java 8/11/17/21, Python 2.7/3.8/3.11, build 10.0.19045.3803',
  'Shifts 0900-1700, from 04/21-03/25',
  'Essays of 1500-2500 words, +3 000 000 users, Rs 12,50,000',
  'U-18 2015-2016, 〒530-0001, teams of 250-1200',
  'GitHub: Actions, Pages. Instagram: 10k followers. Fast.ai/PyTorch',
])('stays quiet on %s', (text) => {
  expect(found(text)).toEqual([]);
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

test.each(['1', '2020-', '1.000 ', '01/', 'a.', 'a@', 'a dot ', 'http://', 'one ', 'ﷺ'])(
  'the longest text that a field takes, of nothing but "%s", hides no address',
  (unit) => {
    expect(found(`${unit.repeat(16_000 / unit.length)}\ntora@example.com`).at(-1)).toEqual([
      'email',
      'tora@example.com',
    ]);
  },
);

test('an address is found exactly, whatever text and name surround it', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 30 });
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, after, name) => {
      const findings = findIdentifyingText(`${before}\ntora@example.com\n${after}`, { fullName: name });
      expect(findings).toContainEqual(
        expect.objectContaining({ kind: 'email', start: before.length + 1, text: 'tora@example.com' }),
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
