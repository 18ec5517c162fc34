import { createHash } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { AxiosError, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig } from "axios";

import { apiClient } from "@/api/client";
import type { Bounds } from "@/geo/position";
import type { Manifest } from "@/offline/region";

export const BBOX: Bounds = [-71.08, 42.23, -70.83, 42.42];
const CATALOG = JSON.stringify({
  places: [{ id: "1", kind: "ramp", name: "Hull Ramp", lat: 42.3, lon: -70.9 }],
  structures: [],
});

export function computeHash(content: string): string {
  return createHash("sha256").update(content).digest("hex");
}

/** A status code refuses the request; `hang` answers only a cancellation. */
type Fault = "unreachable" | "corrupt" | "hang" | number;

/** Answers apiClient's region requests from memory. A block is identified by its content. */
export class RegionServer {
  blockContents = ["first", "second", "third"];
  readonly faultsByContent = new Map<string, Fault>();
  /** The content of each requested block, in order. */
  readonly requestedContents: string[] = [];

  constructor() {
    apiClient.defaults.adapter = (request) => this.answerRequest(request);
  }

  getManifest(): Manifest {
    const describeObject = (content: string) => ({ sha256: computeHash(content), sizeBytes: content.length });
    const blocks = this.blockContents.map((content, x) => ({
      ...describeObject(content),
      tileSet: "base",
      z: 11,
      x,
      y: 0,
      maxZoom: 14,
    }));
    const sizeBytes = [...this.blockContents, CATALOG].join("").length;
    return { blocks, catalog: describeObject(CATALOG), sizeBytes, hasDetailedChart: true };
  }

  private async answerRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const createResponse = (data: unknown, status = 200) => ({
      data,
      status,
      statusText: "",
      headers: {},
      config: request,
    });
    const encodeContent = (content: string) => createResponse(new Uint8Array(Buffer.from(content)).buffer);
    if (request.url === "/regions/manifest") return createResponse(this.getManifest());
    if (request.url?.startsWith("/regions/catalog")) return encodeContent(CATALOG);

    const content =
      this.blockContents.find((candidate) => request.url === `/regions/blocks/${computeHash(candidate)}`) ?? "";
    this.requestedContents.push(content);
    const fault = this.faultsByContent.get(content);
    if (fault === "hang") {
      await new Promise((resolve) => request.signal?.addEventListener?.("abort", resolve));
      throw new CanceledError();
    }
    if (fault === "unreachable") throw new AxiosError("unreachable", AxiosError.ERR_NETWORK, request);
    if (typeof fault === "number") throw new AxiosError("refused", "", request, null, createResponse({}, fault));
    return encodeContent(fault === "corrupt" ? content.toUpperCase() : content);
  }
}

/** Lets pending work run until `isDone` holds. `onTurn` can move a stand-in clock meanwhile. */
export async function waitUntil(isDone: () => unknown, onTurn?: () => void): Promise<void> {
  const deadlineMs = Date.now() + 20_000;
  while (!isDone()) {
    if (Date.now() > deadlineMs) throw new Error(`Condition was not met: ${isDone}`);
    onTurn?.();
    await yieldToEventLoop();
  }
}
