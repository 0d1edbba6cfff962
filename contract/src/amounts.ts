import { narrow, withPlainDigits } from './text';

const CURRENCY_MARKS = /^\p{Sc}\s*|\s*[\p{Sc}円]$/gu;
/** 6,000,000 with any one separator, and India's 60,00,000. */
const GROUPED = /^[1-9]\d{0,2}([,.'’、٬\s])(?:\d{2,3}\1)*\d{3}(?![\d]|\1)/;
const MULTIPLIERS: Record<string, number> = { '': 1, k: 1e3, m: 1e6, 万: 1e4, 億: 1e8 };

/** A sum of money as people type it, such as "¥6,000,000", "６００万" or "60k". NaN for anything else. */
export function parseAmount(typed: string): number {
  const plain = withPlainDigits(narrow(typed))
    .trim()
    .toLowerCase()
    .replace(CURRENCY_MARKS, '')
    .replace(GROUPED, (grouped) => grouped.replace(/\D/g, ''));
  const [, whole, fraction = '', unit = ''] = /^(\d+)(?:\.(\d{1,2}))? ?(\D?)$/.exec(plain) ?? [];
  // In whole numbers, since 1.1 × 1e8 is not exact.
  return (Number(`${whole}${fraction}`) * (MULTIPLIERS[unit] ?? NaN)) / 10 ** fraction.length;
}
