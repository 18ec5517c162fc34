import { getClosestApproach, type Motion } from "@/traffic/closestApproach";
import { chooseRequestBounds } from "@/traffic/viewBounds";

const DEGREES_PER_NM = 1852 / 111_194.9;

/** A vessel near the equator, placed in NM east and north of the origin. */
function createMotion(
  eastNM: number,
  northNM: number,
  speedKn: number | null,
  courseDeg: number | null,
  timeMs = 0,
): Motion {
  return { lat: northNM * DEGREES_PER_NM, lon: eastNM * DEGREES_PER_NM, speedKn, courseDeg, timeMs };
}

describe("getClosestApproach", () => {
  const northbound = createMotion(0, 0, 10, 0);

  test("vessels on reciprocal courses pass at their lateral offset", () => {
    expect(getClosestApproach(northbound, createMotion(0.5, 2, 10, 180), 0)).toEqual({
      kind: "closing",
      distanceM: expect.closeTo(926, -1),
      timeS: expect.closeTo(360, 0),
    });
  });

  test("a crossing vessel on a constant bearing collides", () => {
    expect(getClosestApproach(northbound, createMotion(1, 1, 10, 270), 0)).toEqual({
      kind: "closing",
      distanceM: expect.closeTo(0, 0),
      timeS: expect.closeTo(360, 0),
    });
  });

  test("an old report is advanced to the present", () => {
    const reportedThreeMinutesAgo = createMotion(0, 2.5, 10, 180, -180_000);

    expect(getClosestApproach(northbound, reportedThreeMinutesAgo, 0)).toMatchObject({ timeS: expect.closeTo(360, 0) });
  });

  test("a moored vessel needs no course", () => {
    expect(getClosestApproach(northbound, createMotion(0, 1, 0, null), 0).kind).toBe("closing");
  });

  test.each([
    ["opening", "astern and slower", createMotion(0, -1, 5, 0)],
    ["opening", "on the same course and speed", createMotion(1, 0, 10, 0)],
    ["unknown", "under way with no course", createMotion(0, 1, 8, null)],
    ["unknown", "with no speed", createMotion(0, 1, null, 90)],
  ])("is %s for a vessel %s", (expectedKind, _description, other) => {
    expect(getClosestApproach(northbound, other, 0).kind).toBe(expectedKind);
  });
});

describe("chooseRequestBounds", () => {
  test("keeps the request during a small pan", () => {
    const requested = chooseRequestBounds(null, [-71, 42, -70, 43]);

    expect(chooseRequestBounds(requested, [-70.8, 42.2, -69.8, 43.2])).toBe(requested);
  });

  test("narrows the request after zooming in", () => {
    expect(chooseRequestBounds([-72, 41, -69, 44], [-71, 42, -70.5, 42.5])).toEqual([-71.25, 41.75, -70.25, 42.75]);
  });

  test("wraps at longitude 180", () => {
    expect(chooseRequestBounds(null, [178, -18, 179.5, -17])).toEqual([177.25, -18.5, -179.75, -16.5]);
  });

  test("stays within the world", () => {
    expect(chooseRequestBounds(null, [-150, -80, 150, 80])).toEqual([-180, -90, 180, 90]);
  });
});
