import { createWaypointForm, readWaypointForm, setCoordinateText } from "@/waypoints/form";

const SETTINGS = { coordinateStyle: "minutes", depthUnit: "ft" } as const;
const FORM = createWaypointForm({ name: "Weed edge", lat: 42.123456789, lon: -70.987654321, depthM: 4.321 }, SETTINGS);

it("keeps the unrounded position and depth when their texts are unchanged", () => {
  expect(readWaypointForm(FORM, SETTINGS).fields).toMatchObject({
    lat: 42.123456789,
    lon: -70.987654321,
    depthM: 4.321,
  });
});

it.each(["10", "10,0", " 10 ft", "10'"])("reads the depth %j as 3.048 m", (depth) => {
  expect(readWaypointForm({ ...FORM, depth }, SETTINGS).fields?.depthM).toBeCloseTo(3.048);
});

it("clears the depth when its text is emptied", () => {
  expect(readWaypointForm({ ...FORM, depth: "" }, SETTINGS).fields).toHaveProperty("depthM", undefined);
});

it.each([
  ["name", "   ", "Enter a name"],
  ["name", "x".repeat(41), "Use 40 characters or fewer"],
  ["notes", "x".repeat(501), "Use 500 characters or fewer"],
  ["depth", "deep", "Enter a depth in ft, such as 12.5"],
  ["lon", "181", "Longitude must be between −180 and 180"],
])("rejects an invalid %s", (field, text, expected) => {
  expect(readWaypointForm({ ...FORM, [field]: text }, SETTINGS)).toEqual({ errors: { [field]: expected } });
});

it("fills both coordinates from a pair pasted into one field", () => {
  expect(readWaypointForm(setCoordinateText(FORM, "lat", "47.605, -122.41", SETTINGS), SETTINGS).fields).toMatchObject({
    lat: 47.605,
    lon: -122.41,
  });
});

it("field case 17: does not take the latitude 47 61.000 for a pair", () => {
  expect(readWaypointForm(setCoordinateText(FORM, "lat", "47 61.000", SETTINGS), SETTINGS).errors.lat).toBe(
    "Minutes must be less than 60",
  );
});
