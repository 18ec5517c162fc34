import type { ChartObject } from "@/chart/messages";
import type { WaypointIconName } from "@/records/types";

/** One line of a detail sheet. With `url`, a tap opens it. */
export type Fact = { label: string; text: string; url?: string };

/** What a detail sheet says about a chart object or a position, in the user's words. */
export type Description = {
  title: string;
  /** The kind of object, when the title is its name. */
  category?: string;
  warning?: string;
  facts: Fact[];
  note?: string;
  /** The icon of a waypoint saved here. */
  waypointIcon: WaypointIconName;
};

export type Properties = ChartObject["properties"];

export function getText(properties: Properties, name: string): string | undefined {
  const value = properties[name];
  return typeof value === "string" && value !== "" ? value : undefined;
}

export function getNumber(properties: Properties, name: string): number | undefined {
  const value = properties[name];
  return typeof value === "number" ? value : undefined;
}

/** Returns no fact for an unknown value. */
export function createFact(label: string, text: string | undefined, url?: string): Fact[] {
  return text === undefined ? [] : [{ label, text, url }];
}

/** A named object is titled by its name, and any other by its category. */
export function createHeading(
  properties: Properties,
  category: string,
): Pick<Description, "title" | "category" | "note"> {
  const name = getText(properties, "name");
  return { title: name ?? category, category: name && category, note: getText(properties, "info") };
}
