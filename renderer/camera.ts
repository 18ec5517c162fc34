import type { Camera, Insets, Viewport } from "@/chart/messages";
import { getLonScale } from "@/geo/angles";
import { METERS_PER_DEGREE } from "@/geo/distance";
import { type Bounds, type Position, wrapBounds } from "@/geo/position";
import { Point, type MapLibreMap } from "maplibre-gl";
import { sendMessage } from "./bridge";
import { projectPosition, toLngLat, unprojectPoint, unwrapBounds } from "./coordinates";

const REPORT_INTERVAL_MS = 200;
const STEP_DURATION_MS = 250;
const MARGIN_PT = 32;
const MIN_UNCOVERED_PT = 120;
const MAX_FIT_ZOOM = 16;
const WORLD_SIZE_PT = 512;

/** Moves the map relative to the part of the page that the app's controls leave uncovered, and reports the viewport. */
export class CameraController {
  private insets: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
  /** The target of the running animation, which the next move continues. */
  private target: Partial<Camera> = {};
  private isUserPan = false;
  private isUserGesture = false;
  private lastReportAtMs = 0;

  constructor(private readonly map: MapLibreMap) {
    map.on("movestart", ({ originalEvent }) => (this.isUserGesture = originalEvent !== undefined));
    map.on("drag", ({ originalEvent }) => {
      const isPinch = originalEvent !== undefined && "touches" in originalEvent && originalEvent.touches.length > 1;
      if (!isPinch && !map.isZooming()) this.isUserPan = true;
    });
    map.on("move", () => {
      if (performance.now() - this.lastReportAtMs >= REPORT_INTERVAL_MS) this.reportViewport(true);
    });
    map.on("moveend", () => {
      this.reportViewport(false);
      this.target = {};
      this.isUserPan = false;
      this.isUserGesture = false;
    });
  }

  setInsets(insets: Insets): void {
    this.insets = insets;
  }

  moveCamera(camera: Partial<Camera>, durationMs: number): void {
    // A move that follows the boat must not cancel a pinch.
    if (this.isUserGesture && !this.isUserPan && camera.zoom === undefined) return;
    const target = { ...this.getCamera(), ...this.target, ...camera };
    this.map.easeTo({
      center: toLngLat(target.center),
      zoom: target.zoom,
      bearing: target.bearingDeg,
      offset: this.getUncoveredCenter().sub(this.getPageSize().div(2)),
      duration: durationMs,
    });
    if (this.map.isMoving()) this.target = target;
  }

  fitBounds(bounds: Bounds, durationMs: number): void {
    const { top, right, bottom, left } = this.getInsets();
    this.map.fitBounds(unwrapBounds(bounds), {
      padding: { top: top + MARGIN_PT, right: right + MARGIN_PT, bottom: bottom + MARGIN_PT, left: left + MARGIN_PT },
      maxZoom: MAX_FIT_ZOOM,
      linear: true,
      duration: durationMs,
    });
  }

  revealPosition(position: Position): void {
    const { x, y } = projectPosition(this.map, position);
    const size = this.getPageSize();
    const { top, right, bottom, left } = this.getInsets();
    const clearancePt = Math.min(x - left, y - top, size.x - right - x, size.y - bottom - y);
    if (clearancePt < MARGIN_PT) this.moveCamera({ center: position }, STEP_DURATION_MS);
  }

  zoomBy(delta: number): void {
    const zoom = (this.target.zoom ?? this.map.getZoom()) + delta;
    const clampedZoom = Math.min(Math.max(zoom, this.map.getMinZoom()), this.map.getMaxZoom());
    this.moveCamera({ zoom: clampedZoom }, STEP_DURATION_MS);
  }

  private getPageSize(): Point {
    const { clientWidth, clientHeight } = this.map.getContainer();
    return new Point(clientWidth, clientHeight);
  }

  /** Returns the insets, scaled down where they would leave less than MIN_UNCOVERED_PT. */
  private getInsets(): Insets {
    const { top, right, bottom, left } = this.insets;
    const getScale = (sizePt: number, coveredPt: number) =>
      Math.min(1, Math.max(0, sizePt - MIN_UNCOVERED_PT) / Math.max(coveredPt, 1));
    const size = this.getPageSize();
    const xScale = getScale(size.x, left + right);
    const yScale = getScale(size.y, top + bottom);
    return { top: top * yScale, right: right * xScale, bottom: bottom * yScale, left: left * xScale };
  }

  private getUncoveredCenter(): Point {
    const { top, right, bottom, left } = this.getInsets();
    return this.getPageSize()
      .add(new Point(left - right, top - bottom))
      .div(2);
  }

  private getCamera(): Camera {
    const center = unprojectPoint(this.map, this.getUncoveredCenter());
    return { center, zoom: this.map.getZoom(), bearingDeg: this.map.getBearing() };
  }

  private getViewport(): Viewport {
    const camera = this.getCamera();
    const [[west, south], [east, north]] = this.map.getBounds().toArray();
    const bounds = wrapBounds(west, south, east, north);
    const parallelLengthM = 360 * METERS_PER_DEGREE * getLonScale(camera.center.lat);
    return { ...camera, bounds, metersPerPoint: parallelLengthM / (WORLD_SIZE_PT * 2 ** camera.zoom) };
  }

  private reportViewport(isMoving: boolean): void {
    this.lastReportAtMs = performance.now();
    sendMessage({ type: "viewportChanged", viewport: this.getViewport(), isMoving, isUserPan: this.isUserPan });
  }
}
