/** Turns a chart's light characteristic, such as `Fl(2) G 6s`, into plain words. */

const COLOR_NAMES: Record<string, string> = {
  W: "white",
  R: "red",
  G: "green",
  Y: "yellow",
  Bu: "blue",
  Vi: "violet",
  Am: "amber",
  Or: "orange",
};
const COLOR_CODES = Object.keys(COLOR_NAMES).join("|");
const CHARACTERISTIC_PATTERN = new RegExp(
  `^(?<rhythm>[A-Za-z]+)(?<longFlash>\\+LFl)?(?:\\((?<group>[\\w+]*)\\))?(?: (?<colors>(?:${COLOR_CODES})+))?(?: (?<periodS>[\\d.]+)s)?$`,
);

function formatRepetitions(count: string): string {
  return count === "1" ? "once" : count === "2" ? "twice" : `${count} times`;
}

function describeRhythm(rhythm: string, color: string, group: string): string | null {
  const counts = group === "" || group === "1" ? "" : ` ${group.split("+").map(formatRepetitions).join(", then ")}`;
  switch (rhythm) {
    case "F":
      return `Steady ${color}`;
    case "Fl":
      return `Flashes ${color}${counts}`;
    case "LFl":
      return `Long ${color} flash${counts}`;
    case "Q":
      return `Flashes ${color} quickly${counts}`;
    case "VQ":
    case "UQ":
      return `Flashes ${color} very quickly${counts}`;
    case "IQ":
      return `Flashes ${color} quickly, with a pause`;
    case "Iso":
      return `Shows ${color} and dark for equal times`;
    case "Oc":
      return `Steady ${color}, going dark briefly${counts}`;
    case "Mo":
      return `Flashes Morse “${group}” in ${color}`;
    case "FFl":
      return `Steady ${color} with a brighter flash${counts}`;
    case "Al":
    case "AlFl":
      return `Alternates ${color}`;
    default:
      return null;
  }
}

/** Returns null for a characteristic that has no plain wording here; the caller then shows it as charted. */
export function describeLight(characteristic: string): string | null {
  const parts = CHARACTERISTIC_PATTERN.exec(characteristic)?.groups;
  if (!parts?.rhythm) return null;
  // Charts omit the colour of a white light.
  const colorCodes = parts.colors?.match(new RegExp(COLOR_CODES, "g")) ?? ["W"];
  const color = colorCodes.map((code) => COLOR_NAMES[code]).join(" and ");
  const rhythm = describeRhythm(parts.rhythm, color, parts.group ?? "");
  if (rhythm === null) return null;
  return (
    rhythm + (parts.longFlash ? ", then one long flash," : "") + (parts.periodS ? ` every ${parts.periodS} s` : "")
  );
}
