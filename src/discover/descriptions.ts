/** The words for a structure. They state chart facts only. */
import type { Structure } from "@/discover/filters";
import { toText } from "@/geo/units";
import { truncateText } from "@/records/names";
import type { WaypointIconName } from "@/records/types";
import type { Formatters } from "@/settings/formatters";
import { capitalize } from "@/utils/text";
import type { NewWaypointFields } from "@/waypoints/actions";

type DepthFormatters = Pick<Formatters, "formatDepth" | "formatLength">;

const KINDS: Record<Structure["kind"], { label: string; icon: WaypointIconName }> = {
  ledge: { label: "Ledge", icon: "rock" },
  shoal: { label: "Shoal", icon: "fish" },
  hump: { label: "Hump", icon: "fish" },
  hole: { label: "Hole", icon: "fish" },
  dropOff: { label: "Drop-off", icon: "fish" },
  wreck: { label: "Wreck", icon: "wreck" },
  reef: { label: "Artificial reef", icon: "wreck" },
};

const BOTTOM_LABELS: Partial<Record<string, string>> = { rock: "rocky", sand: "sandy", mud: "muddy" };

export function getKindLabel({ kind }: Structure): string {
  return KINDS[kind].label;
}

export function getBottomLabel({ bottom }: Structure): string | undefined {
  return bottom && (BOTTOM_LABELS[bottom] ?? bottom);
}

export function getTitle(structure: Structure): string {
  const kindLabel = getKindLabel(structure);
  return structure.name ?? (structure.nearName ? `${kindLabel} near ${structure.nearName}` : kindLabel);
}

function describeDepths(structure: Structure, { formatDepth, formatLength }: DepthFormatters): string {
  const { kind, depthM, surroundingDepthM, widthM = 0 } = structure;
  const around = formatDepth(Math.max(surroundingDepthM, 0));
  if (depthM === undefined) return `in ${toText(around)}, top unknown`;
  if (depthM < 0) return surroundingDepthM > 0 ? `dries, ${toText(around)} around` : "dries";
  const depth = formatDepth(depthM);
  if (depth.value === around.value) return `in ${toText(depth)}`;
  if (kind === "reef") return `in ${toText(around)}, at least ${toText(depth)} over it`;
  if (kind === "dropOff") return `${depth.value} → ${toText(around)} in ${toText(formatLength(widthM, 0))}`;
  return `${kind === "hole" ? "falls" : "rises"} ${around.value} → ${toText(depth)}`;
}

/** Such as "Ledge · rises 30 → 14 ft · rocky". The kind is left out where the title already gives it. */
export function getSummary(structure: Structure, formatters: DepthFormatters): string {
  const parts = [
    structure.name && getKindLabel(structure),
    describeDepths(structure, formatters),
    getBottomLabel(structure),
  ];
  return capitalize(parts.filter(Boolean).join(" · "));
}

export type Danger = { title: string; detail: string };

/** Returns a warning if the chart allows water shallower than `safetyM` at the spot, or does not say. */
export function getDanger({ leastDepthM }: Structure, safetyM: number, formatters: DepthFormatters): Danger | null {
  const safetyDepth = toText(formatters.formatLength(safetyM));
  if (leastDepthM === undefined) {
    return {
      title: "Hazard of unknown depth",
      detail: `The chart gives no least depth here, so treat it as shallower than your ${safetyDepth} safety depth.`,
    };
  }
  if (leastDepthM >= safetyM) return null;
  const leastDepth =
    leastDepthM < 0 ? "can dry at low water" : `may be as shallow as ${toText(formatters.formatDepth(leastDepthM))}`;
  return {
    title: "Too shallow for your boat",
    detail: `The bottom here ${leastDepth}. Your safety depth is ${safetyDepth}.`,
  };
}

/** An interpolated depth or a reef's authorised minimum is not saved, since it would pass for a measurement. */
export function toWaypointFields(structure: Structure, formatters: DepthFormatters): NewWaypointFields {
  const { lat, lon, depthM, isInterpolated, kind } = structure;
  return {
    lat,
    lon,
    name: truncateText(getTitle(structure)),
    icon: KINDS[kind].icon,
    notes: getSummary(structure, formatters),
    depthM: isInterpolated || kind === "reef" || depthM === undefined || depthM < 0 ? undefined : depthM,
  };
}
