import { describeAutorouteFailure, describeWarnings } from "@/routes/messages";
import { toRoutePoints } from "@/routes/plan";
import { getFormatters } from "@/settings/formatters";

const START = { lat: 42, lon: -70 };
const END = { lat: 42.01, lon: -70 };
const ROUTE = {
  points: [START, END],
  lengthM: 1112,
  durationS: 144,
  depthProfile: [],
  shallowestM: 3,
  spans: [],
  uncheckedStretches: [],
  coarseChartLengthM: 0,
};
const MOVED_DESTINATION = [{ stop: "destination" as const, from: END, to: END, distanceM: 40 }];

it("field case 16: warns of a fixed bridge with its clearance", () => {
  const spans = [{ kind: "bridge" as const, position: START, distanceM: 500, clearanceM: 3, isOpening: false }];
  expect(describeWarnings({ ...ROUTE, spans }, getFormatters())).toMatchObject([
    { title: "Fixed bridge, 3 m clearance" },
  ]);
});

it("warns of an unchecked stretch with its length", () => {
  expect(describeWarnings({ ...ROUTE, uncheckedStretches: MOVED_DESTINATION }, getFormatters())).toMatchObject([
    { title: "40 m to the destination is not checked" },
  ]);
});

it("says below the refusal that there is no detailed chart", () => {
  expect(describeAutorouteFailure({ kind: "refused", status: 422, code: "outside_coverage" }).detail).toBe(
    "There is no detailed chart for this area yet.",
  );
});

it("does not link a moved end to its waypoint", () => {
  const points = toRoutePoints({ ...ROUTE, uncheckedStretches: MOVED_DESTINATION }, START, {
    ...END,
    name: "Wreck",
    waypointId: "1",
  });
  expect(points[1]).toEqual({ ...END, name: "Near Wreck" });
});
