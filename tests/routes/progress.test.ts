import { advanceNextIndex, getGuidance } from "@/routes/progress";

const METERS_PER_DEGREE = 111_194.9;
const toPosition = (eastM: number, northM: number) => ({
  lat: northM / METERS_PER_DEGREE,
  lon: eastM / METERS_PER_DEGREE,
});

/** 1 km north, then 1 km east. */
const ROUTE = [toPosition(0, 0), toPosition(0, 1000), toPosition(1000, 1000)];
const OUT_AND_BACK = [toPosition(0, 0), toPosition(0, 1000), toPosition(0, 0)];

describe("advanceNextIndex", () => {
  it.each([
    ["steers for the start while away from the route", 0, toPosition(-900, 0), 0],
    ["leaves the start when the boat is on it", 0, toPosition(5, 0), 1],
    ["joins the leg that the boat is on", 0, toPosition(500, 1020), 2],
    ["does not turn 50 m before a point", 1, toPosition(0, 950), 1],
    ["advances within 15 m of a point", 1, toPosition(0, 990), 2],
    ["advances when the point is passed abeam", 1, toPosition(-60, 1005), 2],
    ["advances when the boat has cut inside the corner", 1, toPosition(80, 970), 2],
    ["does not advance abeam of a distant point", 1, toPosition(-600, 1005), 1],
    ["never returns to an earlier leg", 2, toPosition(0, 200), 2],
    ["arrives at the last point", 2, toPosition(995, 1000), 3],
  ])("%s", (_, nextIndex, boat, expectedIndex) => {
    expect(advanceNextIndex(ROUTE, nextIndex, boat)).toBe(expectedIndex);
  });

  it("does not take the way back before the turning point of an out-and-back route", () => {
    expect(advanceNextIndex(OUT_AND_BACK, 1, toPosition(5, 900))).toBe(1);
  });

  it("joins the outward leg of an out-and-back route", () => {
    expect(advanceNextIndex(OUT_AND_BACK, 0, toPosition(5, 500))).toBe(1);
  });
});

describe("getGuidance", () => {
  it("gives a positive cross-track error to the right of the leg", () => {
    expect(getGuidance(ROUTE, 1, toPosition(30, 600))?.crossTrackM).toBeCloseTo(30, 1);
  });

  it("adds the later legs to the remaining distance", () => {
    expect(getGuidance(ROUTE, 1, toPosition(0, 600))?.remainingM).toBeCloseTo(1400, 0);
  });
});
