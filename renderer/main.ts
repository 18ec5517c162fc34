/** The entry point of the page that draws the chart inside the WebView. */
import { MapLibreMap, setWorkerUrl } from "maplibre-gl";
import { sendMessage, subscribeToMessages } from "./bridge";
import { createMessageHandler } from "./chart";
import { resolveImagesOnDemand } from "./images/resolver";

/** MapLibre's bundled worker, defined by scripts/buildRenderer.ts. */
declare const WORKER_SOURCE: string;

declare global {
  interface Window {
    /** For the WebView inspector and for end-to-end tests. */
    chartMap: MapLibreMap;
  }
}

async function startRenderer(): Promise<void> {
  // The suffix selects a classic worker; a module worker cannot start from a blob on an opaque origin.
  setWorkerUrl(`${URL.createObjectURL(new Blob([WORKER_SOURCE], { type: "text/javascript" }))}#.cjs`);
  const map = new MapLibreMap({
    container: "chart",
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    center: [-60, 35],
    zoom: 1,
    maxZoom: 18,
    maxPitch: 0,
    touchPitch: false,
    fadeDuration: 150,
    // The app shows the credit.
    attributionControl: false,
  });
  window.chartMap = map;
  resolveImagesOnDemand(map);
  await map.once("style.load");
  subscribeToMessages(createMessageHandler(map));
  sendMessage({ type: "ready" });
}

startRenderer().catch((error: unknown) => sendMessage({ type: "failed", reason: String(error) }));
