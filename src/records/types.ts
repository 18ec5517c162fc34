import type { Position } from "@/geo/position";

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;
export const MIN_ROUTE_POINTS = 2;
export const MAX_ROUTE_POINTS = 500;

export type RecordKind = "waypoint" | "route" | "track";

/** `local` is the sync queue. `conflict` marks a conflict copy that the user has not opened yet. */
export type SyncState = "local" | "synced" | "conflict";

/** Datetimes are ISO 8601 strings in UTC. Name and notes lengths count Unicode code points. */
export type SyncedRecord = {
  /** UUID v4. */
  id: string;
  /** Null until the record joins an account. */
  userId: string | null;
  name: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  syncState: SyncState;
  /** The server revision that this copy is based on; 0 before the first sync. */
  revision: number;
};

/** The fields of a record that the user provides. */
export type RecordFields<T extends SyncedRecord> = Omit<T, Exclude<keyof SyncedRecord, "name">>;

export type Waypoint = SyncedRecord &
  Position & {
    /** One of WAYPOINT_ICON_NAMES. An unknown value is drawn as a pin. */
    icon: string;
    /** #RRGGBB. */
    colour: string;
    notes?: string;
    depthM?: number;
    /** The GPX `sym` that the waypoint was imported with, exported unchanged. */
    sym?: string;
  };

export type RoutePoint = Position & { waypointId?: string; name?: string };

export type Route = SyncedRecord & {
  points: readonly RoutePoint[];
  lengthM: number;
  autoRouted: boolean;
  cruiseSpeedKn: number;
  notes?: string;
  departureAt?: string;
};

export type TrackPoint = Position & { t?: string; speedKn?: number; depthM?: number };

export type TrackGeometry = {
  points: readonly TrackPoint[];
  /** Ascending indexes into `points` at which a segment starts; the first is 0. */
  segmentStarts: readonly number[];
};

/** A track without its points, which are stored apart and read on demand. */
export type TrackSummary = SyncedRecord & {
  startedAt?: string;
  endedAt?: string;
  distanceM: number;
  state: "recording" | "paused" | "saved";
  notes?: string;
};

export type Track = TrackSummary & TrackGeometry;

/** True for a track that is still being recorded. It is neither synced nor exchanged. */
export function isUnfinishedTrack(record: SyncedRecord): boolean {
  return "state" in record && record.state !== "saved";
}

export const WAYPOINT_ICON_NAMES = [
  "fish",
  "pin",
  "flag",
  "anchor",
  "hazard",
  "rock",
  "wreck",
  "weed",
  "ramp",
  "fuel",
  "buoy",
  "star",
] as const;
export type WaypointIconName = (typeof WAYPOINT_ICON_NAMES)[number];

export const DEFAULT_WAYPOINT_ICON: WaypointIconName = "fish";
export const DEFAULT_WAYPOINT_COLOUR = "#F08A00";
export const DEFAULT_CRUISE_SPEED_KN = 15;

export function isWaypointIcon(icon: string | undefined): icon is WaypointIconName {
  return WAYPOINT_ICON_NAMES.includes(icon as WaypointIconName);
}

export function isWaypointColour(colour: unknown): colour is string {
  return typeof colour === "string" && /^#[\da-f]{6}$/i.test(colour);
}
