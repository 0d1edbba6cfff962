import type { Page } from '@playwright/test';

const SCALE = 2;

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Stands in for a phone's text size of 200%, from the next page load. react-native-web has no such setting: it
 * reports a scale of 1, and drops the props with which a text limits its own growth.
 */
export async function enlargeText(page: Page) {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1', `fontScale:${SCALE}`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.addInitScript(scaleTexts, SCALE);
}

function scaleTexts(scale: number) {
  function limitOf(element: Element) {
    const own = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
      Fiber | undefined;
    for (let fiber = own?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return scale;
  }
  const scaled = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
      if (scaled.has(element)) continue;
      scaled.add(element);
      const factor = Math.min(scale, limitOf(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Words that are split over two lines. An address or a code has nowhere else to break. */
export function brokenWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const broken: string[] = [];
  while (texts.nextNode()) {
    const node = texts.currentNode;
    for (const { 0: word, index } of node.textContent?.matchAll(/(?<!\S)\p{L}\p{Ll}+(?=[,.?]?(\s|$))/gu) ??
      []) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}
