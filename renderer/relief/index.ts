import type { ChartAppearance, ChartSource } from "@/chart/messages";
import { type Position, wrapLongitude } from "@/geo/position";
import { type MapLibreMap, MercatorCoordinate } from "maplibre-gl";
import { updateLayers } from "../style/updateLayers";
import type { TileLoader } from "../tiles/loader";
import { sampleDepthM, TILE_SIZE } from "./depthTile";
import { createReliefLayers } from "./layers";
import { ReliefSources } from "./sources";
import { DepthSurface, MAX_STORED_ZOOM } from "./surface";

/** A tap is answered without the interpolated depth if its tile takes longer to load. */
const INSPECTION_TIMEOUT_MS = 250;

/** The Premium depth layers: relief, fine contours and custom shading. */
export type Relief = {
  /** Called after the base chart has been updated, whenever the appearance or the source changes. */
  update(appearance: ChartAppearance, source: ChartSource): void;
  /** Returns the depth surface's value at `position`, or null where there is none. Must not reject. */
  getInterpolatedDepthM(position: Position): Promise<number | null>;
};

async function readDepthM(surface: DepthSurface, { lat, lon }: Position): Promise<number | null> {
  const world = MercatorCoordinate.fromLngLat({ lat, lng: wrapLongitude(lon) });
  const [x, y] = [world.x * 2 ** MAX_STORED_ZOOM, world.y * 2 ** MAX_STORED_ZOOM];
  const tile = await surface.loadTile({ z: MAX_STORED_ZOOM, x: Math.floor(x), y: Math.floor(y) });
  const depthM = tile ? sampleDepthM(tile, (x % 1) * TILE_SIZE, (y % 1) * TILE_SIZE) : NaN;
  return Number.isNaN(depthM) ? null : depthM;
}

/** Called once, when the style has loaded. Sources and layers exist only while one of the layers is on. */
export function createRelief(map: MapLibreMap, loader: TileLoader): Relief {
  const surface = new DepthSurface(loader);
  let sources: ReliefSources | null = null;
  loader.subscribe(() => sources?.retryFailedTiles());
  map.on("moveend", () => sources?.retryFailedTiles());

  return {
    update(appearance) {
      const layers = createReliefLayers(appearance);
      const isEnabled = appearance.layers.relief || appearance.layers.bathy || appearance.layers.shading;
      if (isEnabled && sources) {
        sources.setVariant(appearance);
        updateLayers(
          map,
          layers.map(({ layer }) => layer),
        );
      } else if (isEnabled) {
        sources = new ReliefSources(map, surface, appearance);
        for (const { layer, anchor } of layers) map.addLayer(layer, anchor);
      } else if (sources) {
        for (const { layer } of layers) map.removeLayer(layer.id);
        sources.remove();
        sources = null;
        surface.clearCache();
      }
    },
    async getInterpolatedDepthM(position) {
      if (!sources) return null;
      const timeout = new Promise<null>((resolve) => setTimeout(resolve, INSPECTION_TIMEOUT_MS, null));
      return Promise.race([readDepthM(surface, position).catch(() => null), timeout]);
    },
  };
}
