import { countItems, filterCollection, getSavedRecords, type RecordCollection } from "@/gpx/collection";
import { fitToLimits, type FittedItems, type GpxLimits } from "@/gpx/fitToLimits";
import type { GpxTrack } from "@/gpx/types";
import { writeGpx } from "@/gpx/write";
import { getServices } from "@/platform/services";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { showError, showToast } from "@/ui/toast";
import { CancelledError, runTask, throwIfCancelled, type TaskOptions } from "@/utils/task";
import { formatCount } from "@/utils/text";

export type RecordSelection = {
  waypointIds?: readonly string[];
  routeIds?: readonly string[];
  trackIds?: readonly string[];
};

/** `limits` shapes the file for one chartplotter. */
export type ExportOptions = TaskOptions & { limits?: GpxLimits };

/** Writes the records to a GPX file and opens the share sheet. Never rejects: a failure is shown. */
export function shareRecords({ waypointIds = [], routeIds = [], trackIds = [] }: RecordSelection): Promise<void> {
  const ids = new Set([...waypointIds, ...routeIds, ...trackIds]);
  return shareCollection(filterCollection(getSavedRecords(), ({ id }) => ids.has(id)));
}

/** shareRecords for records that the caller already holds. */
export async function shareCollection(records: RecordCollection, options: ExportOptions = {}): Promise<void> {
  if (countItems(records) === 0) return showError("There is nothing to export yet.");
  try {
    const tracks: GpxTrack[] = [];
    for (const summary of records.tracks) {
      throwIfCancelled(options.signal);
      tracks.push({ ...summary, ...(await trackGeometryStore.read(summary.id)) });
    }
    const items = { ...records, tracks };
    const fittedItems = options.limits && (await runTask(fitToLimits(items, options.limits), options));
    const documents = await writeGpx(fittedItems ?? items, options);
    for (const [index, document] of documents.entries()) {
      const partSuffix = documents.length > 1 ? ` ${index + 1} of ${documents.length}` : "";
      await getServices().files.shareGpx(`${getFileStem(records)}${partSuffix}.gpx`, document);
    }
    if (fittedItems) reportFitting(fittedItems);
  } catch (error) {
    if (!(error instanceof CancelledError))
      showError("Couldn’t export. Check your phone has space and try again.", error);
  }
}

/** The name of a single item without the characters that a path, a URL or a memory card treats specially. */
function getFileStem(records: RecordCollection): string {
  const onlyItem =
    countItems(records) === 1 ? (records.waypoints[0] ?? records.routes[0] ?? records.tracks[0]) : undefined;
  const stem = onlyItem?.name.replace(/[^\p{L}\p{M}\p{N}()'-]+/gu, " ").trim();
  return stem || `Leadline ${new Date(getServices().clock.now()).toISOString().slice(0, 10)}`;
}

function reportFitting({ renamedCount, splitCount }: FittedItems): void {
  const changes = [
    renamedCount > 0 && `${formatCount(renamedCount, "name")} changed`,
    splitCount > 0 && `${formatCount(splitCount, "item")} split into parts`,
  ].filter(Boolean);
  if (changes.length > 0) showToast(`To fit the plotter: ${changes.join(", ")}. Your phone’s copies are unchanged.`);
}
