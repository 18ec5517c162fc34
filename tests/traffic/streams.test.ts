import { ref } from "valtio";

import type { StandIns } from "@dev/standIns";
import { setUpServices, TEST_START_MS } from "@tests/support/services";

import type { Schemas } from "@/api/client";
import { viewportState } from "@/chart/camera";
import type { Viewport } from "@/chart/messages";
import { openBoatStream } from "@/traffic/boatStream";
import { openServerStream } from "@/traffic/serverStream";
import { clearTraffic, trafficState } from "@/traffic/state";

class FakeSocket {
  static readonly OPEN = 1;
  static instances: FakeSocket[] = [];
  readonly readyState = FakeSocket.OPEN;
  readonly sentMessages: unknown[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(
    readonly url: string,
    readonly protocols?: string[],
  ) {
    FakeSocket.instances.push(this);
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.onclose?.();
  }

  /** Also waits out the throttle of publishVessels. */
  receive(message: unknown) {
    this.onmessage?.({ data: JSON.stringify(message) });
    phone.clock.advance(1000);
  }
}

const TUG_MMSI = 366999001;
/** Both servers' clocks are years behind the phone's. */
const REMOTE_NOW_MS = Date.parse("2020-01-01T00:00:00Z");

let phone: StandIns;
let closeStreams: (() => void)[];
let server: FakeSocket;
let boat: FakeSocket;

function sendServerUpdate(
  vessels: Partial<Schemas["TrafficVessel"]>[],
  fields: Partial<Schemas["TrafficUpdate"]> = {},
) {
  const defaults = { mmsi: TUG_MMSI, lat: 42.3, lon: -70.9, reportedAtMs: REMOTE_NOW_MS };
  server.receive({
    feed: "live",
    sentAtMs: REMOTE_NOW_MS,
    vessels: vessels.map((vessel) => ({ ...defaults, ...vessel })),
    ...fields,
  });
}

function sendBoatDelta(values: Record<string, unknown>, { mmsi = TUG_MMSI, ageMs = 0 } = {}) {
  const timestamp = new Date(REMOTE_NOW_MS + phone.clock.now() - TEST_START_MS - ageMs).toISOString();
  const update = { timestamp, values: Object.entries(values).map(([path, value]) => ({ path, value })) };
  boat.receive({ context: `vessels.urn:mrn:imo:mmsi:${mmsi}`, updates: [update] });
}

const POSITION = { "navigation.position": { latitude: 42.31, longitude: -70.91 } };

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  phone = await setUpServices({ apiUrl: "https://api.example.com" });
  Object.assign(globalThis, { WebSocket: FakeSocket });
  FakeSocket.instances = [];
  viewportState.settledViewport = ref<Viewport>({
    bounds: [-71, 42, -70, 43],
    center: { lat: 42.5, lon: -70.5 },
    zoom: 9,
    bearingDeg: 0,
    metersPerPoint: 100,
  });
  closeStreams = [openServerStream("session"), openBoatStream("http://plotter.local:3000", "a+b")];
  [server, boat] = FakeSocket.instances as [FakeSocket, FakeSocket];
  server.onopen?.();
  boat.onopen?.();
  boat.receive({ self: "vessels.urn:mrn:imo:mmsi:338000001", timestamp: new Date(REMOTE_NOW_MS).toISOString() });
});

afterEach(() => {
  closeStreams.forEach((closeStream) => closeStream());
  clearTraffic();
});

describe("server stream", () => {
  test("authenticates by subprotocol and requests the view with a margin", () => {
    expect(server).toMatchObject({
      url: "wss://api.example.com/traffic",
      protocols: ["bearer", "session"],
      sentMessages: [{ bounds: [-71.5, 41.5, -69.5, 43.5] }],
    });
  });

  test("measures age on the server's clock", () => {
    const receivedAtMs = phone.clock.now();
    sendServerUpdate([{ reportedAtMs: REMOTE_NOW_MS - 30_000 }]);

    expect(trafficState.vessels).toMatchObject([{ timeMs: receivedAtMs - 30_000 }]);
  });

  test("a complete list replaces the earlier vessels", () => {
    sendServerUpdate([{ mmsi: 1 }]);
    sendServerUpdate([{ mmsi: 2 }], { isComplete: true });

    expect(trafficState.vessels.map(({ mmsi }) => mmsi)).toEqual([2]);
  });

  test("drops a vessel after ten minutes", () => {
    sendServerUpdate([{ reportedAtMs: REMOTE_NOW_MS - 600_000 }]);
    expect(trafficState.vessels).toHaveLength(1);

    sendServerUpdate([]);
    expect(trafficState.vessels).toEqual([]);
  });

  test("reports that there is no feed", () => {
    sendServerUpdate([], { feed: "none" });

    expect(trafficState.serverStatus).toBe("none");
  });

  test("reconnects after 40 s of silence, and requests the view again", () => {
    phone.clock.advance(40_000);

    expect(trafficState.serverStatus).toBe("unreachable");
    FakeSocket.instances[2]?.onopen?.();
    expect(FakeSocket.instances[2]?.sentMessages).toEqual(server.sentMessages);
  });

  test("does not reconnect once it is closed", () => {
    closeStreams.forEach((closeStream) => closeStream());
    phone.clock.advance(600_000);

    expect(FakeSocket.instances).toHaveLength(2);
  });
});

describe("Signal K stream", () => {
  test("subscribes to other vessels with its own token", () => {
    expect(boat.url).toBe("ws://plotter.local:3000/signalk/v1/stream?subscribe=none&token=a%2Bb");
    expect(boat.sentMessages).toEqual([
      { context: "vessels.*", subscribe: expect.arrayContaining([{ path: "navigation.position", policy: "instant" }]) },
    ]);
  });

  test("converts SI units and collects fields from separate deltas", () => {
    sendBoatDelta({ "": { name: "LIBERTY" }, "design.aisShipType": { id: 52, name: "Tug" } });
    sendBoatDelta({
      ...POSITION,
      "navigation.speedOverGround": 5.1444,
      "navigation.courseOverGroundTrue": Math.PI / 2,
    });

    expect(trafficState.vessels).toMatchObject([
      { mmsi: TUG_MMSI, name: "LIBERTY", shipType: 52, lat: 42.31, speedKn: expect.closeTo(10), courseDeg: 90 },
    ]);
  });

  test("ignores an old position from the server's cache", () => {
    sendBoatDelta(POSITION, { ageMs: 3_600_000 });

    expect(trafficState.vessels).toEqual([]);
  });

  test("skips malformed messages and values", () => {
    boat.onmessage?.({ data: "{" });
    boat.receive({ context: `vessels.urn:mrn:imo:mmsi:${TUG_MMSI}`, updates: 5 });
    sendBoatDelta({ "navigation.position": { latitude: 91, longitude: 181 } }, { mmsi: 2 });
    sendBoatDelta({ ...POSITION, "navigation.speedOverGround": "fast", name: 7, constructor: 1 });

    expect(trafficState.vessels).toEqual([expect.objectContaining({ mmsi: TUG_MMSI, speedKn: null })]);
    expect(trafficState.vessels[0]?.name).toBeUndefined();
  });
});

describe("both streams", () => {
  test("yield one vessel per MMSI, with the newer position and the known name", () => {
    sendServerUpdate([{ name: "LIBERTY", reportedAtMs: REMOTE_NOW_MS - 60_000 }]);
    sendBoatDelta(POSITION);

    expect(trafficState.vessels).toMatchObject([{ mmsi: TUG_MMSI, name: "LIBERTY", lat: 42.31, source: "boat" }]);
  });

  test("leave out the user's own boat", () => {
    sendServerUpdate([{ mmsi: 338000001 }]);
    sendBoatDelta(POSITION, { mmsi: 338000001 });

    expect(trafficState.vessels).toEqual([]);
  });
});
