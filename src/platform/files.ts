import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type OpenedFile = { name: string; sizeBytes: number; readBytes(): Promise<Uint8Array> };

/** Exchanges files with other apps. */
export type Files = {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<OpenedFile | null>;
  /** `uri` is the file or content URL with which another app launched this one. */
  openFile(uri: string): OpenedFile;
  /** Resolves when the share sheet has closed. */
  shareGpx(fileName: string, text: string): Promise<void>;
};

function openFile(uri: string, name?: string): OpenedFile {
  const file = new File(uri);
  // An Android content URL often ends in a row number instead of a name.
  const displayName = name ?? (file.extension ? file.name : "Shared file");
  return { name: displayName, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export function createNativeFiles(): Files {
  return {
    async pickFile() {
      // Android has no registered type for GPX, so a filter would grey out the files.
      const asset = (await getDocumentAsync({ type: "*/*" })).assets?.[0];
      return asset ? openFile(asset.uri, asset.name) : null;
    },
    openFile,
    async shareGpx(fileName, text) {
      // The file stays in the cache, because the receiving app may read it after the sheet has closed.
      const directory = new Directory(Paths.cache, "exports");
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx", dialogTitle: fileName });
    },
  };
}
