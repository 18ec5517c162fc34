/** The colours of the relief and of custom depth shading, shared by the renderer and the legend. */
import type { ChartAppearance } from "@/chart/messages";
import { METERS_PER_DEPTH_UNIT } from "@/geo/units";
import type { ThemeName } from "@/ui/palette";

type ShadingColors = {
  /** Shallower than the shallow limit. */
  shallow: string;
  /** Shallower than the safety depth. */
  caution: string;
  /** Safe water: one colour before the first of BAND_LIMITS and one after each. */
  safe: readonly string[];
  highlight: string;
};

const CLASSIC: ShadingColors = {
  shallow: "#4F9FD8",
  caution: "#7FBEE6",
  safe: ["#B4DAF2", "#C6E3F5", "#D5EBF8", "#E2F1FA", "#EEF7FC", "#FAFDFE"],
  highlight: "#3FCB62",
};

export const SHADING_PALETTES: readonly { id: string; label: string; colors: ShadingColors }[] = [
  { id: "classic", label: "Classic", colors: CLASSIC },
  {
    id: "sonar",
    label: "Sonar",
    colors: {
      shallow: "#EE6A5A",
      caution: "#F9A857",
      safe: ["#F8EA8C", "#C3E795", "#8FDDBA", "#86D2E4", "#8FBAEE", "#A3A8EA"],
      highlight: "#E63CC8",
    },
  },
  {
    // Orange against blue, with steps of lightness, stays distinct with every common colour deficiency.
    id: "colorBlind",
    label: "Colour-blind",
    colors: {
      shallow: "#C9620A",
      caution: "#F2AE49",
      safe: ["#F1F7FC", "#D9E9F6", "#C0DAEF", "#A6C9E8", "#8CB7DF", "#74A4D5"],
      highlight: "#FFE81F",
    },
  },
];

/** Every palette at night: no white and no blue, and brighter means shallower. */
const NIGHT: ShadingColors = {
  shallow: "#5C1A0E",
  caution: "#42190D",
  safe: ["#26130B", "#1F100A", "#180C08", "#120907", "#0C0605", "#050303"],
  highlight: "#59430E",
};

const BAND_LIMITS_M = {
  m: [4, 6, 10, 15, 25],
  ft: [12, 20, 30, 50, 80].map((feet) => feet * METERS_PER_DEPTH_UNIT.ft),
};

type ShadingSettings = Pick<ChartAppearance, "theme" | "palette" | "depthUnit" | "safetyM">;

/** An unknown palette, such as one synced from a later version, is drawn as the classic one. */
export function getShadingColors({ theme, palette }: Pick<ShadingSettings, "theme" | "palette">): ShadingColors {
  if (theme === "night") return NIGHT;
  return SHADING_PALETTES.find(({ id }) => id === palette)?.colors ?? CLASSIC;
}

/** A band reaches from `fromM` down to the next band. */
export type ShadingBand = { fromM: number; color: string };

/** Returns the bands of safe water from shallow to deep. The first starts at the safety depth. */
export function listSafeBands(settings: ShadingSettings): ShadingBand[] {
  const limitsM = BAND_LIMITS_M[settings.depthUnit];
  return getShadingColors(settings)
    .safe.flatMap((color, index) => {
      const isAboveSafetyDepth = (limitsM[index] ?? Infinity) <= settings.safetyM + 0.05;
      return isAboveSafetyDepth ? [] : [{ fromM: limitsM[index - 1] ?? 0, color }];
    })
    .map((band, index) => (index === 0 ? { ...band, fromM: settings.safetyM } : band));
}

const RELIEF_DEPTHS = { m: [0, 3, 7, 12, 20, 35, 120, 1000], ft: [0, 10, 25, 40, 65, 120, 400, 3000] };
const RELIEF_COLORS: Record<ThemeName, readonly string[]> = {
  day: ["#A8DECD", "#68C8D0", "#3AA5CD", "#2A7CBE", "#21549C", "#1F4384", "#1A3470", "#141F4D"],
  night: ["#3A1D0D", "#2E160B", "#24110A", "#1C0D08", "#150A07", "#100806", "#0B0605", "#070403"],
};

/** Returns the relief's colours from shallow to deep, each with the depth at which it is pure. */
export function listReliefBands({ theme, depthUnit }: Pick<ShadingSettings, "theme" | "depthUnit">): ShadingBand[] {
  const unitM = METERS_PER_DEPTH_UNIT[depthUnit];
  return RELIEF_COLORS[theme].map((color, index) => ({ color, fromM: RELIEF_DEPTHS[depthUnit][index]! * unitM }));
}
