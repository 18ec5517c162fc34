import type { ChartAppearance, ChartSource } from "@/chart/messages";
import type { Position } from "@/geo/position";
import type { MapLibreMap } from "maplibre-gl";
import type { TileLoader } from "../tiles/loader";

/** The Premium depth layers: relief, fine contours and custom shading. */
export type Relief = {
  /** Called after the base chart has been updated, whenever the appearance or the source changes. */
  update(appearance: ChartAppearance, source: ChartSource): void;
  /** Returns the depth surface's value at `position`, or null where there is none. Must not reject. */
  getInterpolatedDepthM(position: Position): Promise<number | null>;
};

/** Called once, when the style has loaded. Layers go below the anchors of `../style/anchors`. */
export function createRelief(_map: MapLibreMap, _loader: TileLoader): Relief {
  return { update: () => {}, getInterpolatedDepthM: async () => null };
}
