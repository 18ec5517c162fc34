import { useEffect, useEffectEvent } from "react";
import { proxy, ref, useSnapshot } from "valtio";

import { sendToRenderer } from "@/chart/bridge";
import type { Camera, Insets, Viewport } from "@/chart/messages";
import { getBounds, type Position } from "@/geo/position";
import { sheetState } from "@/ui/sheets";

const MOVE_DURATION_MS = 450;
const DETAIL_ZOOM = 14;

/** `viewport` follows every move; `settledViewport` changes only when a move ends. */
export const viewportState = proxy<{ viewport: Viewport | null; settledViewport: Viewport | null }>({
  viewport: null,
  settledViewport: null,
});

/** Stored, so that the next launch restores the view. */
export const lastViewState = proxy<{ camera: Camera | null }>({ camera: null });

export function recordViewport(viewport: Viewport, isMoving: boolean): void {
  viewportState.viewport = ref(viewport);
  if (!isMoving) viewportState.settledViewport = viewportState.viewport;
}

export function useSettledViewport(): Viewport | null {
  return useSnapshot(viewportState).settledViewport;
}

export function getChartCenter(): Position | null {
  return viewportState.viewport?.center ?? lastViewState.camera?.center ?? null;
}

const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
let controlInsets = NO_INSETS;

/** Records the part of the chart that the floating controls cover. */
export function setControlInsets(insets: Partial<Insets>): void {
  controlInsets = { ...controlInsets, ...insets };
}

function sendInsets(): void {
  const { bottom, left } = sheetState.entries.length > 0 ? sheetState.coveredPt : controlInsets;
  sendToRenderer({ type: "setInsets", insets: { ...controlInsets, bottom, left } });
}

/** `camera.center` lands in the middle of the part of the chart that no sheet or control covers. */
export function moveCamera(
  camera: Partial<Camera>,
  durationMs = MOVE_DURATION_MS,
  { ignoresInsets = false } = {},
): void {
  if (ignoresInsets) sendToRenderer({ type: "setInsets", insets: NO_INSETS });
  else sendInsets();
  sendToRenderer({ type: "moveCamera", camera, durationMs });
}

/** Centres on `center`, and zooms in if the chart shows less detail than `minZoom`. */
export function showPosition(center: Position, minZoom = DETAIL_ZOOM): void {
  moveCamera({
    center: { lat: center.lat, lon: center.lon },
    zoom: Math.max(minZoom, viewportState.viewport?.zoom ?? 0),
  });
}

export function fitPositions(positions: readonly Position[]): void {
  if (positions.length === 0) return;
  sendInsets();
  sendToRenderer({ type: "fitBounds", bounds: getBounds(positions), durationMs: MOVE_DURATION_MS });
}

export function revealPosition({ lat, lon }: Position): void {
  sendInsets();
  sendToRenderer({ type: "revealPosition", position: { lat, lon } });
}

export function zoomBy(delta: number): void {
  sendToRenderer({ type: "zoomBy", delta });
}

/** Inside a sheet: calls `frameSubject`, such as fitPositions, when `subjectKey` or the sheet's size changes. */
export function useSheetFraming(subjectKey: unknown, frameSubject: () => void): void {
  const { bottom, left } = useSnapshot(sheetState).coveredPt;
  const frameLatest = useEffectEvent(frameSubject);
  useEffect(() => void frameLatest(), [subjectKey, bottom, left]);
}
