import { openSignedIn } from "@tests/support/accounts";
import { expect, test } from "@tests/support/phone";
import { COD_LEDGE, listDrawnValues, showLayers, STRIPER_LEDGE } from "@tests/support/relief";

test("acceptance 5: a free user's tap on bathymetry opens the Paywall, and the layer stays off", async ({
  phone,
  page,
}) => {
  const depthRequests: string[] = [];
  page.on("request", (request) => request.url().includes("/tiles/depth/") && depthRequests.push(request.url()));
  await openSignedIn(phone, "free");
  await phone.press("Layers");

  await phone.press("Detailed bathymetry, Premium");

  await expect(page).toHaveURL(/\/paywall/);
  await page.goBack();
  await expect(page.getByRole("button", { name: "Detailed bathymetry, Premium" })).toBeInViewport();
  // Any later change stores the whole settings.
  await page.getByRole("switch", { name: "Points of interest" }).tap();
  const readSettings = () => page.evaluate(async () => (await window.leadline.storage.getMany(["settings"]))[0]);
  await expect.poll(readSettings).toContain('"poi":false');
  expect(await readSettings()).toContain('"bathy":false');
  expect(depthRequests).toEqual([]);
});

test("bathymetry draws labelled contours a foot apart, and half a metre apart in metres", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await phone.showChartAt(COD_LEDGE, 15);
  await phone.press("Layers");

  await page.getByRole("switch", { name: "Detailed bathymetry" }).tap();

  await expect
    .poll(() => listDrawnValues(phone, "fine_contours", "depth"))
    .toEqual(expect.arrayContaining([20, 21, 22]));
  await expect.poll(() => listDrawnValues(phone, "fine_contour_labels", "depth")).not.toEqual([]);
  await phone.press("Close");
  await expect(page.getByText("Interpolated depths")).toBeVisible();
  await phone.updateSettings({ depthUnit: "m" });
  await expect
    .poll(() => listDrawnValues(phone, "fine_contours", "depth"))
    .toEqual(expect.arrayContaining([6, 6.5, 7]));
});

test("charted shallows follow the safety depth over the shading, offline too", async ({ phone }) => {
  await openSignedIn(phone, "trial");
  await showLayers(phone, "relief", "shading");
  await phone.showChartAt(STRIPER_LEDGE, 14);
  await expect.poll(() => listDrawnValues(phone, "charted_shallows", "minM")).toContain(0);
  expect(await listDrawnValues(phone, "charted_shallows", "minM")).not.toContain(1.8);
  await phone.setAirplaneMode(true);
  await phone.press("Layers");
  await phone.press("Shading depths and colours");

  await phone.press("Increase safety depth");

  await expect.poll(() => listDrawnValues(phone, "charted_shallows", "minM")).toContain(1.8);
  expect(await listDrawnValues(phone, "safety_contour", "depthM")).toEqual([3.6]);
});
