import { openSignedIn } from "@tests/support/accounts";
import { API_URL } from "@tests/support/addresses";
import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import { openRegionPicker } from "@tests/support/regions";

const DAY_MS = 24 * 3600 * 1000;

test("offline regions", async ({ phone }) => {
  test.slow();
  const { page } = phone;
  await openSignedIn(phone, "premium");
  await phone.openMenuItem("Offline charts");
  await capture(phone, "offline-empty");
  await phone.press("Chart");
  await openRegionPicker(phone);
  await capture(phone, "offline-picker");

  const catalogPattern = `${API_URL}/regions/catalog*`;
  await page.route(catalogPattern, () => {});
  await phone.press("Download");
  await expect(page.getByText(/Downloading · 9\d%/)).toBeVisible();
  await capture(phone, "offline-downloading");
  await page.evaluate(() => void (window.leadline.network.state.isWifi = false));
  await capture(phone, "offline-waiting");
  await page.unroute(catalogPattern);
  await page.evaluate(() => {
    window.leadline.regionFiles.state.isFull = true;
    window.leadline.network.state.isWifi = true;
  });
  await expect(page.getByText("The download stopped")).toBeVisible();
  await capture(phone, "offline-failed");

  await page.evaluate(() => void (window.leadline.regionFiles.state.isFull = false));
  await phone.press("Try again");
  await expect(page.getByText(/Ready · Expires/)).toBeVisible();
  await capture(phone, "offline-ready");
  await phone.advanceClock(91 * DAY_MS);
  await phone.press("Chart");
  await phone.openMenuItem("Offline charts");
  await capture(phone, "offline-expired");
  await phone.advanceClock(365 * DAY_MS);
  await capture(phone, "offline-locked");
});
