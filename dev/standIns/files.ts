import type { StandInContext } from "@dev/standIns/context";
import type { Files, OpenedFile } from "@/platform/files";

function pickBrowserFile(): Promise<OpenedFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

function downloadFile(fileName: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text], { type: "application/gpx+xml" }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** The browser's file chooser is the picker, and a download is the share sheet. `incomingFiles` is keyed by URL. */
export function createFilesStandIn(_context: StandInContext) {
  const sharedFiles: { fileName: string; text: string }[] = [];
  const incomingFiles = new Map<string, Uint8Array>();
  const files: Files = {
    pickFile: pickBrowserFile,
    openFile(uri) {
      const bytes = incomingFiles.get(uri);
      if (!bytes) throw new Error(`file ${uri} does not exist`);
      return { name: uri.slice(uri.lastIndexOf("/") + 1), sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    async shareGpx(fileName, text) {
      sharedFiles.push({ fileName, text });
      if (typeof document !== "undefined") downloadFile(fileName, text);
    },
  };
  return { ...files, sharedFiles, incomingFiles };
}
