import { test as base, expect, type Frame, type Locator, type Page } from "@playwright/test";
import type { Map as ChartMap } from "maplibre-gl";

import type {} from "@dev/previewHandle";
import { API_URL } from "@tests/support/addresses";
import type { Position } from "@/geo/position";
import type { Settings } from "@/settings/state";

type ChartWindow = { chartMap: ChartMap };

/** A sheet follows its content's height a few frames late, which is longer than Playwright's own stability check. */
async function waitUntilStationary(locator: Locator): Promise<void> {
  await locator.evaluate(async (element) => {
    for (let frameCount = 0, previousTop = NaN; frameCount < 6;) {
      await new Promise(requestAnimationFrame);
      const { top } = element.getBoundingClientRect();
      frameCount = top === previousTop ? frameCount + 1 : 0;
      previousTop = top;
    }
  });
}

/** Drives the preview as a user drives the phone. `window.leadline` gives the page's stand-ins. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Opens a fresh install at the first-run notice. */
  async install(): Promise<void> {
    await this.page.addInitScript(
      (apiUrl) => (window.leadlinePreviewOptions = { apiUrl, isPanelHidden: true }),
      API_URL,
    );
    await this.page.goto("/");
  }

  /** Installs, passes the first-run screens signed out, and waits for the chart. */
  async open(): Promise<void> {
    await this.install();
    await this.press("Accept and continue");
    await this.press("Continue without an account");
    await this.waitForChart();
  }

  /** Ends the app's process and launches it again. */
  async restart(): Promise<void> {
    // A read queues behind the writes in progress, which a navigation would abort.
    await this.page.evaluate(() => window.leadline.storage.getMany(["settings"]));
    await this.page.goto("/");
    await this.waitForChart();
  }

  /** Presses the visible button with exactly this name. */
  async press(name: string | RegExp): Promise<void> {
    const button = this.page.getByRole("button", { name, exact: true });
    await waitUntilStationary(button);
    await button.tap();
  }

  async choose(name: string): Promise<void> {
    await this.page.getByRole("radio", { name, exact: true }).tap();
  }

  async openMenuItem(name: string): Promise<void> {
    await this.press("Menu");
    await this.press(name);
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.page.evaluate((settings) => window.leadline.updateSettings(settings), changes);
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.page.evaluate((isOnline) => void (window.leadline.network.state.isOnline = isOnline), !isOn);
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate((stepMs) => window.leadline.clock.advance(stepMs), durationMs);
  }

  async getChartFrame(): Promise<Frame> {
    await expect.poll(() => this.page.frame("chart") !== null).toBe(true);
    return this.page.frame("chart") as Frame;
  }

  /** Waits until the chart stands still with everything in view drawn. */
  async waitForChart(): Promise<void> {
    const frame = await this.getChartFrame();
    await frame.waitForFunction(() => {
      const map = (window as Partial<ChartWindow>).chartMap;
      return map?.loaded() && map.areTilesLoaded() && !map.isMoving() && map.getZoom() > 0;
    });
  }

  async showChartAt(center: Position, zoom: number): Promise<void> {
    await this.page.evaluate((camera) => window.leadline.moveCamera(camera, 0), { center, zoom });
    const frame = await this.getChartFrame();
    await frame.waitForFunction(
      (expectedZoom) => Math.abs((window as unknown as ChartWindow).chartMap.getZoom() - expectedZoom) < 1e-6,
      zoom,
    );
    await this.waitForChart();
  }

  /** Returns the page coordinates of `position`. */
  async project({ lat, lon }: Position): Promise<{ x: number; y: number }> {
    await this.waitForChart();
    const frame = await this.getChartFrame();
    return frame.evaluate(
      (position) => {
        const { x, y } = (window as unknown as ChartWindow).chartMap.project(position);
        return { x, y };
      },
      { lat, lng: lon },
    );
  }

  /** The features that the chart has drawn, with the id of their style layer. */
  async getDrawnFeatures(): Promise<{ layerId: string; properties: Record<string, unknown> }[]> {
    const frame = await this.getChartFrame();
    return frame.evaluate(() =>
      (window as unknown as ChartWindow).chartMap
        .queryRenderedFeatures()
        .map(({ layer, properties }) => ({ layerId: layer.id, properties: { ...properties } })),
    );
  }

  async tapChart(position: Position): Promise<void> {
    const { x, y } = await this.project(position);
    await this.page.touchscreen.tap(x, y);
  }

  /** Holds a finger on `position` until `waitForEffect` resolves. */
  async longPressChart(position: Position, waitForEffect: () => Promise<void>): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [await this.project(position)] });
    await waitForEffect();
    await session.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
  }

  /** Moves a finger between two page coordinates. */
  async swipe(from: { x: number; y: number }, to: { x: number; y: number }): Promise<void> {
    const stepCount = 8;
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [from] });
    for (let step = 1; step <= stepCount; step++) {
      const point = {
        x: from.x + ((to.x - from.x) * step) / stepCount,
        y: from.y + ((to.y - from.y) * step) / stepCount,
      };
      await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
    }
    // The finger rests before it lifts. Otherwise Chromium starts a fling, which swallows the next tap.
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp: Date.now() / 1000 + 0.2,
    });
  }
}

/** `phone` is not open yet. An uncaught error in the page fails the test. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await provide(new Phone(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
