import { expect, test } from "@tests/support/phone";
import { SAMPLE_BAY, saveWaypoints } from "@tests/support/sampleBay";

test.beforeEach(({ phone }) => phone.open());

test("a relaunch restores the last view", async ({ phone }) => {
  await phone.showChartAt(SAMPLE_BAY.codLedge, 14.5);
  await expect
    .poll(() => phone.page.evaluate(async () => (await window.leadline.storage.getMany(["chart-view"]))[0]))
    .toContain("14.5");
  await phone.restart();

  await expect
    .poll(() => phone.project(SAMPLE_BAY.codLedge))
    .toEqual({ x: expect.closeTo(195, 0), y: expect.closeTo(422, 0) });
});

test("a reloaded renderer page gets its waypoints back", async ({ phone, page }) => {
  await saveWaypoints(phone, [{ name: "Weed edge", ...SAMPLE_BAY.openWater }]);
  await phone.showChartAt(SAMPLE_BAY.openWater, 14);
  await page.getByTitle("Chart", { exact: true }).evaluate((frame: HTMLIFrameElement) => {
    return new Promise((resolve) => Object.assign(frame, { onload: resolve, srcdoc: `${frame.srcdoc} ` }));
  });
  await phone.waitForChart();

  await expect.poll(async () => JSON.stringify(await phone.getDrawnFeatures())).toContain("Weed edge");
});

test("shows the offline banner outside a downloaded region", async ({ phone, page }) => {
  await phone.setAirplaneMode(true);

  await expect(page.getByText("Offline – no chart data here")).toBeVisible();
});
