import { expect, test } from "@tests/support/phone";
import { getSamplePosition, listDrawnLayers } from "@tests/support/regions";

const TARGETS = [
  { eastM: 2300, northM: -650, title: "Sample Harbor Channel Buoy 1", expectedText: "Flashes green every 4 s" },
  { eastM: 1750, northM: 250, title: "Sample Schooner", expectedText: "26 ft" },
  { eastM: 480, northM: 380, title: "Seal Rock", expectedText: "Right at the surface at low tide" },
  { eastM: -2200, northM: 620, title: "Sample Bait & Tackle", expectedText: "Shop" },
  { eastM: -1440, northM: -1500, title: "Heron Gut Bridge", expectedText: "9 ft" },
  { eastM: 3000, northM: -1300, title: "Open water", expectedText: "Charted depth at low water" },
  { eastM: -2900, northM: 1500, title: "Land", expectedText: "Weather and tide here" },
  { eastM: 9000, northM: 0, title: "Uncharted", expectedText: "There is no chart here" },
];

test("a tap describes a buoy, a wreck, a rock, a POI, a bridge, water, land and uncharted sea", async ({ phone }) => {
  await phone.open();
  for (const { eastM, northM, title, expectedText } of TARGETS) {
    await phone.showChartAt(getSamplePosition(eastM, northM), 14);
    await phone.tapChart(getSamplePosition(eastM, northM));
    await expect(phone.page.getByRole("dialog", { name: title })).toContainText(expectedText);
    await phone.press("Close");
  }
});

test("tiles that were missing load when the connection returns", async ({ phone }) => {
  await phone.open();
  await phone.setAirplaneMode(true);
  await phone.showChartAt(getSamplePosition(3150, -2400), 14);
  await expect(phone.page.getByText("Offline – no chart data here")).toBeVisible();
  expect(await listDrawnLayers(phone)).not.toContain("seabed");

  await phone.setAirplaneMode(false);
  await expect(phone.page.getByText("Offline – no chart data here")).toBeHidden();
  await expect.poll(() => listDrawnLayers(phone)).toContain("seabed");
});
