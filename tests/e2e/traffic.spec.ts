import { expect, test } from "@tests/support/phone";
import { openWithTraffic, SAMPLE_DREDGER } from "@tests/support/traffic";

test("a vessel from the server's feed is drawn and opens its sheet", async ({ phone, page }) => {
  await openWithTraffic(phone);
  await expect(page.getByText("Traffic · Sample data")).toBeVisible();
  await expect.poll(async () => JSON.stringify(await phone.getDrawnFeatures())).toContain("SAMPLE DREDGER");

  await phone.tapChart(SAMPLE_DREDGER);

  await expect(page.getByRole("dialog", { name: "SAMPLE DREDGER" })).toContainText("Dredger · 148 ft");
});

test("the traffic layer says when it is offline", async ({ phone, page }) => {
  await openWithTraffic(phone);

  await phone.setAirplaneMode(true);

  await expect(page.getByText("Offline – no live traffic")).toBeVisible();
});
