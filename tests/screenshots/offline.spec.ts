import { openSignedIn } from "@tests/support/accounts";
import { API_URL } from "@tests/support/addresses";
import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import { getSamplePosition, openRegionPicker } from "@tests/support/regions";

const DAY_MS = 24 * 3600 * 1000;

test("offline charts on the free plan", async ({ phone }) => {
  await phone.open();
  await phone.openMenuItem("Offline charts");
  await capture(phone, "offline-free");
});

test("choosing a region", async ({ phone, page }) => {
  await openSignedIn(phone, "premium");
  await phone.openMenuItem("Offline charts");
  await capture(phone, "offline-empty");
  await phone.press("Chart");
  await openRegionPicker(phone);
  await capture(phone, "offline-picker");
  await phone.setAirplaneMode(true);
  await phone.tapChart(getSamplePosition(500, 500));
  await expect(page.getByText("Downloading needs a connection")).toBeVisible();
  await capture(phone, "offline-picker-offline");
});

test("a region from download to expiry", async ({ phone, page }) => {
  await openSignedIn(phone, "premium");
  await openRegionPicker(phone);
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
  await phone.press("Show on chart");
  await capture(phone, "offline-outline");
  await phone.advanceClock(91 * DAY_MS);
  await phone.press("All offline charts");
  await capture(phone, "offline-expired");
  await phone.advanceClock(365 * DAY_MS);
  await capture(phone, "offline-locked");
});
