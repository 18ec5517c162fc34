import type { RendererMessage } from "@/chart/messages";
import { addProtocol, AJAXError, type MapLibreMap, type Tile, type VectorSourceSpecification } from "maplibre-gl";
import { sendMessage } from "../bridge";
import type { TileAddress, TileLoader } from "./loader";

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
    const [z = 0, x = 0, y = 0] = url.slice("base://".length).split("/").map(Number);
    const data = await loader.loadTile("base", { z, x, y }, signal);
    if (data === null) throw new AJAXError(404, "Not Found", url, new Blob());
    return { data };
  });
}

function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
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
    return tiles.filter((tile) => failedKeys.has(getTileKey(tile)));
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
    if (sourceId === BASE_SOURCE_ID) failedKeys.add(getTileKey(tile.tileID.canonical));
    // A failed tile schedules no frame, and the status is reported after one.
    map.triggerRepaint();
  });
  map.on("sourcedata", ({ sourceId, coord }) => {
    if (sourceId === BASE_SOURCE_ID && coord) failedKeys.delete(getTileKey(coord.canonical));
  });
  map.on("render", reportStatus);
  loader.subscribe(retryMissingTiles);
  setInterval(retryMissingTiles, RETRY_INTERVAL_MS);
}
