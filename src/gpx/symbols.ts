import { DEFAULT_WAYPOINT_ICON, isWaypointIcon, type WaypointIconName } from "@/records/types";

/** Garmin's symbol names, which other brands also read. */
const SYMBOL_BY_ICON: Record<WaypointIconName, string> = {
  fish: "Fishing Area",
  pin: "Waypoint",
  flag: "Flag, Blue",
  anchor: "Anchor",
  hazard: "Skull and Crossbones",
  rock: "Reef",
  wreck: "Shipwreck",
  weed: "Weed Bed",
  ramp: "Boat Ramp",
  fuel: "Gas Station",
  buoy: "Buoy, White",
  star: "Diamond, Green",
};

/** The first match wins, so dangers come first. */
const ICON_PATTERNS: readonly (readonly [RegExp, WaypointIconName])[] = [
  [/wreck/i, "wreck"],
  [/skull|danger|hazard|warning|exclamation|restricted/i, "hazard"],
  [/rock|reef|ledge/i, "rock"],
  [/fish/i, "fish"],
  [/weed|grass|kelp/i, "weed"],
  [/ramp|slipway|launch/i, "ramp"],
  [/fuel|\bgas\b/i, "fuel"],
  [/anchor|marina|mooring/i, "anchor"],
  [/buoy|navaid|beacon/i, "buoy"],
  [/flag/i, "flag"],
  [/\bstar\b/i, "star"],
];

/** A file repeats a few symbols thousands of times. */
const iconsBySymbol = new Map<string, WaypointIconName>();

export function getIconForSymbol(sym: string | undefined): WaypointIconName {
  if (!sym) return DEFAULT_WAYPOINT_ICON;
  let icon = iconsBySymbol.get(sym);
  if (!icon) {
    icon = ICON_PATTERNS.find(([pattern]) => pattern.test(sym))?.[1] ?? "pin";
    iconsBySymbol.set(sym, icon);
  }
  return icon;
}

export function getSymbolForIcon(icon: string): string {
  return SYMBOL_BY_ICON[isWaypointIcon(icon) ? icon : "pin"];
}
