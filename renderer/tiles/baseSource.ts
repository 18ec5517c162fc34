import type { RendererMessage } from "@/chart/messages";
import { addProtocol, AJAXError, type MapLibreMap, type Tile, type VectorSourceSpecification } from "maplibre-gl";
import { sendMessage } from "../bridge";
import { formatTileAddress, parseTileUrl, type TileAddress } from "./address";
import type { TileLoader } from "./loader";

type TileStatus = Extract<RendererMessage, { type: "tileStatusChanged" }>["status"];

export const BASE_SOURCE_ID = "base";
const MAX_TILE_ZOOM = 14;
const TILE_SIZE_PT = 512;
const RETRY_INTERVAL_MS = 5000;

/** `sparse` draws the nearest ancestor where the chart has no tile at a zoom. */
export const BASE_SOURCE: VectorSourceSpecification = {
  type: "vector",
  tiles: ["base://{z}/{x}/{y}"],
  maxzoom: MAX_TILE_ZOOM,
  sparse: true,
};

export function registerBaseProtocol(loader: TileLoader): void {
  addProtocol("base", async ({ url }, { signal }) => {
    const data = await loader.loadTile("base", parseTileUrl(url), signal);
    if (data === null) throw new AJAXError(404, "Not Found", url, new Blob());
    return { data };
  });
}

/** Reports the status of the base tiles in view, and loads the failed ones again. */
export function monitorBaseTiles(map: MapLibreMap, loader: TileLoader): void {
  const failedKeys = new Set<string>();
  let reportedStatus: TileStatus | null = null;

  function listMissingTiles(): TileAddress[] {
    if (failedKeys.size === 0) return [];
    const tiles = map
      .coveringTiles({ tileSize: TILE_SIZE_PT, maxzoom: MAX_TILE_ZOOM })
      .map(({ canonical }) => canonical);
    return tiles.filter((tile) => failedKeys.has(formatTileAddress(tile)));
  }

  function reportStatus(): void {
    const loadStatus = map.isSourceLoaded(BASE_SOURCE_ID) ? "complete" : "loading";
    const status = listMissingTiles().length > 0 ? "missing" : loadStatus;
    if (status !== reportedStatus) sendMessage({ type: "tileStatusChanged", status });
    reportedStatus = status;
  }

  /** A refresh hides the coarser tile that stands in for a missing one, so it waits until the tile is available. */
  function retryMissingTiles(): void {
    for (const tile of listMissingTiles()) {
      loader.loadTile("base", tile).then(
        () => map.refreshTiles(BASE_SOURCE_ID, [tile]),
        () => undefined,
      );
    }
  }

  map.on("error", (event) => {
    const { sourceId, tile } = event as { sourceId?: string; tile?: Tile };
    if (!tile) return console.error(event.error);
    if (sourceId === BASE_SOURCE_ID) failedKeys.add(formatTileAddress(tile.tileID.canonical));
    // A failed tile schedules no frame, and the status is reported after one.
    map.triggerRepaint();
  });
  map.on("sourcedata", ({ sourceId, coord }) => {
    if (sourceId === BASE_SOURCE_ID && coord) failedKeys.delete(formatTileAddress(coord.canonical));
  });
  map.on("render", reportStatus);
  loader.subscribe(retryMissingTiles);
  setInterval(retryMissingTiles, RETRY_INTERVAL_MS);
}
