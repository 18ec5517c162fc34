import { callApi, openSignedIn, revokePhoneSessions } from "@tests/support/accounts";
import { API_URL } from "@tests/support/addresses";
import { armAnchorWatch, deliverFixes, offsetFromAnchorage } from "@tests/support/boat";
import { expect, type Phone, test } from "@tests/support/phone";
import { downloadSampleRegion, getSamplePosition, listDrawnLayers, openRegionPicker } from "@tests/support/regions";

const BANNER = "Offline – no chart data here";
const DAY_MS = 24 * 3600 * 1000;
const CHART_LAYERS = ["depth_areas", "land", "soundings", "aids"];

/** Every request fails from now on, as with a stopped server. Routing also turns the browser's HTTP cache off. */
async function cutOffServer({ page }: Phone): Promise<void> {
  await page.context().route(`${API_URL}/**`, (route) => route.abort());
}

async function expectChartDrawn(phone: Phone): Promise<void> {
  await expect.poll(() => listDrawnLayers(phone)).toEqual(expect.arrayContaining(CHART_LAYERS));
  await expect(phone.page.getByText(BANNER)).toBeHidden();
}

test("acceptance 11: after a cold start with no server, a region draws with no banner", async ({ phone }) => {
  await openSignedIn(phone, "premium");
  await downloadSampleRegion(phone);
  await cutOffServer(phone);
  await phone.restart();
  await phone.setAirplaneMode(true);

  await phone.showChartAt(getSamplePosition(1500, -300), 13);
  await phone.swipe({ x: 100, y: 400 }, { x: 220, y: 420 });
  await expectChartDrawn(phone);

  await test.step("the Premium depth surface answers a tap", async () => {
    await phone.updateSettings({
      layers: { poi: true, weather: false, relief: false, bathy: true, traffic: false, shading: false },
    });
    await phone.showChartAt(getSamplePosition(3000, -1300), 14);
    await phone.tapChart(getSamplePosition(3000, -1300));
    await expect(phone.page.getByRole("group", { name: /^Interpolated depth \d+ ft/ })).toBeVisible();
    await phone.press("Close");
  });

  await test.step("Search finds a POI", async () => {
    await phone.press("Search");
    await phone.page.getByRole("textbox").fill("fuel dock");
    await phone.press(/Sample Fuel Dock/);
    await expect(phone.page.getByRole("dialog", { name: "Sample Fuel Dock" })).toBeVisible();
    await phone.press("Close");
  });

  await phone.showChartAt({ lat: 25.8, lon: -80.15 }, 12);
  await expect(phone.page.getByText(BANNER)).toBeVisible();
});

test("acceptance 6: 14 days and 1 minute into the trial, the tier is free and regions are unavailable", async ({
  phone,
}) => {
  const { email } = await openSignedIn(phone, "trial");
  await downloadSampleRegion(phone);
  await phone.showChartAt(getSamplePosition(1500, -300), 13);
  await phone.setAirplaneMode(true);
  await expectChartDrawn(phone);

  await phone.advanceClock(14 * DAY_MS + 60_000);
  await expect(phone.page.getByText(BANNER)).toBeVisible();
  await expect.poll(() => listDrawnLayers(phone)).not.toContain("soundings");
  await phone.openMenuItem("Offline charts");
  await expect(phone.page.getByText("Offline charts are part of Premium")).toBeVisible();
  await expect(phone.page.getByText("Home waters")).toBeHidden();

  await test.step("subscribing brings the region back with no new download", async () => {
    await callApi("PUT", "/dev/tier", { email, tier: "premium" });
    await phone.page.context().route(`${API_URL}/regions/**`, (route) => route.abort());
    await phone.restart();
    await phone.openMenuItem("Offline charts");
    await expect(phone.page.getByText(/Ready · Expires/)).toBeVisible();
  });
});

test("field case 18: a region draws after the caches are cleared and the app restarts offline", async ({ phone }) => {
  await openSignedIn(phone, "premium");
  await downloadSampleRegion(phone);
  await (await phone.page.context().newCDPSession(phone.page)).send("Network.clearBrowserCache");
  await cutOffServer(phone);
  await phone.restart();
  await phone.showChartAt(getSamplePosition(1500, -300), 13);
  await expectChartDrawn(phone);
});

test("field case 19: an old region and the anchor watch outlast going offline and a 401", async ({ phone, page }) => {
  const account = await openSignedIn(phone, "premium");
  await downloadSampleRegion(phone);
  await phone.setAirplaneMode(true);
  await phone.advanceClock(91 * DAY_MS);
  await armAnchorWatch(phone);
  await phone.press("Close");
  await phone.showChartAt(getSamplePosition(1500, -300), 13);
  await expectChartDrawn(phone);

  await revokePhoneSessions(account);
  await phone.setAirplaneMode(false);
  await phone.press("Not now");
  await cutOffServer(phone);
  await page.goto("/");
  await expect(page.getByText("Your offline chart “Home waters” is out of date")).toBeVisible();
  await phone.waitForChart();
  await expectChartDrawn(phone);
  await deliverFixes(phone, [offsetFromAnchorage(40), offsetFromAnchorage(40)]);
  await expect(page.getByRole("alertdialog", { name: "Anchor alarm" })).toBeVisible();
});

test("a download that a restart interrupts finishes without fetching a block twice", async ({ phone }) => {
  await openSignedIn(phone, "premium");
  await openRegionPicker(phone);
  const fetchedUrls: string[] = [];
  let isStalled = true;
  let stalledCount = 0;
  await phone.page.route(`${API_URL}/regions/blocks/*`, async (route) => {
    if (isStalled && fetchedUrls.length === 2) return void stalledCount++;
    fetchedUrls.push(route.request().url());
    await route.continue();
  });
  await phone.press("Download");
  await expect.poll(() => stalledCount).toBe(1);
  await expect(phone.page.getByRole("progressbar", { name: "Downloading Region 1" })).toBeVisible();

  isStalled = false;
  await phone.restart();
  await phone.openMenuItem("Offline charts");
  await expect(phone.page.getByText(/Ready · Expires/)).toBeVisible();
  expect(fetchedUrls.length).toBeGreaterThan(2);
  expect(fetchedUrls).toEqual([...new Set(fetchedUrls)]);
});

test("dragging a corner resizes the region", async ({ phone }) => {
  await openSignedIn(phone, "premium");
  await openRegionPicker(phone);
  await phone.waitForChart();
  const width = phone.page.getByRole("group", { name: /^Width/ });
  const readWidth = async () => Number((await width.getAttribute("aria-label"))?.split(" ")[1]);
  const initialWidth = await readWidth();
  // The first rectangle reaches 150 points from the centre of the view: 4,230 m at zoom 11.
  const corner = await phone.project(getSamplePosition(4230, 4230));
  await phone.swipe(corner, await phone.project(getSamplePosition(0, 0)));
  await expect.poll(readWidth).toBeCloseTo(initialWidth / 2, 1);
});
