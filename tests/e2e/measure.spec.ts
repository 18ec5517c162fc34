import { expect, type Phone, test } from "@tests/support/phone";
import { SAMPLE_BAY, saveWaypoints } from "@tests/support/sampleBay";
import type { Position } from "@/geo/position";

/** A tap on a waypoint measures to its exact position, whatever pixel the finger hits. */
async function measureBetween(phone: Phone, from: Position, to: Position): Promise<void> {
  await saveWaypoints(phone, [
    { name: "From", ...from },
    { name: "To", ...to },
  ]);
  await phone.press("Measure");
  for (const position of [from, to]) {
    await phone.showChartAt(position, 14);
    await phone.tapChart(position);
    await expect(phone.page.getByRole("button", { name: "Clear" })).toBeEnabled();
  }
}

const ONE_MILE_NORTH = { lat: SAMPLE_BAY.openWater.lat + 1852 / 111_194.9, lon: SAMPLE_BAY.openWater.lon };

test.beforeEach(({ phone }) => phone.open());

test("acceptance 4: two points 1852 m apart measure 1.00 NM", async ({ phone, page }) => {
  await phone.openMenuItem("Settings");
  await phone.choose("Nautical");
  await phone.press("Chart");
  await measureBetween(phone, SAMPLE_BAY.openWater, ONE_MILE_NORTH);

  await expect(page.getByLabel("Total 1.00 NM")).toBeVisible();
});

test("Clear resets the points", async ({ phone, page }) => {
  await measureBetween(phone, SAMPLE_BAY.openWater, ONE_MILE_NORTH);
  await expect(page.getByLabel("Total 1.00 NM")).toBeVisible();
  await phone.press("Clear");

  await expect(page.getByLabel("Total 0.00 NM")).toBeVisible();
});

test("field case 8: measures the short way across longitude 180", async ({ phone, page }) => {
  await measureBetween(phone, { lat: -17, lon: 179.99 }, { lat: -17, lon: -179.99 });

  await expect(page.getByLabel("Total 1.15 NM")).toBeVisible();
});
