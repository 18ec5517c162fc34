import { expect, type Phone, test } from "@tests/support/phone";
import { placeBoat, SAMPLE_BAY, saveWaypoints } from "@tests/support/sampleBay";

const WEED_EDGE = { name: "Weed edge", ...SAMPLE_BAY.openWater };

async function openNewWaypoint(phone: Phone): Promise<void> {
  await phone.showChartAt(SAMPLE_BAY.openWater, 13);
  await phone.longPressChart(SAMPLE_BAY.openWater, () =>
    expect(phone.page.getByRole("dialog", { name: "New waypoint" })).toBeVisible(),
  );
}

const getStoredWaypoints = (phone: Phone) => phone.page.evaluate(() => window.leadline.waypointStore.getVisible());

test.beforeEach(({ phone }) => phone.open());

test("acceptance 1: a long-press saves a waypoint that appears on the chart and in Lists", async ({ phone, page }) => {
  await openNewWaypoint(phone);
  await page.getByLabel("Name", { exact: true }).fill("Weed edge");
  await phone.press("Save");

  await expect.poll(async () => JSON.stringify(await phone.getDrawnFeatures())).toContain("Weed edge");
  await phone.openMenuItem("Saved");
  await expect(page.getByRole("button", { name: /^Weed edge/ })).toBeVisible();
});

test("acceptance 2: latitude 95 blocks the save with a range error", async ({ phone, page }) => {
  await openNewWaypoint(phone);
  await page.getByLabel("Latitude").fill("95");
  await phone.press("Save");

  await expect(page.getByText("Latitude must be between −90 and 90")).toBeVisible();
  expect(await getStoredWaypoints(phone)).toEqual([]);
});

test("a failed write is shown and keeps the typed text", async ({ phone, page }) => {
  await openNewWaypoint(phone);
  await page.getByLabel("Name", { exact: true }).fill("Weed edge");
  await page.evaluate(() => void (window.leadline.storage.state.isFull = true));
  await phone.press("Save");

  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Weed edge");
});

test("closing an edited form asks before discarding", async ({ phone, page }) => {
  await openNewWaypoint(phone);
  await page.getByLabel("Name", { exact: true }).fill("Weed edge");
  await phone.press("Close");

  await expect(page.getByText("Discard your changes?")).toBeVisible();
});

test("one tap marks the boat's position, and the mark survives a restart", async ({ phone, page }) => {
  await placeBoat(phone, SAMPLE_BAY.codLedge);
  await phone.press("Mark my position");
  await expect(page.getByText("Saved “Mark 1”")).toBeVisible();
  await phone.restart();

  expect(await getStoredWaypoints(phone)).toMatchObject([
    { name: "Mark 1", lat: expect.closeTo(SAMPLE_BAY.codLedge.lat, 4) },
  ]);
});

test("dragging the selected pin moves the waypoint", async ({ phone, page }) => {
  await saveWaypoints(phone, [WEED_EDGE]);
  await phone.showChartAt(WEED_EDGE, 13);
  await phone.tapChart(WEED_EDGE);
  await expect(page.getByRole("dialog", { name: "Weed edge" })).toBeInViewport({ ratio: 0.9 });
  await expect.poll(async () => JSON.stringify(await phone.getDrawnFeatures())).toContain("selected-waypoint");
  const pin = await phone.project(WEED_EDGE);
  await phone.swipe(pin, { x: pin.x + 80, y: pin.y });

  await expect(page.getByText("Moved “Weed edge”")).toBeVisible();
  expect((await getStoredWaypoints(phone))[0]?.lon).toBeGreaterThan(WEED_EDGE.lon + 0.004);
});

test("a swipe deletes a row, and Undo restores it", async ({ phone, page }) => {
  await saveWaypoints(phone, [WEED_EDGE]);
  await phone.openMenuItem("Saved");
  const row = page.getByRole("button", { name: /^Weed edge/ });
  await expect(row).toBeVisible();
  const y = ((await row.boundingBox())?.y ?? 0) + 25;
  await phone.swipe({ x: 320, y }, { x: 150, y });
  await phone.press("Delete Weed edge");
  await expect(page.getByText("No waypoints yet – long-press the chart to add one")).toBeVisible();
  await phone.press("Undo");

  await expect(row).toBeVisible();
});

test("multi-select deletes only the selected rows", async ({ phone, page }) => {
  await saveWaypoints(
    phone,
    ["North", "South", "East"].map((name) => ({ ...WEED_EDGE, name })),
  );
  await phone.openMenuItem("Saved");
  await phone.press("Select");
  await page.getByRole("checkbox", { name: /^North/ }).tap();
  await page.getByRole("checkbox", { name: /^East/ }).tap();
  await phone.press("Delete");

  await expect(page.getByText("Deleted 2 items")).toBeVisible();
  expect(await getStoredWaypoints(phone)).toMatchObject([{ name: "South" }]);
});
