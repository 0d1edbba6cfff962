import { namesCompany } from '@job-scouting/contract/company-names';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkedNameIndexOf, nameIndexOf } from './name-index';

const WORDS = 'Kumo,Kumo Co,Electric,Grün,Gruen,Båt,Baat,at,Company,International,山猫,a,2020'.split(',');
const phrase = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(' ', ' ', '', ', ')), {
    minLength: 1,
    maxLength: 4,
  })
  .map((parts) => parts.flat().join(''));

test('the index finds every name that a text names', () => {
  const drawn = fc.sample(fc.tuple(phrase, phrase), { seed: 1, numRuns: 5000 });
  const pairs = [['Care at Home', 'CareAtHome Services'], ...drawn].filter(([text, name]) =>
    namesCompany(text, name),
  );
  const missed = pairs.filter(([typed, known]) => {
    const [text, name] = [nameIndexOf(typed), checkedNameIndexOf(known)];
    return !text.runs.includes(name.head) && !name.runs.includes(text.head);
  });
  expect(pairs.length).toBeGreaterThan(300);
  expect(missed).toEqual([]);
});
