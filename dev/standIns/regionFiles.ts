import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { toHex } from "@exodus/bytes/hex.js";
import { proxy } from "valtio";

import type { StandInContext } from "@dev/standIns/context";
import type { Bytes, RegionFiles } from "@/platform/regionFiles";
import { listStoredKeys } from "@/records/storedValue";

export type RegionFilesStandIn = RegionFiles & { state: { isFull: boolean } };

const KEY_PREFIX = "dev:regionFile:";
/** Below the 2 MB limit of a stored value, once encoded. */
const CHUNK_BYTES = 768 * 1024;
const FREE_BYTES = 32e9;

const getChunkKey = (name: string, index: number) => `${KEY_PREFIX}${name}:${index}`;

/** Keeps each file in storage as base64 chunks; the last chunk is shorter than CHUNK_BYTES. */
export function createRegionFilesStandIn({ storage }: StandInContext): RegionFilesStandIn {
  async function readRange(name: string, offset: number, length: number): Promise<Bytes> {
    let content = new Uint8Array();
    const firstIndex = Math.floor(offset / CHUNK_BYTES);
    for (let index = firstIndex; index * CHUNK_BYTES < offset + length; index++) {
      const [text] = await storage.getMany([getChunkKey(name, index)]);
      if (typeof text !== "string") throw new Error(`Region file ${name} has no chunk ${index}`);
      const chunk = fromBase64(text);
      const joined = new Uint8Array(content.length + chunk.length);
      joined.set(content);
      joined.set(chunk, content.length);
      content = joined;
      if (chunk.length < CHUNK_BYTES) break;
    }
    const start = offset - firstIndex * CHUNK_BYTES;
    return content.slice(start, start + length);
  }

  const state = proxy({ isFull: false });
  return {
    state,
    listNames: async () =>
      (await listStoredKeys(storage, KEY_PREFIX))
        .filter((key) => key.endsWith(":0"))
        .map((key) => key.slice(KEY_PREFIX.length, -":0".length)),
    read: (name) => readRange(name, 0, Infinity),
    readRange,
    async write(name, content) {
      if (state.isFull) throw new Error(`No space for ${content.length} bytes of ${name}`);
      const chunks = Array.from({ length: Math.floor(content.length / CHUNK_BYTES) + 1 }, (_, index) =>
        content.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
      );
      await storage.setMany(chunks.map((chunk, index) => [getChunkKey(name, index), toBase64(chunk)]));
    },
    remove: async (name) => storage.removeMany(await listStoredKeys(storage, `${KEY_PREFIX}${name}:`)),
    getFreeBytes: async () => (state.isFull ? 0 : FREE_BYTES),
    computeSha256: async (content) => toHex(new Uint8Array(await crypto.subtle.digest("SHA-256", content))),
  };
}
