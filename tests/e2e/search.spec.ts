import { expect, test } from "@tests/support/phone";
import { openSearchResult, SAMPLE_BAY } from "@tests/support/sampleBay";

test.beforeEach(({ phone }) => phone.open());

test("finds a ramp and centres the chart on it", async ({ phone, page }) => {
  await openSearchResult(phone, "ramp", "Sampleton Town Ramp");

  await expect(page.getByRole("dialog", { name: "Sampleton Town Ramp" })).toBeVisible();
  await expect.poll(async () => (await phone.project(SAMPLE_BAY.townRamp)).x).toBeCloseTo(195, -1);
});

test("finds an accented place name without signal", async ({ phone, page }) => {
  await expect
    .poll(() => page.evaluate(async () => (await window.leadline.storage.getMany(["place-cache"]))[0]))
    .toContain("Île Verte");
  await phone.setAirplaneMode(true);
  await openSearchResult(phone, "ILE verte", "Île Verte");

  await expect(page.getByRole("dialog", { name: "Île Verte" })).toBeVisible();
});

test("opens pasted coordinates", async ({ phone, page }) => {
  await openSearchResult(phone, "42.4, -70.5", "42° 24.000′ N 70° 30.000′ W");

  await expect(page.getByRole("dialog", { name: "Coordinates" })).toBeVisible();
});
