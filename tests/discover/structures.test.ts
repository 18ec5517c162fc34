import { getDanger, getSummary, getTitle, toWaypointFields } from "@/discover/descriptions";
import { selectStructures, type Structure, type StructureQuery } from "@/discover/filters";
import { getVisibleBounds } from "@/discover/visibleBounds";
import { formatDepth, formatLength } from "@/geo/units";

const FEET = {
  formatDepth: (depthM: number) => formatDepth(depthM, "ft"),
  formatLength: (lengthM: number, maxDecimalCount?: number) => formatLength(lengthM, "ft", maxDecimalCount),
};

const LEDGE: Structure = {
  id: "ledge",
  kind: "ledge",
  name: "Hunt Ledge",
  lat: 42.3,
  lon: -70.9,
  depthM: 4.3,
  surroundingDepthM: 9.2,
  leastDepthM: 3.7,
  isInterpolated: false,
  score: 5,
};
const WRECK: Structure = {
  id: "wreck",
  kind: "wreck",
  nearName: "Calf Island",
  lat: 42.4,
  lon: -70.9,
  surroundingDepthM: 20,
  isInterpolated: false,
  score: 3,
};

describe("descriptions", () => {
  it.each<[Partial<Structure>, string]>([
    [{ bottom: "rock" }, "Ledge · rises 30 → 14 ft · rocky"],
    [{ depthM: -0.6 }, "Ledge · dries, 30 ft around"],
    [{ name: undefined, kind: "reef" }, "In 30 ft, at least 14 ft over it"],
    [{ name: undefined, kind: "hole", depthM: 15.3 }, "Falls 30 → 50 ft"],
    [{ name: undefined, kind: "dropOff", widthM: 113 }, "14 → 30 ft in 371 ft"],
    [{ name: undefined, kind: "wreck", depthM: undefined }, "In 30 ft, top unknown"],
  ])("summarises %j", (changes, expected) => {
    expect(getSummary({ ...LEDGE, ...changes }, FEET)).toBe(expected);
  });

  it("names an unnamed spot after the nearest place", () => {
    expect(getTitle(WRECK)).toBe("Wreck near Calf Island");
  });

  it("does not save an interpolated depth as the waypoint's depth", () => {
    expect(toWaypointFields(LEDGE, FEET).depthM).toBe(4.3);
    expect(toWaypointFields({ ...LEDGE, isInterpolated: true }, FEET).depthM).toBeUndefined();
  });
});

describe("getDanger", () => {
  it("is null at exactly the safety depth", () => {
    expect(getDanger(LEDGE, 3.7, FEET)).toBeNull();
  });

  it("uses the least charted depth, not the top", () => {
    expect(getDanger(LEDGE, 4, FEET)?.detail).toContain("as shallow as 12 ft");
  });

  it("treats an unknown depth as dangerous for any boat", () => {
    expect(getDanger(WRECK, 0.3, FEET)?.title).toBe("Hazard of unknown depth");
  });
});

describe("selectStructures", () => {
  it.each<[string, Partial<StructureQuery>, string[]]>([
    ["ranks by score and drops the copies of overlapping regions", {}, ["ledge", "wreck"]],
    ["filters by bounds", { bounds: [-71, 42.35, -70, 43] }, ["wreck"]],
    ["filters by kind", { kinds: ["wreck", "reef"] }, ["wreck"]],
    ["keeps a spot whose depths overlap the range", { minDepthM: 8, maxDepthM: 12 }, ["ledge"]],
    ["stops at the limit", { limit: 1 }, ["ledge"]],
  ])("%s", (_, changes, expectedIds) => {
    const query: StructureQuery = { bounds: [-71, 42, -70, 43], kinds: [], limit: 10, ...changes };

    expect(selectStructures([WRECK, LEDGE, { ...LEDGE }], query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("getVisibleBounds", () => {
  it("leaves out what the sheet covers", () => {
    expect(
      getVisibleBounds({ bounds: [-71, 42, -70, 44], bearingDeg: 0 }, { top: 0.25, right: 0, bottom: 0.5, left: 0 }),
    ).toEqual([-71, 43, -70, 43.5]);
  });

  it("leaves out a side panel across longitude 180", () => {
    expect(
      getVisibleBounds({ bounds: [179, 50, -177, 52], bearingDeg: 0 }, { top: 0, right: 0.25, bottom: 0, left: 0.5 }),
    ).toEqual([-179, 50, -178, 52]);
  });
});
