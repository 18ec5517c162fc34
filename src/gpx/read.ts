import { decodeXml } from "@/gpx/decode";
import { parseDocument, type SourceItem } from "@/gpx/document";
import { loadComparableTracks, SavedItemIndex, type SavedItems } from "@/gpx/duplicates";
import { GpxError } from "@/gpx/errors";
import { getSourceName, ItemConverter } from "@/gpx/importRules";
import {
  MAX_FILE_BYTES,
  type Adjustment,
  type GpxItem,
  type GpxItems,
  type GpxRoute,
  type GpxTrack,
  type GpxWaypoint,
  type ImportPreview,
} from "@/gpx/types";
import { runTask, type Task, type TaskOptions } from "@/utils/task";

const ITEMS_PER_STEP = 100;
const NO_ITEMS: SavedItems = { waypoints: [], routes: [], tracks: [] };

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new GpxError(
    "This file is over 10 MB",
    "Export it again in smaller parts, such as tracks apart from waypoints.",
  );
}

/** Returns what importing the file would add to `savedItems`. Throws a GpxError when the file is rejected. */
export async function readGpx(bytes: Uint8Array, savedItems = NO_ITEMS, options?: TaskOptions): Promise<ImportPreview> {
  checkFileSize(bytes.length);
  const source = await runTask(decodeXml(bytes), { signal: options?.signal });
  const sourceItems = await runTask(parseDocument(source), options);
  const trackNames = sourceItems.filter(({ kind }) => kind === "track").map(getSourceName);
  const tracks = await loadComparableTracks(savedItems.tracks, trackNames);
  return runTask(createPreview(sourceItems, { ...savedItems, tracks }), { signal: options?.signal });
}

function* createPreview(sourceItems: readonly SourceItem[], savedItems: GpxItems): Task<ImportPreview> {
  const savedIndex = new SavedItemIndex();
  yield* savedIndex.addItems(savedItems);

  const waypoints: GpxWaypoint[] = [];
  const routes: GpxRoute[] = [];
  const tracks: GpxTrack[] = [];
  const adjustments: Adjustment[] = [];
  let assignedNumber = savedIndex.lastAssignedNumber;
  let duplicateNames: string[] = [];

  function addIfNew<Item extends GpxItem>(target: Item[], item: Item, isNameAssigned: boolean): boolean {
    const isDuplicate = savedIndex.hasDuplicate(item, isNameAssigned);
    if (isDuplicate) duplicateNames.push(item.name);
    else target.push(item);
    return !isDuplicate;
  }

  for (let index = 0; index < sourceItems.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield;
    const item = sourceItems[index] as SourceItem;
    const sourceName = getSourceName(item);
    if (item.points.length === 0) {
      adjustments.push(describeSkippedItem(item, sourceName));
      continue;
    }

    const name = sourceName || `Imported ${assignedNumber + 1}`;
    const earlierAdjustmentCount = adjustments.length;
    const converter = new ItemConverter(item, name, adjustments);
    let isAdded = false;
    if (item.kind === "track") isAdded = addIfNew(tracks, yield* converter.createTrack(), !sourceName);
    else if (item.points.length === 1) isAdded = addIfNew(waypoints, converter.createWaypoint(), !sourceName);
    else for (const route of yield* converter.createRoutes()) isAdded = addIfNew(routes, route, !sourceName) || isAdded;

    if (!isAdded) adjustments.length = earlierAdjustmentCount;
    if (isAdded && !sourceName) {
      assignedNumber++;
      adjustments.push({ kind: "nameAssigned", message: `An unnamed ${item.kind} is named “${name}”.` });
    }
    if (duplicateNames.length === 0) continue;
    for (const duplicateName of duplicateNames) {
      const subject = sourceName ? `“${duplicateName}”` : `An unnamed ${item.kind}`;
      adjustments.push({ kind: "duplicateSkipped", message: `${subject} is already saved; duplicate skipped.` });
    }
    duplicateNames = [];
  }
  return { waypoints, routes, tracks, adjustments };
}

function describeSkippedItem(item: SourceItem, name: string): Adjustment {
  const subject = name ? `The ${item.kind} “${name}”` : `An unnamed ${item.kind}`;
  const cause = item.invalidPointCount > 0 ? "has invalid coordinates" : "has no points";
  return { kind: "itemSkipped", message: `${subject} ${cause} and is skipped.` };
}
