import * as z from 'zod';
import { parseAmount } from './amounts';
import { text } from './fields';
import { LIMITS } from './limits';

const PAY_PERIODS = ['year', 'month', 'hour'] as const;
const EMPLOYMENTS = ['fullTime', 'partTime', 'contract', 'internship'] as const;
export const WORK_STYLES = ['onSite', 'hybrid', 'remote'] as const;

/** What a scout or a position offers. A term that was not stated is absent. */
export const terms = z
  .object({
    /** In whole units of `currency`. */
    payMin: z.int(),
    payMax: z.int(),
    currency: z.string(),
    payPeriod: z.enum(PAY_PERIODS),
    employment: z.enum(EMPLOYMENTS),
    workStyle: z.enum(WORK_STYLES),
    place: z.string(),
  })
  .partial();
export type Terms = z.output<typeof terms>;

const CURRENCY_FAULT = 'Enter a currency code such as JPY or USD';

/** ISO 4217's currencies in use. Hermes cannot list them. */
const CURRENCIES =
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF
IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP
MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK
SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VED VES VND VUV WST XAF XCD
XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s/);

export const currency = z
  .string(CURRENCY_FAULT)
  .overwrite((value) => value.normalize('NFKC').trim().toUpperCase())
  .refine((value) => CURRENCIES.includes(value), CURRENCY_FAULT);

const AMOUNT_FAULT = 'Enter a whole amount, such as 6,000,000';

const amount = z
  .union([z.number(), z.string().max(40, AMOUNT_FAULT).transform(parseAmount)], AMOUNT_FAULT)
  .pipe(
    z
      .int(AMOUNT_FAULT)
      .min(0, AMOUNT_FAULT)
      .max(LIMITS.pay, `Enter at most ${LIMITS.pay.toLocaleString('en')}`),
  );

const blank = z.string().trim().length(0);

/** A form sends "" for a term left empty, and a program may send null or nothing. */
function unlessEmpty<Schema extends z.ZodType>(schema: Schema) {
  const dropEmpty = (value: z.input<Schema> | '' | null) =>
    value === null || blank.safeParse(value).success ? undefined : value;
  return z.preprocess(dropEmpty, schema.optional()).optional();
}

/** Null when it states nothing. */
export const termsInput = z
  .object({
    payMin: unlessEmpty(amount),
    payMax: unlessEmpty(amount),
    currency: unlessEmpty(currency),
    payPeriod: unlessEmpty(z.enum(PAY_PERIODS)),
    employment: unlessEmpty(z.enum(EMPLOYMENTS)),
    workStyle: unlessEmpty(z.enum(WORK_STYLES)),
    place: unlessEmpty(text(LIMITS.place)),
  })
  .superRefine(({ payMin, payMax, ...given }, context) => {
    const refuse = (term: keyof Terms, message: string) =>
      context.addIssue({ code: 'custom', path: [term], message });
    if (payMin === undefined && payMax === undefined) return;
    if (!given.currency) refuse('currency', 'Pay needs a currency');
    if (!given.payPeriod) refuse('payPeriod', 'Pay needs a period: year, month or hour');
    if ((payMin ?? 0) > (payMax ?? Infinity)) refuse('payMax', 'This is less than the lowest pay');
  })
  .transform((given): Terms | null =>
    Object.values(given).some((term) => term !== undefined) ? given : null,
  );
export type TermsInput = z.input<typeof termsInput>;
