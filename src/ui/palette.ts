export type ThemeName = "day" | "night";

const DAY = {
  text: "#0E1F2A",
  secondaryText: "#566873",
  background: "#F2F5F7",
  card: "#FFFFFF",
  separator: "#E1E7EB",
  accent: "#0A6E8A",
  accentTint: "#E2F1F5",
  onAccent: "#FFFFFF",
  danger: "#C62A20",
  dangerTint: "#FCE9E7",
  warning: "#7A5200",
  warningTint: "#FDF0CF",
  success: "#17693C",
  successTint: "#DAF1E0",
  inverse: "#0E1F2A",
  onInverse: "#FFFFFF",
  inverseAccent: "#7FD3EA",
  shadow: "rgba(14, 31, 42, 0.18)",
  route: "#D6219B",
  track: "#F2542D",
  land: "#F3EBD6",
  coastline: "#8C8266",
  drying: "#C5DBB5",
  waterShallowest: "#93CCEC",
  waterShallow: "#BFE1F5",
  waterDeep: "#E1F1FA",
  waterDeepest: "#F7FBFD",
  contour: "#9DBFD4",
  safetyContour: "#3B7CA8",
  sounding: "#5B7A8E",
};

export type Palette = typeof DAY;
export type ColorRole = keyof Palette;

/** Holds no white and no blue, to preserve night vision. */
const NIGHT: Palette = {
  text: "#E0774A",
  secondaryText: "#BC6C47",
  background: "#0D0807",
  card: "#1A0F0B",
  separator: "#33190F",
  accent: "#D9622F",
  accentTint: "#2A140C",
  onAccent: "#0D0807",
  danger: "#F0503A",
  dangerTint: "#2E0D09",
  warning: "#D9922B",
  warningTint: "#291A08",
  success: "#A8902E",
  successTint: "#1C1808",
  inverse: "#33190F",
  onInverse: "#E8875C",
  inverseAccent: "#F09A3E",
  shadow: "rgba(0, 0, 0, 0.6)",
  route: "#C2452F",
  track: "#D9822B",
  land: "#1C1510",
  coastline: "#5A4028",
  drying: "#17170D",
  waterShallowest: "#26140F",
  waterShallow: "#170D0B",
  waterDeep: "#0C0707",
  waterDeepest: "#050303",
  contour: "#38201A",
  safetyContour: "#7A3A28",
  sounding: "#8A4E3A",
};

export const PALETTES: Record<ThemeName, Palette> = { day: DAY, night: NIGHT };

/** Returns `hexColor` (#RRGGBB) as `theme` may show it: at night, an amber of similar brightness. */
export function adaptColor(hexColor: string, theme: ThemeName): string {
  if (theme === "day") return hexColor;
  const rgb = parseInt(hexColor.slice(1), 16);
  const brightness = (0.3 * (rgb >> 16) + 0.59 * ((rgb >> 8) & 255) + 0.11 * (rgb & 255)) / 255;
  const channels = [150 + 80 * brightness, 45 + 95 * brightness, 25 + 20 * brightness];
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, "0")).join("")}`;
}
