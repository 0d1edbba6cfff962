import { termsInput, type Terms, type TermsInput } from '@job-scouting/contract/terms';
import { statesPay } from './formatPay';

/** The form always holds a currency and a period, which mean nothing without an amount. */
export const termsField = termsInput.transform((terms) =>
  statesPay(terms) ? terms : { ...terms, currency: undefined, payPeriod: undefined },
);

/** What the fields show for these terms. */
export function termsValues(terms: Terms | null | undefined, defaultCurrency: string): TermsInput {
  return {
    currency: defaultCurrency,
    payPeriod: 'year',
    employment: '',
    workStyle: '',
    place: '',
    ...terms,
    payMin: terms?.payMin?.toLocaleString() ?? '',
    payMax: terms?.payMax?.toLocaleString() ?? '',
  };
}
