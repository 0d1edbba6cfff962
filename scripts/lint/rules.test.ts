import { ESLint } from 'eslint';
import { describe, expect, test } from 'vitest';
import { ROOT } from '../lib/run.js';

const eslint = new ESLint({ cwd: ROOT });

async function complaints(filePath, code) {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.map(({ message }) => message).join('\n');
}

const WAYS_TO_IMPORT = [
  (path) => `import { table } from '${path}'; export const copy = table;`,
  (path) => `import '${path}';`,
  (path) => `export const loaded = await import('${path}');`,
  (path) => `export type Loaded = typeof import('${path}');`,
  (path) => `export { table } from '${path}';`,
  (path) => `export * from '${path}';`,
  (path) => `export const loaded = require('${path}');`,
];

describe('the project’s own lint rules', { timeout: 120_000 }, () => {
  test.each([
    ['server/src/search/a.ts', '../db/identity', /identity table/],
    ['server/src/scouts/deep/a.ts', '../../profiles/../db/identity.ts', /identity table/],
    ['server/src/platform/a.ts', '@job-scouting/server/src/db/identity.js', /identity table/],
    ['server/src/a.ts', './db/identity', /identity table/],
    ['bench/load.ts', '../server/src/db/identity', /identity table/],
    ['server/src/inbox/a.ts', '../scouts/send', /floors below/],
    ['server/src/scouts/a.ts', '../events', /floors below/],
    ['server/src/db/a.ts', '../app', /floors below/],
    ['server/src/chat/a.ts', '../testing/server', /Only tests/],
    ['server/src/billing/a.ts', '../db/users', /a floor in/],
    ['mobile/app/a.ts', '../../server/src/app', /but contract/],
    ['office/src/a.ts', '@job-scouting/mobile/constants/colors', /but contract/],
    ['contract/src/a.ts', '../../server/src/app', /but contract/],
  ])('%s cannot import %s in any way', async (file, path, reason) => {
    for (const way of WAYS_TO_IMPORT) expect(await complaints(file, way(path)), way(path)).toMatch(reason);
  });

  test.each([
    ['server/src/disclosure/a.ts', '../db/identity'],
    ['server/src/profiles/a.ts', '../db/identity'],
    ['server/src/search/a.test.ts', '../db/identity'],
    ['bench/seed.ts', '../server/src/db/identity'],
    ['server/src/chat/a.ts', '../scouts/send'],
    ['server/src/platform/a.ts', '../db/users'],
    ['server/src/a.ts', './demo/seed'],
    ['server/src/testing/a.ts', '../app'],
    ['mobile/app/a.ts', '@job-scouting/contract/scouts'],
  ])('%s can import %s', async (file, path) => {
    expect(await complaints(file, WAYS_TO_IMPORT[0](path))).toBe('');
  });

  test('a reader of the identity table cannot re-export it', async () => {
    expect(await complaints('server/src/db/all.ts', `export * from './identity';`)).toMatch(/Re-exporting/);
  });

  test('the server cannot import by a computed name', async () => {
    expect(await complaints('server/src/search/a.ts', 'await import(`../db/identity`);')).toMatch(
      /plain string/,
    );
  });

  test.each([`'#fff'`, `'#091E60'`, `'0 1px 2px rgba(0, 0, 0, 0.1)'`, '`rgb(${1}, 0, 0)`', `'white'`])(
    'the colour %s stays in the app’s constants',
    async (colour) => {
      const code = `export const style = { shadowColor: ${colour} };`;
      expect(await complaints('mobile/components/a.tsx', code)).toMatch(/Colours live/);
      expect(await complaints('mobile/constants/a.ts', code)).toBe('');
    },
  );

  test.each(['server/src/a.ts', 'mobile/a.test.tsx', 'e2e/a.spec.ts'])('%s cannot use any', async (file) => {
    expect(await complaints(file, 'export const value: any = 1;')).toMatch(/Unexpected any/);
  });
});
