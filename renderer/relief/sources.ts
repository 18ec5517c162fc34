/** The MapLibre sources that are derived from the depth surface. */
import type { ChartAppearance } from "@/chart/messages";
import { type Feature, fromGeojsonVt } from "@maplibre/vt-pbf";
import { addProtocol, type MapLibreMap, type RasterTileSource, type VectorTileSource } from "maplibre-gl";
import { parseTileUrl, type TileAddress } from "../tiles/address";
import { CONTOUR_EXTENT, CONTOUR_LAYER, listContours, MAX_CONTOUR_ZOOM, MIN_CONTOUR_ZOOM } from "./contours";
import { type DepthTile, TILE_SIZE } from "./depthTile";
import { DEM_ENCODING, encodeDem, paintHillshade } from "./rasters";
import { type DepthSurface, MAX_STORED_ZOOM, MIN_ZOOM } from "./surface";
import { SOURCE_IDS } from "./layers";

type Variant = Pick<ChartAppearance, "theme" | "depthUnit">;

/** Each source has its own protocol, and the variant in its URL makes MapLibre reload it after a change. */
function getTileUrls(sourceId: string, variant: string): string[] {
  return [`${sourceId}://${variant}/{z}/{x}/{y}`];
}

function encodeContours(features: Feature[]): ArrayBuffer {
  return fromGeojsonVt({ [CONTOUR_LAYER]: { features } }, { version: 2, extent: CONTOUR_EXTENT }).slice().buffer;
}

export class ReliefSources {
  private readonly failedTiles = new Map<string, TileAddress[]>();

  constructor(
    private readonly map: MapLibreMap,
    private readonly surface: DepthSurface,
    private variant: Variant,
  ) {
    const raster = { tileSize: TILE_SIZE, minzoom: MIN_ZOOM, maxzoom: MAX_STORED_ZOOM + 1 };
    this.addProtocol(SOURCE_IDS.depth, (address) => this.loadBitmap(address, encodeDem));
    map.addSource(SOURCE_IDS.depth, {
      type: "raster-dem",
      tiles: getTileUrls(SOURCE_IDS.depth, "all"),
      encoding: "custom",
      ...DEM_ENCODING,
      ...raster,
    });

    this.addProtocol(SOURCE_IDS.hillshade, (address) =>
      this.loadBitmap(address, (tile) => paintHillshade(tile, address, this.variant.theme)),
    );
    map.addSource(SOURCE_IDS.hillshade, {
      type: "raster",
      tiles: getTileUrls(SOURCE_IDS.hillshade, variant.theme),
      ...raster,
      maxzoom: MAX_STORED_ZOOM,
    });

    this.addProtocol(SOURCE_IDS.contours, async (address) =>
      encodeContours(await listContours(surface, address, this.variant.depthUnit)),
    );
    map.addSource(SOURCE_IDS.contours, {
      type: "vector",
      tiles: getTileUrls(SOURCE_IDS.contours, variant.depthUnit),
      minzoom: MIN_CONTOUR_ZOOM,
      maxzoom: MAX_CONTOUR_ZOOM,
    });
  }

  setVariant(variant: Variant): void {
    const previous = this.variant;
    this.variant = variant;
    if (variant.theme !== previous.theme) this.setTileUrls(SOURCE_IDS.hillshade, variant.theme);
    if (variant.depthUnit !== previous.depthUnit) this.setTileUrls(SOURCE_IDS.contours, variant.depthUnit);
  }

  retryFailedTiles(): void {
    const failedTiles = [...this.failedTiles];
    this.failedTiles.clear();
    for (const [sourceId, addresses] of failedTiles) this.map.refreshTiles(sourceId, addresses);
  }

  remove(): void {
    for (const sourceId of Object.values(SOURCE_IDS)) this.map.removeSource(sourceId);
  }

  private setTileUrls(sourceId: string, variant: string): void {
    this.map.getSource<RasterTileSource | VectorTileSource>(sourceId)?.setTiles(getTileUrls(sourceId, variant));
  }

  private addProtocol(sourceId: string, load: (address: TileAddress) => Promise<ImageBitmap | ArrayBuffer>): void {
    addProtocol(sourceId, async ({ url }) => {
      const address = parseTileUrl(url);
      try {
        return { data: await load(address) };
      } catch (error) {
        this.failedTiles.set(sourceId, [...(this.failedTiles.get(sourceId) ?? []), address]);
        throw error;
      }
    });
  }

  /** An empty buffer tells MapLibre that there is nothing to draw. */
  private async loadBitmap(address: TileAddress, paint: (tile: DepthTile) => Uint8ClampedArray<ArrayBuffer>) {
    const tile = await this.surface.loadTile(address);
    return tile ? createImageBitmap(new ImageData(paint(tile), TILE_SIZE)) : new ArrayBuffer(0);
  }
}
