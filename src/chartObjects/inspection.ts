import type { ChartInspection, ChartObject } from "@/chart/messages";
import { describeAid } from "@/chartObjects/aids";
import { describeBridge } from "@/chartObjects/bridges";
import { createFact, type Description, getNumber } from "@/chartObjects/description";
import { describeHazard } from "@/chartObjects/hazards";
import { describePoi } from "@/chartObjects/pois";
import { toText } from "@/geo/units";
import type { Formatters } from "@/settings/formatters";
import type { Settings } from "@/settings/state";

type Limits = Pick<Settings, "safetyM" | "airDraftM">;

/** The depth that a sheet leads with. `label` says where it comes from. */
export type HeadlineDepth = { label: string; depthM: number; isMeasuredHere: boolean };

function formatDepthRange([minM, maxM]: readonly [number, number | null], { formatDepth }: Formatters): string {
  if (minM < 0) return "Dries at low tide";
  if (maxM === null || maxM === minM) return `At least ${toText(formatDepth(minM))}`;
  return `${formatDepth(minM).value} to ${toText(formatDepth(maxM))}`;
}

function describeSurface(
  { surface, depthRangeM, nearestSoundingM, interpolatedDepthM }: ChartInspection,
  formatters: Formatters,
  safetyM: number,
): Description {
  if (surface === "land") return { title: "Land", facts: [], waypointIcon: "pin" };
  if (surface === "uncharted") {
    return {
      title: "Uncharted",
      warning: "There is no chart here, so depths and dangers are unknown.",
      facts: [],
      waypointIcon: "pin",
    };
  }
  if (!depthRangeM)
    return { title: "Water", warning: "The depth here is not charted.", facts: [], waypointIcon: "fish" };
  const isInterpolated = interpolatedDepthM !== null;
  return {
    title: depthRangeM[0] < 0 ? "Drying area" : "Open water",
    warning: depthRangeM[0] < safetyM ? "May be shallower than your safety depth." : undefined,
    facts: [
      ...createFact("Charted depth at low water", formatDepthRange(depthRangeM, formatters)),
      ...createFact(
        "Nearest sounding",
        isInterpolated && nearestSoundingM !== null ? toText(formatters.formatDepth(nearestSoundingM)) : undefined,
      ),
    ],
    note: isInterpolated
      ? "The interpolated depth is an estimate between soundings. Steer by the charted depth."
      : undefined,
    waypointIcon: "fish",
  };
}

function describeObject(
  { layer, properties }: ChartObject,
  formatters: Formatters,
  limits: Limits,
): Description | null {
  switch (layer) {
    case "pois":
      return describePoi(properties);
    case "aids":
      return describeAid(properties, formatters);
    case "hazards":
      return describeHazard(properties, formatters, limits.safetyM);
    case "bridges":
      return describeBridge(properties, formatters, limits.airDraftM);
    default:
      return null;
  }
}

export function describeInspection(inspection: ChartInspection, formatters: Formatters, limits: Limits): Description {
  const description = inspection.object && describeObject(inspection.object, formatters, limits);
  return description ?? describeSurface(inspection, formatters, limits.safetyM);
}

/** An object shows only its own depth: the water under the finger can be much deeper than a rock beside it. */
export function getHeadlineDepth({
  object,
  interpolatedDepthM,
  nearestSoundingM,
}: ChartInspection): HeadlineDepth | null {
  if (object) {
    const depthM = getNumber(object.properties, "depthM");
    return depthM === undefined || depthM < 0 ? null : { label: "Depth over it", depthM, isMeasuredHere: true };
  }
  if (interpolatedDepthM !== null)
    return { label: "Interpolated depth", depthM: interpolatedDepthM, isMeasuredHere: false };
  return nearestSoundingM === null
    ? null
    : { label: "Nearest sounding", depthM: nearestSoundingM, isMeasuredHere: false };
}
