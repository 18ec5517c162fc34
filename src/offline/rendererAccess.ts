/** Gives the renderer the usable regions, and reads their blocks for it. */
import { toBase64 } from "@exodus/bytes/base64.js";

import { sendToRenderer, subscribeToRenderer } from "@/chart/bridge";
import type { RendererMessage } from "@/chart/messages";
import { listCopies } from "@/offline/region";
import { offlineState } from "@/offline/state";
import { getServices } from "@/platform/services";
import { hasPremium } from "@/premium/entitlement";

/** The page can read these files and no others. */
let readableHashes = new Set<string>();

export function sendRegionsToRenderer(): void {
  const copies = listCopies(hasPremium() ? offlineState.regions : []);
  const regions = copies.map(({ bbox, manifest }) => ({ bounds: bbox, blocks: manifest.blocks }));
  readableHashes = new Set(regions.flatMap(({ blocks }) => blocks.map(({ sha256 }) => sha256)));
  sendToRenderer({ type: "setRegions", regions });
}

async function readBlockRange({
  sha256,
  offset,
  length,
}: Extract<RendererMessage, { type: "readBlock" }>): Promise<string | null> {
  if (!readableHashes.has(sha256)) return null;
  try {
    return toBase64(await getServices().regionFiles.readRange(sha256, offset, length));
  } catch (error) {
    console.warn(`Cannot read ${length} bytes at offset ${offset} of block ${sha256}`, error);
    return null;
  }
}

export function serveRenderer(): void {
  subscribeToRenderer(async (message) => {
    if (message.type === "ready") sendRegionsToRenderer();
    if (message.type === "readBlock") {
      sendToRenderer({ type: "blockRead", requestId: message.requestId, base64: await readBlockRange(message) });
    }
  });
}
