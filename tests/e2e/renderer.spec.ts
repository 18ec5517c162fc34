/** Drives the renderer page alone, through its messages, as the WebView does. */
import { expect, type Page, test } from "@playwright/test";

import { API_URL } from "@tests/support/addresses";
import { getSamplePosition } from "@tests/support/regions";
import type { AppMessage, ChartAppearance, OverlayShape, RendererMessage } from "@/chart/messages";
import { RENDERER_HTML } from "@/chart/rendererHtml.generated";
import type { Position } from "@/geo/position";

import type {} from "../../renderer/main";

declare const sentMessages: RendererMessage[];

const BRIDGE_SCRIPT = `<script>var sentMessages = [], ReactNativeWebView = { postMessage: (json) => sentMessages.push(JSON.parse(json)) };</script>`;
const PAGE_CENTER = { x: 195, y: 422 };
const APPEARANCE: ChartAppearance = {
  theme: "day",
  depthUnit: "ft",
  layers: { poi: true, relief: false, bathy: false, shading: false },
  shallowM: 1,
  safetyM: 1.5,
  palette: "classic",
  highlightRangeM: null,
};

/** Dispatches on `document`, as Android does; the other tests cover `window`. */
async function sendMessage(page: Page, message: AppMessage): Promise<void> {
  await page.evaluate((data) => document.dispatchEvent(new MessageEvent("message", { data })), JSON.stringify(message));
}

async function showChartAt(page: Page, center: Position, zoom: number): Promise<void> {
  await sendMessage(page, { type: "moveCamera", camera: { center, zoom }, durationMs: 0 });
}

async function patchShapes(page: Page, upserts: OverlayShape[], removedIds: string[] = []): Promise<void> {
  const options = { zIndex: 1, isClustered: true, isTappable: true };
  await sendMessage(page, { type: "patchOverlay", overlayId: "test", options, upserts, removedIds });
}

function listDrawnValues(page: Page, layerId: string, property: string): Promise<unknown[]> {
  return page.evaluate(
    (query) =>
      window.chartMap
        .queryRenderedFeatures({ layers: [query.layerId] })
        .map(({ properties }) => properties[query.property]),
    { layerId, property },
  );
}

function findLastMessage(page: Page, type: RendererMessage["type"]): Promise<RendererMessage | undefined> {
  return page.evaluate((expectedType) => sentMessages.findLast((message) => message.type === expectedType), type);
}

test.beforeEach(async ({ page }) => {
  await page.setContent(RENDERER_HTML.replace("<head>", `<head>${BRIDGE_SCRIPT}`));
  await expect.poll(() => findLastMessage(page, "ready")).toBeDefined();
  await sendMessage(page, { type: "setSource", source: { apiUrl: API_URL, isOnline: true, premiumToken: null } });
  await sendMessage(page, { type: "setAppearance", appearance: APPEARANCE });
});

test("100,000 pins are clustered, and a tap on a cluster zooms in", async ({ page }) => {
  await showChartAt(page, getSamplePosition(150, 150), 9);
  const pins = Array.from({ length: 100_000 }, (_, index): OverlayShape => {
    return { id: String(index), kind: "pin", color: "accent", position: getSamplePosition(index % 316, index / 316) };
  });
  await patchShapes(page, pins);
  await expect.poll(() => listDrawnValues(page, "overlay/test/points/clusters", "point_count")).toEqual([100_000]);

  await page.touchscreen.tap(PAGE_CENTER.x, PAGE_CENTER.y);
  await expect.poll(() => page.evaluate(() => window.chartMap.getZoom())).toBeGreaterThan(11);
  expect(await findLastMessage(page, "tap")).toBeUndefined();
});

test("a patch replaces and removes single shapes, and a tap 20 pt from a pin selects it", async ({ page }) => {
  const createPin = (id: string, eastM: number): OverlayShape => ({
    id,
    kind: "pin",
    color: "#F08A00",
    position: getSamplePosition(eastM, 0),
  });
  const listPins = async () => (await listDrawnValues(page, "overlay/test/points/markers", "shapeId")).sort();
  await showChartAt(page, getSamplePosition(0, 0), 14);
  await patchShapes(page, [createPin("moved", 5000), createPin("removed", 300), createPin("kept", -300)]);
  await expect.poll(listPins).toEqual(["kept", "removed"]);

  await patchShapes(page, [createPin("moved", 0)], ["removed"]);
  await expect.poll(listPins).toEqual(["kept", "moved"]);
  await page.touchscreen.tap(PAGE_CENTER.x + 20, PAGE_CENTER.y);
  await expect
    .poll(() => findLastMessage(page, "tap"))
    .toMatchObject({ shape: { overlayId: "test", shapeId: "moved" } });
});

test("a label does not displace a dangerous rock", async ({ page }) => {
  const sealRock = getSamplePosition(480, 380);
  await showChartAt(page, sealRock, 14);
  await patchShapes(page, [{ id: "label", kind: "label", color: "accent", position: sealRock, text: "1.25 NM" }]);
  await expect.poll(() => listDrawnValues(page, "overlay/test/points/pills", "text")).toEqual(["1.25 NM"]);
  await expect.poll(() => listDrawnValues(page, "hazards", "name")).toContain("Seal Rock");
});

test("the safety contour is the shallowest one that is deep enough", async ({ page }) => {
  const listContoursM = async () => [...new Set(await listDrawnValues(page, "safety_contour", "depthM"))];
  await showChartAt(page, getSamplePosition(0, 0), 12);
  await expect.poll(listContoursM).toEqual([1.8]);
  await sendMessage(page, { type: "setAppearance", appearance: { ...APPEARANCE, safetyM: 4 } });
  await expect.poll(listContoursM).toEqual([5.4]);
});
