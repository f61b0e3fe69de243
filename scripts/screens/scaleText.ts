import type { Page } from 'playwright-core';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

/**
 * Applies a system text size to the rendered page, as a phone would. A browser has no such
 * setting, and `maxFontSizeMultiplier` does not reach the DOM, so it is read from the React tree.
 */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const fontSizes = new Map<HTMLElement, number>();
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], span, input')) {
      let fiber: ReactFiber | null | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = 1 } = fiber?.memoizedProps ?? {};
      const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
      fontSizes.set(
        element,
        parseFloat(getComputedStyle(element).fontSize) * Math.min(scale, maxScale),
      );
    }
    for (const [element, fontSize] of fontSizes) element.style.fontSize = `${fontSize}px`;
  }, textScale);
  await page.waitForTimeout(500);
}
