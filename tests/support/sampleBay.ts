import type { Phone } from "@tests/support/phone";
import type { Position } from "@/geo/position";
import type { RecordFields, Waypoint } from "@/records/types";

/** Landmarks of docs/development-chart.md. */
export const SAMPLE_BAY = {
  openWater: { lat: 42.3982, lon: -70.4957 },
  channelInnerEnd: { lat: 42.4009, lon: -70.5214 },
  clamCove: { lat: 42.4126, lon: -70.514 },
  gullIsland: { lat: 42.4059, lon: -70.4887 },
  codLedge: { lat: 42.404, lon: -70.4659 },
  townRamp: { lat: 42.39703, lon: -70.52631 },
};

export async function saveWaypoints(
  phone: Phone,
  waypoints: (Position & Partial<RecordFields<Waypoint>> & { name: string })[],
): Promise<void> {
  await phone.page.evaluate(async (allFields) => {
    for (const fields of allFields)
      await window.leadline.waypointStore.create({ icon: "fish", colour: "#F08A00", ...fields });
  }, waypoints);
}

export async function placeBoat(phone: Phone, position: Position): Promise<void> {
  await phone.page.evaluate((fix) => window.leadline.location.emitFixes([fix]), position);
}

/** Finds `query` in Search and opens the first result whose row starts with `name`. */
export async function openSearchResult(phone: Phone, query: string, name = query): Promise<void> {
  await phone.press("Search");
  await phone.page.getByRole("textbox", { name: "Search" }).fill(query);
  await phone.page.getByRole("button", { name }).first().tap();
}
