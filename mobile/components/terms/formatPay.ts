import type { Terms } from '@job-scouting/contract/terms';
import { termsTexts } from '@/constants/texts/terms';

export const statesPay = (terms: Terms | null) => (terms?.payMin ?? terms?.payMax) !== undefined;

function formatRange({ payMin, payMax, currency }: Terms): string | undefined {
  const money = { style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 0 } as const;
  const [least, most] = [payMin, payMax].map((amount) => amount?.toLocaleString(undefined, money));
  if (least && most) return least === most ? least : termsTexts.range(least, most);
  return least ? termsTexts.from(least) : most && termsTexts.upTo(most);
}

/** "¥6,000,000 – ¥8,000,000 a year" in the reader's own number format, or "Pay not stated". */
export function formatPay(terms: Terms | null): string {
  const range = terms && formatRange(terms);
  return range && terms.payPeriod ? `${range} ${termsTexts.perPeriod[terms.payPeriod]}` : termsTexts.noPay;
}
