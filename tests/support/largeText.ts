import type { Page } from "@playwright/test";

type Fiber = { memoizedProps?: { maxFontSizeMultiplier?: number } | null; return: Fiber | null };

/**
 * Imitates the phone's text size setting, which a browser lacks, on the text that is on screen.
 * Like the phone, it respects each text's maxFontSizeMultiplier. A `scale` of 1 restores the text.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((textScale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
    for (const element of elements) element.dataset.fontSize ??= getComputedStyle(element).fontSize;
    for (const element of elements) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1] as Fiber | null;
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
      const multiplier = Math.min(textScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? textScale);
      element.style.fontSize = `${parseFloat(element.dataset.fontSize ?? "") * multiplier}px`;
    }
  }, scale);
}
