import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalog } from './catalog';
import { LIMITS } from './limits';
import { termsInput } from './terms';

const YEARLY = { currency: 'JPY', payPeriod: 'year' };
const payFrom = (payMin) => termsInput.safeParse({ ...YEARLY, payMin }).data?.payMin;
const faultsOf = (terms) => termsInput.safeParse(terms).error?.issues.map(({ path }) => path.join('.'));

test.each([
  ['7,200,000', 7_200_000],
  [' ７，２００，０００ ', 7_200_000],
  ['￥7200000', 7_200_000],
  ['720万円', 7_200_000],
  ['1,200万', 12_000_000],
  ['1.1億', 110_000_000],
  ['$85K', 85_000],
  ['85.5k', 85_500],
  ['85,000.00', 85_000],
  ['48.000 €', 48_000],
  ['0', 0],
])('the amount %s is %d', (typed, amount) => {
  expect(payFrom(typed)).toBe(amount);
});

test.each([
  '12.50',
  '1,5',
  '0.500',
  '7,20,0',
  '1,000.000',
  '-5',
  '1e6',
  '5-6',
  'lots',
  12.5,
  -1,
  LIMITS.pay + 1,
  true,
])('the amount %s is refused rather than guessed at', (payMin) => {
  expect(faultsOf({ ...YEARLY, payMin })).toEqual(['payMin']);
});

test('an amount is read back from the way that any reader is shown it', () => {
  const locale = fc.constantFrom('en', 'ja', 'de', 'de-CH', 'fr', 'en-IN', 'ar-EG', 'pt-BR', 'sv');
  const readBack = fc.property(fc.integer({ min: 0, max: LIMITS.pay }), locale, (amount, each) => {
    expect(payFrom(amount.toLocaleString(each))).toBe(amount);
  });
  fc.assert(readBack, { seed: 16, numRuns: 1000 });
});

test('pay needs a known currency and a period, and a range that rises', () => {
  expect(faultsOf({ payMax: 100 })).toEqual(['currency', 'payPeriod']);
  expect(faultsOf({ ...YEARLY, payMin: 1, currency: 'YEN' })).toEqual(['currency']);
  expect(faultsOf({ ...YEARLY, payMin: 2, payMax: 1 })).toEqual(['payMax']);
  expect(termsInput.parse({ payMin: 2, payMax: 2, currency: ' ｕｓｄ', payPeriod: 'hour' }).currency).toBe(
    'USD',
  );
});

test('terms left empty are absent, and terms that state nothing are null', () => {
  expect(termsInput.parse({ payMin: '', payMax: null, place: ' ', workStyle: 'remote' })).toEqual({
    workStyle: 'remote',
  });
  expect(termsInput.parse({ employment: '', place: null })).toBeNull();
});

test('a catalogue names its currency, and one without still loads', () => {
  const entries = [{ id: 'one', label: 'One' }];
  const lists = { jobTypes: entries, areas: entries, industries: entries };
  expect([lists, { ...lists, currency: 'EUR' }].map((file) => catalog.parse(file).currency)).toEqual([
    'JPY',
    'EUR',
  ]);
});
