import {
  createFact,
  createHeading,
  type Description,
  getNumber,
  getText,
  type Properties,
} from "@/chartObjects/description";
import { toText } from "@/geo/units";
import type { Formatters } from "@/settings/formatters";

const OVERHEAD_CATEGORIES: Record<string, string> = {
  cable: "Overhead cable",
  pipe: "Overhead pipe",
  conveyor: "Overhead conveyor",
};

export function describeBridge(
  properties: Properties,
  { formatDepth }: Formatters,
  airDraftM: number | null,
): Description {
  const isOpening = properties.isOpening === true;
  const category = OVERHEAD_CATEGORIES[getText(properties, "kind") ?? ""] ?? (isOpening ? "Opening bridge" : "Bridge");
  const formatClearance = (name: string) => {
    const clearanceM = getNumber(properties, name);
    return clearanceM === undefined ? undefined : toText(formatDepth(clearanceM));
  };
  const isTooLow = airDraftM !== null && (getNumber(properties, "clearanceM") ?? Infinity) <= airDraftM;
  return {
    ...createHeading(properties, category),
    waypointIcon: "pin",
    warning: isTooLow ? `Too low for your boat${isOpening ? " while it is closed" : ""}.` : undefined,
    facts: [
      ...createFact(isOpening ? "Clearance when closed" : "Clearance", formatClearance("clearanceM") ?? "Not charted"),
      ...createFact("Clearance when open", formatClearance("openClearanceM")),
      ...createFact("Width of the opening", formatClearance("horizontalClearanceM")),
    ],
  };
}
