import fc from "fast-check";
import { fitToLimits } from "@/gpx/fitToLimits";
import type { GpxItems } from "@/gpx/types";
import { runTask } from "@/utils/task";
import { createPoints, createRoute, createTrack, createWaypoint } from "./support";

const LIMITS = {
  waypointNameLength: 10,
  routeNameLength: 10,
  trackNameLength: 10,
  routePointCount: 30,
  trackPointCount: 4,
};

function fitItems(items: Partial<GpxItems>) {
  return runTask(fitToLimits({ waypoints: [], routes: [], tracks: [], ...items }, LIMITS));
}

test("field case 13: names stay distinct in 10 characters, a 31-point route is split, and the originals are unchanged", async () => {
  const waypoints = ["North reef east", "North reef west"].map((name) => Object.freeze(createWaypoint({ name })));
  const points = createPoints(31);
  const fitted = await fitItems({
    waypoints,
    routes: [Object.freeze(createRoute({ name: "Harbour entrance", points }))],
  });

  expect(fitted.waypoints).toMatchObject([
    { name: "NorReeEast", notes: "North reef east" },
    { name: "NorReeWest", notes: "North reef west" },
  ]);
  expect(fitted.routes).toMatchObject([
    { name: "Harbour 1", points: points.slice(0, 30) },
    { name: "Harbour 2", points: points.slice(29) },
  ]);
  expect(fitted).toMatchObject({ renamedCount: 2, splitCount: 1 });
  expect(waypoints.map(({ name }) => name)).toEqual(["North reef east", "North reef west"]);
});

test("any names become distinct, ignoring case, and within the limit", async () => {
  const name = fc.string({ unit: fc.constantFrom(..."aA2 🐟ß"), maxLength: 40 }).map((text) => `a${text}`.trim());
  await fc.assert(
    fc.asyncProperty(fc.array(name, { maxLength: 40 }), async (names) => {
      const { waypoints } = await fitItems({ waypoints: names.map((text) => createWaypoint({ name: text })) });
      expect(new Set(waypoints.map((waypoint) => waypoint.name.toUpperCase())).size).toBe(names.length);
      for (const waypoint of waypoints) expect(waypoint.name).toMatch(/^.{1,10}$/u);
    }),
    { seed: 13 },
  );
});

test("a route point shares a name only with the waypoint at its position", async () => {
  const waypoint = createWaypoint({ name: "North reef east" });
  const points = [waypoint, { ...waypoint, lat: 10 }].map(({ name, lat, lon }) => ({ name, lat, lon }));
  const { routes } = await fitItems({ waypoints: [waypoint], routes: [createRoute({ points })] });
  expect(routes[0]?.points.map(({ name }) => name)).toEqual(["NorReeEast", "NorReeEa 2"]);
});

test("a split track keeps its segment breaks", async () => {
  const { tracks } = await fitItems({ tracks: [createTrack({ points: createPoints(7), segmentStarts: [0, 2, 5] })] });
  expect(tracks.map(({ points, segmentStarts }) => [points.length, segmentStarts])).toEqual([
    [4, [0, 2]],
    [4, [0, 2]],
  ]);
});
