import type { ChartInspection, ChartObject } from "@/chart/messages";
import { describeInspection, getHeadlineDepth } from "@/chartObjects/inspection";
import { describeLight } from "@/chartObjects/lights";
import { getFormatters } from "@/settings/formatters";
import { settingsState } from "@/settings/state";

const POSITION = { lat: 42.3, lon: -70.9 };
const WATER: ChartInspection = {
  position: POSITION,
  object: null,
  surface: "water",
  depthRangeM: [5.5, 9.2],
  nearestSoundingM: 7,
  interpolatedDepthM: null,
};

const describeInFeet = (inspection: ChartInspection) =>
  describeInspection(inspection, getFormatters(), { safetyM: 1.5, airDraftM: 4 });
const inspectObject = (layer: string, properties: ChartObject["properties"]) => ({
  ...WATER,
  object: { layer, position: POSITION, properties },
});

beforeAll(() => void (settingsState.depthUnit = "ft"));

test.each([
  ["Fl G 4s", "Flashes green every 4 s"],
  ["Fl 2.5s", "Flashes white every 2.5 s"],
  ["Fl(2) R 6s", "Flashes red twice every 6 s"],
  ["Fl(2+1) G 6s", "Flashes green twice, then once every 6 s"],
  ["Q R", "Flashes red quickly"],
  ["Q+LFl(6) W 15s", "Flashes white quickly 6 times, then one long flash, every 15 s"],
  ["F Bu", "Steady blue"],
  ["Oc WR 4s", "Steady white and red, going dark briefly every 4 s"],
  ["Iso R 6s", "Shows red and dark for equal times every 6 s"],
  ["Mo(A) 8s", "Flashes Morse “A” in white every 8 s"],
  ["AlOc WG 10s", null],
  ["R", null],
])("the light %s reads %s", (characteristic, expectedText) => {
  expect(describeLight(characteristic)).toBe(expectedText);
});

test("an unnamed buoy is titled by its look and says which side to keep it on", () => {
  const { title, facts } = describeInFeet(
    inspectObject("aids", { kind: "buoy", shape: "can", colors: "green", purpose: "port" }),
  );
  expect(title).toBe("Green can buoy");
  expect(facts).toEqual([{ label: "Meaning", text: expect.stringContaining("on your left") }]);
});

test("a rock of unknown depth warns, and does not borrow the depth of the water beside it", () => {
  const inspection = inspectObject("hazards", { kind: "rock", waterLevel: "submerged", isDangerous: true });
  expect(describeInFeet(inspection).warning).toContain("unknown");
  expect(getHeadlineDepth(inspection)).toBeNull();
});

test.each([
  [1.2, "Shallower than your safety depth. Keep clear."],
  [8.2, undefined],
])("a wreck at %s m has the warning %s", (depthM, expectedWarning) => {
  expect(describeInFeet(inspectObject("hazards", { kind: "wreck", depthM, isDangerous: true })).warning).toBe(
    expectedWarning,
  );
});

test("a bridge rounds its clearance down and warns a boat that is too tall", () => {
  expect(describeInFeet(inspectObject("bridges", { kind: "bridge", clearanceM: 3 }))).toMatchObject({
    warning: "Too low for your boat.",
    facts: [{ label: "Clearance", text: "9 ft" }],
  });
});

test("a POI has readable hours, and links for its first phone number and its website", () => {
  const properties = {
    kind: "fuel",
    name: "Dock",
    hours: "Mo-Fr 08:00-17:00; Su off",
    phone: "+1 (617) 555-0100; +1 617 555 0101",
    website: "https://www.example.com/",
  };
  expect(describeInFeet(inspectObject("pois", properties)).facts).toEqual([
    { label: "Hours", text: "Mon–Fri 08:00–17:00\nSun closed" },
    { label: "Phone", text: properties.phone, url: "tel:+16175550100" },
    { label: "Website", text: "example.com", url: "https://www.example.com/" },
  ]);
});

test("a website that is not http or https is no link", () => {
  expect(
    describeInFeet(inspectObject("pois", { kind: "shop", website: "ftp://example.com" })).facts[0]?.url,
  ).toBeUndefined();
});

test("open water gives the charted range, and labels an interpolated depth", () => {
  expect(describeInFeet(WATER).facts).toEqual([{ label: "Charted depth at low water", text: "18 to 30 ft" }]);
  expect(getHeadlineDepth({ ...WATER, interpolatedDepthM: 6.4 })).toMatchObject({
    label: "Interpolated depth",
    depthM: 6.4,
  });
});
