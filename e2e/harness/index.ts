import { test as base, expect } from '@playwright/test';
import type { Environment } from '../../server/src/platform/config/settings';
import { startTestServer } from '../../server/src/testing/server';
import { Windows } from './windows';

export { expect };
export { expectAccessible, screenshot } from './looks';
export { signIn } from './windows';

interface Fixtures extends Pick<Windows, 'phone' | 'office'> {
  /** The server's extra settings, for `test.use`. */
  environment: Environment;
  server: Awaited<ReturnType<typeof startTestServer>>;
  windows: Windows;
}

export const test = base.extend<Fixtures>({
  environment: [{}, { option: true }],
  async server({ environment }, use) {
    const server = await startTestServer({ environment });
    await use(server);
    await server.close();
  },
  async windows({ browser, server }, use) {
    const windows = new Windows(browser, server.url);
    await use(windows);
    await windows.close();
    expect(windows.problems).toEqual([]);
  },
  phone: ({ windows }, use) => use(windows.phone),
  office: ({ windows }, use) => use(windows.office),
});
