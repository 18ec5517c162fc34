import { getSavedRecords } from "@/gpx/collection";
import type { SavedItems } from "@/gpx/duplicates";
import { GpxError } from "@/gpx/errors";
import { importState, setImportStep } from "@/gpx/importState";
import { importItems, IncompleteImportError } from "@/gpx/importTransaction";
import { checkFileSize, readGpx } from "@/gpx/read";
import type { GpxItems } from "@/gpx/types";
import type { OpenedFile } from "@/platform/files";
import { getServices } from "@/platform/services";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { showError, showSaveError } from "@/ui/toast";
import { CancelledError, type TaskOptions } from "@/utils/task";

let controller = new AbortController();

/** Cancels the running task and returns the options of the next one. */
function replaceTask(): Required<TaskOptions> {
  controller.abort();
  controller = new AbortController();
  return { signal: controller.signal, onProgress: (fraction) => (importState.progress = fraction) };
}

function getSavedItems(): SavedItems {
  const records = getSavedRecords();
  const tracks = records.tracks.map((track) => ({ ...track, readGeometry: () => trackGeometryStore.read(track.id) }));
  return { ...records, tracks };
}

async function previewFile(getFile: () => Promise<OpenedFile | null>): Promise<void> {
  const options = replaceTask();
  try {
    const file = await getFile();
    if (!file) return;
    checkFileSize(file.sizeBytes);
    setImportStep({ name: "reading", fileName: file.name });
    const preview = await readGpx(await file.readBytes(), getSavedItems(), options);
    if (!options.signal.aborted) setImportStep({ name: "preview", fileName: file.name, preview });
  } catch (error) {
    if (options.signal.aborted) return;
    if (error instanceof GpxError) return setImportStep({ name: "rejected", title: error.title, detail: error.detail });
    console.warn("reading the GPX file failed", error);
    setImportStep({
      name: "rejected",
      title: "Couldn’t open that file",
      detail: "Save it to your phone, then choose it again.",
    });
  }
}

export function previewPickedFile(): Promise<void> {
  return previewFile(() => getServices().files.pickFile());
}

export function previewIncomingFile(uri: string): Promise<void> {
  importState.incomingUri = null;
  return previewFile(async () => getServices().files.openFile(uri));
}

/** Saves `items`, the user's selection from the current preview. After a failure the preview is shown again. */
export async function confirmImport(items: GpxItems): Promise<void> {
  const { step } = importState;
  if (step.name !== "preview") return;
  setImportStep({ ...step, name: "saving" });
  try {
    await importItems(items, replaceTask());
    getServices().system.playHaptic("success");
    setImportStep({ name: "done", items });
  } catch (error) {
    if (error instanceof IncompleteImportError) {
      setImportStep({ name: "idle" });
      return showError("Your phone is full. Free up some space and reopen Leadline to finish the import.", error);
    }
    setImportStep(step);
    if (!(error instanceof CancelledError)) showSaveError(error);
  }
}

/** Stops reading or saving, or leaves the preview. A save returns to its preview once it has been rolled back. */
export function cancelImport(): void {
  controller.abort();
  if (importState.step.name !== "saving") setImportStep({ name: "idle" });
}
