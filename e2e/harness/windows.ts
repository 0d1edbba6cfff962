import { APP_PATH, OFFICE_PATH } from '@job-scouting/contract/addresses';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

/** A demo account's name, new or known, or an account that the test server made. */
type Account = string | { loginHint: string };

interface WindowOptions extends BrowserContextOptions {
  /** Where to go once signed in, from the surface's root: `scouts/ID`, or `#reports`. */
  path?: string;
}

const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const DESK = { width: 1440, height: 900 };
const DESKTOP = { width: 1280, height: 800 };

/** Presses the demo provider's button, and names the account so that the provider asks nothing. */
export async function signIn(page: Page, account: Account) {
  const loginHint = typeof account === 'string' ? account : account.loginHint;
  await page.route(
    '**/auth/demo/start?*',
    (route) => route.continue({ url: `${route.request().url()}&${new URLSearchParams({ loginHint })}` }),
    { times: 1 },
  );
  const button = page.getByRole('button', { name: /^Continue with .*demo/i });
  await Promise.all([page.waitForResponse('**/auth/social'), button.click()]);
  await page
    .getByRole('button', { name: /^(Account menu|Sign out)$/ })
    .first()
    .waitFor();
}

/** Browser windows on one server, each with its own storage, and whatever went wrong in them. */
export class Windows {
  /** Uncaught errors, breaches of the content security policy, and requests to other hosts. */
  readonly problems: string[] = [];
  readonly #contexts: BrowserContext[] = [];

  constructor(
    readonly browser: Browser,
    readonly serverUrl: string,
  ) {}

  /** The phone app's web build. Without an account it is signed out. */
  phone = (account?: Account, options?: WindowOptions) =>
    this.#open(APP_PATH, account, { viewport: PHONE, ...options });

  office = (account?: Account, options?: WindowOptions) =>
    this.#open(OFFICE_PATH, account, { viewport: DESKTOP, ...options });

  async close() {
    await Promise.all(this.#contexts.map((context) => context.close()));
  }

  async #open(root: string, account: Account | undefined, { path = '', ...options }: WindowOptions) {
    const context = await this.browser.newContext({ baseURL: this.serverUrl, ...options });
    this.#contexts.push(context);
    await this.#watch(context);
    const page = await context.newPage();
    if (account) {
      await page.goto(root);
      await signIn(page, account);
    }
    if (!account || path) await page.goto(root + path);
    return page;
  }

  async #watch(context: BrowserContext) {
    context.on('weberror', (failure) => this.problems.push(`Uncaught: ${failure.error().stack}`));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) this.problems.push(message.text());
    });
    // A route that a test adds later comes first, so a test can still stand in for an outside page.
    await context.route(
      (url) => url.origin !== this.serverUrl,
      (route) => {
        this.problems.push(`Request to another host: ${route.request().url()}`);
        return route.abort();
      },
    );
  }
}
