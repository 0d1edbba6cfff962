import { join } from 'node:path';
import { APP_PATH } from '@job-scouting/contract/addresses';
import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

/**
 * Fails on whatever axe-core finds serious or critical on the page as it is, in light and in dark. In the phone
 * app it also fails on a control under 44 points, and on text or a control that sticks out sideways.
 */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polled, because a change of theme or a fading sheet passes through colours of low contrast.
    await expect.poll(() => seriousViolations(page), { message: `axe-core, ${colorScheme}` }).toEqual([]);
  }
  if (!new URL(page.url()).pathname.startsWith(APP_PATH)) return;
  await expect.poll(() => page.evaluate(smallTargets), { message: 'targets under 44 points' }).toEqual([]);
  await expect.poll(() => page.evaluate(sidewaysOverflow), { message: 'sideways overflow' }).toEqual([]);
}

/** A link within a sentence is exempt, as in WCAG. */
function smallTargets() {
  const roles = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll(`button, a[href], input, select, textarea, ${roles.join()}`)]
    .filter((control) => control.checkVisibility() && getComputedStyle(control).display !== 'inline')
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const name = control.ariaLabel ?? control.textContent;
      return Math.round(Math.min(width, height)) < 44 ? `${name}: ${width}×${height}` : [];
    });
}

/** A row that scrolls sideways, and a line that ends in an ellipsis, hold more than they show by design. */
function sidewaysOverflow() {
  function stickingOut(element: Element): string[] {
    if (!element.checkVisibility()) return [];
    const { left, right } = element.getBoundingClientRect();
    const content = element.textContent || element.ariaLabel;
    if (content && (left < -1 || right > innerWidth + 1)) {
      return [`${content.slice(0, 60)}: from ${left} to ${right}`];
    }
    const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
    if ((overflowX === 'auto' && overflowY === 'hidden') || textOverflow === 'ellipsis') return [];
    return [...element.children].flatMap(stickingOut);
  }
  return stickingOut(document.body);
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
