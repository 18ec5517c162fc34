import { subscribeKey } from "valtio/utils";
import type { Schemas } from "@/api/client";
import { openReconnectingSocket } from "@/api/reconnectingSocket";
import { viewportState } from "@/chart/camera";
import type { Bounds } from "@/geo/position";
import { getServices } from "@/platform/services";
import { publishVessels, trafficState, vesselReports } from "@/traffic/state";
import { chooseRequestBounds } from "@/traffic/viewBounds";

/** The server sends a message at least every 15 seconds. */
const SILENCE_TIMEOUT_MS = 40_000;

function applyUpdate({ feed, isSample, isComplete, isOverLimit, sentAtMs, vessels }: Schemas["TrafficUpdate"]): void {
  const clockOffsetMs = getServices().clock.now() - sentAtMs;
  if (isComplete) vesselReports.server.clear();
  for (const { reportedAtMs, speedKn = null, courseDeg = null, headingDeg = null, ...vessel } of vessels) {
    const timeMs = reportedAtMs + clockOffsetMs;
    vesselReports.server.set(vessel.mmsi, { ...vessel, timeMs, speedKn, courseDeg, headingDeg, source: "server" });
  }
  trafficState.serverStatus = isOverLimit ? "overLimit" : feed;
  trafficState.isSample = isSample;
  publishVessels();
}

/** Receives the vessels around the chart's view from the Leadline server. Returns a function that ends the stream. */
export function openServerStream(token: string): () => void {
  const { apiUrl, clock } = getServices();
  let requestedBounds: Bounds | null = null;

  function requestView(): void {
    const view = viewportState.settledViewport?.bounds;
    const bounds = view && chooseRequestBounds(requestedBounds, view);
    if (!bounds || bounds === requestedBounds) return;
    requestedBounds = bounds;
    socket.send({ bounds });
  }

  trafficState.serverStatus = "connecting";
  const socket = openReconnectingSocket({
    clock,
    baseUrl: apiUrl,
    path: "/traffic",
    sessionToken: token,
    silenceTimeoutMs: SILENCE_TIMEOUT_MS,
    onOpen() {
      requestedBounds = null;
      requestView();
    },
    onMessage: (text) => applyUpdate(JSON.parse(text)),
    onDisconnect: () => (trafficState.serverStatus = "unreachable"),
  });
  const unsubscribe = subscribeKey(viewportState, "settledViewport", requestView);
  return () => {
    unsubscribe();
    socket.close();
  };
}
