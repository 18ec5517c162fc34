/** The messages between the app and the renderer page, sent as JSON. */
import type { Bounds, Position } from "@/geo/position";
import type { ColorRole, ThemeName } from "@/ui/palette";

export type Camera = { center: Position; zoom: number; bearingDeg: number };
export type Viewport = Camera & { bounds: Bounds; metersPerPoint: number };
export type Insets = { top: number; right: number; bottom: number; left: number };

export type ChartSource = {
  apiUrl: string;
  isOnline: boolean;
  /** The server's current chart pack. With it, base tiles are cached without revalidation. */
  packId?: string;
  /** The session token while the user has Premium. */
  premiumToken: string | null;
};

export type ChartAppearance = {
  theme: ThemeName;
  depthUnit: "m" | "ft";
  /** Premium layers are already false for a user without Premium. */
  layers: { poi: boolean; relief: boolean; bathy: boolean; shading: boolean };
  shallowM: number;
  safetyM: number;
  palette: string;
  highlightRangeM: readonly [min: number, max: number] | null;
};

/** A palette role, or #RRGGBB, which the night theme adapts. */
export type ShapeColor = ColorRole | `#${string}`;

type ShapeBase = { id: string; color: ShapeColor };

export type OverlayShape = ShapeBase &
  (
    | {
        /** A disc that holds `icon` (a waypoint icon name) or up to three characters of `text`. */
        kind: "pin";
        position: Position;
        icon?: string;
        text?: string;
        label?: string;
        size?: "small" | "normal" | "large";
        isDraggable?: boolean;
      }
    /** A small handle, such as a vertex of a route. */
    | { kind: "dot"; position: Position; isHollow?: boolean; isDraggable?: boolean }
    /** A highlight around a selected chart object, which stays visible inside it. */
    | { kind: "ring"; position: Position }
    /** Text on a pill, such as a leg length. */
    | { kind: "label"; position: Position; text: string }
    /** A symbol that turns with the chart. Without `headingDeg` a boat or vessel is a dot. */
    | { kind: "boat" | "vessel" | "arrow"; position: Position; headingDeg?: number; label?: string; opacity?: number }
    /** Drawn the short way across longitude 180. */
    | { kind: "line"; positions: readonly Position[]; widthPt?: number; isDashed?: boolean; opacity?: number }
    | { kind: "circle"; center: Position; radiusM: number; isDashed?: boolean }
    | { kind: "box"; bounds: Bounds }
    /** A smoothed raster under the chart's symbols: row-major CSS colours from the north-west node, null for no data. */
    | { kind: "grid"; bounds: Bounds; columnCount: number; cellColors: readonly (string | null)[] }
  );

export type OverlayOptions = {
  /** Overlays with a higher value draw above, and receive a tap first. */
  zIndex: number;
  isClustered?: boolean;
  isTappable?: boolean;
};

export type ShapeReference = { overlayId: string; shapeId: string };

/** A feature of the base chart: its tile layer and its tile properties. */
export type ChartObject = { layer: string; position: Position; properties: Record<string, string | number | boolean> };

/** What the chart holds at a position. */
export type ChartInspection = {
  position: Position;
  /** The nearest POI, aid to navigation, hazard or bridge under the finger. */
  object: ChartObject | null;
  surface: "water" | "land" | "uncharted";
  depthRangeM: readonly [min: number, max: number | null] | null;
  nearestSoundingM: number | null;
  /** From the Premium depth surface, when it is loaded. */
  interpolatedDepthM: number | null;
};

/** A PMTiles archive of the tile `z/x/y` of `tileSet` and its descendants down to `maxZoom`. */
export type TileBlock = { tileSet: string; z: number; x: number; y: number; maxZoom: number; sha256: string };

/** A downloaded region: every block that the chart has within `bounds`. */
export type StoredRegion = { bounds: Bounds; blocks: readonly TileBlock[] };

export type AppMessage =
  | { type: "setSource"; source: ChartSource }
  | { type: "setAppearance"; appearance: ChartAppearance }
  /** The part of the page that controls and sheets cover. It affects later camera moves only. */
  | { type: "setInsets"; insets: Insets }
  /** `center` lands in the middle of the uncovered part. */
  | { type: "moveCamera"; camera: Partial<Camera>; durationMs: number }
  | { type: "fitBounds"; bounds: Bounds; durationMs: number }
  /** Pans only if `position` is outside the uncovered part. */
  | { type: "revealPosition"; position: Position }
  | { type: "zoomBy"; delta: number }
  /** Creates the overlay if it is new. */
  | {
      type: "patchOverlay";
      overlayId: string;
      options: OverlayOptions;
      upserts: readonly OverlayShape[];
      removedIds: readonly string[];
    }
  | { type: "removeOverlay"; overlayId: string }
  /** The regions that the user may use now. Where two hold the same tile, the later one wins. */
  | { type: "setRegions"; regions: readonly StoredRegion[] }
  /** The reply to `readBlock`. `base64` is null if the block cannot be read. */
  | { type: "blockRead"; requestId: number; base64: string | null };

export type RendererMessage =
  /** The page has loaded, or reloaded, and holds no state. */
  | { type: "ready" }
  | { type: "failed"; reason: string }
  /** Sent when a move ends, and at most five times a second during one. */
  | { type: "viewportChanged"; viewport: Viewport; isMoving: boolean; isUserPan: boolean }
  /** Sent when it changes. `missing` means that a tile in view could be neither fetched nor read from a region. */
  | { type: "tileStatusChanged"; status: "loading" | "complete" | "missing" }
  | { type: "tap"; shape: ShapeReference | null; inspection: ChartInspection }
  /** Asks for a byte range of a stored block. The range may extend past the block's end. */
  | { type: "readBlock"; requestId: number; sha256: string; offset: number; length: number }
  | { type: "longPress"; inspection: ChartInspection }
  /** The renderer moves the dragged shape itself. `move` is sent at most 20 times a second. */
  | { type: "drag"; shape: ShapeReference; position: Position; phase: "move" | "end" };
