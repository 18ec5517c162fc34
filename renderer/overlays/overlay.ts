import type { OverlayOptions, OverlayShape } from "@/chart/messages";
import type { ThemeName } from "@/ui/palette";
import type { Feature } from "geojson";
import type { GeoJSONSource, GeoJSONSourceSpecification, MapLibreMap } from "maplibre-gl";
import { ANCHORS } from "../style/anchors";
import { updateLayers } from "../style/updateLayers";
import { createPathFeature, createPointFeature, isPathShape, isPointShape } from "./features";
import { drawGrid, removeGrid } from "./grid";
import { createLabelLayer, createShapeLayers, type OverlaySourceIds } from "./layers";

const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 44, clusterMaxZoom: 15, clusterMinPoints: 3 };

/** The sources and layers of one overlay. Points have their own source, since only points can be clustered. */
export class Overlay {
  readonly sourceIds: OverlaySourceIds;
  /** From bottom to top. */
  readonly layerIds: string[];
  private readonly labelLayerId: string;
  private readonly shapes = new Map<string, OverlayShape>();
  private hiddenShapeId: string | null = null;

  constructor(
    private readonly map: MapLibreMap,
    readonly id: string,
    public options: OverlayOptions,
    theme: ThemeName,
  ) {
    this.sourceIds = { points: `overlay/${id}/points`, paths: `overlay/${id}/paths` };
    const source: GeoJSONSourceSpecification = {
      type: "geojson",
      data: { type: "FeatureCollection", features: [] },
      promoteId: "shapeId",
      maxzoom: 19,
    };
    map.addSource(this.sourceIds.points, { ...source, buffer: 0, ...(options.isClustered ? CLUSTER_OPTIONS : {}) });
    map.addSource(this.sourceIds.paths, source);
    const layers = createShapeLayers(this.sourceIds, theme);
    for (const layer of layers) map.addLayer(layer);
    this.layerIds = layers.map((layer) => layer.id);
    const labelLayer = createLabelLayer(this.sourceIds, theme);
    map.addLayer(labelLayer, ANCHORS.overlayLabels);
    this.labelLayerId = labelLayer.id;
  }

  getShape(shapeId: string): OverlayShape | undefined {
    return this.shapes.get(shapeId);
  }

  getShapes(): OverlayShape[] {
    return [...this.shapes.values()];
  }

  setTheme(theme: ThemeName): void {
    updateLayers(this.map, [...createShapeLayers(this.sourceIds, theme), createLabelLayer(this.sourceIds, theme)]);
  }

  moveToTop(): void {
    for (const layerId of this.layerIds) this.map.moveLayer(layerId);
    this.map.moveLayer(this.labelLayerId, ANCHORS.overlayLabels);
  }

  /** Keeps the point shape `shapeId` off the map, whatever patches arrive, until called with null. */
  setHiddenShape(shapeId: string | null): void {
    const previousShape = this.hiddenShapeId === null ? undefined : this.shapes.get(this.hiddenShapeId);
    this.hiddenShapeId = shapeId;
    if (previousShape) this.patch([previousShape], []);
    if (shapeId !== null) this.updateSource(this.sourceIds.points, [], [shapeId]);
  }

  patch(upserts: readonly OverlayShape[], removedIds: readonly string[]): void {
    const retypedIds = upserts
      .filter(({ id, kind }) => (this.shapes.get(id)?.kind ?? kind) !== kind)
      .map(({ id }) => id);
    const removedShapes = [...removedIds, ...retypedIds].flatMap((id) => this.shapes.get(id) ?? []);
    for (const shape of removedShapes) {
      this.shapes.delete(shape.id);
      if (shape.kind === "grid") removeGrid(this.map, this.getGridId(shape));
    }
    for (const shape of upserts) {
      this.shapes.set(shape.id, shape);
      if (shape.kind === "grid") drawGrid(this.map, this.getGridId(shape), shape);
    }
    const getIds = (shapes: OverlayShape[]) => shapes.map(({ id }) => id);
    const visiblePoints = upserts.filter(isPointShape).filter(({ id }) => id !== this.hiddenShapeId);
    this.updateSource(
      this.sourceIds.points,
      visiblePoints.map(createPointFeature),
      getIds(removedShapes.filter(isPointShape)),
    );
    this.updateSource(
      this.sourceIds.paths,
      upserts.filter(isPathShape).map(createPathFeature),
      getIds(removedShapes.filter(isPathShape)),
    );
  }

  remove(): void {
    for (const shape of this.shapes.values()) {
      if (shape.kind === "grid") removeGrid(this.map, this.getGridId(shape));
    }
    for (const layerId of [...this.layerIds, this.labelLayerId]) this.map.removeLayer(layerId);
    for (const sourceId of Object.values(this.sourceIds)) this.map.removeSource(sourceId);
  }

  private getGridId(shape: OverlayShape): string {
    return `overlay/${this.id}/grid/${shape.id}`;
  }

  /** An added feature replaces the one with the same id. */
  private updateSource(sourceId: string, add: Feature[], remove: string[]): void {
    if (add.length + remove.length > 0) void this.map.getSource<GeoJSONSource>(sourceId)?.updateData({ add, remove });
  }
}
