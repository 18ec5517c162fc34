import type { OverlayShape } from "@/chart/messages";
import { getDestination, METERS_PER_SECOND_PER_KNOT } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { getCourseDeg } from "@/location/fix";
import type { Fix } from "@/platform/location";
import { formatTime } from "@/ui/time";

/** A tenth of an hour, so that the line's length in NM is a tenth of the speed in knots. */
const COURSE_LINE_DURATION_S = 360;
const MIN_DRAWN_ACCURACY_M = 20;

type MovingPosition = Position & Pick<Fix, "speedKn" | "courseDeg">;

/** Returns the path of the next six minutes, or null for a vessel that is not under way. */
export function getCourseLine(vessel: MovingPosition): [Position, Position] | null {
  const courseDeg = getCourseDeg(vessel);
  if (courseDeg === null || vessel.speedKn === null) return null;
  const lengthM = vessel.speedKn * METERS_PER_SECOND_PER_KNOT * COURSE_LINE_DURATION_S;
  return [{ lat: vessel.lat, lon: vessel.lon }, getDestination(vessel, lengthM, courseDeg)];
}

export function createBoatShape(fix: Fix): OverlayShape {
  const position = { lat: fix.lat, lon: fix.lon };
  return { id: "boat", kind: "boat", color: "accent", position, headingDeg: getCourseDeg(fix) ?? undefined };
}

/** A position that is not live is a faded dot with its time, so that nobody steers by it. */
export function createPositionShapes(fix: Fix, isLive: boolean): OverlayShape[] {
  const position = { lat: fix.lat, lon: fix.lon };
  const shapes: OverlayShape[] = [];
  if (fix.accuracyM >= MIN_DRAWN_ACCURACY_M && Number.isFinite(fix.accuracyM)) {
    shapes.push({ id: "accuracy", kind: "circle", color: "accent", center: position, radiusM: fix.accuracyM });
  }
  if (!isLive) {
    const label = `You at ${formatTime(fix.timeMs)}`;
    return [...shapes, { id: "boat", kind: "boat", color: "accent", position, label, opacity: 0.75 }];
  }
  const courseLine = getCourseLine(fix);
  if (courseLine)
    shapes.push({ id: "course", kind: "line", color: "accent", positions: courseLine, widthPt: 2, isDashed: true });
  return [...shapes, createBoatShape(fix)];
}
