import type { Page } from '@playwright/test';
import { button, field } from './controls';

/** The thread's rows, newest first, as the page holds them. */
export const messages = (page: Page) => page.getByTestId('message');

export async function say(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}
