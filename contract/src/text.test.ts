import { expect, test } from 'vitest';
import { fold, isBlank, matchKey } from './text';

test.each([
  ['Vue.js', 'ＶＵＥ　ＪＳ'],
  ['Back\u2011end', 'back end'],
  ['F♯', 'f #'],
  ['HTML + CSS', 'html/css'],
  ['ﾏｰｹﾃｨﾝｸﾞ', 'まーけてぃんぐ'],
  ['データ・分析', 'でーた分析'],
  ['أَمْن', 'امن'],
  ['محاسبة', 'محاسبه'],
  ['Lark & Finch', 'lark and finch'],
  ['D’Arcy Crème', 'darcy creme'],
  ['Java™', '\u200eJava'],
  ['ISO ٩٠٠١', 'ISO-9001'],
])('%s and %s have one key', (one, other) => expect(matchKey(one)).toBe(matchKey(other)));

test.each([
  [['C', 'C++', 'C#']],
  [['.NET', 'Net']],
  [['IELTS 6.5', 'IELTS 65']],
  [['Network+', 'Network']],
  [['M&A', 'MA']],
  [['バス', 'パス', 'ハス']],
  [['🎨', '🎸', '---']],
])('%j stay apart', (labels) => expect(new Set(labels.map(matchKey)).size).toBe(labels.length));

test('folding keeps spaces, punctuation and whole syllables', () => {
  expect(fold('Café-Ｂar, ガイド 한국')).toBe('cafe-bar, がいど 한국');
});

test('a pile of marks is cut short', () => {
  expect(fold(`ก${'\u0e49\u0e38'.repeat(10_000)}`)).toHaveLength(9);
});

test('invisible characters are blank', () => expect(isBlank(' \u3164\u202d\u061c')).toBe(true));
