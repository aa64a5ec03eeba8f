import type { Page } from '@playwright/test';

/** Sets the browser's own text size, as its settings page would. */
export async function setTextScale(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** The text and controls that stick out of the window's sides. A table made to scroll sideways may. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto], button, input, [role=tab], [role=slider]')]
      .filter((element) => {
        if (!element.checkVisibility()) return false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (
            getComputedStyle(parent).overflowX === 'auto' &&
            getComputedStyle(parent).overflowY === 'hidden'
          )
            return false;
        }
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent ?? ''),
  );
}
