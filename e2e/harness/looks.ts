import { join } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

/** Fails on whatever axe-core finds serious or critical on the page as it is, in light and in dark. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polled, because a change of theme or a fading sheet passes through colours of low contrast.
    await expect.poll(() => seriousViolations(page), { message: `axe-core, ${colorScheme}` }).toEqual([]);
  }
}

function seriousViolations(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
  });
}

/** Saves NAME-light.png and NAME-dark.png in SCREENSHOT_DIR, or else in the test's own folder. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR ?? test.info().outputDir;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestAnimationFrame)));
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`), animations: 'disabled' });
  }
}
