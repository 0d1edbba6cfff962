import { narrow, withPlainDigits } from './text';

/** The bare address, from whatever a mail app or a web page put on the clipboard. */
export function tidyEmail(typed: string): string {
  return narrow(typed)
    .replace(/^[^<>]*<([^<>]+)>[,;]?$/, '$1')
    .replace(/^mailto:\s*([^?]+).*/i, (_, address: string) =>
      address.replace('%40', '@').replace(/%2b/gi, '+'),
    )
    .replaceAll('。', '.')
    .replace(/(?<=\p{L})[.,;]$/u, '');
}

export function isEmail(typed: string): boolean {
  return /^[^\s@<>?,;:]+@[^\s@<>?,;:.]+(\.[^\s@<>?,;:.]+)+$/.test(tidyEmail(typed));
}

/** The number grouped as it was typed, in ASCII digits and dashes. */
export function tidyPhone(typed: string): string {
  return withPlainDigits(narrow(typed))
    .replace(/^tel[:.]?\s*(?=[\d(+])/i, '')
    .replace(/[‐-―−ー・]/g, '-');
}

const NUMBER = String.raw`\(?\+?(?:[\s()./-]*\d){6,15}\)?`;
const EXTENSION_WORD = 'x|ext|extn|extension|ext=|poste|ramal|int|dw|доб|内線|分机|分機|내선|#|,';
const EXTENSION = String.raw`[\s,;(]*(?:${EXTENSION_WORD})[\s.:]*(\d{1,6})\)?`;
const PHONE = new RegExp(`^(${NUMBER})(?:${EXTENSION})?$`, 'i');

/** The 0 after a country code is dialled only at home, except in Italy and a few other countries. */
const HOME_ONLY_ZERO = /^(\(?\+(?!39|37[89]|22[569]|24[12])\d{1,3}[\s().-]+|00\s?\d{1,3}[\s.-]*\((?=0\)))0/;

/** What to dial, or null for anything but a phone number. */
export function parsePhone(typed: string): { number: string; extension?: string } | null {
  const [, grouped, extension] = PHONE.exec(tidyPhone(typed)) ?? [];
  return grouped ? { number: grouped.replace(HOME_ONLY_ZERO, '$1').replace(/[^\d+]/g, ''), extension } : null;
}

/** What follows `tel:` in a link (RFC 3966). */
export function dialString(phone: string): string {
  const { number = '', extension } = parsePhone(phone) ?? {};
  return extension ? `${number};ext=${extension}` : number;
}

const COUNTRY_CODE = /^(?:\+|00)(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const NATIONAL_NUMBER = /[1-9]\d{4,9}$/;

/** The digits that stay the same from wherever the number is dialled. */
export function nationalDigits(phone: string): string | undefined {
  return parsePhone(phone)?.number.replace(COUNTRY_CODE, '').match(NATIONAL_NUMBER)?.[0];
}
