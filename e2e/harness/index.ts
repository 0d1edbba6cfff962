import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/src/testing/server';
import { Windows } from './windows';

export { expect };
export { expectAccessible, screenshot } from './looks';
export { signIn } from './windows';

interface Fixtures extends Pick<Windows, 'phone' | 'office'> {
  server: Awaited<ReturnType<typeof startTestServer>>;
  windows: Windows;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startTestServer();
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
