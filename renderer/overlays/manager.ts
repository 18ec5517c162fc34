import type { OverlayOptions, OverlayShape, ShapeReference } from "@/chart/messages";
import type { Position } from "@/geo/position";
import type { ThemeName } from "@/ui/palette";
import type { GeoJSONSource, MapGeoJSONFeature, MapLibreMap, Point } from "maplibre-gl";
import { toLngLat } from "../coordinates";
import { findPointsNear, type PointHit, queryFeaturesNear } from "../hitTesting";
import { isPointShape } from "./features";
import { Overlay } from "./overlay";

/** Half of the 44 pt touch target, and a little more for a moving boat. */
const POINT_HIT_RADIUS_PT = 24;
const LINE_HIT_RADIUS_PT = 14;
/** Draws the dragged shape, so that a drag does not cluster its own overlay again on every frame. */
const DRAG_OVERLAY_ID = "renderer:drag";

export type TapTarget = { kind: "shape"; reference: ShapeReference } | { kind: "cluster"; expand(): Promise<void> };

export class OverlayManager {
  private readonly overlays = new Map<string, Overlay>();
  private isDragging = false;

  constructor(
    private readonly map: MapLibreMap,
    private theme: ThemeName,
  ) {}

  setTheme(theme: ThemeName): void {
    this.theme = theme;
    for (const overlay of this.overlays.values()) overlay.setTheme(theme);
  }

  patchOverlay(
    id: string,
    options: OverlayOptions,
    upserts: readonly OverlayShape[],
    removedIds: readonly string[],
  ): void {
    const previous = this.overlays.get(id);
    const isReusable =
      previous?.options.zIndex === options.zIndex && previous.options.isClustered === options.isClustered;
    const overlay = isReusable ? previous : this.createOverlay(id, options, previous?.getShapes() ?? []);
    overlay.options = options;
    overlay.patch(upserts, removedIds);
  }

  removeOverlay(id: string): void {
    this.overlays.get(id)?.remove();
    this.overlays.delete(id);
  }

  /** Returns what a tap at `point` selects: a symbol before a line, and then the highest overlay. */
  findTapTarget(point: Point): TapTarget | null {
    const overlays = this.listFromTop().filter(({ options }) => options.isTappable || options.isClustered);
    for (const overlay of overlays) {
      const [hit] = findPointsNear(this.map, overlay.layerIds, point, POINT_HIT_RADIUS_PT);
      if (hit?.feature.properties.cluster) return { kind: "cluster", expand: () => this.expandCluster(hit) };
      if (hit && overlay.options.isTappable) return { kind: "shape", reference: getReference(overlay, hit.feature) };
    }
    for (const overlay of overlays.filter(({ options }) => options.isTappable)) {
      const features = queryFeaturesNear(this.map, overlay.layerIds, point, LINE_HIT_RADIUS_PT);
      const path = features.find(({ source }) => source === overlay.sourceIds.paths);
      if (path) return { kind: "shape", reference: getReference(overlay, path) };
    }
    return null;
  }

  findDraggable(point: Point): { reference: ShapeReference; position: Position } | null {
    for (const overlay of this.listFromTop()) {
      for (const { feature } of findPointsNear(this.map, overlay.layerIds, point, POINT_HIT_RADIUS_PT)) {
        const reference = getReference(overlay, feature);
        const shape = overlay.getShape(reference.shapeId);
        if (shape && "isDraggable" in shape && shape.isDraggable) return { reference, position: shape.position };
      }
    }
    return null;
  }

  moveDraggedShape({ overlayId, shapeId }: ShapeReference, position: Position): void {
    const overlay = this.overlays.get(overlayId);
    const shape = overlay?.getShape(shapeId);
    if (!overlay || !shape || !isPointShape(shape)) return;
    if (!this.isDragging) overlay.setHiddenShape(shapeId);
    this.isDragging = true;
    this.patchOverlay(DRAG_OVERLAY_ID, { zIndex: Number.MAX_SAFE_INTEGER }, [{ ...shape, position }], []);
  }

  dropDraggedShape({ overlayId, shapeId }: ShapeReference, position: Position): void {
    const overlay = this.overlays.get(overlayId);
    const shape = overlay?.getShape(shapeId);
    if (shape && isPointShape(shape)) overlay?.patch([{ ...shape, position }], []);
    overlay?.setHiddenShape(null);
    this.overlays.get(DRAG_OVERLAY_ID)?.patch([], [shapeId]);
    this.isDragging = false;
  }

  private createOverlay(id: string, options: OverlayOptions, shapes: OverlayShape[]): Overlay {
    this.removeOverlay(id);
    const overlay = new Overlay(this.map, id, options, this.theme);
    overlay.patch(shapes, []);
    this.overlays.set(id, overlay);
    for (const other of this.listFromTop().reverse()) {
      if (other.options.zIndex > options.zIndex) other.moveToTop();
    }
    return overlay;
  }

  private listFromTop(): Overlay[] {
    return [...this.overlays.values()].sort((a, b) => a.options.zIndex - b.options.zIndex).reverse();
  }

  private async expandCluster({ feature, position }: PointHit): Promise<void> {
    const source = this.map.getSource<GeoJSONSource>(feature.source);
    const zoom = await source?.getClusterExpansionZoom(feature.properties.cluster_id);
    this.map.easeTo({ center: toLngLat(position), zoom: Math.max(zoom ?? 0, this.map.getZoom() + 1.5) });
  }
}

function getReference(overlay: Overlay, feature: MapGeoJSONFeature): ShapeReference {
  return { overlayId: overlay.id, shapeId: feature.properties.shapeId };
}
