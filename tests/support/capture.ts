import { findAccessibilityViolations } from "@tests/support/accessibility";
import { scaleText } from "@tests/support/largeText";
import { expect, type Phone, test } from "@tests/support/phone";

/** Each capture extends its test's timeout by this much. */
const CAPTURE_TIMEOUT_MS = 60_000;

export const STANDARD_SIZE = { width: 390, height: 844 };
export const OTHER_SIZES = { narrow: { width: 320, height: 568 }, landscape: { width: 844, height: 390 } };

/** Writes the picture once two consecutive frames are equal, or a spinner has had its time. */
async function takeSettledScreenshot(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < 6; attempt++) {
    if (await page.getByTitle("Chart", { exact: true }).isVisible()) await phone.waitForChart();
    const current = await page.screenshot({ path: `screenshots/${name}.png` });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

async function captureLayouts(phone: Phone, name: string): Promise<void> {
  for (const [layout, size] of Object.entries(OTHER_SIZES)) {
    await phone.page.setViewportSize(size);
    await takeSettledScreenshot(phone, `${name}-${layout}`);
  }
  await phone.page.setViewportSize(STANDARD_SIZE);
  await scaleText(phone.page, 2);
  await takeSettledScreenshot(phone, `${name}-large-text`);
  await scaleText(phone.page, 1);
}

/**
 * Writes screenshots/`name`-day.png and -night.png of the current state.
 * SCREENSHOT_CHECKS=all adds the other layouts and the accessibility check.
 */
export async function capture(phone: Phone, name: string): Promise<void> {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  const hasAllChecks = process.env.SCREENSHOT_CHECKS === "all";
  for (const theme of ["night", "day"] as const) {
    await phone.updateSettings({ theme });
    await takeSettledScreenshot(phone, `${name}-${theme}`);
    if (hasAllChecks) expect.soft(await findAccessibilityViolations(phone.page), `${name}-${theme}`).toEqual([]);
  }
  if (hasAllChecks) await captureLayouts(phone, name);
}
