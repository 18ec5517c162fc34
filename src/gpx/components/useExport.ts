import { useEffect, useState } from "react";
import type { RecordCollection } from "@/gpx/collection";
import type { GpxLimits } from "@/gpx/fitToLimits";
import { shareCollection } from "@/gpx/shareRecords";

/** Runs one export at a time. `progress` is null while none runs. Leaving the screen cancels it. */
export function useExport(limits?: GpxLimits) {
  const [controller, setController] = useState<AbortController>();
  const [progress, setProgress] = useState(0);
  useEffect(() => () => controller?.abort(), [controller]);

  async function startExport(records: RecordCollection): Promise<void> {
    const nextController = new AbortController();
    setController(nextController);
    setProgress(0);
    await shareCollection(records, { limits, signal: nextController.signal, onProgress: setProgress });
    setController(undefined);
  }

  return { progress: controller ? progress : null, startExport, cancelExport: () => controller?.abort() };
}
