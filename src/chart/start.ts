import { subscribeToResume } from "@/api/resume";
import { subscribeToRenderer } from "@/chart/bridge";
import { lastViewState, moveCamera, recordViewport } from "@/chart/camera";
import type { Camera, RendererMessage } from "@/chart/messages";
import { resendOverlays } from "@/chart/overlays";
import { rendererState } from "@/chart/rendererState";
import { chartSummaryState, refreshChartSummary } from "@/chart/summary";
import { persistState } from "@/records/persistState";

/** False until the page shows a chosen view, so that its default view is never stored as the last one. */
let hasChosenView = false;

function restoreView(): void {
  const initialView = chartSummaryState.summary?.initialView;
  const camera: Partial<Camera> | undefined = lastViewState.camera ?? initialView;
  hasChosenView = camera !== undefined;
  if (camera) moveCamera(camera, 0, { ignoresInsets: true });
}

function handleMessage(message: RendererMessage): void {
  switch (message.type) {
    case "ready":
      rendererState.loadCount++;
      rendererState.hasFailed = false;
      restoreView();
      resendOverlays();
      break;
    case "failed":
      console.warn(`renderer failed: ${message.reason}`);
      rendererState.hasFailed = true;
      break;
    case "tileStatusChanged":
      rendererState.tileStatus = message.status;
      break;
    case "viewportChanged": {
      const { center, zoom, bearingDeg } = message.viewport;
      recordViewport(message.viewport, message.isMoving);
      hasChosenView ||= message.isUserPan;
      if (hasChosenView && !message.isMoving) lastViewState.camera = { center: { ...center }, zoom, bearingDeg };
      break;
    }
  }
}

async function refreshSummaryAndView(): Promise<void> {
  if ((await refreshChartSummary()) && !hasChosenView && rendererState.loadCount > 0) restoreView();
}

export async function startChart(): Promise<void> {
  await Promise.all([persistState("chart-view", lastViewState), persistState("chart-summary", chartSummaryState)]);
  subscribeToRenderer(handleMessage);
  subscribeToResume(() => void refreshSummaryAndView());
  void refreshSummaryAndView();
}
