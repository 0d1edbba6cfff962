import { expect, test } from 'vitest';
import { redactorFor } from './redact';

const person = {
  fullName: 'Zoë Vexley',
  email: 'zv@example.com',
  phone: '090-1234-5678',
  publicCode: 'K7M2Q9XA',
};

test.each([
  ['Dear Zoë Vexley,', 'Dear [deleted],'],
  ['hi zoe! ms vexley?', 'hi [deleted]! ms [deleted]?'],
  ['Straße 5, ＶＥＸＬＥＹ 🎉', 'Straße 5, [deleted] 🎉'],
  ['Is ZV@Example.com right?', 'Is [deleted] right?'],
  ['We rang +81 90 1234 5678.', 'We rang [deleted].'],
  ['Hello K7M2Q9XA', 'Hello [deleted]'],
  ['We saw https://code.example/vexley', 'We saw [deleted]'],
  ['Sent to other@example.org', 'Sent to [deleted]'],
  ['Write to jobs@kumo.example or call 03-9876-5432', 'Write to jobs@kumo.example or call 03-9876-5432'],
])('%s becomes %s', (written, left) => {
  expect(redactorFor(person, ['Use other@example.org instead'])(written)).toBe(left);
});

test('a name without spaces is struck from running text', () => {
  const redact = redactorFor({ ...person, fullName: '佐藤 美香' }, []);
  expect(redact('佐藤美香さん、佐藤様へ')).toBe('[deleted]さん、[deleted]様へ');
});

test('a person who gave no name or contacts changes nothing', () => {
  const redact = redactorFor({ ...person, fullName: '', email: '', phone: null }, []);
  expect(redact('Call 03-9876-5432')).toBe('Call 03-9876-5432');
});
