import type { Page } from "@playwright/test";

type Hook = { memoizedState?: { fontScale?: number } | null; queue?: { dispatch(state: object): void }; next?: Hook };

type Fiber = {
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  memoizedState?: Hook;
  return: Fiber | null;
};

/** Sets the `fontScale` that useWindowDimensions returns, which react-native-web fixes at 1. */
async function setFontScale(page: Page, scale: number): Promise<void> {
  await page.evaluate(async (fontScale) => {
    const fibers = new Set<Fiber>();
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1] as Fiber | null;
      for (; fiber; fiber = fiber.return) fibers.add(fiber);
    }
    for (const fiber of fibers) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next)
        if (hook.memoizedState?.fontScale)
          hook.queue?.dispatch({ width: innerWidth, height: innerHeight, scale: devicePixelRatio, fontScale });
    }
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }, scale);
}

/**
 * Imitates the phone's text size setting, which a browser lacks, on the text that is on screen.
 * Like the phone, it respects each text's maxFontSizeMultiplier. A `scale` of 1 restores the text.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await setFontScale(page, scale);
  await page.evaluate((textScale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
    for (const element of elements) element.dataset.fontSize ??= getComputedStyle(element).fontSize;
    for (const element of elements) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1] as Fiber | null;
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
      if (fiber?.memoizedProps?.allowFontScaling === false) continue;
      const multiplier = Math.min(textScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? textScale);
      element.style.fontSize = `${parseFloat(element.dataset.fontSize ?? "") * multiplier}px`;
    }
  }, scale);
}
