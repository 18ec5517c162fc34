import fc from "fast-check";

import { GpxError } from "@/gpx/errors";
import { readGpx } from "@/gpx/read";
import { writeGpx } from "@/gpx/write";
import { WAYPOINT_ICON_NAMES } from "@/records/types";

import { createPoints, createRoute, createTrack, createWaypoint } from "./support";

const SEED = 20270110;
const character = fc.constantFrom(..."ab Z9&<>\"']é漢🐟-;#");
const createText = (maxLength: number) =>
  fc
    .string({ unit: character, maxLength })
    .map((text) => text.trim())
    .filter(Boolean);
const createCoordinate = (limit: number) =>
  fc
    .double({ min: -limit, max: limit, maxExcluded: true, noNaN: true })
    .map((value) => (Math.abs(value) < 1e-6 ? 0 : value));
const position = { lat: createCoordinate(90), lon: createCoordinate(180) };
const datetime = fc
  .date({ min: new Date("1970-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const hundredths = fc.nat(9000).map((value) => value / 100);
const labels = { name: createText(40), notes: createText(400).map((text) => `Line\n${text}`) };

const waypoint = fc.record(
  {
    ...labels,
    ...position,
    icon: fc.constantFrom(...WAYPOINT_ICON_NAMES),
    colour: fc.constantFrom("#F08A00", "#0a6e8a"),
    depthM: hundredths,
    sym: createText(20),
    createdAt: datetime,
  },
  { requiredKeys: ["name", "lat", "lon", "icon", "colour"] },
);
const routePoint = fc.record({ ...position, name: createText(40) }, { requiredKeys: ["lat", "lon"] });
const route = fc.record({
  ...labels,
  points: fc.array(routePoint, { minLength: 2 }),
  cruiseSpeedKn: fc.integer({ min: 1, max: 60 }),
});
const trackPoint = fc.record(
  { ...position, t: datetime, speedKn: hundredths, depthM: hundredths },
  { requiredKeys: ["lat", "lon"] },
);
const track = fc
  .record({ ...labels, segments: fc.array(fc.array(trackPoint, { minLength: 1 }), { minLength: 1, maxLength: 3 }) })
  .map(({ segments, ...fields }) => ({
    ...fields,
    points: segments.flat(),
    segmentStarts: segments.map((_, index) => segments.slice(0, index).flat().length),
  }));

test("an export imports with the same values and no adjustment", async () => {
  const items = fc.record({
    waypoints: fc.array(waypoint),
    routes: fc.array(route),
    tracks: fc.array(track, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(items, async ({ waypoints, routes, tracks }) => {
      const [document = ""] = await writeGpx({
        waypoints,
        routes: routes.map(createRoute),
        tracks: tracks.map(createTrack),
      });
      expect(await readGpx(Buffer.from(document))).toMatchObject({ waypoints, routes, tracks, adjustments: [] });
    }),
    { seed: SEED, numRuns: 150 },
  );
});

test("a mutated file gives valid items or a message for the user", async () => {
  const [document = ""] = await writeGpx({
    waypoints: [createWaypoint({ depthM: 3 })],
    routes: [createRoute()],
    tracks: [createTrack()],
  });
  const fragments = [
    "",
    "<",
    ">",
    "</",
    "/>",
    "&",
    "&#xD800;",
    '"',
    "<![CDATA[",
    "<!--",
    "<trkseg>",
    "</trkseg><trkseg>",
    "9",
    "-",
    "\xff",
    "\0",
  ];
  const mutation = fc.tuple(fc.nat(document.length), fc.nat(12), fc.constantFrom(...fragments));
  let acceptedCount = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), async (mutations) => {
      const mutated = mutations.reduce(
        (text, [index, length, fragment]) => text.slice(0, index) + fragment + text.slice(index + length),
        document,
      );
      const result = await readGpx(Buffer.from(mutated, "latin1")).catch((error: Error) => error);
      if (result instanceof Error) return void expect(result).toBeInstanceOf(GpxError);
      acceptedCount++;
      const { waypoints, routes, tracks } = result;
      for (const { name } of [...waypoints, ...routes, ...tracks]) expect(name).toMatch(/^[^\0\ud800-\udfff]{1,40}$/u);
      for (const { lat, lon } of [...waypoints, ...[...routes, ...tracks].flatMap(({ points }) => [...points])]) {
        expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
      }
    }),
    { seed: SEED, numRuns: 4000 },
  );
  expect(acceptedCount).toBeGreaterThan(100);
});

test("an export over 10 MB becomes several files that each import", async () => {
  const points = createPoints(60_000).map((point) => ({
    ...point,
    t: "2026-06-05T10:00:00.000Z",
    speedKn: 5,
    depthM: 9,
  }));
  const documents = await writeGpx({
    waypoints: [],
    routes: [],
    tracks: [createTrack({ points, segmentStarts: [0] })],
  });
  const tracks = (await Promise.all(documents.map((document) => readGpx(Buffer.from(document))))).flatMap(
    (preview) => preview.tracks,
  );
  expect(tracks.map(({ name, points }) => [name, points.length])).toEqual([
    ["Morning (1/2)", 30_001],
    ["Morning (2/2)", 30_000],
  ]);
});
