import { createFact, createHeading, type Description, getText, type Properties } from "@/chartObjects/description";
import type { WaypointIconName } from "@/records/types";
import type { Place } from "@/search/placeCache";
import { PLACE_KINDS } from "@/search/placeKinds";

const WAYPOINT_ICONS: Partial<Record<Place["kind"], WaypointIconName>> = {
  ramp: "ramp",
  fuel: "fuel",
  marina: "anchor",
  harbour: "anchor",
  port: "anchor",
  water: "fish",
};

const DAY_NAMES: Record<string, string> = {
  Mo: "Mon",
  Tu: "Tue",
  We: "Wed",
  Th: "Thu",
  Fr: "Fri",
  Sa: "Sat",
  Su: "Sun",
  PH: "Holidays",
};

/** Makes OpenStreetMap's `opening_hours` readable, with one rule a line. */
function formatHours(hours: string): string {
  if (hours === "24/7") return "Always open";
  return hours
    .replace(/\b(Mo|Tu|We|Th|Fr|Sa|Su|PH)\b/g, (day) => DAY_NAMES[day] ?? day)
    .replace(/\boff\b/g, "closed")
    .replaceAll("-", "–")
    .replace(/\s*;\s*/g, "\n")
    .trim();
}

/** Dials the first number of a list, without its extension. */
function getPhoneUrl(phone: string): string | undefined {
  const number = /\+?[\d(][\d\s().\-/]{4,}/.exec(phone)?.[0];
  return number && `tel:${number.replace(/[^\d+]/g, "")}`;
}

function getKind(properties: Properties): Place["kind"] {
  const kind = getText(properties, "kind") ?? "";
  return kind in PLACE_KINDS ? (kind as Place["kind"]) : "other";
}

/** Describes a POI, or a place name from Search. */
export function describePoi(properties: Properties): Description {
  const kind = getKind(properties);
  const [phone, hours, website] = ["phone", "hours", "website"].map((name) => getText(properties, name));
  // Anyone can edit the source of this address, so no other scheme is opened.
  const websiteUrl = website && /^https?:\/\//i.test(website) ? website : undefined;
  return {
    ...createHeading(properties, PLACE_KINDS[kind].label),
    waypointIcon: WAYPOINT_ICONS[kind] ?? "pin",
    facts: [
      ...createFact("Hours", hours && formatHours(hours)),
      ...createFact("Phone", phone, phone && getPhoneUrl(phone)),
      ...createFact("Website", website?.replace(/^https?:\/\/(www\.)?|\/$/gi, ""), websiteUrl),
    ],
  };
}
