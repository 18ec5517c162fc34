import { PALETTES, type ThemeName } from "@/ui/palette";

const DAY = {
  ...PALETTES.day,
  ink: "#22323D",
  halo: "#FFFFFF",
  landName: "#5E4B25",
  waterName: "#3F6B88",
  builtUp: "#EEE3C8",
  marsh: "#DCE3BD",
  structure: "#B4A98C",
  zone: "#B8569F",
  oceanSlope: "#D2EAF8",
  oceanFloor: "#EDF6FC",
  uncharted: "#E3E8EB",
  unchartedLand: "#EAE6DA",
  hatch: "#C4CDD3",
  poi: "#33607D",
};

export type ChartColors = typeof DAY;

const NIGHT: ChartColors = {
  ...PALETTES.night,
  ink: "#C46A40",
  halo: "#050303",
  landName: "#B07A48",
  waterName: "#A65C42",
  builtUp: "#241A12",
  marsh: "#1A180E",
  structure: "#46311F",
  zone: "#6E2C24",
  oceanSlope: "#110A09",
  oceanFloor: "#080505",
  uncharted: "#0E0A08",
  unchartedLand: "#17110D",
  hatch: "#2A1A12",
  poi: "#A8562E",
};

/** The app's palette, and the colours that only the chart uses. */
export const CHART_COLORS: Record<ThemeName, ChartColors> = { day: DAY, night: NIGHT };

/** Day and night paint of aids to navigation. Red and green stay distinct at night, since they mark the channel. */
const AID_COLORS = new Map<string, readonly [day: string, night: string]>([
  ["red", ["#E0342B", "#C4301E"]],
  ["green", ["#1A9A52", "#4C7F1E"]],
  ["white", ["#FFFFFF", "#B98A55"]],
  ["black", ["#1B252C", "#140C08"]],
  ["yellow", ["#F7CB2D", "#B08A1A"]],
  ["amber", ["#F5A623", "#B0741A"]],
  ["orange", ["#F5821F", "#B85A1A"]],
  ["blue", ["#2B6FD6", "#5A3A2A"]],
  ["brown", ["#8A5A33", "#5A3A1E"]],
  ["violet", ["#8A4FD0", "#7A3028"]],
  ["magenta", ["#D6219B", "#9A3028"]],
  ["pink", ["#F28CB8", "#A85040"]],
]);
const GREY = ["#9AA7AF", "#6A4A34"] as const;

export function getAidColor(name: string, theme: ThemeName): string {
  const [day, night] = AID_COLORS.get(name) ?? GREY;
  return theme === "day" ? day : night;
}
