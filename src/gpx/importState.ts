import { proxy, ref } from "valtio";
import type { GpxItems, ImportPreview } from "@/gpx/types";

export type ImportStep =
  | { name: "idle" }
  | { name: "reading"; fileName: string }
  | { name: "rejected"; title: string; detail: string }
  | { name: "preview"; fileName: string; preview: ImportPreview }
  | { name: "saving"; fileName: string; preview: ImportPreview }
  | { name: "done"; items: GpxItems };

/** `incomingUri` is a file that another app has opened in this one, until the import screen takes it. */
export const importState = proxy({
  step: ref<ImportStep>({ name: "idle" }),
  progress: 0,
  incomingUri: null as string | null,
});

export function setImportStep(step: ImportStep): void {
  importState.step = ref(step);
  importState.progress = 0;
}
