import type { SimulatedBoat } from "@dev/standIns/boat";
import { expect, type Phone } from "@tests/support/phone";

import type { Position } from "@/geo/position";
import type { Fix } from "@/platform/location";

/** Open water in the sample bay. */
export const ANCHORAGE = { lat: 42.4, lon: -70.5 };

const METERS_PER_DEGREE_OF_LATITUDE = 111_194.9;

export function offsetFromAnchorage(northM: number, eastM = 0): Position {
  return {
    lat: ANCHORAGE.lat + northM / METERS_PER_DEGREE_OF_LATITUDE,
    lon: ANCHORAGE.lon + eastM / METERS_PER_DEGREE_OF_LATITUDE / Math.cos((ANCHORAGE.lat * Math.PI) / 180),
  };
}

export async function updateBoat({ page }: Phone, changes: Partial<SimulatedBoat>): Promise<void> {
  await page.evaluate((values) => void Object.assign(window.leadline.location.boat, values), changes);
}

/** Stops the automatic fixes, then delivers each of `fixes` in a callback of its own, `intervalMs` apart. */
export async function deliverFixes(phone: Phone, fixes: readonly Partial<Fix>[], intervalMs = 1000): Promise<void> {
  await updateBoat(phone, { hasSignal: false });
  await expect.poll(() => phone.page.evaluate(() => window.leadline.location.task.isRunning)).toBe(true);
  await phone.page.evaluate(
    async (options) => {
      for (const fix of options.fixes) {
        window.leadline.clock.advance(options.intervalMs);
        await window.leadline.location.emitFixes([fix]);
      }
    },
    { fixes, intervalMs },
  );
}

/** Arms a watch of 30 m at ANCHORAGE, and leaves its sheet open. */
export async function armAnchorWatch(phone: Phone): Promise<void> {
  await phone.updateSettings({ depthUnit: "m" });
  await updateBoat(phone, { position: ANCHORAGE });
  await phone.press("Anchor");
  await phone.press("Start watch");
  await expect(phone.page.getByRole("dialog", { name: "Holding" })).toContainText("Alarm beyond 30 m");
}

export function getAlarmOutputs({ page }: Phone): Promise<{ isPlaying: boolean; notifications: string[] }> {
  return page.evaluate(() => ({
    isPlaying: window.leadline.alarm.state.isPlaying,
    notifications: window.leadline.notifications.getShown().map(({ title }) => title),
  }));
}
