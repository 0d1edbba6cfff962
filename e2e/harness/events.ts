import type { EventInput } from '@job-scouting/contract/events';
import type { Page } from '@playwright/test';
import { eventAt, publishEvent } from '../../server/src/testing/events';

/** Publishes a session that is three days ahead, unless `changes` say otherwise. */
export function hostEvent(host: Parameters<typeof publishEvent>[0], changes: Partial<EventInput> = {}) {
  return publishEvent(host, { ...eventAt(new Date().toISOString()), ...changes });
}

export const tab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name }).filter({ visible: true });
export const toast = (page: Page, words: string) => page.getByRole('alert').filter({ hasText: words });
export const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

/** The next such call gets what a server answers when it has crashed. */
export function failOnce(page: Page, url: string) {
  return page.route(url, (route) => route.fulfill({ status: 500, body: 'Internal Server Error' }), {
    times: 1,
  });
}
