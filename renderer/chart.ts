import type { AppMessage, ChartAppearance, ChartSource } from "@/chart/messages";
import type { MapLibreMap } from "maplibre-gl";
import { CameraController } from "./camera";
import { reportInteractions } from "./interaction";
import { OverlayManager } from "./overlays/manager";
import { createRelief } from "./relief";
import { createChartLayers } from "./style/chartLayers";
import { updateLayers } from "./style/updateLayers";
import { BASE_SOURCE, BASE_SOURCE_ID, monitorBaseTiles, registerBaseProtocol } from "./tiles/baseSource";
import { TileLoader } from "./tiles/loader";
import { RegionReader } from "./tiles/regionReader";

type MessageHandler = (message: AppMessage) => void;

/** Adds the chart to `map`, whose empty style has loaded. */
function createChart(map: MapLibreMap, source: ChartSource, appearance: ChartAppearance): MessageHandler {
  const camera = new CameraController(map);
  const regions = new RegionReader();
  const loader = new TileLoader(regions);
  loader.setSource(source);
  registerBaseProtocol(loader);
  map.addSource(BASE_SOURCE_ID, BASE_SOURCE);
  for (const layer of createChartLayers(appearance)) map.addLayer(layer);
  monitorBaseTiles(map, loader);
  const overlays = new OverlayManager(map, appearance.theme);
  const relief = createRelief(map, loader);
  reportInteractions(map, overlays, relief);

  return (message) => {
    switch (message.type) {
      case "setSource":
        source = message.source;
        loader.setSource(source);
        return relief.update(appearance, source);
      case "setAppearance":
        appearance = message.appearance;
        updateLayers(map, createChartLayers(appearance));
        overlays.setTheme(appearance.theme);
        return relief.update(appearance, source);
      case "setInsets":
        return camera.setInsets(message.insets);
      case "moveCamera":
        return camera.moveCamera(message.camera, message.durationMs);
      case "fitBounds":
        return camera.fitBounds(message.bounds, message.durationMs);
      case "revealPosition":
        return camera.revealPosition(message.position);
      case "zoomBy":
        return camera.zoomBy(message.delta);
      case "patchOverlay":
        return overlays.patchOverlay(message.overlayId, message.options, message.upserts, message.removedIds);
      case "removeOverlay":
        return overlays.removeOverlay(message.overlayId);
      case "setRegions":
        // Tiles that were read from a region must leave the screen with it.
        if (regions.setRegions(message.regions).hasLostBlocks) map.refreshTiles(BASE_SOURCE_ID);
        return loader.notifyListeners();
      case "blockRead":
        return regions.resolveRead(message.requestId, message.base64);
    }
  };
}

/** Queues messages until the source and the appearance are known, so that the first frame has the right theme. */
export function createMessageHandler(map: MapLibreMap): MessageHandler {
  const queue: AppMessage[] = [];
  let handleMessage: MessageHandler | undefined;
  return (message) => {
    if (handleMessage) return handleMessage(message);
    queue.push(message);
    const source = queue.find((queued) => queued.type === "setSource")?.source;
    const appearance = queue.find((queued) => queued.type === "setAppearance")?.appearance;
    if (!source || !appearance) return;
    handleMessage = createChart(map, source, appearance);
    queue.splice(0).forEach(handleMessage);
  };
}
