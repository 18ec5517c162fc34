import {
  createFact,
  createHeading,
  type Description,
  getNumber,
  getText,
  type Properties,
} from "@/chartObjects/description";
import { toText } from "@/geo/units";
import type { WaypointIconName } from "@/records/types";
import type { Formatters } from "@/settings/formatters";

const OBSTRUCTION = { category: "Obstruction", icon: "hazard" } as const;
const KINDS: Record<string, { category: string; icon: WaypointIconName }> = {
  rock: { category: "Rock", icon: "rock" },
  wreck: { category: "Wreck", icon: "wreck" },
  foul: { category: "Foul ground", icon: "hazard" },
  fish_haven: { category: "Artificial reef", icon: "fish" },
  fish_trap: { category: "Fish trap", icon: "hazard" },
  marine_farm: { category: "Fish or shellfish farm", icon: "hazard" },
};

const WATER_LEVELS: Record<string, string> = {
  dry: "Shows above the water at all tides",
  covers: "Shows at low tide, hidden at high tide",
  awash: "Right at the surface at low tide",
  submerged: "Always under water",
  floating: "Floats on the surface",
};

function getWarning(properties: Properties, safetyM: number): string | undefined {
  if (properties.isDangerous !== true) return undefined;
  const depthM = getNumber(properties, "depthM");
  if (depthM !== undefined) return depthM < safetyM ? "Shallower than your safety depth. Keep clear." : undefined;
  const isAtSurface = ["dry", "covers", "awash", "floating"].includes(getText(properties, "waterLevel") ?? "");
  return isAtSurface ? "A danger to boats. Keep clear." : "The depth over it is unknown. Keep clear.";
}

export function describeHazard(properties: Properties, { formatDepth }: Formatters, safetyM: number): Description {
  const { category, icon } = KINDS[getText(properties, "kind") ?? ""] ?? OBSTRUCTION;
  const depthM = getNumber(properties, "depthM");
  // Rounding the negative depth down rounds the height up.
  const dryingHeight = depthM !== undefined && depthM < 0 ? toText(formatDepth(depthM)).replace("-", "") : undefined;
  return {
    ...createHeading(properties, category),
    waypointIcon: icon,
    warning: getWarning(properties, safetyM),
    facts: [
      ...createFact("Height above low water", dryingHeight),
      ...createFact("Tide", WATER_LEVELS[getText(properties, "waterLevel") ?? ""]),
    ],
  };
}
