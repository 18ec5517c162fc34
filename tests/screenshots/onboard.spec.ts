import { ANCHORAGE, armAnchorWatch, deliverFixes, offsetFromAnchorage, updateBoat } from "@tests/support/boat";
import { capture } from "@tests/support/capture";
import { startAllCards } from "@tests/support/chartCards";
import { expect, test } from "@tests/support/phone";
import { openWithTraffic, SAMPLE_DREDGER } from "@tests/support/traffic";
import { getDefaultSettings } from "@/settings/state";

const SWING = Array.from({ length: 40 }, (_, index) => {
  const angleRad = 3 + 0.9 * Math.sin(index / 4);
  const distanceM = 16 + index / 10 + 2 * Math.sin(index / 1.7);
  return offsetFromAnchorage(distanceM * Math.cos(angleRad), distanceM * Math.sin(angleRad));
});

const TRIP = Array.from({ length: 90 }, (_, index) => ({
  ...offsetFromAnchorage(index * 22 - 1000, 300 * Math.sin(index / 16)),
  speedKn: index > 35 && index < 55 ? 2.5 + Math.sin(index) : 13 + 2 * Math.sin(index / 5),
}));

test("anchor alert", async ({ phone, page }) => {
  await phone.open();
  await updateBoat(phone, { position: ANCHORAGE });
  await phone.press("Anchor");
  await expect(page.getByRole("button", { name: "Start watch" })).toBeEnabled();
  await capture(phone, "anchor-setup");
  await phone.tapChart(offsetFromAnchorage(0, 36));
  await capture(phone, "anchor-setup-outside");
  await phone.press("Close");

  await armAnchorWatch(phone);
  await deliverFixes(phone, SWING, 10_000);
  await updateBoat(phone, { hasSignal: true });
  await capture(phone, "anchor-holding");
  await phone.press("Close");
  await capture(phone, "anchor-card");
  await updateBoat(phone, { position: offsetFromAnchorage(-44, 8) });
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(phone, "anchor-alarm");
  await deliverFixes(phone, [offsetFromAnchorage(-20)]);
  await phone.press("Silence alarm");
  await phone.advanceClock(12 * 60_000);
  await capture(phone, "anchor-gps-lost");

  await page.evaluate(() => void (window.leadline.notifications.permission.access = "denied"));
  await phone.press("Silence alarm");
  await updateBoat(phone, { hasSignal: true });
  await phone.restart();
  await phone.press("Anchor");
  await expect(page.getByText("The watch had a gap")).toBeVisible();
  await capture(phone, "anchor-warnings");
});

test("tracks", async ({ phone, page }) => {
  await phone.open();
  await updateBoat(phone, { hasSignal: false });
  await phone.showChartAt(ANCHORAGE, 13.3);
  await phone.press("Record");
  await deliverFixes(phone, TRIP, 5000);
  await updateBoat(phone, { hasSignal: true, speedKn: 14.2, courseDeg: 30 });
  await capture(phone, "track-recording");
  await updateBoat(phone, { hasSignal: false });
  await phone.advanceClock(2 * 3_600_000);
  await phone.restart();
  await capture(phone, "track-interrupted");
  await phone.press("Stop and save");
  await expect(page.getByRole("img", { name: /Speed graph/ })).toBeVisible();
  await capture(phone, "track-detail");
  await phone.press("Close");
  await page.evaluate(() => void (window.leadline.location.permission.access = "approximate"));
  await phone.press("Record");
  await capture(phone, "track-access-refused");
  await phone.press("Close");
  await phone.openMenuItem("Saved");
  await phone.choose("Tracks");
  await capture(phone, "track-list");
});

test("live position and traffic", async ({ phone, page }) => {
  await openWithTraffic(phone);
  await updateBoat(phone, { position: offsetFromAnchorage(-300, -150), speedKn: 8, courseDeg: 80 });
  await phone.press("Follow my boat");
  await expect(page.getByRole("group", { name: "Speed 8.0 kn" })).toBeVisible();
  await phone.showChartAt(ANCHORAGE, 12.5);
  await capture(phone, "position-following");
  await phone.tapChart(SAMPLE_DREDGER);
  await capture(phone, "traffic-vessel");
  await phone.press("Close");
  await phone.setAirplaneMode(true);
  await updateBoat(phone, { hasSignal: false });
  await phone.advanceClock(4 * 60_000);
  await capture(phone, "position-lost-traffic-offline");
});

test("all cards at once", async ({ phone }) => {
  await startAllCards(phone);
  await capture(phone, "chart-all-cards");
  await phone.updateSettings({
    layers: { ...getDefaultSettings(true).layers, traffic: true, weather: true, relief: true },
  });
  await phone.press("Mark my position");
  await expect(phone.page.getByText(/^Saved “/)).toBeVisible();
  // Setting the clock back keeps the toast on screen for every layout.
  await phone.advanceClock(-120_000);
  await capture(phone, "chart-all-cards-and-layers");
});
