import { expect, test } from 'vitest';
import { splitSkills } from './skill-list';

test.each([
  ['Rust, Kotlin', ['Rust', 'Kotlin']],
  ['Rust\r\nKotlin\n\n', ['Rust', 'Kotlin']],
  ['Rust;Kotlin\tGo | Zig', ['Rust', 'Kotlin', 'Go', 'Zig']],
  ['経理、中国語，接客', ['経理', '中国語', '接客']],
  ['• Rust\n- Kotlin\n・経理\n2. Go', ['Rust', 'Kotlin', '経理', 'Go']],
  ['Excel (macros, pivots), CI/CD', ['Excel (macros, pivots)', 'CI/CD']],
  ['10,000 words a day', ['10,000 words a day']],
  [' , \u200b;', []],
])('%j lists %j', (typed, skills) => expect(splitSkills(typed)).toEqual(skills));
