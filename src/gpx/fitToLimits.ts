import type { Schemas } from "@/api/client";
import { splitPath, splitTrack } from "@/gpx/split";
import { appendSuffix, shortenText } from "@/gpx/text";
import type { GpxItems, GpxRoute, GpxTrack, GpxWaypoint } from "@/gpx/types";
import type { Task } from "@/utils/task";
import { capitalize } from "@/utils/text";

export type GpxLimits = Schemas["GpxLimits"];

/** `renamedCount` counts the waypoints, routes and tracks whose name had to change; `splitCount` those in several parts. */
export type FittedItems = GpxItems & { renamedCount: number; splitCount: number };

/** Hands out names of a limited length that differ even to a plotter that ignores case. */
class NameAllocator {
  private readonly usedNames = new Set<string>();
  private readonly reservedNames: Set<string>;
  private readonly lastNumbers = new Map<string, number>();

  /** A name in `items` that fits is kept for its own item. */
  constructor(
    private readonly maxLength: number,
    items: readonly { name: string }[],
  ) {
    this.reservedNames = new Set(items.map(({ name }) => name.toUpperCase()));
  }

  allocateName(preferredName: string, isOwnName = true): string {
    const stem = isOwnName ? abbreviateName(preferredName, this.maxLength) : shortenText(preferredName, this.maxLength);
    const isTaken = (name: string) =>
      this.usedNames.has(name.toUpperCase()) ||
      (this.reservedNames.has(name.toUpperCase()) && !(isOwnName && name === preferredName));
    let name = stem;
    while (isTaken(name)) {
      const number = (this.lastNumbers.get(stem) ?? 1) + 1;
      this.lastNumbers.set(stem, number);
      name = appendSuffix(stem, ` ${number}`, this.maxLength);
    }
    this.usedNames.add(name.toUpperCase());
    return name;
  }

  allocatePartNames(name: string, partCount: number): string[] {
    if (partCount === 1) return [this.allocateName(name)];
    return Array.from({ length: partCount }, (_, index) =>
      this.allocateName(appendSuffix(name, ` ${index + 1}`, this.maxLength), false),
    );
  }
}

/** Joins the words and shortens the longest first, since the last word often tells two spots apart: "NorReeEast". */
function abbreviateName(name: string, maxLength: number): string {
  if (shortenText(name, maxLength) === name) return name;
  const words = name.split(/\s+/).map((word) => [...capitalize(word)]);
  for (let length = words.flat().length; length > maxLength; length--) {
    words.reduce((longest, word) => (word.length > longest.length ? word : longest)).pop();
  }
  return words.flat().join("");
}

/** Returns copies of `items` that a plotter with `limits` can hold, with no two of a kind under one name. */
export function* fitToLimits(items: GpxItems, limits: GpxLimits): Task<FittedItems> {
  let renamedCount = 0;
  let splitCount = 0;
  const countChanges = (name: string, partNames: string[]) => {
    if (partNames.length > 1) splitCount++;
    else if (partNames[0] !== name) renamedCount++;
  };

  // Many plotters turn route points into waypoints and match them by name, so the two share their names.
  const pointNames = new NameAllocator(limits.waypointNameLength, items.waypoints);
  const namesByPoint = new Map<string, string>();
  const getPointKey = ({ name, lat, lon }: { name?: string; lat: number; lon: number }) => `${lat} ${lon} ${name}`;
  const waypoints: GpxWaypoint[] = [];
  for (const waypoint of items.waypoints) {
    const name = pointNames.allocateName(waypoint.name);
    countChanges(waypoint.name, [name]);
    namesByPoint.set(getPointKey(waypoint), name);
    const notes = name === waypoint.name ? waypoint.notes : [waypoint.name, waypoint.notes].filter(Boolean).join("\n");
    waypoints.push({ ...waypoint, name, notes });
    yield;
  }

  const routeNames = new NameAllocator(limits.routeNameLength, items.routes);
  const routes: GpxRoute[] = [];
  for (const route of items.routes) {
    const points = route.points.map((point) => {
      if (!point.name) return point;
      const name = namesByPoint.get(getPointKey(point)) ?? pointNames.allocateName(point.name);
      namesByPoint.set(getPointKey(point), name);
      return { ...point, name };
    });
    const parts = splitPath(points, limits.routePointCount);
    const names = routeNames.allocatePartNames(route.name, parts.length);
    countChanges(route.name, names);
    routes.push(...parts.map((part, index) => ({ ...route, name: names[index] as string, points: part })));
    yield;
  }

  const trackNames = new NameAllocator(limits.trackNameLength, items.tracks);
  const tracks: GpxTrack[] = [];
  for (const track of items.tracks) {
    const parts = splitTrack(track, limits.trackPointCount);
    const names = trackNames.allocatePartNames(track.name, parts.length);
    countChanges(track.name, names);
    tracks.push(...parts.map((part, index) => ({ ...track, ...part, name: names[index] as string })));
    yield;
  }
  return { waypoints, routes, tracks, renamedCount, splitCount };
}
