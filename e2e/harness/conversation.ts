import type { Page } from '@playwright/test';

// Screens lower in the stack stay in the page, so these find only what a person can see.
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** The thread's rows, newest first, as the page holds them. */
export const messages = (page: Page) => page.getByTestId('message');

export async function say(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}
