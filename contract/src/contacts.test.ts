import { expect, test } from 'vitest';
import { dialString } from './contacts';
import { emailOrEmpty, phoneOrEmpty } from './fields';

test.each([
  ['\u202a+1 (212) 555‑0147\u202c', '+1 (212) 555-0147', '+12125550147'],
  ['\u2066080-5550-6789\u2069', '080-5550-6789', '08055506789'],
  ['０８０ー５５５０ー６７８９', '080-5550-6789', '08055506789'],
  ['۰۹۱۲ ۵۵۵ ۰۱۲۳', '0912 555 0123', '09125550123'],
  ['०९८५५५०१२३४', '09855501234', '09855501234'],
  ['tel:+81-3-5550-1234', '+81-3-5550-1234', '+81355501234'],
  ['+49 (0) 30 23125 678', '+49 (0) 30 23125 678', '+493023125678'],
  ['0044 (0)20 7946 0001', '0044 (0)20 7946 0001', '00442079460001'],
  ['(+81) 080-5550-6789', '(+81) 080-5550-6789', '+818055506789'],
  ['+39 06 5550 1234', '+39 06 5550 1234', '+390655501234'],
  ['(03) 5550 1234', '(03) 5550 1234', '0355501234'],
  ['212-555-0147, Ext. 305', '212-555-0147, Ext. 305', '2125550147;ext=305'],
  ['+12125550147;ext=9', '+12125550147;ext=9', '+12125550147;ext=9'],
  ['03-5550-1234（内線２１）', '03-5550-1234(内線21)', '0355501234;ext=21'],
])('the phone number %j is stored as %s and dials %s', (typed, stored, dialled) => {
  expect(phoneOrEmpty.parse(typed)).toBe(stored);
  expect(dialString(stored)).toBe(dialled);
});

test.each(['12345', '1234567890123456', 'call me', 'tel:', '212-555-0147 x', 'x12', '212-555-0147;a=b'])(
  '"%s" is refused as a phone number',
  (typed) => expect(phoneOrEmpty.safeParse(typed).success).toBe(false),
);

test.each([
  '\ufeffto\u200dra@example.org\u2060',
  'ｔｏｒａ＠ｅｘａｍｐｌｅ。ｏｒｇ',
  'MAILTO:tora%40example.org?subject=Hello',
  'Tora Neko <tora@example.org>',
  '<mailto:tora@example.org>',
  ' tora@example.org. ',
])('the e-mail %j is stored bare', (typed) => expect(emailOrEmpty.parse(typed)).toBe('tora@example.org'));

test.each([
  'nope',
  'tora@example',
  'a@example.org, b@example.org',
  'a@example.org?bcc=b',
  'sip:a@example.org',
])('"%s" is refused as an e-mail', (typed) => expect(emailOrEmpty.safeParse(typed).success).toBe(false));
