import { openReconnectingSocket } from "@/api/reconnectingSocket";
import { getServices } from "@/platform/services";
import { parseMmsi, readVesselFields, SUBSCRIBED_PATHS, type VesselFields } from "@/traffic/signalKDelta";
import { publishVessels, trafficState, vesselReports } from "@/traffic/state";
import { MINUTE_MS } from "@/ui/time";

/** Signal K has no heartbeat; the boat's own position normally keeps the stream busy. */
const SILENCE_TIMEOUT_MS = 2 * MINUTE_MS;

/** The greeting has `self` and `timestamp`; a delta has `context` and `updates`. */
type Message = {
  self?: string;
  timestamp?: string;
  context?: string;
  updates?: { timestamp?: string; values?: { path: string; value: unknown }[] }[];
};

/** Receives the AIS targets of the boat's own receiver from its Signal K server. Returns a function that ends the stream. */
export function openBoatStream(baseUrl: string, token: string | null): () => void {
  const { clock } = getServices();
  const fieldsByMmsi = new Map<number, VesselFields>();
  // A server with no internet access often has a wrong clock.
  let clockOffsetMs = 0;

  function applyGreeting({ self, timestamp = "" }: Message): void {
    clockOffsetMs = clock.now() - Date.parse(timestamp) || 0;
    trafficState.ownMmsi = parseMmsi(self);
    trafficState.isBoatStreamOpen = true;
  }

  function applyDelta({ context, updates = [] }: Message): void {
    const mmsi = parseMmsi(context);
    if (mmsi === null || mmsi === trafficState.ownMmsi) return;
    const fields = fieldsByMmsi.get(mmsi) ?? {};
    fieldsByMmsi.set(mmsi, fields);
    for (const { timestamp = "", values = [] } of updates) {
      // On subscription the server replays its cache, in which a position can be hours old.
      const timeMs = Math.min(clock.now(), Date.parse(timestamp) + clockOffsetMs || Infinity);
      for (const { path, value } of values) Object.assign(fields, readVesselFields(path, value, timeMs));
    }
    const { lat, lon, timeMs } = fields;
    if (lat === undefined || lon === undefined || timeMs === undefined) return;
    vesselReports.boat.set(mmsi, {
      speedKn: null,
      courseDeg: null,
      headingDeg: null,
      ...fields,
      lat,
      lon,
      timeMs,
      mmsi,
      source: "boat",
    });
    publishVessels();
  }

  const tokenParameter = token ? `&token=${encodeURIComponent(token)}` : "";
  const socket = openReconnectingSocket({
    clock,
    baseUrl,
    path: `/signalk/v1/stream?subscribe=none${tokenParameter}`,
    silenceTimeoutMs: SILENCE_TIMEOUT_MS,
    onOpen: () =>
      socket.send({ context: "vessels.*", subscribe: SUBSCRIBED_PATHS.map((path) => ({ path, policy: "instant" })) }),
    onMessage(text) {
      const message: Message = JSON.parse(text);
      if (message.updates) applyDelta(message);
      else if (message.self) applyGreeting(message);
    },
    onDisconnect: () => (trafficState.isBoatStreamOpen = false),
  });
  return () => {
    socket.close();
    trafficState.isBoatStreamOpen = false;
  };
}
