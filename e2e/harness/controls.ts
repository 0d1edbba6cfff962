import type { Locator, Page } from '@playwright/test';

// Screens lower in the stack stay in the page, so these find only what a person can see.
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const inSheet = (page: Page, name: string) => button(page.getByRole('dialog'), name);
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name }).filter({ visible: true });
export const toast = (page: Page, words: string) => page.getByRole('alert').filter({ hasText: words });
