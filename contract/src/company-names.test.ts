import { expect, test } from 'vitest';
import { companyKey, companyTerms, namesCompany } from './company-names';

// All names are fictional.

test.each([
  ['Larkfield Robotics', 'Larkfield Robotics, Inc.'],
  ['Tester at LARKFIELD ROBOTICS since 2020', 'Larkfield Robotics Co., Ltd.'],
  ['Larkfield', 'Larkfield Robotics'],
  ['Larkfield GmbH & Co. KG', 'Larkfield Robotics'],
  ['Larkfield K.K.', 'The Larkfield Group'],
  ['Lark Field Robotics', 'Larkfield-Robotics L.L.C.'],
  ['ｌａｒｋｆｉｅｌｄ\u200b　ｒｏｂｏｔｉｃｓ', 'Larkfield Robotics S.p.A.'],
  ["Larkfield's design team", 'Larkfield AG'],
  ['Paralegal, Voss and Imber', 'Voss & Imber LLP'],
  ['OBrannock Haulage', 'O’Brannock Haulage'],
  ['Cremerie Lune', 'Crèmerie Lune S.A.'],
  ['株式会社タヌキ 営業部', 'タヌキ(株)'],
  ['元ﾀﾇｷ電機の営業', '㈱タヌキ電機'],
  ['タヌキ', '東京タヌキ電機株式会社'],
  ['Larkfieldで営業', 'Larkfield'],
  ['너구리전자에서 근무', '(주)너구리전자'],
  ['Tester at Larkfield', 'Larkfield Company Limited'],
  ['Tester at Larkfield', 'PT Larkfield Tbk'],
  ['Tester at Larkfield', 'Larkfield Sp. z o.o.'],
  ['ООО Енот', 'АО «Енот»'],
  ['Tester at Larkfield Robotics', 'The Larkfield Robotics Company'],
  ['Tester at Voss', 'Voss & Company'],
  ['Intern in C Labs', 'C Labs'],
  ['Larkfield S.R.L. Madrid', 'Larkfield Madrid'],
  ['Tester at Larkfield', 'SARL Larkfield'],
  ['Clerk at AB Voss', 'A.B. Voss'],
  ['Clerk at A.B. Voss', 'AB Voss'],
  ['Tester at Larkfield', 'Larkfield Company'],
  ['Tester at Larkfield since 2020', 'Larkfield Robotics'],
  ['Ｔｅｓｔｅｒ　＠Ｌａｒｋｆｉｅｌｄ（Ｏｓａｋａ）', 'Larkfield Robotics'],
  ['Ex-Larkfield, now freelance', 'Larkfield Robotics'],
  ['Sales, Larkfield', 'The Larkfield Company'],
  ['Larkfield 2019-2024', 'Larkfield Company'],
  ['Buyer, Gruenhold', 'Grünhold GmbH'],
  ['GRU\u0308NHOLD', 'Gruenhold Logistik'],
  ['Grunhold', 'Grünhold Logistik'],
  ['Soerlid Baater', 'Sørlid Båter AS'],
  ['Limited', 'Limited'],
  ['🦝', '🦝'],
])('"%s" names %s', (text, name) => expect(namesCompany(text, name)).toBe(true));

test.each([
  ['Marlow Robotics', 'Larkfield Robotics'],
  ['Robotics', 'Larkfield Robotics'],
  ['Larkfield University', 'Larkfield Robotics'],
  ['Lark', 'Larkfield Robotics'],
  ['Soraya Street School', 'Sora'],
  ['Marlow Inc.', 'Larkfield Inc.'],
  ['Software engineer', 'The Software Company'],
  ['Larkfield University', 'Larkfield Company'],
  ['Student at Larkfield University', 'Larkfield Robotics'],
  ['Design at Marlow', 'Design Partners'],
  ['Clerk at AT&V', 'V Mobile'],
  ['Voss Street School', 'A.B. Voss'],
  ['Testing lead', 'AB Testing'],
  ['株式会社', '株式会社タヌキ'],
  ['株式会社イタチ', '株式会社タヌキ'],
  ['C# Works', 'C++ Works'],
  ['', 'Larkfield'],
  [' - ', 'Larkfield'],
  ['Larkfield', '🦝'],
])('"%s" does not name %s', (text, name) => expect(namesCompany(text, name)).toBe(false));

test('a name keeps its key under another legal form, spacing or case', () => {
  const spellings = ['Voss & Imber', 'VOSS AND IMBER, Ltd', 'VossImber Inc.', '株式会社 Voss＆Imber'];
  expect(new Set(spellings.map(companyKey))).toEqual(new Set(['vossimber']));
});

test('search terms leave out the legal form, and keep unspaced words whole', () => {
  expect(companyTerms('Larkfield Robotics, Ltd')).toEqual(['larkfield', 'robotics']);
  expect(companyTerms('(株)山猫 電機')).toEqual(['山猫', '電機']);
});
