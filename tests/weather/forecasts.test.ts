import { act, renderHook } from "@testing-library/react-native";
import { AxiosError, type AxiosResponse } from "axios";

import type { StandIns } from "@dev/standIns";
import { setUpServices } from "@tests/support/services";
import { apiClient } from "@/api/client";
import type { Position } from "@/geo/position";
import { routeStore } from "@/records/stores";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/ui/time";
import { getUpdatedMs } from "@/weather/freshness";
import { usePointForecast } from "@/weather/pointForecast";
import { useRouteForecast } from "@/weather/routeForecast";
import { startWeather } from "@/weather/start";

const HULL = { lat: 42.3, lon: -70.92 };
const MODEL_RUN_AT = "2027-06-04T06:00:00Z";

let services: StandIns;
let server: { reply: "forecast" | "outdated" | "none" | "unreachable"; requestCount: number };

beforeEach(async () => {
  services = await setUpServices();
  await startWeather();
  server = { reply: "forecast", requestCount: 0 };
  apiClient.defaults.adapter = async (config) => {
    server.requestCount++;
    const respond = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      config,
      headers: {},
      statusText: "",
    });
    if (server.reply === "unreachable") throw new AxiosError("Network Error");
    if (server.reply === "none")
      throw new AxiosError("Not Found", "", config, null, respond(404, { code: "no_forecast" }));
    const origin = { modelRunAt: MODEL_RUN_AT, isOutdated: server.reply === "outdated", isSample: false };
    return respond(200, { origin, points: [{ lat: Number(config.params?.lat), lon: Number(config.params?.lon) }] });
  };
});

async function advanceClock(durationMs: number): Promise<void> {
  await act(async () => services.clock.advance(durationMs));
  // Lets a request that the new time started pass its debounce.
  await act(async () => services.clock.advance(1000));
}

async function restartApp(): Promise<void> {
  services = await setUpServices({ storage: services.storage, startMs: services.clock.now() });
  await startWeather();
}

/** Mounts the hook, lets its request settle, and unmounts it. */
async function readStatus<T>(useStatus: () => T): Promise<T> {
  const { result, unmount } = renderHook(useStatus);
  await advanceClock(1000);
  unmount();
  return result.current;
}

const readSheet = (position: Position) => readStatus(() => usePointForecast(position, "sheet"));
const readRoute = (points: Position[]) => readStatus(() => useRouteForecast(points));
const createRoutePoints = (index: number) => [HULL, { lat: 42.4 + index / 100, lon: -70.8 }];

describe("point forecast", () => {
  it("is fresh after a reply", async () => {
    expect(await readSheet(HULL)).toMatchObject({ entry: expect.anything(), problem: null, staleReason: null });
  });

  it("is fetched again only after 30 minutes", async () => {
    renderHook(() => usePointForecast(HULL, "chip"));
    const advanceMinutes = async (count: number) => {
      for (let minute = 0; minute < count; minute++) await advanceClock(MINUTE_MS - 1000);
    };
    await advanceMinutes(28);
    expect(server.requestCount).toBe(1);

    await advanceMinutes(5);

    expect(server.requestCount).toBe(2);
  });

  it.each([
    [3 * HOUR_MS - MINUTE_MS, null],
    [3 * HOUR_MS + MINUTE_MS, "age"],
  ])("at an age of %d ms has stale reason %s until the refresh arrives", async (ageMs, expected) => {
    await readSheet(HULL);
    await advanceClock(ageMs);

    const { result } = renderHook(() => usePointForecast(HULL, "sheet"));

    expect(result.current.staleReason).toBe(expected);
  });

  it("comes from storage, marked as stale, when the server is unreachable after a restart", async () => {
    const { entry } = await readSheet(HULL);
    await advanceClock(HOUR_MS);
    await restartApp();
    server.reply = "unreachable";

    expect(await readSheet(HULL)).toMatchObject({ entry, staleReason: "offline" });
  });

  it("dates an outdated model run from the run", async () => {
    server.reply = "outdated";

    const { entry, staleReason } = await readSheet(HULL);

    expect(staleReason).toBe("oldModelRun");
    expect(getUpdatedMs(entry!)).toBe(Date.parse(MODEL_RUN_AT));
  });

  it("does not stand in for a position on another coast", async () => {
    await readSheet(HULL);
    server.reply = "unreachable";

    expect(await readSheet({ lat: 25.8, lon: -80.1 })).toMatchObject({ entry: undefined, problem: "offline" });
  });

  it("survives the chip's requests for many other positions", async () => {
    const { entry } = await readSheet(HULL);
    for (let lat = 0; lat < 15; lat++) await readStatus(() => usePointForecast({ lat, lon: 0 }, "chip"));
    server.reply = "unreachable";

    expect((await readSheet(HULL)).entry).toBe(entry);
  });

  it("reports that the server has no forecast", async () => {
    server.reply = "none";

    expect((await readSheet(HULL)).problem).toBe("noForecast");
  });

  it("is shown although storage is full", async () => {
    const warning = jest.spyOn(console, "warn").mockImplementation();
    jest.spyOn(services.storage, "setMany").mockRejectedValue(new Error("database or disk is full"));

    expect((await readSheet(HULL)).entry).toBeDefined();
    warning.mockRestore();
  });
});

describe("route forecast", () => {
  it("stays with a route that is saved after planning, while those of unsaved routes are evicted", async () => {
    await readRoute(createRoutePoints(0));
    await routeStore.create({
      name: "Ledge",
      points: createRoutePoints(0),
      lengthM: 1,
      autoRouted: true,
      cruiseSpeedKn: 15,
    });
    for (let index = 1; index < 8; index++) await readRoute(createRoutePoints(index));
    await restartApp();
    server.reply = "unreachable";

    expect((await readRoute(createRoutePoints(0))).entry).toBeDefined();
    expect((await readRoute(createRoutePoints(1))).entry).toBeUndefined();
  });

  it("is not reused for another path between the same ends", async () => {
    const [start, end] = createRoutePoints(0) as [Position, Position];
    await readRoute([start, end]);
    server.reply = "unreachable";

    expect((await readRoute([start, { lat: 42.3, lon: -70.5 }, end])).entry).toBeUndefined();
  });
});

it("deletes expired and unreadable forecasts from storage at launch", async () => {
  await readSheet(HULL);
  await services.storage.setMany([["forecast:grid:corrupt", "{"]]);
  await advanceClock(7 * DAY_MS);

  await restartApp();

  expect((await services.storage.getAllKeys()).filter((key) => key.startsWith("forecast:"))).toEqual([]);
});
