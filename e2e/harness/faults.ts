import type { Page } from '@playwright/test';

/** The next such call gets what a server answers when it has crashed. */
export function failOnce(page: Page, url: string) {
  return page.route(url, (route) => route.fulfill({ status: 500, body: 'Internal Server Error' }), {
    times: 1,
  });
}
