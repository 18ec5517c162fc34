import {
  createFact,
  createHeading,
  type Description,
  getNumber,
  getText,
  type Properties,
} from "@/chartObjects/description";
import { describeLight } from "@/chartObjects/lights";
import { toText } from "@/geo/units";
import type { Formatters } from "@/settings/formatters";
import { capitalize } from "@/utils/text";

const SHAPE_NAMES: Record<string, string> = {
  cone: "nun",
  can: "can",
  sphere: "round",
  pillar: "pillar",
  spar: "spar",
  barrel: "barrel",
  triangle: "triangle",
  square: "square",
  tower: "tower",
};

const MEANINGS: Record<string, string> = {
  port: "Keep it on your left (port) when coming in from sea",
  starboard: "Keep it on your right (starboard) when coming in from sea",
  preferred_starboard: "The channel splits. Coming in from sea, keep it on your left for the main channel",
  preferred_port: "The channel splits. Coming in from sea, keep it on your right for the main channel",
  north: "Pass north of it",
  east: "Pass east of it",
  south: "Pass south of it",
  west: "Pass west of it",
  isolated_danger: "Marks a danger with open water around it. Keep well clear",
  safe_water: "Safe water on all sides",
  special: "Marks a special area or a notice, not a channel",
};

function getCategory(properties: Properties): string {
  const kind = getText(properties, "kind") ?? "buoy";
  if (kind === "light") return "Light";
  if (kind === "mooring") return "Mooring buoy";
  const colors = [...new Set(getText(properties, "colors")?.split(","))].join(" and ");
  const shape = SHAPE_NAMES[getText(properties, "shape") ?? ""];
  return capitalize([colors, shape, kind].filter(Boolean).join(" "));
}

function formatLight(characteristic: string): string {
  const words = describeLight(characteristic);
  return words ? `${words} (${characteristic})` : characteristic;
}

export function describeAid(properties: Properties, { formatLength }: Formatters): Description {
  const light = getText(properties, "light");
  const rangeNm = getNumber(properties, "lightRangeNm");
  const heightM = getNumber(properties, "lightHeightM");
  const fogSignal = getText(properties, "fogSignal");
  return {
    ...createHeading(properties, getCategory(properties)),
    waypointIcon: "buoy",
    facts: [
      ...createFact("Meaning", MEANINGS[getText(properties, "purpose") ?? ""]),
      ...createFact("Light", light && formatLight(light)),
      ...createFact("Visible from", rangeNm === undefined ? undefined : `${rangeNm} NM in clear weather`),
      ...createFact("Light height", heightM === undefined ? undefined : toText(formatLength(heightM, 0))),
      ...createFact("Sound", fogSignal === "other" ? "Fog signal" : fogSignal && capitalize(fogSignal)),
    ],
  };
}
