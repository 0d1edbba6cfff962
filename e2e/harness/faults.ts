import type { Page } from '@playwright/test';

/** The next such call gets what a server answers when it has crashed. */
export function failOnce(page: Page, url: string) {
  return page.route(url, (route) => route.fulfill({ status: 500, body: 'Internal Server Error' }), {
    times: 1,
  });
}

export const isApi = ({ pathname }: URL) => !pathname.startsWith('/app/');

/** Holds back the reply to the next such write, until the returned function lets it through. */
export async function holdReply(page: Page, url: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  return release;
}

/** The next such writes reach the server, and their replies are lost. */
export async function loseReplies(page: Page, url: string, count: number) {
  await page.route(url, async (route) => {
    if (route.request().method() === 'GET' || count-- <= 0) return route.fallback();
    await route.fetch();
    await route.abort();
  });
}
