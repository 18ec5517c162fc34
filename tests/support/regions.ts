import { expect, type Phone } from "@tests/support/phone";
import type { Position } from "@/geo/position";

/** Returns the position `eastM` and `northM` from the centre of the sample bay, as server/dev/samplebay lays it out. */
export function getSamplePosition(eastM: number, northM: number): Position {
  return { lat: 42.4 + northM / 111_195, lon: -70.5 + eastM / (111_195 * Math.cos((42.4 * Math.PI) / 180)) };
}

/** Opens the picker around the sample bay, starting on the chart. */
export async function openRegionPicker(phone: Phone): Promise<void> {
  await phone.showChartAt(getSamplePosition(0, 0), 11);
  await phone.openMenuItem("Offline charts");
  await phone.press("Add a region");
  await expect(phone.page.getByRole("group", { name: /^Size [\d.]+ [KM]B/ })).toBeVisible();
}

/** Downloads the sample bay as "Home waters" and returns to the chart. */
export async function downloadSampleRegion(phone: Phone): Promise<void> {
  await openRegionPicker(phone);
  await phone.page.getByLabel("Name", { exact: true }).fill("Home waters");
  await phone.press("Download");
  await expect(phone.page.getByText(/Ready · Expires/)).toBeVisible();
  await phone.press("Chart");
}

export async function listDrawnLayers(phone: Phone): Promise<string[]> {
  return [...new Set((await phone.getDrawnFeatures()).map(({ layerId }) => layerId))];
}
