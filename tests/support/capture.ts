import type { Phone } from "@tests/support/phone";

/** Waits until two consecutive frames are equal, or a spinner has had its time. */
async function takeSettledScreenshot({ page }: Phone, path: string): Promise<void> {
  let previous = await page.screenshot();
  for (let attempt = 0; attempt < 6; attempt++) {
    const current = await page.screenshot({ path });
    if (current.equals(previous)) return;
    previous = current;
  }
}

/** Writes screenshots/`name`-day.png and -night.png of the current state. */
export async function capture(phone: Phone, name: string): Promise<void> {
  for (const theme of ["night", "day"] as const) {
    await phone.updateSettings({ theme });
    if (await phone.page.getByTitle("Chart", { exact: true }).isVisible()) await phone.waitForChart();
    await takeSettledScreenshot(phone, `screenshots/${name}-${theme}.png`);
  }
}
