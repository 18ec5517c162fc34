import type { SavedItems } from "@/gpx/duplicates";
import { readGpx } from "@/gpx/read";
import type { GpxItems, GpxRoute, GpxTrack, GpxWaypoint, ImportPreview } from "@/gpx/types";

export function encodeGpx(body: string): Uint8Array {
  return Buffer.from(
    `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`,
  );
}

export function readBody(body: string, savedItems?: GpxItems): Promise<ImportPreview> {
  return readGpx(encodeGpx(body), savedItems && toSavedItems(savedItems));
}

export function toSavedItems(items: GpxItems): SavedItems {
  const tracks = items.tracks.map((track) => ({
    ...track,
    readGeometry: async () => ({ points: track.points, segmentStarts: track.segmentStarts }),
  }));
  return { ...items, tracks };
}

export function getAdjustmentKinds({ adjustments }: ImportPreview): string[] {
  return adjustments.map(({ kind }) => kind);
}

export function createWaypoint(fields: Partial<GpxWaypoint> = {}): GpxWaypoint {
  return { name: "Weed edge", lat: 42.3265, lon: -70.9203, icon: "fish", colour: "#F08A00", ...fields };
}

export function createPoints(count: number) {
  return Array.from({ length: count }, (_, index) => ({ lat: 42 + index / 1e5, lon: -70.9 }));
}

export function createRoute(fields: Partial<GpxRoute> = {}): GpxRoute {
  return { name: "Out", points: createPoints(3), lengthM: 2.2, autoRouted: false, cruiseSpeedKn: 18, ...fields };
}

export function createTrack(fields: Partial<GpxTrack> = {}): GpxTrack {
  const points = [
    { lat: 42.3, lon: -70.9, t: "2026-06-05T10:00:00.000Z", speedKn: 6.2, depthM: 7.5 },
    { lat: 42.31, lon: -70.9, t: "2026-06-05T10:05:00.000Z" },
    { lat: 42.32, lon: -70.9 },
  ];
  return { name: "Morning", points, segmentStarts: [0, 2], distanceM: 1111.9, state: "saved", ...fields };
}
