import type { Page } from "@playwright/test";

import { OTHER_SIZES, STANDARD_SIZE } from "@tests/support/capture";
import { startAllCards } from "@tests/support/chartCards";
import { expect, test } from "@tests/support/phone";

/** Returns the names of the visible buttons whose centre or edge midpoints are covered or outside the window. */
function findCoveredButtons(page: Page): Promise<string[]> {
  return page.getByRole("button").evaluateAll((buttons) =>
    buttons
      .filter((button) => {
        const { x, y, width, height } = button.getBoundingClientRect();
        return [
          [0.5, 0.5],
          [0.1, 0.5],
          [0.9, 0.5],
          [0.5, 0.1],
          [0.5, 0.9],
        ].some(([u = 0, v = 0]) => !button.contains(document.elementFromPoint(x + u * width, y + v * height)));
      })
      .map((button) => button.ariaLabel ?? button.textContent),
  );
}

test("four cards cover no control at any window size", async ({ phone, page }) => {
  await startAllCards(phone);

  for (const [layout, size] of Object.entries({ standard: STANDARD_SIZE, ...OTHER_SIZES })) {
    await page.setViewportSize(size);
    await expect.poll(() => findCoveredButtons(page), { message: layout }).toEqual([]);
    await expect(page.getByRole("group", { name: /^Course/ })).toBeInViewport({ ratio: 1 });
  }
});

test("a long sheet is dragged up to its second stop, and keeps its footer in the window", async ({ phone, page }) => {
  await phone.open();
  await phone.openMenuItem("Plan a route");
  const title = page.getByRole("heading", { name: "Plan a route" });
  const goButton = page.getByRole("button", { name: "Go", exact: true });
  const lastButton = page.getByRole("button", { name: "Increase air draft" });
  await expect(goButton).toBeInViewport({ ratio: 1 });
  await expect(lastButton).not.toBeInViewport();
  await phone.swipe({ x: 200, y: ((await title.boundingBox())?.y ?? 0) + 10 }, { x: 200, y: 100 });

  await expect(lastButton).toBeInViewport({ ratio: 1 });
  await expect(goButton).toBeInViewport({ ratio: 1 });
});
