import type { RecordFields, Route, Track, Waypoint } from "@/records/types";

/** `createdAt` is the waypoint's GPX `time`. */
export type GpxWaypoint = RecordFields<Waypoint> & { createdAt?: string };
export type GpxRoute = RecordFields<Route>;
export type GpxTrack = RecordFields<Track>;
export type GpxItem = GpxWaypoint | GpxRoute | GpxTrack;

export type GpxItems = {
  waypoints: readonly GpxWaypoint[];
  routes: readonly GpxRoute[];
  tracks: readonly GpxTrack[];
};

export type AdjustmentKind =
  | "duplicateSkipped"
  | "itemSkipped"
  | "pointsSkipped"
  | "valuesSkipped"
  | "routeSplit"
  | "routeConverted"
  | "nameShortened"
  | "notesShortened"
  | "nameAssigned";

/** One change that an import makes. `message` is shown to the user. */
export type Adjustment = { kind: AdjustmentKind; message: string };

export type ImportPreview = GpxItems & { adjustments: readonly Adjustment[] };

export const LEADLINE_NAMESPACE = "urn:leadline:gpx:1";
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
