import { toHex } from "@exodus/bytes/hex.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

export type Bytes = Uint8Array<ArrayBuffer>;

/** One flat directory that the system never clears, for offline regions. */
export type RegionFiles = {
  listNames(): Promise<string[]>;
  read(name: string): Promise<Bytes>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(name: string, offset: number, length: number): Promise<Bytes>;
  /** An interrupted write never leaves partial content under `name`. */
  write(name: string, content: Bytes): Promise<void>;
  remove(name: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns lowercase hexadecimal. */
  computeSha256(content: Bytes): Promise<string>;
};

export function createNativeRegionFiles(): RegionFiles {
  const directory = new Directory(Paths.document, "regions");
  return {
    listNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    read: (name) => new File(directory, name).bytes(),
    async readRange(name, offset, length) {
      const handle = new File(directory, name).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    async write(name, content) {
      directory.create({ idempotent: true, intermediates: true });
      const temporaryFile = new File(directory, `${name}.partial`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(content);
      await temporaryFile.move(new File(directory, name), { overwrite: true });
    },
    async remove(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    computeSha256: async (content) => toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content))),
  };
}
